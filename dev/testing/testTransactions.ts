import {sql} from 'drizzle-orm';
import {getNextId} from '../../src/database/bulk';
import {importBatches, receipts, transactions} from '../../src/database/schema';
import {loadReferenceData} from '../../src/services/settings/referenceData';
import {
  loadTransaction,
  loadTransactionsWhere,
} from '../../src/services/transactions/loadTransactions';
import {storeTransactions} from '../../src/services/transactions/storeTransactions';
import type {TransactionDraft} from '../../src/services/transactions/transactionDraft';
import {createTransactionRecord} from '../../src/services/transactions/transactionRecord';
import type {Suggestion, TransactionRecord} from '../../src/types';
import {parsePayee} from '../../src/utils/payee';
import {FIRST_ACCOUNT_ID, TEST_TODAY, TestBooks} from './testBooks';

type Books = Pick<TestBooks, 'database'>;

const MOVEMENT = {
  accountId: FIRST_ACCOUNT_ID,
  date: TEST_TODAY,
  amount: 1000,
  direction: 'out',
} as const;

/** Returns the editor's input for 10.00 paid to "Paper Co" today, with `fields` applied. */
export function createTestDraft(fields: Partial<TransactionDraft> = {}): TransactionDraft {
  return {
    ...MOVEMENT,
    displayPayee: 'Paper Co',
    note: '',
    receiptId: null,
    allocation: {kind: 'automatic'},
    taxOverride: null,
    suggestion: null,
    ...fields,
  };
}

export function createTestSuggestion(categoryId: number, confidence = 0.6): Suggestion {
  const influences = ['The name reads like a stationer.'];
  return {categoryId, source: 'localAi', confidence, influences, alternatives: [], accepted: null};
}

/** Stores an uncategorised line of a bank statement, in an import of its own. */
export function addTestBankLine(
  {database}: Books,
  fields: Partial<TransactionRecord> = {},
): Promise<TransactionRecord> {
  const {payee = 'CARD PAYMENT TO PAPER CO'} = fields;
  return database.write(async session => {
    const batch = await session.db
      .insert(importBatches)
      .values({fileName: 'statement.ofx', format: 'ofx', rowCount: 1, committedAt: session.now})
      .returning()
      .get();
    const id = await getNextId(session, transactions);
    const bankLine = {importBatchId: batch.id, fitid: `FIT${id}`, names: parsePayee(payee)};
    const record = {
      ...createTransactionRecord({...MOVEMENT, id, payee, bankLine}, session.now),
      ...fields,
    };
    await storeTransactions(session, await loadReferenceData(session), [record]);
    return record;
  });
}

/** Stores an unmatched receipt for 10.00 that has no image file, and returns its id. */
export function addTestReceiptRow({database}: Books): Promise<number> {
  return database.write(async ({db, now, today}) => {
    const details = {imagePath: 'receipt.jpg', merchant: 'Paper Co', date: today, total: 1000};
    const receipt = await db
      .insert(receipts)
      .values({...details, fieldConf: [], status: 'unmatched', createdAt: now})
      .returning()
      .get();
    return receipt.id;
  });
}

export function readTransaction({database}: Books, id: number): Promise<TransactionRecord> {
  return database.read(session => loadTransaction(session, id));
}

export function readAllTransactions({database}: Books): Promise<TransactionRecord[]> {
  return database.read(session => loadTransactionsWhere(session, sql`true`));
}
