import {and, eq, inArray, isNull} from 'drizzle-orm';
import {z} from 'zod';
import {getNextId, upsertRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {categories, taxCodes} from '../../database/schema';
import type {Category, TaxCode} from '../../types';
import {requireValue} from '../../utils/collections';
import {isValidRate} from '../../utils/money';
import {STANDARD_RATED_KEYS} from '../setup/defaultCategories';
import {isTaxPostedFor} from '../transactions/tax';
import {assertUnique, createNameSchema} from './names';
import {ReferenceData, listActive, loadReferenceData} from './referenceData';
import {RowInUseError, isIdInColumns, listReferringColumns} from './references';

export const RATE_MESSAGE = 'Enter a rate above 0 and up to 100, with at most three decimals.';

/** The EN 16931 categories for which an e-invoice must state why no tax is charged. */
export const CATEGORIES_WITH_REASON: TaxCode['category'][] = ['E', 'AE', 'O'];

/** Returns whether `ratePermille` suits a code that charges tax. */
export function isChargeableRate(ratePermille: string): boolean {
  return isValidRate(ratePermille) && Number(ratePermille) > 0 && Number(ratePermille) <= 1000;
}

export const taxCodeSchema = z
  .object({
    code: createNameSchema('Enter a name for the tax code.'),
    ratePermille: z.string(),
    kind: z.enum(taxCodes.kind.enumValues),
    category: z.enum(taxCodes.category.enumValues),
    exemptionReason: z.string().trim().max(200, 'Use at most 200 characters.'),
  })
  .refine(({category, ratePermille}) => category !== 'S' || isChargeableRate(ratePermille), {
    path: ['ratePermille'],
    message: RATE_MESSAGE,
  })
  .refine(input => !CATEGORIES_WITH_REASON.includes(input.category) || input.exemptionReason, {
    path: ['exemptionReason'],
    message: 'Say why no tax is charged. Invoices show this.',
  })
  .transform(input => ({
    ...input,
    ratePermille: input.category === 'S' ? input.ratePermille : '0',
    exemptionReason: CATEGORIES_WITH_REASON.includes(input.category) ? input.exemptionReason : '',
  }));

export type TaxCodeInput = z.input<typeof taxCodeSchema> & {id?: number};

/** Lists the active codes that can be the default of a category of `type`. */
export function listDefaultTaxCodes(reference: ReferenceData, type: Category['type']): TaxCode[] {
  const oppositeKind = type === 'income' ? 'purchase' : 'sales';
  return isTaxPostedFor(reference.business, type)
    ? listActive(reference.taxCodes).filter(taxCode => taxCode.kind !== oppositeKind)
    : [];
}

/** Gives the first standard code to the usually standard-rated categories that have no default. */
export async function assignStandardTaxCodes(session: Session): Promise<void> {
  const reference = await loadReferenceData(session);
  for (const type of ['income', 'expense'] as const) {
    const standardCode = listDefaultTaxCodes(reference, type).find(code => code.category === 'S');
    await session.db
      .update(categories)
      .set({defaultTaxCodeId: standardCode?.id ?? null})
      .where(
        and(
          eq(categories.type, type),
          inArray(categories.key, STANDARD_RATED_KEYS),
          isNull(categories.defaultTaxCodeId),
        ),
      );
  }
}

/** Removes each category's default that `listDefaultTaxCodes` no longer offers for it. */
export async function clearUnusableDefaults(session: Session): Promise<void> {
  const reference = await loadReferenceData(session);
  const categoryIds = [...reference.categories.values()]
    .filter(
      ({type, defaultTaxCodeId}) =>
        !listDefaultTaxCodes(reference, type).some(code => code.id === defaultTaxCodeId),
    )
    .map(category => category.id);
  await session.db
    .update(categories)
    .set({defaultTaxCodeId: null})
    .where(inArray(categories.id, categoryIds));
}

/** Saves a tax code. Existing transactions and issued invoices keep the tax that they hold. */
export function saveTaxCode(database: Database, input: TaxCodeInput): Promise<TaxCode> {
  return database.write(async session => {
    const reference = await loadReferenceData(session);
    const previous =
      input.id === undefined
        ? null
        : requireValue(reference.taxCodes.get(input.id), `Tax code ${input.id}`);
    const taxCode: TaxCode = {
      ...taxCodeSchema.parse(input),
      id: previous?.id ?? (await getNextId(session, taxCodes)),
      archived: previous?.archived ?? false,
    };
    assertUnique(reference.taxCodes, taxCode, 'code');
    await upsertRows(session, taxCodes, [taxCode]);
    await clearUnusableDefaults(session);
    if (![...reference.taxCodes.values()].some(code => code.category === 'S')) {
      await assignStandardTaxCodes(session);
    }
    return taxCode;
  });
}

export function setTaxCodeArchived(
  database: Database,
  taxCodeId: number,
  archived: boolean,
): Promise<void> {
  return database.write(async session => {
    await session.db.update(taxCodes).set({archived}).where(eq(taxCodes.id, taxCodeId));
    await clearUnusableDefaults(session);
  });
}

/** Returns whether a record has the code. Being a category's default is not a use. */
export function isTaxCodeInUse(session: Session, taxCodeId: number): Promise<boolean> {
  const columns = listReferringColumns(taxCodes).filter(column => column.table !== categories);
  return isIdInColumns(session, columns, taxCodeId);
}

export function deleteTaxCode(database: Database, taxCodeId: number): Promise<void> {
  return database.write(async session => {
    if (await isTaxCodeInUse(session, taxCodeId)) {
      throw new RowInUseError(taxCodes, taxCodeId);
    }
    await session.db
      .update(categories)
      .set({defaultTaxCodeId: null})
      .where(eq(categories.defaultTaxCodeId, taxCodeId));
    await session.db.delete(taxCodes).where(eq(taxCodes.id, taxCodeId));
  });
}
