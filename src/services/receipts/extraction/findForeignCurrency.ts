import type {RecognisedLine} from '../../../platform/receiptCapabilities';

/** Codes that are no ordinary word on a receipt, as "ALL", "CUP" and "PEN" are. */
const CODE_PATTERN = /\b(EUR|GBP|USD|CHF|CAD|AUD|NZD|SEK|NOK|DKK|PLN|CZK|HUF|JPY)(?:O?\b|\d)/;
/** A code counts beside an amount, as a column heading or in a total's label, but not in a name. */
const CODE_CONTEXT_PATTERN = /\d[.,]\d\d|^\W*\w+\W*$|tota|summe|betrag/i;
/** `price` is the symbol beside an amount that has its own currency's decimal separator. */
const SYMBOLS = [
  {code: 'EUR', symbol: /€/, price: /€ ?\d+,\d\d\b|\d,\d\d ?€/},
  {code: 'GBP', symbol: /£/, price: /£ ?\d+\.\d\d\b/},
  {code: 'USD', symbol: /\$ ?\d*\.\d\d/, price: /\$ ?\d+\.\d\d\b/},
];

function listPrintedCodes(texts: string[]): string[] {
  return texts
    .filter(text => CODE_CONTEXT_PATTERN.test(text))
    .flatMap(text => CODE_PATTERN.exec(text)?.[1] ?? []);
}

function listSymbolCodes(texts: string[], currency: string): string[] {
  // Many other currencies are written with a dollar sign.
  const isDollarForeign = SYMBOLS.some(({code}) => code === currency);
  return SYMBOLS.filter(({code}) => code !== 'USD' || isDollarForeign)
    .filter(({code, symbol, price}) => {
      // Recognisers misread single symbols, so one that is not part of a price proves nothing.
      const minLineCount = code === currency || texts.some(text => price.test(text)) ? 1 : 2;
      return texts.filter(text => symbol.test(text)).length >= minLineCount;
    })
    .map(({code}) => code);
}

/** Returns the currency that the receipt prints in place of `currency`, or null. */
export function findForeignCurrency(lines: RecognisedLine[], currency: string): string | null {
  const texts = lines.map(({text}) => text);
  const printedCurrencies = [...listPrintedCodes(texts), ...listSymbolCodes(texts, currency)];
  return printedCurrencies.includes(currency) ? null : (printedCurrencies[0] ?? null);
}
