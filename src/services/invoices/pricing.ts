// The arithmetic of a document. The editor, the books, the PDF and the XML all use these results.
import type {DocumentLine} from '../../types/invoices';
import {groupBy, sumBy} from '../../utils/collections';
import {calculateAddedTax, calculateLineNet} from '../../utils/money';
import type {ReferenceData} from '../settings/referenceData';

export type LineInput = Pick<
  DocumentLine,
  'description' | 'qty' | 'unitPrice' | 'categoryId' | 'taxCodeId'
>;

export type LineRate = Pick<
  DocumentLine,
  'taxCodeId' | 'taxName' | 'ratePermille' | 'taxCategory' | 'exemptionReason'
>;

/** The sum of the lines with one tax code. */
export interface TaxGroup extends LineRate {
  net: number;
  tax: number;
}

export interface Pricing {
  /** The rates that lines can have. A line with any other tax code has no tax. */
  rates: LineRate[];
  /** For a credit note, what its invoice has left to credit. */
  creditable: TaxGroup[];
}

export interface DocumentTotals {
  subtotal: number;
  taxTotal: number;
  total: number;
}

const NO_RATE: LineRate = {
  taxCodeId: null,
  taxName: '',
  ratePermille: '0',
  taxCategory: 'O',
  exemptionReason: '',
};

function pickRate(line: LineRate): LineRate {
  const {taxCodeId, taxName, ratePermille, taxCategory, exemptionReason} = line;
  return {taxCodeId, taxName, ratePermille, taxCategory, exemptionReason};
}

/** Returns today's rates. A business that is not registered for tax charges none. */
export function getCurrentPricing({business, taxCodes}: ReferenceData): Pricing {
  const codes = business.isTaxRegistered ? [...taxCodes.values()] : [];
  return {
    creditable: [],
    rates: codes.map(code => ({
      taxCodeId: code.id,
      taxName: code.code,
      ratePermille: code.category === 'S' ? code.ratePermille : '0',
      taxCategory: code.category,
      exemptionReason: code.exemptionReason,
    })),
  };
}

export function groupLinesByTax(lines: DocumentLine[]): TaxGroup[] {
  return [...groupBy(lines, line => line.taxCodeId).values()].map(group => ({
    ...pickRate(group[0] ?? NO_RATE),
    net: sumBy(group, line => line.lineNet),
    tax: sumBy(group, line => line.lineTax),
  }));
}

/**
 * A credit note that credits all that is left of a tax code also credits all that is left of its
 * tax. Its last line with that code takes the rounding difference from earlier partial credits.
 */
function absorbRoundingDifference(lines: DocumentLine[], remainder: TaxGroup): DocumentLine[] {
  const group = lines.filter(line => line.taxCodeId === remainder.taxCodeId);
  if (sumBy(group, line => line.lineNet) !== remainder.net) {
    return lines;
  }
  const difference = remainder.tax - sumBy(group, line => line.lineTax);
  const lastLine = group[group.length - 1];
  return lines.map(line =>
    line === lastLine ? {...line, lineTax: line.lineTax + difference} : line,
  );
}

export function priceLines(inputs: LineInput[], {rates, creditable}: Pricing): DocumentLine[] {
  const lines = inputs.map(({description, qty, unitPrice, categoryId, taxCodeId}) => {
    const rate = pickRate(rates.find(candidate => candidate.taxCodeId === taxCodeId) ?? NO_RATE);
    const lineNet = calculateLineNet(qty, unitPrice);
    const lineTax = calculateAddedTax(lineNet, rate.ratePermille);
    return {description, qty, unitPrice, categoryId, ...rate, lineNet, lineTax};
  });
  return creditable.reduce(absorbRoundingDifference, lines);
}

export function calculateTotals(lines: DocumentLine[]): DocumentTotals {
  const subtotal = sumBy(lines, line => line.lineNet);
  const taxTotal = sumBy(lines, line => line.lineTax);
  return {subtotal, taxTotal, total: subtotal + taxTotal};
}
