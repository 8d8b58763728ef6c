import {useFormatter} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import type {InboxSummary} from '../../services/inbox/inboxSummary';

/** Returns the name of the month that `summary` reports, with its year unless that is the current one. */
export function useMonthName(summary: InboxSummary | undefined): string {
  const {formatDate} = useFormatter();
  const today = useToday();
  const month = summary?.months.at(-1)?.month;
  const date = month ? `${month}-01` : today;
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear');
}
