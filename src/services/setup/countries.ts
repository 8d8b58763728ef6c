import {ICountry, countries} from 'countries-list';
import {data as currencyRecords} from 'currency-codes';
import {foldText} from '../../utils/text';

export interface NamedCode {
  code: string;
  name: string;
}

const COUNTRIES = new Map<string, ICountry>(Object.entries(countries));

function sortByName(items: NamedCode[]): NamedCode[] {
  return items.sort((left, right) => (foldText(left.name) < foldText(right.name) ? -1 : 1));
}

/** Lists the countries with their ISO 3166-1 alpha-2 codes, by English name. */
export function listCountries(): NamedCode[] {
  return sortByName([...COUNTRIES].map(([code, {name}]) => ({code, name})));
}

export function isCountryCode(code: string): boolean {
  return COUNTRIES.has(code);
}

export function getCountryName(code: string): string {
  return COUNTRIES.get(code)?.name ?? code;
}

/** Lists the ISO 4217 currencies that a country uses, which leaves out metals and test codes. */
export function listCurrencies(): NamedCode[] {
  const usedCodes = new Set<string>([...COUNTRIES.values()].flatMap(country => country.currency));
  return sortByName(
    currencyRecords
      .filter(record => usedCodes.has(record.code))
      .map(record => ({code: record.code, name: record.currency})),
  );
}

export function isCurrencyCode(code: string): boolean {
  return currencyRecords.some(record => record.code === code);
}

export function findCountryCurrency(countryCode: string): string | null {
  return COUNTRIES.get(countryCode)?.currency.find(isCurrencyCode) ?? null;
}
