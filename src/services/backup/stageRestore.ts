import {isNotNull} from 'drizzle-orm';
import {BooksStorage, withBooksAt} from '../../database/booksDirectory';
import type {Session} from '../../database/database';
import {invoices} from '../../database/schema';
import type {PickedFile} from '../../platform/documentPicker';
import {CACHE_DIRECTORY} from '../../platform/files';
import type {ZipExtractor} from '../../platform/zipExtractor';
import {requireValue} from '../../utils/collections';
import {isStorageFullError} from '../../utils/errors';
import {CancelledError, ProgressOptions, createPhaseOptions} from '../../utils/progress';
import {rebuildLedger} from '../ledger/rebuildLedger';
import {BACKUP_FILE_NAME, InvalidBackupError, SAFE_PATH} from './backupFormat';
import {recordBackup} from './backupStatus';
import {BooksSummary, summariseBooks} from './booksSummary';
import {BackupSource, loadBackup} from './loadBackup';
import {isZipStart, readFileStart, verifyBackup} from './readBackup';
import {listStoredFiles} from './storedFiles';
import {STAGING_DIRECTORY, WORKING_DIRECTORY} from './temporaryFiles';

/** Above the largest ZIP that the app writes. */
const MAX_EXTRACTED_SIZE = 2 ** 32;

export type RestoreDevice = BooksStorage & {zipExtractor: ZipExtractor};

export interface StagedRestore extends BooksSummary {
  /** When the backup was made. */
  createdAt: string;
}

async function extractArchive({zipExtractor}: RestoreDevice, archivePath: string): Promise<void> {
  const extractedSize = await zipExtractor.getExtractedSize(archivePath).catch(error => {
    throw new InvalidBackupError('truncated', 'the archive cannot be listed', {cause: error});
  });
  if (extractedSize > MAX_EXTRACTED_SIZE) {
    throw new InvalidBackupError('tooLarge', `extractedSize is ${extractedSize}`);
  }
  await zipExtractor.extract(archivePath, WORKING_DIRECTORY);
}

async function openBackup(device: RestoreDevice, file: PickedFile): Promise<BackupSource> {
  const {files} = device;
  if (!isZipStart(await readFileStart(files, file.path))) {
    return {path: file.path, header: await verifyBackup(files, file.path), archiveDirectory: null};
  }
  await extractArchive(device, file.path);
  const path = `${WORKING_DIRECTORY}/${BACKUP_FILE_NAME}`;
  if (!(await files.exists(path))) {
    throw new InvalidBackupError('foreign', `the archive has no ${BACKUP_FILE_NAME}`);
  }
  return {path, header: await verifyBackup(files, path), archiveDirectory: WORKING_DIRECTORY};
}

/** Checks that no path in the books leads outside the directory that it is relative to. */
async function assertPathsSafe(session: Session): Promise<void> {
  const imagePaths = (await listStoredFiles(session)).map(file => file.path);
  const pdfRows = await session.db
    .select({path: invoices.pdfPath})
    .from(invoices)
    .where(isNotNull(invoices.pdfPath));
  const pdfPaths = pdfRows.map(row => row.path ?? '');
  const isSafe =
    [...imagePaths, ...pdfPaths].every(path => SAFE_PATH.safeParse(path).success) &&
    pdfPaths.every(path => path.startsWith(`${CACHE_DIRECTORY}/`));
  if (!isSafe) {
    throw new InvalidBackupError('damaged', 'a stored path leaves its directory');
  }
}

async function buildStagedBooks(
  device: RestoreDevice,
  file: PickedFile,
  options: ProgressOptions,
): Promise<StagedRestore> {
  const source = await openBackup(device, file);
  const {createdAt} = source.header;
  await loadBackup(device, source, STAGING_DIRECTORY, createPhaseOptions(options, 0.1, 0.7));
  return withBooksAt(device, STAGING_DIRECTORY, ({database}) =>
    database.write(async session => {
      await assertPathsSafe(session);
      await rebuildLedger(session, createPhaseOptions(options, 0.7, 1));
      await recordBackup(session, createdAt);
      return {...requireValue(await summariseBooks(session), 'The business'), createdAt};
    }),
  );
}

/**
 * Validates a JSON or ZIP backup by building complete books from it, apart from the current ones.
 * `activateStagedBooks` then switches to them. Throws `InvalidBackupError` for a file that is not whole.
 */
export async function stageRestore(
  device: RestoreDevice,
  file: PickedFile,
  options: ProgressOptions = {},
): Promise<StagedRestore> {
  const {files} = device;
  await files.remove(STAGING_DIRECTORY);
  await files.remove(WORKING_DIRECTORY);
  try {
    return await buildStagedBooks(device, file, options);
  } catch (error) {
    await files.remove(STAGING_DIRECTORY);
    const isExplained =
      error instanceof InvalidBackupError ||
      error instanceof CancelledError ||
      isStorageFullError(error);
    throw isExplained
      ? error
      : new InvalidBackupError('damaged', 'the books cannot be built', {cause: error});
  } finally {
    await files.remove(WORKING_DIRECTORY);
  }
}
