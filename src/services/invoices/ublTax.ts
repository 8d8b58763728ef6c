// How a document's tax codes map to EN 16931 categories, and what the standard requires of them.
import type {DocumentLine} from '../../types/invoices';
import {groupBy, requireValue, sumBy} from '../../utils/collections';
import {calculateAddedTax, convertRateToPercent, getMinorDigits} from '../../utils/money';
import type {LineRate} from './pricing';
import type {PrintableDocument} from './printableDocument';

export interface UblCategory {
  id: LineRate['taxCategory'];
  /** Absent for category O. */
  percent?: string;
}

export interface UblSubtotal extends UblCategory {
  ratePermille: string;
  net: number;
  tax: number;
  exemptionReason?: string;
}

/** The first five are details that the user can supply. The last two are limits of the standard. */
export type UblProblem =
  | 'sellerAddress'
  | 'sellerTaxId'
  | 'sellerRegistrationNumber'
  | 'buyerAddress'
  | 'buyerTaxId'
  | 'currencyDigits'
  | 'taxRounding';

const DEFAULT_REASONS: Partial<Record<LineRate['taxCategory'], string>> = {
  E: 'Exempt from tax',
  AE: 'Reverse charge',
  O: 'Not subject to VAT',
};

/** Returns why a line with `rate` carries no tax; undefined for standard and zero rates. */
export function getExemptionReason(rate: LineRate): string | undefined {
  const defaultReason = DEFAULT_REASONS[rate.taxCategory];
  return defaultReason && (rate.exemptionReason.trim() || defaultReason);
}

export function isOutsideTaxScope(lines: DocumentLine[]): boolean {
  return lines.every(line => line.taxCategory === 'O');
}

export function getUblCategory(line: DocumentLine, isOutsideScope: boolean): UblCategory {
  if (isOutsideScope) {
    return {id: 'O'};
  }
  const percent = convertRateToPercent(line.ratePermille);
  // BR-O-11 forbids category O beside any other, and BR-S-05 a standard rate of zero.
  if (line.taxCategory === 'O') {
    return {id: 'E', percent};
  }
  return {id: line.taxCategory === 'S' && percent === '0' ? 'Z' : line.taxCategory, percent};
}

/** Returns one subtotal for each category and rate, as the standard requires. */
export function listUblSubtotals(lines: DocumentLine[]): UblSubtotal[] {
  const isOutsideScope = isOutsideTaxScope(lines);
  const groups = groupBy(lines, line => JSON.stringify(getUblCategory(line, isOutsideScope)));
  return [...groups.values()].map(group => {
    const firstLine = requireValue(group[0], 'The first line of a group');
    const reasons = new Set(group.flatMap(line => getExemptionReason(line) ?? []));
    return {
      ...getUblCategory(firstLine, isOutsideScope),
      ratePermille: firstLine.ratePermille,
      net: sumBy(group, line => line.lineNet),
      tax: sumBy(group, line => line.lineTax),
      exemptionReason: [...reasons].join('; ') || undefined,
    };
  });
}

/** Lists what keeps `printable` from being valid under EN 16931. */
export function listUblProblems(printable: PrintableDocument): UblProblem[] {
  const {seller, buyer, lines} = printable;
  const isOutsideScope = isOutsideTaxScope(lines);
  const minorDigits = getMinorDigits(printable.currency);
  const conditions: [UblProblem, boolean][] = [
    ['currencyDigits', minorDigits > 2],
    // BR-S-09 allows the sum of the lines' tax to differ from the tax on their sum by less than 1.
    [
      'taxRounding',
      listUblSubtotals(lines).some(
        ({net, tax, ratePermille}) =>
          Math.abs(tax * 100 - calculateAddedTax(net * 100, ratePermille)) >=
          100 * 10 ** minorDigits,
      ),
    ],
    ['sellerAddress', seller.address.trim() === ''],
    ['sellerTaxId', !isOutsideScope && seller.taxId === ''],
    ['sellerRegistrationNumber', isOutsideScope && seller.registrationNumber + seller.taxId === ''],
    ['buyerAddress', buyer.address.trim() === ''],
    ['buyerTaxId', buyer.taxId === '' && lines.some(line => line.taxCategory === 'AE')],
  ];
  return conditions.filter(([, isPresent]) => isPresent).map(([problem]) => problem);
}
