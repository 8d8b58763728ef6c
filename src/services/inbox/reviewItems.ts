import {and, eq, isNull, sql} from 'drizzle-orm';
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
