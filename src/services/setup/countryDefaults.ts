// What setup proposes for a country. The user confirms or edits every value.
import type {DeviceLocale} from '../../platform/locale';
import type {TaxCode} from '../../types';
import type {FiscalYearStart} from '../../utils/dates';
import {convertPercentToRate} from '../../utils/money';
import {findCountryCurrency, isCountryCode, isCurrencyCode} from './countries';

export type TaxCodeDraft = Omit<TaxCode, 'id' | 'archived'>;

const FALLBACK_COUNTRY = 'US';

/** The standard rate, then the reduced rates, in percent. */
const TAX_PERCENTAGES: Record<string, string> = {
  AE: '5',
  AT: '20 13 10',
  AU: '10',
  BE: '21 12 6',
  BG: '20 9',
  CA: '5 13 14 15',
  CH: '8.1 3.8 2.6',
  CY: '19 9 5',
  CZ: '21 12',
  DE: '19 7',
  DK: '25',
  EE: '24 13 9',
  ES: '21 10 4',
  FI: '25.5 13.5 10',
  FR: '20 10 5.5',
  GB: '20 5',
  GR: '24 13 6',
  HR: '25 13 5',
  HU: '27 18 5',
  IE: '23 13.5 9',
  IN: '18 5',
  IT: '22 10 5 4',
  JP: '10 8',
  KE: '16',
  LT: '21 12 5',
  LU: '17 14 8 3',
  LV: '21 12 5',
  MT: '18 7 5',
  MX: '16',
  NG: '7.5',
  NL: '21 9',
  NO: '25 15 12',
  NZ: '15',
  PH: '12',
  PL: '23 8 5',
  PT: '23 13 6',
  RO: '21 11',
  SA: '15',
  SE: '25 12 6',
  SG: '9',
  SI: '22 9.5 5',
  SK: '23 19 5',
  ZA: '15',
};

const TAX_NAMES: Record<string, string> = {
  AU: 'GST',
  CA: 'GST/HST',
  IN: 'GST',
  JP: 'consumption tax',
  NZ: 'GST',
  SG: 'GST',
  US: 'sales tax',
};

/** The month and day on which the tax year starts, where that is not 1 January. */
const FISCAL_YEAR_STARTS: Record<string, [number, number]> = {
  AU: [7, 1],
  BD: [7, 1],
  GB: [4, 6],
  HK: [4, 1],
  IN: [4, 1],
  NZ: [4, 1],
  PK: [7, 1],
  ZA: [3, 1],
};

/** Returns the name of the country's tax on sales as it stands inside a sentence. */
export function getTaxName(country: string): string {
  return TAX_NAMES[country] ?? 'VAT';
}

export function proposeFiscalYearStart(country: string): FiscalYearStart {
  const [fiscalStartMonth, fiscalStartDay] = FISCAL_YEAR_STARTS[country] ?? [1, 1];
  return {fiscalStartMonth, fiscalStartDay};
}

/** Returns the device's country and currency, or fallbacks where it reports no usable ones. */
export function proposeRegion(locale: DeviceLocale): {country: string; currency: string} {
  const country =
    locale.country && isCountryCode(locale.country) ? locale.country : FALLBACK_COUNTRY;
  const localeCurrency = locale.currency && isCurrencyCode(locale.currency) && locale.currency;
  return {country, currency: localeCurrency || (findCountryCurrency(country) ?? '')};
}

/** Returns the country's rates in percent, standard rate first; none where they vary or are unknown. */
export function proposeTaxPercentages(country: string): string[] {
  return TAX_PERCENTAGES[country]?.split(' ') ?? [];
}

/** Returns a code for each distinct positive percentage, followed by the codes without tax. */
export function createTaxCodeDrafts(country: string, percentages: string[]): TaxCodeDraft[] {
  const taxName = getTaxName(country);
  const label = taxName.charAt(0).toUpperCase() + taxName.slice(1);
  const isSalesTax = country === 'US';
  const common = {kind: isSalesTax ? 'sales' : 'both', exemptionReason: ''} as const;
  const ratedCodes = [...new Set(percentages)].map((percent): TaxCodeDraft => ({
    ...common,
    code: `${label} ${percent}%`,
    ratePermille: convertPercentToRate(percent),
    category: 'S',
  }));
  const zeroRated: TaxCodeDraft = {...common, code: 'Zero-rated', ratePermille: '0', category: 'Z'};
  const exempt: TaxCodeDraft = {
    ...zeroRated,
    code: 'Exempt',
    category: 'E',
    exemptionReason: `Exempt from ${taxName}`,
  };
  return isSalesTax ? [...ratedCodes, exempt] : [...ratedCodes, zeroRated, exempt];
}
