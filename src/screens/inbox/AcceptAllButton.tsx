import {ReactNode} from 'react';
import {TextButton} from '../../components/TextButton';
import {useDatabase} from '../../context/BooksContext';
import type {InboxItem} from '../../services/inbox/loadInbox';
import {acceptAllSuggestions} from '../../services/inbox/payeeGroups';
import {isLikelySuggestion} from '../../services/transactions/likelySuggestion';
import type {Change} from '../../services/transactions/undoChange';
import {sumBy} from '../../utils/collections';
import {formatCount} from '../../utils/text';
import {useBulkRunner} from '../transactions/useBulkActions';
import {useChangeAction} from '../transactions/useChangeAction';

/** Confirms the likely suggestions among `items`. The others need a decision of their own. */
export function AcceptAllButton({items}: {items: InboxItem[]}): ReactNode {
  const database = useDatabase();
  const runBulk = useBulkRunner();
  const suggestedGroups = items
    .filter(item => item.kind === 'category')
    .filter(group => group.suggestion !== null);
  const likelyGroups = suggestedGroups.filter(group => isLikelySuggestion(group.suggestion));
  const likelyCount = sumBy(likelyGroups, group => group.transactionCount);
  const hasUnlikelyGroups = likelyGroups.length < suggestedGroups.length;

  function describeChange({changedCount}: Change): string {
    const outcome = `${formatCount(changedCount, 'transaction')} confirmed`;
    return hasUnlikelyGroups ? `${outcome}. Weak guesses are left for you.` : outcome;
  }

  const acceptAll = useChangeAction(
    () =>
      runBulk('Accepting suggestions', likelyCount, options =>
        acceptAllSuggestions(database, options),
      ),
    {describeChange},
  );
  return likelyCount > 0 && <TextButton title="Accept all" onPress={acceptAll.run} />;
}
