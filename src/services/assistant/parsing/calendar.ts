// Days, weeks, months, quarters and years, counted back from today.
import {
  DateRange,
  FiscalYearStart,
  IsoDate,
  addDays,
  addMonths,
  getFiscalQuarterRange,
  getFiscalYearRange,
  getMonthRange,
} from '../../../utils/dates';

export interface Calendar extends FiscalYearStart {
  today: IsoDate;
  country: string;
  /** A term without a year is the latest one that starts on or before this date. */
  latestStart: IsoDate;
}

export interface PeriodTerm {
  range: DateRange;
  alternatives?: DateRange[];
  isYearInferred?: boolean;
}

const CALENDAR_YEAR_START: FiscalYearStart = {fiscalStartMonth: 1, fiscalStartDay: 1};
const UNIT_DAYS: Record<string, number> = {day: 1, week: 7, fortnight: 14};

export function createMonthsRange(from: IsoDate, monthCount: number): DateRange {
  return {from, to: addDays(addMonths(from, monthCount), -1)};
}

export function createDayTerm(date: IsoDate | null): PeriodTerm | null {
  return date === null ? null : {range: {from: date, to: date}};
}

function getUnitMonths(unit: string): number {
  if (/quarter|qtr/.test(unit)) {
    return 3;
  }
  return unit.endsWith('month') ? 1 : 12;
}

/** Returns the day, week, month, quarter or year that lies `offset` units before today's. */
export function getUnitTerm(unit: string, offset: number, calendar: Calendar): PeriodTerm | null {
  const {today} = calendar;
  if (unit === 'day') {
    return createDayTerm(addDays(today, -offset));
  }
  if (unit === 'week') {
    const monday = addDays(today, -((new Date(today).getUTCDay() + 6) % 7) - 7 * offset);
    return {range: {from: monday, to: addDays(monday, 6)}};
  }
  if (unit === 'fortnight') {
    return getRollingTerm(unit, 1, calendar);
  }
  const monthCount = getUnitMonths(unit);
  const date = addMonths(today, -offset * monthCount);
  if (monthCount === 1) {
    return {range: getMonthRange(date)};
  }
  const getRange = monthCount === 3 ? getFiscalQuarterRange : getFiscalYearRange;
  const calendarRange = getRange(date, CALENDAR_YEAR_START);
  if (unit.startsWith('calendar')) {
    return {range: calendarRange};
  }
  const isExplicitlyFiscal = unit === 'fy' || unit.includes(' ');
  return {
    range: getRange(date, calendar),
    alternatives: isExplicitlyFiscal ? [] : [calendarRange],
  };
}

/** Returns the last `count` units, which are complete ones, as one range. */
export function getCompleteRange(
  unit: string,
  count: number,
  calendar: Calendar,
): DateRange | undefined {
  const [first, last] = [getUnitTerm(unit, count, calendar), getUnitTerm(unit, 1, calendar)];
  return first && last ? {from: first.range.from, to: last.range.to} : undefined;
}

/** Returns the `count` units that end with the current one. */
export function getRollingTerm(unit: string, count: number, calendar: Calendar): PeriodTerm {
  const {today} = calendar;
  const unitDays = UNIT_DAYS[unit];
  if (unitDays) {
    return {range: {from: addDays(today, 1 - count * unitDays), to: today}};
  }
  const monthCount = count * getUnitMonths(unit);
  const rollingRange = {from: addDays(addMonths(today, -monthCount), 1), to: today};
  const completeRange = getCompleteRange(unit, count, calendar) ?? rollingRange;
  // The reports' "Last 6 months" is this month and the five before it.
  const from = addMonths(getMonthRange(today).from, 1 - monthCount);
  return monthCount === 1
    ? {range: rollingRange, alternatives: [completeRange]}
    : {range: createMonthsRange(from, monthCount), alternatives: [rollingRange, completeRange]};
}
