import type {RecognisedLine} from '../../../platform/receiptCapabilities';

const CURRENCY_PATTERNS = {EUR: /€|\bEUR(?:O|\b|\d)/, GBP: /£|\bGBP/, USD: /\$ ?\d*\.\d\d|\bUSD/};
/** Recognisers misread single symbols, so one line proves nothing. */
const MIN_LINE_COUNT = 2;

/** Returns the currency that the receipt prints in place of `currency`, or null. */
export function findForeignCurrency(lines: RecognisedLine[], currency: string): string | null {
  const printedCurrencies = Object.entries(CURRENCY_PATTERNS)
    .filter(([code, pattern]) => {
      const lineCount = lines.filter(({text}) => pattern.test(text)).length;
      return lineCount >= (code === currency ? 1 : MIN_LINE_COUNT);
    })
    .map(([code]) => code)
    // Many other currencies are written with a dollar sign.
    .filter(code => code !== 'USD' || currency in CURRENCY_PATTERNS);
  return printedCurrencies.includes(currency) ? null : (printedCurrencies[0] ?? null);
}
