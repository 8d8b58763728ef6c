// Usage: export-books BOOKS.json OUTPUT_DIRECTORY
import {cpSync} from 'node:fs';
import {join} from 'node:path';
import {writeBackup} from '../../../src/services/backup/writeBackup';
import {writeJournalText} from '../../../src/services/exports/writeJournalText';
import {writeTransactionsCsv} from '../../../src/services/exports/writeTransactionsCsv';
import {
  UblDetailsError,
  listIssuedDocuments,
  writeDocumentXml,
} from '../../../src/services/invoices/documentFiles';
import {requireValue} from '../../../src/utils/collections';
import {loadBooksFile} from '../loadBooksFile';

const EXPORT_DIRECTORY = 'export';

/** An invoice that cannot be valid UBL is reported and fails the command; the rest is written. */
export async function runCommand([booksPath, outputPath]: string[]): Promise<void> {
  const outputDirectory = requireValue(outputPath, 'The argument OUTPUT_DIRECTORY');
  const books = await loadBooksFile(requireValue(booksPath, 'The argument BOOKS.json'));
  const {database, files} = books;
  await database.read(async session => {
    await writeJournalText(session, files, `${EXPORT_DIRECTORY}/books.journal`);
    await writeTransactionsCsv(session, files, `${EXPORT_DIRECTORY}/transactions.csv`);
    await writeBackup(session, books, `${EXPORT_DIRECTORY}/backup.json`);
    await files.makeDirectory(`${EXPORT_DIRECTORY}/invoices`);
    for (const {id, fileName} of (await listIssuedDocuments(session)).filter(
      ({hasXml}) => hasXml,
    )) {
      try {
        await writeDocumentXml(session, files, id, `${EXPORT_DIRECTORY}/invoices/${fileName}.xml`);
      } catch (error) {
        if (!(error instanceof UblDetailsError)) {
          throw error;
        }
        console.error(error.message);
        process.exitCode = 1;
      }
    }
  });
  await database.close();
  cpSync(join(books.rootDirectory, EXPORT_DIRECTORY), outputDirectory, {recursive: true});
}
