// What the editor and the detail screen read about one document.
import {isInList} from '../../database/bulk';
import type {Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Transaction} from '../../types';
import type {DocumentKind, SalesDocument, Schedule} from '../../types/invoices';
import {indexById} from '../../utils/collections';
import {loadReferenceData} from '../settings/referenceData';
import {CustomerSummary, listCustomers} from './customers';
import {DocumentListItem, listDocuments} from './documentLists';
import {findDocument} from './documentStore';
import {loadPricing} from './drafts';
import {InvoiceHistory, loadInvoiceHistory} from './invoiceHistory';
import {loadInvoiceSettings} from './invoiceSettings';
import {EarlierLine, loadEarlierLines} from './lineSuggestions';
import {findNextNumber, formatDocumentNumber} from './numbering';
import type {Pricing} from './pricing';
import {findSchedule} from './repeatingInvoices';

export interface DocumentDetail {
  history: InvoiceHistory;
  /** The transactions of the payments, by id. */
  transactions: Map<number, Transaction>;
  origin: SalesDocument | null;
  /** An invoice's credit notes, or a quote's invoices. */
  derivedDocuments: DocumentListItem[];
}

export interface EditorData {
  kind: DocumentKind;
  /** The draft, or the document that a new one starts from. */
  source: SalesDocument | null;
  origin: SalesDocument | null;
  schedule: Schedule | null;
  pricing: Pricing;
  customers: CustomerSummary[];
  earlierLines: EarlierLine[];
  paymentTermDays: number;
  /** Null for a template. */
  nextNumber: string | null;
}

export interface DocumentRequest {
  invoiceId?: number;
  /** The kind of a new document; an invoice by default. */
  kind?: DocumentKind;
  /** The invoice whose content a new template starts with. */
  copyOfId?: number;
}

export type DocumentScreenData =
  | {state: 'missing'}
  | {state: 'draft'; editor: EditorData}
  | {state: 'issued'; detail: DocumentDetail};

async function findOptionalDocument(
  session: Session,
  id: number | null | undefined,
): Promise<SalesDocument | null> {
  return id === null || id === undefined ? null : findDocument(session, id);
}

async function loadDetail(
  session: Session,
  {id, originId}: SalesDocument,
): Promise<DocumentDetail> {
  const history = await loadInvoiceHistory(session, id);
  const transactionIds = history.payments.map(payment => payment.transactionId);
  return {
    history,
    transactions: indexById(
      await session.db.select().from(transactions).where(isInList(transactions.id, transactionIds)),
    ),
    origin: await findOptionalDocument(session, originId),
    derivedDocuments: await listDocuments(session, {view: 'all', originId: id}),
  };
}

async function loadEditorData(
  session: Session,
  draft: SalesDocument | null,
  request: DocumentRequest,
): Promise<EditorData> {
  const kind = draft?.kind ?? request.kind ?? 'invoice';
  const reference = await loadReferenceData(session);
  return {
    kind,
    source: draft ?? (await findOptionalDocument(session, request.copyOfId)),
    origin: await findOptionalDocument(session, draft?.originId),
    schedule: draft && (await findSchedule(session, draft.id)),
    pricing: await loadPricing(session, reference, {kind, originId: draft?.originId}),
    customers: await listCustomers(session),
    earlierLines: await loadEarlierLines(session),
    paymentTermDays: (await loadInvoiceSettings(session)).paymentTermDays,
    nextNumber:
      kind === 'repeating' ? null : formatDocumentNumber(await findNextNumber(session, kind)),
  };
}

export async function loadDocumentScreen(
  session: Session,
  request: DocumentRequest,
): Promise<DocumentScreenData> {
  const stored = await findOptionalDocument(session, request.invoiceId);
  if (stored === null && request.invoiceId !== undefined) {
    return {state: 'missing'};
  }
  return stored === null || stored.status === 'draft'
    ? {state: 'draft', editor: await loadEditorData(session, stored, request)}
    : {state: 'issued', detail: await loadDetail(session, stored)};
}
