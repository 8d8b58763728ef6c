import {and, gt} from 'drizzle-orm';
import {isInList} from '../../database/bulk';
import type {Session} from '../../database/database';
import {receipts, transactions} from '../../database/schema';
import {openReviewItems, resolveDuplicateItems, resolveReviewItems} from '../inbox/reviewItems';
import {replacePostings} from '../ledger/storePostings';
import type {ReferenceData} from '../settings/referenceData';
import {assertTransactionsUnlocked} from './storeTransactions';

export class LinkedPaymentError extends Error {
  constructor(readonly transactionIds: number[]) {
    super(`Transactions ${transactionIds.join(', ')} are linked to invoice payments`);
  }
}

/**
 * Deletes transactions with their postings and review items, and returns their receipts to the inbox.
 * Throws `LinkedPaymentError` when one of them pays an invoice.
 */
export async function removeTransactions(
  session: Session,
  reference: ReferenceData,
  ids: number[],
): Promise<void> {
  const {db} = session;
  await assertTransactionsUnlocked(session, reference, ids);
  const linkedRows = await db
    .select({id: transactions.id})
    .from(transactions)
    .where(and(isInList(transactions.id, ids), gt(transactions.linkedAmount, 0)));
  if (linkedRows.length > 0) {
    throw new LinkedPaymentError(linkedRows.map(row => row.id));
  }

  const releasedReceipts = await db
    .update(receipts)
    .set({status: 'unmatched', transactionId: null})
    .where(isInList(receipts.transactionId, ids))
    .returning({id: receipts.id});
  await openReviewItems(
    session,
    'receiptMatch',
    releasedReceipts.map(receipt => receipt.id),
  );

  await resolveReviewItems(session, 'lowConfidence', ids);
  await resolveDuplicateItems(session, ids);

  await replacePostings(session, 'transaction', ids, []);
  await db.delete(transactions).where(isInList(transactions.id, ids));
}
