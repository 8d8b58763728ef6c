import {ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {AppButton} from '../../components/AppButton';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {useProgressDialog} from '../../components/ProgressDialog';
import {ScrollScreen} from '../../components/Screen';
import {showToast} from '../../components/toast';
import {useDatabase, useReplaceBooks} from '../../context/BooksContext';
import {useFormatter} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import type {ScreenProps} from '../../navigation/types';
import type {PickedFile} from '../../platform/documentPicker';
import {BackupProblem, InvalidBackupError} from '../../services/backup/backupFormat';
import {BooksSummary, listLostNumbers, summariseBooks} from '../../services/backup/booksSummary';
import {StagedRestore, stageRestore} from '../../services/backup/stageRestore';
import {activateStagedBooks} from '../../services/backup/switchBooks';
import {getLocalDate} from '../../utils/dates';
import {PALETTE} from '../../utils/palette';
import {BooksComparison} from './BooksComparison';

const TITLE = 'Restore from backup';
const MAX_LISTED_NUMBERS = 12;

const PROBLEMS: Record<BackupProblem, string> = {
  foreign: 'This isn’t a Ledgerwren backup. Choose the JSON or ZIP file from Export and backup.',
  truncated: 'The file is incomplete. It may not have finished downloading or copying.',
  edited: 'The file has been changed since it was made, so it can’t be trusted.',
  newer: 'It was made by a newer version of Ledgerwren. Update the app first.',
  damaged: 'The file is damaged. Try another backup.',
  missingFiles: 'Its receipt images are missing. Choose the whole ZIP file, as it was exported.',
  tooLarge: 'This ZIP holds more than 4 GB, so it isn’t a Ledgerwren backup.',
};

interface CheckedBackup {
  fileName: string;
  staged: StagedRestore;
  current: BooksSummary | null;
}

function describeRestoreError(error: unknown): string | null {
  return error instanceof InvalidBackupError
    ? `${PROBLEMS[error.problem]} Nothing has been changed.`
    : null;
}

function describeLostNumbers(numbers: string[]): string {
  const otherCount = numbers.length - MAX_LISTED_NUMBERS;
  const list =
    numbers.slice(0, MAX_LISTED_NUMBERS).join(', ') +
    (otherCount > 0 ? ` and ${otherCount} more` : '');
  return `Issued, but not in this backup: ${list}. These numbers won’t be used again.`;
}

function RestoreConfirmation({fileName, staged, current}: CheckedBackup): ReactNode {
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
      title={TITLE}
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

export function RestoreScreen({route}: ScreenProps<'Restore'>): ReactNode {
  const platform = usePlatform();
  const database = useDatabase();
  const runWithProgress = useProgressDialog();
  const [checkedBackup, setCheckedBackup] = useState<CheckedBackup | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const checkBackup = useAction(
    async (givenFile?: PickedFile) => {
      const file = givenFile ?? (await platform.documentPicker.pickFile());
      if (file) {
        const staged = await runWithProgress('Checking the backup', options =>
          stageRestore(platform, file, options),
        );
        setCheckedBackup({
          fileName: file.name,
          staged,
          current: await database.read(summariseBooks),
        });
      }
    },
    {describeError: describeRestoreError, onError: setProblem},
  );

  const checkIncomingFile = useEffectEvent(checkBackup.run);
  const incomingFile = route.params?.file;
  useEffect(() => {
    if (incomingFile) {
      checkIncomingFile(incomingFile);
    }
  }, [incomingFile]);

  if (checkedBackup) {
    return <RestoreConfirmation {...checkedBackup} />;
  }
  return (
    <ScrollScreen
      title={TITLE}
      footer={
        <AppButton
          title={problem ? 'Choose another file' : 'Choose a backup'}
          isBusy={checkBackup.isPending}
          onPress={() => checkBackup.run(undefined)}
        />
      }>
      {problem ? (
        <EmptyState
          illustration="file-alert-outline"
          tone="error"
          title="Can’t restore this file"
          message={problem}
        />
      ) : (
        <EmptyState
          illustration="backup-restore"
          title="Bring your books back"
          message="Choose a Ledgerwren backup, JSON or ZIP. You’ll see what it holds before anything changes."
        />
      )}
    </ScrollScreen>
  );
}
