// Combines a parsed question, the model's ranking and the previous query into a query.
import type {IntentScore} from '../../../platform/localModel';
import type {QueryIntent} from '../intents';
import type {AverageUnit, Measure, Query} from '../query';
import {assertFullyRead} from './assertFullyRead';
import {Cue, SHAPE_CUES} from './cues';
import {DeclinedError} from './declinedError';
import {listPossibleIntents} from './intentRules';
import type {ParsedQuestion} from './parseQuestion';
import type {Calendar} from './calendar';
import {resolvePeriods} from './resolvePeriods';
import {hasCue} from './tokens';

const UNIT_CUES: [Cue, AverageUnit][] = [
  ['perDay', 'day'],
  ['perWeek', 'week'],
  ['perMonth', 'month'],
  ['perQuarter', 'quarter'],
  ['perYear', 'year'],
];
const ORDER_CUES: [Cue, Query['order']][] = [
  ['oldest', 'oldest'],
  ['least', 'smallest'],
  ['most', 'largest'],
];
const MEASURE_CUES: Cue[] = [
  'spending',
  'income',
  'profit',
  'pay',
  'charge',
  'invoice',
  'make',
  'tax',
];
/** The intents that a follow-up keeps when it changes only the measure or the subject. */
const MEASURE_FREE_INTENTS: QueryIntent[] = [
  'ranking',
  'largest',
  'latest',
  'average',
  'count',
  'trend',
  'comparison',
  'change',
  'breakdown',
];
const MULTI_SUBJECT_INTENTS: QueryIntent[] = ['spending', 'income', 'comparison', 'receivables'];
const DEFAULT_MEASURES: Partial<Record<QueryIntent, Measure>> = {
  largest: 'activity',
  latest: 'activity',
  count: 'activity',
  recurring: 'spending',
  unusual: 'spending',
};

function findByCue<Value>(cues: Set<Cue>, pairs: [Cue, Value][]): Value | null {
  return pairs.find(([cue]) => cues.has(cue))?.[1] ?? null;
}

function hasShapeCue({cues}: ParsedQuestion): boolean {
  return SHAPE_CUES.some(cue => cue !== 'tax' && cues.has(cue));
}

function isAboutThem({tokens}: ParsedQuestion): boolean {
  return tokens.some(({key}) => /^(they|them|he|she|her)$/.test(key));
}

/** A follow-up opens like one ("and", "what about") or lacks what a question of its own needs. */
function isFollowUp(parsed: ParsedQuestion): boolean {
  const {tokens, cues, measure, topics, periodCount} = parsed;
  const hasMeasureCue = MEASURE_CUES.some(cue => cues.has(cue));
  const isFragment = hasShapeCue(parsed)
    ? measure === null && periodCount === 0 && cues.has('why')
    : !hasMeasureCue && (topics.length === 0 || periodCount === 0);
  const isRegrouping = hasCue(tokens[0], 'byMonth', 'breakdown', 'compare') && !hasMeasureCue;
  const isReference =
    cues.has('pronoun') &&
    topics.length === 0 &&
    (periodCount === 0 || !hasMeasureCue || isAboutThem(parsed));
  return (
    isReference ||
    hasCue(tokens[0], 'and') ||
    cues.has('continuation') ||
    isFragment ||
    isRegrouping
  );
}

/** Fills what a follow-up leaves unsaid from the previous query. */
function inheritScope(parsed: ParsedQuestion, previous: Query): ParsedQuestion {
  const isMeasureSaid = parsed.topics.length > 0 || MEASURE_CUES.some(cue => parsed.cues.has(cue));
  if (
    isMeasureSaid ||
    parsed.cues.has('owed') ||
    parsed.cues.has('late') ||
    parsed.cues.has('balance')
  ) {
    const keepsSubjects =
      parsed.topics.length === 0 && (parsed.measure === previous.measure || isAboutThem(parsed));
    return keepsSubjects ? {...parsed, subjects: previous.subjects} : parsed;
  }
  const isExcluding = parsed.excludedSubjects.length > 0;
  return {
    ...parsed,
    measure:
      parsed.cues.has('customerGroup') || previous.measure === 'activity'
        ? parsed.measure
        : previous.measure,
    subjects: isExcluding ? [] : previous.subjects,
    excludedSubjects: isExcluding ? parsed.excludedSubjects : previous.excludedSubjects,
    accountIds: parsed.hasAccount ? parsed.accountIds : previous.accountIds,
  };
}

/** Returns whether a follow-up asks the same kind of question, about another period or name. */
function keepsIntent(parsed: ParsedQuestion, previous: Query): boolean {
  const {cues, topics, measure} = parsed;
  if (hasShapeCue(parsed)) {
    return false;
  }
  if (
    MEASURE_CUES.some(cue => cues.has(cue)) ||
    topics.some(topic => !topic.party?.customerIds[0])
  ) {
    const isOneSided = measure === 'spending' || measure === 'income';
    return isOneSided && MEASURE_FREE_INTENTS.includes(previous.intent);
  }
  return topics.length === 0 || [...MEASURE_FREE_INTENTS, 'receivables'].includes(previous.intent);
}

function selectIntent(parsed: ParsedQuestion, scores: IntentScore[]): QueryIntent {
  const possibleIntents = listPossibleIntents(parsed);
  const rankedIntents = scores.flatMap(({intent}) => possibleIntents.filter(id => id === intent));
  const intent = rankedIntents[0] ?? possibleIntents[0];
  if (intent === undefined) {
    throw new DeclinedError({reason: parsed.cues.has('payable') ? 'payables' : 'unclear'});
  }
  if (rankedIntents.length === 0 && possibleIntents.length > 1) {
    throw new DeclinedError({reason: 'modelUnavailable'});
  }
  return intent;
}

function getGrouping({cues}: ParsedQuestion, intent: QueryIntent): Query['grouping'] {
  if (intent === 'receivables') {
    return cues.has('invoice') && !cues.has('who') && !cues.has('customerGroup') ? null : 'party';
  }
  const isByParty = cues.has('payeeGroup') || cues.has('customerGroup') || cues.has('who');
  return cues.has('categoryGroup') ? 'category' : isByParty ? 'party' : null;
}

function getMinDaysLate({tokens, cues}: ParsedQuestion, intent: QueryIntent): number | null {
  const token = tokens.find(candidate => candidate.kind === 'daysLate');
  if (token && !(intent === 'receivables' && cues.has('late'))) {
    throw new DeclinedError({reason: 'unsupportedWords', text: token.text});
  }
  return token?.minDaysLate ?? (cues.has('late') ? 1 : null);
}

function createQuery(parsed: ParsedQuestion, intent: QueryIntent): Query {
  const {cues, subjects, excludedSubjects, accountIds, limit} = parsed;
  const measure = parsed.measure ?? DEFAULT_MEASURES[intent] ?? 'profit';
  const isBankAmount =
    intent === 'largest' ||
    intent === 'latest' ||
    intent === 'unusual' ||
    measure === 'invoiced' ||
    (cues.has('bankAmount') && subjects.some(subject => subject.normPayees));
  return {
    intent,
    measure,
    periods: [],
    subjects,
    excludedSubjects,
    accountIds,
    basis: cues.has('accrual') || measure === 'invoiced' ? 'accrual' : 'cash',
    includesTax: cues.has('gross') || (isBankAmount && !cues.has('net')),
    grouping: getGrouping(parsed, intent),
    limit,
    order: findByCue(cues, ORDER_CUES),
    averageUnit: findByCue(cues, UNIT_CUES) ?? (cues.has('entry') ? 'entry' : null),
    minDaysLate: getMinDaysLate(parsed, intent),
    showsCount: cues.has('count'),
    showsShare: cues.has('share'),
    showsPriceChanges: cues.has('price') || cues.has('movement') || cues.has('upOrDown'),
  };
}

function amendQuery(previous: Query, parsed: ParsedQuestion): Query {
  const {cues} = parsed;
  const {measure, subjects, excludedSubjects, accountIds} = createQuery(parsed, previous.intent);
  const isAccrual = cues.has('accrual') || (previous.basis === 'accrual' && !cues.has('cashBasis'));
  return {
    ...previous,
    measure,
    subjects,
    excludedSubjects,
    accountIds,
    basis: isAccrual || measure === 'invoiced' ? 'accrual' : 'cash',
    includesTax: cues.has('gross') || (previous.includesTax && !cues.has('net')),
    limit: parsed.limit ?? previous.limit,
  };
}

/** Declines a query whose answer would leave out part of the question. */
function assertAnswerable(
  {intent, subjects, excludedSubjects, accountIds}: Query,
  parsed: ParsedQuestion,
): void {
  const nonCustomer = subjects.find(subject => !subject.customerIds?.length);
  if (intent === 'receivables' && nonCustomer) {
    throw new DeclinedError({reason: 'notCustomer', text: nonCustomer.name});
  }
  const isDated = intent === 'balance' || intent === 'receivables';
  const hasSpareSubjects =
    subjects.length > 1 &&
    (!MULTI_SUBJECT_INTENTS.includes(intent) ||
      (intent === 'comparison' && parsed.periodCount > 1));
  if (
    hasSpareSubjects ||
    (isDated && excludedSubjects.length > 0) ||
    (intent === 'recurring' && accountIds.length > 0)
  ) {
    throw new DeclinedError({reason: 'unclear'});
  }
}

/** `scores` is empty when the model is unavailable. `previous` is the last answered query. */
export function buildQuery(
  question: ParsedQuestion,
  scores: IntentScore[],
  previous: Query | null,
  calendar: Calendar,
): Query {
  const context = previous && isFollowUp(question) ? previous : null;
  const parsed = context ? inheritScope(question, context) : question;
  const query =
    context && keepsIntent(parsed, context)
      ? amendQuery(context, parsed)
      : createQuery(parsed, selectIntent(parsed, scores));
  assertAnswerable(query, parsed);
  const periods = resolvePeriods(parsed.tokens, query.intent, calendar, context?.periods[0]);
  const isComparison = query.intent === 'comparison' || query.intent === 'change';
  const keepsAllPeriods = isComparison || query.intent === context?.intent;
  const isDated = query.intent === 'balance' || query.intent === 'receivables';
  const inheritedPeriods =
    isDated && query.intent !== context?.intent
      ? []
      : (context?.periods.slice(0, keepsAllPeriods ? undefined : 1) ?? []);
  const datedQuery = {...query, periods: periods.length > 0 ? periods : inheritedPeriods};
  assertFullyRead(parsed, datedQuery);
  return datedQuery;
}
