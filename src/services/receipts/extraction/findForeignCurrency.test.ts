import {findForeignCurrency} from './findForeignCurrency';

test.each([
  ['one price in euros', ['Total 12,40 €'], 'GBP', 'EUR'],
  ['one code beside an amount', ['Total CHF 43.20'], 'EUR', 'CHF'],
  ['a code above the prices', ['EUR', 'Summe 12,40'], 'GBP', 'EUR'],
  ['a pound sign that is misread once', ['Total €12.40'], 'GBP', null],
  ['a code inside a name', ['EURO GARAGES', 'Total 12.40'], 'GBP', null],
  ['a conversion beside the books’ currency', ['Total CHF 43.20', 'EUR 45.90'], 'CHF', null],
  ['another country’s dollars', ['Total $12.40'], 'CAD', null],
])('decides the currency of a receipt with %s', (_, texts, currency, expected) => {
  const lines = texts.map(text => ({text, box: [0, 0, 100, 20]}));

  expect(findForeignCurrency(lines, currency)).toBe(expected);
});
