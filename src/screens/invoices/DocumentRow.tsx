import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {IconAvatar, InitialsAvatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {useFormatter} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import type {DocumentListItem} from '../../services/invoices/documentLists';
import {DOCUMENT_NAMES} from '../../services/invoices/documentNames';
import {getOutstanding} from '../../services/invoices/outstanding';
import {KIND_ICONS} from './kindIcons';
import {describeTiming, getStatusLabel} from './wording';

interface DocumentRowProps {
  item: DocumentListItem;
  /** Leads with the document's number, where the screen already names the customer. */
  hidesCustomer?: boolean;
}

/** An open invoice shows what is still to pay; any other document its total. */
export function DocumentRow({item, hidesCustomer}: DocumentRowProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const {id, kind, number, customerName} = item;
  const timing = describeTiming(item, useFormatter(), today);
  const outstanding = kind === 'invoice' ? getOutstanding(item) : 0;
  return (
    <ListRow
      title={hidesCustomer ? (number ?? DOCUMENT_NAMES[kind]) : (customerName ?? 'No customer yet')}
      subtitle={number === null || hidesCustomer ? timing : `${number} · ${timing}`}
      leading={
        hidesCustomer || customerName === null ? (
          <IconAvatar {...KIND_ICONS[kind]} />
        ) : (
          <InitialsAvatar name={customerName} />
        )
      }
      trailing={
        <>
          <MoneyText amount={Math.abs(outstanding) || item.total} />
          <Chip {...getStatusLabel(item, today)} />
        </>
      }
      onPress={() => navigation.dispatch(StackActions.push('InvoiceDetail', {invoiceId: id}))}
    />
  );
}
