import {ReactNode} from 'react';
import {AppButton} from '../../components/AppButton';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/Screen';
import {showToast} from '../../components/toast';
import {useReplaceBooks} from '../../context/BooksContext';
import {useFormatter} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {BooksSummary, listLostNumbers} from '../../services/backup/booksSummary';
import {StagedRestore} from '../../services/backup/stageRestore';
import {activateStagedBooks} from '../../services/backup/switchBooks';
import {getLocalDate} from '../../utils/dates';
import {PALETTE} from '../../utils/palette';
import {BooksComparison} from './BooksComparison';

export const RESTORE_TITLE = 'Restore from backup';
const MAX_LISTED_NUMBERS = 12;

export interface CheckedBackup {
  fileName: string;
  staged: StagedRestore;
  current: BooksSummary | null;
}

function describeLostNumbers(numbers: string[]): string {
  const otherCount = numbers.length - MAX_LISTED_NUMBERS;
  const list =
    numbers.slice(0, MAX_LISTED_NUMBERS).join(', ') +
    (otherCount > 0 ? ` and ${otherCount} more` : '');
  return `Issued, but not in this backup: ${list}. These numbers won’t be used again.`;
}

/** Compares a checked backup with the current books, and switches to it. */
export function RestoreConfirmation({fileName, staged, current}: CheckedBackup): ReactNode {
  const platform = usePlatform();
  const replaceBooks = useReplaceBooks();
  const requestConfirmation = useConfirmation();
  const {formatDate} = useFormatter();
  const lostNumbers = current ? listLostNumbers(current, staged) : [];

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: 'Replace your books?',
      message:
        'Everything on this phone is replaced by the backup. You can undo this until your next restore.',
      confirmTitle: 'Replace my books',
      isDestructive: true,
    });
  }

  const restore = useAction(async () => {
    if (current === null || (await confirmReplacement())) {
      await replaceBooks(() => activateStagedBooks(platform));
      showToast('Backup restored');
    }
  });

  return (
    <ScrollScreen
      title={RESTORE_TITLE}
      footer={
        <AppButton title="Restore this backup" isBusy={restore.isPending} onPress={restore.run} />
      }>
      <RowCard>
        <ListRow
          title={fileName}
          subtitle={`Made ${formatDate(getLocalDate(new Date(staged.createdAt)), 'long')} · checked and complete`}
          leading={<IconAvatar icon="shield-check-outline" color={PALETTE.green} />}
        />
      </RowCard>
      <BooksComparison
        columns={[
          ...(current ? [{title: 'This phone', summary: current}] : []),
          {title: 'Backup', summary: staged},
        ]}
      />
      {lostNumbers.length > 0 && <Notice tone="warning" text={describeLostNumbers(lostNumbers)} />}
    </ScrollScreen>
  );
}
