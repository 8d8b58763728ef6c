import {taxCodeSchema} from '../settings/taxCodes';
import {findCountryCurrency, listCountries, listCurrencies} from './countries';
import {
  createTaxCodeDrafts,
  proposeFiscalYearStart,
  proposeRegion,
  proposeTaxPercentages,
} from './countryDefaults';

function proposeTaxCodes(country) {
  return createTaxCodeDrafts(country, proposeTaxPercentages(country));
}

test.each([
  [['GB', 'GBP'], {country: 'GB', currency: 'GBP'}],
  [['CH', null], {country: 'CH', currency: 'CHF'}],
  [['419', null], {country: 'US', currency: 'USD'}],
  [['AQ', null], {country: 'AQ', currency: ''}],
])('a locale with %j proposes %j', ([country, currency], expectedRegion) => {
  expect(proposeRegion({country, currency})).toEqual(expectedRegion);
});

test.each([
  ['GB', 4, 6],
  ['AU', 7, 1],
  ['DE', 1, 1],
])('the year in %s starts in month %i on day %i', (country, fiscalStartMonth, fiscalStartDay) => {
  expect(proposeFiscalYearStart(country)).toEqual({fiscalStartMonth, fiscalStartDay});
});

test.each([
  ['GB', ['VAT 20%', 'VAT 5%', 'Zero-rated', 'Exempt']],
  ['AU', ['GST 10%', 'Zero-rated', 'Exempt']],
  ['US', ['Exempt']],
])('the tax codes of %s are %j', (country, expectedCodes) => {
  expect(proposeTaxCodes(country).map(draft => draft.code)).toEqual(expectedCodes);
});

test('every proposed tax code is valid', () => {
  const drafts = listCountries().flatMap(({code}) => proposeTaxCodes(code));

  expect(drafts.filter(draft => !taxCodeSchema.safeParse(draft).success)).toEqual([]);
});

test('every proposed currency can be chosen from the list', () => {
  const proposedCodes = listCountries().flatMap(({code}) => findCountryCurrency(code) ?? []);

  expect(listCurrencies().map(({code}) => code)).toEqual(expect.arrayContaining(proposedCodes));
});

test('countries are sorted without regard to accents', () => {
  expect(listCountries().at(-1).name).toBe('Zimbabwe');
});
