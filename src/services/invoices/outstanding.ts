import {sql} from 'drizzle-orm';
import {invoices} from '../../database/schema';
import type {Invoice} from '../../types';
import type {IsoDate} from '../../utils/dates';

export type InvoiceAmounts = Pick<Invoice, 'status' | 'total' | 'paid' | 'credited' | 'writtenOff'>;

/** `getOutstanding` in SQL, for the rows of `invoices` that are issued and not void. */
export const OUTSTANDING = sql<number>`(${invoices.total} - ${invoices.paid} - ${invoices.credited} - ${invoices.writtenOff})`;

/** The condition that a row of `invoices` is an invoice with something still to pay. */
export const IS_OPEN_INVOICE = sql`(${invoices.kind} = 'invoice' and ${invoices.status} in ('sent', 'overdue', 'partPaid'))`;

/** Returns what the customer still has to pay; negative when a refund is due. */
export function getOutstanding(invoice: InvoiceAmounts): number {
  const {status, total, paid, credited, writtenOff} = invoice;
  return status === 'draft' || status === 'void' ? 0 : total - paid - credited - writtenOff;
}

export function isOverdue(invoice: InvoiceAmounts & {dueDate: IsoDate}, today: IsoDate): boolean {
  return invoice.dueDate < today && getOutstanding(invoice) > 0;
}
