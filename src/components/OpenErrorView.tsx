import {ReactNode} from 'react';
import {NewerDatabaseError} from '../database/migrate';
import {AppButton} from './AppButton';
import {FailureView} from './FailureView';

export function OpenErrorView({error, onRetry}: {error: unknown; onRetry: () => void}): ReactNode {
  const message =
    error instanceof NewerDatabaseError
      ? 'They were saved by a newer version of Ledgerwren. Update the app to open them.'
      : 'Nothing has been changed or deleted. Check that your phone has free storage, then try again.';
  return (
    <FailureView title="Couldn’t open your books" message={message} error={error}>
      <AppButton title="Try again" onPress={onRetry} />
    </FailureView>
  );
}
