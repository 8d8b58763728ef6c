// What the random actions choose their inputs from, and what the invariants compare.
import {sql} from 'drizzle-orm';
import type {Session} from '../../../src/database/database';
import {importBatches, payments, receipts, writeOffs} from '../../../src/database/schema';
import {loadRules} from '../../../src/services/categorisation/categoriser';
import {InboxItem, loadInbox} from '../../../src/services/inbox/loadInbox';
import {loadDocumentsWhere} from '../../../src/services/invoices/documentStore';
import {ReferenceData, loadReferenceData} from '../../../src/services/settings/referenceData';
import {loadTransactionsWhere} from '../../../src/services/transactions/loadTransactions';
import type {ImportBatch, Payment, Receipt, Rule, TransactionRecord} from '../../../src/types';
import type {SalesDocument, WriteOff} from '../../../src/types/invoices';
import type {IsoDate} from '../../../src/utils/dates';

export interface BooksState {
  today: IsoDate;
  reference: ReferenceData;
  records: TransactionRecord[];
  documents: SalesDocument[];
  payments: Payment[];
  writeOffs: WriteOff[];
  receipts: Receipt[];
  rules: Rule[];
  importBatches: ImportBatch[];
  inboxItems: InboxItem[];
}

export async function loadBooksState(session: Session): Promise<BooksState> {
  return {
    today: session.today,
    reference: await loadReferenceData(session),
    records: await loadTransactionsWhere(session, sql`true`),
    documents: await loadDocumentsWhere(session, sql`true`),
    payments: await session.db.select().from(payments),
    writeOffs: await session.db.select().from(writeOffs),
    receipts: await session.db.select().from(receipts),
    rules: await loadRules(session),
    importBatches: await session.db.select().from(importBatches),
    inboxItems: (await loadInbox(session)).items,
  };
}
