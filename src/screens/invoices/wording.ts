// The user's words for the states and dates of sales documents.
import type {DocumentListItem} from '../../services/invoices/documentLists';
import {getOutstanding, isOverdue} from '../../services/invoices/outstanding';
import type {Tone} from '../../theme';
import type {Schedule} from '../../types/invoices';
import {IsoDate, countDaysBetween} from '../../utils/dates';
import type {Formatter} from '../../utils/formatter';
import {formatCount} from '../../utils/text';

type DocumentState = Omit<DocumentListItem, 'customerName' | 'schedule'> &
  Partial<Pick<DocumentListItem, 'schedule'>>;

interface StatusLabel {
  label: string;
  tone: Tone;
}

export const FREQUENCY_LABELS: Record<Schedule['frequency'], string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
};

export function formatTerms(dayCount: number): string {
  return dayCount === 0 ? 'On receipt' : formatCount(dayCount, 'day');
}

/** Omits the year of a date in the current year. No-break spaces keep the date on one line. */
export function formatNearDate(formatter: Formatter, date: IsoDate, today: IsoDate): string {
  const style = date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium';
  return formatter.formatDate(date, style).replaceAll(' ', '\u00a0');
}

function getInvoiceStatus(invoice: DocumentState, today: IsoDate): StatusLabel {
  const outstanding = getOutstanding(invoice);
  if (outstanding < 0) {
    return {label: 'Refund due', tone: 'warning'};
  }
  if (outstanding > 0 && invoice.paid > 0) {
    return {label: 'Part paid', tone: 'warning'};
  }
  if (outstanding > 0) {
    return isOverdue(invoice, today)
      ? {label: 'Overdue', tone: 'error'}
      : {label: 'Sent', tone: 'accent'};
  }
  if (invoice.paid > invoice.writtenOff) {
    return {label: 'Paid', tone: 'success'};
  }
  return {label: invoice.writtenOff > 0 ? 'Written off' : 'Credited', tone: 'neutral'};
}

function getQuoteStatus({quoteOutcome, dueDate}: DocumentState, today: IsoDate): StatusLabel {
  if (quoteOutcome !== null) {
    return quoteOutcome === 'accepted'
      ? {label: 'Accepted', tone: 'success'}
      : {label: 'Declined', tone: 'neutral'};
  }
  return dueDate < today ? {label: 'Expired', tone: 'warning'} : {label: 'Sent', tone: 'accent'};
}

function hasEnded({schedule, issueDate}: DocumentState): boolean {
  return issueDate > (schedule?.endDate ?? issueDate);
}

export function getStatusLabel(item: DocumentState, today: IsoDate): StatusLabel {
  if (item.kind === 'repeating') {
    return item.schedule?.isActive && !hasEnded(item)
      ? {label: 'Active', tone: 'success'}
      : {label: hasEnded(item) ? 'Ended' : 'Paused', tone: 'neutral'};
  }
  if (item.status === 'draft' || item.status === 'void') {
    return {label: item.status === 'draft' ? 'Draft' : 'Void', tone: 'neutral'};
  }
  if (item.kind === 'creditNote') {
    return {label: 'Credit', tone: 'accent'};
  }
  return item.kind === 'quote' ? getQuoteStatus(item, today) : getInvoiceStatus(item, today);
}

export function describeDueDate(dueDate: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return `${formatCount(-dayCount, 'day')} late`;
  }
  return dayCount === 0 ? 'due today' : `due in ${formatCount(dayCount, 'day')}`;
}

/** Returns the date that matters in a list. */
export function describeTiming(item: DocumentState, formatter: Formatter, today: IsoDate): string {
  const issueDate = formatNearDate(formatter, item.issueDate, today);
  if (item.schedule) {
    const frequency = FREQUENCY_LABELS[item.schedule.frequency];
    return item.schedule.isActive && !hasEnded(item)
      ? `${frequency} · next ${issueDate}`
      : frequency;
  }
  const isOpen = item.kind === 'invoice' && getOutstanding(item) > 0;
  return isOpen ? describeDueDate(item.dueDate, today) : issueDate;
}
