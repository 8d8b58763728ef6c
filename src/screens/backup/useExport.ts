import {useConfirmation} from '../../components/ConfirmDialog';
import {useProgressDialog} from '../../components/ProgressDialog';
import {showToast} from '../../components/toast';
import {useBooks} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {Action, useAction} from '../../context/useAction';
import {recordBackup} from '../../services/backup/backupStatus';
import {ExportKind, exportBooks} from '../../services/backup/exportBooks';
import {ZipTooLargeError} from '../../services/backup/writeZip';

function describeExportError(error: unknown): string | null {
  return error instanceof ZipTooLargeError
    ? 'These books are too large for one ZIP file (4 GB). Use the backup file, which has no limit.'
    : null;
}

/** Writes an export with progress, opens the share sheet, and records a backup that was saved. */
export function useExport(): Action<ExportKind> {
  const platform = usePlatform();
  const books = useBooks();
  const runWithProgress = useProgressDialog();
  const requestConfirmation = useConfirmation();

  /** Android can report a share as dismissed although the file was sent. */
  function confirmBackupSaved(): Promise<boolean> {
    return requestConfirmation({
      title: 'Did you save the backup?',
      message: 'It only protects your books once it is somewhere other than this phone.',
      confirmTitle: 'Yes, I saved it',
      cancelTitle: 'Not yet',
    });
  }

  async function shareExport(kind: ExportKind): Promise<void> {
    const isBackup = kind === 'backup' || kind === 'archive';
    const file = await runWithProgress(
      isBackup ? 'Making your backup' : 'Making your export',
      options => exportBooks(platform, books, kind, options),
    );
    const outcome = await platform.sharing.shareFile(file);
    if (isBackup && (outcome === 'shared' || (await confirmBackupSaved()))) {
      await books.database.write(session => recordBackup(session));
      showToast('Backup made');
    }
  }

  return useAction(shareExport, {describeError: describeExportError});
}
