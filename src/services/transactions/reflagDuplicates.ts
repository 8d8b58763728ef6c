import {and, eq, isNull, or, sql} from 'drizzle-orm';
import {isInList} from '../../database/bulk';
import type {Session} from '../../database/database';
import {reviewItems, transactions} from '../../database/schema';
import {flagPossibleDuplicate} from './addTransaction';
import {loadTransactionsWhere} from './loadTransactions';

async function findOpenItemId({db}: Session, transactionId: number): Promise<number | undefined> {
  const {id, kind, refId, relatedId, resolvedAt} = reviewItems;
  const isEitherSide = or(eq(refId, transactionId), eq(relatedId, transactionId));
  const item = await db
    .select({id})
    .from(reviewItems)
    .where(and(eq(kind, 'duplicate'), isNull(resolvedAt), isEitherSide))
    .get();
  return item?.id;
}

/**
 * Compares the typed transactions of `resolvedItemIds` with the books again, after the ones that they
 * resembled were removed, because a purchase can be entered three times. Returns the opened items.
 */
export async function reflagDuplicates(
  session: Session,
  resolvedItemIds: number[],
): Promise<number[]> {
  const records = await loadTransactionsWhere(
    session,
    sql`not ${transactions.isBankLine} and ${transactions.id} in
      (select ${reviewItems.refId} from ${reviewItems} where ${isInList(reviewItems.id, resolvedItemIds)})`,
  );
  const openedItemIds: number[] = [];
  for (const record of records) {
    if ((await findOpenItemId(session, record.id)) === undefined) {
      await flagPossibleDuplicate(session, record);
      const itemId = await findOpenItemId(session, record.id);
      if (itemId !== undefined) {
        openedItemIds.push(itemId);
      }
    }
  }
  return openedItemIds;
}
