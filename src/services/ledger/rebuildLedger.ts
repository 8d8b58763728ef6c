import {between} from 'drizzle-orm';
import {getNextId} from '../../database/bulk';
import type {Session} from '../../database/database';
import {postings, transactions} from '../../database/schema';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {loadReferenceData} from '../settings/referenceData';
import {loadTransactionsWhere} from '../transactions/loadTransactions';
import {postOpeningBalance, postTransaction} from './postTransaction';
import {replacePostings} from './storePostings';

const IDS_PER_CHUNK = 1000;

/** Discards all postings and derives them again from the records. */
export async function rebuildLedger(
  session: Session,
  options: ProgressOptions = {},
): Promise<void> {
  const {accounts, categories} = await loadReferenceData(session);
  await session.db.delete(postings);
  await replacePostings(
    session,
    'openingBalance',
    [],
    [...accounts.values()].flatMap(postOpeningBalance),
  );

  const nextId = await getNextId(session, transactions);
  for (let firstId = 1; firstId < nextId; firstId += IDS_PER_CHUNK) {
    const isInChunk = between(transactions.id, firstId, firstId + IDS_PER_CHUNK - 1);
    const records = await loadTransactionsWhere(session, isInChunk);
    const rows = records.flatMap(record => postTransaction(record, categories));
    await replacePostings(session, 'transaction', [], rows);
    await reportProgress(options, firstId / nextId);
  }
}
