import {eq, ne, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Database, Session} from '../../database/database';
import * as schema from '../../database/schema';
import {createIsoDate} from '../../utils/dates';
import {isCountryCode, isCurrencyCode} from '../setup/countries';
import {createTaxCodeDrafts, proposeTaxPercentages} from '../setup/countryDefaults';
import {createNameSchema} from './names';
import {loadReferenceData} from './referenceData';
import {assignStandardTaxCodes, clearUnusableDefaults} from './taxCodes';

const NON_LEAP_YEAR = 2001;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

/** What setup asks for, and the business details let the user change. */
export const businessBasicsSchema = z.object({
  name: createNameSchema('Enter the name of your business.'),
  country: z.string().refine(isCountryCode, 'Choose a country.'),
  currency: z.string().refine(isCurrencyCode, 'Choose a currency.'),
  fiscalStartMonth: z.int().min(1).max(12),
  fiscalStartDay: z.int().min(1).max(31),
  isTaxRegistered: z.boolean(),
});

export const businessDetailsSchema = businessBasicsSchema.extend({
  address: createTextSchema(300),
  email: createTextSchema(120).refine(
    text => text === '' || z.regexes.unicodeEmail.test(text),
    'Enter an email address such as name@example.com.',
  ),
  phone: createTextSchema(40),
  taxId: createTextSchema(40),
  registrationNumber: createTextSchema(40),
  paymentDetails: createTextSchema(500),
  logoPath: z.string().nullable(),
});

export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

export class FixedCurrencyError extends Error {
  constructor(currency: string) {
    super(`The books contain amounts in ${currency}, so their currency cannot change`);
  }
}

/** Lists the days of `month` (1 to 12) that exist in every year. */
export function listFiscalStartDays(month: number): number[] {
  return Array.from({length: 31}, (_, index) => index + 1).filter(day =>
    createIsoDate(NON_LEAP_YEAR, month, day),
  );
}

/** Returns whether the books contain an amount, which another currency would reinterpret. */
export async function isCurrencyFixed(session: Session): Promise<boolean> {
  const {accounts, invoices, receipts, rules, transactions} = schema;
  const sources = [
    sql`${transactions}`,
    sql`${invoices}`,
    sql`${receipts}`,
    sql`${accounts} where ${ne(accounts.openingBalance, 0)}`,
    sql`${rules} where ${eq(rules.field, 'amount')}`,
  ];
  const conditions = sources.map(source => sql`exists (select 1 from ${source})`);
  const [hasAmount] = await session.db.get<[number]>(
    sql`select ${sql.join(conditions, sql` or `)}`,
  );
  return hasAmount === 1;
}

/**
 * Saves the business's details. Registering for tax adds the country's codes when there are none,
 * and deregistering removes the categories' defaults. Existing records keep their tax.
 */
export function saveBusinessDetails(database: Database, input: BusinessDetails): Promise<void> {
  return database.write(async session => {
    const details = businessDetailsSchema.parse(input);
    const {business, taxCodes} = await loadReferenceData(session);
    if (details.currency !== business.currency && (await isCurrencyFixed(session))) {
      throw new FixedCurrencyError(business.currency);
    }
    await session.db.update(schema.business).set(details);
    await clearUnusableDefaults(session);
    if (details.isTaxRegistered && !business.isTaxRegistered) {
      if (taxCodes.size === 0) {
        const drafts = createTaxCodeDrafts(details.country, proposeTaxPercentages(details.country));
        await session.db.insert(schema.taxCodes).values(drafts);
      }
      await assignStandardTaxCodes(session);
    }
  });
}
