import {SQL, sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {suggestions, transactions} from '../../database/schema';
import type {Suggestion, TransactionRecord} from '../../types';
import {splitIntoChunks} from '../../utils/collections';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {visitInTimeSlices} from '../../utils/timeSlices';
import type {ReferenceData} from '../settings/referenceData';
import {SUGGESTION_FIELD, loadTransactions} from '../transactions/loadTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {applySuggestion} from '../transactions/transactionRecord';
import {createCategoriser} from './categoriser';
import {listNormPayees} from './payeeHistory';
import {createSimilarityIndex} from './similarPayees';

const RECORDS_PER_CHUNK = 500;
const IS_UNCONFIRMED = sql`${transactions.status} <> 'confirmed'`;

export const IS_DECIDED_BY_RULE = sql`exists (select 1 from ${suggestions}
  where ${suggestions.transactionId} = ${transactions.id} and ${suggestions.source} = 'rule')`;

/** Returns the condition for the transactions that an automatic stage may change. */
export function isOpenToSuggestions({business}: ReferenceData): SQL {
  return sql`(${IS_UNCONFIRMED} and ${transactions.transferId} is null
    and ${transactions.linkedAmount} = 0 and +${transactions.date} > ${business.lockDate ?? ''})`;
}

/**
 * Returns the stored suggestion when it outlasts a run without a result: that of an AI stage, or one
 * that was applied before its category was archived.
 */
function retainSuggestion(
  reference: ReferenceData,
  {status, suggestion}: Pick<TransactionRecord, 'status' | 'suggestion'>,
): Suggestion | null {
  if (suggestion && reference.categories.get(suggestion.categoryId)?.archived) {
    return status === 'suggested' ? suggestion : null;
  }
  return suggestion?.source === 'localAi' || suggestion?.source === 'remoteAi' ? suggestion : null;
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
  options: ProgressOptions = {},
): Promise<TransactionRecord[]> {
  const {id, payee, normPayee, note, amount, status} = transactions;
  const rows = await selectRows(
    session,
    {id, payee, normPayee, note, amount, status, suggestion: SUGGESTION_FIELD},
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
  const previousRecords: TransactionRecord[] = [];
  for (const [index, chunk] of splitIntoChunks(rows, RECORDS_PER_CHUNK).entries()) {
    await reportProgress(options, (index * RECORDS_PER_CHUNK) / rows.length);
    const changes = new Map<number, Suggestion | null>();
    await visitInTimeSlices(chunk, row => {
      const suggestion = categorise(row) ?? retainSuggestion(reference, row);
      if (!isSameDecision(suggestion, row.suggestion)) {
        changes.set(row.id, suggestion);
      }
    });
    const records = await loadTransactions(session, changes.keys());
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
  const condition = sql`${isInList(transactions.normPayee, affectedPayees)} and not ${IS_DECIDED_BY_RULE}`;
  return recategoriseTransactions(session, reference, condition);
}
