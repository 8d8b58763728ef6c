import {DateRange, addDays, addMonths} from '../../../utils/dates';
import type {Period} from '../query';
import {UNIT_MONTHS, getCurrentRange} from './relativeRanges';
import {COUNT_PATTERN, parseCount} from './words';
import type {Calendar, PeriodTerm} from './calendar';
import {DAY, matchPeriodTerm} from './periodTerms';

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
  /^(?:(?:of )?all (?:- )?time|ever|since (?:i|we) (?:started|began|opened)|since (?:day one|the (?:start|beginning)(?! of)))(?: |$)/;
const PREVIOUS =
  /^the (?:(week|month|quarter|year|period|one) before(?! last| that)|(\w+) before that)(?: |$)|^(?:the )?(?:previous|prior|preceding) (?:financial |fiscal |tax )?(week|month|quarter|year|period|one)s?(?: |$)/;
const YEAR_EARLIER =
  /^(?:(?:the )?same (month|quarter|period|time|point)|this (time|month)) (?:of |in )?(?:last year|a year (?:ago|earlier)|the year before)(?: |$)/;
const SPAN_OPENING = /^(?:(between|from) )?(?:the (?:start|beginning) of )?/;
const SPAN_CONNECTOR = /^(to|until|till|through to|through|thru|up to|-|and) (?:the end of )?/;
const ENDING = new RegExp(
  `^(?:the )?(?:(${COUNT_PATTERN}) )?(?:financial |fiscal |tax )?(month|quarter|year)s? (?:ending|ended|to(?! (?:date|last|this|the)))(?: on| in)? `,
);
const FIRST_MONTHS = new RegExp(`^(?:the )?first (${COUNT_PATTERN}) months of `);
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
  [/^(?:before|prior to) /, ({from}) => createRange({to: addDays(from, -1)})],
  [/^(?:until|till|up to|up until) (?:the end of )?/, ({to}) => createRange({to})],
  [
    /^(?:(?:as )?(?:at|of|by) )?(?:the )?(?:end|close) (?:of )?|^as (?:at|of|on) (?!today)/,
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
  return {mention, rest: end.rest};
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

/** Matches "the first six months of 2026". */
function matchFirstMonths(text: string, calendar: Calendar): Match | null {
  const [opening = '', countText = ''] = FIRST_MONTHS.exec(text) ?? [];
  const year = opening === '' ? null : matchPeriodTerm(text.slice(opening.length), calendar);
  if (!year) {
    return null;
  }
  const {from} = year.term.range;
  const to = addDays(addMonths(from, parseCount(countText) ?? 1), -1);
  return {mention: createRange({from, to}), rest: year.rest};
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
  if (match && /^onwards?\b/.test(match.rest)) {
    const mention = createRange({from: match.term.range.from, to: calendar.today});
    return {mention, rest: match.rest.replace(/^\w+ ?/, '')};
  }
  return match && {mention: {kind: 'range', period: convertToPeriod(match.term)}, rest: match.rest};
}

/** Returns the period with which `keys` start, and the number of words that it takes. */
export function parsePeriod(
  keys: string[],
  calendar: Calendar,
): {mention: PeriodMention; wordCount: number} | null {
  const text = keys.join(' ');
  const match =
    matchFixedPhrase(text) ??
    matchEndingPeriod(text, calendar) ??
    matchFirstMonths(text, calendar) ??
    matchDaySpan(text, calendar) ??
    matchSpan(text, calendar) ??
    matchOpenedTerm(text, calendar) ??
    matchSingleTerm(text, calendar);
  const restCount = match?.rest ? match.rest.split(' ').length : 0;
  return match && {mention: match.mention, wordCount: keys.length - restCount};
}
