import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {getNextId, upsertRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {categories, suggestions, transactions} from '../../database/schema';
import type {Category} from '../../types';
import {requireValue} from '../../utils/collections';
import type {ProgressOptions} from '../../utils/progress';
import {recategoriseTransactions} from '../categorisation/recategorise';
import {SYSTEM_ACCOUNTS, getCategoryClass} from '../ledger/ledgerAccounts';
import {isCategoryTypeFixed, repostCategory} from './categoryType';
import {assertUnique, createNameSchema} from './names';
import {ReferenceData, loadReferenceData} from './referenceData';
import {RowInUseError, isRowInUse} from './references';
import {clearUnusableDefaults} from './taxCodes';

const FIRST_LEDGER_CODES: Record<Category['type'], number> = {
  income: 4010,
  expense: 7000,
  transfer: 3400,
};
const LEDGER_CODE_STEP = 10;

/** The codes 1201 to 1299 belong to the bank, cash and card accounts. */
function isReservedLedgerCode(code: string): boolean {
  return (
    /^12(?!00)\d\d$/.test(code) ||
    Object.values(SYSTEM_ACCOUNTS).some(account => account.code === code)
  );
}

export const categorySchema = z.object({
  name: createNameSchema('Enter a name for the category.'),
  type: z.enum(categories.type.enumValues),
  ledgerCode: z
    .string()
    .trim()
    .regex(/^[A-Za-z0-9][A-Za-z0-9./-]{0,11}$/, 'Use up to 12 letters or digits, such as 7010.')
    .refine(code => !isReservedLedgerCode(code), 'This code is taken. Choose another.'),
  icon: z.string(),
  color: z.string(),
  defaultTaxCodeId: z.number().nullable(),
});

export type CategoryInput = z.input<typeof categorySchema> & {id?: number};

export class FixedCategoryTypeError extends Error {
  constructor(categoryId: number) {
    super(`Category ${categoryId} is a default or used by invoices, so its type cannot change`);
  }
}

function getCategory(reference: ReferenceData, categoryId: number): Category {
  return requireValue(reference.categories.get(categoryId), `Category ${categoryId}`);
}

/** Returns the first free ledger code in the range for categories of `type`. */
export function proposeLedgerCode(reference: ReferenceData, type: Category['type']): string {
  const usedCodes = new Set([...reference.categories.values()].map(row => row.ledgerCode));
  let code = FIRST_LEDGER_CODES[type];
  while (usedCodes.has(String(code))) {
    code += LEDGER_CODE_STEP;
  }
  return String(code);
}

/**
 * Saves a category. Moving it to another class of account posts its transactions again, so a locked
 * one prevents that.
 */
export function saveCategory(
  database: Database,
  input: CategoryInput,
  options: ProgressOptions = {},
): Promise<Category> {
  return database.write(async session => {
    const reference = await loadReferenceData(session);
    const previous = input.id === undefined ? null : getCategory(reference, input.id);
    const category: Category = {
      ...categorySchema.parse(input),
      id: previous?.id ?? (await getNextId(session, categories)),
      key: previous?.key ?? null,
      archived: previous?.archived ?? false,
    };
    assertUnique(reference.categories, category, 'name');
    assertUnique(reference.categories, category, 'ledgerCode');
    await upsertRows(session, categories, [category]);
    await clearUnusableDefaults(session);
    if (previous && getCategoryClass(previous) !== getCategoryClass(category)) {
      if (await isCategoryTypeFixed(session, previous)) {
        throw new FixedCategoryTypeError(previous.id);
      }
      await repostCategory(session, previous, category.type, options);
    }
    return category;
  });
}

/** Stops offering a category in the inbox. Transactions that are filed under it stay there. */
async function withdrawCategory(session: Session, categoryId: number): Promise<void> {
  await session.db.update(categories).set({archived: true}).where(eq(categories.id, categoryId));
  const isAwaitingReview = sql`${transactions.status} = 'uncategorised' and ${transactions.id} in
    (select ${suggestions.transactionId} from ${suggestions} where ${suggestions.categoryId} = ${categoryId})`;
  await recategoriseTransactions(session, await loadReferenceData(session), isAwaitingReview);

  const alternatives = sql`json_each(${suggestions.alternatives})`;
  await session.db
    .update(suggestions)
    .set({
      alternatives: sql`(select json_group_array(json(value)) from ${alternatives}
        where value ->> 'categoryId' <> ${categoryId})`,
    })
    .where(
      sql`exists (select 1 from ${alternatives} where value ->> 'categoryId' = ${categoryId})`,
    );
}

export function setCategoryArchived(
  database: Database,
  categoryId: number,
  archived: boolean,
): Promise<void> {
  return database.write(async session => {
    if (archived) {
      await withdrawCategory(session, categoryId);
    } else {
      await session.db.update(categories).set({archived}).where(eq(categories.id, categoryId));
    }
  });
}

/** A default category, and one that a transaction, a rule or an invoice has, can only be archived. */
async function isCategoryDeletable(session: Session, category: Category): Promise<boolean> {
  return category.key === null && !(await isRowInUse(session, categories, category.id));
}

export interface CategoryUsage {
  category: Category;
  isTypeFixed: boolean;
  isDeletable: boolean;
}

/** Returns a category with what its use allows, or null when it does not exist. */
export async function findCategoryUsage(
  session: Session,
  categoryId: number,
): Promise<CategoryUsage | null> {
  const category = (await loadReferenceData(session)).categories.get(categoryId);
  if (!category) {
    return null;
  }
  return {
    category,
    isTypeFixed: await isCategoryTypeFixed(session, category),
    isDeletable: await isCategoryDeletable(session, category),
  };
}

export function deleteCategory(database: Database, categoryId: number): Promise<void> {
  return database.write(async session => {
    const category = getCategory(await loadReferenceData(session), categoryId);
    if (!(await isCategoryDeletable(session, category))) {
      throw new RowInUseError(categories, categoryId);
    }
    await withdrawCategory(session, categoryId);
    await session.db.delete(categories).where(eq(categories.id, categoryId));
  });
}
