import {DateRange, IsoDate, getMonthRange} from './dates';
import {memoise} from './memoise';
import {
  MAX_AMOUNT,
  convertRateToPercent,
  formatDecimal,
  getMinorDigits,
  parseMinorUnits,
} from './money';

const DATE_STYLES = {
  /** 13 Mar */
  short: {day: 'numeric', month: 'short'},
  /** 13 Mar 2027 */
  medium: {day: 'numeric', month: 'short', year: 'numeric'},
  /** 13 March 2027 */
  long: {day: 'numeric', month: 'long', year: 'numeric'},
  /** Sat 13 March 2027 */
  full: {weekday: 'short', day: 'numeric', month: 'long', year: 'numeric'},
  /** Saturday 13 March */
  weekday: {weekday: 'long', day: 'numeric', month: 'long'},
  /** Sat */
  shortWeekday: {weekday: 'short'},
  /** March */
  month: {month: 'long'},
  /** Mar */
  shortMonth: {month: 'short'},
  /** March 2027 */
  monthYear: {month: 'long', year: 'numeric'},
  /** Mar 2027 */
  shortMonthYear: {month: 'short', year: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface MoneyOptions {
  /** Prefixes a positive amount with "+". */
  showPlus?: boolean;
  /** Rounds to whole units of the currency. */
  isRounded?: boolean;
  hideSymbol?: boolean;
}

/** Formats and parses values in one locale's notation and one currency. */
export interface Formatter {
  minorDigits: number;
  currencySymbol: string;
  formatMoney(amount: number, options?: MoneyOptions): string;
  /** Returns the editable form of an amount: no symbol and no thousands separators. */
  formatAmountInput(amount: number): string;
  /** Returns the minor units of a typed amount, or null when it is not a valid amount. */
  parseAmountInput(text: string): number | null;
  /** Returns a stored decimal string such as "1.5" in the locale's notation. */
  formatDecimalInput(decimal: string): string;
  /** Returns a typed number as a decimal string such as "-1.5", or null when it is not a number. */
  parseDecimalInput(text: string): string | null;
  /** Returns a tax rate as a percentage: "8.875%". */
  formatRate(ratePermille: string): string;
  formatDate(date: IsoDate, style?: DateStyle): string;
  formatDateRange(range: DateRange): string;
}

/**
 * Reads the locale's notation first. A lone separator of the other kind is also read as a decimal
 * separator unless it could be a thousands separator, because some keypads offer only one of them.
 */
function parseLocalDecimal(text: string, decimalSeparator: string): string | null {
  const compactText = text
    .replace(/[\s'’٬]/g, '')
    .replace('−', '-')
    .replace('٫', decimalSeparator)
    // Arabic and Persian keypads type their own digits, whose code points end in their value.
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));
  const pointText =
    decimalSeparator === ','
      ? compactText.replace(/[.,]/g, separator => (separator === ',' ? '.' : ','))
      : compactText;
  const isGrouped = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/.test(pointText);
  const decimal = isGrouped ? pointText.replaceAll(',', '') : pointText.replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(decimal)
    ? decimal.replace(/^(-?)\./, (_, sign: string) => `${sign}0.`).replace(/\.$/, '')
    : null;
}

export function createFormatter(locale: string, currency: string): Formatter {
  const minorDigits = getMinorDigits(currency);
  const decimalSeparator = new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
  const getDateFormat = memoise(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        calendar: 'gregory',
        timeZone: 'UTC',
      }),
  );
  const getCurrencyFormat = memoise((digits: number) => createNumberFormat(digits, 'currency'));
  const getDecimalFormat = memoise((digits: number) => createNumberFormat(digits, 'decimal'));

  function createNumberFormat(digits: number, style: 'currency' | 'decimal'): Intl.NumberFormat {
    const precision = {minimumFractionDigits: digits, maximumFractionDigits: digits};
    return new Intl.NumberFormat(locale, {style, currency, ...precision});
  }

  function formatMoney(amount: number, options: MoneyOptions = {}): string {
    const getFormat = options.hideSymbol ? getDecimalFormat : getCurrencyFormat;
    const magnitude = Number(formatDecimal(Math.abs(amount), minorDigits));
    const isShownAsZero = options.isRounded ? magnitude < 0.5 : amount === 0;
    const positiveSign = options.showPlus ? '+' : '';
    const sign = amount < 0 ? '−' : positiveSign;
    const text = getFormat(options.isRounded ? 0 : minorDigits).format(magnitude);
    return isShownAsZero ? text : sign + text;
  }

  function formatDecimalInput(decimal: string): string {
    return decimal.replace('.', decimalSeparator);
  }

  function parseAmountInput(text: string): number | null {
    const decimal = parseLocalDecimal(text.replace(currencySymbol, ''), decimalSeparator);
    if (decimal === null || (decimal.split('.')[1] ?? '').length > minorDigits) {
      return null;
    }
    const amount = parseMinorUnits(decimal, minorDigits) + 0;
    return Math.abs(amount) <= MAX_AMOUNT ? amount : null;
  }

  function formatDate(date: IsoDate, style: DateStyle = 'medium'): string {
    return getDateFormat(style).format(Date.parse(date));
  }

  function formatDateRange({from, to}: DateRange): string {
    const isSameYear = from.slice(0, 4) === to.slice(0, 4);
    if (from === to) {
      return formatDate(from);
    }
    if (from !== getMonthRange(from).from || to !== getMonthRange(to).to) {
      return `${formatDate(from, isSameYear ? 'short' : 'medium')} – ${formatDate(to)}`;
    }
    if (from.slice(0, 7) === to.slice(0, 7)) {
      return formatDate(from, 'monthYear');
    }
    const firstMonth = formatDate(from, isSameYear ? 'shortMonth' : 'shortMonthYear');
    return `${firstMonth} – ${formatDate(to, 'shortMonthYear')}`;
  }

  const currencySymbol = formatMoney(0, {isRounded: true}).replace(/[\p{Nd}\p{Cf}\s]/gu, '');
  return {
    minorDigits,
    currencySymbol,
    formatMoney,
    formatAmountInput: amount => formatDecimalInput(formatDecimal(amount, minorDigits)),
    parseAmountInput,
    formatDecimalInput,
    parseDecimalInput: text => parseLocalDecimal(text, decimalSeparator),
    formatRate: ratePermille => `${formatDecimalInput(convertRateToPercent(ratePermille))}%`,
    formatDate,
    formatDateRange,
  };
}
