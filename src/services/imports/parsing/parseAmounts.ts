import {MAX_AMOUNT} from '../../../utils/money';
import {memoise} from '../../../utils/memoise';
import type {DecimalSeparator} from '../statement';
import {findCurrencyMark} from './currencies';

/** What the text around an amount's digits says. */
interface Affixes {
  /** 0 when the amount has no sign, parentheses or debit or credit marker. */
  sign: -1 | 0 | 1;
  /** Whether the sign comes from a marker such as "CR", which names the direction outright. */
  hasMarker: boolean;
  currencyMark: string | null;
}

export interface AmountToken {
  /** The digits with their separators: "1.234,50". */
  digits: string;
  affixes: Affixes;
}

export type AmountTokeniser = (text: string) => AmountToken | null;

const AMOUNT = /^(\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?)(\D*)$/;
const NON_ASCII = /[^ -~]/;
const MINUS = /[-−–—‐‑△▲]|\(.*\)/;
const DEBIT_MARKER = /\b(dr|db|dbit|debit|d|s|af|od)\b/i;
const CREDIT_MARKER = /\b(cr|crdt|credit|c|h|bij)\b/i;
const CURRENCY_WORD =
  /[a-z]{0,3}\$|\b(kr|kn|ft|s?fr|rs|rp|rm|r|tl|lei|euros?)\b|zł|kč|руб|грн|лв|р|[円元원£¥€₹₽₺₩₪₫₱₦₴฿¤]/gi;
const PUNCTUATION_ONLY = /^[-−–—‐‑△▲+()\s.,'|]*$/;
const GROUPED_DIGITS = /^\d{1,3}([.,'’ ]\d{2,3})*[.,'’ ]\d{3}$/;
const MAX_AMOUNT_LENGTH = 40;
/** A fraction this long is a spreadsheet's floating-point error, as in 12.300000000000001. */
const FLOAT_ERROR_DIGITS = 9;

/** Reads the text before and after the digits, joined by "|". Null when it is not an amount's. */
function parseAffixes(text: string): Affixes | null {
  const currencyMark = findCurrencyMark(text.toUpperCase());
  const signText = text
    .replace(CURRENCY_WORD, '')
    .toUpperCase()
    .replace(currencyMark ?? '', '');
  // "12,-" is a whole amount, not a negative one.
  const isNegative = MINUS.test(signText.replace(/\|[.,][-–]+/, ''));
  const isDebit = DEBIT_MARKER.test(signText);
  const isCredit = CREDIT_MARKER.test(signText);
  if (!PUNCTUATION_ONLY.test(signText.replace(isDebit ? DEBIT_MARKER : CREDIT_MARKER, ''))) {
    return null;
  }
  const positiveSign = isCredit || signText.includes('+') ? 1 : 0;
  const sign = isDebit || (isNegative && !isCredit) ? -1 : positiveSign;
  return {sign, hasMarker: isDebit || isCredit, currencyMark};
}

/** Returns a function that splits an amount's text, and reads each distinct text once. */
export function createAmountTokeniser(): AmountTokeniser {
  const getAffixes = memoise(parseAffixes);
  return memoise(text => {
    if (text.length > MAX_AMOUNT_LENGTH) {
      return null;
    }
    const match = AMOUNT.exec(NON_ASCII.test(text) ? text.normalize('NFKC') : text);
    if (!match) {
      return null;
    }
    const prefix = match[1] ?? '';
    const digits = match[2] ?? '';
    const affixes = getAffixes(`${prefix}|${match[3]}`);
    // The dot of "Rs.500" belongs to the abbreviation.
    const isAfterAbbreviation = digits[0] === '.' && /[a-z]$/i.test(prefix);
    return affixes && {digits: isAfterAbbreviation ? digits.slice(1) : digits, affixes};
  });
}

/** Returns the signed minor units of `token`, or null when it is not a valid amount. */
export function convertToMinorUnits(
  {digits, affixes}: AmountToken,
  decimalSeparator: DecimalSeparator,
  minorDigits: number,
): number | null {
  const separatorIndex = digits.indexOf(decimalSeparator);
  let whole = separatorIndex === -1 ? digits : digits.slice(0, separatorIndex);
  const fraction = separatorIndex === -1 ? '' : digits.slice(separatorIndex + 1);
  if (/\D/.test(whole)) {
    if (!GROUPED_DIGITS.test(whole)) {
      return null;
    }
    whole = whole.replace(/\D/g, '');
  }
  let magnitude = Number(whole + fraction.slice(0, minorDigits).padEnd(minorDigits, '0'));
  if (fraction.length > minorDigits) {
    const excess = fraction.slice(minorDigits);
    if (fraction.length >= FLOAT_ERROR_DIGITS && excess.startsWith('9999')) {
      magnitude++;
    } else if (!/^(0+$|0{6})/.test(excess)) {
      return null;
    }
  }
  if (!Number.isInteger(magnitude) || magnitude > MAX_AMOUNT) {
    return null;
  }
  return affixes.sign === -1 ? 0 - magnitude : magnitude;
}

function getOtherSeparator(separator: DecimalSeparator): DecimalSeparator {
  return separator === '.' ? ',' : '.';
}

/** Returns the decimal separator that `digits` proves, or null when it fits both. */
function findProvenSeparator(digits: string): DecimalSeparator | null {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (index === -1) {
    return null;
  }
  const separator = digits[index] as DecimalSeparator;
  if (digits.indexOf(separator) < index) {
    return getOtherSeparator(separator);
  }
  const couldBeGrouped = digits.length - index === 4 && index > 0 && index < 4 && digits[0] !== '0';
  return couldBeGrouped ? null : separator;
}

/** Decides the decimal separator from all of a column's values. */
export function detectDecimalSeparator(
  tokens: (AmountToken | null)[],
  minorDigits: number,
): {decimalSeparator: DecimalSeparator; isAmbiguous: boolean} {
  const counts = {'.': 0, ',': 0};
  const undecidedDigits: string[] = [];
  for (const token of tokens) {
    const separator = token && findProvenSeparator(token.digits);
    if (separator) {
      counts[separator]++;
    } else if (token && token.digits !== '0') {
      undecidedDigits.push(token.digits);
    }
  }
  const separated = undecidedDigits.filter(digits => /[.,]/.test(digits));
  if (counts['.'] + counts[','] > 0 || separated.length === 0) {
    return {decimalSeparator: counts[','] > counts['.'] ? ',' : '.', isAmbiguous: false};
  }
  // Every separator is followed by three digits, as in "2.000".
  const separator = separated[0]?.includes(',') ? ',' : '.';
  if (minorDigits === 3) {
    return {decimalSeparator: separator, isAmbiguous: false};
  }
  const couldBeDecimals =
    minorDigits > 0 && undecidedDigits.every(digits => /[.,]\d\d0$/.test(digits));
  return {decimalSeparator: getOtherSeparator(separator), isAmbiguous: couldBeDecimals};
}
