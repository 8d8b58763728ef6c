import {z} from 'zod';
import type {DeviceLocale} from '../../platform/locale';
import {sequenceSchema} from '../../services/invoices/numbering';
import {businessBasicsSchema} from '../../services/settings/businessDetails';
import {RATE_MESSAGE, isChargeableRate} from '../../services/settings/taxCodes';
import {
  createTaxCodeDrafts,
  proposeFiscalYearStart,
  proposeRegion,
  proposeTaxPercentages,
} from '../../services/setup/countryDefaults';
import type {BusinessSetup} from '../../services/setup/createBusiness';
import type {Formatter} from '../../utils/formatter';
import {convertRateToPercent} from '../../utils/money';
import {parsePercentInput} from '../settings/taxCodes/percentInput';

const fieldsSchema = businessBasicsSchema.extend({
  invoicePrefix: sequenceSchema.shape.prefix,
  nextInvoiceNo: sequenceSchema.shape.nextNo,
  taxRates: z.array(z.object({percent: z.string()})),
});

export type SetupValues = z.input<typeof fieldsSchema>;

export function createSetupSchema(formatter: Formatter): z.ZodType<BusinessSetup, SetupValues> {
  return fieldsSchema.transform(({taxRates, ...details}, context): BusinessSetup => {
    if (!details.isTaxRegistered) {
      return {...details, taxCodes: []};
    }
    const percentages = taxRates.flatMap(({percent}, index) => {
      const rate = parsePercentInput(formatter, percent);
      if (!isChargeableRate(rate)) {
        context.addIssue({
          code: 'custom',
          path: ['taxRates', index, 'percent'],
          message: RATE_MESSAGE,
        });
        return [];
      }
      return convertRateToPercent(rate);
    });
    return {...details, taxCodes: createTaxCodeDrafts(details.country, percentages)};
  });
}

/** Returns the country's rates as typed text, or one empty rate where the user must supply it. */
export function proposeTaxRates(formatter: Formatter, country: string): SetupValues['taxRates'] {
  const percentages = proposeTaxPercentages(country).map(formatter.formatDecimalInput);
  return (percentages.length > 0 ? percentages : ['']).map(percent => ({percent}));
}

export function proposeSetupValues(formatter: Formatter, locale: DeviceLocale): SetupValues {
  const region = proposeRegion(locale);
  return {
    ...region,
    ...proposeFiscalYearStart(region.country),
    name: '',
    isTaxRegistered: false,
    taxRates: proposeTaxRates(formatter, region.country),
    invoicePrefix: 'INV-',
    nextInvoiceNo: '1',
  };
}
