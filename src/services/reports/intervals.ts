// Divides a report's period into the intervals of its chart or its rows.
import type {SeriesChartData} from '../../types/chartData';
import {
  DateRange,
  IsoDate,
  addDays,
  countDaysBetween,
  getFiscalYearRange,
  getMonthRange,
} from '../../utils/dates';
import {sumPostingsByRange} from '../ledger/ledgerTotals';
import type {PostingFilter} from '../ledger/postingFilter';
import type {ReportContext} from './report';

const MAX_DAYS_IN_WEEKS = 45;
const MAX_DAYS_WITHOUT_YEAR = 366;
const MAX_DAYS_IN_MONTHS = 731;

export interface Interval extends DateRange {
  label: string;
}

export interface IntervalSeries {
  name: string;
  color: string;
  filter: PostingFilter;
  sign: 1 | -1;
}

function divideRange(range: DateRange, getEnd: (from: IsoDate) => IsoDate): DateRange[] {
  const ranges: DateRange[] = [];
  let remainingDayCount = countDaysBetween(range.from, range.to) + 1;
  for (let from = range.from; remainingDayCount > 0;) {
    const dayCount = Math.min(countDaysBetween(from, getEnd(from)) + 1, remainingDayCount);
    ranges.push({from, to: addDays(from, dayCount - 1)});
    remainingDayCount -= dayCount;
    from = addDays(from, dayCount);
  }
  return ranges;
}

/** Returns the calendar months of the period; the first and the last may be partial. */
export function listMonthIntervals({formatter, range}: ReportContext): Interval[] {
  const isLong = countDaysBetween(range.from, range.to) > MAX_DAYS_WITHOUT_YEAR;
  return divideRange(range, from => getMonthRange(from).to).map(month => ({
    ...month,
    label: formatter.formatDate(month.from, isLong ? 'shortMonthYear' : 'shortMonth'),
  }));
}

/** Returns weeks, months or fiscal years, whichever gives a readable number of bars. */
function listChartIntervals(context: ReportContext): Interval[] {
  const {formatter, reference, range} = context;
  const dayCount = countDaysBetween(range.from, range.to);
  if (dayCount <= MAX_DAYS_IN_WEEKS) {
    return divideRange(range, from => addDays(from, 6)).map(week => ({
      ...week,
      label: formatter.formatDate(week.from, 'short'),
    }));
  }
  if (dayCount <= MAX_DAYS_IN_MONTHS) {
    return listMonthIntervals(context);
  }
  return divideRange(range, from => getFiscalYearRange(from, reference.business).to).map(year => {
    const {from, to} = getFiscalYearRange(year.from, reference.business);
    const isCalendarYear = from.slice(0, 4) === to.slice(0, 4);
    return {...year, label: from.slice(0, 4) + (isCalendarYear ? '' : `/${to.slice(2, 4)}`)};
  });
}

/** Creates a bar chart of each series over the period. */
export async function createIntervalChart(
  context: ReportContext,
  seriesList: IntervalSeries[],
): Promise<SeriesChartData> {
  const intervals = listChartIntervals(context);
  const series = [];
  for (const {name, color, filter, sign} of seriesList) {
    const sums = await sumPostingsByRange(context.session, filter, intervals);
    series.push({name, color, values: sums.map(sum => sign * sum + 0)});
  }
  return {kind: 'bars', labels: intervals.map(interval => interval.label), series};
}
