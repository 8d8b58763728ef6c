import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {
  addTestBankLine,
  addTestReceiptRow,
  createTestDraft,
  createTestSuggestion,
  readAllTransactions,
} from '../../../dev/testing/testTransactions';
import {loadInbox} from '../inbox/loadInbox';
import {setLockDate} from '../settings/lockDate';
import {categoriseTransactions, confirmTransactions, deleteTransactions} from './bulkActions';
import {saveTransaction} from './saveTransaction';
import {undoChange} from './undoChange';

test('categorises a selection apart from its locked transactions', async () => {
  const books = await createTestBooks();
  const locked = await addTestTransaction(books, {date: '2027-01-05'});
  const unlocked = await addTestTransaction(books);
  await setLockDate(books.database, '2027-01-31');
  const categoryId = books.categoryIds.office;

  await categoriseTransactions(books.database, {ids: [locked.id, unlocked.id], categoryId});

  expect(await readAllTransactions(books)).toMatchObject([
    {categoryId: null},
    {categoryId, status: 'confirmed'},
  ]);
});

test('confirms only the transactions that have a suggestion', async () => {
  const books = await createTestBooks();
  const suggestion = createTestSuggestion(books.categoryIds.office);
  const suggested = await addTestBankLine(books, {suggestion});
  const unknown = await addTestBankLine(books, {payee: 'ZORBA'});

  await confirmTransactions(books.database, [suggested.id, unknown.id]);

  expect(await readAllTransactions(books)).toMatchObject([
    {status: 'confirmed', categoryId: suggestion.categoryId, suggestion: {accepted: true}},
    {status: 'uncategorised'},
  ]);
});

test('undoes what a confirmation taught other transactions', async () => {
  const books = await createTestBooks();
  const {id} = await addTestTransaction(books, {date: '2027-01-05'});
  await addTestTransaction(books);
  const expectedRecords = await readAllTransactions(books);
  const categoryId = books.categoryIds.office;

  const change = await categoriseTransactions(books.database, {ids: [id], categoryId});
  await undoChange(books.database, change);

  expect(await readAllTransactions(books)).toEqual(expectedRecords);
});

test('does not delete a deposit that pays an invoice', async () => {
  const books = await createTestBooks();
  const {id} = await addTestBankLine(books, {direction: 'in', linkedAmount: 1000});

  const change = await deleteTransactions(books.database, [id]);

  expect(change.changedCount).toBe(0);
  expect(await readAllTransactions(books)).toHaveLength(1);
});

test('restores the inbox, with its duplicate and receipt, when a deletion is undone', async () => {
  const books = await createTestBooks();
  await addTestBankLine(books);
  const receiptId = await addTestReceiptRow(books);
  const {id} = await saveTransaction(books.database, createTestDraft({receiptId}));
  const expectedInbox = await books.database.read(loadInbox);

  await undoChange(books.database, await deleteTransactions(books.database, [id]));

  expect(await books.database.read(loadInbox)).toEqual(expectedInbox);
});
