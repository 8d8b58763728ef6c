import {useConfirmation} from '../../components/ConfirmDialog';
import {useProgressDialog} from '../../components/ProgressDialog';
import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {Action, useAction} from '../../context/useAction';
import {navigationRef} from '../../navigation/navigationRef';
import {UndoSummary, summariseUndo, undoImport} from '../../services/imports/undoImport';
import {formatCount} from '../../utils/text';

function describeUndo({transactionCount, editedCount, receiptCount}: UndoSummary): string {
  return [
    `This removes ${formatCount(transactionCount, 'transaction')} from your books.`,
    editedCount === 0
      ? 'You haven’t edited any since the import.'
      : `You have edited ${editedCount.toLocaleString('en')} since the import, and those changes will be lost.`,
    receiptCount > 0 && `${formatCount(receiptCount, 'receipt')} will go back to your inbox.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Undoes the import with the given id after a confirmation, or shows what blocks it. */
export function useUndoImport(onUndone?: () => void): Action<number> {
  const database = useDatabase();
  const requestConfirmation = useConfirmation();
  const runWithProgress = useProgressDialog();

  return useAction(async importBatchId => {
    const summary = await database.read(session => summariseUndo(session, importBatchId));
    if (summary.lockedCount > 0) {
      await requestConfirmation({
        title: 'This import is locked',
        message: `It has ${formatCount(summary.lockedCount, 'transaction')} in your locked period. To undo it, unlock the books in Settings.`,
        confirmTitle: 'OK',
        cancelTitle: null,
      });
    } else if (summary.conflicts.length > 0) {
      // A toast calls this after its screen has closed.
      navigationRef.navigate('ImportConflicts', {importBatchId});
    } else if (
      await requestConfirmation({
        title: 'Undo this import?',
        message: describeUndo(summary),
        confirmTitle: 'Undo import',
        isDestructive: true,
      })
    ) {
      const removedCount = await runWithProgress('Undoing the import', options =>
        undoImport(database, importBatchId, options),
      );
      showToast(`Removed ${formatCount(removedCount, 'transaction')}`);
      onUndone?.();
    }
  });
}
