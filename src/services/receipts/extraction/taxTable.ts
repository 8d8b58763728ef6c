import {sumBy} from '../../../utils/collections';
import {AmountRow, MAX_TAX_RATIO, PrintedAmount} from './amountRows';

/** The tax at one rate, confirmed by the arithmetic of its own row. */
export interface TaxEntry {
  tax: PrintedAmount;
  grossValue: number;
}

/** Returns whether `taxValue` is `ratePercent` of `netValue`, allowing for rounding of each item. */
export function isTaxAtRate(taxValue: number, netValue: number, ratePercent: number): boolean {
  const expectedValue = (netValue * ratePercent) / 100;
  return taxValue > 0 && Math.abs(taxValue - expectedValue) <= 1.5 + expectedValue * 0.005;
}

/** Returns the row's percentages. Under a "%" heading, a rate is printed as a plain number. */
function listPossibleRates({rates, text}: AmountRow): number[] {
  const numbers = (text.match(/\d+(?:[.,]\d+)?/g) ?? []).map(token =>
    Number(token.replace(',', '.')),
  );
  return rates.length > 0 ? rates : numbers.filter(number => number >= 2 && (number * 2) % 1 === 0);
}

function findTaxEntry(row: AmountRow): TaxEntry | null {
  const values = row.amounts.map(({value}) => value);
  const rates = listPossibleRates(row);
  const pairs = row.amounts.flatMap(tax =>
    values
      .filter(baseValue => tax.value > 0 && tax.value <= baseValue * MAX_TAX_RATIO)
      .map(baseValue => ({tax, baseValue})),
  );
  const netPair =
    pairs.find(({tax, baseValue}) => values.includes(baseValue + tax.value)) ??
    pairs.find(({tax, baseValue}) => rates.some(rate => isTaxAtRate(tax.value, baseValue, rate)));
  if (netPair) {
    return {tax: netPair.tax, grossValue: netPair.baseValue + netPair.tax.value};
  }
  const grossPair = pairs.find(({tax, baseValue}) =>
    rates.some(rate => isTaxAtRate(tax.value, baseValue - tax.value, rate)),
  );
  return grossPair ? {tax: grossPair.tax, grossValue: grossPair.baseValue} : null;
}

export function sumEntries(entries: TaxEntry[]): {taxValue: number; grossValue: number} {
  const getSign = ({tax}: TaxEntry): number => (tax.isNegative ? -1 : 1);
  return {
    taxValue: Math.abs(sumBy(entries, entry => getSign(entry) * entry.tax.value)),
    grossValue: Math.abs(sumBy(entries, entry => getSign(entry) * entry.grossValue)),
  };
}

/** Returns one entry for each rate of the receipt's tax table, without the table's sum. */
export function readTaxTable(rows: AmountRow[]): TaxEntry[] {
  const entries: TaxEntry[] = [];
  for (const row of rows) {
    const isTableRow =
      (row.isNearTaxLabel || row.rates.length > 0) &&
      row.role !== 'discount' &&
      row.role !== 'tip' &&
      row.amounts.length <= 5;
    const entry = isTableRow ? findTaxEntry(row) : null;
    if (entry) {
      const isRepeated = entries.some(({tax}) => tax.value === entry.tax.value);
      if (entries.length > 0 && entry.tax.value === sumEntries(entries).taxValue) {
        return entries;
      }
      if (!isRepeated && !(entries.length > 0 && row.role === 'total')) {
        entries.push(entry);
      }
    }
  }
  return entries;
}
