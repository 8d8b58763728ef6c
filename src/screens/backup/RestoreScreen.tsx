import {ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {useProgressDialog} from '../../components/ProgressDialog';
import {ScrollScreen} from '../../components/Screen';
import {useDatabase} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import type {ScreenProps} from '../../navigation/types';
import type {PickedFile} from '../../platform/documentPicker';
import {BackupProblem, InvalidBackupError} from '../../services/backup/backupFormat';
import {summariseBooks} from '../../services/backup/booksSummary';
import {stageRestore} from '../../services/backup/stageRestore';
import {CheckedBackup, RESTORE_TITLE, RestoreConfirmation} from './RestoreConfirmation';

const PROBLEMS: Record<BackupProblem, string> = {
  foreign: 'This isn’t a Ledgerwren backup. Choose the JSON or ZIP file from Export and backup.',
  truncated: 'The file is incomplete. It may not have finished downloading or copying.',
  edited: 'The file has been changed since it was made, so it can’t be trusted.',
  newer: 'It was made by a newer version of Ledgerwren. Update the app first.',
  damaged: 'The file is damaged. Try another backup.',
  missingFiles: 'Its receipt images are missing. Choose the whole ZIP file, as it was exported.',
  tooLarge: 'This ZIP holds more than 4 GB, so it isn’t a Ledgerwren backup.',
};

function describeRestoreError(error: unknown): string | null {
  return error instanceof InvalidBackupError
    ? `${PROBLEMS[error.problem]} Nothing has been changed.`
    : null;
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
      title={RESTORE_TITLE}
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
