import type {Database} from '../../database/database';
import {accounts, business, categories, taxCodes} from '../../database/schema';
import type {Category, TaxCode} from '../../types';
import {isTaxPostedFor} from '../transactions/tax';
import {DEFAULT_CATEGORIES, STANDARD_RATED_KEYS} from './defaultCategories';

export interface BusinessSetup extends Omit<typeof business.$inferInsert, 'id'> {
  /** The first code of category S is the standard rate, which categories get as their default. */
  taxCodes: Omit<typeof taxCodes.$inferInsert, 'id'>[];
}

const FIRST_ACCOUNT_NAME = 'Business account';

/** Creates the business with its tax codes, the default categories and a first bank account. */
export function createBusiness(database: Database, setup: BusinessSetup): Promise<void> {
  const {taxCodes: taxCodeInputs, ...details} = setup;
  return database.write(async ({db, today}) => {
    await db.insert(business).values({...details, id: 1});
    await db.insert(accounts).values({name: FIRST_ACCOUNT_NAME, type: 'bank', openingDate: today});
    const createdCodes =
      taxCodeInputs.length > 0 ? await db.insert(taxCodes).values(taxCodeInputs).returning() : [];
    await db.insert(categories).values(
      DEFAULT_CATEGORIES.map(category => ({
        ...category,
        defaultTaxCodeId:
          STANDARD_RATED_KEYS.includes(category.key) && isTaxPostedFor(details, category.type)
            ? findStandardCode(createdCodes, category.type)?.id
            : null,
      })),
    );
  });
}

function findStandardCode(codes: TaxCode[], type: Category['type']): TaxCode | undefined {
  const oppositeKind = type === 'income' ? 'purchase' : 'sales';
  return codes.find(code => code.category === 'S' && code.kind !== oppositeKind);
}
