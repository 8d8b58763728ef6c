import {
  FIRST_ACCOUNT_ID,
  addTestTransaction,
  createTestBooks,
} from '../../../dev/testing/testBooks';
import {getAccountBalances, getProfit} from '../ledger/ledgerTotals';
import {
  LastAccountError,
  OpeningDateError,
  deleteAccount,
  saveAccount,
  setAccountArchived,
} from './accounts';
import {DuplicateValueError} from './names';
import {listActive, loadReferenceData} from './referenceData';
import {RowInUseError} from './references';

const SAVINGS = {name: 'Savings', type: 'bank', openingBalance: 50000, openingDate: '2027-01-01'};
let books;

beforeEach(async () => {
  books = await createTestBooks();
});

async function readBalance({id}, date) {
  return (await books.database.read(session => getAccountBalances(session, date))).get(id);
}

test('a balance is the opening balance plus the transactions', async () => {
  const account = await saveAccount(books.database, SAVINGS);
  await addTestTransaction(books, {accountId: account.id, amount: 1200});

  expect(await readBalance(account)).toBe(48800);
});

test('an opening balance is not profit', async () => {
  await saveAccount(books.database, SAVINGS);

  expect((await books.database.read(session => getProfit(session, 'cash'))).profit).toBe(0);
});

test('a changed opening balance replaces the previous one', async () => {
  const account = await saveAccount(books.database, SAVINGS);

  await saveAccount(books.database, {...account, openingBalance: -700});

  expect(await readBalance(account)).toBe(-700);
});

test('a changed opening date moves the balance', async () => {
  const account = await saveAccount(books.database, SAVINGS);

  await saveAccount(books.database, {...account, openingDate: '2026-06-01'});

  expect(await readBalance(account, '2026-06-01')).toBe(50000);
});

test('renaming keeps the opening balance', async () => {
  const {id} = await saveAccount(books.database, SAVINGS);

  await saveAccount(books.database, {id, name: 'Reserve', type: 'bank'});

  expect(await readBalance({id})).toBe(50000);
});

test('rejects an opening balance dated after a transaction', async () => {
  await addTestTransaction(books, {date: '2026-12-31'});

  const result = saveAccount(books.database, {...SAVINGS, id: FIRST_ACCOUNT_ID});

  await expect(result).rejects.toThrow(OpeningDateError);
});

test('rejects the name of another account', async () => {
  const result = saveAccount(books.database, {name: ' business ACCOUNT', type: 'cash'});

  await expect(result).rejects.toThrow(DuplicateValueError);
});

test('an archived account is no longer active', async () => {
  const account = await saveAccount(books.database, SAVINGS);

  await setAccountArchived(books.database, FIRST_ACCOUNT_ID, true);

  expect(listActive((await books.database.read(loadReferenceData)).accounts)).toEqual([account]);
});

test('the only active account cannot be archived', async () => {
  const result = setAccountArchived(books.database, FIRST_ACCOUNT_ID, true);

  await expect(result).rejects.toThrow(LastAccountError);
});

test('deleting an account removes its opening balance', async () => {
  const account = await saveAccount(books.database, SAVINGS);

  await deleteAccount(books.database, account.id);

  expect(await readBalance(account)).toBeUndefined();
});

test('an account with transactions cannot be deleted', async () => {
  const account = await saveAccount(books.database, SAVINGS);
  await addTestTransaction(books, {accountId: account.id});

  await expect(deleteAccount(books.database, account.id)).rejects.toThrow(RowInUseError);
});
