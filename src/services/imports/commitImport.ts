import {getNextId, insertRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {
  importBatches,
  importStatements,
  matchedBankLines,
  transactions,
} from '../../database/schema';
import type {TransactionRecord} from '../../types';
import {requireValue, splitIntoChunks} from '../../utils/collections';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {DepositLink, linkDeposit} from '../invoices/payments';
import {attachObviousReceipts} from '../receipts/autoMatch';
import {getAccount, storeAccount} from '../settings/accounts';
import {isDateLocked} from '../settings/lockDate';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {loadTransactions} from '../transactions/loadTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {convertToTransfer, createImportedRecord} from './createRecords';
import {LayoutAnswers, rememberAnswers} from './importLayouts';
import {
  ImportChoices,
  ImportPreview,
  PreviewAccount,
  PreviewRow,
  getAcceptedLink,
  isRowIncluded,
  listIncludedRows,
  listUndecidedRows,
} from './preview';
import {getChosenOpeningBalance, proposeOpeningBalance} from './previewBalances';

const ROWS_PER_CHUNK = 500;

export interface ImportRequest {
  fileName: string;
  preview: ImportPreview;
  choices: ImportChoices;
  layout?: LayoutAnswers;
}

export interface ImportResult {
  importBatchId: number;
  addedCount: number;
  /** The added transactions that have no category yet. */
  uncategorisedCount: number;
  /** The typed transactions that were matched to their bank lines. */
  matchedCount: number;
  paymentCount: number;
  receiptCount: number;
}

export class UnansweredQuestionError extends Error {
  constructor(readonly question: 'openingBalance' | 'possibleEntry') {
    super(`choices has no answer to the ${question} question`);
  }
}

interface Commit extends ImportRequest {
  session: Session;
  reference: ReferenceData;
  importBatchId: number;
}

/** Applies the chosen opening balance, and records the statement's period and closing balance. */
async function storeStatement(commit: Commit, previewAccount: PreviewAccount): Promise<void> {
  const {session, reference, importBatchId, choices} = commit;
  const {statement, range} = previewAccount;
  const account = getAccount(reference, previewAccount.account.id);
  const proposal = proposeOpeningBalance(previewAccount, choices);
  const openingBalance = getChosenOpeningBalance(previewAccount, proposal, choices);
  if (proposal?.kind === 'required' && openingBalance === null) {
    throw new UnansweredQuestionError('openingBalance');
  }
  const before = {openingBalance: account.openingBalance, openingDate: account.openingDate};
  const after =
    proposal && openingBalance !== null ? {openingBalance, openingDate: proposal.date} : null;
  if (after) {
    await storeAccount(session, reference, {...account, ...after});
  }
  await session.db.insert(importStatements).values({
    importBatchId,
    accountId: account.id,
    accountLabel: statement.label,
    firstDate: range.from,
    lastDate: range.to,
    closingBalance: statement.closingBalance?.amount,
    closingDate: statement.closingBalance?.date,
    openingChange: after && {before, after},
  });
}

/** Marks the typed transactions that excluded rows match as seen on a statement. */
async function mergeTypedTransactions(commit: Commit): Promise<number> {
  const {session, reference, importBatchId, preview, choices} = commit;
  const rowsById = new Map<number, PreviewRow>();
  for (const row of preview.rows) {
    if (row.match?.isBankLine === false && !isRowIncluded(row, choices)) {
      rowsById.set(row.match.transactionId, row);
    }
  }
  if (rowsById.size === 0) {
    return 0;
  }
  const pairs = (await loadTransactions(session, rowsById.keys()))
    .filter(record => !record.isBankLine && !isDateLocked(reference.business, record.date))
    .map(record => ({record, row: requireValue(rowsById.get(record.id), 'The matched row')}));
  await storeTransactions(
    session,
    reference,
    pairs.map(({record, row}) => ({...record, isBankLine: true, fitid: row.source.fitid})),
  );
  await insertRows(
    session,
    matchedBankLines,
    pairs.map(({record, row}) => ({
      transactionId: record.id,
      importBatchId,
      date: row.source.date,
      normPayee: row.names.normPayee,
    })),
  );
  return pairs.length;
}

/** Stores the included `rows`, with their payments and the other sides of their transfers. */
async function storeRows(
  commit: Commit,
  rows: PreviewRow[],
  options: ProgressOptions,
): Promise<Pick<ImportResult, 'uncategorisedCount' | 'paymentCount'>> {
  const {session, reference, importBatchId, preview, choices} = commit;
  const {now} = session;
  const firstId = await getNextId(session, transactions);
  const idsByRowIndex: number[] = [];
  rows.forEach((row, offset) => (idsByRowIndex[row.index] = firstId + offset));
  const transferIdsByOtherId = new Map<number, number>();
  const depositLinks: DepositLink[] = [];
  let uncategorisedCount = 0;

  function createRecord(row: PreviewRow): TransactionRecord {
    const id = requireValue(idsByRowIndex[row.index], 'The id of a row');
    const record = createImportedRecord(reference, row, {id, importBatchId, now});
    const link = getAcceptedLink(preview, row, choices);
    if (link === null) {
      uncategorisedCount += record.status === 'uncategorised' ? 1 : 0;
      return record;
    }
    if (link.kind === 'invoice') {
      depositLinks.push({transactionId: id, invoiceId: link.invoiceId, amount: link.amount});
      return record;
    }
    if (link.otherTransactionId !== undefined) {
      transferIdsByOtherId.set(link.otherTransactionId, id);
    }
    const otherId = link.otherTransactionId ?? idsByRowIndex[link.otherRowIndex ?? -1] ?? null;
    return convertToTransfer(reference, record, otherId, now);
  }

  for (const [chunkIndex, chunk] of splitIntoChunks(rows, ROWS_PER_CHUNK).entries()) {
    await reportProgress(options, (chunkIndex * ROWS_PER_CHUNK) / rows.length);
    await storeTransactions(session, reference, chunk.map(createRecord));
  }
  if (transferIdsByOtherId.size > 0) {
    const otherSides = await loadTransactions(session, transferIdsByOtherId.keys());
    await storeTransactions(
      session,
      reference,
      otherSides.map(side =>
        convertToTransfer(reference, side, transferIdsByOtherId.get(side.id) ?? null, now),
      ),
    );
  }
  for (const depositLink of depositLinks) {
    await linkDeposit(session, reference, depositLink);
  }
  return {uncategorisedCount, paymentCount: depositLinks.length};
}

/** Writes a preview to the books in one SQL transaction. Cancelling leaves them as they were. */
export function commitImport(
  database: Database,
  request: ImportRequest,
  options: ProgressOptions = {},
): Promise<ImportResult> {
  const {fileName, preview, choices, layout} = request;
  return database.write(async session => {
    if (listUndecidedRows(preview, choices).length > 0) {
      throw new UnansweredQuestionError('possibleEntry');
    }
    const reference = await loadReferenceData(session);
    const rows = listIncludedRows(preview.rows, choices);
    const importBatchId = await getNextId(session, importBatches);
    await session.db.insert(importBatches).values({
      id: importBatchId,
      fileName,
      format: preview.format,
      rowCount: rows.length,
      committedAt: session.now,
    });

    const commit = {...request, session, reference, importBatchId};
    for (const previewAccount of preview.accounts) {
      await storeStatement(commit, previewAccount);
    }
    const matchedCount = await mergeTypedTransactions(commit);
    const counts = await storeRows(commit, rows, options);
    const receiptCount = await attachObviousReceipts(session, reference, importBatchId);
    if (layout) {
      await rememberAnswers(session, layout);
    }
    await reportProgress(options, 1);
    return {importBatchId, addedCount: rows.length, matchedCount, receiptCount, ...counts};
  });
}
