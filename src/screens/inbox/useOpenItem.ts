import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {InboxItem} from '../../services/inbox/loadInbox';
import {useInbox} from './useInbox';

/**
 * Returns the function that opens an item's resolver. The receipt picker closes when its receipt is
 * matched, and the next receipt then opens.
 */
export function useOpenItem(): (item: InboxItem) => void {
  const navigation = useNavigation();
  const {data: inbox, isFetching} = useInbox();
  const isSettled = useIsFocused() && !isFetching;
  const openReceipt = useRef<{key: string; index: number}>(null);

  function openItem(item: InboxItem): void {
    if (item.kind === 'receipt') {
      const receipts = inbox?.items.filter(({kind}) => kind === 'receipt') ?? [];
      openReceipt.current = {key: item.key, index: receipts.indexOf(item)};
      navigation.navigate('ReceiptMatch', {receiptId: item.receiptId});
    } else if (item.kind === 'overdue') {
      navigation.navigate('InvoiceDetail', {invoiceId: item.invoiceId});
    } else {
      navigation.navigate('ReviewResolver', {itemKey: item.key});
    }
  }

  const openNextReceipt = useEffectEvent(() => {
    const previous = openReceipt.current;
    openReceipt.current = null;
    const receipts = inbox?.items.filter(({kind}) => kind === 'receipt') ?? [];
    const nextReceipt = previous && receipts[previous.index];
    if (nextReceipt && !receipts.some(receipt => receipt.key === previous.key)) {
      openItem(nextReceipt);
    }
  });
  useEffect(() => {
    if (isSettled) {
      openNextReceipt();
    }
  }, [isSettled]);

  return openItem;
}
