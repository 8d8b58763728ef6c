import {ZERO_FIGURE} from './figures';
import type {Figure, ReportContent, ReportRow, ReportSection} from './report';

function compareFigure(figure: Figure, previous: Figure = ZERO_FIGURE): Figure {
  return {...figure, previous};
}

function compareRow(row: ReportRow, previousRow: ReportRow | undefined): ReportRow {
  const figures = row.figures.map((figure, index) =>
    compareFigure(figure, previousRow?.figures[index]),
  );
  return {...row, figures};
}

/** Keeps the rows that only the previous period has, so that its column adds up to its total. */
function compareRows(rows: ReportRow[], previousRows: ReportRow[]): ReportRow[] {
  const currentKeys = new Set(rows.map(row => row.key));
  const endedRows = previousRows
    .filter(row => !currentKeys.has(row.key))
    .map(row => ({
      ...row,
      detail: undefined,
      share: row.share && 0,
      figures: row.figures.map(() => ZERO_FIGURE),
    }));
  const previousByKey = new Map(previousRows.map(row => [row.key, row]));
  return [...rows, ...endedRows].map(row => compareRow(row, previousByKey.get(row.key)));
}

function compareSection(
  section: ReportSection,
  previous: ReportSection | undefined,
): ReportSection {
  return {
    ...section,
    rows: section.isTotalOnlyCompared
      ? section.rows
      : compareRows(section.rows, previous?.rows ?? []),
    total: section.total && compareRow(section.total, previous?.total),
  };
}

/** Sets `previous` on the figures of `content`. Both arguments are of the same report. */
export function comparePeriods(content: ReportContent, previous: ReportContent): ReportContent {
  const {headline, sections} = content;
  return {
    ...content,
    headline: {...headline, figure: compareFigure(headline.figure, previous.headline.figure)},
    sections: sections.map((section, index) => compareSection(section, previous.sections[index])),
  };
}
