import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {
  addTestBankLine,
  createTestDraft,
  readAllTransactions,
} from '../../../dev/testing/testTransactions';
import {undoImport} from '../imports/undoImport';
import {loadInbox} from '../inbox/loadInbox';
import {saveAccount} from '../settings/accounts';
import {saveTransaction} from './saveTransaction';
import {acceptTransfer} from './transfers';

async function createBooksWithBankLine() {
  const books = await createTestBooks();
  const {id: cashId} = await saveAccount(books.database, {name: 'Cash', type: 'cash'});
  return {...books, cashId, line: await addTestBankLine(books)};
}

describe('a transaction that was typed on its own and then linked as a transfer', () => {
  async function linkTypedTransaction() {
    const books = await createBooksWithBankLine();
    const input = {accountId: books.cashId, direction: 'in', payee: 'Market stall'} as const;
    const {id} = await addTestTransaction(books, input);
    await acceptTransfer(books.database, [books.line.id, id]);
    return books;
  }
  const RELEASED_SIDE = expect.objectContaining({payee: 'Market stall', status: 'uncategorised'});

  test('returns to the inbox when the other side gets a category', async () => {
    const books = await linkTypedTransaction();
    const allocation = {kind: 'category', categoryId: books.categoryIds.office} as const;

    await saveTransaction(books.database, createTestDraft({id: books.line.id, allocation}));

    expect(await readAllTransactions(books)).toContainEqual(RELEASED_SIDE);
  });

  test('returns to the inbox when the import of the other side is undone', async () => {
    const books = await linkTypedTransaction();

    await undoImport(books.database, books.line.importBatchId);

    expect(await readAllTransactions(books)).toEqual([RELEASED_SIDE]);
  });
});

test('removes a generated side whose account was renamed since', async () => {
  const books = await createBooksWithBankLine();
  const draft = createTestDraft({id: books.line.id});
  const allocation = {kind: 'transfer', accountId: books.cashId} as const;
  await saveTransaction(books.database, {...draft, allocation});
  await saveAccount(books.database, {id: books.line.accountId, name: 'Current', type: 'bank'});

  await saveTransaction(books.database, draft);

  expect(await readAllTransactions(books)).toMatchObject([{id: books.line.id}]);
});

test('resolves the duplicate item of a side whose amount follows an edit of the other', async () => {
  const books = await createBooksWithBankLine();
  const {database, cashId} = books;
  const allocation = {kind: 'transfer', accountId: cashId} as const;
  const {transferId} = await saveTransaction(database, createTestDraft({allocation}));

  await saveTransaction(
    database,
    createTestDraft({
      id: transferId,
      accountId: cashId,
      direction: 'in',
      amount: 2500,
      allocation: {kind: 'transfer', accountId: books.line.accountId},
    }),
  );

  expect((await database.read(loadInbox)).items.map(item => item.kind)).not.toContain('duplicate');
});
