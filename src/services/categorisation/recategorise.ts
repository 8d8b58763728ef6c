import {SQL, sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {suggestions, transactions} from '../../database/schema';
import type {Suggestion, TransactionRecord} from '../../types';
import {splitIntoChunks} from '../../utils/collections';
import type {ReferenceData} from '../settings/referenceData';
import {SUGGESTION_FIELD, loadTransactions} from '../transactions/loadTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {applySuggestion} from '../transactions/transactionRecord';
import {createCategoriser} from './categoriser';
import {listNormPayees} from './payeeHistory';
import {createSimilarityIndex} from './similarPayees';

const RECORDS_PER_CHUNK = 1000;
const IS_UNCONFIRMED = sql`${transactions.status} <> 'confirmed'`;

/** Returns the condition for the transactions that an automatic stage may change. */
export function isOpenToSuggestions({business}: ReferenceData): SQL {
  return sql`(${IS_UNCONFIRMED} and ${transactions.transferId} is null
    and ${transactions.linkedAmount} = 0 and +${transactions.date} > ${business.lockDate ?? ''})`;
}

/** Returns `suggestion` when it came from an AI stage and its category is still active. */
function retainAiSuggestion(
  reference: ReferenceData,
  suggestion: Suggestion | null,
): Suggestion | null {
  const isAi = suggestion?.source === 'localAi' || suggestion?.source === 'remoteAi';
  return isAi && !reference.categories.get(suggestion.categoryId)?.archived ? suggestion : null;
}

function isSameDecision(left: Suggestion | null, right: Suggestion | null): boolean {
  return (
    left?.categoryId === right?.categoryId &&
    left?.source === right?.source &&
    left?.confidence === right?.confidence
  );
}

/**
 * Runs rules, history and similarity again on the unconfirmed transactions that meet `condition`.
 * Returns the changed records as they were before, which `storeTransactions` can restore.
 */
export async function recategoriseTransactions(
  session: Session,
  reference: ReferenceData,
  condition: SQL = sql`true`,
): Promise<TransactionRecord[]> {
  const {id, payee, normPayee, note, amount} = transactions;
  const rows = await selectRows(
    session,
    {id, payee, normPayee, note, amount, suggestion: SUGGESTION_FIELD},
    sql`${transactions} where ${isOpenToSuggestions(reference)} and ${condition}`,
  );
  if (rows.length === 0) {
    return [];
  }
  const categorise = await createCategoriser(
    session,
    reference,
    rows.map(row => row.normPayee),
  );
  const changes = new Map<number, Suggestion | null>();
  for (const row of rows) {
    const suggestion = categorise(row) ?? retainAiSuggestion(reference, row.suggestion);
    if (!isSameDecision(suggestion, row.suggestion)) {
      changes.set(row.id, suggestion);
    }
  }

  const previousRecords: TransactionRecord[] = [];
  for (const ids of splitIntoChunks([...changes.keys()], RECORDS_PER_CHUNK)) {
    const records = await loadTransactions(session, ids);
    const changedRecords = records.map(record =>
      applySuggestion(reference, record, changes.get(record.id) ?? null),
    );
    await storeTransactions(session, reference, changedRecords);
    previousRecords.push(...records);
  }
  return previousRecords;
}

/** Applies what confirmations of `normPayees` teach to the same and similar payees. */
export async function recategoriseSimilarPayees(
  session: Session,
  reference: ReferenceData,
  normPayees: Iterable<string>,
): Promise<TransactionRecord[]> {
  const findSimilar = createSimilarityIndex(await listNormPayees(session, IS_UNCONFIRMED));
  const affectedPayees = [...new Set(normPayees)]
    .flatMap(findSimilar)
    .map(match => match.normPayee);
  const isDecidedByRule = sql`exists (select 1 from ${suggestions}
    where ${suggestions.transactionId} = ${transactions.id} and ${suggestions.source} = 'rule')`;
  const condition = sql`${isInList(transactions.normPayee, affectedPayees)} and not ${isDecidedByRule}`;
  return recategoriseTransactions(session, reference, condition);
}
