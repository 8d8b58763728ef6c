import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {useFormatter} from '../../../context/BusinessContext';
import type {InboxItemOf} from '../../../services/inbox/loadInbox';
import {ItemHeading} from './ItemHeading';
import {ResolverProps, ResolverScreen} from './ResolverScreen';

export function ReceiptResolver({
  item,
  ...props
}: ResolverProps<InboxItemOf<'receipt'>>): ReactNode {
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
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
      </RowCard>
      <Notice text="Attach this receipt to a transaction, or create one from it." />
    </ResolverScreen>
  );
}
