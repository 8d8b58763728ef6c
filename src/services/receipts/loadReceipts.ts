import {SQL, eq, getTableColumns, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {receipts} from '../../database/schema';
import type {Receipt} from '../../types';
import {requireValue} from '../../utils/collections';

/** Loads the receipts that meet `condition`, newest first. */
export function loadReceiptsWhere(session: Session, condition: SQL): Promise<Receipt[]> {
  return selectRows(
    session,
    getTableColumns(receipts),
    sql`${receipts} where ${condition} order by ${receipts.date} desc, ${receipts.id} desc`,
  );
}

export function loadUnmatchedReceipts(session: Session): Promise<Receipt[]> {
  return loadReceiptsWhere(session, eq(receipts.status, 'unmatched'));
}

export async function findReceipt(session: Session, id: number): Promise<Receipt | null> {
  const [receipt] = await loadReceiptsWhere(session, eq(receipts.id, id));
  return receipt ?? null;
}

export async function loadReceipt(session: Session, id: number): Promise<Receipt> {
  return requireValue(await findReceipt(session, id), `Receipt ${id}`);
}
