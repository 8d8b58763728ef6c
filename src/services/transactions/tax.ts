import type {Business, Category, Transaction} from '../../types';
import {requireValue} from '../../utils/collections';
import {calculateIncludedTax} from '../../utils/money';
import type {ReferenceData} from '../settings/referenceData';

export type TaxFields = Pick<Transaction, 'taxCodeId' | 'taxAmount' | 'taxSource' | 'isTaxPosted'>;

export const NO_TAX: TaxFields = {
  taxCodeId: null,
  taxAmount: 0,
  taxSource: 'default',
  isTaxPosted: false,
};

/**
 * Returns whether tax in a category of `type` goes to the tax account. Otherwise it stays in the
 * category: an unregistered business reclaims no tax, and US sales tax on purchases is a cost.
 */
export function isTaxPostedFor(
  business: Pick<Business, 'isTaxRegistered' | 'country'>,
  type: Category['type'],
): boolean {
  const isReclaimable = type === 'expense' && business.country !== 'US';
  return business.isTaxRegistered && (type === 'income' || isReclaimable);
}

/** Returns the tax that `grossAmount` contains at the current rate of `taxCodeId`. */
export function calculateTaxForCode(
  reference: ReferenceData,
  taxCodeId: number | null,
  grossAmount: number,
): number {
  if (taxCodeId === null) {
    return 0;
  }
  const taxCode = requireValue(reference.taxCodes.get(taxCodeId), `Tax code ${taxCodeId}`);
  return calculateIncludedTax(grossAmount, taxCode.ratePermille);
}

/**
 * Returns the tax of `grossAmount` in `category`. Tax from the user or a receipt is kept, and default
 * tax is recomputed. A transfer has no tax, and an uncategorised amount posts none.
 */
export function calculateCategoryTax(
  reference: ReferenceData,
  category: Category | null,
  grossAmount: number,
  currentTax: TaxFields = NO_TAX,
): TaxFields {
  if (category?.type === 'transfer') {
    return NO_TAX;
  }
  const isTaxPosted = category !== null && isTaxPostedFor(reference.business, category.type);
  const {taxSource} = currentTax;
  if (taxSource !== 'default') {
    const taxAmount = Math.min(currentTax.taxAmount, grossAmount);
    return {taxCodeId: currentTax.taxCodeId, taxAmount, taxSource, isTaxPosted};
  }
  const taxCodeId = category?.defaultTaxCodeId ?? null;
  const taxAmount = calculateTaxForCode(reference, taxCodeId, grossAmount);
  return {taxCodeId, taxAmount, taxSource, isTaxPosted};
}
