// Describes each column of a table by its heading and by a sample of its values.
import {countWhere} from '../iteration';
import {AmountToken, detectDecimalSeparator} from '../parsing/parseAmounts';
import {isValidDate} from '../parsing/parseDates';
import {NumberFormat, isBlankCell, parseAmountCell} from './amountReader';
import {CsvTable, getCell} from './readCsvTable';
import type {CsvRecord} from './tokeniseCsv';
import {ColumnRole, isMoneyRole, isValueDateHeading} from '../parsing/vocabulary';

/** A sample is this many runs of consecutive records, so that running balances can be checked. */
const SAMPLE_RUN_COUNT = 4;
const SAMPLE_RUN_LENGTH = 30;
const MIN_KIND_SHARE = 0.6;

export interface ColumnProfile {
  index: number;
  heading: string;
  role: ColumnRole | null;
  kind: 'empty' | 'date' | 'number' | 'text';
  /** One for each sampled record. */
  texts: string[];
  /** For a number column, one for each sampled record; otherwise none. */
  amounts: (number | null)[];
  tokens: AmountToken[];
  format: NumberFormat;
}

export interface TableProfile {
  /** The sampled records that have a date. */
  records: CsvRecord[];
  dateColumn: number | null;
  columns: ColumnProfile[];
}

export function sampleRecords<T>(records: T[]): T[] {
  if (records.length <= SAMPLE_RUN_COUNT * SAMPLE_RUN_LENGTH) {
    return records;
  }
  const stride = (records.length - SAMPLE_RUN_LENGTH) / (SAMPLE_RUN_COUNT - 1);
  return Array.from({length: SAMPLE_RUN_COUNT}, (_, run) => Math.round(run * stride)).flatMap(
    start => records.slice(start, start + SAMPLE_RUN_LENGTH),
  );
}

function isDateCell(table: CsvTable, text: string, column: number): boolean {
  return table.roles[column] === 'date'
    ? isValidDate(table.readDate(text))
    : table.isDateText(text);
}

/** Returns how far a column that holds `dates` is preferred as the booking date, 0 to 1. */
function getDateWeight(
  heading: string,
  role: ColumnRole | null | undefined,
  dates: string[],
): number {
  // Serial numbers and sort codes can look like dates: 20270312, 30-11-22.
  if (role === 'ignored') {
    return 0.1;
  }
  const isConstant = new Set(dates).size < 2;
  const isStatementDate = isConstant && /statement|export|period|auszug/i.test(heading);
  if (isStatementDate || (isConstant && dates.length > 2 && role !== 'date')) {
    return 0.1;
  }
  return isValueDateHeading(heading) ? 0.4 : 1;
}

/** Returns the leftmost of the preferred columns that have a date in most rows. */
function findDateColumn(table: CsvTable, records: CsvRecord[]): number | null {
  const columns = table.headings.map((heading, index) => {
    const dates = records
      .map(({cells}) => getCell(cells, index))
      .filter(text => isDateCell(table, text, index));
    return {index, dateCount: dates.length * getDateWeight(heading, table.roles[index], dates)};
  });
  const maxCount = Math.max(...columns.map(({dateCount}) => dateCount));
  return columns.find(({dateCount}) => dateCount > maxCount / 2)?.index ?? null;
}

function profileColumn(
  table: CsvTable,
  records: CsvRecord[],
  index: number,
  minorDigits: number,
): ColumnProfile {
  const texts = records.map(({cells}) => getCell(cells, index));
  const filledTexts = texts.filter(text => !isBlankCell(text));
  const tokens = filledTexts.flatMap(text => table.tokeniseAmount(text) ?? []);
  const role = table.roles[index] ?? null;
  const {decimalSeparator} = detectDecimalSeparator(tokens, minorDigits);
  const format = {decimalSeparator, minorDigits};
  const minCount = filledTexts.length * MIN_KIND_SHARE;

  let kind: ColumnProfile['kind'] = 'text';
  if (filledTexts.length === 0) {
    kind = 'empty';
  } else if (countWhere(filledTexts, text => isDateCell(table, text, index)) >= minCount) {
    kind = 'date';
  } else if (
    tokens.length >= minCount ||
    (isMoneyRole(role) && filledTexts.some(text => /\d/.test(text)))
  ) {
    kind = 'number';
  }
  const amounts = kind === 'number' ? texts.map(text => parseAmountCell(table, text, format)) : [];
  return {index, heading: table.headings[index] ?? '', role, kind, texts, amounts, tokens, format};
}

export function profileTable(table: CsvTable, minorDigits: number): TableProfile {
  const sample = sampleRecords(table.records).filter(record => !record.rejectionReason);
  const dateColumn = findDateColumn(table, sample);
  const records =
    dateColumn === null
      ? sample
      : sample.filter(({cells}) => isDateCell(table, getCell(cells, dateColumn), dateColumn));
  const columns = table.headings.map((_, index) =>
    profileColumn(table, records, index, minorDigits),
  );
  return {records, dateColumn, columns};
}
