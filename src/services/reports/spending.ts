// Two rankings of the period's expenses: by category and by merchant.
import {sumBy} from '../../utils/collections';
import {formatCount} from '../../utils/text';
import {sumPostingsByParty} from '../ledger/ledgerTotals';
import type {PostingFilter} from '../ledger/postingFilter';
import {CategoryBreakdown, getCategoryBreakdown} from './categoryBreakdown';
import {
  AMOUNT_COLUMNS,
  DONUT_SLICE_COUNT,
  addShares,
  assignSliceColors,
  createDonut,
  createFigure,
  createTotalRow,
  sortRowsByAmount,
} from './figures';
import type {ReportContent, ReportContext} from './report';

const TOP_MERCHANT_COUNT = 10;

function createRanking(
  title: string,
  {rows, total, hasUncategorised}: CategoryBreakdown,
  previewRowCount: number,
): ReportContent {
  const rankedRows = assignSliceColors(addShares(rows));
  return {
    headline: {label: 'Spent', figure: total},
    chart: createDonut(rankedRows),
    summaryLines: [],
    sections: [
      {
        title,
        columns: AMOUNT_COLUMNS,
        rows: rankedRows,
        total: createTotalRow('Total spent', [total]),
        previewRowCount,
      },
    ],
    isEmpty: rows.length === 0,
    hasUncategorised,
  };
}

export async function buildSpendingByCategory(context: ReportContext): Promise<ReportContent> {
  const breakdown = await getCategoryBreakdown(context, 'expense');
  return createRanking('Categories', breakdown, DONUT_SLICE_COUNT);
}

export async function buildTopMerchants(context: ReportContext): Promise<ReportContent> {
  const {session, basis, range} = context;
  // An invoice's write-off is an expense too, but its customer is no merchant.
  const filter: PostingFilter = {basis, ledgers: ['expense'], sources: ['transaction'], ...range};
  const merchants = await sumPostingsByParty(session, filter);
  const rows = merchants.map(({normPayee, name, amount, entryCount}) => ({
    key: normPayee ?? '',
    label: name,
    detail: formatCount(entryCount, 'transaction'),
    icon: 'storefront-outline',
    figures: [createFigure({...filter, normPayees: [normPayee ?? '']}, 1, amount)],
  }));
  const total = createFigure(
    filter,
    1,
    sumBy(merchants, merchant => merchant.amount),
  );
  const breakdown = {rows: sortRowsByAmount(rows), total, hasUncategorised: false};
  return createRanking('Merchants', breakdown, TOP_MERCHANT_COUNT);
}
