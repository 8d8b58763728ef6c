// Links the rows that are clearly one side of a transfer. The inbox proposes the less clear ones.
import {SQL, sql} from 'drizzle-orm';
import {selectRows} from '../../../database/bulk';
import type {Session} from '../../../database/database';
import {transactions} from '../../../database/schema';
import type {DateRange} from '../../../utils/dates';
import {getAccount} from '../../settings/accounts';
import {ReferenceData, getCategoryByKey} from '../../settings/referenceData';
import {TRANSFER_DAY_WINDOW} from '../../transactions/transfers';
import {isCardRepayment} from '../parsing/detectSign';
import type {PreviewRow} from '../preview';
import {CANDIDATE_FIELDS, DatedRow, createCandidateSource} from './loadCandidates';
import {isNamedInRow} from './matchBooks';
import {matchNearest} from './matchNearest';

const TRANSFER_WORD =
  /\b(transfer|tfr|xfer|trf|umbuchung|übertrag|traspaso|giroconto|overboeking)\b/i;

function isRepayment(reference: ReferenceData, {accountId, source}: PreviewRow): boolean {
  const isIntoCard = source.amount > 0 && getAccount(reference, accountId).type === 'card';
  return isIntoCard && isCardRepayment(source.payee);
}

/** Opposite amounts can be chance, so the text must also say that the money stayed in the business. */
function isTransferEvident(
  reference: ReferenceData,
  row: PreviewRow,
  otherSide: {accountId: number; payee: string},
): boolean {
  return (
    isRepayment(reference, row) ||
    (TRANSFER_WORD.test(row.source.payee) && TRANSFER_WORD.test(otherSide.payee)) ||
    isNamedInRow(row, getAccount(reference, otherSide.accountId).name)
  );
}

async function linkToBooks(
  session: Session,
  reference: ReferenceData,
  rows: DatedRow[],
  {accountId, range}: {accountId: number; range: DateRange},
): Promise<void> {
  const isTransfer: SQL = sql`${transactions.categoryId} is ${getCategoryByKey(reference, 'transfer').id}`;
  const condition = sql`${transactions.accountId} <> ${accountId} and ${transactions.transferId} is null
    and ${transactions.linkedAmount} = 0 and +${transactions.date} > ${reference.business.lockDate ?? ''}
    and (${isTransfer} or ${transactions.status} <> 'confirmed')`;
  const candidates = await selectRows(
    session,
    {...CANDIDATE_FIELDS, payee: transactions.payee, isTransfer: sql<0 | 1>`${isTransfer}`},
    createCandidateSource(rows, range, condition),
  );
  matchNearest(rows, candidates, {
    dayWindow: TRANSFER_DAY_WINDOW,
    getItemKey: ({row}) => -row.source.amount,
    getCandidateKey: candidate => candidate.signedAmount,
    isMatch: ({row}, other) => other.isTransfer === 1 || isTransferEvident(reference, row, other),
  }).forEach((other, {row}) => {
    row.link = {kind: 'transfer', otherAccountId: other.accountId, otherTransactionId: other.id};
  });
}

function linkWithinFile(reference: ReferenceData, rows: DatedRow[]): void {
  const isEvident = (row: PreviewRow, {accountId, source}: PreviewRow): boolean =>
    isTransferEvident(reference, row, {accountId, payee: source.payee});
  matchNearest(
    rows.filter(({row}) => row.source.amount < 0),
    rows.filter(({row}) => row.source.amount > 0),
    {
      dayWindow: TRANSFER_DAY_WINDOW,
      getItemKey: ({row}) => -row.source.amount,
      getCandidateKey: ({row}) => row.source.amount,
      isMatch: ({row}, {row: other}) =>
        row.accountId !== other.accountId && (isEvident(row, other) || isEvident(other, row)),
    },
  ).forEach(({row: other}, {row}) => {
    row.link = {kind: 'transfer', otherAccountId: other.accountId, otherRowIndex: other.index};
    other.link = {kind: 'transfer', otherAccountId: row.accountId, otherRowIndex: row.index};
  });
}

/** Sets `link` on those of `rows` that are a transfer. */
export async function linkTransfers(
  session: Session,
  reference: ReferenceData,
  rows: DatedRow[],
  scopes: {accountId: number; range: DateRange}[],
): Promise<void> {
  if (scopes.length > 1) {
    linkWithinFile(reference, rows);
  }
  // A transaction is the other side of one row only, whichever account claims it first.
  const claimedIds = new Set<number | undefined>();
  for (const scope of reference.accounts.size > 1 ? scopes : []) {
    const openRows = rows.filter(({row}) => row.link === null && row.accountId === scope.accountId);
    await linkToBooks(session, reference, openRows, scope);
    for (const {row} of openRows) {
      if (row.link?.kind === 'transfer') {
        const {otherTransactionId} = row.link;
        row.link = claimedIds.has(otherTransactionId) ? null : row.link;
        claimedIds.add(otherTransactionId);
      }
    }
  }
  for (const {row} of rows) {
    if (row.link === null && isRepayment(reference, row)) {
      row.link = {kind: 'transfer'};
    }
  }
}
