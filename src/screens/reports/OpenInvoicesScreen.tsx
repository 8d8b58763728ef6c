import {ReactNode} from 'react';
import {InitialsAvatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {QueryScreen} from '../../components/QueryScreen';
import {Screen} from '../../components/Screen';
import {useFormatter} from '../../context/BusinessContext';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {describeDueDate, loadOutstandingInvoices} from '../../services/reports/receivablesAgeing';
import {formatCount} from '../../utils/text';
import {EntryList} from './EntryList';

/** The invoices that add up to one figure of receivables, earliest due date first. */
export function OpenInvoicesScreen({route, navigation}: ScreenProps<'OpenInvoices'>): ReactNode {
  const {title, asOf, invoiceIds} = route.params;
  const {formatDate} = useFormatter();
  const query = useBooksQuery(['outstandingInvoices', asOf, invoiceIds], session =>
    loadOutstandingInvoices(session, asOf, invoiceIds),
  );
  return (
    <QueryScreen title={title} query={query}>
      {({invoices, total}) => (
        <Screen title={title}>
          <EntryList
            total={total}
            caption={`${formatCount(invoices.length, 'invoice')} · Still to pay at ${formatDate(asOf)}`}
            entries={invoices}
            getKey={invoice => invoice.number}
            renderEntry={({invoiceId, customerName, number, dueDate, outstanding}) => (
              <ListRow
                title={customerName}
                subtitle={`${number} · ${describeDueDate(dueDate, asOf)}`}
                leading={<InitialsAvatar name={customerName} />}
                trailing={<MoneyText amount={outstanding} />}
                onPress={() => navigation.navigate('InvoiceDetail', {invoiceId})}
              />
            )}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
