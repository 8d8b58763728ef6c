import {eq} from 'drizzle-orm';
import type {Database, Session} from '../../database/database';
import {receipts} from '../../database/schema';
import type {TransactionRecord} from '../../types';
import {indexById} from '../../utils/collections';
import {reopenReviewItems, resolveReviewItems} from '../inbox/reviewItems';
import {loadReferenceData} from '../settings/referenceData';
import {loadTransactions} from './loadTransactions';
import {LinkedPaymentError} from './removeTransactions';
import {storeTransactions} from './storeTransactions';

/** The outcome of an action on existing transactions, with what `undoChange` needs to revert it. */
export interface Change {
  /** How many of the requested transactions the action applied to. */
  changedCount: number;
  /** Every changed or deleted record as it was, in the order of the changes. */
  previousRecords: TransactionRecord[];
  resolvedItemIds: number[];
}

/** A payment that was linked or removed after the change would disagree with the restored record. */
async function assertPaymentsUnchanged(
  session: Session,
  records: Map<number, TransactionRecord>,
): Promise<void> {
  const conflictingIds = (await loadTransactions(session, records.keys()))
    .filter(current => current.linkedAmount !== records.get(current.id)?.linkedAmount)
    .map(current => current.id);
  if (conflictingIds.length > 0) {
    throw new LinkedPaymentError(conflictingIds);
  }
}

/** Points the receipts of `records` back at them. */
export async function restoreReceiptLinks(
  session: Session,
  records: Iterable<TransactionRecord>,
): Promise<void> {
  for (const {id, receiptId} of records) {
    if (receiptId !== null) {
      await session.db
        .update(receipts)
        .set({status: 'matched', transactionId: id})
        .where(eq(receipts.id, receiptId));
      await resolveReviewItems(session, 'receiptMatch', [receiptId]);
    }
  }
}

export function undoChange(database: Database, change: Change): Promise<void> {
  return database.write(async session => {
    // A record that changed twice is restored to its earliest state.
    const records = indexById([...change.previousRecords].reverse());
    await assertPaymentsUnchanged(session, records);
    await storeTransactions(session, await loadReferenceData(session), [...records.values()]);
    await restoreReceiptLinks(session, records.values());
    await reopenReviewItems(session, change.resolvedItemIds);
  });
}
