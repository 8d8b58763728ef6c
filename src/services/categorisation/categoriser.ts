import {getTableColumns, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {rules} from '../../database/schema';
import type {Rule, Suggestion, Transaction} from '../../types';
import {getMinorDigits} from '../../utils/money';
import type {ReferenceData} from '../settings/referenceData';
import {createRuleMatcher} from './matchRules';
import {suggestFromConfirmations} from './payeeHistory';

export type CategoriserInput = Pick<Transaction, 'payee' | 'normPayee' | 'note' | 'amount'>;

/** Runs rules, history and similarity. Null leaves the transaction to the model stage. */
export type Categoriser = (transaction: CategoriserInput) => Suggestion | null;

/** Loads the rules in the order in which they are tried. */
export function loadRules(session: Session): Promise<Rule[]> {
  return selectRows(session, getTableColumns(rules), sql`${rules} order by ${rules.priority}`);
}

/** Loads what is needed to categorise transactions whose payee is one of `normPayees`. */
export async function createCategoriser(
  session: Session,
  reference: ReferenceData,
  normPayees: Iterable<string>,
): Promise<Categoriser> {
  const activeRules = (await loadRules(session)).filter(
    rule => reference.categories.get(rule.categoryId)?.archived === false,
  );
  const matchRule = createRuleMatcher(activeRules, getMinorDigits(reference.business.currency));
  const suggestionsByPayee = await suggestFromConfirmations(
    session,
    reference,
    new Set(normPayees),
  );
  return transaction =>
    matchRule(transaction) ?? suggestionsByPayee.get(transaction.normPayee) ?? null;
}
