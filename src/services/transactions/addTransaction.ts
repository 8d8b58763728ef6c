import {and, between, eq, ne} from 'drizzle-orm';
import {getNextId} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {reviewItems, transactions} from '../../database/schema';
import type {TransactionRecord} from '../../types';
import {addDays, countDaysBetween} from '../../utils/dates';
import {createCategoriser} from '../categorisation/categoriser';
import {recategoriseSimilarPayees} from '../categorisation/recategorise';
import {assertAccountOpen} from '../settings/accounts';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {DUPLICATE_DAY_WINDOW, isDuplicatePayee} from './duplicateCriteria';
import {storeTransactions} from './storeTransactions';
import type {TaxFields} from './tax';
import {
  NewTransaction,
  applySuggestion,
  confirmRecord,
  createTransactionRecord,
  setCategory,
} from './transactionRecord';

export interface TransactionInput extends Omit<NewTransaction, 'id' | 'bankLine'> {
  /** The user's own choice, which confirms the transaction. Without it, the pipeline decides. */
  categoryId?: number;
  /** Tax that the user or a receipt supplies in place of the category's default. */
  tax?: Omit<TaxFields, 'isTaxPosted'>;
}

/** Opens a duplicate review item when the books hold a transaction that resembles `record`. */
export async function flagPossibleDuplicate(
  session: Session,
  record: TransactionRecord,
): Promise<void> {
  const {date} = record;
  const candidates = await session.db
    .select({id: transactions.id, date: transactions.date, normPayee: transactions.normPayee})
    .from(transactions)
    .where(
      and(
        eq(transactions.amount, record.amount),
        between(
          transactions.date,
          addDays(date, -DUPLICATE_DAY_WINDOW),
          addDays(date, DUPLICATE_DAY_WINDOW),
        ),
        eq(transactions.accountId, record.accountId),
        eq(transactions.direction, record.direction),
        ne(transactions.id, record.id),
      ),
    );
  const [nearest] = candidates
    .filter(candidate => isDuplicatePayee(candidate.normPayee, record.normPayee))
    .map(candidate => ({
      id: candidate.id,
      dayCount: Math.abs(countDaysBetween(candidate.date, date)),
    }))
    .sort((left, right) => left.dayCount - right.dayCount);
  if (nearest) {
    await session.db
      .insert(reviewItems)
      .values({kind: 'duplicate', refId: record.id, relatedId: nearest.id, createdAt: session.now})
      .onConflictDoNothing();
  }
}

/** Stores a transaction that was typed or created from a receipt, and returns it. */
export async function insertTransaction(
  session: Session,
  reference: ReferenceData,
  input: TransactionInput,
): Promise<TransactionRecord> {
  assertAccountOpen(reference, input);
  const id = await getNextId(session, transactions);
  const draft = {...createTransactionRecord({...input, id}, session.now), ...input.tax};
  const categorise = await createCategoriser(session, reference, [draft.normPayee]);
  const suggestedRecord = applySuggestion(reference, draft, categorise(draft));
  const record =
    input.categoryId === undefined
      ? suggestedRecord
      : confirmRecord(setCategory(reference, suggestedRecord, input.categoryId), session.now);
  await storeTransactions(session, reference, [record]);
  await flagPossibleDuplicate(session, record);
  if (record.status === 'confirmed') {
    await recategoriseSimilarPayees(session, reference, [record.normPayee]);
  }
  return record;
}

export function addTransaction(
  database: Database,
  input: TransactionInput,
): Promise<TransactionRecord> {
  return database.write(async session =>
    insertTransaction(session, await loadReferenceData(session), input),
  );
}
