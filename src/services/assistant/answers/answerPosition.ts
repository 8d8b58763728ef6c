// Figures at a date: account balances and what customers owe.
import {groupBy, sumBy} from '../../../utils/collections';
import {IsoDate, addDays} from '../../../utils/dates';
import {OpenInvoice, listOpenInvoices} from '../../invoices/receivables';
import {getAccountBalances} from '../../ledger/ledgerTotals';
import type {PostingFilter} from '../../ledger/postingFilter';
import type {Answer, Figure, TextPart} from '../answer';
import {citeName, citePeriod, compose, joinPhrases} from './compose';
import {createTotal} from './derivedFigures';
import type {AnswerContext} from './scope';

const RECEIVABLE_ROW_COUNT = 8;

/** Returns the end of the query's period, or today when that is earlier. */
export function getAsOf({query, session}: AnswerContext): IsoDate {
  const to = query.periods[0]?.range.to ?? session.today;
  return to < session.today ? to : session.today;
}

function citeDate(date: IsoDate): TextPart[] {
  return citePeriod({from: date, to: date});
}

export async function answerBalance(context: AnswerContext): Promise<Answer> {
  const {session, reference, query} = context;
  const to = getAsOf(context);
  const balances = await getAccountBalances(session, to);
  const figures = [...reference.accounts.values()]
    .filter(({id, archived}) =>
      query.accountIds.length > 0 ? query.accountIds.includes(id) : !archived || balances.get(id),
    )
    .map(({id, name}): Figure => {
      const filter: PostingFilter = {basis: 'cash', ledgers: ['account'], accountIds: [id], to};
      return {
        label: name,
        range: {to},
        value: balances.get(id) ?? 0,
        source: {kind: 'postings', filter, sign: 1},
      };
    });
  const [first] = figures;
  const text =
    first && figures.length === 1
      ? compose`The balance of ${citeName(first.label)} was ${first} ${citeDate(to)}.`
      : compose`Your accounts came to ${createTotal('All accounts', figures)} ${citeDate(to)}.`;
  return {text, figures, notes: [compose`From the transactions in your books, not from the bank.`]};
}

/** The range of a single invoice ends on its due date. */
function sumInvoices(label: string, invoices: OpenInvoice[], asOf: IsoDate): Figure {
  return {
    label,
    range: invoices.length === 1 ? {to: invoices[0]?.dueDate} : {},
    value: sumBy(invoices, invoice => invoice.outstanding),
    source: {kind: 'openInvoices', asOf, invoiceIds: invoices.map(invoice => invoice.invoiceId)},
  };
}

function sumByCustomer(invoices: OpenInvoice[], asOf: IsoDate): Figure[] {
  return [...groupBy(invoices, invoice => invoice.customerId).values()].map(members =>
    sumInvoices(members[0]?.customerName ?? '', members, asOf),
  );
}

/** `invoices` come in order of due date, which is the order 'oldest'. */
function listReceivableRows(
  {query}: AnswerContext,
  invoices: OpenInvoice[],
  asOf: IsoDate,
): Figure[] {
  const isByInvoice = query.grouping === null || query.subjects.length === 1;
  const rows = isByInvoice
    ? invoices.map(invoice =>
        sumInvoices(`${invoice.customerName}, ${invoice.number}`, [invoice], asOf),
      )
    : sumByCustomer(invoices, asOf);
  const sign = {oldest: 0, largest: 1, smallest: -1}[
    query.order ?? (isByInvoice ? 'oldest' : 'largest')
  ];
  return rows
    .sort((left, right) => sign * (right.value - left.value))
    .slice(0, query.limit ?? RECEIVABLE_ROW_COUNT);
}

function describeDebt({query, session}: AnswerContext, total: Figure, asOf: IsoDate): TextPart[] {
  const names = query.subjects.map(subject => citeName(subject.name));
  const debtor = names.length > 0 ? joinPhrases(names) : compose`Customers`;
  if (asOf < session.today) {
    return compose`${debtor} owed you ${total} ${citeDate(asOf)}`;
  }
  return compose`${debtor} ${names.length === 1 ? 'owes' : 'owe'} you ${total}`;
}

function describeLateness(lateInvoices: OpenInvoice[], asOf: IsoDate): TextPart[] {
  const [first, ...others] = sumByCustomer(lateInvoices, asOf);
  if (first === undefined) {
    return compose` None of it is overdue.`;
  }
  return others.length === 0
    ? compose` ${citeName(first.label)} is late with ${first}.`
    : compose` Of that, ${sumInvoices('Overdue', lateInvoices, asOf)} is overdue.`;
}

function describeCount(invoices: OpenInvoice[], asOf: IsoDate): TextPart[] {
  const invoiceIds = invoices.map(invoice => invoice.invoiceId);
  const count: Figure = {
    label: 'Number of invoices',
    range: {},
    value: invoices.length,
    source: {kind: 'openInvoiceCount', asOf, invoiceIds},
  };
  return compose`I count ${count} ${count.value === 1 ? 'invoice' : 'invoices'}. `;
}

export async function answerReceivables(context: AnswerContext): Promise<Answer> {
  const {subjects, minDaysLate, order, showsCount} = context.query;
  const asOf = getAsOf(context);
  const customerIds = subjects.flatMap(subject => subject.customerIds ?? []);
  const openInvoices = (await listOpenInvoices(context.session, asOf)).filter(
    invoice => subjects.length === 0 || customerIds.includes(invoice.customerId),
  );
  const lastDueDate = addDays(asOf, -(minDaysLate ?? 1));
  const lateInvoices = openInvoices.filter(invoice => invoice.dueDate <= lastDueDate);
  const isLateOnly = minDaysLate !== null;
  const invoices = isLateOnly ? lateInvoices : openInvoices;
  const total = sumInvoices(isLateOnly ? 'Overdue' : 'Still to pay', invoices, asOf);
  const rows = listReceivableRows(context, invoices, asOf);
  const [first] = rows;
  const lateText =
    minDaysLate === 1
      ? compose` on overdue invoices`
      : compose` on invoices due ${citePeriod({to: lastDueDate})}`;
  const text = [
    showsCount ? describeCount(invoices, asOf) : [],
    order && first ? compose`The ${order} debt is ${first}, from ${citeName(first.label)}. ` : [],
    compose`${describeDebt(context, total, asOf)}${isLateOnly ? lateText : []}.`,
    !isLateOnly && first ? describeLateness(lateInvoices, asOf) : [],
  ].flat();
  return {
    text,
    figures: rows,
    notes: [compose`Unpaid invoices ${citeDate(asOf)}, including any tax.`],
  };
}
