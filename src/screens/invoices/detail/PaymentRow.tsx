import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {IconAvatar} from '../../../components/Avatar';
import {useConfirmation} from '../../../components/ConfirmDialog';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import {isTransactionRemovedWith, removePayment} from '../../../services/invoices/payments';
import type {Payment, Transaction} from '../../../types';
import {PALETTE} from '../../../utils/palette';
import {useInvoiceAction} from '../useInvoiceAction';
import {formatNearDate} from '../wording';

export function PaymentRow({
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
