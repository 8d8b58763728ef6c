import type {Database, Session} from '../../database/database';
import type {Business, Customer} from '../../types';
import type {Party, SalesDocument, Seller} from '../../types/invoices';
import {requireValue} from '../../utils/collections';
import {assertDateUnlocked} from '../settings/lockDate';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {assertCreditAllowed} from './creditLimits';
import {loadCustomer} from './customers';
import {loadDocument, storeDocuments} from './documentStore';
import {createDraft, loadPricing} from './drafts';
import {DocumentStateError, DraftProblem, IncompleteDraftError} from './errors';
import {loadIssuedInvoice, refreshInvoice} from './invoiceHistory';
import {takeNextNumber} from './numbering';

export function copyParty({name, email, address, country, taxId}: Customer | Business): Party {
  return {name, email, address, country, taxId};
}

export function copySeller(business: Business): Seller {
  const {phone, registrationNumber, paymentDetails, logoPath} = business;
  return {...copyParty(business), phone, registrationNumber, paymentDetails, logoPath};
}

function findDraftProblem(draft: SalesDocument): DraftProblem | null {
  if (draft.customerId === null) {
    return 'noCustomer';
  }
  if (draft.lines.length === 0) {
    return 'noLines';
  }
  if (draft.lines.some(line => line.description.trim() === '')) {
    return 'noDescription';
  }
  if (draft.total <= 0) {
    return 'totalNotPositive';
  }
  return draft.dueDate < draft.issueDate ? 'dueBeforeIssue' : null;
}

export function assertDraftComplete(draft: SalesDocument): void {
  const problem = findDraftProblem(draft);
  if (problem !== null) {
    throw new IncompleteDraftError(problem);
  }
}

/** Returns the invoice whose balance `salesDocument` affects; null for a quote or a template. */
export function getAffectedInvoiceId({kind, id, originId}: SalesDocument): number | null {
  if (kind === 'creditNote') {
    return requireValue(originId, `The invoice of credit note ${id}`);
  }
  return kind === 'invoice' ? id : null;
}

/** Numbers a draft and fixes its parties and rates. An issued document is returned as it is. */
export async function issueDraft(
  session: Session,
  reference: ReferenceData,
  id: number,
): Promise<SalesDocument> {
  const {business} = reference;
  const stored = await loadDocument(session, id);
  if (stored.status !== 'draft') {
    return stored;
  }
  if (stored.kind === 'repeating') {
    throw new DocumentStateError(id, 'an invoice, a credit note or a quote');
  }
  const pricing = await loadPricing(session, reference, stored);
  const draft = createDraft(id, stored, pricing, business.currency);
  assertDraftComplete(draft);
  const invoiceId = getAffectedInvoiceId(draft);
  if (invoiceId !== null) {
    assertDateUnlocked(business, draft.issueDate);
    if (draft.kind === 'creditNote') {
      assertCreditAllowed(await loadIssuedInvoice(session, invoiceId), draft);
    }
  }

  const customer = await loadCustomer(session, requireValue(draft.customerId, 'customerId'));
  const number = await takeNextNumber(session, stored.kind);
  await storeDocuments(session, [
    {...draft, number, status: 'sent', buyer: copyParty(customer), seller: copySeller(business)},
  ]);
  if (invoiceId !== null) {
    await refreshInvoice(session, business, invoiceId);
  }
  return loadDocument(session, id);
}

export function issueDocument(database: Database, id: number): Promise<SalesDocument> {
  return database.write(async session => issueDraft(session, await loadReferenceData(session), id));
}
