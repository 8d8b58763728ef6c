import {DateRange, addDays, addMonths, getMonthRange} from '../../../utils/dates';
import type {Period} from '../query';
import {UNIT_MONTHS, getCurrentRange, isClosedRange} from './relativeRanges';
import {COUNT_PATTERN, parseCount} from './words';
import type {Calendar, PeriodTerm} from './calendar';
import {DAY, MONTH, matchPeriodTerm} from './periodTerms';

/** A period as a question words it. */
export type PeriodMention =
  /** `ends` are the two terms of "from A to B", which a comparison reads as two periods. */
  | {kind: 'range'; period: Period; ends?: [Period, Period]}
  /** "A and B" */
  | {kind: 'pair'; ends: [Period, Period]}
  /** "at the end of A", which only a balance can have. */
  | {kind: 'instant'; period: Period}
  /** "the month before" and "the same time last year", which depend on another period. */
  | {kind: 'previous'; unit: string}
  | {kind: 'yearEarlier'; unit: string};

interface Match {
  mention: PeriodMention;
  rest: string;
}

const ALL_TIME =
  /^(?:(?:of )?all (?:- )?time|ever|life ?time|over the years|all years|since (?:inception|launch)|since (?:i|we) (?:started|began|opened)|since (?:day one|the (?:start|beginning)(?! of)))(?: |$)/;
const PREVIOUS =
  /^the (?:(week|month|quarter|year|period|one) before(?! last| that)|(\w+) before that)(?: |$)|^(?:the )?(?:previous|prior|preceding) (?:financial |fiscal |tax )?(week|month|quarter|year|period|one)s?(?: |$)/;
const YEAR_EARLIER =
  /^(?:(?:the )?same (month|quarter|period|time|point)|this (time|month)) (?:of |in )?(?:last year|a year (?:ago|earlier)|the year before)(?: |$)/;
const SPAN_OPENING = /^(?:(between|from) )?(?:the (?:start|beginning) of )?/;
const SPAN_CONNECTOR = /^(to|until|till|through to|through|thru|up to|-|and) (?:the end of )?/;
const ENDING = new RegExp(
  `^(?:the )?(?:(${COUNT_PATTERN}) )?(?:financial |fiscal |tax )?(month|quarter|year)s? (?:ending|ended|to(?! (?:date|last|this|the)))(?: on| in)? `,
);
const YEAR_PART = new RegExp(`^(?:the )?(first|last|final) (${COUNT_PATTERN}) months (?:of|in) `);
const MONTH_PART = /^(?:the )?(first|1st|second|2nd|last|final) (week|half) (?:of|in) /;
const SHORT_YEAR = new RegExp(`\\b${MONTH} (\\d\\d)(?= |$)(?! 20\\d\\d)`, 'g');
const MONTH_FIRST_DAY = new RegExp(`\\b${MONTH} ${DAY}(?= |$)`);
const DAY_SPAN = new RegExp(
  `^(?:between |from )?(?:the )?${DAY}(?:-| (?:to|and|-|until) )(?=(?:the )?\\d{1,2}\\D)`,
);

/** The words that open a period with one term, and the period that they make of it. */
const OPENINGS: [RegExp, (range: DateRange, today: string) => PeriodMention][] = [
  [
    /^(?:(?:since|from) the (?:start|beginning) of|since|starting(?: from| in)?) /,
    (range, today) => ({
      kind: 'range',
      period: {range: {from: range.from, to: today}},
      ends: [{range}, {range: getCurrentRange(range, today)}],
    }),
  ],
  [/^(?:after|since the end of) /, ({to}, today) => createRange({from: addDays(to, 1), to: today})],
  [
    /^(?:the )?week (?:commencing|beginning|starting|of) /,
    ({from}) => createRange({from, to: addDays(from, 6)}),
  ],
  [/^(?:before|prior to) /, ({from}) => createRange({to: addDays(from, -1)})],
  [/^(?:until|till|up to|up until) (?:the end of )?/, ({to}) => createRange({to})],
  [
    /^(?:(?:as )?(?:at|of|by) )?(?:the )?(?:end|close) (?:of )?|^as (?:at|of|on) (?!today)/,
    ({to}) => ({kind: 'instant', period: {range: {to}}}),
  ],
  // "Through May" has no agreed start, so only a balance can use it.
  [
    new RegExp(`^(?:through|thru) (?=${MONTH}\\b)`),
    ({to}) => ({kind: 'instant', period: {range: {to}}}),
  ],
  [
    /^(?:(?:as )?(?:at|of) )?(?:the )?(?:start|beginning) of /,
    ({from}) => ({kind: 'instant', period: {range: {to: addDays(from, -1)}}}),
  ],
];

function createRange(range: Partial<DateRange>): PeriodMention {
  return {kind: 'range', period: {range}};
}

function convertToPeriod({range, alternatives = []}: PeriodTerm): Period {
  return {range, alternatives: alternatives.filter(({from}) => from !== range.from)};
}

function matchFixedPhrase(text: string): Match | null {
  const allTime = ALL_TIME.exec(text);
  if (allTime) {
    return {mention: createRange({}), rest: text.slice(allTime[0].length)};
  }
  const previous = PREVIOUS.exec(text);
  const match = previous ?? YEAR_EARLIER.exec(text);
  const unit = match?.slice(1).find(Boolean) ?? '';
  return (
    match && {
      mention: {kind: previous ? 'previous' : 'yearEarlier', unit},
      rest: text.slice(match[0].length),
    }
  );
}

/** Matches "1 to 15 March". */
function matchDaySpan(text: string, calendar: Calendar): Match | null {
  const opening = DAY_SPAN.exec(text);
  const end = opening && matchPeriodTerm(text.slice(opening[0].length), calendar);
  if (!end) {
    return null;
  }
  const {to} = end.term.range;
  const from = to.slice(0, 8) + (opening[1] ?? '').padStart(2, '0');
  return from <= to && !from.endsWith('00')
    ? {mention: createRange({from, to}), rest: end.rest}
    : null;
}

/** Matches two connected terms. A term without a year takes it from the other. */
function matchSpan(text: string, calendar: Calendar): Match | null {
  const [opening = '', preposition] = SPAN_OPENING.exec(text) ?? [];
  const startText = text.slice(opening.length);
  const start = matchPeriodTerm(startText, calendar);
  const connector = start && SPAN_CONNECTOR.exec(start.rest);
  if (!start || !connector) {
    return null;
  }
  const isPair = connector[1] === 'and' && preposition !== 'between';
  const endText = start.rest.slice(connector[0].length).replace(/^(now|date)\b/, 'today');
  const latestEnd = addDays(addMonths(start.term.range.from, 12), -1);
  const isEndAfterStart = !start.term.isYearInferred && /\d{4}/.test(startText) && !isPair;
  const end = matchPeriodTerm(
    endText,
    isEndAfterStart ? {...calendar, latestStart: latestEnd} : calendar,
  );
  if (!end) {
    return null;
  }
  const {to} = end.term.range;
  const earlierStart = matchPeriodTerm(startText, {...calendar, latestStart: to}) ?? start;
  const isYearShared =
    !end.term.isYearInferred &&
    earlierStart.term.range.from !== end.term.range.from &&
    earlierStart.term.range.from.slice(0, 4) === to.slice(0, 4);
  const ends: [Period, Period] = [
    convertToPeriod((isYearShared ? earlierStart : start).term),
    convertToPeriod(end.term),
  ];
  const {from} = earlierStart.term.range;
  const mention: PeriodMention =
    isPair || from > to ? {kind: 'pair', ends} : {kind: 'range', period: {range: {from, to}}, ends};
  // "The January to March quarter"
  return {mention, rest: end.rest.replace(/^quarter\b ?/, '')};
}

/** Matches "the quarter ending December" and "the three months to February". */
function matchEndingPeriod(text: string, calendar: Calendar): Match | null {
  const [opening = '', countText = '1', unit = ''] = ENDING.exec(text) ?? [];
  const end = opening === '' ? null : matchPeriodTerm(text.slice(opening.length), calendar);
  if (!end) {
    return null;
  }
  const {to} = end.term.range;
  const from = addMonths(addDays(to, 1), -(parseCount(countText) ?? 1) * (UNIT_MONTHS[unit] ?? 1));
  return {mention: createRange({from, to}), rest: end.rest};
}

/** Matches "the first six months of 2026" and "the last two months of last year". */
function matchYearPart(text: string, calendar: Calendar): Match | null {
  const [opening = '', ordinal, countText = ''] = YEAR_PART.exec(text) ?? [];
  const year = opening === '' ? null : matchPeriodTerm(text.slice(opening.length), calendar);
  if (!year) {
    return null;
  }
  const {from, to} = year.term.range;
  const monthCount = parseCount(countText) ?? 1;
  const range =
    ordinal === 'first'
      ? {from, to: addDays(addMonths(from, monthCount), -1)}
      : {from: addMonths(addDays(to, 1), -monthCount), to};
  return {mention: createRange(range), rest: year.rest};
}

/** Matches "the first week of May" and "the second half of last month". */
function matchMonthPart(text: string, calendar: Calendar): Match | null {
  const [opening = '', ordinal = '', part] = MONTH_PART.exec(text) ?? [];
  const month = opening === '' ? null : matchPeriodTerm(text.slice(opening.length), calendar);
  if (!month || month.term.range.to !== getMonthRange(month.term.range.from).to) {
    return null;
  }
  const {from, to} = getMonthRange(month.term.range.from);
  const dayCount = part === 'week' ? 7 : 15;
  const firstPart = {from, to: addDays(from, dayCount - 1)};
  const secondFrom = addDays(from, dayCount);
  const secondPart = {from: secondFrom, to: part === 'week' ? addDays(secondFrom, 6) : to};
  const lastPart = part === 'week' ? {from: addDays(to, -6), to} : secondPart;
  const laterPart = /second|2nd/.test(ordinal) ? secondPart : lastPart;
  return {
    mention: createRange(/first|1st/.test(ordinal) ? firstPart : laterPart),
    rest: month.rest,
  };
}

function matchOpenedTerm(text: string, calendar: Calendar): Match | null {
  for (const [pattern, createMention] of OPENINGS) {
    const opening = pattern.exec(text);
    const match = opening && matchPeriodTerm(text.slice(opening[0].length), calendar);
    if (match) {
      return {mention: createMention(match.term.range, calendar.today), rest: match.rest};
    }
  }
  return null;
}

function matchSingleTerm(text: string, calendar: Calendar): Match | null {
  const match = matchPeriodTerm(text, calendar);
  if (match && /^(onwards?\b|forwards?\b|on$)/.test(match.rest)) {
    const mention = createRange({from: match.term.range.from, to: calendar.today});
    return {mention, rest: match.rest.replace(/^\w+ ?/, '')};
  }
  return match && {mention: {kind: 'range', period: convertToPeriod(match.term)}, rest: match.rest};
}

function matchPeriod(text: string, calendar: Calendar): Match | null {
  return (
    matchFixedPhrase(text) ??
    matchEndingPeriod(text, calendar) ??
    matchYearPart(text, calendar) ??
    matchMonthPart(text, calendar) ??
    matchDaySpan(text, calendar) ??
    matchSpan(text, calendar) ??
    matchOpenedTerm(text, calendar) ??
    matchSingleTerm(text, calendar)
  );
}

/** Turns "Mar 27" into "Mar 2027" when that is this year or last, and no day follows a month. */
function expandShortYears(text: string, {today}: Calendar): string {
  const expandedText = text.replace(SHORT_YEAR, (typed, month, digits) => {
    const yearsAgo = Number(today.slice(2, 4)) - Number(digits);
    return yearsAgo === 0 || yearsAgo === 1 ? `${month} 20${digits}` : typed;
  });
  return MONTH_FIRST_DAY.test(expandedText) || text.startsWith('on ') ? text : expandedText;
}

/** "Mar 27" is a day in the United States and a month elsewhere. The other is its alternative. */
function matchUsualReading(text: string, calendar: Calendar): Match | null {
  const expandedText = expandShortYears(text, calendar);
  const asDay = matchPeriod(text, calendar);
  const asMonth = expandedText === text ? null : matchPeriod(expandedText, calendar);
  const [usual, other] = calendar.country === 'US' ? [asDay, asMonth] : [asMonth, asDay];
  if (usual?.mention.kind !== 'range' || other?.mention.kind !== 'range') {
    return usual ?? other;
  }
  const {range, alternatives = []} = usual.mention.period;
  const otherRanges = [other.mention.period.range].filter(isClosedRange);
  const period = {range, alternatives: [...alternatives, ...otherRanges]};
  return {...usual, mention: {...usual.mention, period}};
}

/** Returns the period with which `keys` start, and the number of words that it takes. */
export function parsePeriod(
  keys: string[],
  calendar: Calendar,
): {mention: PeriodMention; wordCount: number} | null {
  const match = matchUsualReading(keys.join(' '), calendar);
  const restCount = match?.rest ? match.rest.split(' ').length : 0;
  return match && {mention: match.mention, wordCount: keys.length - restCount};
}
