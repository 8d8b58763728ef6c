import {unparse} from 'papaparse';
import type {Formatter} from '../../utils/formatter';

export type CsvRow = (string | number)[];

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. A negative amount is a number, not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(?:[.,]\d+)?$)(?:\s*[=+\-@]|[\t\r])/;

/**
 * Returns `rows` as CSV lines, each with its line break. Where the locale of `formatter` has a
 * decimal comma, spreadsheets expect semicolons between cells.
 */
export function formatCsvRows(rows: CsvRow[], formatter: Formatter): string {
  const delimiter = formatter.formatDecimalInput('0.5') === '0,5' ? ';' : ',';
  return rows.length === 0
    ? ''
    : `${unparse(rows, {delimiter, escapeFormulae: FORMULA_PATTERN})}\r\n`;
}
