import {
  parsePeriod,
  serialisePeriod,
  getDateComparison,
  getPeriodComparison,
  resolvePeriod,
} from './periods';

const CALENDAR = {
  today: '2027-03-15',
  fiscalYearStart: {fiscalStartMonth: 4, fiscalStartDay: 6},
  ledgerRange: {from: '2019-05-20', to: '2020-02-03'},
};

test.each([
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['thisQuarter', '2027-01-06', '2027-04-05'],
  ['lastQuarter', '2026-10-06', '2027-01-05'],
  ['thisYear', '2026-04-06', '2027-04-05'],
  ['lastYear', '2025-04-06', '2026-04-05'],
  ['sixMonths', '2026-10-01', '2027-03-31'],
  ['allTime', '2019-05-01', '2020-02-29'],
])('%s runs from %s to %s', (preset, from, to) => {
  expect(resolvePeriod(preset, CALENDAR)).toEqual({from, to});
});

test('compares a finished period with the whole period before', () => {
  expect(getPeriodComparison({from: '2027-02-01', to: '2027-02-28'}, '2027-03-15')).toEqual({
    range: {from: '2027-01-01', to: '2027-01-31'},
    description: 'the month before',
  });
});

test('compares a running period with the same part of the period before', () => {
  expect(getPeriodComparison({from: '2027-01-01', to: '2027-12-31'}, '2027-03-15')).toEqual({
    range: {from: '2026-01-01', to: '2026-03-15'},
    description: 'this time last year',
  });
});

test('compares a range of days with as many days', () => {
  expect(getPeriodComparison({from: '2027-03-01', to: '2027-03-10'}, '2027-03-15')).toEqual({
    range: {from: '2027-02-19', to: '2027-02-28'},
    description: 'the 10 days before',
  });
});

test('compares the end of a month with the end of the month before', () => {
  expect(getDateComparison('2027-02-28', 'month').range.to).toBe('2027-01-31');
});

test.each(['lastYear', {from: '2027-03-01', to: '2027-03-10'}])('stores and reads %j', period => {
  expect(parsePeriod(serialisePeriod(period))).toEqual(period);
});
