// A report's sections as plain tables, which the CSV and the PDF export share.
import type {Report, ReportRow} from './report';

export interface TableRow {
  label: string;
  detail: string;
  /** Null where a row is not compared. */
  amounts: (number | null)[];
  isTotal: boolean;
}

export interface ReportTable {
  title: string;
  columns: string[];
  rows: TableRow[];
}

export function listReportTables({sections, comparison}: Report): ReportTable[] {
  function createRow({label, detail = '', figures}: ReportRow, isTotal: boolean): TableRow {
    const previousAmounts = comparison
      ? figures.map(figure => figure.previous?.amount ?? null)
      : [];
    const amounts = [...figures.map(figure => figure.amount), ...previousAmounts];
    return {label, detail, amounts, isTotal};
  }

  return sections.map(({title, columns, rows, total}) => ({
    title,
    columns: comparison ? [...columns, ...columns.map(column => `${column} (previous)`)] : columns,
    rows: [...rows.map(row => createRow(row, false)), ...(total ? [createRow(total, true)] : [])],
  }));
}
