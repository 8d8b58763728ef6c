import type {Formatter} from '../../utils/formatter';
import {BYTE_ORDER_MARK, CsvRow, formatCsvRows} from '../exports/csv';
import type {Report} from './report';
import {listReportTables} from './reportTables';

export function formatReportCsv(report: Report, formatter: Formatter): string {
  const tableRows = listReportTables(report).flatMap(({title, columns, rows}): CsvRow[] => [
    [],
    [title, ...columns, 'Details'],
    ...rows.map(({label, amounts, detail}) => [
      label,
      ...amounts.map(amount => (amount === null ? '' : formatter.formatAmountInput(amount))),
      detail,
    ]),
  ]);
  const rows = [
    [report.title],
    [report.businessName],
    [report.scopeLabel],
    [`Amounts in ${report.currency}`],
    ...tableRows,
    [],
    ...report.notes.map(note => [note]),
  ];
  return BYTE_ORDER_MARK + formatCsvRows(rows, formatter);
}
