// A transfer is two transactions in the Transfer category that refer to each other. They have one
// amount and opposite directions.
import {and, between, eq, gt, isNull, ne, or, sql} from 'drizzle-orm';
import {getNextId, isInList} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Direction, TransactionRecord} from '../../types';
import {requireValue} from '../../utils/collections';
import {addDays, countDaysBetween} from '../../utils/dates';
import {recategoriseTransactions} from '../categorisation/recategorise';
import {resolveDuplicateItems} from '../inbox/reviewItems';
import {assertAccountOpen} from '../settings/accounts';
import {ReferenceData, getCategoryByKey, loadReferenceData} from '../settings/referenceData';
import {loadTransaction, loadTransactions, loadTransactionsWhere} from './loadTransactions';
import {LinkedPaymentError, removeTransactions} from './removeTransactions';
import {storeTransactions} from './storeTransactions';
import {
  applySuggestion,
  confirmRecord,
  createTransactionRecord,
  isMovementChanged,
  setCategory,
  setPayee,
} from './transactionRecord';
import {Change, writeChange} from './undoChange';

/** The two sides of a transfer are proposed when they are dated at most this many days apart. */
export const TRANSFER_DAY_WINDOW = 3;

const DIRECTIONS: Direction[] = ['in', 'out'];

function getOppositeDirection(direction: Direction): Direction {
  return direction === 'in' ? 'out' : 'in';
}

/** Returns the payee of a side that has no text of its own: "To Savings". */
export function describeTransfer(
  {accounts}: ReferenceData,
  direction: Direction,
  otherAccountId: number,
): string {
  const account = requireValue(accounts.get(otherAccountId), `Account ${otherAccountId}`);
  return `${direction === 'out' ? 'To' : 'From'} ${account.name}`;
}

/** Returns whether the app created `side` for a transfer, also when the account is renamed since. */
export function isGeneratedSide({isBankLine, direction, payee, note}: TransactionRecord): boolean {
  return !isBankLine && note === '' && payee.startsWith(direction === 'out' ? 'To ' : 'From ');
}

/** Updates a payee that `describeTransfer` generated. Text from the user or a bank is kept. */
function updateGeneratedPayee(
  reference: ReferenceData,
  side: TransactionRecord,
  otherAccountId: number,
): TransactionRecord {
  const isGenerated = [...reference.accounts.keys()].some(accountId =>
    DIRECTIONS.some(direction => describeTransfer(reference, direction, accountId) === side.payee),
  );
  return isGenerated
    ? setPayee(side, describeTransfer(reference, side.direction, otherAccountId))
    : side;
}

function linkSides(
  session: Session,
  reference: ReferenceData,
  side: TransactionRecord,
  otherSide: TransactionRecord,
): TransactionRecord[] {
  const linkedSide = [side, otherSide].find(record => record.linkedAmount > 0);
  if (linkedSide) {
    throw new LinkedPaymentError([linkedSide.id]);
  }
  const categoryId = getCategoryByKey(reference, 'transfer').id;
  const linkSide = (record: TransactionRecord, other: TransactionRecord): TransactionRecord => {
    const namedRecord = updateGeneratedPayee(reference, record, other.accountId);
    const confirmedRecord = confirmRecord(
      setCategory(reference, namedRecord, categoryId),
      session.now,
    );
    return {...confirmedRecord, transferId: other.id};
  };
  return [linkSide(side, otherSide), linkSide(otherSide, side)];
}

/** Finds the nearest transaction in `accountId` that can be the other side of `side`. */
async function findOtherSide(
  session: Session,
  reference: ReferenceData,
  {amount, date, direction}: TransactionRecord,
  accountId: number,
): Promise<TransactionRecord | undefined> {
  const condition = and(
    eq(transactions.amount, amount),
    between(
      transactions.date,
      addDays(date, -TRANSFER_DAY_WINDOW),
      addDays(date, TRANSFER_DAY_WINDOW),
    ),
    gt(transactions.date, reference.business.lockDate ?? ''),
    eq(transactions.accountId, accountId),
    ne(transactions.direction, direction),
    eq(transactions.linkedAmount, 0),
    isNull(transactions.transferId),
    or(
      ne(transactions.status, 'confirmed'),
      eq(transactions.categoryId, getCategoryByKey(reference, 'transfer').id),
    ),
  );
  const getDistance = (record: TransactionRecord): number =>
    Math.abs(countDaysBetween(record.date, date));
  const candidates = await loadTransactionsWhere(session, sql`${condition}`);
  return candidates.sort((left, right) => getDistance(left) - getDistance(right))[0];
}

/**
 * Ends the transfers of `sides`, whose own `transferId` the caller clears. Another side that was
 * entered by hand is deleted, unless `isKept` accepts it. The rest are categorised again.
 * Returns the other sides as they were.
 */
export async function releaseOtherSides(
  session: Session,
  reference: ReferenceData,
  sides: TransactionRecord[],
  isKept: (otherSide: TransactionRecord) => boolean = () => false,
): Promise<TransactionRecord[]> {
  const sideIds = new Set(sides.map(side => side.id));
  const otherIds = sides.flatMap(({transferId}) =>
    transferId === null || sideIds.has(transferId) ? [] : transferId,
  );
  if (otherIds.length === 0) {
    return [];
  }
  const otherSides = await loadTransactions(session, otherIds);
  const isRemoved = (side: TransactionRecord): boolean => !side.isBankLine && !isKept(side);
  const removedIds = otherSides.filter(isRemoved).map(side => side.id);
  const keptSides = otherSides
    .filter(side => !isRemoved(side))
    .map(side => applySuggestion(reference, {...side, transferId: null, confirmedAt: null}, null));
  await removeTransactions(session, reference, removedIds);
  await storeTransactions(session, reference, keptSides);
  await recategoriseTransactions(session, reference, isInList(transactions.id, otherIds));
  return otherSides;
}

/** Ends the transfer of an edited `side`. An other side that the user typed on its own is kept. */
export async function unlinkOtherSide(
  session: Session,
  reference: ReferenceData,
  side: TransactionRecord,
): Promise<void> {
  const isTypedSeparately = (otherSide: TransactionRecord): boolean =>
    otherSide.createdAt !== side.createdAt && !isGeneratedSide(otherSide);
  await releaseOtherSides(session, reference, [side], isTypedSeparately);
}

/**
 * Stores `side` as one side of a transfer with `accountId`. The other side is the one that it already
 * has there, or a matching transaction of that account, or else a new transaction.
 */
export async function storeTransfer(
  session: Session,
  reference: ReferenceData,
  side: TransactionRecord,
  accountId: number,
): Promise<void> {
  if (accountId === side.accountId) {
    throw new RangeError(`accountId must differ from the side's own, received ${accountId}`);
  }
  const direction = getOppositeDirection(side.direction);
  const payee = describeTransfer(reference, direction, side.accountId);
  const current = side.transferId === null ? null : await loadTransaction(session, side.transferId);
  let otherSide: TransactionRecord;
  if (current?.accountId === accountId) {
    // Banks book the two sides on different days, so a bank line keeps its own date.
    const date = current.isBankLine ? current.date : side.date;
    otherSide = {...current, date, amount: side.amount, direction};
    if (isMovementChanged(current, otherSide)) {
      await resolveDuplicateItems(session, [current.id]);
    }
  } else {
    await unlinkOtherSide(session, reference, side);
    const id = Math.max(await getNextId(session, transactions), side.id + 1);
    otherSide =
      (await findOtherSide(session, reference, side, accountId)) ??
      createTransactionRecord(
        {id, accountId, date: side.date, amount: side.amount, direction, payee},
        session.now,
      );
  }
  assertAccountOpen(reference, otherSide);
  await storeTransactions(session, reference, linkSides(session, reference, side, otherSide));
}

/** Links two existing transactions as one transfer, and returns them as they were. */
export async function linkTransactions(
  session: Session,
  reference: ReferenceData,
  ids: [number, number],
): Promise<TransactionRecord[]> {
  const side = await loadTransaction(session, ids[0]);
  const otherSide = await loadTransaction(session, ids[1]);
  const isOpposite = side.amount === otherSide.amount && side.direction !== otherSide.direction;
  const isUnlinked = side.transferId === null && otherSide.transferId === null;
  if (!isOpposite || !isUnlinked || side.accountId === otherSide.accountId) {
    throw new RangeError(`ids must be unlinked opposite amounts in two accounts, received ${ids}`);
  }
  await storeTransactions(session, reference, linkSides(session, reference, side, otherSide));
  return [side, otherSide];
}

export function acceptTransfer(database: Database, ids: [number, number]): Promise<Change> {
  return writeChange(database, async session => ({
    changedCount: 2,
    previousRecords: await linkTransactions(session, await loadReferenceData(session), ids),
    resolvedItemIds: [],
  }));
}
