import {createTestBooks} from '../../../dev/testing/testBooks';
import {
  addTestBankLine,
  createTestDraft,
  readAllTransactions,
} from '../../../dev/testing/testTransactions';
import {loadInbox} from '../inbox/loadInbox';
import {getAccountBalances, getProfit} from '../ledger/ledgerTotals';
import {saveAccount} from '../settings/accounts';
import {deleteTransactions} from './bulkActions';
import {saveTransaction} from './saveTransaction';
import {acceptTransfer} from './transfers';
import {undoChange} from './undoChange';

async function createBooksWithSavings() {
  const books = await createTestBooks();
  const {id: savingsId} = await saveAccount(books.database, {name: 'Savings', type: 'bank'});
  const draft = createTestDraft({
    displayPayee: '',
    allocation: {kind: 'transfer', accountId: savingsId},
  });
  return {...books, savingsId, draft};
}

test('moves money between accounts without affecting profit', async () => {
  const {database, draft, savingsId} = await createBooksWithSavings();

  await saveTransaction(database, draft);

  const balances = await database.read(getAccountBalances);
  expect([balances.get(draft.accountId), balances.get(savingsId)]).toEqual([-1000, 1000]);
  expect((await database.read(session => getProfit(session, 'cash'))).profit).toBe(0);
});

test('applies an edit to both sides', async () => {
  const books = await createBooksWithSavings();
  const {id} = await saveTransaction(books.database, books.draft);

  await saveTransaction(books.database, {
    ...books.draft,
    id,
    amount: 2500,
    direction: 'in',
    date: '2027-03-01',
  });

  expect(await readAllTransactions(books)).toMatchObject([
    {amount: 2500, date: '2027-03-01', direction: 'in', payee: 'From Savings'},
    {amount: 2500, date: '2027-03-01', direction: 'out', payee: 'To Business account'},
  ]);
});

test('links the bank line that the other account already holds', async () => {
  const books = await createBooksWithSavings();
  const line = await addTestBankLine(books, {accountId: books.savingsId, direction: 'in'});

  const {id} = await saveTransaction(books.database, books.draft);

  expect(await readAllTransactions(books)).toMatchObject([
    {id: line.id, transferId: id, status: 'confirmed'},
    {id, transferId: line.id},
  ]);
});

test('removes the generated side when a transfer gets a category', async () => {
  const books = await createBooksWithSavings();
  const {id} = await saveTransaction(books.database, books.draft);

  const allocation = {kind: 'category', categoryId: books.categoryIds.rent} as const;
  await saveTransaction(books.database, createTestDraft({id, allocation}));

  expect(await readAllTransactions(books)).toMatchObject([{id, transferId: null}]);
});

test("returns the other side's bank line to the inbox on deletion", async () => {
  const books = await createBooksWithSavings();
  await addTestBankLine(books, {accountId: books.savingsId, direction: 'in'});
  const {id} = await saveTransaction(books.database, books.draft);

  await deleteTransactions(books.database, [id]);

  expect(await readAllTransactions(books)).toMatchObject([
    {accountId: books.savingsId, transferId: null, status: 'uncategorised'},
  ]);
});

test('restores both sides when a deletion is undone', async () => {
  const books = await createBooksWithSavings();
  const {id} = await saveTransaction(books.database, books.draft);
  const expectedRecords = await readAllTransactions(books);

  await undoChange(books.database, await deleteTransactions(books.database, [id]));

  expect(await readAllTransactions(books)).toEqual(expectedRecords);
});

describe('opposite amounts in two accounts', () => {
  async function addOppositeLines(receivedDate: string) {
    const books = await createBooksWithSavings();
    await addTestBankLine(books, {payee: 'SAVINGS POT', date: '2027-03-01'});
    const received = {accountId: books.savingsId, direction: 'in', date: receivedDate} as const;
    await addTestBankLine(books, {...received, payee: 'HARBOUR ELEC'});
    return books;
  }

  test('are one inbox item within three days', async () => {
    const {database} = await addOppositeLines('2027-03-04');

    expect((await database.read(loadInbox)).items).toMatchObject([{kind: 'transfer'}]);
  });

  test('are separate items when four days apart', async () => {
    const {database} = await addOppositeLines('2027-03-05');

    const {items} = await database.read(loadInbox);

    expect(items.map(item => item.kind)).toEqual(['category', 'category']);
  });

  test('become a transfer when accepted', async () => {
    const books = await addOppositeLines('2027-03-04');

    await acceptTransfer(books.database, [1, 2]);

    expect(await readAllTransactions(books)).toMatchObject([{transferId: 2}, {transferId: 1}]);
  });
});
