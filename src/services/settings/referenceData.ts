import {getTableColumns, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {accounts, business, categories, taxCodes} from '../../database/schema';
import type {Account, Business, Category, TaxCode} from '../../types';
import {indexById, requireValue} from '../../utils/collections';
import type {CategoryKey} from '../setup/defaultCategories';

/** The small tables that most features read. Archived rows are included. */
export interface ReferenceData {
  business: Business;
  accounts: Map<number, Account>;
  /** In alphabetical order. */
  categories: Map<number, Category>;
  taxCodes: Map<number, TaxCode>;
}

/** Returns null before the business is set up. */
export async function findBusiness(session: Session): Promise<Business | null> {
  return (await session.db.select().from(business).get()) ?? null;
}

export async function loadBusiness(session: Session): Promise<Business> {
  return requireValue(await findBusiness(session), 'The business');
}

export async function loadReferenceData(session: Session): Promise<ReferenceData> {
  const categoriesByName = sql`${categories} order by ${categories.name} collate nocase`;
  return {
    business: await loadBusiness(session),
    accounts: indexById(await session.db.select().from(accounts)),
    categories: indexById(await selectRows(session, getTableColumns(categories), categoriesByName)),
    taxCodes: indexById(await session.db.select().from(taxCodes)),
  };
}

/** Returns the rows that are not archived. */
export function listActive<T extends {archived: boolean}>(rows: Map<number, T>): T[] {
  return [...rows.values()].filter(row => !row.archived);
}

/** Returns a default category. Default categories can be archived but not deleted. */
export function getCategoryByKey(reference: ReferenceData, key: CategoryKey): Category {
  const category = [...reference.categories.values()].find(candidate => candidate.key === key);
  return requireValue(category, `The category with key ${key}`);
}
