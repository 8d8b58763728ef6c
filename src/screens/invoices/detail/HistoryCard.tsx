import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {IconAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import type {DocumentDetail} from '../../../services/invoices/documentDetail';
import {DOCUMENT_NAMES} from '../../../services/invoices/documentNames';
import type {SalesDocument} from '../../../types/invoices';
import {requireValue} from '../../../utils/collections';
import {DocumentRow} from '../DocumentRow';
import {KIND_ICONS} from '../kindIcons';
import {PaymentRow} from './PaymentRow';
import {WriteOffRow} from './WriteOffRow';

function OriginRow({origin}: {origin: SalesDocument}): ReactNode {
  const navigation = useNavigation();
  const name = DOCUMENT_NAMES[origin.kind].toLowerCase();
  return (
    <ListRow
      title={`${origin.kind === 'invoice' ? 'For' : 'From'} ${name} ${origin.number ?? ''}`.trim()}
      leading={<IconAvatar {...KIND_ICONS[origin.kind]} />}
      hasChevron
      onPress={() =>
        navigation.dispatch(StackActions.push('InvoiceDetail', {invoiceId: origin.id}))
      }
    />
  );
}

/** Where a document came from, and what has happened to it. */
export function HistoryCard({detail}: {detail: DocumentDetail}): ReactNode {
  const {history, transactions, origin, derivedDocuments} = detail;
  const rows = [
    ...(origin ? [<OriginRow key="origin" origin={origin} />] : []),
    ...history.payments.map(payment => (
      <PaymentRow
        key={`payment ${payment.id}`}
        payment={payment}
        transaction={requireValue(
          transactions.get(payment.transactionId),
          'A payment’s transaction',
        )}
      />
    )),
    ...derivedDocuments.map(item => <DocumentRow key={item.id} item={item} hidesCustomer />),
    ...history.writeOffs.map(writeOff => (
      <WriteOffRow key={`writeOff ${writeOff.id}`} writeOff={writeOff} />
    )),
  ];
  return rows.length > 0 && <RowCard>{rows}</RowCard>;
}
