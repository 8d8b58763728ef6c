import {eq} from 'drizzle-orm';
import {upsertRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {receipts} from '../../database/schema';
import type {Receipt, TransactionRecord} from '../../types';
import {openReviewItems, resolveReviewItems} from '../inbox/reviewItems';
import type {ReferenceData} from '../settings/referenceData';
import {loadTransaction} from '../transactions/loadTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {loadReceipt} from './loadReceipts';
import {applyReceiptTax, removeReceiptTax} from './receiptTax';

export interface ReceiptLink {
  receiptId: number;
  transactionId: number;
}

/** Detaches a receipt from its transaction, if it has one, and returns it to the inbox. */
export async function unlinkReceipt(
  session: Session,
  reference: ReferenceData,
  receiptId: number,
): Promise<void> {
  const {transactionId} = await loadReceipt(session, receiptId);
  if (transactionId !== null) {
    const record = removeReceiptTax(reference, await loadTransaction(session, transactionId));
    await storeTransactions(session, reference, [{...record, receiptId: null}]);
  }
  await session.db
    .update(receipts)
    .set({status: 'unmatched', transactionId: null})
    .where(eq(receipts.id, receiptId));
  await openReviewItems(session, 'receiptMatch', [receiptId]);
}

/** Attaches each receipt to its record. Neither may be linked to anything else. */
export async function storeLinks(
  session: Session,
  reference: ReferenceData,
  pairs: {receipt: Receipt; record: TransactionRecord}[],
): Promise<void> {
  const records = pairs.map(({receipt, record}) => ({
    ...applyReceiptTax(reference, record, receipt),
    receiptId: receipt.id,
  }));
  const matchedReceipts = pairs.map(({receipt, record}): Receipt => ({
    ...receipt,
    status: 'matched',
    transactionId: record.id,
  }));
  await storeTransactions(session, reference, records);
  await upsertRows(session, receipts, matchedReceipts);
  await resolveReviewItems(
    session,
    'receiptMatch',
    matchedReceipts.map(({id}) => id),
  );
}

/**
 * Attaches a receipt to a transaction and applies its tax. The receipt leaves any other transaction,
 * and a receipt that it replaces returns to the inbox.
 */
export async function linkReceipt(
  session: Session,
  reference: ReferenceData,
  {receiptId, transactionId}: ReceiptLink,
): Promise<void> {
  const receipt = await loadReceipt(session, receiptId);
  const record = await loadTransaction(session, transactionId);
  if (receipt.transactionId !== null && receipt.transactionId !== transactionId) {
    await unlinkReceipt(session, reference, receiptId);
  }
  if (record.receiptId !== null && record.receiptId !== receiptId) {
    await unlinkReceipt(session, reference, record.receiptId);
  }
  await storeLinks(session, reference, [{receipt, record}]);
}
