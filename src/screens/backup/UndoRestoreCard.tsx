import {useQuery} from '@tanstack/react-query';
import {ReactNode} from 'react';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/toast';
import {useReplaceBooks} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {findReplacedBooks, undoRestore} from '../../services/backup/switchBooks';
import {PALETTE} from '../../utils/palette';
import {formatCount} from '../../utils/text';

/** Offers the books that the last restore replaced, for as long as they are retained. */
export function UndoRestoreCard(): ReactNode {
  const platform = usePlatform();
  const replaceBooks = useReplaceBooks();
  const requestConfirmation = useConfirmation();
  const {data: replaced} = useQuery({
    queryKey: ['replacedBooks'],
    queryFn: () => findReplacedBooks(platform),
  });
  const undo = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Go back to the replaced books?',
      message: 'The books you have now are kept until your next restore, so you can switch again.',
      confirmTitle: 'Switch books',
    });
    if (isConfirmed) {
      await replaceBooks(() => undoRestore(platform));
      showToast('Books switched');
    }
  });

  return replaced ? (
    <RowCard>
      <ListRow
        title="Undo restore"
        subtitle={`Back to ${replaced.businessName}, ${formatCount(replaced.transactionCount, 'transaction')}`}
        leading={<IconAvatar icon="undo-variant" color={PALETTE.blue} />}
        hasChevron
        onPress={undo.run}
      />
    </RowCard>
  ) : null;
}
