import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {Action, useAction} from '../../context/useAction';
import {Change, undoChange} from '../../services/transactions/undoChange';

interface ChangeActionOptions<Input> {
  /** Returns the text of the toast. */
  describeChange: (change: Change, input: Input) => string;
  onSuccess?: () => void;
  allowsOverlap?: boolean;
}

/** Runs an action that returns a `Change`, and confirms it in a toast with Undo. */
export function useChangeAction<Input = void>(
  perform: (input: Input) => Promise<Change>,
  {describeChange, onSuccess, allowsOverlap}: ChangeActionOptions<Input>,
): Action<Input> {
  const database = useDatabase();
  const undo = useAction((change: Change) => undoChange(database, change), {
    onSuccess: () => showToast('Undone'),
  });
  return useAction(perform, {
    allowsOverlap,
    onSuccess(change, input) {
      const isEmpty = change.previousRecords.length + change.resolvedItemIds.length === 0;
      const action = isEmpty ? undefined : {title: 'Undo', onPress: () => undo.run(change)};
      showToast(describeChange(change, input), action);
      onSuccess?.();
    },
  });
}
