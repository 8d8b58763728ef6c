import type {Database, Session} from '../../database/database';
import {invoiceSettings} from '../../database/schema';
import type {InvoiceSettings} from '../../types/invoices';

export const DEFAULT_INVOICE_SETTINGS: InvoiceSettings = {
  paymentTermDays: 30,
  reminderSubject: 'Reminder: invoice {number} from {business}',
  reminderBody: [
    'Hello {customer},',
    'This is a reminder that invoice {number}, with a due date of {due date}, has {amount} still to pay. A copy is attached.',
    'If you have already paid, thank you, and please ignore this message.',
    'Kind regards,\n{business}',
  ].join('\n\n'),
  creditNotePrefix: 'CN-',
  nextCreditNoteNo: 1,
  quotePrefix: 'QUO-',
  nextQuoteNo: 1,
};

export async function loadInvoiceSettings(session: Session): Promise<InvoiceSettings> {
  return (await session.db.select().from(invoiceSettings).get()) ?? DEFAULT_INVOICE_SETTINGS;
}

export async function storeInvoiceSettings(
  session: Session,
  changes: Partial<InvoiceSettings>,
): Promise<void> {
  await session.db
    .insert(invoiceSettings)
    .values({...DEFAULT_INVOICE_SETTINGS, ...changes, id: 1})
    .onConflictDoUpdate({target: invoiceSettings.id, set: changes});
}

export function updateInvoiceSettings(
  database: Database,
  changes: Partial<Pick<InvoiceSettings, 'paymentTermDays' | 'reminderSubject' | 'reminderBody'>>,
): Promise<void> {
  return database.write(session => storeInvoiceSettings(session, changes));
}
