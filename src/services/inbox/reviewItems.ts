import {and, eq, isNull, or, sql} from 'drizzle-orm';
import {isInList} from '../../database/bulk';
import type {Session} from '../../database/database';
import {reviewItems} from '../../database/schema';
import type {ReviewItem} from '../../types';

/** Opens an item of `kind` for each of `refIds` that has no open one. */
export async function openReviewItems(
  session: Session,
  kind: ReviewItem['kind'],
  refIds: number[],
): Promise<void> {
  if (refIds.length > 0) {
    await session.db.run(sql`insert into ${reviewItems} (kind, ref_id, created_at)
      select ${kind}, value, ${session.now} from json_each(${JSON.stringify(refIds)})
      where true on conflict do nothing`);
  }
}

export async function resolveReviewItems(
  session: Session,
  kind: ReviewItem['kind'],
  refIds: number[],
): Promise<void> {
  if (refIds.length > 0) {
    const isOpen = and(eq(reviewItems.kind, kind), isNull(reviewItems.resolvedAt));
    await session.db
      .update(reviewItems)
      .set({resolvedAt: session.now})
      .where(and(isOpen, isInList(reviewItems.refId, refIds)));
  }
}

/** Resolves the duplicate items in which one of `transactionIds` is a side, and returns their ids. */
export async function resolveDuplicateItems(
  session: Session,
  transactionIds: number[],
): Promise<number[]> {
  const {id, kind, refId, relatedId, resolvedAt} = reviewItems;
  const isEitherSide = or(isInList(refId, transactionIds), isInList(relatedId, transactionIds));
  const rows = await session.db
    .update(reviewItems)
    .set({resolvedAt: session.now})
    .where(and(eq(kind, 'duplicate'), isNull(resolvedAt), isEitherSide))
    .returning({id});
  return rows.map(row => row.id);
}

/** Reopens resolved items, apart from those whose record has a newer open item of that kind. */
export async function reopenReviewItems(session: Session, itemIds: number[]): Promise<void> {
  await session.db.run(sql`update or ignore ${reviewItems} set resolved_at = null
    where ${isInList(reviewItems.id, itemIds)}`);
}
