import type {Box} from '../../../utils/geometry';
import {MAX_AMOUNT} from '../../../utils/money';
import {AmountRole, createLabel, getAmountRole, mentionsTax} from './labels';
import {TextRow, locateText} from './textRows';

export interface PrintedAmount {
  /** In minor units, without its sign. */
  value: number;
  isNegative: boolean;
  getBox(): Box;
}

export interface AmountRow {
  text: string;
  role: AmountRole | null;
  /** From left to right. */
  amounts: PrintedAmount[];
  /** The percentages that the row prints. */
  rates: number[];
  /** Whether this row or one shortly before it mentions tax, as the heading of a tax table does. */
  isNearTaxLabel: boolean;
}

/** No country's rate exceeds this share of the net amount. */
export const MAX_TAX_RATIO = 0.28;

const RATE_PATTERN = /(\d{1,2}(?:[.,]\d{1,4})?) {0,2}%/g;
const TAX_TABLE_ROW_COUNT = 5;

/**
 * Returns a pattern whose groups are the text before an amount, its whole part and its fraction,
 * which is a dash in "25,-".
 */
function createAmountPattern(fractionDigits: number): RegExp {
  // Spaces group thousands only before a decimal comma. Elsewhere they follow a quantity.
  const whole = String.raw`[1-9]\d{0,2}(?:[.,'’]\d{3})+|[1-9]\d{0,2}(?: \d{3})+(?=,)|\d{1,9}`;
  const number =
    fractionDigits === 0
      ? `(${whole})()`
      : String.raw`(${whole}|(?=\.))(?: ?[.,]{1,2}|[.,] )(\d{${fractionDigits}}|(?<=\d,)-+(?!\S))`;
  return new RegExp(String.raw`(^|[^\d.,]|\D[.,])${number}(?!\d|[.,/:]\d| {0,2}%)`, 'g');
}

/** Replaces the letters that recognisers confuse with digits, next to a decimal separator. */
function repairDigits(text: string): string {
  return text.replace(/\b[\dOolI]+[.,][\dOolISB]{2}\b/g, token =>
    /\d/.test(token)
      ? token.replace(/[Oo]/g, '0').replace(/[lI]/g, '1').replace(/S/g, '5').replace(/B/g, '8')
      : token,
  );
}

/** Rewrites the French "4€22" and the Spanish "4'22" with a decimal comma. */
function normaliseSeparators(text: string): string {
  return text.replace(/(^|\s)(\d+)[€'’](?=\d\d(?!\d))/g, '$1$2,');
}

function findAmounts(row: TextRow, pattern: RegExp, minorDigits: number): PrintedAmount[] {
  const text = repairDigits(normaliseSeparators(row.text));
  return [...text.matchAll(pattern)]
    .map(({0: match, 1: prefix = '', 2: whole = '', 3: fraction = '', index}) => {
      const start = index + prefix.length;
      const end = index + match.length;
      return {
        value: Number(
          whole.replace(/\D/g, '') + fraction.replace(/-+/, '').padEnd(minorDigits, '0'),
        ),
        isNegative: text[end] === '-' || /-(?:[$£€]|RM)?$/.test(text.slice(0, start)),
        getBox: () => locateText(row, start, end),
      };
    })
    .filter(({value}) => value <= MAX_AMOUNT);
}

/**
 * On curled paper an amount can lie between two rows. Moves each amount without a label to the
 * nearer adjacent label without an amount.
 */
function joinSeparatedLabels(rows: AmountRow[], textRows: TextRow[]): void {
  rows.forEach((row, index) => {
    if (row.amounts.length === 0 || /[a-z]{4}/i.test(row.text) || row.role !== null) {
      return;
    }
    const getDistance = (otherIndex: number): number =>
      Math.abs((textRows[otherIndex]?.centre ?? Infinity) - (textRows[index]?.centre ?? 0));
    const labelRow = [index - 1, index + 1]
      .filter(otherIndex => getDistance(otherIndex) < 2 * (textRows[index]?.height ?? 0))
      .sort((left, right) => getDistance(left) - getDistance(right))
      .map(otherIndex => rows[otherIndex])
      .find(other => other?.role && other.amounts.length === 0);
    if (labelRow && row.amounts.length === 1) {
      labelRow.amounts = row.amounts;
      row.amounts = [];
    }
  });
}

/** Returns the role of the last amount. In a row of two labelled amounts, it has the second label. */
function getLastRole({text, label}: TextRow): AmountRole | null {
  const [, secondLabel = ''] = /[.,]\d\d {2}(\D+)[\d.,]+$/.exec(text) ?? [];
  return (secondLabel !== '' && getAmountRole(createLabel(secondLabel))) || getAmountRole(label);
}

/** "Total incl. VAT 1.67" states the tax when a much larger amount was paid. */
function relabelIncludedTax(rows: AmountRow[]): void {
  const paidValue = Math.max(...listValues(rows, 'total', 'due', 'card'));
  for (const row of rows) {
    const isSmall = row.amounts.every(({value}) => value <= paidValue * MAX_TAX_RATIO);
    if (row.role === 'total' && isSmall && mentionsTax(createLabel(row.text))) {
      row.role = 'tax';
    }
  }
}

/** Returns the rows with their amounts and the meaning of their labels. */
export function readAmountRows(textRows: TextRow[], minorDigits: number): AmountRow[] {
  // Tills omit the decimals of currencies whose minor unit is out of use, such as HUF and IDR.
  const decimalPattern = createAmountPattern(minorDigits);
  const hasDecimals = textRows.some(
    ({text}) => normaliseSeparators(text).search(decimalPattern) >= 0,
  );
  const pattern = hasDecimals ? decimalPattern : createAmountPattern(0);

  let taxLabelIndex = -Infinity;
  const rows = textRows.map((row, index) => {
    taxLabelIndex = mentionsTax(row.label) ? index : taxLabelIndex;
    return {
      text: row.text,
      role: getLastRole(row),
      amounts: findAmounts(row, pattern, minorDigits),
      rates: [...row.text.matchAll(RATE_PATTERN)].map(([, rate = '']) =>
        Number(rate.replace(',', '.')),
      ),
      isNearTaxLabel: index - taxLabelIndex <= TAX_TABLE_ROW_COUNT,
    };
  });
  joinSeparatedLabels(rows, textRows);
  relabelIncludedTax(rows);
  return rows;
}

/** Returns the last amount of each row that has one of `roles`. */
export function listAmounts(rows: AmountRow[], ...roles: AmountRole[]): PrintedAmount[] {
  return rows.flatMap(({role, amounts}) => (role && roles.includes(role) ? amounts.slice(-1) : []));
}

/** Returns the distinct values above zero of the rows that have one of `roles`. */
export function listValues(rows: AmountRow[], ...roles: AmountRole[]): number[] {
  const values = listAmounts(rows, ...roles).map(({value}) => value);
  return [...new Set(values)].filter(value => value > 0);
}
