import type {Account} from '../../types';
import {CHART_COLORS} from '../../utils/chartColors';
import {sumBy} from '../../utils/collections';
import {addDays, getFiscalYearRange} from '../../utils/dates';
import {PALETTE} from '../../utils/palette';
import {AccountClass, getCategoryClass, getMoneyAccountClass} from '../ledger/ledgerAccounts';
import {getAccountBalances, sumPostings, sumPostingsBy} from '../ledger/ledgerTotals';
import type {PostingFilter} from '../ledger/postingFilter';
import {getCategoryByKey} from '../settings/referenceData';
import {AMOUNT_COLUMNS, createFigure, createTotalRow} from './figures';
import type {Figure, ReportContent, ReportContext, ReportRow, ReportSection} from './report';

const ACCOUNT_ICONS: Record<Account['type'], string> = {
  bank: 'bank-outline',
  cash: 'cash',
  card: 'credit-card-outline',
};

interface BalanceLine extends Omit<ReportRow, 'figures'> {
  accountClass: AccountClass;
  filter: PostingFilter;
  debitSum: number;
}

async function listMoneyAccountLines(context: ReportContext): Promise<BalanceLine[]> {
  const {session, reference, basis, range} = context;
  const balances = await getAccountBalances(session, range.to);
  return [...reference.accounts.values()].map(account => ({
    key: `account ${account.id}`,
    label: account.name,
    icon: ACCOUNT_ICONS[account.type],
    color: PALETTE.blue,
    accountClass: getMoneyAccountClass(account),
    filter: {basis, ledgers: ['account'], accountIds: [account.id], to: range.to},
    debitSum: balances.get(account.id) ?? 0,
  }));
}

async function listTransferLines(context: ReportContext): Promise<BalanceLine[]> {
  const {session, reference, basis, range} = context;
  const filter: PostingFilter = {basis, ledgers: ['transfer'], to: range.to};
  const totals = await sumPostingsBy(session, filter, 'categoryId');
  return [...reference.categories.values()]
    .filter(category => category.type === 'transfer' && category.key !== 'taxPayments')
    .map(category => ({
      key: `category ${category.id}`,
      label: category.key === 'transfer' ? 'Transfers between accounts' : category.name,
      icon: category.icon,
      color: category.color,
      accountClass: getCategoryClass(category),
      filter: {...filter, categoryIds: [category.id]},
      debitSum: totals.find(total => total.id === category.id)?.amount ?? 0,
    }));
}

async function listSystemLines(context: ReportContext): Promise<BalanceLine[]> {
  const {session, reference, basis} = context;
  const {to} = context.range;
  const yearStart = getFiscalYearRange(to, reference.business).from;
  const taxPaymentsId = getCategoryByKey(reference, 'taxPayments').id;
  const definitions: Omit<BalanceLine, 'key' | 'debitSum'>[] = [
    {
      label: 'Owed by customers',
      icon: 'clock-outline',
      color: PALETTE.teal,
      accountClass: 'assets',
      filter: {basis, ledgers: ['receivables'], to},
    },
    {
      label: 'VAT or sales tax owed',
      icon: 'percent-outline',
      color: PALETTE.purple,
      accountClass: 'liabilities',
      filter: {basis, ledgers: ['tax', 'transfer'], transferCategoryIds: [taxPaymentsId], to},
    },
    {
      label: 'Opening balances',
      icon: 'flag-outline',
      color: PALETTE.grey,
      accountClass: 'equity',
      filter: {basis, ledgers: ['equity'], to},
    },
    {
      label: 'Profit of earlier years',
      icon: 'history',
      color: PALETTE.green,
      accountClass: 'equity',
      filter: {basis, ledgers: ['income', 'expense'], to: addDays(yearStart, -1)},
    },
    {
      label: 'Profit this year',
      icon: 'trending-up',
      color: PALETTE.green,
      accountClass: 'equity',
      filter: {basis, ledgers: ['income', 'expense'], from: yearStart, to},
    },
  ];
  const lines = [];
  for (const definition of definitions) {
    const debitSum = await sumPostings(session, definition.filter);
    lines.push({...definition, key: definition.label, debitSum});
  }
  return lines;
}

/** Returns the filter of all postings of `lines`, none of which has a start date of its own. */
function mergeFilters({basis, range}: ReportContext, lines: BalanceLine[]): PostingFilter {
  const filters = lines.map(line => line.filter);
  return {
    basis,
    to: range.to,
    ledgers: [...new Set(filters.flatMap(filter => filter.ledgers))],
    moneyAccountIds: filters.flatMap(filter => filter.accountIds ?? []),
    transferCategoryIds: filters
      .flatMap(filter => filter.transferCategoryIds ?? filter.categoryIds ?? [])
      .filter(id => id !== null),
  };
}

/** Every posting is in exactly one line, so assets always equal liabilities plus equity. */
export async function buildBalanceSheet(context: ReportContext): Promise<ReportContent> {
  const lines = [
    ...(await listMoneyAccountLines(context)),
    ...(await listSystemLines(context)),
    ...(await listTransferLines(context)),
  ];

  function sumClasses(accountClasses: AccountClass[], sign: 1 | -1): Figure {
    const classLines = lines.filter(line => accountClasses.includes(line.accountClass));
    const debitSum = sumBy(classLines, line => line.debitSum);
    return createFigure(mergeFilters(context, classLines), sign, debitSum);
  }

  function createSection(title: string, accountClass: AccountClass, total: Figure): ReportSection {
    const rows = lines
      .filter(line => line.accountClass === accountClass && line.debitSum !== 0)
      .map(({key, label, icon, color, filter, debitSum}) => ({
        ...{key, label, icon, color},
        figures: [createFigure(filter, accountClass === 'assets' ? 1 : -1, debitSum)],
      }));
    const totalRow = createTotalRow(`Total ${accountClass}`, [total]);
    return {title, columns: AMOUNT_COLUMNS, rows, total: totalRow};
  }

  const classes = [
    {
      label: 'Assets',
      accountClass: 'assets',
      color: CHART_COLORS.income,
      figure: sumClasses(['assets'], 1),
    },
    {
      label: 'Liabilities',
      accountClass: 'liabilities',
      color: CHART_COLORS.expenses,
      figure: sumClasses(['liabilities'], -1),
    },
    {
      label: 'Equity',
      accountClass: 'equity',
      color: CHART_COLORS.profit,
      figure: sumClasses(['equity'], -1),
    },
  ] as const;
  const claims = sumClasses(['liabilities', 'equity'], -1);
  return {
    headline: {label: 'Net assets', figure: sumClasses(['assets', 'liabilities'], 1)},
    chart: {
      kind: 'bars',
      labels: classes.map(({label}) => label),
      series: [
        {
          name: 'Balance',
          color: CHART_COLORS.profit,
          values: classes.map(({figure}) => figure.amount),
          valueColors: classes.map(({color}) => color),
        },
      ],
    },
    summaryLines: classes.map(({label, color, figure}) => ({label, color, figure})),
    sections: [
      ...classes.map(({label, accountClass, figure}) => createSection(label, accountClass, figure)),
      {
        title: 'Check',
        columns: AMOUNT_COLUMNS,
        rows: [],
        total: {
          ...createTotalRow('Liabilities and equity', [claims]),
          detail: 'Equals total assets',
        },
      },
    ],
    isEmpty: lines.every(line => line.debitSum === 0),
    hasUncategorised: false,
  };
}
