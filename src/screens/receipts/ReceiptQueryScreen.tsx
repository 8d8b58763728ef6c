import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryScreen';
import {ScrollScreen} from '../../components/Screen';
import {useBooksQuery} from '../../context/useBooksQuery';
import {findReceipt} from '../../services/receipts/loadReceipts';
import type {Receipt} from '../../types';

interface ReceiptQueryScreenProps {
  title: string;
  receiptId: number;
  /** Returns the whole screen. */
  children: (receipt: Receipt) => ReactNode;
}

/** Loads a receipt for a screen, and stands in for the screen while it loads or once it is deleted. */
export function ReceiptQueryScreen({
  title,
  receiptId,
  children,
}: ReceiptQueryScreenProps): ReactNode {
  const query = useBooksQuery(['receipt', receiptId], session => findReceipt(session, receiptId));
  return (
    <QueryScreen title={title} query={query}>
      {receipt =>
        receipt ? (
          children(receipt)
        ) : (
          <ScrollScreen title={title}>
            <EmptyState
              illustration="receipt-text-remove-outline"
              title="This receipt has been deleted"
            />
          </ScrollScreen>
        )
      }
    </QueryScreen>
  );
}
