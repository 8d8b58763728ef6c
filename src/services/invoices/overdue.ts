import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {invoices} from '../../database/schema';
import {openReviewItems} from '../inbox/reviewItems';
import {IS_OPEN_INVOICE} from './outstanding';

/** Marks the invoices that have passed their due date with something to pay, and opens their items. */
export async function markOverdueInvoices(session: Session): Promise<void> {
  const isLate = sql`${invoices.dueDate} < ${session.today}`;
  const isNewlyOverdue = sql`${IS_OPEN_INVOICE} and ${isLate} and ${invoices.status} <> 'overdue'`;
  const rows = await selectRows(
    session,
    {id: invoices.id},
    sql`${invoices} where ${isNewlyOverdue}`,
  );
  await session.db.update(invoices).set({status: 'overdue'}).where(isNewlyOverdue);
  await openReviewItems(
    session,
    'overdue',
    rows.map(row => row.id),
  );
}
