import {codes as listCurrencyCodes} from 'currency-codes';

const CURRENCY_CODES = new Set(listCurrencyCodes());

/** The codes of the currencies that are written with each symbol. */
const CODES_BY_SYMBOL = new Map([
  ['€', /^EUR$/],
  ['£', /^(GBP|GIP|FKP|SHP|EGP|LBP|SSP|SYP)$/],
  ['$', /^(..D|ARS|BRL|CLP|COP|CUP|CVE|DOP|MOP|MXN|NIO|TOP|UYU|WST)$/],
  ['¥', /^(JPY|CNY)$/],
  ['₹', /^INR$/],
]);

export function isCurrencyCode(text: string): boolean {
  return CURRENCY_CODES.has(text);
}

/** Returns the ISO 4217 code, or else the currency symbol, that `text` contains. */
export function findCurrencyMark(text: string): string | null {
  const code = text.split(/[^A-Za-z]+/).find(isCurrencyCode);
  return code ?? [...CODES_BY_SYMBOL.keys()].find(symbol => text.includes(symbol)) ?? null;
}

/** Returns whether `mark`, a code or a symbol, cannot stand for `currency`. */
export function isOtherCurrency(mark: string | null, currency: string): mark is string {
  if (mark === null || mark === currency) {
    return false;
  }
  return isCurrencyCode(mark) || CODES_BY_SYMBOL.get(mark)?.test(currency) === false;
}
