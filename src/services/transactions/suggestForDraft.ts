// What the editor and the inbox offer while the user decides.
import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {LocalModel} from '../../platform/localModel';
import type {Direction, Suggestion, Transaction, TransactionRecord} from '../../types';
import {groupBy} from '../../utils/collections';
import {parsePayee} from '../../utils/payee';
import {foldText} from '../../utils/text';
import {suggestWithModel} from '../ai/suggestWithModel';
import {CategoriserInput, createCategoriser} from '../categorisation/categoriser';
import {ReferenceData, listActive, loadReferenceData} from '../settings/referenceData';
import {isAiSuggestion, setPayee} from './transactionRecord';

/** The model is not asked about a shorter payee, which is still being typed. */
const MIN_MODEL_PAYEE_LENGTH = 3;
const MAX_COMPLETION_COUNT = 4;
const SAMPLED_ROW_COUNT = 200;

/** Returns the suggestion of rules, history and similarity for one transaction. */
export async function suggestCategory(
  session: Session,
  reference: ReferenceData,
  input: CategoriserInput,
): Promise<Suggestion | null> {
  const categorise = await createCategoriser(session, reference, [input.normPayee]);
  return categorise(input);
}

/** Runs the whole pipeline on the editor's fields. `stored` is the transaction being edited, if any. */
export async function suggestForDraft(
  database: Database,
  localModel: LocalModel,
  stored: TransactionRecord | null,
  fields: Pick<Transaction, 'displayPayee' | 'note' | 'amount' | 'direction'>,
): Promise<Suggestion | null> {
  const {displayPayee, direction} = fields;
  const {payee, normPayee} = stored
    ? setPayee(stored, displayPayee)
    : {payee: displayPayee, ...parsePayee(displayPayee)};
  if (payee === '') {
    return null;
  }
  const suggestion = await database.read(async session =>
    suggestCategory(session, await loadReferenceData(session), {...fields, payee, normPayee}),
  );
  if (suggestion || payee.length < MIN_MODEL_PAYEE_LENGTH) {
    return suggestion;
  }
  const isAnswered =
    stored?.payee === payee && stored.direction === direction && isAiSuggestion(stored.suggestion);
  return isAnswered
    ? stored.suggestion
    : suggestWithModel(database, localModel, {payee, direction});
}

/** Lists recent payees that have a word starting with `text`, most used first. */
export async function listPayeeCompletions(session: Session, text: string): Promise<string[]> {
  const prefix = foldText(text.trim());
  if (prefix === '') {
    return [];
  }
  // Brackets make a character literal in a GLOB pattern.
  const wordStartPattern = `*[^a-z0-9]${prefix.replace(/[*?[]/g, '[$&]')}*`;
  const {displayPayee, searchText, date} = transactions;
  const rows = await selectRows(
    session,
    {displayPayee},
    sql`${transactions} where instr(${searchText}, ${prefix})
      and ' ' || ${searchText} glob ${wordStartPattern}
      order by ${date} desc limit ${SAMPLED_ROW_COUNT}`,
  );
  return [...groupBy(rows, row => foldText(row.displayPayee))]
    .filter(([name]) => name !== prefix && ` ${name}`.includes(` ${prefix}`))
    .sort(([, left], [, right]) => right.length - left.length)
    .slice(0, MAX_COMPLETION_COUNT)
    .flatMap(([, uses]) => uses[0]?.displayPayee ?? []);
}

/** Lists the categories that were recently used most for `direction`, then its other usual ones. */
export async function listCommonCategoryIds(
  session: Session,
  direction: Direction,
): Promise<number[]> {
  const usedRows = await selectRows(
    session,
    {id: sql<number>`category_id`},
    sql`(select category_id, direction from ${transactions} order by date desc
        limit ${SAMPLED_ROW_COUNT})
      where direction = ${direction} group by category_id order by count(*) desc`,
  );
  const {categories} = await loadReferenceData(session);
  const usualIds = listActive(categories)
    .filter(({type}) => type === (direction === 'in' ? 'income' : 'expense'))
    .map(category => category.id);
  const usedIds = usedRows.map(row => row.id).filter(id => categories.get(id)?.archived === false);
  return [...new Set([...usedIds, ...usualIds])];
}

/**
 * Returns the text for a rule on this payee. Rules match the original text, so it is the longest
 * start of the readable name that occurs there, without a branch number.
 */
export function getRuleText({
  payee,
  displayPayee,
}: Pick<Transaction, 'payee' | 'displayPayee'>): string {
  const words = displayPayee.replace(/\s+#?\d+$/, '').split(' ');
  const prefixes = words.map((_, index) => words.slice(0, words.length - index).join(' '));
  return prefixes.find(prefix => payee.toLowerCase().includes(prefix.toLowerCase())) ?? payee;
}
