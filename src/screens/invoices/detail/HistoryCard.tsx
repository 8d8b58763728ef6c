import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {IconAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {useConfirmation} from '../../../components/ConfirmDialog';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import type {DocumentDetail} from '../../../services/invoices/documentDetail';
import {DOCUMENT_NAMES} from '../../../services/invoices/documentNames';
import {isTransactionRemovedWith, removePayment} from '../../../services/invoices/payments';
import {removeWriteOff} from '../../../services/invoices/writeOffs';
import type {Payment, Transaction} from '../../../types';
import type {SalesDocument, WriteOff} from '../../../types/invoices';
import {requireValue} from '../../../utils/collections';
import {PALETTE} from '../../../utils/palette';
import {DocumentRow, KIND_ICONS} from '../DocumentRow';
import {useInvoiceAction} from '../useInvoiceAction';
import {formatNearDate} from '../wording';

function PaymentRow({
  payment,
  transaction,
}: {
  payment: Payment;
  transaction: Transaction;
}): ReactNode {
  const database = useDatabase();
  const navigation = useNavigation();
  const chooseOption = useChoiceSheet();
  const requestConfirmation = useConfirmation();
  const date = formatNearDate(useFormatter(), payment.date, useToday());
  const accountName = useReferenceData().accounts.get(transaction.accountId)?.name;
  const isRefund = payment.amount < 0;
  const title = isRefund ? 'Refund' : 'Payment';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove this ${title.toLowerCase()}?`,
      message: isTransactionRemovedWith(payment, transaction)
        ? `Its transaction in ${accountName} is deleted too.`
        : `Its transaction stays in ${accountName}, and will need a category.`,
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removePayment(database, payment.id);
      showToast(`${title} removed`);
    }
  }

  const openMenu = useInvoiceAction(async () => {
    const choice = await chooseOption({
      title,
      options: [
        {value: 'view', label: 'View transaction', leading: <Icon name="swap-vertical" />},
        {
          value: 'remove',
          label: `Remove ${title.toLowerCase()}`,
          leading: <Icon name="trash-can-outline" color="error" />,
          isDestructive: true,
        },
      ],
    });
    if (choice === 'view') {
      navigation.navigate('TransactionEditor', {transactionId: transaction.id});
    } else if (choice === 'remove') {
      await confirmRemoval();
    }
  });

  return (
    <ListRow
      title={title}
      subtitle={`${date} · ${accountName}`}
      leading={
        <IconAvatar
          icon={isRefund ? 'cash-refund' : 'check'}
          color={isRefund ? PALETTE.pink : PALETTE.green}
        />
      }
      trailing={<MoneyText isSigned amount={payment.amount} />}
      onPress={openMenu.run}
    />
  );
}

function WriteOffRow({writeOff}: {writeOff: WriteOff}): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const date = formatNearDate(formatter, writeOff.date, useToday());
  const remove = useInvoiceAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this write-off?',
      message: `${formatter.formatMoney(writeOff.amount)} will be owed to you again.`,
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeWriteOff(database, writeOff.id);
      showToast('Write-off removed');
    }
  });
  return (
    <ListRow
      title="Written off"
      subtitle={`${date} · ${writeOff.reason === 'bankFee' ? 'Bank fee' : 'Bad debt'}`}
      leading={<IconAvatar icon="cash-remove" color={PALETTE.grey} />}
      trailing={<MoneyText amount={writeOff.amount} />}
      onPress={remove.run}
    />
  );
}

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
