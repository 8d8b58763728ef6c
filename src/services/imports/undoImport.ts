import {eq, sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {
  importBatches,
  importStatements,
  invoices,
  matchedBankLines,
  payments,
  transactions,
} from '../../database/schema';
import type {ImportBatch, TransactionRecord} from '../../types';
import {requireValue, splitIntoChunks} from '../../utils/collections';
import type {IsoDate} from '../../utils/dates';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {recategoriseTransactions} from '../categorisation/recategorise';
import {findFirstTransactionDate, getAccount, storeAccount} from '../settings/accounts';
import {isDateLocked} from '../settings/lockDate';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {loadTransactionsWhere} from '../transactions/loadTransactions';
import {removeTransactions} from '../transactions/removeTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {applySuggestion} from '../transactions/transactionRecord';
import {isGeneratedSide} from '../transactions/transfers';

const IDS_PER_CHUNK = 1000;

/** An invoice payment that a transaction of the import makes. */
export interface UndoConflict {
  paymentId: number;
  invoiceId: number;
  invoiceNumber: string | null;
  displayPayee: string;
  date: IsoDate;
  amount: number;
}

export interface UndoSummary {
  transactionCount: number;
  editedCount: number;
  receiptCount: number;
  lockedCount: number;
  conflicts: UndoConflict[];
}

export class UndoConflictError extends Error {
  constructor(readonly conflicts: UndoConflict[]) {
    super(`The import's transactions make the payments ${conflicts.map(item => item.paymentId)}`);
  }
}

function listConflicts(session: Session, importBatchId: number): Promise<UndoConflict[]> {
  const fields = {
    paymentId: payments.id,
    invoiceId: invoices.id,
    invoiceNumber: invoices.number,
    displayPayee: transactions.displayPayee,
    date: transactions.date,
    amount: payments.amount,
  };
  return selectRows(
    session,
    fields,
    sql`${payments} join ${transactions} on ${transactions.id} = ${payments.transactionId}
      join ${invoices} on ${invoices.id} = ${payments.invoiceId}
      where ${transactions.importBatchId} = ${importBatchId} order by ${transactions.date}`,
  );
}

/** Returns what undoing an import would remove, and what blocks it. */
export async function summariseUndo(session: Session, importBatchId: number): Promise<UndoSummary> {
  const {business} = await loadReferenceData(session);
  const {editedAt, confirmedAt, createdAt, receiptId, date} = transactions;
  const [counts] = await selectRows(
    session,
    {
      transactionCount: sql<number>`count(*)`,
      editedCount: sql<number>`count(*) filter (where ${editedAt} is not null
        or (${confirmedAt} > ${createdAt}))`,
      receiptCount: sql<number>`count(${receiptId})`,
      lockedCount: sql<number>`count(*) filter (where ${date} <= ${business.lockDate ?? ''})`,
    },
    sql`${transactions} where ${transactions.importBatchId} = ${importBatchId}`,
  );
  return {
    ...requireValue(counts, 'The counts'),
    conflicts: await listConflicts(session, importBatchId),
  };
}

/**
 * Ends the transfers between the batch and other transactions. A side that was a transfer before the
 * import stays one, a side that was generated for a row goes with it, and the rest are categorised
 * again.
 */
async function releaseTransfers(
  session: Session,
  reference: ReferenceData,
  batch: ImportBatch,
): Promise<void> {
  const otherSides = await loadTransactionsWhere(
    session,
    sql`${transactions.importBatchId} is not ${batch.id} and ${transactions.id} in
      (select transfer_id from transactions as side where side.import_batch_id = ${batch.id})`,
  );
  const isGeneratedForRow = (side: TransactionRecord): boolean =>
    isGeneratedSide(side) && side.createdAt > batch.committedAt;
  const releasedSides = otherSides
    .filter(side => !isGeneratedForRow(side) && (side.confirmedAt ?? '') >= batch.committedAt)
    .map(side => applySuggestion(reference, {...side, transferId: null, confirmedAt: null}, null));
  await removeTransactions(
    session,
    reference,
    otherSides.filter(isGeneratedForRow).map(side => side.id),
  );
  await storeTransactions(session, reference, releasedSides);
  await recategoriseTransactions(
    session,
    reference,
    isInList(
      transactions.id,
      releasedSides.map(side => side.id),
    ),
  );
}

/** Lets a later import match the typed transactions that this one matched. */
async function releaseTypedTransactions(
  session: Session,
  reference: ReferenceData,
  batch: ImportBatch,
): Promise<void> {
  const isOfBatch = eq(matchedBankLines.importBatchId, batch.id);
  const records = await loadTransactionsWhere(
    session,
    sql`${transactions.id} in (select ${matchedBankLines.transactionId} from ${matchedBankLines} where ${isOfBatch})`,
  );
  const releasedRecords = records
    .filter(record => !isDateLocked(reference.business, record.date))
    .map(record => ({...record, isBankLine: false, fitid: null}));
  await storeTransactions(session, reference, releasedRecords);
  await session.db.delete(matchedBankLines).where(
    isInList(
      matchedBankLines.transactionId,
      releasedRecords.map(record => record.id),
    ),
  );
}

/** Restores each opening balance that the import replaced, unless the account has moved on. */
async function restoreOpeningBalances(
  session: Session,
  reference: ReferenceData,
  batch: ImportBatch,
): Promise<void> {
  const statements = await session.db
    .select()
    .from(importStatements)
    .where(eq(importStatements.importBatchId, batch.id));
  for (const {accountId, openingChange} of statements) {
    if (openingChange) {
      const {before, after} = openingChange;
      const account = getAccount(reference, accountId);
      const firstDate = await findFirstTransactionDate(session, accountId);
      const isUnchanged =
        account.openingBalance === after.openingBalance &&
        account.openingDate === after.openingDate;
      if (isUnchanged && (firstDate === null || firstDate >= before.openingDate)) {
        await storeAccount(session, reference, {...account, ...before});
      }
    }
  }
}

/**
 * Removes all of an import's transactions, or none. Throws `UndoConflictError` while one of them pays
 * an invoice, and `LockedPeriodError` when one is locked. Returns the number removed.
 */
export function undoImport(
  database: Database,
  importBatchId: number,
  options: ProgressOptions = {},
): Promise<number> {
  return database.write(async session => {
    const isBatch = eq(importBatches.id, importBatchId);
    const batch = requireValue(
      await session.db.select().from(importBatches).where(isBatch).get(),
      `Import ${importBatchId}`,
    );
    if (batch.undoneAt !== null) {
      return 0;
    }
    const conflicts = await listConflicts(session, importBatchId);
    if (conflicts.length > 0) {
      throw new UndoConflictError(conflicts);
    }
    const reference = await loadReferenceData(session);
    await releaseTransfers(session, reference, batch);
    const rows = await selectRows(
      session,
      {id: transactions.id},
      sql`${transactions} where ${transactions.importBatchId} = ${importBatchId}`,
    );
    for (const [chunkIndex, chunk] of splitIntoChunks(rows, IDS_PER_CHUNK).entries()) {
      await reportProgress(options, (chunkIndex * IDS_PER_CHUNK) / rows.length);
      await removeTransactions(
        session,
        reference,
        chunk.map(row => row.id),
      );
    }
    await releaseTypedTransactions(session, reference, batch);
    await restoreOpeningBalances(session, reference, batch);
    await session.db.update(importBatches).set({undoneAt: session.now}).where(isBatch);
    return rows.length;
  });
}
