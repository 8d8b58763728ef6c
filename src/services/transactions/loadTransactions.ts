import {SQL, eq, getTableColumns, sql} from 'drizzle-orm';
import {createJsonObject, isInList, selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {splitLines, suggestions, transactions} from '../../database/schema';
import type {SplitLine, Suggestion, TransactionRecord} from '../../types';
import {requireValue} from '../../utils/collections';

const SPLIT_JSON = createJsonObject({
  amount: splitLines.amount,
  categoryId: splitLines.categoryId,
  taxCodeId: splitLines.taxCodeId,
  taxAmount: splitLines.taxAmount,
  isTaxPosted: splitLines.isTaxPosted,
});

const SUGGESTION_JSON = createJsonObject({
  categoryId: suggestions.categoryId,
  source: suggestions.source,
  confidence: suggestions.confidence,
  influences: suggestions.influences,
  alternatives: suggestions.alternatives,
  accepted: suggestions.accepted,
});

/** The suggestion of the current row of `transactions`, as a field for `selectRows`. */
export const SUGGESTION_FIELD = sql<Suggestion | null>`json((select ${SUGGESTION_JSON}
  from ${suggestions} where ${suggestions.transactionId} = ${transactions.id}))`;

const RECORD_FIELDS = {
  ...getTableColumns(transactions),
  splits: sql<SplitLine[]>`json((select json_group_array(${SPLIT_JSON})
    from ${splitLines} where ${splitLines.transactionId} = ${transactions.id}))`,
  suggestion: SUGGESTION_FIELD,
};

/** Loads the records that meet `condition`, in id order. */
export function loadTransactionsWhere(
  session: Session,
  condition: SQL,
): Promise<TransactionRecord[]> {
  const source = sql`${transactions} where ${condition} order by ${transactions.id}`;
  return selectRows(session, RECORD_FIELDS, source);
}

export function loadTransactions(
  session: Session,
  ids: Iterable<number>,
): Promise<TransactionRecord[]> {
  return loadTransactionsWhere(session, isInList(transactions.id, ids));
}

export async function loadTransaction(session: Session, id: number): Promise<TransactionRecord> {
  const [record] = await loadTransactionsWhere(session, eq(transactions.id, id));
  return requireValue(record, `Transaction ${id}`);
}
