import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {InboxItem} from '../../services/inbox/loadInbox';
import {useInbox} from './useInbox';

/**
 * Returns the function that opens an item's resolver. Invoices and receipts are resolved on screens
 * of their own, so when the user returns with the item resolved, the review goes on with the next.
 */
export function useOpenItem(): (item: InboxItem) => void {
  const navigation = useNavigation();
  const {data: inbox, isFetching} = useInbox();
  const items = inbox?.items ?? [];
  const isSettled = useIsFocused() && !isFetching;
  const openedItem = useRef<{itemKey: string; followingKeys: string[]}>(null);

  function openItem(item: InboxItem): void {
    if (item.kind !== 'receipt' && item.kind !== 'overdue') {
      navigation.navigate('ReviewResolver', {itemKey: item.key});
      return;
    }
    const keys = items.map(({key}) => key);
    openedItem.current = {itemKey: item.key, followingKeys: keys.slice(keys.indexOf(item.key) + 1)};
    if (item.kind === 'receipt') {
      navigation.navigate('ReceiptMatch', {receiptId: item.receiptId});
    } else {
      navigation.navigate('InvoiceDetail', {invoiceId: item.invoiceId});
    }
  }

  const openNextItem = useEffectEvent(() => {
    const opened = openedItem.current;
    openedItem.current = null;
    const isResolved = opened !== null && !items.some(({key}) => key === opened.itemKey);
    const nextItem = isResolved && items.find(({key}) => opened.followingKeys.includes(key));
    if (!nextItem) {
      return;
    }
    if (nextItem.kind === 'receipt') {
      openItem(nextItem);
    } else {
      // After Back from one invoice, another invoice's screen would look like the same one.
      navigation.navigate('ReviewResolver', {itemKey: nextItem.key});
    }
  });
  useEffect(() => {
    if (isSettled) {
      openNextItem();
    }
  }, [isSettled]);

  return openItem;
}
