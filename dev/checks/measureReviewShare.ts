// Usage: npx tsx dev/checks/measureReviewShare.ts
// Simulates a year in which the owner imports a statement and clears the inbox every month, and
// writes no rule. Exits with 1 unless under 10% of month 12 needs review in the first scenario.
import {gte} from 'drizzle-orm';
import {unparse} from 'papaparse';
import {openCurrentBooks} from '../../src/database/booksDirectory';
import type {Database} from '../../src/database/database';
import {transactions} from '../../src/database/schema';
import type {LocalModel} from '../../src/platform/localModel';
import {runLocalStage} from '../../src/services/ai/localStage';
import {getCategoryByKey, loadReferenceData} from '../../src/services/settings/referenceData';
import {createBusiness} from '../../src/services/setup/createBusiness';
import {categoriseTransactions} from '../../src/services/transactions/bulkActions';
import {loadTransactionsWhere} from '../../src/services/transactions/loadTransactions';
import type {TransactionRecord} from '../../src/types';
import {groupBy, requireValue, sumBy} from '../../src/utils/collections';
import {IsoDate, addMonths} from '../../src/utils/dates';
import {formatDecimal} from '../../src/utils/money';
import {UNREGISTERED_BUSINESS} from '../demo/businessSetups';
import {importStatement} from '../demo/importStatement';
import {createRandom} from '../demo/random';
import {createManualClock} from '../platform/manualClock';
import {createNodeLocalModel} from '../platform/node/nodeLocalModel';
import {createTemporaryStorage} from '../platform/node/nodeStorage';
import {SimulatedLine, createStatementGenerator} from './simulatedStatements';

const FIRST_DATE = '2026-01-01';
const MONTH_COUNT = 12;
const SEEDS = [11, 222, 3333, 44_444, 555_555];
const NEW_PAYEE_PERCENTS = [5, 15];
const TARGET_SHARE = 0.1;

interface MonthResult {
  lineCount: number;
  reviewCount: number;
  /** Applied automatically, in a category that the owner would not have chosen. */
  wrongCount: number;
}

async function simulateMonth(
  database: Database,
  localModel: LocalModel,
  firstDate: IsoDate,
  lines: SimulatedLine[],
): Promise<MonthResult> {
  const rows = lines.map(line => [line.date, line.description, formatDecimal(line.amount, 2)]);
  const content = unparse([['Date', 'Description', 'Amount'], ...rows]);
  await importStatement(database, {content, accountId: 1});
  await runLocalStage(database, localModel, new Set());

  const reference = await database.read(loadReferenceData);
  const getExpectedId = ({payee, amount}: TransactionRecord): number => {
    const line = lines.find(row => row.description === payee && Math.abs(row.amount) === amount);
    return getCategoryByKey(reference, requireValue(line, `The line of ${payee}`).category).id;
  };
  const records = await database.read(session =>
    loadTransactionsWhere(session, gte(transactions.date, firstDate)),
  );
  const inboxRecords = records.filter(record => record.status === 'uncategorised');
  for (const [categoryId, group] of groupBy(inboxRecords, getExpectedId)) {
    await categoriseTransactions(database, {ids: group.map(record => record.id), categoryId});
  }
  const wrongRecords = records.filter(
    record => record.status === 'suggested' && record.categoryId !== getExpectedId(record),
  );
  return {
    lineCount: records.length,
    reviewCount: inboxRecords.length,
    wrongCount: wrongRecords.length,
  };
}

async function simulateYear(
  localModel: LocalModel,
  seed: number,
  newPayeePercent: number,
): Promise<MonthResult[]> {
  const clock = createManualClock(FIRST_DATE);
  const {database} = await openCurrentBooks(createTemporaryStorage(clock));
  await createBusiness(database, UNREGISTERED_BUSINESS);
  const generateLines = createStatementGenerator(createRandom(seed), newPayeePercent);
  const results: MonthResult[] = [];
  for (let monthIndex = 0; monthIndex < MONTH_COUNT; monthIndex++) {
    const firstDate = addMonths(FIRST_DATE, monthIndex);
    clock.setToday(addMonths(firstDate, 1));
    results.push(await simulateMonth(database, localModel, firstDate, generateLines(firstDate)));
  }
  await database.close();
  return results;
}

function getShare(years: MonthResult[][], monthIndex: number, field: keyof MonthResult): number {
  const months = years.flatMap(year => year[monthIndex] ?? []);
  return sumBy(months, month => month[field]) / sumBy(months, month => month.lineCount);
}

function formatPercent(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}

async function measureReviewShare(): Promise<void> {
  const localModel = createNodeLocalModel();
  const finalShares: number[] = [];
  for (const newPayeePercent of NEW_PAYEE_PERCENTS) {
    const years: MonthResult[][] = [];
    for (const seed of SEEDS) {
      years.push(await simulateYear(localModel, seed, newPayeePercent));
    }
    const shares = Array.from({length: MONTH_COUNT}, (_, index) =>
      getShare(years, index, 'reviewCount'),
    );
    finalShares.push(...shares.slice(-1));
    console.log(`${newPayeePercent}% new payees, ${SEEDS.length} businesses`);
    console.log(`  needs review, months 1 to 12: ${shares.map(formatPercent).join(' ')}`);
    console.log(
      `  applied wrongly, month 12: ${formatPercent(getShare(years, MONTH_COUNT - 1, 'wrongCount'))}`,
    );
  }
  process.exitCode = (finalShares[0] ?? 1) < TARGET_SHARE ? 0 : 1;
}

measureReviewShare();
