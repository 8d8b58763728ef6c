// Finds the inbox transactions that an AI stage may answer, and stores its answers.
import {SQL, sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {reviewItems, suggestions, transactions} from '../../database/schema';
import type {Suggestion, Transaction} from '../../types';
import {splitIntoChunks} from '../../utils/collections';
import {isOpenToSuggestions} from '../categorisation/recategorise';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {loadTransactionsWhere} from '../transactions/loadTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {applySuggestion} from '../transactions/transactionRecord';

/** The remote categoriser is asked only below this local confidence. */
export const REMOTE_AI_CONFIDENCE = 0.5;
const RECORDS_PER_WRITE = 250;

export type AiSource = 'localAi' | 'remoteAi';

/** The waiting transactions of one payee in one direction. */
export interface WaitingPayee extends Pick<Transaction, 'payee' | 'normPayee' | 'direction'> {
  transactionIds: number[];
  hasSuggestion: boolean;
}

export interface PayeeAnswer {
  waitingPayee: WaitingPayee;
  suggestion: Suggestion;
}

/** Counts payees. */
export interface StageProgress {
  completedCount: number;
  totalCount: number;
}

export interface StageOptions {
  signal?: AbortSignal;
  onProgress?: (progress: StageProgress) => void;
  /** Called after each write that changed transactions. */
  onStore?: () => void;
}

export function getPayeeKey({
  normPayee,
  direction,
}: Pick<Transaction, 'normPayee' | 'direction'>): string {
  return `${direction} ${normPayee}`;
}

function selectSuggestion(condition: SQL): SQL {
  return sql`(select 1 from ${suggestions} where ${suggestions.transactionId} = ${transactions.id} and ${condition})`;
}

/** The local stage waits for no other suggestion; the remote stage may replace a weak local one. */
function isWaiting(reference: ReferenceData, source: AiSource): SQL {
  const isFinal =
    source === 'localAi'
      ? sql`true`
      : sql`(${suggestions.source} <> 'localAi' or ${suggestions.confidence} >= ${REMOTE_AI_CONFIDENCE})`;
  return sql`${transactions.status} = 'uncategorised' and ${isOpenToSuggestions(reference)}
    and not exists ${selectSuggestion(isFinal)}`;
}

/** Lists the payees that wait for the stage `source`, those with the most transactions first. */
export async function listWaitingPayees(
  session: Session,
  source: AiSource,
): Promise<WaitingPayee[]> {
  const {payee, normPayee, direction} = transactions;
  const hasSuggestion = sql<boolean>`json(iif(max(exists ${selectSuggestion(sql`true`)}), 'true', 'false'))`;
  // Starting from the open review items keeps the cost in proportion to the inbox, not the books.
  return selectRows(
    session,
    {
      payee,
      normPayee,
      direction,
      hasSuggestion,
      transactionIds: sql<number[]>`json_group_array(${transactions.id})`,
    },
    sql`${reviewItems} cross join ${transactions} on ${transactions.id} = ${reviewItems.refId}
      where ${reviewItems.kind} = 'lowConfidence' and ${reviewItems.resolvedAt} is null
        and ${isWaiting(await loadReferenceData(session), source)}
      group by ${normPayee}, ${direction} order by count(*) desc`,
  );
}

/**
 * Gives each answer to those of its transactions that still wait for it, so that whatever the user
 * has decided, edited, locked or archived meanwhile stays as it is.
 */
export async function storeAnswers(
  database: Database,
  source: AiSource,
  answers: PayeeAnswer[],
  {onStore}: StageOptions,
): Promise<void> {
  const suggestionsByPayee = new Map(
    answers.map(answer => [getPayeeKey(answer.waitingPayee), answer.suggestion]),
  );
  const allIds = answers.flatMap(answer => answer.waitingPayee.transactionIds);
  for (const ids of splitIntoChunks(allIds, RECORDS_PER_WRITE)) {
    const storedCount = await database.write(async session => {
      const reference = await loadReferenceData(session);
      const condition = sql`${isInList(transactions.id, ids)} and ${isWaiting(reference, source)}`;
      const records = (await loadTransactionsWhere(session, condition)).flatMap(record => {
        const suggestion = suggestionsByPayee.get(getPayeeKey(record));
        const isActive =
          suggestion && reference.categories.get(suggestion.categoryId)?.archived === false;
        return isActive ? applySuggestion(reference, record, suggestion) : [];
      });
      await storeTransactions(session, reference, records);
      return records.length;
    });
    if (storedCount > 0) {
      onStore?.();
    }
  }
}
