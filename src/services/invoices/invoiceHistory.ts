// An invoice with the records that settle it, and the figures that follow from them.
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {invoices, payments, writeOffs} from '../../database/schema';
import type {Business, Invoice, Payment} from '../../types';
import type {Allocation, SalesDocument, WriteOff} from '../../types/invoices';
import {sumBy} from '../../utils/collections';
import type {IsoDate} from '../../utils/dates';
import {openReviewItems, resolveReviewItems} from '../inbox/reviewItems';
import {isDateLocked} from '../settings/lockDate';
import {allocateLines, mergeAllocations, negateAllocations, sumAllocations} from './allocations';
import {loadDocument, loadDocumentsWhere, storeDocuments} from './documentStore';
import {DocumentStateError} from './errors';
import {getOutstanding, isOverdue} from './outstanding';

export interface InvoiceHistory {
  invoice: SalesDocument;
  /** The issued credit notes, void ones included. */
  creditNotes: SalesDocument[];
  payments: Payment[];
  writeOffs: WriteOff[];
}

export async function loadInvoiceHistory(session: Session, id: number): Promise<InvoiceHistory> {
  return {
    invoice: await loadDocument(session, id),
    creditNotes: await loadDocumentsWhere(
      session,
      // The unary plus keeps SQLite on the index of origin_id.
      sql`${invoices.originId} = ${id} and +${invoices.kind} = 'creditNote' and +${invoices.status} <> 'draft'`,
    ),
    payments: await selectRows(
      session,
      getTableColumns(payments),
      sql`${payments} where ${payments.invoiceId} = ${id} order by ${payments.date}, ${payments.id}`,
    ),
    writeOffs: await session.db.select().from(writeOffs).where(eq(writeOffs.invoiceId, id)),
  };
}

/** Loads the history of an invoice that can be paid, credited or written off. */
export async function loadIssuedInvoice(session: Session, id: number): Promise<InvoiceHistory> {
  const history = await loadInvoiceHistory(session, id);
  const {kind, status} = history.invoice;
  if (kind !== 'invoice' || status === 'draft' || status === 'void') {
    throw new DocumentStateError(id, 'an issued invoice that is not void');
  }
  return history;
}

export function listValidCreditNotes({creditNotes}: InvoiceHistory): SalesDocument[] {
  return creditNotes.filter(creditNote => creditNote.status !== 'void');
}

/** Returns the outstanding amount by category and tax code. */
export function getUnsettledAllocations(history: InvoiceHistory): Allocation[] {
  const settled = [
    ...listValidCreditNotes(history).flatMap(creditNote => allocateLines(creditNote.lines)),
    ...history.creditNotes.flatMap(creditNote => creditNote.cashCorrection ?? []),
    ...[...history.payments, ...history.writeOffs].flatMap(record => record.allocations),
  ];
  return mergeAllocations([...allocateLines(history.invoice.lines), ...negateAllocations(settled)]);
}

/**
 * Payments are spread over all of an invoice's lines. When a credit note for some of the lines then
 * settles it, no last payment follows to take the remainder, which sums to zero but not per tax code.
 * Returns that remainder, which `creditNote` posts on the cash basis.
 */
function calculateCashCorrection(history: InvoiceHistory, creditNote: SalesDocument): Allocation[] {
  const remainder = mergeAllocations([
    ...getUnsettledAllocations(history),
    ...(creditNote.cashCorrection ?? []),
  ]);
  return sumAllocations(remainder) === 0 ? remainder : [];
}

/** The latest credit note takes the remainder. Earlier ones keep theirs while a settlement remains. */
async function refreshCashCorrections(
  session: Session,
  business: Business,
  history: InvoiceHistory,
): Promise<void> {
  const hasSettlement = history.payments.length + history.writeOffs.length > 0;
  const creditNotes = history.creditNotes
    .slice(hasSettlement ? -1 : 0)
    .filter(creditNote => !isDateLocked(business, creditNote.issueDate))
    .map(creditNote => ({
      ...creditNote,
      cashCorrection: hasSettlement ? calculateCashCorrection(history, creditNote) : [],
    }));
  if (creditNotes.length > 0) {
    await storeDocuments(session, creditNotes);
  }
}

function getSettlementStatus(invoice: Invoice, today: IsoDate): Invoice['status'] {
  if (getOutstanding(invoice) <= 0) {
    return 'paid';
  }
  if (invoice.paid > 0) {
    return 'partPaid';
  }
  return isOverdue(invoice, today) ? 'overdue' : 'sent';
}

/** Brings an issued invoice's amounts, status and inbox item in line with its history. */
export async function refreshInvoice(
  session: Session,
  business: Business,
  id: number,
): Promise<void> {
  const history = await loadIssuedInvoice(session, id);
  const amounts = {
    paid: sumBy(history.payments, payment => payment.amount),
    credited: sumBy(listValidCreditNotes(history), creditNote => creditNote.total),
    writtenOff: sumBy(history.writeOffs, writeOff => writeOff.amount),
  };
  const invoice = {...history.invoice, ...amounts};
  await session.db
    .update(invoices)
    .set({...amounts, status: getSettlementStatus(invoice, session.today)})
    .where(eq(invoices.id, id));

  const updateItems = isOverdue(invoice, session.today) ? openReviewItems : resolveReviewItems;
  await updateItems(session, 'overdue', [id]);

  await refreshCashCorrections(session, business, history);
}
