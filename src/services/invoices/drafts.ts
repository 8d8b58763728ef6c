import {eq} from 'drizzle-orm';
import {getNextId} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {invoices} from '../../database/schema';
import type {DocumentKind, SalesDocument} from '../../types/invoices';
import {requireValue, sumBy} from '../../utils/collections';
import {IsoDate, addDays, countDaysBetween} from '../../utils/dates';
import {MAX_AMOUNT} from '../../utils/money';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {getCreditPricing} from './creditLimits';
import {loadDocument, storeDocuments} from './documentStore';
import {AmountTooLargeError, DocumentStateError} from './errors';
import {loadInvoiceHistory} from './invoiceHistory';
import {LineInput, Pricing, calculateTotals, getCurrentPricing, priceLines} from './pricing';

export const MAX_LINE_COUNT = 200;

/** What the user enters. A draft may be incomplete; `issueDocument` checks it. */
export interface DraftInput {
  kind: DocumentKind;
  customerId: number | null;
  issueDate: IsoDate;
  dueDate: IsoDate;
  lines: LineInput[];
  reference?: string;
  notes?: string;
  originId?: number | null;
}

export async function loadPricing(
  session: Session,
  reference: ReferenceData,
  {kind, originId}: Pick<DraftInput, 'kind' | 'originId'>,
): Promise<Pricing> {
  if (kind !== 'creditNote') {
    return getCurrentPricing(reference);
  }
  const invoiceId = requireValue(originId, 'The originId of a credit note');
  return getCreditPricing(await loadInvoiceHistory(session, invoiceId));
}

/** Returns the draft `id` with its lines priced. */
export function createDraft(
  id: number,
  input: DraftInput,
  pricing: Pricing,
  currency: string,
): SalesDocument {
  if (input.lines.length > MAX_LINE_COUNT) {
    throw new RangeError(`lines must number at most ${MAX_LINE_COUNT}, got ${input.lines.length}`);
  }
  const lines = priceLines(input.lines, pricing);
  const magnitude = sumBy(lines, line => Math.abs(line.lineNet + line.lineTax));
  if (magnitude > MAX_AMOUNT) {
    throw new AmountTooLargeError(magnitude);
  }
  return {
    id,
    kind: input.kind,
    number: null,
    customerId: input.customerId,
    issueDate: input.issueDate,
    dueDate: input.kind === 'creditNote' ? input.issueDate : input.dueDate,
    status: 'draft',
    currency,
    ...calculateTotals(lines),
    paid: 0,
    credited: 0,
    writtenOff: 0,
    originId: input.originId ?? null,
    quoteOutcome: null,
    voidDate: null,
    pdfPath: null,
    lastReminderAt: null,
    searchText: '',
    reference: input.reference ?? '',
    notes: input.notes ?? '',
    cashCorrection: null,
    buyer: null,
    seller: null,
    lines,
  };
}

export async function loadDraft(session: Session, id: number): Promise<SalesDocument> {
  const draft = await loadDocument(session, id);
  if (draft.status !== 'draft') {
    throw new DocumentStateError(id, 'a draft');
  }
  return draft;
}

/** Creates a draft, or overwrites the draft `id`. */
export async function storeDraft(
  session: Session,
  reference: ReferenceData,
  input: DraftInput,
  id?: number,
): Promise<SalesDocument> {
  const draftId =
    id === undefined ? await getNextId(session, invoices) : (await loadDraft(session, id)).id;
  const pricing = await loadPricing(session, reference, input);
  const draft = createDraft(draftId, input, pricing, reference.business.currency);
  await storeDocuments(session, [draft]);
  return draft;
}

export function saveDraft(
  database: Database,
  input: DraftInput,
  id?: number,
): Promise<SalesDocument> {
  return database.write(async session =>
    storeDraft(session, await loadReferenceData(session), input, id),
  );
}

/** Deletes a draft and returns it; `saveDraft` of the result undoes the deletion. */
export function deleteDraft(database: Database, id: number): Promise<SalesDocument> {
  return database.write(async session => {
    const draft = await loadDraft(session, id);
    await session.db.delete(invoices).where(eq(invoices.id, id));
    return draft;
  });
}

/** Returns the content of `source` dated `issueDate`, with the same number of days to pay. */
export function copyContent(source: DraftInput, issueDate: IsoDate): DraftInput {
  const {kind, customerId, lines, reference, notes} = source;
  const dueDate = addDays(issueDate, countDaysBetween(source.issueDate, source.dueDate));
  return {kind, customerId, lines, reference, notes, issueDate, dueDate};
}

/** Copies an invoice or quote to a draft dated today, at today's tax rates. */
export function duplicateDocument(database: Database, id: number): Promise<SalesDocument> {
  return database.write(async session => {
    const source = await loadDocument(session, id);
    if (source.kind !== 'invoice' && source.kind !== 'quote') {
      throw new DocumentStateError(id, 'an invoice or a quote');
    }
    const reference = await loadReferenceData(session);
    return storeDraft(session, reference, copyContent(source, session.today));
  });
}
