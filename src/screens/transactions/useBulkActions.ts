import {useProgressDialog} from '../../components/ProgressDialog';
import {useDatabase} from '../../context/BooksContext';
import {useReferenceData} from '../../context/BusinessContext';
import type {Action} from '../../context/useAction';
import {
  categoriseTransactions,
  confirmTransactions,
  deleteTransactions,
} from '../../services/transactions/bulkActions';
import type {Change} from '../../services/transactions/undoChange';
import type {ProgressOptions} from '../../utils/progress';
import {formatCount} from '../../utils/text';
import {useChangeAction} from './useChangeAction';

/** An action on more transactions than this shows its progress. */
const MAX_COUNT_WITHOUT_PROGRESS = 300;

type BulkOperation = (options: ProgressOptions) => Promise<Change>;

interface BulkActions {
  categorise: Action<{ids: number[]; categoryId: number}>;
  confirm: Action<number[]>;
  remove: Action<number[]>;
}

/** Returns a function that runs an operation on `count` transactions, with progress if they are many. */
export function useBulkRunner(): (
  title: string,
  count: number,
  operation: BulkOperation,
) => Promise<Change> {
  const runWithProgress = useProgressDialog();
  return (title, count, operation) =>
    count > MAX_COUNT_WITHOUT_PROGRESS ? runWithProgress(title, operation) : operation({});
}

function describeOutcome(
  {changedCount}: Change,
  ids: number[],
  outcome: string,
  skipReason: string,
): string {
  const skippedCount = ids.length - changedCount;
  const changed = `${formatCount(changedCount, 'transaction')} ${outcome}`;
  if (skippedCount === 0) {
    return changed;
  }
  return changedCount === 0
    ? `Not changed: ${skipReason}.`
    : `${changed}. ${skippedCount} not changed: ${skipReason}.`;
}

export function useBulkActions(onSuccess?: () => void): BulkActions {
  const database = useDatabase();
  const {categories} = useReferenceData();
  const runBulk = useBulkRunner();
  return {
    categorise: useChangeAction(
      input =>
        runBulk('Categorising', input.ids.length, options =>
          categoriseTransactions(database, input, options),
        ),
      {
        onSuccess,
        describeChange: (change, {ids, categoryId}) =>
          describeOutcome(
            change,
            ids,
            `filed under ${categories.get(categoryId)?.name}`,
            'locked, a transfer or an invoice payment',
          ),
      },
    ),
    confirm: useChangeAction(
      ids =>
        runBulk('Confirming', ids.length, options => confirmTransactions(database, ids, options)),
      {
        onSuccess,
        describeChange: (change, ids) =>
          describeOutcome(
            change,
            ids,
            'confirmed',
            'already confirmed, locked or in need of a category',
          ),
      },
    ),
    remove: useChangeAction(
      ids => runBulk('Deleting', ids.length, options => deleteTransactions(database, ids, options)),
      {
        onSuccess,
        describeChange: (change, ids) =>
          describeOutcome(change, ids, 'deleted', 'in a locked period or linked to an invoice'),
      },
    ),
  };
}
