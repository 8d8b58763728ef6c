import {sumBy} from '../../utils/collections';
import type {Figure, ReportRow, ReportSection} from './report';

function sumFigures(figures: (Figure | undefined)[]): Figure {
  const previous = figures[0]?.previous && sumFigures(figures.map(figure => figure?.previous));
  return {amount: sumBy(figures, figure => figure?.amount ?? 0), source: null, previous};
}

/** Returns the first rows of a long section, and one row with the sum of all the others. */
export function foldRows({rows, columns, previewRowCount = Infinity}: ReportSection): {
  rows: ReportRow[];
  foldedRow: ReportRow | null;
} {
  const otherRows = rows.slice(previewRowCount);
  const [firstOtherRow] = otherRows;
  if (firstOtherRow === undefined || otherRows.length === 1) {
    return {rows, foldedRow: null};
  }
  const foldedRow = {
    key: 'folded',
    label: `${otherRows.length.toLocaleString('en')} more`,
    icon: firstOtherRow.icon && 'dots-horizontal',
    share: firstOtherRow.share === undefined ? undefined : sumBy(otherRows, row => row.share ?? 0),
    figures: columns.map((_, index) => sumFigures(otherRows.map(row => row.figures[index]))),
  };
  return {rows: rows.slice(0, previewRowCount), foldedRow};
}
