import {convertToMinorUnits, createAmountTokeniser, detectDecimalSeparator} from './parseAmounts';

function parseColumn(texts, minorDigits = 2) {
  const tokens = texts.map(createAmountTokeniser());
  const {decimalSeparator} = detectDecimalSeparator(tokens, minorDigits);
  return tokens.map(token => token && convertToMinorUnits(token, decimalSeparator, minorDigits));
}

test.each([
  '-1234.50',
  '-1,234.5',
  '-1.234,50',
  '−1 234,50',
  '-1\u00a0234,50 zł',
  "-1'234.50",
  '(1,234.50)',
  '$(1,234.50)',
  '($1,234.50)',
  '1234.50-',
  '-£1,234.50',
  'R$ -1.234,50',
  'EUR -1234,50',
  '-1234.50EUR',
  '1,234.50 Dr',
  '- 1234.5000',
  '-Rs.1,234.50',
  '-kr. 1.234,50',
  '－１２３４．５０',
])('reads "%s"', text => {
  expect(parseColumn([text])).toEqual([-123450]);
});

test.each(['abc', '12-34', '1,23,4.00', '12 apples', '1.2.3', '1e5', '99999999999999999'])(
  'rejects "%s"',
  text => {
    expect(parseColumn([text, '1.00'])[0]).toBeNull();
  },
);

test('reads lakh grouping', () => {
  expect(parseColumn(['1,23,456.00'])).toEqual([12345600]);
});

test('lets the other values decide what a lone separator means', () => {
  expect(parseColumn(['-2.000', '47,3'])).toEqual([-200000, 4730]);
});

test('reads three decimals in a currency that has them', () => {
  expect(parseColumn(['12.345'], 3)).toEqual([12345]);
});
