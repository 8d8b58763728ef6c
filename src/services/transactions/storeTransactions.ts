// The only code that writes transactions. It keeps their split lines, suggestions, postings and
// lowConfidence review items in step with them, and refuses changes in a locked period.
import {min} from 'drizzle-orm';
import {insertRows, isInList, upsertRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {splitLines, suggestions, transactions} from '../../database/schema';
import type {TransactionRecord} from '../../types';
import {splitIntoChunks} from '../../utils/collections';
import {openReviewItems, resolveReviewItems} from '../inbox/reviewItems';
import {postTransaction} from '../ledger/postTransaction';
import {replacePostings} from '../ledger/storePostings';
import {assertDateUnlocked} from '../settings/lockDate';
import type {ReferenceData} from '../settings/referenceData';

const RECORDS_PER_CHUNK = 2000;

/** Throws `LockedPeriodError` when a stored transaction among `ids` is in the locked period. */
export async function assertTransactionsUnlocked(
  session: Session,
  {business}: ReferenceData,
  ids: number[],
): Promise<void> {
  if (business.lockDate !== null) {
    const [earliest] = await session.db
      .select({date: min(transactions.date)})
      .from(transactions)
      .where(isInList(transactions.id, ids));
    if (earliest?.date) {
      assertDateUnlocked(business, earliest.date);
    }
  }
}

async function storeChunk(
  session: Session,
  reference: ReferenceData,
  records: TransactionRecord[],
): Promise<void> {
  const ids = records.map(record => record.id);
  await assertTransactionsUnlocked(session, reference, ids);
  records.forEach(record => assertDateUnlocked(reference.business, record.date));

  await upsertRows(session, transactions, records);

  await session.db.delete(splitLines).where(isInList(splitLines.transactionId, ids));
  const lineRows = records.flatMap(({id, splits}) =>
    splits.map(line => ({...line, transactionId: id})),
  );
  await insertRows(session, splitLines, lineRows);

  await session.db.delete(suggestions).where(isInList(suggestions.transactionId, ids));
  const suggestionRows = records.flatMap(({id, suggestion}) =>
    suggestion ? {...suggestion, transactionId: id} : [],
  );
  await insertRows(session, suggestions, suggestionRows);

  const postings = records.flatMap(record => postTransaction(record, reference.categories));
  await replacePostings(session, 'transaction', ids, postings);

  const uncategorised = records.filter(record => record.status === 'uncategorised');
  const categorised = records.filter(record => record.status !== 'uncategorised');
  await openReviewItems(
    session,
    'lowConfidence',
    uncategorised.map(record => record.id),
  );
  await resolveReviewItems(
    session,
    'lowConfidence',
    categorised.map(record => record.id),
  );
}

/** Inserts or overwrites `records`. A new record takes its id from `getNextId`. */
export async function storeTransactions(
  session: Session,
  reference: ReferenceData,
  records: TransactionRecord[],
): Promise<void> {
  if (records.some(record => record.transferId !== null)) {
    // The two sides of a new transfer refer to each other, and may fall into different chunks.
    await session.connection.execute('PRAGMA defer_foreign_keys = ON');
  }
  for (const chunk of splitIntoChunks(records, RECORDS_PER_CHUNK)) {
    await storeChunk(session, reference, chunk);
  }
}
