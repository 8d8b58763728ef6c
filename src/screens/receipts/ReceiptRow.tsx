import type {ReactNode} from 'react';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {useFormatter} from '../../context/BusinessContext';
import type {ReceiptListItem} from '../../services/receipts/listReceipts';
import {ReceiptThumbnail} from './ReceiptThumbnail';

export function ReceiptRow({
  receipt,
  onPress,
}: {
  receipt: ReceiptListItem;
  onPress: () => void;
}): ReactNode {
  const {formatDate} = useFormatter();
  const isMatched = receipt.status === 'matched';
  return (
    <ListRow
      title={receipt.merchant}
      subtitle={formatDate(receipt.date)}
      leading={<ReceiptThumbnail imagePath={receipt.imagePath} />}
      trailing={
        <>
          <MoneyText amount={receipt.total} />
          <Chip
            label={isMatched ? 'Matched' : 'To match'}
            tone={isMatched ? 'success' : 'warning'}
          />
        </>
      }
      onPress={onPress}
    />
  );
}
