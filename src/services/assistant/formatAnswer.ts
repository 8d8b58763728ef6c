import {DateRange, getMonthRange} from '../../utils/dates';
import type {Formatter} from '../../utils/formatter';
import {formatCount} from '../../utils/text';
import {Figure, Reply, TextPart, UNVERIFIED_TEXT, listCitedFigures} from './answer';

export function formatFigureValue({source, value}: Figure, formatter: Formatter): string {
  if (source.kind === 'entryCount' || source.kind === 'openInvoiceCount') {
    return value.toLocaleString('en');
  }
  return source.kind === 'percentage' ? `${value}%` : formatter.formatMoney(value);
}

function formatRange({from, to}: Partial<DateRange>, formatter: Formatter): string {
  if (from !== undefined && to !== undefined) {
    return formatter.formatDateRange({from, to});
  }
  return to === undefined ? 'All time' : `Up to ${formatter.formatDate(to)}`;
}

/** Returns a period with its preposition: "in March 2027", "on 3 Mar 2027". */
function formatPeriodPhrase({from, to}: Partial<DateRange>, formatter: Formatter): string {
  if (to === undefined) {
    return 'since your books began';
  }
  if (from === undefined || from === to) {
    return `${from === undefined ? 'up to' : 'on'} ${formatter.formatDate(to)}`;
  }
  const isWholeMonths = from === getMonthRange(from).from && to === getMonthRange(to).to;
  return `${isWholeMonths ? 'in' : 'over'} ${formatter.formatDateRange({from, to})}`;
}

export function formatTextPart(part: TextPart, formatter: Formatter): string {
  switch (part.kind) {
    case 'figure':
      return formatFigureValue(part.figure, formatter);
    case 'period':
      return formatPeriodPhrase(part.range, formatter);
    default:
      return part.text;
  }
}

export function formatText(parts: TextPart[], formatter: Formatter): string {
  return parts.map(part => formatTextPart(part, formatter)).join('');
}

/** Returns the line under a figure's label: "March 2027 · 9 entries". */
export function formatFigureDetail(
  {range, source, entryCount}: Figure,
  formatter: Formatter,
): string {
  if (source.kind === 'openInvoices' || source.kind === 'openInvoiceCount') {
    return range.to === undefined
      ? formatCount(source.invoiceIds.length, 'invoice')
      : `Due ${formatter.formatDate(range.to)}`;
  }
  const details = [formatRange(range, formatter)];
  if (source.kind === 'average') {
    details.push(formatCount(source.divisor, source.unit));
  } else if (entryCount !== undefined && !(entryCount === 1 && range.from === range.to)) {
    details.push(formatCount(entryCount, 'entry', 'entries'));
  }
  return details.join(' · ');
}

/** Returns -1 for a figure that states money out as a positive amount, and otherwise 1. */
function getMoneyInSign({source}: Figure): number {
  if (source.kind === 'postings') {
    // Money in is a debit of its account, and a credit in every other ledger.
    return source.filter.ledgers?.includes('account') ? source.sign : -source.sign;
  }
  const [operand] = 'operands' in source && source.kind !== 'percentage' ? source.operands : [];
  return operand ? getMoneyInSign(operand) : 1;
}

export interface ReplySummary {
  status: Reply['status'];
  text: string;
  /** Money in is positive and money out negative, although a sentence states spending unsigned. */
  figures: {label: string; value: number}[];
}

/** Returns `reply` as plain text and values. */
export function summariseReply(reply: Reply, formatter: Formatter): ReplySummary {
  const {status} = reply;
  if (status === 'answered') {
    const {text, notes} = reply.answer;
    return {
      status,
      text: [text, ...notes].map(parts => formatText(parts, formatter)).join(' '),
      figures: listCitedFigures(reply.answer).map(figure => ({
        label: `${figure.label} (${formatFigureDetail(figure, formatter)})`,
        // Adding 0 turns -0 into 0.
        value: getMoneyInSign(figure) * figure.value + 0,
      })),
    };
  }
  const lines =
    status === 'unsupported'
      ? [reply.text, ...reply.prompts.map(({label}) => label)]
      : [UNVERIFIED_TEXT];
  return {status, text: lines.join('\n'), figures: []};
}
