import {eq, sql} from 'drizzle-orm';
import {isInList} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {matchedBankLines, receipts, reviewItems} from '../../database/schema';
import type {TransactionRecord} from '../../types';
import {indexById} from '../../utils/collections';
import {reopenReviewItems, resolveReviewItems} from '../inbox/reviewItems';
import {loadReferenceData} from '../settings/referenceData';
import {storeTransactions} from './storeTransactions';

/** The outcome of an action on existing transactions. */
export interface ChangeOutcome {
  /** How many of the requested transactions the action applied to. */
  changedCount: number;
  /** Every changed or deleted record as it was, in the order of the changes. */
  previousRecords: TransactionRecord[];
  resolvedItemIds: number[];
  /** The duplicate items that took the place of resolved ones. */
  openedItemIds?: number[];
}

/** An outcome with what `undoChange` needs to revert it. */
export interface Change extends ChangeOutcome {
  /** The result of `loadFingerprint` just after the action. */
  fingerprint: string;
}

/** Restoring the previous records would overwrite or contradict a later action. */
export class StaleChangeError extends Error {
  constructor() {
    super('The records of the change differ from its fingerprint');
  }
}

/**
 * Returns text that changes when the user changes the records of `outcome`, or what they depend on.
 * It omits suggestions, which the background stages may add at any time.
 */
async function loadFingerprint(session: Session, outcome: ChangeOutcome): Promise<string> {
  const {previousRecords, resolvedItemIds} = outcome;
  const transactionIds = JSON.stringify(previousRecords.map(record => record.id));
  const receiptIds = JSON.stringify(previousRecords.flatMap(record => record.receiptId ?? []));
  const [fingerprint] = await session.db.get<[string]>(sql`
    with item as (select ref_id, related_id from review_items
      where id in (select value from json_each(${JSON.stringify(resolvedItemIds)})))
    select json_array(
      (select group_concat(json_array(
          id, edited_at, confirmed_at, receipt_id, transfer_id, linked_amount, is_bank_line))
        from transactions where id in (select value from json_each(${transactionIds})
          union all select ref_id from item union all select related_id from item)),
      (select group_concat(json_array(id, transaction_id, total, tax))
        from receipts where id in (select value from json_each(${receiptIds}))),
      (select group_concat(json_array(id, opening_balance, opening_date)) from accounts),
      (select group_concat(json_array(id, type)) from categories),
      (select group_concat(id) from tax_codes),
      (select count(undone_at) from import_batches)) as fingerprint`);
  return fingerprint;
}

/** Runs an action that can be undone, in one SQL transaction. */
export function writeChange(
  database: Database,
  operation: (session: Session) => Promise<ChangeOutcome>,
): Promise<Change> {
  return database.write(async session => {
    const outcome = await operation(session);
    return {...outcome, fingerprint: await loadFingerprint(session, outcome)};
  });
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

/** Removes the bank lines that a merge matched to those of `records` that had none. */
async function releaseBankLines({db}: Session, records: TransactionRecord[]): Promise<void> {
  const typedIds = records.filter(record => !record.isBankLine).map(record => record.id);
  await db.delete(matchedBankLines).where(isInList(matchedBankLines.transactionId, typedIds));
}

/** Reverts `change`. Throws `StaleChangeError` when a later action has touched the same records. */
export function undoChange(database: Database, change: Change): Promise<void> {
  return database.write(async session => {
    if ((await loadFingerprint(session, change)) !== change.fingerprint) {
      throw new StaleChangeError();
    }
    // A record that changed twice is restored to its earliest state.
    const records = [...indexById([...change.previousRecords].reverse()).values()];
    await storeTransactions(session, await loadReferenceData(session), records);
    await restoreReceiptLinks(session, records);
    await releaseBankLines(session, records);
    await session.db
      .delete(reviewItems)
      .where(isInList(reviewItems.id, change.openedItemIds ?? []));
    await reopenReviewItems(session, change.resolvedItemIds);
  });
}
