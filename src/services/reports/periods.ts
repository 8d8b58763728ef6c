// The periods and dates that a report can cover, and the ones that it is compared with.
import {
  DateRange,
  FiscalYearStart,
  IsoDate,
  addDays,
  addMonths,
  countDaysBetween,
  getFiscalQuarterRange,
  getFiscalYearRange,
  getMonthRange,
  getPreviousRange,
  isIsoDate,
  listMonths,
} from '../../utils/dates';
import {formatCount} from '../../utils/text';

export const PERIOD_LABELS = {
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisQuarter: 'This quarter',
  lastQuarter: 'Last quarter',
  thisYear: 'This fiscal year',
  lastYear: 'Last fiscal year',
  sixMonths: 'Last 6 months',
  allTime: 'All time',
};

export type PeriodPreset = keyof typeof PERIOD_LABELS;

/** A preset follows the date; a range is fixed. */
export type Period = PeriodPreset | DateRange;

export interface PeriodCalendar {
  today: IsoDate;
  fiscalYearStart: FiscalYearStart;
  /** The dates of the first and the last entry in the books. */
  ledgerRange: DateRange | null;
}

export interface Comparison {
  range: DateRange;
  /** Completes "12% up on …". */
  description: string;
}

const UNIT_NAMES: Record<number, string> = {1: 'month', 3: 'quarter', 12: 'year'};

function getRecentMonths(today: IsoDate, monthCount: number): DateRange {
  const {from, to} = getMonthRange(today);
  return {from: addMonths(from, 1 - monthCount), to};
}

export function resolvePeriod(period: Period, calendar: PeriodCalendar): DateRange {
  const {today, fiscalYearStart, ledgerRange} = calendar;
  const getRangeBefore = (getRange: typeof getFiscalYearRange): DateRange =>
    getRange(addDays(getRange(today, fiscalYearStart).from, -1), fiscalYearStart);
  switch (period) {
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getRangeBefore(getMonthRange);
    case 'thisQuarter':
      return getFiscalQuarterRange(today, fiscalYearStart);
    case 'lastQuarter':
      return getRangeBefore(getFiscalQuarterRange);
    case 'thisYear':
      return getFiscalYearRange(today, fiscalYearStart);
    case 'lastYear':
      return getRangeBefore(getFiscalYearRange);
    case 'sixMonths':
      return getRecentMonths(today, 6);
    case 'allTime':
      return {
        from: getMonthRange(ledgerRange?.from ?? today).from,
        to: getMonthRange(ledgerRange?.to ?? today).to,
      };
    default:
      return period;
  }
}

/** Returns the number of whole months in `range`, or null when it has a partial month. */
function countWholeMonths({from, to}: DateRange): number | null {
  const dayAfterEnd = addDays(to, 1);
  const monthCount = listMonths({from, to: dayAfterEnd}).length - 1;
  return addMonths(from, monthCount) === dayAfterEnd ? monthCount : null;
}

/**
 * Returns the period before `range`. While a period of whole months is still running, the one
 * before is cut at the same point, so that part of a year is never set against a whole year.
 */
export function getPeriodComparison(range: DateRange, today: IsoDate): Comparison {
  const previousRange = getPreviousRange(range);
  const monthCount = countWholeMonths(range);
  if (monthCount === null) {
    const dayCount = countDaysBetween(range.from, range.to) + 1;
    return {range: previousRange, description: `the ${formatCount(dayCount, 'day')} before`};
  }
  const unitName = UNIT_NAMES[monthCount];
  const description = `the ${unitName ?? `${monthCount} months`} before`;
  if (today < range.from || today >= range.to) {
    return {range: previousRange, description};
  }
  return {
    range: {from: previousRange.from, to: addMonths(today, -monthCount)},
    description: unitName ? `this time last ${unitName}` : description,
  };
}

/** Returns the date one month or one year before `date`. A month's end stays a month's end. */
export function getDateComparison(date: IsoDate, unit: 'month' | 'year'): Comparison {
  const earlierDate = addMonths(date, unit === 'month' ? -1 : -12);
  const to = date === getMonthRange(date).to ? getMonthRange(earlierDate).to : earlierDate;
  return {range: {from: to, to}, description: `a ${unit} earlier`};
}

export function serialisePeriod(period: Period): string {
  return typeof period === 'string' ? period : `${period.from}/${period.to}`;
}

/** Reverses `serialisePeriod`; null when `text` is no period. */
export function parsePeriod(text: string): Period | null {
  const [from = '', to = ''] = text.split('/');
  if (isIsoDate(from) && isIsoDate(to)) {
    return {from, to};
  }
  return Object.keys(PERIOD_LABELS).includes(text) ? (text as PeriodPreset) : null;
}
