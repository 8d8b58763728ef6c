// Checks that hledger, reading the exported journal of generated books, agrees with the app's
// accrual reports to the minor unit. Usage: npx tsx dev/checks/compareWithHledger.ts
import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {parse} from 'papaparse';
import type {Session} from '../../src/database/database';
import {transactions} from '../../src/database/schema';
import {writeJournalText} from '../../src/services/exports/writeJournalText';
import {buildReport} from '../../src/services/reports/buildReport';
import type {Report, ReportRow} from '../../src/services/reports/report';
import type {ReportId} from '../../src/services/reports/reportDefinitions';
import {loadReferenceData} from '../../src/services/settings/referenceData';
import type {BusinessSetup} from '../../src/services/setup/createBusiness';
import {requireValue, sumBy} from '../../src/utils/collections';
import {DateRange, addDays} from '../../src/utils/dates';
import {createFormatter} from '../../src/utils/formatter';
import {getMinorDigits, getSignedAmount, parseMinorUnits} from '../../src/utils/money';
import {UNREGISTERED_BUSINESS, VAT_REGISTERED_BUSINESS} from '../demo/businessSetups';
import {GENERATED_RANGE, generateBooks} from '../testing/generateBooks';
import {US_BUSINESS, createCheckBooks} from './createCheckBooks';

const JOURNAL_PATH = 'books.journal';
const ROUND_COUNT = 4;

const BUSINESSES: BusinessSetup[] = [
  {...VAT_REGISTERED_BUSINESS, fiscalStartDay: 6},
  UNREGISTERED_BUSINESS,
  US_BUSINESS,
  {...VAT_REGISTERED_BUSINESS, currency: 'JPY', country: 'JP'},
  {...VAT_REGISTERED_BUSINESS, currency: 'KWD', country: 'KW'},
];

const RANGES: DateRange[] = [
  GENERATED_RANGE,
  {from: '2026-04-06', to: '2026-07-05'},
  {from: '2026-11-01', to: '2026-11-30'},
];

/** One figure: its name, the app's amount and hledger's amount. */
type ComparedFigure = [name: string, appAmount: number, hledgerAmount: number];

/** Returns the sum of the accounts whose names match, debits positive. */
type SumAccounts = (pattern: RegExp) => number;

function runHledger(journalPath: string, commandArguments: string[]): string {
  // hledger decodes the journal with the encoding of the process's locale.
  const env = {...process.env, LC_ALL: 'C.UTF-8'};
  return execFileSync('hledger', ['-f', journalPath, ...commandArguments], {encoding: 'utf8', env});
}

function readBalances(journalPath: string, currency: string, query: string[]): SumAccounts {
  const csv = runHledger(journalPath, ['balance', '--flat', '--no-total', '-O', 'csv', ...query]);
  const {data} = parse<{account: string; balance: string}>(csv, {
    header: true,
    skipEmptyLines: true,
  });
  return pattern =>
    sumBy(
      data.filter(row => pattern.test(row.account)),
      row => parseMinorUnits(row.balance.replace(` ${currency}`, ''), getMinorDigits(currency)),
    );
}

function listRows(report: Report, sectionTitle?: string): ReportRow[] {
  return report.sections
    .filter(section => sectionTitle === undefined || section.title === sectionTitle)
    .flatMap(section => (section.total ? [...section.rows, section.total] : section.rows));
}

/** A report omits a row that has nothing in it. */
function findAmount(report: Report, label: string): number {
  return listRows(report).find(row => row.label === label)?.figures[0]?.amount ?? 0;
}

async function compareRange(
  session: Session,
  journalPath: string,
  range: DateRange,
): Promise<ComparedFigure[]> {
  const {business, accounts, categories} = await loadReferenceData(session);
  const formatter = createFormatter('en', business.currency);
  const build = (reportId: ReportId): Promise<Report> =>
    buildReport(session, formatter, {reportId, period: range, basis: 'accrual', isCompared: false});
  const profitAndLoss = await build('profitAndLoss');
  const balanceSheet = await build('balanceSheet');
  const ageing = await build('receivablesAgeing');
  const taxSummary = await build('taxSummary');
  const movements = (await session.db.select().from(transactions)).filter(
    row => row.date <= range.to,
  );

  const endOption = `--end=${addDays(range.to, 1)}`;
  const sumChanges = readBalances(journalPath, business.currency, [
    `--begin=${range.from}`,
    endOption,
  ]);
  const sumBalances = readBalances(journalPath, business.currency, [endOption]);

  const categoryFigures = [...categories.values()]
    .filter(category => category.type !== 'transfer')
    .map(({name, type, ledgerCode}): ComparedFigure => {
      const debitSum = sumChanges(new RegExp(`:${ledgerCode} `));
      return [name, findAmount(profitAndLoss, name), type === 'income' ? -debitSum : debitSum];
    });
  const accountFigures = [...accounts.values()].flatMap((account): ComparedFigure[] => {
    const balance = sumBalances(new RegExp(`:${1200 + account.id} `));
    const accountMovements = movements.filter(row => row.accountId === account.id);
    const statementBalance = account.openingBalance + sumBy(accountMovements, getSignedAmount);
    return [
      [
        account.name,
        findAmount(balanceSheet, account.name),
        account.type === 'card' ? -balance : balance,
      ],
      [`${account.name}, from its transactions`, statementBalance, balance],
    ];
  });
  const refundsDue = sumBy(
    listRows(ageing, 'Refunds that you owe'),
    row => requireValue(row.figures[0], 'The figure of a refund').amount,
  );
  return [
    ['Profit', profitAndLoss.headline.figure.amount, -sumChanges(/^(income|expenses):/)],
    ['Income', findAmount(profitAndLoss, 'Total income'), -sumChanges(/^income:/)],
    ['Expenses', findAmount(profitAndLoss, 'Total expenses'), sumChanges(/^expenses:/)],
    ...categoryFigures,
    ...accountFigures,
    ['Aged receivables', ageing.headline.figure.amount + refundsDue, sumBalances(/:1100 /)],
    ['Receivables', findAmount(balanceSheet, 'Owed by customers'), sumBalances(/:1100 /)],
    [
      'Tax less payments',
      taxSummary.headline.figure.amount - findAmount(taxSummary, 'Payments to the tax office'),
      -sumChanges(/:2200 /),
    ],
    ['Tax owed', findAmount(balanceSheet, 'VAT or sales tax owed'), -sumBalances(/:2200 /)],
    ['Assets', findAmount(balanceSheet, 'Total assets'), sumBalances(/^assets:/)],
    ['Liabilities', findAmount(balanceSheet, 'Total liabilities'), -sumBalances(/^liabilities:/)],
    [
      'Equity',
      findAmount(balanceSheet, 'Total equity'),
      -sumBalances(/^(equity|income|expenses):/),
    ],
  ];
}

async function compareBusiness(setup: BusinessSetup, seed: number): Promise<boolean> {
  const books = await createCheckBooks(setup);
  await generateBooks(books, seed, ROUND_COUNT);
  await books.database.read(session => writeJournalText(session, books.files, JOURNAL_PATH));
  const journalPath = join(books.rootDirectory, JOURNAL_PATH);
  runHledger(journalPath, ['check', 'ordereddates', 'commodities']);

  let isAgreed = true;
  for (const range of RANGES) {
    const figures = await books.database.read(session => compareRange(session, journalPath, range));
    const differences = figures.filter(
      ([, appAmount, hledgerAmount]) => appAmount !== hledgerAmount,
    );
    const agreedCount = figures.length - differences.length;
    console.log(
      `${setup.currency}, seed ${seed}, ${range.from} to ${range.to}: ${agreedCount} of ${figures.length} figures agree`,
    );
    for (const [name, appAmount, hledgerAmount] of differences) {
      console.error(`  ${name}: the app has ${appAmount}, hledger has ${hledgerAmount}`);
      isAgreed = false;
    }
  }
  await books.database.close();
  return isAgreed;
}

async function compareWithHledger(): Promise<void> {
  for (const [index, setup] of BUSINESSES.entries()) {
    if (!(await compareBusiness(setup, index + 1))) {
      process.exitCode = 1;
    }
  }
}

compareWithHledger().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
