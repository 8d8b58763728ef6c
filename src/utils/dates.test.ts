import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getFiscalQuarterRange,
  getFiscalYearRange,
  getLocalDate,
  getMonthRange,
  getPreviousRange,
  isIsoDate,
  listMonths,
} from './dates';

fc.configureGlobal({seed: 1, numRuns: 200});

const UK_YEAR = {fiscalStartMonth: 4, fiscalStartDay: 6};
const dates = fc.integer({min: 0, max: 36_500}).map(dayCount => addDays('1990-01-01', dayCount));
const yearStarts = fc.record({
  fiscalStartMonth: fc.integer({min: 1, max: 12}),
  fiscalStartDay: fc.integer({min: 1, max: 31}),
});

test('a leap day is a date', () => {
  expect(isIsoDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-3-1', '0099-01-01', '2027-03-01T00:00', ''])(
  '"%s" is not a date',
  text => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test.each([0, 23])('the local date at hour %i is that of the device', hour => {
  expect(getLocalDate(new Date(2027, 2, 28, hour, 30))).toBe('2027-03-28');
});

test('counting days is the inverse of adding them', () => {
  fc.assert(
    fc.property(dates, fc.integer({min: -4000, max: 4000}), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2027-03-31', -4, '2026-11-30'],
])('%s plus %i months is %s', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

test('a month ends on the day before the first of the next', () => {
  fc.assert(
    fc.property(dates, date => {
      expect(addDays(getMonthRange(date).to, 1)).toBe(`${addMonths(date, 1).slice(0, 7)}-01`);
    }),
  );
});

test('lists the months that a range touches', () => {
  const months = listMonths({from: '2026-11-30', to: '2027-01-01'});

  expect(months).toEqual(['2026-11', '2026-12', '2027-01']);
});

test.each([
  ['2027-04-05', {from: '2026-04-06', to: '2027-04-05'}],
  ['2027-04-06', {from: '2027-04-06', to: '2028-04-05'}],
])('%s is in the UK tax year %j', (date, expectedRange) => {
  expect(getFiscalYearRange(date, UK_YEAR)).toEqual(expectedRange);
});

test('quarters follow the start of the year', () => {
  const quarter = getFiscalQuarterRange('2027-01-05', UK_YEAR);

  expect(quarter).toEqual({from: '2026-10-06', to: '2027-01-05'});
});

describe.each([
  ['year', getFiscalYearRange],
  ['quarter', getFiscalQuarterRange],
])('a fiscal %s', (_, getRange) => {
  test('contains its date', () => {
    fc.assert(
      fc.property(dates, yearStarts, (date, start) => {
        const {from, to} = getRange(date, start);
        expect([to, date, from].sort()).toEqual([from, date, to]);
      }),
    );
  });

  test('is followed by the next without a gap or an overlap', () => {
    fc.assert(
      fc.property(dates, yearStarts, (date, start) => {
        const nextDate = addDays(getRange(date, start).to, 1);
        expect(getRange(nextDate, start).from).toBe(nextDate);
      }),
    );
  });
});

test.each([
  ['2027-03-01', '2027-03-31', {from: '2027-02-01', to: '2027-02-28'}],
  ['2027-04-06', '2028-04-05', {from: '2026-04-06', to: '2027-04-05'}],
  ['2027-03-08', '2027-03-14', {from: '2027-03-01', to: '2027-03-07'}],
  ['2027-03-01', '2027-03-01', {from: '2027-02-28', to: '2027-02-28'}],
])('the period before %s to %s is %j', (from, to, expectedRange) => {
  expect(getPreviousRange({from, to})).toEqual(expectedRange);
});
