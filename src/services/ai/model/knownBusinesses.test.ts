import {createBusinessFinder} from './knownBusinesses';
import {normaliseText} from './modelText';

const findBusiness = createBusinessFinder([
  {kind: 'fuel', categoryKey: 'vehicle', names: 'costcogas', ambiguousNames: 'shell'},
  {kind: 'food wholesale', categoryKey: 'stock', names: 'costco', ambiguousNames: ''},
  {kind: 'hardware store', categoryKey: 'stock', names: 'homedepot', ambiguousNames: 'bq'},
]);

test.each([
  ['THE HOME DEPOT #7013', 'hardware store'],
  ['PAYPAL *HOMEDEPOT.COM', 'hardware store'],
  ['B & Q 1182 LEEDS', 'hardware store'],
  ['COSTCO GAS W1261', 'fuel'],
  ['CARD PAYMENT TO SHELL 0412 LEEDS', 'fuel'],
  ['SHELL BEACH CAFE', undefined],
  ['SQ *COSTCO LEEDS', 'food wholesale'],
  ['CAFE AT COSTCO', undefined],
  ['THE', undefined],
])('finds in %p the kind %p', (payee, kind) => {
  expect(findBusiness(payee)?.kind).toBe(kind);
});

test.each([
  ["McDonald's #1204", 'mcdonalds'],
  ['Café Müller', 'cafe muller'],
  ['AT&T*BILL 2K4LM9XZ0', 'att bill'],
  ['SHELL0412 O2', 'shell o2'],
  ['label0vehicle', ''],
])('normalises %p to %p', (text, expected) => {
  expect(normaliseText(text)).toBe(expected);
});
