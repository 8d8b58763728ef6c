import {Books, BooksStorage} from '../../database/booksDirectory';
import {Session, openDatabase} from '../../database/database';
import type {DevicePlatform} from '../../platform';
import type {SharedFile} from '../../platform/sharing';
import type {ProgressOptions} from '../../utils/progress';
import {sanitiseFileName} from '../../utils/text';
import {writeInvoicesCsv} from '../exports/writeInvoicesCsv';
import {writeJournalCsv} from '../exports/writeJournalCsv';
import {writeJournalText} from '../exports/writeJournalText';
import {writeTransactionsCsv} from '../exports/writeTransactionsCsv';
import type {PdfContext} from '../invoices/documentFiles';
import {loadBusiness} from '../settings/referenceData';
import {EXPORT_DIRECTORY, WORKING_DIRECTORY} from './temporaryFiles';
import {writeArchive} from './writeArchive';
import {writeBackup} from './writeBackup';

export type ExportDevice = BooksStorage &
  Pick<PdfContext, 'pdf'> & {locale: Pick<DevicePlatform['locale'], 'languageTag'>};

interface ExportFormat {
  /** The end of the file's name, after the business's name and the date. */
  fileName: string;
  mimeType: string;
  write(
    session: Session,
    context: PdfContext,
    path: string,
    options: ProgressOptions,
  ): Promise<void>;
}

const FORMATS = {
  backup: {fileName: 'backup.json', mimeType: 'application/json', write: writeBackup},
  archive: {fileName: 'books.zip', mimeType: 'application/zip', write: writeArchive},
  transactionsCsv: {
    fileName: 'transactions.csv',
    mimeType: 'text/csv',
    write: (session, {files, languageTag}, path, options) =>
      writeTransactionsCsv(session, files, path, {...options, locale: languageTag}),
  },
  invoicesCsv: {
    fileName: 'invoices.csv',
    mimeType: 'text/csv',
    write: (session, {files, languageTag}, path, options) =>
      writeInvoicesCsv(session, files, path, {...options, locale: languageTag}),
  },
  journalCsv: {
    fileName: 'journal.csv',
    mimeType: 'text/csv',
    write: (session, {files}, path, options) => writeJournalCsv(session, files, path, options),
  },
  journalText: {
    fileName: 'books.journal',
    mimeType: 'text/plain',
    write: (session, {files}, path, options) => writeJournalText(session, files, path, options),
  },
} satisfies Record<string, ExportFormat>;

export type ExportKind = keyof typeof FORMATS;

/** Runs `operation` on a copy of the database, so that it sees one state and blocks no other query. */
async function readSnapshot<T>(
  storage: BooksStorage,
  {database}: Books,
  operation: (session: Session) => Promise<T>,
): Promise<T> {
  const snapshotPath = `${WORKING_DIRECTORY}/snapshot.sqlite`;
  await storage.files.remove(WORKING_DIRECTORY);
  try {
    await storage.files.makeDirectory(WORKING_DIRECTORY);
    await database.read(({connection}) => connection.writeSnapshot(snapshotPath));
    const snapshot = await openDatabase(storage, snapshotPath);
    return await snapshot.read(operation).finally(snapshot.close);
  } finally {
    await storage.files.remove(WORKING_DIRECTORY);
  }
}

/** Writes one export of the books, ready to share. After a failure or a cancellation no file remains. */
export async function exportBooks(
  device: ExportDevice,
  books: Books,
  kind: ExportKind,
  options: ProgressOptions = {},
): Promise<SharedFile> {
  const {files, pdf, locale} = device;
  const {fileName, mimeType, write} = FORMATS[kind];
  const context = {files, pdf, directory: books.directory, languageTag: locale.languageTag};
  await files.remove(EXPORT_DIRECTORY);
  try {
    return await readSnapshot(device, books, async session => {
      const {name} = await loadBusiness(session);
      const path = `${EXPORT_DIRECTORY}/${sanitiseFileName(name)} ${session.today} ${fileName}`;
      await write(session, context, path, options);
      return {path, mimeType};
    });
  } catch (error) {
    await files.remove(EXPORT_DIRECTORY);
    throw error;
  }
}
