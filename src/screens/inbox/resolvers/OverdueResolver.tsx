import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {IconAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import type {InboxItemOf} from '../../../services/inbox/loadInbox';
import {PALETTE} from '../../../utils/palette';
import {formatCount} from '../../../utils/text';
import {ItemHeading} from './ItemHeading';
import {ResolverProps, ResolverScreen} from './ResolverScreen';

export function OverdueResolver({
  item,
  ...props
}: ResolverProps<InboxItemOf<'overdue'>>): ReactNode {
  const navigation = useNavigation();
  const {invoiceId} = item;

  function openInvoice(): void {
    navigation.navigate('InvoiceDetail', {invoiceId});
  }

  const footer = (
    <>
      <AppButton kind="secondary" title="Open invoice" onPress={openInvoice} />
      <AppButton
        title="Record payment"
        onPress={() => navigation.navigate('InvoicePayment', {invoiceId})}
      />
    </>
  );
  return (
    <ResolverScreen title="Overdue invoice" footer={footer} {...props}>
      <RowCard>
        <ItemHeading
          name={item.customerName}
          amount={item.outstanding}
          caption={item.isPartPaid ? 'Still to pay, after a part payment' : 'Still to pay'}
        />
        <ListRow
          hasChevron
          title={item.number}
          subtitle={
            <AppText variant="caption" color="error">
              {formatCount(item.lateDayCount, 'day')} late
            </AppText>
          }
          leading={<IconAvatar icon="file-document-outline" color={PALETTE.pink} />}
          onPress={openInvoice}
        />
      </RowCard>
      <Notice text="Not paid yet? Open the invoice to send a reminder." />
    </ResolverScreen>
  );
}
