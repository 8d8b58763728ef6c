import type {Direction} from '../../../types';
import {memoise} from '../../../utils/memoise';
import {countWhere} from '../iteration';
import {convertToMinorUnits} from '../parsing/parseAmounts';
import {rejectAmount} from '../parsing/rejections';
import type {ColumnMapping, DecimalSeparator, Rejection} from '../statement';
import {CsvTable, getCell} from './readCsvTable';
import type {CsvRecord} from './tokeniseCsv';
import {findDirection} from '../parsing/vocabulary';

export type AmountColumns = Pick<
  ColumnMapping,
  'amount' | 'debit' | 'credit' | 'direction' | 'fee'
>;

export interface NumberFormat {
  decimalSeparator: DecimalSeparator;
  minorDigits: number;
}

/** Returns a record's signed amount in minor units, or why it has none. */
export type AmountReader = (cells: string[]) => number | Rejection;

const PLACEHOLDER = /^(|[-–—.]+|n\/?a|null|none|nan)$/i;

/** Returns whether a cell says that it has no value. */
export function isBlankCell(text: string): boolean {
  return text.length < 5 && PLACEHOLDER.test(text);
}

export function parseAmountCell(
  table: CsvTable,
  text: string,
  format: NumberFormat,
): number | null {
  const token = table.tokeniseAmount(text);
  return token && convertToMinorUnits(token, format.decimalSeparator, format.minorDigits);
}

/** A column of debits may be written positive or negative; the rarer sign marks a reversal. */
function findUsualSign(table: CsvTable, records: CsvRecord[], column: number | null): number {
  const tokens = records
    .map(({cells}) => table.tokeniseAmount(getCell(cells, column)))
    .filter(token => token && /[1-9]/.test(token.digits));
  return countWhere(tokens, token => token?.affixes.sign === -1) > tokens.length / 2 ? -1 : 1;
}

function createDebitCreditReader(
  table: CsvTable,
  records: CsvRecord[],
  {debit, credit}: AmountColumns,
  format: NumberFormat,
): AmountReader {
  const debitSign = findUsualSign(table, records, debit);
  const creditSign = findUsualSign(table, records, credit);
  return cells => {
    const debitText = getCell(cells, debit);
    const creditText = getCell(cells, credit);
    const isDebitBlank = isBlankCell(debitText);
    const isCreditBlank = isBlankCell(creditText);
    const debitAmount = isDebitBlank ? 0 : parseAmountCell(table, debitText, format);
    const creditAmount = isCreditBlank ? 0 : parseAmountCell(table, creditText, format);
    if (debitAmount === null || creditAmount === null) {
      return rejectAmount(debitAmount === null ? debitText : creditText);
    }
    return isDebitBlank && isCreditBlank
      ? rejectAmount('')
      : creditSign * creditAmount - debitSign * debitAmount;
  };
}

function createDirectionReader(
  table: CsvTable,
  records: CsvRecord[],
  columns: AmountColumns,
  format: NumberFormat,
): AmountReader {
  const getDirection = memoise(findDirection);
  const directions = new Set(
    records.map(({cells}) => getDirection(getCell(cells, columns.direction))),
  );
  // A file that marks only one direction leaves the cell empty for the other.
  let unmarkedDirection: Direction | null = null;
  if (directions.has('in') !== directions.has('out')) {
    unmarkedDirection = directions.has('in') ? 'out' : 'in';
  }
  return cells => {
    const amountText = getCell(cells, columns.amount);
    const amount = parseAmountCell(table, amountText, format);
    if (amount === null) {
      return rejectAmount(amountText);
    }
    const directionText = getCell(cells, columns.direction);
    const direction = directionText === '' ? unmarkedDirection : getDirection(directionText);
    if (direction === null) {
      return {reason: 'unknownDirection', value: directionText};
    }
    return direction === 'out' ? 0 - amount : amount;
  };
}

function createSignedReader(
  table: CsvTable,
  records: CsvRecord[],
  columns: AmountColumns,
  format: NumberFormat,
): AmountReader {
  const affixSet = new Set(
    records.map(({cells}) => table.tokeniseAmount(getCell(cells, columns.amount))?.affixes),
  );
  // Where only credits are marked, as in "12.00 CR", an unmarked amount is a debit.
  const isUnmarkedOut =
    [...affixSet].some(affixes => affixes?.hasMarker) &&
    ![...affixSet].some(affixes => affixes?.sign === -1);
  return cells => {
    const amountText = getCell(cells, columns.amount);
    const amount = parseAmountCell(table, amountText, format);
    if (amount === null) {
      return rejectAmount(amountText);
    }
    const isOut = isUnmarkedOut && table.tokeniseAmount(amountText)?.affixes.sign === 0;
    const fee =
      columns.fee === null ? 0 : parseAmountCell(table, getCell(cells, columns.fee), format);
    return (isOut ? 0 - amount : amount) - Math.abs(fee ?? 0);
  };
}

/** Returns the reader for `columns`, having learnt the file's sign conventions from `records`. */
export function createAmountReader(
  table: CsvTable,
  records: CsvRecord[],
  columns: AmountColumns,
  format: NumberFormat,
): AmountReader {
  if (columns.amount === null) {
    return createDebitCreditReader(table, records, columns, format);
  }
  return columns.direction === null
    ? createSignedReader(table, records, columns, format)
    : createDirectionReader(table, records, columns, format);
}
