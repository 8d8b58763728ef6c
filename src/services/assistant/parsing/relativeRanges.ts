import {
  DateRange,
  IsoDate,
  addDays,
  addMonths,
  countDaysBetween,
  listMonths,
} from '../../../utils/dates';

export const UNIT_MONTHS: Record<string, number> = {month: 1, quarter: 3, year: 12};

export function isClosedRange(range: Partial<DateRange>): range is DateRange {
  return range.from !== undefined && range.to !== undefined;
}

/** Moves `range` by whole months, so that a month's end stays a month's end. */
export function shiftRange({from, to}: DateRange, monthCount: number): DateRange {
  return {
    from: addMonths(from, monthCount),
    to: addDays(addMonths(addDays(to, 1), monthCount), -1),
  };
}

/** Returns the number of months in `range`; one that has begun counts as a whole one. */
export function countMonths({from, to}: DateRange): number {
  const touchedCount = listMonths({from, to}).length;
  return addMonths(from, touchedCount - 1) > to ? touchedCount - 1 : touchedCount;
}

/** Returns the period as long as `range` that contains `today`: this month for last month. */
export function getCurrentRange(range: DateRange, today: IsoDate): DateRange {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const monthCount = countMonths(range);
  const isWholeMonths = addMonths(range.from, monthCount) === addDays(range.to, 1);
  let current = range;
  while (current.to < today) {
    current = isWholeMonths
      ? shiftRange(current, monthCount)
      : {from: addDays(current.to, 1), to: addDays(current.to, dayCount)};
  }
  return current;
}
