import {sql} from 'drizzle-orm';
import type {Session} from '../../database/database';
import type {TransactionRecord} from '../../types';
import {loadTransactions} from './loadTransactions';

export interface EditorData {
  /** Null for a new transaction, and for one that was deleted. */
  record: TransactionRecord | null;
  /** The account on the other side of a transfer. */
  transferAccountId: number | null;
  invoiceNumber: string | null;
  /** The account of the latest transaction, which a new one starts with. */
  latestAccountId: number | null;
}

export async function loadEditorData(session: Session, id?: number): Promise<EditorData> {
  const [record = null] = await loadTransactions(session, id === undefined ? [] : [id]);
  const [transferAccountId, invoiceNumber, latestAccountId] = await session.db.get<
    [number | null, string | null, number | null]
  >(sql`select
    (select account_id from transactions where id = ${record?.transferId ?? null}) as transfer,
    (select number from invoices where id = ${record?.invoiceId ?? null}) as invoice,
    (select account_id from transactions where transfer_id is null order by id desc) as latest`);
  return {record, transferAccountId, invoiceNumber, latestAccountId};
}
