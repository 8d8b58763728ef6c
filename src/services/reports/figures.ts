import {sumBy} from '../../utils/collections';
import {PALETTE} from '../../utils/palette';
import type {DonutChartData} from '../../types/chartData';
import type {PostingFilter} from '../ledger/postingFilter';
import type {Figure, ReportRow} from './report';

export const AMOUNT_COLUMNS = ['Amount'];
export const DONUT_SLICE_COUNT = 5;
export const ZERO_FIGURE: Figure = {amount: 0, source: null};

const {grey: REMAINDER_COLOR, ...SLICE_PALETTE} = PALETTE;
const SLICE_COLORS: string[] = Object.values(SLICE_PALETTE);

/** Creates the figure of the postings of `filter`. A `sign` of -1 shows credits as positive. */
export function createFigure(filter: PostingFilter, sign: 1 | -1, debitSum: number): Figure {
  return {amount: sign * debitSum + 0, source: {kind: 'postings', filter, sign}};
}

export function createTotalRow(label: string, figures: Figure[]): ReportRow {
  return {key: 'total', label, figures};
}

export function getFirstAmount(row: ReportRow): number {
  return row.figures[0]?.amount ?? 0;
}

/** Returns `rows` in descending order of their first figure. */
export function sortRowsByAmount(rows: ReportRow[]): ReportRow[] {
  return rows
    .map(row => ({row, amount: getFirstAmount(row)}))
    .sort((left, right) => right.amount - left.amount)
    .map(({row}) => row);
}

export function addShares(rows: ReportRow[]): ReportRow[] {
  const positiveSum = sumBy(rows, row => Math.max(0, getFirstAmount(row)));
  return rows.map(row => ({
    ...row,
    share: positiveSum === 0 ? 0 : Math.max(0, getFirstAmount(row)) / positiveSum,
  }));
}

/** Gives the rows that become slices distinct colours, keeping a row's own where it is free. */
export function assignSliceColors(rows: ReportRow[]): ReportRow[] {
  const freeColors = new Set(SLICE_COLORS);
  const keptColors = rows
    .slice(0, DONUT_SLICE_COUNT)
    .map(({color}) => (color !== undefined && freeColors.delete(color) ? color : undefined));
  const remainingColors = [...freeColors];
  return rows.map((row, index) => ({
    ...row,
    color:
      index < DONUT_SLICE_COUNT ? (keptColors[index] ?? remainingColors.shift()) : REMAINDER_COLOR,
  }));
}

/** Creates one slice for each of the first rows, and one for all the others. */
export function createDonut(rows: ReportRow[]): DonutChartData {
  const slices = rows.slice(0, DONUT_SLICE_COUNT).map(row => ({
    name: row.label,
    color: row.color ?? REMAINDER_COLOR,
    value: getFirstAmount(row),
  }));
  const otherRows = rows.slice(DONUT_SLICE_COUNT);
  const otherSlice = {
    name: `${otherRows.length} more`,
    color: REMAINDER_COLOR,
    value: sumBy(otherRows, getFirstAmount),
  };
  return {kind: 'donut', slices: otherRows.length > 0 ? [...slices, otherSlice] : slices};
}
