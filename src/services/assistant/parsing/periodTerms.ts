// The single terms of a period, such as "last month" or "3 March". parsePeriod.ts combines them.
import {
  DateRange,
  IsoDate,
  addDays,
  addMonths,
  createIsoDate,
  getFiscalYearRange,
  getMonthRange,
  getPreviousRange,
} from '../../../utils/dates';
import {
  Calendar,
  PeriodTerm,
  createDayTerm,
  createMonthsRange,
  getCompleteRange,
  getRollingTerm,
  getUnitTerm,
} from './calendar';
import {COUNT_PATTERN, parseCount} from './words';

type Groups = (string | undefined)[];
type TermRule = [
  pattern: string,
  resolve: (groups: Groups, calendar: Calendar) => PeriodTerm | null,
];

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
export const MONTH = `(${MONTH_NAMES.map(name => `${name}|${name.slice(0, 3)}`).join('|')}|sept)`;
export const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
/** Round amounts such as 2000 are not years. */
const YEAR = '20[1-9]\\d';
const FISCAL = '(?:financial|fiscal|tax|accounting|business|trading)';
const OF_YEAR = `(?: (?:of |in )?(${YEAR}|(?:this|last|the) (?:${FISCAL} |calendar )?year))?`;
const UNIT = `(day|week|fortnight|month|(?:${FISCAL} |vat |calendar )?(?:quarter|qtr|year|yr)|calendar month|fy)`;
const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})`;
const ORDINALS = ['first|1st', 'second|2nd', 'third|3rd', 'fourth|4th'];

/** Resolves a term in the year that `yearText` names, or else in the latest possible year. */
function resolveInYear(
  yearText: string | undefined,
  calendar: Calendar,
  createTerm: (year: number) => PeriodTerm | null,
): PeriodTerm | null {
  const thisYear = Number(calendar.today.slice(0, 4));
  if (yearText !== undefined && !yearText.startsWith('th')) {
    return createTerm(yearText.startsWith('last') ? thisYear - 1 : Number(yearText));
  }
  const latestYear = Number(calendar.latestStart.slice(0, 4));
  const term = [latestYear, latestYear - 1]
    .map(createTerm)
    .find(candidate => candidate !== null && candidate.range.from <= calendar.latestStart);
  return term ? {...term, isYearInferred: yearText === undefined} : null;
}

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.findIndex(month => month.startsWith(name)) + 1;
}

function resolveMonth([name, yearText]: Groups, calendar: Calendar): PeriodTerm | null {
  return resolveInYear(yearText, calendar, year => {
    const from = createIsoDate(year, getMonthNumber(name), 1);
    return from === null ? null : {range: getMonthRange(from)};
  });
}

function resolveDay([day, monthName, yearText]: Groups, calendar: Calendar): PeriodTerm | null {
  return resolveInYear(yearText, calendar, year =>
    createDayTerm(createIsoDate(year, getMonthNumber(monthName), Number(day))),
  );
}

/** Resolves the quarter or half with the zero-based `index`, in a calendar or a fiscal year. */
function resolveYearPart(
  index: number,
  monthCount: number,
  yearText: string | undefined,
  calendar: Calendar,
): PeriodTerm | null {
  const getPart = (from: IsoDate): DateRange =>
    createMonthsRange(addMonths(from, index * monthCount), monthCount);
  const isLastYear = yearText?.startsWith('last');
  const fiscalYear = getFiscalYearRange(addMonths(calendar.today, isLastYear ? -12 : 0), calendar);
  if (new RegExp(FISCAL).test(yearText ?? '')) {
    return {range: getPart(fiscalYear.from)};
  }
  const term = resolveInYear(yearText, calendar, year => ({range: getPart(`${year}-01-01`)}));
  const isCalendarYear = /\d|calendar/.test(yearText ?? '');
  return term && {...term, alternatives: isCalendarYear ? [] : [getPart(fiscalYear.from)]};
}

function getFiscalYearFrom(year: number, calendar: Calendar): DateRange {
  return getFiscalYearRange(`${year}-12-31`, calendar);
}

function parseYear(digits = ''): number {
  return Number(digits) + (digits.length === 2 ? 2000 : 0);
}

function resolveNumericDate([first, second, year]: Groups, calendar: Calendar): PeriodTerm | null {
  const [day, month] = calendar.country === 'US' ? [second, first] : [first, second];
  return resolveInYear(year && String(parseYear(year)), calendar, fullYear =>
    createDayTerm(createIsoDate(fullYear, Number(month), Number(day))),
  );
}

/** Resolves the latest such weekday. "Last" excludes today. */
function resolveWeekday([last, name = '']: Groups, {today}: Calendar): PeriodTerm | null {
  const daysAgo = (new Date(today).getUTCDay() - WEEKDAY_NAMES.indexOf(name) + 7) % 7;
  return createDayTerm(addDays(today, last && daysAgo === 0 ? -7 : -daysAgo));
}

/** Resolves the latest such day of a month. */
function resolveDayOfMonth([day = '']: Groups, {today}: Calendar): PeriodTerm | null {
  const date = Number(day) <= Number(today.slice(8)) ? today : addMonths(today, -1);
  return createDayTerm(
    createIsoDate(Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(day)),
  );
}

function resolveToDate([unit = '']: Groups, calendar: Calendar): PeriodTerm | null {
  const fullUnit = {y: 'year', q: 'quarter', m: 'month'}[unit] ?? unit;
  const term = getUnitTerm(fullUnit, 0, calendar);
  const to = calendar.today;
  const alternatives = term?.alternatives?.map(({from}) => ({from, to}));
  return term && {range: {from: term.range.from, to}, alternatives};
}

const TERM_RULES: TermRule[] = [
  ['today', (_, calendar) => getUnitTerm('day', 0, calendar)],
  ['yesterday', (_, calendar) => getUnitTerm('day', 1, calendar)],
  [
    `(?:this|(?:the |my |our )?current|this current) ${UNIT}s?`,
    ([unit = ''], calendar) => getUnitTerm(unit, 0, calendar),
  ],
  [
    `(?:the|my|our) (${FISCAL} year|calendar year|year|quarter|month)(?! (?:with|where|when|that|i|we|before))`,
    ([unit = ''], calendar) => getUnitTerm(unit, 0, calendar),
  ],
  [
    `(?:last|(?:the |my |our )?last (?:full|complete)|(?:my|our) last) ${UNIT}s?`,
    ([unit = ''], calendar) => getUnitTerm(unit, 1, calendar),
  ],
  [`the ${UNIT} just (?:gone|ended)`, ([unit = ''], calendar) => getUnitTerm(unit, 1, calendar)],
  [
    `(?:the last|(?:the |this )?past) ${UNIT}`,
    ([unit = ''], calendar) =>
      /^(day|week|month|year)$/.test(unit)
        ? getRollingTerm(unit, 1, calendar)
        : getUnitTerm(unit, 1, calendar),
  ],
  [`(?:the )?${UNIT} before last`, ([unit = ''], calendar) => getUnitTerm(unit, 2, calendar)],
  [
    `(${COUNT_PATTERN}|a) ${UNIT}s? (?:ago|back)`,
    ([count = '', unit = ''], calendar) => getUnitTerm(unit, parseCount(count) ?? 1, calendar),
  ],
  [
    `(?:the |these )?(?:last|past|previous|trailing) (${COUNT_PATTERN}|couple of) (full |complete |whole )?${UNIT}s?`,
    ([countText = '', complete, unit = ''], calendar) => {
      const count = parseCount(countText) ?? 2;
      const range = getCompleteRange(unit, count, calendar);
      const isComplete = complete !== undefined || /quarter| /.test(unit);
      return isComplete && range ? {range} : getRollingTerm(unit, count, calendar);
    },
  ],
  ['([yqm])td', resolveToDate],
  [`(?:the |this )?${UNIT} (?:to date|so far)`, resolveToDate],
  [
    `(?:this |the month of )?${MONTH}${OF_YEAR}(?! (?:i|we) (?:see|have|ask|know|claim|get))`,
    resolveMonth,
  ],
  [
    `((?:last|this) year|${YEAR}) in ${MONTH}`,
    ([year, month], calendar) => resolveMonth([month, year], calendar),
  ],
  [
    `last ${MONTH}`,
    ([name], calendar) =>
      resolveMonth([name], {
        ...calendar,
        latestStart: getPreviousRange(getMonthRange(calendar.today)).to,
      }),
  ],
  [`(?:${WEEKDAY} )?(?:the )?${DAY} (?:of )?${MONTH}${OF_YEAR}`, resolveDay],
  [
    `(?:on )?(?:${WEEKDAY} )?${MONTH} (?:the )?${DAY}${OF_YEAR}`,
    ([month, day, year], calendar) => resolveDay([day, month, year], calendar),
  ],
  [
    `(${YEAR})-(\\d\\d)-(\\d\\d)`,
    ([year, month, day]) => createDayTerm(createIsoDate(Number(year), Number(month), Number(day))),
  ],
  ['(\\d{1,2})[-/.](\\d{1,2})[-/.](\\d{4}|\\d\\d)', resolveNumericDate],
  ['(\\d{1,2})/(\\d{1,2})', resolveNumericDate],
  [
    `(0?[1-9]|1[0-2])/(${YEAR})`,
    ([month, year], calendar) => resolveMonth([MONTH_NAMES[Number(month) - 1], year], calendar),
  ],
  [`(last )?(${WEEKDAY})`, resolveWeekday],
  [
    'the (\\d{1,2})(?:st|nd|rd|th)(?! (?:biggest|largest|highest|most|best|week))',
    resolveDayOfMonth,
  ],
  [`(${YEAR})-(0[1-9]|1[0-2])`, ([year, month]) => ({range: getMonthRange(`${year}-${month}-01`)})],
  [
    `(?:the )?(?:calendar )?(?:year )?(${YEAR})(?: calendar year)?`,
    ([year]) => ({range: createMonthsRange(`${year}-01-01`, 12)}),
  ],
  [
    `(?:the )?(?:${FISCAL} year |fy ?)?(${YEAR}|\\d\\d)[-/](${YEAR}|\\d\\d)(?: ${FISCAL} year| year| fy)?`,
    ([first, second], calendar) =>
      parseYear(second) === parseYear(first) + 1
        ? {range: getFiscalYearFrom(parseYear(first), calendar)}
        : null,
  ],
  [
    `(?:the )?(?:(?:${FISCAL} year |fy ?)(${YEAR}|\\d\\d)|(${YEAR}) ${FISCAL} year)`,
    ([yearAfter, yearBefore], calendar) => {
      const year = parseYear(yearAfter ?? yearBefore);
      const range = getFiscalYearRange(`${year}-01-01`, calendar);
      return {range, alternatives: [getFiscalYearFrom(year, calendar)]};
    },
  ],
  [
    `(?:q|quarter )([1-4])${OF_YEAR}`,
    ([number, year], calendar) => resolveYearPart(Number(number) - 1, 3, year, calendar),
  ],
  [
    `(${YEAR}) q([1-4])`,
    ([year, number], calendar) => resolveYearPart(Number(number) - 1, 3, year, calendar),
  ],
  [
    `h([12])${OF_YEAR}`,
    ([number, year], calendar) => resolveYearPart(Number(number) - 1, 6, year, calendar),
  ],
  [
    `(?:the )?(${ORDINALS.join('|')}) (quarter|qtr|half)${OF_YEAR}`,
    ([ordinal = '', part, year], calendar) => {
      const index = ORDINALS.findIndex(names => names.includes(ordinal));
      return resolveYearPart(index, part === 'half' ? 6 : 3, year, calendar);
    },
  ],
  [
    `(?:the )?(?:last|final) (quarter|half) of (${YEAR}|last year)`,
    ([part, year], calendar) =>
      part === 'half'
        ? resolveYearPart(1, 6, year, calendar)
        : resolveYearPart(3, 3, year, calendar),
  ],
];

const COMPILED_RULES = TERM_RULES.map(
  ([pattern, resolve]) => [new RegExp(`^(?:${pattern})(?= |$)`), resolve] as const,
);

/** Returns the longest term at the start of `text`, with the text that follows it. */
export function matchPeriodTerm(
  text: string,
  calendar: Calendar,
): {term: PeriodTerm; rest: string} | null {
  let best: {term: PeriodTerm; rest: string} | null = null;
  for (const [pattern, resolve] of COMPILED_RULES) {
    const match = pattern.exec(text);
    const term = match && resolve(match.slice(1), calendar);
    const rest = text.slice((match?.[0].length ?? 0) + 1);
    if (term && (best === null || rest.length < best.rest.length)) {
      best = {term, rest};
    }
  }
  return best;
}
