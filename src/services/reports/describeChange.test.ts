import {TEST_FORMATTER} from '../../../dev/testing/testReports';
import {describeChange} from './describeChange';

function describeAmounts(amount, previousAmount, isRiseGood) {
  const headline = {figure: {amount, previous: {amount: previousAmount}}};
  const comparison = {description: 'the month before'};
  return describeChange({headline, comparison, isRiseGood}, TEST_FORMATTER);
}

test.each([
  [11200, 10000, '12% up on the month before'],
  [5000, -10000, '£150.00 up on the month before'],
  [-5000, 10000, '£150.00 down on the month before'],
  [10001, 10000, '£0.01 up on the month before'],
  [10000, 10000, 'The same as the month before'],
])('describes %i after %i as "%s"', (amount, previousAmount, expectedText) => {
  expect(describeAmounts(amount, previousAmount).text).toBe(expectedText);
});

test('describes no change from a period with nothing in it', () => {
  expect(describeAmounts(5000, 0)).toBeNull();
});

test('a fall in spending is good news', () => {
  expect(describeAmounts(5000, 10000, false).isGood).toBe(true);
});
