import type {Database} from '../../database/database';
import {accounts, business, categories, taxCodes} from '../../database/schema';
import {assignStandardTaxCodes} from '../settings/taxCodes';
import {DEFAULT_CATEGORIES} from './defaultCategories';

export interface BusinessSetup extends Omit<typeof business.$inferInsert, 'id'> {
  /** The first code of category S is the standard rate, which categories get as their default. */
  taxCodes: Omit<typeof taxCodes.$inferInsert, 'id'>[];
}

const FIRST_ACCOUNT_NAME = 'Business account';

/** Creates the business with its tax codes, the default categories and a first bank account. */
export function createBusiness(database: Database, setup: BusinessSetup): Promise<void> {
  const {taxCodes: taxCodeInputs, ...details} = setup;
  return database.write(async session => {
    const {db, today} = session;
    await db.insert(business).values({...details, id: 1});
    await db.insert(accounts).values({name: FIRST_ACCOUNT_NAME, type: 'bank', openingDate: today});
    await db.insert(categories).values(DEFAULT_CATEGORIES);
    if (taxCodeInputs.length > 0) {
      await db.insert(taxCodes).values(taxCodeInputs);
      await assignStandardTaxCodes(session);
    }
  });
}
