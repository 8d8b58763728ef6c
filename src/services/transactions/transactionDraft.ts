// The editor's input, and the pure functions that turn it into the fields of a record.
import type {SplitLine, Suggestion, Transaction, TransactionRecord} from '../../types';
import {requireValue, sumBy} from '../../utils/collections';
import type {ReferenceData} from '../settings/referenceData';
import {NO_TAX, TaxFields, calculateCategoryTax, calculateTaxForCode} from './tax';

export type SplitLineInput = Pick<SplitLine, 'amount' | 'categoryId' | 'taxCodeId'>;

/** Where the money goes. Anything but `automatic` is the user's decision and confirms it. */
export type Allocation =
  | {kind: 'automatic'}
  | {kind: 'category'; categoryId: number}
  | {kind: 'split'; lines: SplitLineInput[]}
  | {kind: 'transfer'; accountId: number};

/** Tax that replaces the category's default. */
export interface TaxOverride {
  taxCodeId: number | null;
  /** Null computes the tax from the code, so that it follows the amount. */
  taxAmount: number | null;
  taxSource: 'user' | 'receipt';
}

export interface TransactionDraft extends Pick<
  Transaction,
  'accountId' | 'date' | 'amount' | 'direction' | 'displayPayee' | 'note' | 'receiptId'
> {
  /** Absent for a new transaction. */
  id?: number;
  allocation: Allocation;
  taxOverride: TaxOverride | null;
  /** The suggestion that the editor showed. */
  suggestion: Suggestion | null;
}

export class SplitSumError extends Error {
  constructor(lineSum: number, expectedSum: number) {
    super(`Split lines must sum to ${expectedSum}, received ${lineSum}`);
  }
}

export function getTaxOverride(
  reference: ReferenceData,
  {taxCodeId, taxAmount, taxSource, amount, linkedAmount}: Transaction,
): TaxOverride | null {
  if (taxSource === 'default') {
    return null;
  }
  const isComputed = taxAmount === calculateTaxForCode(reference, taxCodeId, amount - linkedAmount);
  return {taxCodeId, taxAmount: isComputed ? null : taxAmount, taxSource};
}

/**
 * Returns the tax of `amount` in `categoryId`. The tax of `stored` is kept while nothing that it
 * depends on was edited, so a later change of rate or registration does not alter it.
 */
export function calculateDraftTax(
  reference: ReferenceData,
  stored: TransactionRecord | null,
  draft: Pick<TransactionDraft, 'amount' | 'taxOverride'> & {categoryId: number | null},
): TaxFields {
  const {amount, categoryId, taxOverride} = draft;
  const grossAmount = amount - (stored?.linkedAmount ?? 0);
  const category = categoryId === null ? null : reference.categories.get(categoryId);
  const tax = calculateCategoryTax(
    reference,
    category ?? null,
    grossAmount,
    taxOverride
      ? {
          ...NO_TAX,
          ...taxOverride,
          taxAmount:
            taxOverride.taxAmount ??
            calculateTaxForCode(reference, taxOverride.taxCodeId, grossAmount),
        }
      : NO_TAX,
  );
  if (stored?.categoryId !== categoryId || stored.amount !== amount || stored.splits.length > 0) {
    return tax;
  }
  const {taxCodeId, taxAmount, taxSource, isTaxPosted} = stored;
  const isSameOverride = tax.taxCodeId === taxCodeId && tax.taxAmount === taxAmount;
  const isUnedited = tax.taxSource === taxSource && (taxSource === 'default' || isSameOverride);
  return isUnedited ? {taxCodeId, taxAmount, taxSource, isTaxPosted} : tax;
}

/**
 * Gives a lone null among `lineAmounts` what the other lines leave of `grossAmount`. Returns the
 * amounts, and the remainder that no line accounts for.
 */
export function completeSplitAmounts(
  grossAmount: number,
  lineAmounts: (number | null)[],
): {amounts: number[]; remainder: number} {
  const remainder = grossAmount - sumBy(lineAmounts, amount => amount ?? 0);
  return lineAmounts.filter(amount => amount === null).length === 1
    ? {amounts: lineAmounts.map(amount => amount ?? remainder), remainder: 0}
    : {amounts: lineAmounts.map(amount => amount ?? 0), remainder};
}

function createSplitLine(reference: ReferenceData, input: SplitLineInput): SplitLine {
  const {amount, categoryId} = input;
  const category = requireValue(reference.categories.get(categoryId), `Category ${categoryId}`);
  const {taxCodeId, isTaxPosted} = calculateCategoryTax(reference, category, 0, {
    ...NO_TAX,
    taxCodeId: input.taxCodeId,
    taxSource: 'user',
  });
  const taxAmount = calculateTaxForCode(reference, taxCodeId, amount);
  return {amount, categoryId, taxCodeId, taxAmount, isTaxPosted};
}

/** Splits `record` into `inputs`. A line that was not edited keeps its tax. */
export function setSplit(
  reference: ReferenceData,
  record: TransactionRecord,
  inputs: SplitLineInput[],
): TransactionRecord {
  const grossAmount = record.amount - record.linkedAmount;
  const lineSum = sumBy(inputs, line => line.amount);
  if (lineSum !== grossAmount) {
    throw new SplitSumError(lineSum, grossAmount);
  }
  const splits = inputs.map(
    input =>
      record.splits.find(
        ({amount, categoryId, taxCodeId}) =>
          amount === input.amount &&
          categoryId === input.categoryId &&
          taxCodeId === input.taxCodeId,
      ) ?? createSplitLine(reference, input),
  );
  // The lines hold the tax that is posted. The record shows their sum, within its own range.
  const taxSum = sumBy(splits, line => line.taxAmount);
  const taxAmount = Math.min(Math.max(taxSum, 0), grossAmount);
  return {...record, ...NO_TAX, taxAmount, categoryId: null, splits};
}
