import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Classification, LocalModel, ModelCategory} from '../../platform/localModel';
import type {Suggestion, Transaction} from '../../types';
import {groupBy} from '../../utils/collections';
import {listActive, loadReferenceData} from '../settings/referenceData';

/** Each confirmed payee costs one embedding, and one comparison with every new payee. */
const MAX_CONFIRMED_PAYEES_PER_CATEGORY = 12;

export type PayeeQuery = Pick<Transaction, 'payee' | 'direction'>;

/** Loads the active categories, each with the payees most recently confirmed in it. */
export async function loadModelCategories(session: Session): Promise<ModelCategory[]> {
  const {categories} = await loadReferenceData(session);
  // The inner query reads only the history index, and takes each payee's latest confirmation.
  const rows = await selectRows(
    session,
    {categoryId: transactions.categoryId, payee: transactions.displayPayee},
    sql`${transactions} where ${transactions.id} in (select id from (
      select id, row_number() over (partition by category_id order by latest desc) as recency
      from (select id, category_id, max(confirmed_at) as latest from ${transactions}
        where status = 'confirmed' and category_id is not null group by norm_payee))
      where recency <= ${MAX_CONFIRMED_PAYEES_PER_CATEGORY})`,
  );
  const rowsByCategory = groupBy(rows, row => row.categoryId);
  return listActive(categories).map(({id, name, key}) => ({
    id,
    name,
    key,
    confirmedPayees: (rowsByCategory.get(id) ?? []).map(row => row.payee),
  }));
}

function isValidScore(
  {categoryId, confidence}: Pick<Classification, 'categoryId' | 'confidence'>,
  categories: ModelCategory[],
): boolean {
  return confidence >= 0 && confidence <= 1 && categories.some(({id}) => id === categoryId);
}

/** Asks the model, and discards whatever is not one of `categories`. Rejects when the model does. */
export async function classifyPayee(
  localModel: LocalModel,
  categories: ModelCategory[],
  {payee, direction}: PayeeQuery,
): Promise<Suggestion | null> {
  const result = await localModel.classify(payee, categories, direction);
  if (!result || !isValidScore(result, categories)) {
    return null;
  }
  return {
    categoryId: result.categoryId,
    source: 'localAi',
    confidence: result.confidence,
    influences: result.influences,
    alternatives: result.alternatives.filter(score => isValidScore(score, categories)),
    accepted: null,
  };
}

/** Returns the model's suggestion for one payee; null when it has none, is missing or is too slow. */
export async function suggestWithModel(
  database: Database,
  localModel: LocalModel,
  query: PayeeQuery,
): Promise<Suggestion | null> {
  const categories = await database.read(loadModelCategories);
  return classifyPayee(localModel, categories, query).catch(() => null);
}
