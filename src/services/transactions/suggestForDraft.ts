// What the editor offers while the user types.
import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Suggestion, Transaction} from '../../types';
import {groupBy} from '../../utils/collections';
import {foldText} from '../../utils/text';
import {CategoriserInput, createCategoriser} from '../categorisation/categoriser';
import type {ReferenceData} from '../settings/referenceData';

const MAX_COMPLETION_COUNT = 4;
const SAMPLED_ROW_COUNT = 200;

export type PayeeCompletion = Pick<Transaction, 'displayPayee' | 'categoryId'>;

/** Returns the suggestion of rules, history and similarity for one transaction. */
export async function suggestCategory(
  session: Session,
  reference: ReferenceData,
  input: CategoriserInput,
): Promise<Suggestion | null> {
  const categorise = await createCategoriser(session, reference, [input.normPayee]);
  return categorise(input);
}

/** Lists recent payees that have a word starting with `text`, most used first. */
export async function listPayeeCompletions(
  session: Session,
  text: string,
): Promise<PayeeCompletion[]> {
  const prefix = foldText(text.trim());
  if (prefix === '') {
    return [];
  }
  const {displayPayee, categoryId, searchText, date} = transactions;
  const rows = await selectRows(
    session,
    {displayPayee, categoryId},
    sql`${transactions} where instr(${searchText}, ${prefix})
      and instr(' ' || ${searchText}, ${` ${prefix}`}) + instr(${searchText}, ${`*${prefix}`})
      order by ${date} desc limit ${SAMPLED_ROW_COUNT}`,
  );
  return [...groupBy(rows, row => foldText(row.displayPayee))]
    .filter(([name]) => name !== prefix && ` ${name}`.includes(` ${prefix}`))
    .sort(([, left], [, right]) => right.length - left.length)
    .slice(0, MAX_COMPLETION_COUNT)
    .flatMap(([, uses]) => uses.slice(0, 1));
}
