import type {Database} from '../../database/database';
import {resolveReviewItems} from '../inbox/reviewItems';
import {assertDateUnlocked} from '../settings/lockDate';
import {loadBusiness} from '../settings/referenceData';
import {storeDocuments} from './documentStore';
import {DocumentStateError} from './errors';
import {
  InvoiceHistory,
  listValidCreditNotes,
  loadInvoiceHistory,
  refreshInvoice,
} from './invoiceHistory';
import {getAffectedInvoiceId} from './issueDocument';

export function hasSettlements(history: InvoiceHistory): boolean {
  const {payments, writeOffs} = history;
  return payments.length + writeOffs.length + listValidCreditNotes(history).length > 0;
}

/** Voids a credit note, or an invoice that nothing has settled. It keeps its number. */
export function voidDocument(database: Database, id: number): Promise<void> {
  return database.write(async session => {
    const business = await loadBusiness(session);
    const history = await loadInvoiceHistory(session, id);
    const salesDocument = history.invoice;
    const {status, issueDate} = salesDocument;
    const invoiceId = getAffectedInvoiceId(salesDocument);
    if (invoiceId === null || status === 'draft' || status === 'void' || hasSettlements(history)) {
      throw new DocumentStateError(id, 'issued, with no payments, credit notes or write-offs');
    }
    assertDateUnlocked(business, issueDate);
    // A reversal cannot precede a document that is dated in the future.
    const voidDate = issueDate > session.today ? issueDate : session.today;
    await storeDocuments(session, [{...salesDocument, status: 'void', voidDate}]);
    if (salesDocument.kind === 'creditNote') {
      await refreshInvoice(session, business, invoiceId);
    } else {
      await resolveReviewItems(session, 'overdue', [id]);
    }
  });
}
