import {SQL, between, getTableColumns, sql} from 'drizzle-orm';
import {getNextId, selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {invoices, payments, postings, transactions, writeOffs} from '../../database/schema';
import type {Posting} from '../../types';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {loadDocumentsWhere} from '../invoices/documentStore';
import {loadReferenceData} from '../settings/referenceData';
import {loadTransactionsWhere} from '../transactions/loadTransactions';
import {postDocument, postPayment, postWriteOff} from './postInvoice';
import {postOpeningBalance, postTransaction} from './postTransaction';
import {replacePostings} from './storePostings';

const IDS_PER_CHUNK = 500;

interface RecordSource {
  source: Posting['source'];
  table: typeof transactions | typeof invoices | typeof payments | typeof writeOffs;
  /** Returns the postings of the table's rows that meet `condition`. */
  postRows(condition: SQL): Promise<Posting[]>;
}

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

  const sources: RecordSource[] = [
    {
      source: 'transaction',
      table: transactions,
      postRows: async condition =>
        (await loadTransactionsWhere(session, condition)).flatMap(record =>
          postTransaction(record, categories),
        ),
    },
    {
      source: 'invoice',
      table: invoices,
      postRows: async condition =>
        (await loadDocumentsWhere(session, condition)).flatMap(postDocument),
    },
    {
      source: 'payment',
      table: payments,
      postRows: async condition =>
        (
          await selectRows(session, getTableColumns(payments), sql`${payments} where ${condition}`)
        ).flatMap(postPayment),
    },
    {
      source: 'writeOff',
      table: writeOffs,
      postRows: async condition =>
        (await session.db.select().from(writeOffs).where(condition)).flatMap(postWriteOff),
    },
  ];

  const chunks = [];
  for (const recordSource of sources) {
    const nextId = await getNextId(session, recordSource.table);
    for (let firstId = 1; firstId < nextId; firstId += IDS_PER_CHUNK) {
      chunks.push({...recordSource, firstId});
    }
  }
  for (const [index, {source, table, postRows, firstId}] of chunks.entries()) {
    const rows = await postRows(between(table.id, firstId, firstId + IDS_PER_CHUNK - 1));
    await replacePostings(session, source, [], rows);
    await reportProgress(options, index / chunks.length);
  }
}
