// Flattens a report's sections into the items of one virtualised list.
import {ZERO_FIGURE} from '../../services/reports/figures';
import {foldRows} from '../../services/reports/foldRows';
import type {Report, ReportRow, ReportSection} from '../../services/reports/report';
import {sizes} from '../../theme';
import type {Formatter} from '../../utils/formatter';
import type {TableCell, TableLayout} from './TableRow';

const CHARACTER_WIDTH = 8.8;
const CELL_GAP = 10;
const MIN_CELL_LENGTH = 8;
const MIN_LABEL_WIDTH = 104;
/** MoneyText shrinks an amount to fit, so cells can be this much narrower than their estimate. */
const MAX_CELL_COMPRESSION = 1.2;

export interface RowItem {
  kind: 'row' | 'folded' | 'total';
  row: ReportRow;
  section: ReportSection;
  /** Null for a section of one column. */
  layout: TableLayout | null;
}

export type ReportItem = {key: string} & (
  | {kind: 'heading'; title: string}
  | ({isFirst: boolean; isLast: boolean} & (
      {kind: 'columns'; columns: string[]; layout: TableLayout} | RowItem
    ))
);

interface ListMetrics {
  width: number;
  fontScale: number;
  formatter: Formatter;
}

/** A single compared column shows its previous figure beside it; several show theirs below. */
export function listCellLines({columns}: ReportSection, {figures}: ReportRow): TableCell[][] {
  const cells = columns.map((column, index) => ({
    column,
    figure: figures[index] ?? ZERO_FIGURE,
    isPrevious: false,
  }));
  if (figures[0]?.previous === undefined) {
    return [cells];
  }
  const previousCells = cells.map(({column, figure}) => ({
    column: columns.length === 1 ? 'Previous' : `Previous ${column.toLowerCase()}`,
    figure: figure.previous ?? ZERO_FIGURE,
    isPrevious: true,
  }));
  return columns.length === 1 ? [[...cells, ...previousCells]] : [cells, previousCells];
}

/** Makes all cells as wide as the longest amount, so that the columns align. */
function calculateLayout(
  rows: ReportRow[],
  columnCount: number,
  metrics: ListMetrics,
): TableLayout {
  let largestAmount = 0;
  for (const figure of rows.flatMap(row => row.figures)) {
    const previousAmount = figure.previous?.amount ?? 0;
    largestAmount = Math.max(largestAmount, Math.abs(figure.amount), Math.abs(previousAmount));
  }
  const length = Math.max(MIN_CELL_LENGTH, metrics.formatter.formatMoney(-largestAmount).length);
  const minCellWidth = length * CHARACTER_WIDTH * metrics.fontScale + CELL_GAP;
  const rowWidth = metrics.width - 2 * (sizes.screenMargin + sizes.cardPadding);
  const isStacked = columnCount * minCellWidth + MIN_LABEL_WIDTH * metrics.fontScale > rowWidth;
  const isList = columnCount * minCellWidth > rowWidth * MAX_CELL_COMPRESSION;
  const stackedWidth = isList ? rowWidth : rowWidth / columnCount;
  return {isStacked, isList, cellWidth: Math.floor(isStacked ? stackedWidth : minCellWidth)};
}

function listSectionItems(
  section: ReportSection,
  isCompared: boolean,
  isExpanded: boolean,
  metrics: ListMetrics,
): ReportItem[] {
  const {title, total} = section;
  const {rows, foldedRow} = isExpanded ? {rows: section.rows, foldedRow: null} : foldRows(section);
  const entries = [
    ...rows.map(row => ({kind: 'row' as const, row})),
    ...(foldedRow ? [{kind: 'folded' as const, row: foldedRow}] : []),
    ...(total ? [{kind: 'total' as const, row: total}] : []),
  ];
  const columns =
    isCompared && section.columns.length === 1 ? [...section.columns, 'Previous'] : section.columns;
  const layout =
    columns.length > 1
      ? calculateLayout(
          entries.map(entry => entry.row),
          columns.length,
          metrics,
        )
      : null;
  const hasHeader = layout !== null && !layout.isList;
  return [
    {kind: 'heading', key: title, title},
    ...(hasHeader
      ? [
          {
            kind: 'columns' as const,
            key: `${title} columns`,
            columns,
            layout,
            isFirst: true,
            isLast: false,
          },
        ]
      : []),
    ...entries.map((entry, index) => ({
      ...entry,
      key: `${title} ${entry.kind} ${entry.row.key}`,
      section,
      layout,
      isFirst: index === 0 && !hasHeader,
      isLast: index === entries.length - 1,
    })),
  ];
}

export function listReportItems(
  report: Report,
  expandedTitles: string[],
  metrics: ListMetrics,
): ReportItem[] {
  return report.sections.flatMap(section =>
    listSectionItems(
      section,
      report.comparison !== null,
      expandedTitles.includes(section.title),
      metrics,
    ),
  );
}
