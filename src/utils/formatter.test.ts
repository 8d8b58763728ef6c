import fc from 'fast-check';
import {createFormatter} from './formatter';
import {MAX_AMOUNT} from './money';

fc.configureGlobal({seed: 1, numRuns: 100});

const amounts = fc.integer({min: -MAX_AMOUNT, max: MAX_AMOUNT});
const british = createFormatter('en-GB', 'GBP');

test.each([
  [123456, {}, '£1,234.56'],
  [-5, {}, '−£0.05'],
  [500, {showPlus: true}, '+£5.00'],
  [0, {showPlus: true}, '£0.00'],
  [123450, {isRounded: true}, '£1,235'],
  [-40, {isRounded: true}, '£0'],
  [123456, {hideSymbol: true}, '1,234.56'],
])('%i with %j reads %s', (amount, options, expectedText) => {
  expect(british.formatMoney(amount, options)).toBe(expectedText);
});

describe.each([
  ['en-GB', 'GBP'],
  ['de-DE', 'EUR'],
  ['fr-FR', 'EUR'],
  ['de-CH', 'CHF'],
  ['da-DK', 'DKK'],
  ['en-IN', 'INR'],
  ['ja-JP', 'JPY'],
  ['en-KW', 'KWD'],
])('in %s with %s', (locale, currency) => {
  const formatter = createFormatter(locale, currency);

  test('an amount survives editing', () => {
    fc.assert(
      fc.property(amounts, amount => {
        expect(formatter.parseAmountInput(formatter.formatAmountInput(amount))).toBe(amount);
      }),
    );
  });

  test('a displayed amount can be pasted', () => {
    fc.assert(
      fc.property(amounts, amount => {
        expect(formatter.parseAmountInput(formatter.formatMoney(amount))).toBe(amount);
      }),
    );
  });
});

test.each([
  ['en-GB', '12,50', 1250],
  ['en-GB', '1,250', 125000],
  ['en-GB', '.5', 50],
  ['en-GB', '7.', 700],
  ['de-DE', '12.50', 1250],
  ['de-DE', '1.250', 125000],
  ['ar-EG', '١٢٫٥٠', 1250],
])('in %s, "%s" is %i minor units', (locale, text, expectedAmount) => {
  expect(createFormatter(locale, 'EUR').parseAmountInput(text)).toBe(expectedAmount);
});

test.each(['', '-', 'ten', '1.005', '1.2.3', '1e3', '1.234,56', '10000000000.00'])(
  '"%s" is not an amount in en-GB',
  text => {
    expect(british.parseAmountInput(text)).toBeNull();
  },
);

test("a rate has the locale's decimal separator", () => {
  expect(createFormatter('de-DE', 'EUR').formatRate('88.75')).toBe('8,875%');
});

test('a month is Gregorian where the locale has another calendar', () => {
  expect(createFormatter('en-u-ca-persian', 'USD').formatDate('2027-03-01', 'month')).toBe('March');
});

test.each([
  ['2027-03-13', '2027-03-13', '13 Mar 2027'],
  ['2027-03-01', '2027-03-31', 'March 2027'],
  ['2027-01-01', '2027-03-31', 'Jan – Mar 2027'],
  ['2026-10-01', '2027-03-31', 'Oct 2026 – Mar 2027'],
  ['2027-03-02', '2027-03-13', '2 Mar – 13 Mar 2027'],
  ['2026-04-06', '2027-04-05', '6 Apr 2026 – 5 Apr 2027'],
])('%s to %s reads "%s"', (from, to, expectedText) => {
  expect(british.formatDateRange({from, to})).toBe(expectedText);
});
