import {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {useDatabase} from '../../../context/BooksContext';
import {useReferenceData} from '../../../context/BusinessContext';
import type {InboxItemOf} from '../../../services/inbox/loadInbox';
import {
  isMergeable,
  keepDuplicates,
  mergeDuplicates,
} from '../../../services/inbox/resolveDuplicate';
import {isDateLocked} from '../../../services/settings/lockDate';
import type {Business, TransactionRecord} from '../../../types';
import {useChangeAction} from '../../transactions/useChangeAction';
import {ResolverProps, ResolverScreen} from './ResolverScreen';
import {TransactionPair, useTransactionPair} from './TransactionPair';

const MERGE_EXPLANATION =
  'Are these the same payment? Merging leaves one, and keeps the receipt, note and category.';

function describeMergeObstacle(business: Business, records: TransactionRecord[]): string | null {
  if (records.some(record => isDateLocked(business, record.date))) {
    return 'These can’t be merged, because one is in a locked period. If they are the same payment, open the other and delete it.';
  }
  return isMergeable(records)
    ? null
    : 'These can’t be merged, because both pay an invoice. If they are the same payment, remove one from its invoice.';
}

export function DuplicateResolver({
  item,
  ...props
}: ResolverProps<InboxItemOf<'duplicate'>>): ReactNode {
  const database = useDatabase();
  const query = useTransactionPair(item.ids);
  const obstacle = describeMergeObstacle(useReferenceData().business, query.data ?? []);
  const keep = useChangeAction(() => keepDuplicates(database, item.itemId), {
    describeChange: () => 'Kept both',
  });
  const merge = useChangeAction(() => mergeDuplicates(database, item.ids), {
    describeChange: () => 'Merged into one transaction',
  });
  const footer = (
    <>
      <AppButton kind="secondary" title="Keep both" isBusy={keep.isPending} onPress={keep.run} />
      <AppButton
        title="Merge"
        isDisabled={obstacle !== null}
        isBusy={merge.isPending}
        onPress={merge.run}
      />
    </>
  );
  return (
    <ResolverScreen title="Possible duplicate" footer={footer} {...props}>
      <Notice tone={obstacle ? 'warning' : 'accent'} text={obstacle ?? MERGE_EXPLANATION} />
      <QueryView query={query}>{records => <TransactionPair records={records} />}</QueryView>
    </ResolverScreen>
  );
}
