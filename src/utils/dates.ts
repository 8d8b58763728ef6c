import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar date, YYYY-MM-DD. It has no time zone, and sorts as text. */
export type IsoDate = string;

/** A period that includes both of its ends. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export interface FiscalYearStart {
  fiscalStartMonth: number;
  fiscalStartDay: number;
}

const ISO_FORMAT = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;

/** Returns the date, or null when the calendar has no such day. `month` is 1 to 12. */
export function createIsoDate(year: number, month: number, day: number): IsoDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isRealDate =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isRealDate && year >= 1000 && year <= 9999 ? date.toISOString().slice(0, 10) : null;
}

export function isIsoDate(text: string): boolean {
  const [year = NaN, month = NaN, day = NaN] = text.split('-').map(Number);
  return createIsoDate(year, month, day) === text;
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return dayjs(instant).format(ISO_FORMAT);
}

/** Returns the number of days since 1970-01-01. Fast enough for per-row loops. */
export function getDayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns the days from `from` to `to`; negative when `to` is earlier. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return getDayNumber(to) - getDayNumber(from);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Adds calendar months; a day that the resulting month lacks becomes its last day. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return dayjs.utc(date).add(monthCount, 'month').format(ISO_FORMAT);
}

export function getMonthRange(date: IsoDate): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  return {from, to: addDays(addMonths(from, 1), -1)};
}

/** Returns the number of whole months from the start of year 0 to `date`. */
function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns the months (YYYY-MM) that `range` touches, in order. */
export function listMonths(range: DateRange): string[] {
  const firstIndex = getMonthIndex(range.from);
  return Array.from({length: getMonthIndex(range.to) - firstIndex + 1}, (_, offset) => {
    const index = firstIndex + offset;
    return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
  });
}

/** Returns the period of `monthCount` months, aligned to the fiscal year, that contains `date`. */
function getFiscalRange(date: IsoDate, start: FiscalYearStart, monthCount: number): DateRange {
  // January has every start day, so adding months to it clamps each boundary independently.
  const anchor = `${Number(date.slice(0, 4)) - 1}-01-${String(start.fiscalStartDay).padStart(2, '0')}`;
  let monthOffset = start.fiscalStartMonth - 1;
  while (addMonths(anchor, monthOffset) > date) {
    monthOffset -= monthCount;
  }
  while (addMonths(anchor, monthOffset + monthCount) <= date) {
    monthOffset += monthCount;
  }
  return {
    from: addMonths(anchor, monthOffset),
    to: addDays(addMonths(anchor, monthOffset + monthCount), -1),
  };
}

export function getFiscalYearRange(date: IsoDate, start: FiscalYearStart): DateRange {
  return getFiscalRange(date, start, 12);
}

export function getFiscalQuarterRange(date: IsoDate, start: FiscalYearStart): DateRange {
  return getFiscalRange(date, start, 3);
}

/** Returns the period just before `range`: as many whole months, or else as many days. */
export function getPreviousRange(range: DateRange): DateRange {
  const to = addDays(range.from, -1);
  const dayAfterEnd = addDays(range.to, 1);
  const monthCount = dayjs.utc(dayAfterEnd).diff(dayjs.utc(range.from), 'month');
  return addMonths(range.from, monthCount) === dayAfterEnd
    ? {from: addMonths(range.from, -monthCount), to}
    : {from: addDays(to, -countDaysBetween(range.from, range.to)), to};
}
