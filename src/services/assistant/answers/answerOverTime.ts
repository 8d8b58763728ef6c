// Averages and month-by-month figures.
import {groupBy, sumBy} from '../../../utils/collections';
import {
  DateRange,
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  listMonths,
} from '../../../utils/dates';
import {findLedgerRange, sumPostingsByMonth} from '../../ledger/ledgerTotals';
import type {Answer, Figure} from '../answer';
import {countMonths} from '../parsing/relativeRanges';
import type {AverageUnit} from '../query';
import {countEntries, getEntryNoun} from './answerEntries';
import {listOtherReadings} from './answerTotal';
import {citeName, citePeriod, compose} from './compose';
import {createAverage} from './derivedFigures';
import {
  AnswerContext,
  Scope,
  createScopeFigure,
  createSource,
  describeTotal,
  getScope,
  getScopeLabel,
  sumScope,
} from './scope';

type TimeUnit = Exclude<AverageUnit, 'entry'>;

const DEFAULT_MONTH_COUNT = 12;
const MAX_CHART_MONTH_COUNT = 24;
const RANKED_MONTH_COUNT = 3;

/** Returns the whole months from the first entry of the books to today. */
async function getBooksRange({session}: AnswerContext): Promise<DateRange> {
  const {today} = session;
  const firstDate = (await findLedgerRange(session))?.from ?? today;
  return {
    from: getMonthRange(firstDate < today ? firstDate : today).from,
    to: getMonthRange(today).to,
  };
}

/** Returns the part of `range` that lies within `bounds`, or null when no part does. */
function clipRange({from = '', to = '9999'}: Scope['range'], bounds: DateRange): DateRange | null {
  const range = {
    from: from > bounds.from ? from : bounds.from,
    to: to < bounds.to ? to : bounds.to,
  };
  return range.from <= range.to ? range : null;
}

/** Returns the year that ends on `to`, or as much of it as the books cover. */
function getRecentRange(to: string, booksRange: DateRange): DateRange {
  const from = addMonths(addDays(to, 1), -DEFAULT_MONTH_COUNT);
  return clipRange({from, to}, booksRange) ?? booksRange;
}

function countUnits(range: DateRange, unit: TimeUnit): number {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const monthCount = countMonths(range);
  const counts = {
    day: dayCount,
    week: Math.round(dayCount / 7),
    month: monthCount,
    quarter: Math.ceil(monthCount / 3),
    year: Math.ceil(monthCount / 12),
  };
  return Math.max(1, counts[unit]);
}

async function calculateEntryAverage(context: AnswerContext, scope: Scope): Promise<Figure> {
  const count = await countEntries(context, scope);
  const total = await sumScope(context, scope);
  return createAverage(total, Math.max(1, count.value), getEntryNoun(scope.measure));
}

export async function answerAverage(context: AnswerContext): Promise<Answer> {
  const {query, session} = context;
  const unit = query.averageUnit ?? 'month';
  const booksRange = await getBooksRange(context);
  const lastMonthEnd = addDays(getMonthRange(session.today).from, -1);
  const scope = getScope(context, unit === 'entry' ? {} : getRecentRange(lastMonthEnd, booksRange));

  async function calculateAverage(period: Scope['range']): Promise<Figure> {
    if (unit === 'entry') {
      return calculateEntryAverage(context, {...scope, range: period});
    }
    // Time that has not passed yet does not count.
    const bounds = {from: period.from ?? booksRange.from, to: session.today};
    const range = clipRange(period, bounds) ?? bounds;
    return createAverage(await sumScope(context, {...scope, range}), countUnits(range, unit), unit);
  }

  const average = await calculateAverage(scope.range);
  const averagedScope = {...scope, range: average.range};
  // "My average spend at Shell" can also mean each time.
  const isOpenQuestion = query.averageUnit === null && scope.subject !== undefined;
  const amount = compose`an average of ${average} per ${unit === 'entry' ? getEntryNoun(scope.measure) : unit}`;
  return {
    text: compose`${describeTotal(context, averagedScope, amount)}.`,
    figures: [
      average,
      await sumScope(context, averagedScope),
      ...(isOpenQuestion ? [await calculateEntryAverage(context, averagedScope)] : []),
      ...(await listOtherReadings(context, average, calculateAverage)),
    ],
    notes: [],
  };
}

async function listMonthFigures(
  context: AnswerContext,
  scope: Scope,
  range: DateRange,
): Promise<Figure[]> {
  const {filter} = createSource(context, {...scope, range});
  const totalsByMonth = groupBy(
    await sumPostingsByMonth(context.session, filter),
    ({month}) => month,
  );
  return listMonths(range).map(month => {
    const monthRange = clipRange(getMonthRange(`${month}-01`), range) ?? range;
    const debitSum = sumBy(totalsByMonth.get(month) ?? [], total => total.amount);
    return createScopeFigure(context, {...scope, range: monthRange}, debitSum);
  });
}

export async function answerTrend(context: AnswerContext): Promise<Answer> {
  const {query, session} = context;
  const booksRange = await getBooksRange(context);
  const scope = getScope(
    context,
    query.order ? booksRange : getRecentRange(booksRange.to, booksRange),
  );
  const range = clipRange(scope.range, booksRange);
  const total = await sumScope(context, {...scope, range: range ?? scope.range});
  if (range === null || listMonths(range).length === 1) {
    return {text: compose`${describeTotal(context, scope, total)}.`, figures: [total], notes: []};
  }
  const months = await listMonthFigures(context, scope, range);
  const chartMonths = months.slice(-MAX_CHART_MONTH_COUNT);
  const isLowest = query.order === 'smallest';
  // A month that is still running would nearly always be the lowest.
  const finishedMonths = months.filter(month => (month.range.to ?? '') < session.today);
  const rankedMonths = [...(isLowest && finishedMonths.length > 0 ? finishedMonths : months)].sort(
    (left, right) => (isLowest ? left.value - right.value : right.value - left.value),
  );
  const [peak = total] = rankedMonths;
  const peakText = compose`${isLowest ? 'lowest' : 'highest'} ${citePeriod(peak.range)}, at ${peak}`;
  return {
    text: query.order
      ? compose`${citeName(getScopeLabel(context, scope))} ${citePeriod(range)} was ${peakText}.`
      : compose`${describeTotal(context, {...scope, range}, total)}. It was ${peakText}.`,
    figures: query.order ? rankedMonths.slice(0, RANKED_MONTH_COUNT) : chartMonths,
    chart: {kind: 'months', figures: chartMonths},
    notes: [],
  };
}
