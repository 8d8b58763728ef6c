// What an action may not change.
import assert from 'node:assert/strict';
import type {Session} from '../../../src/database/database';
import {getAccountBalances} from '../../../src/services/ledger/ledgerTotals';
import {indexById} from '../../../src/utils/collections';
import type {IsoDate} from '../../../src/utils/dates';
import {listPostings} from '../recordInvariants';
import type {RandomAction} from './actionContext';
import type {BooksState} from './booksState';
import {buildReportUpTo} from './reportInvariants';

/** Returns the figures that `action` must leave as they are, those up to `lockDate` included. */
export async function loadFixedFigures(
  session: Session,
  state: BooksState,
  lockDate: IsoDate | null,
  {movesMoney, replacesBooks}: RandomAction,
): Promise<object> {
  const balances = movesMoney || replacesBooks ? null : await getAccountBalances(session);
  if (lockDate === null || replacesBooks) {
    return {balances};
  }
  const scope = {basis: 'accrual', to: lockDate} as const;
  const balanceSheet = await buildReportUpTo(session, state, 'balanceSheet', scope);
  return {
    balances,
    lockedPostings: await listPostings(session, lockDate),
    lockedTotals: balanceSheet.summaryLines.map(line => line.figure.amount),
  };
}

/** Only the lines of an undone import may go unasked, and a side that was made for a transfer. */
export function assertTransactionsKept(before: BooksState, after: BooksState): void {
  const undoneIds = after.importBatches.filter(batch => batch.undoneAt).map(batch => batch.id);
  const recordsById = indexById(before.records);
  const lostRecords = before.records.filter(
    ({id, payee, importBatchId, transferId, createdAt}) =>
      !after.records.some(record => record.id === id) &&
      !undoneIds.includes(importBatchId ?? 0) &&
      !/^(To|From) /.test(payee) &&
      recordsById.get(transferId ?? 0)?.createdAt !== createdAt,
  );
  assert.deepEqual(lostRecords, []);
}

/** Checks the numbers that `after` adds against `issuedNumbers`, which outlasts a restore. */
export function assertNumbersUnused(
  before: BooksState,
  after: BooksState,
  issuedNumbers: Set<string>,
): void {
  for (const {id, number} of after.documents) {
    const previousNumber = before.documents.find(previous => previous.id === id)?.number;
    if (number !== null && number !== previousNumber) {
      assert.ok(!previousNumber && !issuedNumbers.has(number), `${number} was issued twice`);
      issuedNumbers.add(number);
    }
  }
}
