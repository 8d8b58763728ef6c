import type {ReactNode} from 'react';
import {IconAvatar} from '../../../components/Avatar';
import {useConfirmation} from '../../../components/ConfirmDialog';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import {removeWriteOff} from '../../../services/invoices/writeOffs';
import type {WriteOff} from '../../../types/invoices';
import {PALETTE} from '../../../utils/palette';
import {useInvoiceAction} from '../useInvoiceAction';
import {formatNearDate} from '../wording';

export function WriteOffRow({writeOff}: {writeOff: WriteOff}): ReactNode {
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
