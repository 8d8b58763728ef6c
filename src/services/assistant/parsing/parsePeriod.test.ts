import {parsePeriod} from './parsePeriod';
import {splitWords} from './words';

const CALENDAR = {
  today: '2027-03-15',
  latestStart: '2027-03-15',
  country: 'GB',
  fiscalStartMonth: 4,
  fiscalStartDay: 6,
};

function parseText(text, calendar = {}) {
  const keys = splitWords(text).map(word => word.key);
  const match = parsePeriod(keys, {...CALENDAR, ...calendar});
  return match?.wordCount === keys.length ? match.mention : null;
}

test.each([
  ['yesterday', '2027-03-14', '2027-03-14'],
  ['last week', '2027-03-08', '2027-03-14'],
  ['last month', '2027-02-01', '2027-02-28'],
  ['the month before last', '2027-01-01', '2027-01-31'],
  ['October', '2026-10-01', '2026-10-31'],
  ['last March', '2026-03-01', '2026-03-31'],
  ["Feb '26", '2026-02-01', '2026-02-28'],
  ['this tax year', '2026-04-06', '2027-04-05'],
  ['2025/26', '2025-04-06', '2026-04-05'],
  ['2026', '2026-01-01', '2026-12-31'],
  ['Q3 2026', '2026-07-01', '2026-09-30'],
  ['year to date', '2026-04-06', '2027-03-15'],
  ['year-to-date', '2026-04-06', '2027-03-15'],
  ['Oct-Dec', '2026-10-01', '2026-12-31'],
  ['the last 30 days', '2027-02-14', '2027-03-15'],
  ['the last six months', '2026-10-01', '2027-03-31'],
  ['since January', '2027-01-01', '2027-03-15'],
  ['from November to January', '2026-11-01', '2027-01-31'],
  ['January to March 2026', '2026-01-01', '2026-03-31'],
  ['1 January 2026 to 31 March', '2026-01-01', '2026-03-31'],
  ['between 1 and 10 Feb', '2027-02-01', '2027-02-10'],
  ['the quarter ending November', '2026-09-01', '2026-11-30'],
  ['Feb 26', '2026-02-01', '2026-02-28'],
  ['Apr 26 to Jan 27', '2026-04-01', '2027-01-31'],
  ['Feb 1 to Feb 26', '2027-02-01', '2027-02-26'],
  ['on Feb 26', '2027-02-26', '2027-02-26'],
  ['since Friday', '2027-03-12', '2027-03-15'],
  ['since the 20th', '2027-02-20', '2027-03-15'],
  ['the first week of February', '2027-02-01', '2027-02-07'],
  ['the second half of last month', '2027-02-16', '2027-02-28'],
  ['1/2-14/2', '2027-02-01', '2027-02-14'],
  ['02/2027', '2027-02-01', '2027-02-28'],
  ['02/03/2027', '2027-03-02', '2027-03-02'],
])('reads "%s" as %s to %s', (text, from, to) => {
  expect(parseText(text).period.range).toEqual({from, to});
});

test('reads a numeric date month first in the United States', () => {
  expect(parseText('02/03/2027', {country: 'US'}).period.range.from).toBe('2027-02-03');
});

test('offers the calendar year as the other reading of "this year"', () => {
  expect(parseText('this year').period.alternatives).toEqual([
    {from: '2027-01-01', to: '2027-12-31'},
  ]);
});

test('gives both months of a pair the year that follows them', () => {
  const months = parseText('January and February 2026').ends.map(({range}) => range.from);

  expect(months).toEqual(['2026-01-01', '2026-02-01']);
});

test.each(['31 February', 'Q5', 'last summer', '2000', '2025/27'])('does not read "%s"', text => {
  expect(parseText(text)).toBeNull();
});
