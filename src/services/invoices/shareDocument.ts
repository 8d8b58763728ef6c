// Prepares a document's files in the cache, and sends them by mail.
import {eq} from 'drizzle-orm';
import type {Database} from '../../database/database';
import {invoices} from '../../database/schema';
import {CACHE_DIRECTORY, FileStore} from '../../platform/files';
import type {SharedFile, Sharing} from '../../platform/sharing';
import type {Invoice} from '../../types';
import {IsoDate, addDays, getLocalDate} from '../../utils/dates';
import {createFormatter} from '../../utils/formatter';
import {sanitiseFileName} from '../../utils/text';
import {PdfContext, renderDocumentPdf, writeDocumentXml} from './documentFiles';
import {loadDocument} from './documentStore';
import {DocumentStateError, ReminderTooSoonError} from './errors';
import {loadInvoiceSettings} from './invoiceSettings';
import {MailText, createCoverText, createReminderText} from './mailText';
import {getOutstanding} from './outstanding';
import {loadCurrentParties, loadPrintableDocument} from './printableDocument';

export interface MailContext extends PdfContext {
  sharing: Pick<Sharing, 'composeMail'>;
}

export type MailResult = Awaited<ReturnType<Sharing['composeMail']>>;

export const REMINDER_INTERVAL_DAYS = 7;

function getCachePath({id, number}: Invoice, extension: string): string {
  return `${CACHE_DIRECTORY}/invoices/${id}/${sanitiseFileName(number ?? 'Draft')}.${extension}`;
}

/** Prints the document as it stands now, with its payments. */
export async function preparePdf(
  database: Database,
  context: PdfContext,
  id: number,
): Promise<SharedFile> {
  const printable = await database.read(session => loadPrintableDocument(session, id));
  const pdfPath = getCachePath(printable, 'pdf');
  await renderDocumentPdf(context, printable, pdfPath);
  if (printable.pdfPath !== pdfPath) {
    await database.write(async ({db}) => {
      await db.update(invoices).set({pdfPath}).where(eq(invoices.id, id));
    });
  }
  return {path: pdfPath, mimeType: 'application/pdf'};
}

export function prepareXml(database: Database, files: FileStore, id: number): Promise<SharedFile> {
  return database.read(async session => {
    const path = getCachePath(await loadDocument(session, id), 'xml');
    await writeDocumentXml(session, files, id, path);
    return {path, mimeType: 'application/xml'};
  });
}

/** The mail goes to the customer's present address, not the one on the document. */
async function composeMail(
  database: Database,
  context: MailContext,
  {id, customerId}: Invoice,
  text: MailText,
): Promise<MailResult> {
  const {buyer} = await database.read(session => loadCurrentParties(session, customerId));
  const attachment = await preparePdf(database, context, id);
  return context.sharing.composeMail({recipient: buyer.email, ...text, attachment});
}

export async function mailDocument(
  database: Database,
  context: MailContext,
  id: number,
): Promise<MailResult> {
  const printable = await database.read(session => loadPrintableDocument(session, id));
  const formatter = createFormatter(context.languageTag, printable.currency);
  return composeMail(database, context, printable, createCoverText(printable, formatter));
}

/** Returns the first day on which another reminder is allowed; null when one is allowed today. */
export function getReminderBlockEnd(
  {lastReminderAt}: Pick<Invoice, 'lastReminderAt'>,
  today: IsoDate,
): IsoDate | null {
  if (lastReminderAt === null) {
    return null;
  }
  const allowedDate = addDays(getLocalDate(new Date(lastReminderAt)), REMINDER_INTERVAL_DAYS);
  return allowedDate > today ? allowedDate : null;
}

/** Sets `lastReminderAt` to now, or back to `previousValue` when the reminder was not sent. */
export function setLastReminder(
  database: Database,
  id: number,
  previousValue?: string | null,
): Promise<void> {
  return database.write(async ({db, now}) => {
    const lastReminderAt = previousValue === undefined ? now : previousValue;
    await db.update(invoices).set({lastReminderAt}).where(eq(invoices.id, id));
  });
}

/** Opens a reminder as a mail draft. Throws `ReminderTooSoonError` within 7 days of the last one. */
export async function sendReminder(
  database: Database,
  context: MailContext,
  id: number,
): Promise<MailResult> {
  const {invoice, settings, today} = await database.read(async session => ({
    invoice: await loadPrintableDocument(session, id),
    settings: await loadInvoiceSettings(session),
    today: session.today,
  }));
  if (invoice.kind !== 'invoice' || getOutstanding(invoice) <= 0) {
    throw new DocumentStateError(id, 'an invoice with an outstanding amount');
  }
  const blockEnd = getReminderBlockEnd(invoice, today);
  if (blockEnd !== null) {
    throw new ReminderTooSoonError(blockEnd);
  }
  const formatter = createFormatter(context.languageTag, invoice.currency);
  const text = createReminderText(invoice, settings, formatter);
  const result = await composeMail(database, context, invoice, text);
  if (result === 'opened') {
    await setLastReminder(database, id);
  }
  return result;
}
