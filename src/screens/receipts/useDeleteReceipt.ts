import {useConfirmation} from '../../components/ConfirmDialog';
import {showToast} from '../../components/toast';
import {useBooks} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {deleteReceipt} from '../../services/receipts/removeReceipt';
import type {Receipt} from '../../types';

/** Returns a function that deletes `receipt` once the user has confirmed it. */
export function useDeleteReceipt(receipt: Receipt, onDeleted: () => void): () => Promise<void> {
  const books = useBooks();
  const {files} = usePlatform();
  const requestConfirmation = useConfirmation();
  const remove = useAction(() => deleteReceipt(books, files, receipt.id), {
    onSuccess: () => {
      showToast('Receipt deleted');
      onDeleted();
    },
  });

  return async () => {
    const transactionNote =
      receipt.status === 'matched' ? ' Its transaction stays in your books.' : '';
    const isConfirmed = await requestConfirmation({
      title: 'Delete this receipt?',
      message: `The photo from ${receipt.merchant} will be deleted for good.${transactionNote}`,
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await remove.run();
    }
  };
}
