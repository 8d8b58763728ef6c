// Finds the table of transactions in a CSV file: its delimiter, its heading and its first row.
import type {ProgressOptions} from '../../../utils/progress';
import {memoise} from '../../../utils/memoise';
import {countWhere, findBest, findMostFrequent} from '../iteration';
import {AmountTokeniser, createAmountTokeniser} from '../parsing/parseAmounts';
import {DateReader, isValidDate, readDate} from '../parsing/parseDates';
import {UnreadableStatementError} from '../statementErrors';
import {isTableHeading, mergeTables} from './mergeTables';
import {createPeriodDateReader} from './statementPeriod';
import {CsvRecord, tokeniseCsv} from './tokeniseCsv';
import {ColumnRole, findColumnRole, isMoneyRole} from '../parsing/vocabulary';

const DELIMITERS = [',', ';', '\t', '|', '~', ':'];
/** The number of leading lines in which the delimiter and the heading are sought. */
const HEAD_LINE_COUNT = 80;
const HEAD_LENGTH = 65_536;
/** A control or replacement character, or a UTF-8 letter that was read as two Latin-1 ones. */
const UNREADABLE_CHARACTER = /[\u0080-\u009f\ufffd]|Ã[\u00a1-\u00bf]/;

export interface CsvTable {
  format: 'csv';
  /** The records above the heading. */
  titleRecords: CsvRecord[];
  /** One for each column; empty where the file has none. */
  headings: string[];
  roles: (ColumnRole | null)[];
  /** The records below the heading. */
  records: CsvRecord[];
  /** One for each table of the file; a single table has an empty label. */
  accountLabels: string[];
  /** The last record, when the file stops in the middle of it. */
  incompleteRecord: CsvRecord | null;
  /** Whether decoding left other characters in place of letters. */
  hasUnreadableText: boolean;
  isDateText: (text: string) => boolean;
  readDate: DateReader;
  tokeniseAmount: AmountTokeniser;
}

type CellReaders = Pick<CsvTable, 'isDateText' | 'tokeniseAmount'>;

function hasDate({cells}: CsvRecord, {isDateText}: CellReaders): boolean {
  return cells.some(isDateText);
}

function hasAmount({cells}: CsvRecord, {isDateText, tokeniseAmount}: CellReaders): boolean {
  return cells.some(cell => tokeniseAmount(cell) && !isDateText(cell));
}

function listTransactionRecords(records: CsvRecord[], readers: CellReaders): CsvRecord[] {
  return records.filter(record => hasDate(record, readers) && hasAmount(record, readers));
}

/** Chooses the delimiter that yields most transactions, and then most lines of one width. */
async function detectDelimiter(text: string, readers: CellReaders): Promise<string> {
  const head = text.slice(0, HEAD_LENGTH).split('\n', HEAD_LINE_COUNT).join('\n');
  const candidates = [];
  for (const delimiter of DELIMITERS.filter(character => head.includes(character))) {
    const records = (await tokeniseCsv(head, delimiter)).filter(({cells}) => cells.length > 1);
    const width = findMostFrequent(records.map(({cells}) => cells.length));
    const regularCount = countWhere(records, ({cells}) => cells.length === width);
    const score = listTransactionRecords(records, readers).length * HEAD_LINE_COUNT + regularCount;
    candidates.push({delimiter, score});
  }
  return findBest(candidates, ({score}) => score)?.delimiter ?? ',';
}

/** A spreadsheet that opened the file as one column saves each whole line as one quoted field. */
function unwrapQuotedLines(text: string): string {
  const wrappedLine = /^"((?:[^"\n]|"")*)"[,;]*$/gm;
  const lines = text.slice(0, HEAD_LENGTH).split('\n', HEAD_LINE_COUNT).filter(Boolean);
  const isWrapped =
    lines.length > 1 &&
    lines.some(line => /^"[^"]*\d[^"]*[,;]""/.test(line) && line.match(wrappedLine));
  return isWrapped
    ? text.replace(wrappedLine, (_, line: string) => line.replaceAll('""', '"'))
    : text;
}

/** Returns the index of the record with the most known headings, or -1. */
function findKnownHeadingIndex(head: CsvRecord[], readers: CellReaders): number {
  const candidates = head.flatMap((record, index) => {
    if (hasDate(record, readers) || hasAmount(record, readers)) {
      return [];
    }
    const roles = new Set(record.cells.map(findColumnRole).filter(Boolean));
    const namesMoney = [...roles].some(isMoneyRole);
    const isHeading = roles.has('date') ? roles.size > 1 : namesMoney && roles.size > 2;
    return isHeading ? {index, roleCount: roles.size} : [];
  });
  return findBest(candidates, ({roleCount}) => roleCount)?.index ?? -1;
}

/** Returns the index of the first record of the table, and whether that record is its heading. */
function findTableStart(
  head: CsvRecord[],
  readers: CellReaders,
): {index: number; isHeading: boolean} {
  const transactionRecords = listTransactionRecords(head, readers);
  const headingIndex = findKnownHeadingIndex(head, readers);
  const lastTransaction = transactionRecords.at(-1);
  if (headingIndex !== -1 && (!lastTransaction || headingIndex < head.indexOf(lastTransaction))) {
    return {index: headingIndex, isHeading: true};
  }
  const width = findMostFrequent(transactionRecords.map(({cells}) => cells.length));
  if (width === undefined) {
    throw new UnreadableStatementError('noTransactions');
  }
  const index = head.findIndex(
    record =>
      transactionRecords.includes(record) ||
      (record.cells.length === width && hasAmount(record, readers)),
  );
  const previous = head[index - 1];
  const isHeading =
    previous !== undefined &&
    countWhere(previous.cells, Boolean) > width / 2 &&
    !hasDate(previous, readers);
  return {index: isHeading ? index - 1 : index, isHeading};
}

export async function readCsvTable(fileText: string, options: ProgressOptions): Promise<CsvTable> {
  const readers: CellReaders = {
    isDateText: memoise(cell => /\d/.test(cell) && isValidDate(readDate(cell))),
    tokeniseAmount: createAmountTokeniser(),
  };
  const text = unwrapQuotedLines(fileText);
  const allRecords = await tokeniseCsv(text, await detectDelimiter(text, readers), options);
  const start = findTableStart(allRecords.slice(0, HEAD_LINE_COUNT), readers);
  const headingCells = start.isHeading ? (allRecords[start.index]?.cells ?? []) : [];
  const earlierIndex = allRecords
    .slice(0, start.isHeading ? start.index : 0)
    .findIndex(({cells}) => isTableHeading(cells));
  const firstIndex = earlierIndex === -1 ? start.index : earlierIndex;
  const titleRecords = allRecords.slice(0, firstIndex);
  const {records, accountLabels} = mergeTables(allRecords, firstIndex, headingCells);
  const lastRecord = records.at(-1);
  if (!lastRecord) {
    throw new UnreadableStatementError('noTransactions');
  }

  const datedRecords = records
    .slice(0, HEAD_LINE_COUNT)
    .filter(record => !record.rejectionReason && hasDate(record, readers));
  const usualWidth = findMostFrequent(datedRecords.map(({cells}) => cells.length));
  const width = Math.max(headingCells.length, usualWidth ?? lastRecord.cells.length);
  const headings = Array.from({length: width}, (_, index) => headingCells[index] ?? '');
  const otherRecords = datedRecords.filter(record => record !== lastRecord);
  const isShort =
    otherRecords.length > 0 &&
    otherRecords.every(({cells}) => cells.length > lastRecord.cells.length);
  const isCutOff =
    !text.endsWith('\n') && hasDate(lastRecord, readers) && (isShort || lastRecord.hasOpenQuote);
  return {
    ...readers,
    format: 'csv',
    titleRecords,
    headings,
    roles: headings.map(findColumnRole),
    records,
    accountLabels,
    incompleteRecord: isCutOff ? lastRecord : null,
    hasUnreadableText: UNREADABLE_CHARACTER.test(text),
    readDate: createPeriodDateReader(titleRecords),
  };
}

/** Returns the cell at `column`, or an empty string when the record or the mapping has none. */
export function getCell(cells: string[], column: number | null): string {
  return column === null ? '' : (cells[column] ?? '');
}
