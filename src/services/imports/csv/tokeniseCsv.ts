import Papa from 'papaparse';
import {ProgressOptions, reportProgress} from '../../../utils/progress';
import type {RejectionReason} from '../statement';
import {assertRowCount} from '../statementErrors';

const CHUNK_LENGTH = 32_768;
/** Room for the titles, heading and totals around a table of MAX_ROW_COUNT rows. */
const MAX_SURROUNDING_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 256;

export interface CsvRecord {
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
  /** Whether a quoted field is still open where the line ends. */
  hasOpenQuote?: boolean;
  /** The index into `CsvTable.accountLabels`; absent for the first account. */
  accountIndex?: number;
  /** Set when the record's table is not one of booked transactions. */
  rejectionReason?: RejectionReason;
}

interface Position {
  offset: number;
  lineNumber: number;
}

function findLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset);
  return index === -1 ? text.length : index;
}

function cleanCell(cell: string): string {
  // Exports write ="0012" to stop a spreadsheet from reading text as a number.
  return (cell[0] === '=' && cell[1] === '"' ? cell.slice(2, -1) : cell).trim();
}

/** Splits a line whose quotes are unbalanced, treating only well-formed fields as quoted. */
function splitMalformedLine(line: string, delimiter: string): string[] {
  const field = new RegExp(
    `[${delimiter}](?:"([^"]*)"(?=[${delimiter}]|$)|([^${delimiter}]*))`,
    'g',
  );
  return [...(delimiter + line).matchAll(field)].map(
    ([, quoted, plain = '']) => quoted ?? plain.replace(/^"|"$/g, ''),
  );
}

/**
 * Appends the records of about CHUNK_LENGTH characters, and returns where the next chunk starts.
 * A stray quote would merge the following lines into one field, so its line is split on its own.
 */
function tokeniseChunk(
  text: string,
  delimiter: string,
  start: Position,
  records: CsvRecord[],
): Position {
  const chunk = text.slice(start.offset, findLineEnd(text, start.offset + CHUNK_LENGTH));
  let {lineNumber} = start;
  let cursor = 0;
  let hasError = false;

  function addRecord(rawCells: string[], hasOpenQuote: boolean): void {
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
    if (cells.some(Boolean)) {
      records.push({lineNumber, cells, hasOpenQuote});
    }
  }

  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    step: ({data, errors, meta}, parser) => {
      if (errors.length > 0) {
        hasError = true;
        parser.abort();
        return;
      }
      addRecord(data, false);
      do {
        lineNumber++;
        cursor = findLineEnd(chunk, cursor) + 1;
      } while (cursor < meta.cursor);
    },
  });
  if (cursor === 0) {
    const line = chunk.slice(0, findLineEnd(chunk, 0));
    addRecord(splitMalformedLine(line, delimiter), hasError && line.split('"').length % 2 === 0);
    return {offset: start.offset + line.length + 1, lineNumber: lineNumber + 1};
  }
  return {offset: start.offset + cursor, lineNumber};
}

/** Returns the non-blank records of `text`. */
export async function tokeniseCsv(
  text: string,
  delimiter: string,
  options: ProgressOptions = {},
): Promise<CsvRecord[]> {
  // Papa Parse recognises a quote only directly after the delimiter.
  const compactText = text.replace(new RegExp(`[${delimiter}] {1,8}"(?!")`, 'g'), `${delimiter}"`);
  const records: CsvRecord[] = [];
  let position: Position = {offset: 0, lineNumber: 1};
  while (position.offset < compactText.length) {
    await reportProgress(options, position.offset / compactText.length);
    position = tokeniseChunk(compactText, delimiter, position, records);
    assertRowCount(records.length - MAX_SURROUNDING_ROW_COUNT);
  }
  return records;
}
