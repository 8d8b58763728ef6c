import {eq} from 'drizzle-orm';
import type {Database, Session} from '../../database/database';
import {matchedBankLines, reviewItems} from '../../database/schema';
import type {TransactionRecord} from '../../types';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {loadTransaction} from '../transactions/loadTransactions';
import {reflagDuplicates} from '../transactions/reflagDuplicates';
import {removeTransactions} from '../transactions/removeTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {calculateCategoryTax} from '../transactions/tax';
import {setPayee} from '../transactions/transactionRecord';
import {releaseOtherSides} from '../transactions/transfers';
import {Change, restoreReceiptLinks, writeChange} from '../transactions/undoChange';
import {resolveDuplicateItems} from './reviewItems';

export class UnmergeableError extends Error {
  constructor(ids: number[]) {
    super(`Transactions ${ids.join(' and ')} are both linked to invoice payments`);
  }
}

const STATUS_RANKS = {uncategorised: 0, suggested: 1, confirmed: 2};

function isLinked(record: TransactionRecord): boolean {
  return record.linkedAmount > 0 || record.transferId !== null;
}

/** Returns the pair with the record to keep first: a linked one, or else a bank line. */
function orderByPrecedence(
  earlier: TransactionRecord,
  later: TransactionRecord,
): [TransactionRecord, TransactionRecord] {
  const getRank = (record: TransactionRecord): number =>
    4 * Number(record.linkedAmount > 0) + 2 * Number(isLinked(record)) + Number(record.isBankLine);
  return getRank(later) > getRank(earlier) ? [later, earlier] : [earlier, later];
}

/** Returns whether the pair can become one transaction without losing a payment. */
export function isMergeable(records: TransactionRecord[]): boolean {
  return records.filter(record => record.linkedAmount > 0).length < 2;
}

/** Returns `kept` with the category and the most specific tax of the two records. */
function mergeAllocation(
  reference: ReferenceData,
  kept: TransactionRecord,
  removed: TransactionRecord,
): TransactionRecord {
  if (isLinked(kept)) {
    return kept;
  }
  const isRemovedBetter = STATUS_RANKS[removed.status] > STATUS_RANKS[kept.status];
  const [source, other] = isRemovedBetter ? [removed, kept] : [kept, removed];
  const {categoryId, splits, status, confirmedAt, suggestion} = source;
  const isOtherTaxBetter =
    source.taxSource === 'default' && other.taxSource !== 'default' && splits.length === 0;
  const category = categoryId === null ? null : reference.categories.get(categoryId);
  const {taxCodeId, taxAmount, taxSource, isTaxPosted} = isOtherTaxBetter
    ? calculateCategoryTax(reference, category ?? null, kept.amount, other)
    : source;
  const tax = {taxCodeId, taxAmount, taxSource, isTaxPosted};
  return {...kept, ...tax, categoryId, splits, status, confirmedAt, suggestion};
}

function mergeRecords(
  reference: ReferenceData,
  kept: TransactionRecord,
  removed: TransactionRecord,
): TransactionRecord {
  const {payee, normPayee, isBankLine, fitid} =
    !kept.isBankLine && removed.isBankLine ? removed : kept;
  const notes = new Set([kept.note, removed.note].filter(note => note !== ''));
  const merged = {
    ...mergeAllocation(reference, kept, removed),
    payee,
    normPayee,
    isBankLine,
    fitid: fitid ?? removed.fitid,
    receiptId: kept.receiptId ?? removed.receiptId,
    // The result belongs to no import, so undoing the import cannot delete what the user entered.
    importBatchId: null,
  };
  return setPayee(merged, kept.displayPayee, [...notes].join('\n'));
}

/** A typed payment or transfer keeps its own date, so a later import needs that of its bank line. */
async function rememberBankLine(
  {db}: Session,
  kept: TransactionRecord,
  {importBatchId, date, normPayee}: TransactionRecord,
): Promise<void> {
  if (!kept.isBankLine && importBatchId !== null) {
    await db
      .insert(matchedBankLines)
      .values({transactionId: kept.id, importBatchId, date, normPayee});
  }
}

/** Merges a duplicate pair into one transaction that has its receipt, notes, category and FITID. */
export function mergeDuplicates(database: Database, ids: [number, number]): Promise<Change> {
  return writeChange(database, async session => {
    const reference = await loadReferenceData(session);
    const [kept, removed] = orderByPrecedence(
      await loadTransaction(session, Math.min(...ids)),
      await loadTransaction(session, Math.max(...ids)),
    );
    if (!isMergeable([kept, removed])) {
      throw new UnmergeableError(ids);
    }
    const merged = {...mergeRecords(reference, kept, removed), editedAt: session.now};
    const sideIds = [removed.id, removed.transferId].filter(id => id !== null);
    const resolvedItemIds = await resolveDuplicateItems(session, sideIds);
    const otherSides = await releaseOtherSides(session, reference, [removed]);
    await removeTransactions(session, reference, [removed.id]);
    await storeTransactions(session, reference, [merged]);
    await restoreReceiptLinks(session, [merged]);
    await rememberBankLine(session, kept, removed);
    return {
      changedCount: 2,
      previousRecords: [kept, removed, ...otherSides],
      resolvedItemIds,
      openedItemIds: await reflagDuplicates(session, resolvedItemIds),
    };
  });
}

export function keepDuplicates(database: Database, itemId: number): Promise<Change> {
  return writeChange(database, async ({db, now}) => {
    await db.update(reviewItems).set({resolvedAt: now}).where(eq(reviewItems.id, itemId));
    return {changedCount: 0, previousRecords: [], resolvedItemIds: [itemId]};
  });
}
