// Turns the periods that a question mentions into the periods of its query.
import {DateRange, countDaysBetween, getPreviousRange} from '../../../utils/dates';
import type {QueryIntent} from '../intents';
import type {Period} from '../query';
import {DeclinedError} from './declinedError';
import type {PeriodMention} from './parsePeriod';
import {Calendar, getUnitTerm} from './calendar';
import {UNIT_MONTHS, getCurrentRange, isClosedRange, shiftRange} from './relativeRanges';
import {Token, collectCues, hasCue} from './tokens';

type RelativeMention = Extract<PeriodMention, {unit: string}>;

const TOTAL_INTENTS: QueryIntent[] = ['spending', 'income', 'profit'];
const MAX_PART_YEAR_DAYS = 190;

function getDefaultBase({unit}: RelativeMention, calendar: Calendar): DateRange | undefined {
  const isToDate = unit === 'time' || unit === 'point' || unit === 'period';
  const range = getUnitTerm(isToDate ? 'year' : unit.replace('one', 'month'), 0, calendar)?.range;
  return range && isToDate ? {from: range.from, to: calendar.today} : range;
}

function resolveRelative({kind, unit}: RelativeMention, base: DateRange): Period {
  const monthCount = kind === 'yearEarlier' ? 12 : UNIT_MONTHS[unit];
  return {range: monthCount ? shiftRange(base, -monthCount) : getPreviousRange(base)};
}

function listAbsolutePeriods(mention: PeriodMention, isComparison: boolean): Period[] {
  if (mention.kind === 'pair') {
    return mention.ends;
  }
  if (mention.kind === 'range' && mention.ends && isComparison) {
    return mention.ends;
  }
  return 'period' in mention ? [mention.period] : [];
}

/** Completes a comparison that leaves a period unsaid: "than last month", "March vs last year". */
function completeComparison(
  periods: Period[],
  tokens: Token[],
  contextPeriod: Period | undefined,
  today: string,
): Period[] {
  const [first, second] = periods;
  const meaningfulTokens = tokens.filter(
    token => token.kind !== 'neutral' && !hasCue(token, 'pronoun', 'neutral', 'pay', 'make'),
  );
  const periodIndex = meaningfulTokens.findIndex(token => token.kind === 'period');
  if (!first || !isClosedRange(first.range)) {
    return periods;
  }
  const isPartYear = countDaysBetween(first.range.from, first.range.to) < MAX_PART_YEAR_DAYS;
  const isAgainstLastYear = tokens.some(({key}) =>
    /(^| (to|and) )(last year|(a|one) year ago)$/.test(key),
  );
  const isRepeated = second?.range.from === first.range.from && second.range.to === first.range.to;
  // In August, "this July" and "last July" are each the month just ended.
  const isThisAgainstLast =
    isRepeated && tokens.some(({key}) => /\blast (?!month|week|quarter)/.test(key));
  if (second && isPartYear && (isAgainstLastYear || isThisAgainstLast)) {
    return [first, {range: shiftRange(first.range, -12)}];
  }
  if (isRepeated) {
    throw new DeclinedError({reason: 'unclearPeriod'});
  }
  // "Than June" gives the baseline, but "a comparison for June" gives the period to examine.
  const isExamined = tokens.some(
    ({key}, index) =>
      key === 'for' && tokens[index + 1]?.kind === 'period' && tokens[index - 1]?.key !== 'than',
  );
  const isBaseline = !second && !isExamined && hasCue(meaningfulTokens[periodIndex - 1], 'compare');
  return isBaseline && first.range.to < today
    ? [contextPeriod ?? {range: getCurrentRange(first.range, today)}, first]
    : periods;
}

function hasOverlap(periods: Period[]): boolean {
  const ranges = periods.map(({range: {from = '', to = '9999'}}) => ({from, to}));
  return ranges.some((range, index) =>
    ranges.slice(0, index).some(other => other.from <= range.to && range.from <= other.to),
  );
}

function isAccepted(
  intent: QueryIntent,
  periods: Period[],
  mentions: PeriodMention[],
  tokens: Token[],
): boolean {
  const cues = collectCues(tokens);
  const hasInstant = mentions.some(mention => mention.kind === 'instant');
  if (intent === 'receivables') {
    // "Due on Friday" and "unpaid from January" select invoices by a date, which no query does.
    const isOneDate = periods.every(
      ({range}) => range.from === undefined || range.from === range.to,
    );
    return periods.length === 0 || (periods.length === 1 && isOneDate && !cues.has('due'));
  }
  if (intent === 'balance') {
    return periods.length <= 1;
  }
  if (intent === 'comparison' || intent === 'change') {
    return !hasInstant && periods.length <= 2 && periods.every(({range}) => isClosedRange(range));
  }
  const isList = cues.has('and') || mentions.some(mention => mention.kind === 'pair');
  const isSummable = TOTAL_INTENTS.includes(intent) && isList && !hasOverlap(periods);
  return !hasInstant && (periods.length <= 1 || isSummable);
}

/** `contextPeriod` is the period of the question that this one follows up. */
export function resolvePeriods(
  tokens: Token[],
  intent: QueryIntent,
  calendar: Calendar,
  contextPeriod: Period | undefined,
): Period[] {
  const isComparison = intent === 'comparison' || intent === 'change';
  const allMentions = tokens.flatMap(token => (token.kind === 'period' ? [token.mention] : []));
  const periods = allMentions.flatMap(mention =>
    listAbsolutePeriods(mention, isComparison && allMentions.length === 1),
  );
  const relativeMentions = allMentions.filter(mention => 'unit' in mention);
  if (collectCues(tokens).has('yearOnYear') && periods.length + relativeMentions.length < 2) {
    relativeMentions.push({kind: 'yearEarlier', unit: 'time'});
  }
  for (const mention of relativeMentions) {
    const base = periods[0]?.range ?? contextPeriod?.range ?? getDefaultBase(mention, calendar);
    if (!base || !isClosedRange(base)) {
      throw new DeclinedError({reason: 'unclearPeriod'});
    }
    const implicitBase = periods.length === 0 && isComparison ? [{range: base}] : [];
    periods.push(...implicitBase, resolveRelative(mention, base));
  }
  if (periods.some(({range}) => (range.from ?? '') > calendar.today)) {
    throw new DeclinedError({reason: 'forecast'});
  }
  if (!isAccepted(intent, periods, allMentions, tokens)) {
    throw new DeclinedError({reason: 'unclearPeriod'});
  }
  return isComparison
    ? completeComparison(periods, tokens, contextPeriod, calendar.today)
    : periods;
}
