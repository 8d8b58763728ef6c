import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {useFormatter} from '../../../context/BusinessContext';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {InboxItemOf} from '../../../services/inbox/loadInbox';
import {findReceipt} from '../../../services/receipts/loadReceipts';
import {useReceiptUri} from '../../receipts/ReceiptThumbnail';
import {ItemHeading} from './ItemHeading';
import {ResolverProps, ResolverScreen} from './ResolverScreen';

function ReceiptPhoto({imagePath}: {imagePath: string}): ReactNode {
  const uri = useReceiptUri(imagePath);
  return (
    <Image
      aria-label="Photo of the receipt"
      source={{uri}}
      resizeMode="contain"
      resizeMethod="resize"
      style={styles.photo}
    />
  );
}

export function ReceiptResolver({
  item,
  ...props
}: ResolverProps<InboxItemOf<'receipt'>>): ReactNode {
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const {data: receipt} = useBooksQuery(['receipt', item.receiptId], session =>
    findReceipt(session, item.receiptId),
  );
  const footer = (
    <AppButton
      title="Match receipt"
      onPress={() => navigation.navigate('ReceiptMatch', {receiptId: item.receiptId})}
    />
  );
  return (
    <ResolverScreen title="Receipt to match" footer={footer} {...props}>
      <RowCard>
        <ItemHeading
          name={item.merchant || 'Receipt'}
          amount={item.total}
          caption={formatDate(item.date, 'full')}
        />
        {receipt && <ReceiptPhoto imagePath={receipt.imagePath} />}
      </RowCard>
      <Notice text="Attach this receipt to a transaction, or create one from it." />
    </ResolverScreen>
  );
}

const styles = StyleSheet.create({
  photo: {height: 260, margin: 16},
});
