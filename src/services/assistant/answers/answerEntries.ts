// Questions about single entries: the largest, the latest and how many.
import {SQL, sql} from 'drizzle-orm';
import {selectRows} from '../../../database/bulk';
import {postings} from '../../../database/schema';
import type {Posting} from '../../../types';
import {listLedgerEntries} from '../../ledger/ledgerEntries';
import {sumPostings} from '../../ledger/ledgerTotals';
import {PostingFilter, createPostingCondition} from '../../ledger/postingFilter';
import {getTaxName} from '../../setup/countryDefaults';
import type {Answer, Figure, Source, TextPart} from '../answer';
import type {Measure} from '../query';
import {listOtherReadings} from './answerTotal';
import {citeName, citePeriod, compose} from './compose';
import {listTopFigures} from './groupFigures';
import {
  AnswerContext,
  Scope,
  createSource,
  describeSubject,
  getScope,
  hasSeparateTax,
  sumScope,
} from './scope';

export type EntryKey = Pick<Posting, 'source' | 'sourceId' | 'date' | 'invoiceId'>;
type CountSource = Extract<Source, {kind: 'entryCount'}>;

const LARGEST_ROW_COUNT = 5;
const LATEST_ROW_COUNT = 3;
const AMOUNT = sql<number>`sum(${postings.amount})`;
const ENTRY_NOUNS: Partial<Record<Measure, string>> = {
  spending: 'payment',
  income: 'deposit',
  invoiced: 'invoice',
};

export function getEntryNoun(measure: Measure): string {
  return ENTRY_NOUNS[measure] ?? 'transaction';
}

/** Selects the payments, deposits or invoices of `scope`, without refunds and credit notes. */
function createCountSource(context: AnswerContext, scope: Scope): CountSource {
  const {filter, sign} = createSource(context, scope);
  const isInvoiced = scope.measure === 'invoiced';
  return {
    kind: 'entryCount',
    filter: {...filter, sources: isInvoiced ? ['invoice'] : ['transaction', 'payment', 'invoice']},
    sign: scope.measure === 'activity' ? null : sign,
  };
}

function groupEntries({filter, sign}: CountSource): SQL {
  return sql`${postings} where ${createPostingCondition(filter)}
    group by ${postings.date}, ${postings.sourceId}, ${postings.source}
    having ${sign === null ? sql`true` : sql`${sign} * ${AMOUNT} > 0`}`;
}

export async function countEntries(context: AnswerContext, scope: Scope): Promise<Figure> {
  const source = createCountSource(context, scope);
  const [value] = await context.session.db.get<[number]>(
    sql`select count(*) from (select 1 from ${groupEntries(source)})`,
  );
  return {label: `Number of ${getEntryNoun(scope.measure)}s`, range: scope.range, value, source};
}

/** Returns one entry's part of `scope`, as a positive figure labelled with its payee or customer. */
export async function createEntryFigure(
  context: AnswerContext,
  scope: Scope,
  {source, sourceId, date, invoiceId}: EntryKey,
): Promise<Figure> {
  const range = {from: date, to: date};
  const filter: PostingFilter = {
    ...createSource(context, {...scope, range}).filter,
    ...(invoiceId === null
      ? {transactionIds: [sourceId]}
      : {invoiceIds: [invoiceId], sources: [source]}),
  };
  const [entry] = await listLedgerEntries(context.session, filter, {limit: 1});
  const debitSum = await sumPostings(context.session, filter);
  const sign = debitSum < 0 ? -1 : 1;
  return {
    label: entry?.name ?? '',
    range,
    value: sign * debitSum,
    source: {kind: 'postings', filter, sign},
  };
}

/** Lists the first entries in `order`, and then the very first again without its tax. */
async function listEntryFigures(
  context: AnswerContext,
  scope: Scope,
  order: SQL,
  rowCount: number,
): Promise<Figure[]> {
  const {source, sourceId, date, invoiceId} = postings;
  const keys = await selectRows(
    context.session,
    {source, sourceId, date, invoiceId},
    sql`${groupEntries(createCountSource(context, scope))}
      order by ${order} limit ${context.query.limit ?? rowCount}`,
  );
  const figures = await Promise.all(keys.map(key => createEntryFigure(context, scope, key)));
  const [firstKey] = keys;
  if (firstKey === undefined || !scope.includesTax || !hasSeparateTax(context, scope.measure)) {
    return figures;
  }
  const net = await createEntryFigure(context, {...scope, includesTax: false}, firstKey);
  const label = `${net.label}, before ${getTaxName(context.reference.business.country)}`;
  return net.value === figures[0]?.value ? figures : [...figures, {...net, label}];
}

/** Returns "Your largest payment in March 2027 was £240.00 to Quayside Tyres on 8 Mar 2027." */
function describeEntry(
  adjective: string,
  {measure, subject, range}: Scope,
  figure: Figure,
): TextPart[] {
  const isDebit = figure.source.kind === 'postings' && figure.source.sign === 1;
  const preposition = measure === 'income' || (measure === 'activity' && isDebit) ? 'from' : 'to';
  const category = subject?.categoryIds ? compose` for ${citeName(subject.name)}` : [];
  const opening = compose`Your ${adjective} ${getEntryNoun(measure)}${category} ${citePeriod(range)}`;
  return compose`${opening} was ${figure} ${preposition} ${citeName(figure.label)} ${citePeriod(figure.range)}.`;
}

async function answerNoEntries(context: AnswerContext, scope: Scope): Promise<Answer> {
  return {
    text: compose`I found no ${getEntryNoun(scope.measure)}s${describeSubject(scope)} ${citePeriod(scope.range)}.`,
    figures: [await sumScope(context, scope)],
    notes: [],
  };
}

export async function answerLargest(context: AnswerContext): Promise<Answer> {
  const scope = getScope(context);
  const isSmallest = context.query.order === 'smallest';
  const order = sql`abs(${AMOUNT}) ${sql.raw(isSmallest ? 'asc' : 'desc')}`;
  const figures = await listEntryFigures(context, scope, order, LARGEST_ROW_COUNT);
  const [first] = figures;
  if (first === undefined) {
    return answerNoEntries(context, scope);
  }
  // "My biggest expense" can also mean a category.
  const isOpenQuestion = scope.measure === 'spending' && !scope.subject && !isSmallest;
  const [category] = isOpenQuestion
    ? await listTopFigures(context, {...scope, includesTax: false}, 'category', 1)
    : [];
  const beforeTax = hasSeparateTax(context, scope.measure) ? ' before tax' : '';
  const categoryText = category
    ? compose` Your biggest category was ${citeName(category.label)}, with ${category}${beforeTax}.`
    : [];
  const entryText = describeEntry(isSmallest ? 'smallest' : 'largest', scope, first);
  return {text: [...entryText, ...categoryText], figures, notes: []};
}

export async function answerLatest(context: AnswerContext): Promise<Answer> {
  const scope = getScope(context, {to: context.session.today});
  const order = sql`${postings.date} desc, ${postings.sourceId} desc`;
  const figures = await listEntryFigures(context, scope, order, LATEST_ROW_COUNT);
  const [first] = figures;
  return first
    ? {text: describeEntry('latest', scope, first), figures, notes: []}
    : answerNoEntries(context, scope);
}

export async function answerCount(context: AnswerContext): Promise<Answer> {
  const scope = getScope(context);
  const count = await countEntries(context, scope);
  const noun = getEntryNoun(scope.measure) + (count.value === 1 ? '' : 's');
  const totals = scope.measure === 'activity' ? [] : [await sumScope(context, scope)];
  const otherReadings = await listOtherReadings(context, count, range =>
    countEntries(context, {...scope, range}),
  );
  return {
    text: compose`I count ${count} ${noun}${describeSubject(scope)} ${citePeriod(scope.range)}.`,
    figures: [count, ...totals, ...otherReadings],
    notes: [],
  };
}
