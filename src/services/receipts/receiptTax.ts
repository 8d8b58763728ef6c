import type {Receipt, TransactionRecord} from '../../types';
import {calculateIncludedTax} from '../../utils/money';
import {ReferenceData, listActive} from '../settings/referenceData';
import {NO_TAX, TaxFields, calculateCategoryTax} from '../transactions/tax';

/** Tills round the tax of each item, so their sum can exceed the tax of the total by this ratio. */
const ROUNDING_RATIO = 1.02;

/**
 * Returns the purchase tax code with the lowest rate that accounts for `tax`. A receipt that mixes
 * taxed and untaxed items therefore gets the code of the taxed ones.
 */
function findTaxCodeId(reference: ReferenceData, total: number, tax: number): number | null {
  const taxCode = listActive(reference.taxCodes)
    .filter(({kind}) => kind !== 'sales')
    .sort((left, right) => Number(left.ratePermille) - Number(right.ratePermille))
    .find(({ratePermille}) => {
      return Math.ceil(calculateIncludedTax(total, ratePermille) * ROUNDING_RATIO) >= tax;
    });
  return taxCode?.id ?? null;
}

function setTax(
  reference: ReferenceData,
  record: TransactionRecord,
  tax: TaxFields,
): TransactionRecord {
  const category = record.categoryId === null ? null : reference.categories.get(record.categoryId);
  const grossAmount = record.amount - record.linkedAmount;
  return {...record, ...calculateCategoryTax(reference, category ?? null, grossAmount, tax)};
}

/** Restores the category's default tax on a record whose tax came from a receipt. */
export function removeReceiptTax(
  reference: ReferenceData,
  record: TransactionRecord,
): TransactionRecord {
  const hasReceiptTax = record.taxSource === 'receipt' && record.splits.length === 0;
  return hasReceiptTax ? setTax(reference, record, NO_TAX) : record;
}

/**
 * Replaces the record's default tax with the receipt's. Tax that the user entered is kept, and so is
 * the tax of a record that the receipt does not describe as a whole: one with another amount, a
 * split, or an invoice payment.
 */
export function applyReceiptTax(
  reference: ReferenceData,
  record: TransactionRecord,
  {total, tax}: Pick<Receipt, 'total' | 'tax'>,
): TransactionRecord {
  const isDescribed =
    record.amount === total && record.splits.length === 0 && record.linkedAmount === 0;
  if (tax === null || !isDescribed || record.taxSource === 'user') {
    return removeReceiptTax(reference, record);
  }
  const taxCodeId = findTaxCodeId(reference, total, tax);
  return setTax(reference, record, {...NO_TAX, taxCodeId, taxAmount: tax, taxSource: 'receipt'});
}
