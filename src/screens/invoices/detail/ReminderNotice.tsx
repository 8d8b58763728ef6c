import {ReactNode} from 'react';
import {Notice} from '../../../components/Notice';
import {useFormatter} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import {getReminderBlockEnd} from '../../../services/invoices/shareDocument';
import type {SalesDocument} from '../../../types/invoices';
import {getLocalDate} from '../../../utils/dates';
import {formatNearDate} from '../wording';

export function ReminderNotice(props: {invoice: SalesDocument; onRetract: () => void}): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const {lastReminderAt} = props.invoice;
  if (lastReminderAt === null) {
    return null;
  }
  const date = getLocalDate(new Date(lastReminderAt));
  const blockEnd = getReminderBlockEnd(props.invoice, today);
  const when = date === today ? 'today' : `on ${formatNearDate(formatter, date, today)}`;
  const next =
    blockEnd && ` You can remind again on ${formatNearDate(formatter, blockEnd, today)}.`;
  return (
    <Notice
      icon="bell-check-outline"
      text={`Reminded ${when}.${next ?? ''}`}
      action={date === today ? {title: 'I didn’t send it', onPress: props.onRetract} : undefined}
    />
  );
}
