import {eq} from 'drizzle-orm';
import type {Database, Session} from '../../database/database';
import {invoices} from '../../database/schema';
import type {Invoice} from '../../types';
import type {SalesDocument} from '../../types/invoices';
import {addDays} from '../../utils/dates';
import {loadReferenceData} from '../settings/referenceData';
import {loadDocument, loadDocumentsWhere} from './documentStore';
import {copyContent, storeDraft} from './drafts';
import {DocumentStateError} from './errors';
import {loadInvoiceSettings} from './invoiceSettings';

async function storeOutcome(
  session: Session,
  id: number,
  quoteOutcome: Invoice['quoteOutcome'],
): Promise<SalesDocument> {
  const quote = await loadDocument(session, id);
  if (quote.kind !== 'quote' || quote.status === 'draft') {
    throw new DocumentStateError(id, 'an issued quote');
  }
  await session.db.update(invoices).set({quoteOutcome}).where(eq(invoices.id, id));
  return quote;
}

/** Records the customer's answer; null withdraws it. */
export async function setQuoteOutcome(
  database: Database,
  id: number,
  outcome: Invoice['quoteOutcome'],
): Promise<void> {
  await database.write(session => storeOutcome(session, id, outcome));
}

/** Accepts a quote and returns its invoice: a new draft, unless it has one that is not void. */
export function convertQuoteToInvoice(database: Database, id: number): Promise<SalesDocument> {
  return database.write(async session => {
    const quote = await storeOutcome(session, id, 'accepted');
    const earlierInvoices = await loadDocumentsWhere(session, eq(invoices.originId, id));
    const {paymentTermDays} = await loadInvoiceSettings(session);
    return (
      earlierInvoices.find(invoice => invoice.status !== 'void') ??
      storeDraft(session, await loadReferenceData(session), {
        ...copyContent(quote, session.today),
        kind: 'invoice',
        originId: id,
        dueDate: addDays(session.today, paymentTermDays),
      })
    );
  });
}
