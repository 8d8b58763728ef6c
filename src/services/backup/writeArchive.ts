import type {Session} from '../../database/database';
import {ProgressOptions, createPhaseOptions, reportProgress} from '../../utils/progress';
import {writeInvoicesCsv} from '../exports/writeInvoicesCsv';
import {writeJournalCsv} from '../exports/writeJournalCsv';
import {writeJournalText} from '../exports/writeJournalText';
import {writeTransactionsCsv} from '../exports/writeTransactionsCsv';
import {PdfContext, listIssuedDocuments, writeDocumentPdf} from '../invoices/documentFiles';
import {BACKUP_FILE_NAME} from './backupFormat';
import {WORKING_DIRECTORY} from './temporaryFiles';
import {listExistingFiles, writeBackup} from './writeBackup';
import {ZipEntry, writeZip} from './writeZip';

const DOCUMENT_DIRECTORIES = {invoice: 'invoices', creditNote: 'credit notes', quote: 'quotes'};

function createWorkingEntry(name: string): ZipEntry {
  return {name, path: `${WORKING_DIRECTORY}/archive/${name}`};
}

async function writeDataFiles(
  session: Session,
  context: PdfContext,
  options: ProgressOptions,
): Promise<ZipEntry[]> {
  const {files, languageTag: locale} = context;
  const writers = Object.entries<(path: string, phase: ProgressOptions) => Promise<void>>({
    [BACKUP_FILE_NAME]: (path, phase) =>
      writeBackup(session, context, path, {...phase, isInArchive: true}),
    'transactions.csv': (path, phase) =>
      writeTransactionsCsv(session, files, path, {...phase, locale}),
    'invoices.csv': (path, phase) => writeInvoicesCsv(session, files, path, {...phase, locale}),
    'journal.csv': (path, phase) => writeJournalCsv(session, files, path, phase),
    'books.journal': (path, phase) => writeJournalText(session, files, path, phase),
  });
  for (const [index, [name, write]] of writers.entries()) {
    const phase = createPhaseOptions(options, index / writers.length, (index + 1) / writers.length);
    await write(createWorkingEntry(name).path, phase);
  }
  return writers.map(([name]) => createWorkingEntry(name));
}

async function writeDocuments(
  session: Session,
  context: PdfContext,
  options: ProgressOptions,
): Promise<ZipEntry[]> {
  const documents = await listIssuedDocuments(session);
  const entries: ZipEntry[] = [];
  for (const {id, kind, fileName} of documents) {
    const entry = createWorkingEntry(`${DOCUMENT_DIRECTORIES[kind]}/${fileName}.pdf`);
    await writeDocumentPdf(session, context, id, entry.path);
    entries.push(entry);
    await reportProgress(options, entries.length / documents.length);
  }
  return entries;
}

/** Writes a ZIP with the data, the receipt images and the PDF of each issued document. */
export async function writeArchive(
  session: Session,
  context: PdfContext,
  path: string,
  options: ProgressOptions,
): Promise<void> {
  const {files, directory} = context;
  const storedFiles = await listExistingFiles(session, files, directory);
  const entries = [
    ...(await writeDataFiles(session, context, createPhaseOptions(options, 0, 0.25))),
    ...(await writeDocuments(session, context, createPhaseOptions(options, 0.25, 0.6))),
    ...storedFiles.map(file => ({name: file.entryName, path: `${directory}/${file.path}`})),
  ];
  await writeZip(files, entries, path, createPhaseOptions(options, 0.6, 1));
}
