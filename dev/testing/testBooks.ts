import {mkdtempSync} from 'node:fs';
import {join} from 'node:path';
import {Books, openCurrentBooks} from '../../src/database/booksDirectory';
import {getCategoryByKey, loadReferenceData} from '../../src/services/settings/referenceData';
import {BusinessSetup, createBusiness} from '../../src/services/setup/createBusiness';
import {CategoryKey, DEFAULT_CATEGORIES} from '../../src/services/setup/defaultCategories';
import {TransactionInput, addTransaction} from '../../src/services/transactions/addTransaction';
import type {TransactionRecord} from '../../src/types';
import {requireValue} from '../../src/utils/collections';
import {UNREGISTERED_BUSINESS} from '../demo/businessSetups';
import {ManualClock, createManualClock} from '../platform/manualClock';
import {NodeStorage, createNodeStorage} from '../platform/node/nodeStorage';

export const TEST_TODAY = '2027-03-15';
export const FIRST_ACCOUNT_ID = 1;

export interface TestStorage extends NodeStorage {
  clock: ManualClock;
}

export interface TestBooks extends Books, TestStorage {
  categoryIds: Record<CategoryKey, number>;
}

/** Creates empty storage in a directory of its own, with the clock at TEST_TODAY. */
export function createTestStorage(): TestStorage {
  const testRoot = requireValue(process.env.TEST_ROOT_DIRECTORY, 'TEST_ROOT_DIRECTORY');
  const clock = createManualClock(TEST_TODAY);
  return {...createNodeStorage(mkdtempSync(join(testRoot, 'books-')), clock), clock};
}

/** Creates books on a real SQLite file, for UNREGISTERED_BUSINESS with `setup` applied. */
export async function createTestBooks(setup: Partial<BusinessSetup> = {}): Promise<TestBooks> {
  const storage = createTestStorage();
  const books = await openCurrentBooks(storage);
  await createBusiness(books.database, {...UNREGISTERED_BUSINESS, ...setup});
  const reference = await books.database.read(loadReferenceData);
  const categoryIds = Object.fromEntries(
    DEFAULT_CATEGORIES.map(({key}) => [key, getCategoryByKey(reference, key).id]),
  ) as TestBooks['categoryIds'];
  return {...storage, ...books, categoryIds};
}

/** Adds 10.00 paid to "Paper Co" today from the first account, with `input` applied. */
export function addTestTransaction(
  {database}: Pick<Books, 'database'>,
  input: Partial<TransactionInput> = {},
): Promise<TransactionRecord> {
  return addTransaction(database, {
    accountId: FIRST_ACCOUNT_ID,
    date: TEST_TODAY,
    amount: 1000,
    direction: 'out',
    payee: 'Paper Co',
    ...input,
  });
}
