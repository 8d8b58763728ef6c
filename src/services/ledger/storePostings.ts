import {and, eq} from 'drizzle-orm';
import {insertRows, isInList} from '../../database/bulk';
import type {Session} from '../../database/database';
import {postings} from '../../database/schema';
import type {Posting} from '../../types';

export class UnbalancedPostingsError extends Error {
  constructor({source, sourceId}: Posting, cashSum: number, accrualSum: number) {
    super(`Postings of ${source} ${sourceId} sum to ${cashSum} (cash) and ${accrualSum} (accrual)`);
  }
}

/** Checks that each run of postings with one `sourceId` sums to zero on both bases. */
function assertBalanced(rows: Posting[]): void {
  let cashSum = 0;
  let accrualSum = 0;
  rows.forEach((row, index) => {
    cashSum += row.basis === 'accrual' ? 0 : row.amount;
    accrualSum += row.basis === 'cash' ? 0 : row.amount;
    const isLastOfRecord = rows[index + 1]?.sourceId !== row.sourceId;
    if (isLastOfRecord && (cashSum !== 0 || accrualSum !== 0)) {
      throw new UnbalancedPostingsError(row, cashSum, accrualSum);
    }
  });
}

/** Replaces the postings of the records `sourceIds` with `rows`, which are grouped by record. */
export async function replacePostings(
  session: Session,
  source: Posting['source'],
  sourceIds: number[],
  rows: Posting[],
): Promise<void> {
  assertBalanced(rows);
  await session.db
    .delete(postings)
    .where(and(isInList(postings.sourceId, sourceIds), eq(postings.source, source)));
  await insertRows(session, postings, rows);
}
