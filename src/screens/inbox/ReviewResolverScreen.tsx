import {ReactNode, useState} from 'react';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryScreen';
import {ScrollScreen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import type {InboxItem} from '../../services/inbox/loadInbox';
import {formatCount} from '../../utils/text';
import {CategoryResolver} from './resolvers/CategoryResolver';
import {DuplicateResolver} from './resolvers/DuplicateResolver';
import {OverdueResolver} from './resolvers/OverdueResolver';
import {ReceiptResolver} from './resolvers/ReceiptResolver';
import type {ResolverProps} from './resolvers/ResolverScreen';
import {TransferResolver} from './resolvers/TransferResolver';
import {useInbox} from './useInbox';

function Resolver({item, ...props}: ResolverProps<InboxItem>): ReactNode {
  switch (item.kind) {
    case 'category':
      return <CategoryResolver item={item} {...props} />;
    case 'transfer':
      return <TransferResolver item={item} {...props} />;
    case 'duplicate':
      return <DuplicateResolver item={item} {...props} />;
    case 'overdue':
      return <OverdueResolver item={item} {...props} />;
    case 'receipt':
      return <ReceiptResolver item={item} {...props} />;
  }
}

function ReviewQueue({
  items,
  firstKey,
  onDone,
}: {
  items: InboxItem[];
  firstKey?: string;
  onDone: () => void;
}): ReactNode {
  // The order is fixed on opening, so that background work cannot swap the item under a finger.
  const [queuedKeys] = useState(() => {
    const keys = items.map(item => item.key);
    const firstIndex = Math.max(0, keys.indexOf(firstKey ?? ''));
    return [...keys.slice(firstIndex), ...keys.slice(0, firstIndex)];
  });
  const [skippedKeys, setSkippedKeys] = useState<string[]>([]);
  const itemsByKey = new Map(items.map(item => [item.key, item]));
  const remainingItems = queuedKeys
    .filter(key => !skippedKeys.includes(key))
    .flatMap(key => itemsByKey.get(key) ?? []);
  const [item] = remainingItems;

  if (!item) {
    const message =
      items.length === 0
        ? 'Your books are up to date.'
        : `${formatCount(items.length, 'item')} left in your inbox for later.`;
    return (
      <ScrollScreen title="Review" footer={<AppButton title="Back to inbox" onPress={onDone} />}>
        <EmptyState illustration="check-all" tone="success" title="All done" message={message} />
      </ScrollScreen>
    );
  }
  return (
    <Resolver
      key={item.key}
      item={item}
      remainingCount={remainingItems.length}
      onSkip={() => setSkippedKeys([...skippedKeys, item.key])}
    />
  );
}

/** Goes through the inbox from one item on. Resolving an item shows the next, and Undo returns. */
export function ReviewResolverScreen({
  route,
  navigation,
}: ScreenProps<'ReviewResolver'>): ReactNode {
  return (
    <QueryScreen title="Review" query={useInbox()}>
      {({items}) => (
        <ReviewQueue items={items} firstKey={route.params.itemKey} onDone={navigation.goBack} />
      )}
    </QueryScreen>
  );
}
