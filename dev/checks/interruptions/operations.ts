// The operations that checkInterruptions.ts kills.
import {Books, openCurrentBooks} from '../../../src/database/booksDirectory';
import {undoImport} from '../../../src/services/imports/undoImport';
import {issueDocument} from '../../../src/services/invoices/issueDocument';
import {importStatement} from '../../demo/importStatement';
import {createManualClock} from '../../platform/manualClock';
import {NodeStorage, createNodeStorage} from '../../platform/node/nodeStorage';
import {writeSampleStatement} from '../../testing/addSampleRecords';
import {restoreContent} from '../../testing/testBackups';
import {FIRST_ACCOUNT_ID, TEST_TODAY} from '../../testing/testBooks';
import {payTestInvoice} from '../../testing/testInvoices';

/** More than one chunk of an import, so that it takes several statements to store. */
export const ROW_COUNT = 600;
export const BACKUP_PATH = 'backup.json';

export interface OperationRequest {
  name: keyof typeof OPERATIONS;
  rootDirectory: string;
  draftId: number;
  unpaidInvoiceId: number;
}

type OpenBooks = Books & NodeStorage;
type Operation = (
  books: OpenBooks,
  ids: {draftId: number; unpaidInvoiceId: number},
) => Promise<unknown>;

export const OPERATIONS = {
  import: ({database}) =>
    importStatement(database, {
      content: writeSampleStatement('PAPER CO', 20_001, ROW_COUNT),
      accountId: FIRST_ACCOUNT_ID,
    }),
  undo: ({database}) => undoImport(database, 1),
  issue: ({database}, {draftId}) => issueDocument(database, draftId),
  payment: (books, {unpaidInvoiceId}) => payTestInvoice(books, unpaidInvoiceId, 3000),
  restore: async books => restoreContent(books, await books.files.readBytes(BACKUP_PATH)),
} satisfies Record<string, Operation>;

/** The clock starts at one instant, so an operation gives the same rows in every process. */
export async function openBooksIn(rootDirectory: string): Promise<OpenBooks> {
  const storage = createNodeStorage(rootDirectory, createManualClock(TEST_TODAY));
  return {...storage, ...(await openCurrentBooks(storage))};
}
