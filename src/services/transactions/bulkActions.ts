// Actions on a selection. Each skips the transactions that it cannot apply to, and can be undone.
import type {Database, Session} from '../../database/database';
import type {TransactionRecord} from '../../types';
import {splitIntoChunks} from '../../utils/collections';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {recategoriseSimilarPayees} from '../categorisation/recategorise';
import {resolveDuplicateItems} from '../inbox/reviewItems';
import {isDateLocked} from '../settings/lockDate';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {isLikelySuggestion} from './likelySuggestion';
import {loadTransactions} from './loadTransactions';
import {reflagDuplicates} from './reflagDuplicates';
import {removeTransactions} from './removeTransactions';
import {storeTransactions} from './storeTransactions';
import {confirmRecord, setCategory} from './transactionRecord';
import {releaseOtherSides} from './transfers';
import {Change, ChangeOutcome, writeChange} from './undoChange';

const RECORDS_PER_CHUNK = 500;

async function forEachChunk(
  session: Session,
  ids: number[],
  options: ProgressOptions,
  processRecords: (records: TransactionRecord[]) => Promise<void>,
): Promise<void> {
  for (const [index, chunk] of splitIntoChunks(ids, RECORDS_PER_CHUNK).entries()) {
    await reportProgress(options, (index * RECORDS_PER_CHUNK) / ids.length);
    await processRecords(await loadTransactions(session, chunk));
  }
}

/** Returns whether the user can choose the category of `record` without opening the editor. */
function isCategorisable({business}: ReferenceData, record: TransactionRecord): boolean {
  return (
    !isDateLocked(business, record.date) &&
    record.transferId === null &&
    record.linkedAmount < record.amount
  );
}

/**
 * Confirms each of `ids` in the category that `chooseCategoryId` returns, or skips it on null.
 * The confirmations then apply to unconfirmed transactions of the same and similar payees.
 */
export async function confirmCategories(
  session: Session,
  reference: ReferenceData,
  ids: number[],
  chooseCategoryId: (record: TransactionRecord) => number | null,
  options: ProgressOptions = {},
): Promise<ChangeOutcome> {
  const previousRecords: TransactionRecord[] = [];
  await forEachChunk(session, ids, options, async records => {
    const confirmedRecords: TransactionRecord[] = [];
    for (const record of records) {
      const categoryId = isCategorisable(reference, record) ? chooseCategoryId(record) : null;
      if (categoryId !== null) {
        const editedAt = categoryId === record.categoryId ? record.editedAt : session.now;
        const editedRecord = {...setCategory(reference, record, categoryId), editedAt};
        confirmedRecords.push(confirmRecord(editedRecord, session.now));
        previousRecords.push(record);
      }
    }
    await storeTransactions(session, reference, confirmedRecords);
  });
  const normPayees = previousRecords.map(record => record.normPayee);
  const followingRecords = await recategoriseSimilarPayees(session, reference, normPayees);
  return {
    changedCount: previousRecords.length,
    previousRecords: previousRecords.concat(followingRecords),
    resolvedItemIds: [],
  };
}

export function categoriseTransactions(
  database: Database,
  {ids, categoryId}: {ids: number[]; categoryId: number},
  options?: ProgressOptions,
): Promise<Change> {
  return writeChange(database, async session =>
    confirmCategories(session, await loadReferenceData(session), ids, () => categoryId, options),
  );
}

/** Confirms the applied category of each transaction, or else its likely suggestion. */
export function confirmTransactions(
  database: Database,
  ids: number[],
  options?: ProgressOptions,
): Promise<Change> {
  return writeChange(database, async session => {
    const reference = await loadReferenceData(session);
    const chooseCategoryId = ({
      status,
      categoryId,
      suggestion,
    }: TransactionRecord): number | null => {
      const suggested = suggestion && reference.categories.get(suggestion.categoryId);
      const suggestedId =
        suggested && !suggested.archived && isLikelySuggestion(suggestion) ? suggested.id : null;
      return status === 'confirmed' ? null : (categoryId ?? suggestedId);
    };
    return confirmCategories(session, reference, ids, chooseCategoryId, options);
  });
}

/** Deletes transactions, apart from locked ones and those that pay an invoice. */
export function deleteTransactions(
  database: Database,
  ids: number[],
  options: ProgressOptions = {},
): Promise<Change> {
  return writeChange(database, async session => {
    const reference = await loadReferenceData(session);
    const change: ChangeOutcome = {changedCount: 0, previousRecords: [], resolvedItemIds: []};
    await forEachChunk(session, ids, options, async chunk => {
      const records = chunk.filter(
        record => record.linkedAmount === 0 && !isDateLocked(reference.business, record.date),
      );
      const deletedIds = records.map(record => record.id);
      const sideIds = deletedIds.concat(records.flatMap(record => record.transferId ?? []));
      change.resolvedItemIds.push(...(await resolveDuplicateItems(session, sideIds)));
      const otherSides = await releaseOtherSides(session, reference, records);
      await removeTransactions(session, reference, deletedIds);
      change.changedCount += records.length;
      change.previousRecords.push(...records, ...otherSides);
    });
    return {...change, openedItemIds: await reflagDuplicates(session, change.resolvedItemIds)};
  });
}
