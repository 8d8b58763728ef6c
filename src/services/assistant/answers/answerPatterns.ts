// Recurring charges with their price rises, and unusually large payments.
import {sql} from 'drizzle-orm';
import {selectRows} from '../../../database/bulk';
import {postings} from '../../../database/schema';
import {groupBy} from '../../../utils/collections';
import {addDays, addMonths} from '../../../utils/dates';
import {PostingFilter, createPostingCondition} from '../../ledger/postingFilter';
import type {Answer, Figure, TextPart} from '../answer';
import {EntryKey, createEntryFigure} from './answerEntries';
import {getAsOf} from './answerPosition';
import {citeName, citePeriod, compose, joinPhrases} from './compose';
import {createDifference, createTotal} from './derivedFigures';
import {Charge, RecurringCharge, findRecurringCharges} from './findRecurringCharges';
import {AnswerContext, Scope, createSource, describeSubject, getScope, sumScope} from './scope';

const MAX_ROW_COUNT = 12;
const NAMED_RISE_COUNT = 3;
const RECENT_DAY_COUNT = 90;
const UNUSUAL_ROW_COUNT = 5;
/** An unusual payment is this many times the average of the category's others in a year. */
const AVERAGE_FACTOR = 3;
/** It is also this many times the category's third largest, so a large monthly bill is not unusual. */
const THIRD_LARGEST_FACTOR = 1.5;

function createChargeFigure(label: string, {transactionId, date, amount}: Charge): Figure {
  const range = {from: date, to: date};
  const filter: PostingFilter = {
    basis: 'cash',
    ledgers: ['account'],
    ...range,
    transactionIds: [transactionId],
  };
  return {label, range, value: amount, source: {kind: 'postings', filter, sign: -1}};
}

function listPriceRises(
  charges: RecurringCharge[],
  from: string,
): {row: Figure; text: TextPart[]}[] {
  return charges.flatMap(({name, priceChange}) => {
    if (
      !priceChange ||
      priceChange.after.amount < priceChange.before.amount ||
      priceChange.after.date < from
    ) {
      return [];
    }
    const before = createChargeFigure(name, priceChange.before);
    const after = createChargeFigure(name, priceChange.after);
    const text = compose`${citeName(name)} went up from ${before} to ${after} ${citePeriod(after.range)}`;
    return [{row: createDifference(`Rise in ${name}`, after, before), text}];
  });
}

function listCategoryIds({reference, query}: AnswerContext, {subject}: Scope): (number | null)[] {
  const excludedIds = query.excludedSubjects.flatMap(excluded => excluded.categoryIds ?? []);
  const expenseIds = [...reference.categories.values()].flatMap(({id, type}) =>
    type === 'expense' ? [id] : [],
  );
  return subject?.categoryIds ?? [null, ...expenseIds].filter(id => !excludedIds.includes(id));
}

export async function answerRecurring(context: AnswerContext): Promise<Answer> {
  const scope = getScope(context);
  const asOf = getAsOf(context);
  const charges = await findRecurringCharges(context.session, asOf, {
    categoryIds: listCategoryIds(context, scope),
    normPayees: scope.subject?.normPayees,
  });
  const range = {from: scope.range.from ?? addDays(addMonths(asOf, -12), 1), to: asOf};
  const rises = listPriceRises(charges, range.from).slice(0, MAX_ROW_COUNT);
  const risesText = joinPhrases(rises.slice(0, NAMED_RISE_COUNT).map(rise => rise.text));
  const subjectText = describeSubject(scope);
  const notes = [compose`Steady amounts paid at regular intervals, including any tax.`];
  if (context.query.showsPriceChanges) {
    const noRisesText = compose`No recurring charge${subjectText} went up ${citePeriod(range)}.`;
    return {
      text: rises.length > 0 ? compose`${risesText}.` : noRisesText,
      figures: rises.map(rise => rise.row),
      notes,
    };
  }
  if (charges.length === 0) {
    return {
      text: compose`I found no recurring charges${subjectText} ${citePeriod({to: asOf})}.`,
      figures: [],
      notes,
    };
  }
  const createRow = ({name, cadence, latest}: RecurringCharge): Figure =>
    createChargeFigure(`${name}, ${cadence}`, latest);
  const totals = [...groupBy(charges, charge => charge.cadence)].map(
    ([cadence, members]) =>
      compose`${createTotal(`Charged ${cadence}`, members.map(createRow))} ${cadence}`,
  );
  const closing = rises.length > 0 ? compose` ${risesText}.` : [];
  return {
    text: compose`Your recurring charges${subjectText} come to ${joinPhrases(totals)}.${closing}`,
    figures: charges.slice(0, MAX_ROW_COUNT).map(createRow),
    notes,
  };
}

async function listUnusualEntries(context: AnswerContext, scope: Scope): Promise<EntryKey[]> {
  const {from, to = context.session.today} = scope.range;
  const yearStart = addMonths(to, -12);
  const historyRange = {from: from && from > yearStart ? yearStart : from, to};
  const {filter} = createSource(context, {...scope, range: historyRange, includesTax: false});
  const condition = createPostingCondition({...filter, sources: ['transaction']});
  const rows = await selectRows(
    context.session,
    {sourceId: sql<number>`source_id`, date: sql<string>`date`},
    sql`(select source_id, date, amount, count(*) over category as entry_count,
        sum(amount) over category as total, nth_value(amount, 3) over category as third_largest
      from ${postings} where ${condition} and amount > 0
      window category as (partition by category_id order by amount desc
        rows between unbounded preceding and unbounded following))
      where date >= ${from ?? ''} and entry_count > 3
        and amount * (entry_count - 1) >= ${AVERAGE_FACTOR} * (total - amount)
        and amount >= ${THIRD_LARGEST_FACTOR} * third_largest
      order by amount desc limit ${UNUSUAL_ROW_COUNT}`,
  );
  return rows.map(row => ({...row, source: 'transaction', invoiceId: null}));
}

export async function answerUnusual(context: AnswerContext): Promise<Answer> {
  const {today} = context.session;
  const scope = getScope(context, {from: addDays(today, 1 - RECENT_DAY_COUNT), to: today});
  const period = citePeriod(scope.range);
  const keys = await listUnusualEntries(context, scope);
  const figures = await Promise.all(keys.map(key => createEntryFigure(context, scope, key)));
  const [first] = figures;
  const notes = [compose`A payment stands out when it is far above the others in its category.`];
  if (first === undefined) {
    const total = await sumScope(context, scope);
    return {
      text: compose`Nothing stands out in the ${total} that you spent${describeSubject(scope)} ${period}.`,
      figures: [total],
      notes,
    };
  }
  const opening =
    figures.length > 1
      ? compose`Some payments stand out ${period}. The largest is`
      : compose`One payment stands out ${period}:`;
  return {
    text: compose`${opening} ${first} to ${citeName(first.label)} ${citePeriod(first.range)}.`,
    figures,
    notes,
  };
}
