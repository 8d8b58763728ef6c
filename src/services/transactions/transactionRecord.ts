// Pure functions that create and change a TransactionRecord. `storeTransactions` saves the result.
import type {Direction, Suggestion, TransactionRecord} from '../../types';
import {requireValue} from '../../utils/collections';
import type {IsoDate} from '../../utils/dates';
import {PayeeNames, parsePayee} from '../../utils/payee';
import {foldText} from '../../utils/text';
import type {ReferenceData} from '../settings/referenceData';
import {calculateCategoryTax} from './tax';

/** A suggestion with at least this confidence is applied without review. */
export const AUTO_APPLY_CONFIDENCE = 0.85;

export interface NewTransaction {
  id: number;
  accountId: number;
  date: IsoDate;
  amount: number;
  direction: Direction;
  payee: string;
  note?: string;
  /** Set for a line of a bank statement, with the result of `parsePayee`. */
  bankLine?: {importBatchId: number; fitid: string | null; names: PayeeNames};
}

export function createSearchText(payee: string, displayPayee: string, note: string): string {
  const text = foldText(note === '' ? payee : `${payee}\n${note}`);
  const displayText = foldText(displayPayee);
  return text.includes(displayText) ? text : `${displayText}\n${text}`;
}

/** Returns an uncategorised record. */
export function createTransactionRecord(input: NewTransaction, now: string): TransactionRecord {
  const {payee, note = '', bankLine} = input;
  const displayPayee = bankLine ? bankLine.names.displayPayee : payee;
  return {
    id: input.id,
    accountId: input.accountId,
    date: input.date,
    amount: input.amount,
    direction: input.direction,
    payee,
    displayPayee,
    normPayee: (bankLine?.names ?? parsePayee(payee)).normPayee,
    note,
    searchText: createSearchText(payee, displayPayee, note),
    categoryId: null,
    taxCodeId: null,
    taxAmount: 0,
    taxSource: 'default',
    isTaxPosted: false,
    status: 'uncategorised',
    importBatchId: bankLine?.importBatchId ?? null,
    isBankLine: bankLine !== undefined,
    fitid: bankLine?.fitid ?? null,
    transferId: null,
    receiptId: null,
    invoiceId: null,
    linkedAmount: 0,
    createdAt: now,
    editedAt: null,
    confirmedAt: null,
    splits: [],
    suggestion: null,
  };
}

type Movement = Pick<TransactionRecord, 'accountId' | 'date' | 'amount' | 'direction'>;

/** Returns whether the fields differ that a payment and a duplicate item depend on. */
export function isMovementChanged(before: Movement, after: Movement): boolean {
  return (['accountId', 'date', 'amount', 'direction'] as const).some(
    field => before[field] !== after[field],
  );
}

/** Sets the readable payee and the note. A bank line keeps its original text, which rules match. */
export function setPayee(
  record: TransactionRecord,
  displayPayee: string,
  note = record.note,
): TransactionRecord {
  const isRetyped = !record.isBankLine && displayPayee !== record.displayPayee;
  const payee = isRetyped ? displayPayee : record.payee;
  return {
    ...record,
    payee,
    displayPayee,
    normPayee: isRetyped ? parsePayee(payee).normPayee : record.normPayee,
    note,
    searchText: createSearchText(payee, displayPayee, note),
  };
}

/** Sets the category, removes any split, and recomputes default tax. The status is unchanged. */
export function setCategory(
  reference: ReferenceData,
  record: TransactionRecord,
  categoryId: number | null,
): TransactionRecord {
  if (categoryId === record.categoryId && record.splits.length === 0) {
    return record;
  }
  const category =
    categoryId === null
      ? null
      : requireValue(reference.categories.get(categoryId), `Category ${categoryId}`);
  const tax = calculateCategoryTax(
    reference,
    category,
    record.amount - record.linkedAmount,
    record,
  );
  return {...record, ...tax, categoryId, splits: []};
}

export function isAiSuggestion(suggestion: Suggestion | null): boolean {
  return suggestion?.source === 'localAi' || suggestion?.source === 'remoteAi';
}

/** Returns whether `suggestion` may be applied to money moving in `direction` without review. */
export function isAutoApplied(
  reference: ReferenceData,
  suggestion: Suggestion,
  direction: Direction,
): boolean {
  const oppositeType = direction === 'in' ? 'expense' : 'income';
  const isAcrossDirection = reference.categories.get(suggestion.categoryId)?.type === oppositeType;
  return (
    suggestion.confidence >= AUTO_APPLY_CONFIDENCE &&
    !(isAiSuggestion(suggestion) && isAcrossDirection)
  );
}

/** Stores the pipeline's result on an unconfirmed record, and applies it when it is confident. */
export function applySuggestion(
  reference: ReferenceData,
  record: TransactionRecord,
  suggestion: Suggestion | null,
): TransactionRecord {
  const isApplied = suggestion !== null && isAutoApplied(reference, suggestion, record.direction);
  return {
    ...setCategory(reference, record, isApplied ? suggestion.categoryId : null),
    status: isApplied ? 'suggested' : 'uncategorised',
    suggestion,
  };
}

/** Marks the record's current category or split as the user's decision. */
export function confirmRecord(record: TransactionRecord, now: string): TransactionRecord {
  const {suggestion, categoryId} = record;
  return {
    ...record,
    status: 'confirmed',
    confirmedAt: now,
    suggestion: suggestion && {...suggestion, accepted: suggestion.categoryId === categoryId},
  };
}
