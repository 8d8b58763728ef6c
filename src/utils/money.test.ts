import Big from 'big.js';
import fc from 'fast-check';
import {
  MAX_AMOUNT,
  calculateAddedTax,
  calculateIncludedTax,
  calculateLineNet,
  convertPercentToRate,
  convertRateToPercent,
  formatDecimal,
  getMinorDigits,
  getSignedAmount,
  isValidRate,
  parseMinorUnits,
  prorateAmount,
} from './money';

fc.configureGlobal({seed: 1, numRuns: 300});

const amounts = fc.integer({min: -MAX_AMOUNT, max: MAX_AMOUNT});
const rates = fc.integer({min: 0, max: 100_000}).map(hundredths => formatDecimal(hundredths, 2));

function roundHalfUp(value) {
  return value.round(0, Big.roundHalfUp).toNumber() + 0;
}

test.each([
  ['JPY', 0],
  ['GBP', 2],
  ['KWD', 3],
  ['FRF', 2],
])('%s has %i minor digits', (currency, expectedDigits) => {
  expect(getMinorDigits(currency)).toBe(expectedDigits);
});

test('rejects a malformed currency code', () => {
  expect(() => getMinorDigits('£')).toThrow(RangeError);
});

test.each([
  [5, 3],
  [-5, -3],
  [-1, -1],
  [0, 0],
])('half of %i rounds away from zero to %i', (amount, expectedAmount) => {
  expect(prorateAmount(amount, 1, 2)).toBe(expectedAmount);
});

test('a negative share that rounds to zero is not negative zero', () => {
  expect(prorateAmount(-1, 1, 3)).toBe(0);
});

test.each([
  [5997, '200', 1199],
  [10000, '88.75', 888],
])('the tax on top of %i at %s‰ is %i', (netAmount, rate, expectedTax) => {
  expect(calculateAddedTax(netAmount, rate)).toBe(expectedTax);
});

test('42.50 at 20% contains 7.08 of tax', () => {
  expect(calculateIncludedTax(4250, '200')).toBe(708);
});

test('added tax equals decimal arithmetic', () => {
  fc.assert(
    fc.property(amounts, rates, (amount, rate) => {
      expect(calculateAddedTax(amount, rate)).toBe(roundHalfUp(Big(amount).times(rate).div(1000)));
    }),
  );
});

test('included tax equals decimal arithmetic', () => {
  fc.assert(
    fc.property(amounts, rates, (amount, rate) => {
      const expectedTax = roundHalfUp(Big(amount).times(rate).div(Big(rate).plus(1000)));
      expect(calculateIncludedTax(amount, rate)).toBe(expectedTax);
    }),
  );
});

test('a gross amount contains the tax that was added to its net amount', () => {
  fc.assert(
    fc.property(amounts, rates, (netAmount, rate) => {
      const tax = calculateAddedTax(netAmount, rate);
      expect(calculateIncludedTax(netAmount + tax, rate)).toBe(tax);
    }),
  );
});

test('the tax of a refund cancels the tax of its sale', () => {
  fc.assert(
    fc.property(amounts, rates, (amount, rate) => {
      expect(calculateIncludedTax(amount, rate) + calculateIncludedTax(-amount, rate)).toBe(0);
    }),
  );
});

test.each([
  ['3', 1999, 5997],
  ['1.15', 2750, 3163],
  ['0.5', -1, -1],
])('%s units at %i are %i', (qty, unitPrice, expectedNet) => {
  expect(calculateLineNet(qty, unitPrice)).toBe(expectedNet);
});

test.each(['', '-1', '1.234', '1e2', '20%'])('"%s" is not a rate', rate => {
  expect(isValidRate(rate)).toBe(false);
});

test('a rate survives conversion to a percentage', () => {
  fc.assert(
    fc.property(rates, rate => {
      expect(convertPercentToRate(convertRateToPercent(rate))).toBe(Big(rate).toFixed());
    }),
  );
});

test.each([
  [-5, 2, '-0.05'],
  [1234, 0, '1234'],
  [1234, 3, '1.234'],
])('%i with %i minor digits is %s', (amount, minorDigits, expectedText) => {
  expect(formatDecimal(amount, minorDigits)).toBe(expectedText);
});

test('an amount survives formatting and parsing', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom(0, 2, 3), (amount, minorDigits) => {
      expect(parseMinorUnits(formatDecimal(amount, minorDigits), minorDigits)).toBe(amount);
    }),
  );
});

test('rejects more decimals than the currency has', () => {
  expect(() => parseMinorUnits('1.005', 2)).toThrow(RangeError);
});

test('money out is negative', () => {
  expect(getSignedAmount({amount: 250, direction: 'out'})).toBe(-250);
});
