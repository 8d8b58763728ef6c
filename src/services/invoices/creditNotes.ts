import {sql} from 'drizzle-orm';
import type {Database} from '../../database/database';
import {invoices} from '../../database/schema';
import type {SalesDocument} from '../../types/invoices';
import {loadReferenceData} from '../settings/referenceData';
import {allocateLines} from './allocations';
import {listNettedLines} from './creditLimits';
import {loadDocumentsWhere} from './documentStore';
import {storeDraft} from './drafts';
import {InvoiceHistory, loadIssuedInvoice} from './invoiceHistory';
import type {LineInput} from './pricing';

function listUncreditedLines(history: InvoiceHistory): LineInput[] {
  const {credited, lines, number} = history.invoice;
  if (credited === 0) {
    return lines;
  }
  return allocateLines(listNettedLines(history)).map(({categoryId, taxCodeId, net}) => ({
    description: `Remainder of ${number}`,
    qty: '1',
    unitPrice: net,
    categoryId,
    taxCodeId,
  }));
}

/** Returns the invoice's draft credit note. A new one credits all that is not yet credited. */
export function startCreditNote(database: Database, invoiceId: number): Promise<SalesDocument> {
  return database.write(async session => {
    const history = await loadIssuedInvoice(session, invoiceId);
    const [existingDraft] = await loadDocumentsWhere(
      session,
      sql`${invoices.originId} = ${invoiceId} and ${invoices.kind} = 'creditNote' and ${invoices.status} = 'draft'`,
    );
    const {invoice} = history;
    const issueDate = invoice.issueDate > session.today ? invoice.issueDate : session.today;
    return (
      existingDraft ??
      storeDraft(session, await loadReferenceData(session), {
        kind: 'creditNote',
        originId: invoiceId,
        customerId: invoice.customerId,
        reference: invoice.reference,
        issueDate,
        dueDate: issueDate,
        lines: listUncreditedLines(history),
      })
    );
  });
}
