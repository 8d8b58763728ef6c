import {TestBooks, addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {
  addTestBankLine,
  addTestReceiptRow,
  createTestDraft,
  createTestSuggestion,
  readAllTransactions,
} from '../../../dev/testing/testTransactions';
import {setLockDate} from '../settings/lockDate';
import {saveTransaction} from '../transactions/saveTransaction';
import {undoChange} from '../transactions/undoChange';
import {loadInboxSummary} from './inboxSummary';
import {loadInbox} from './loadInbox';
import {acceptAllSuggestions, categorisePayeeGroup} from './payeeGroups';
import {keepDuplicates, mergeDuplicates} from './resolveDuplicate';

async function listItems({database}: TestBooks) {
  return (await database.read(loadInbox)).items;
}

describe('items of one payee', () => {
  async function addTwoPurchases() {
    const books = await createTestBooks();
    await addTestBankLine(books, {payee: 'PAPER CO 1041', amount: 300});
    await addTestBankLine(books, {payee: 'CARD PAYMENT TO PAPER CO', amount: 500});
    return books;
  }

  test('are listed as one', async () => {
    expect(await listItems(await addTwoPurchases())).toMatchObject([
      {kind: 'category', displayPayee: 'Paper Co', transactionCount: 2, totalAmount: 800},
    ]);
  });

  test('are resolved together', async () => {
    const books = await addTwoPurchases();
    const categoryId = books.categoryIds.office;

    await categorisePayeeGroup(books.database, {
      normPayee: 'paper co',
      direction: 'out',
      categoryId,
    });

    const expectedRecord = {categoryId, status: 'confirmed'};
    expect(await readAllTransactions(books)).toMatchObject([expectedRecord, expectedRecord]);
  });
});

test('omits transactions in the locked period', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {date: '2027-01-05'});

  await setLockDate(books.database, '2027-01-31');

  expect(await listItems(books)).toEqual([]);
});

describe('accepting all suggestions', () => {
  async function addSuggestedAndUnknownLines() {
    const books = await createTestBooks();
    await addTestBankLine(books, {suggestion: createTestSuggestion(books.categoryIds.office)});
    await addTestBankLine(books, {payee: 'ZORBA'});
    return books;
  }

  test('leaves the items that have none', async () => {
    const books = await addSuggestedAndUnknownLines();

    await acceptAllSuggestions(books.database);

    expect(await listItems(books)).toMatchObject([{displayPayee: 'Zorba'}]);
  });

  test('leaves an unlikely suggestion', async () => {
    const books = await createTestBooks();
    await addTestBankLine(books, {
      suggestion: createTestSuggestion(books.categoryIds.office, 0.31),
    });

    await acceptAllSuggestions(books.database);

    expect(await listItems(books)).toHaveLength(1);
  });

  test('can be undone', async () => {
    const books = await addSuggestedAndUnknownLines();
    const expectedRecords = await readAllTransactions(books);

    await undoChange(books.database, await acceptAllSuggestions(books.database));

    expect(await readAllTransactions(books)).toEqual(expectedRecords);
  });
});

describe('a typed duplicate of a bank line', () => {
  async function addDuplicatePair() {
    const books = await createTestBooks();
    const line = await addTestBankLine(books, {date: '2027-03-13'});
    const typed = await saveTransaction(
      books.database,
      createTestDraft({
        note: 'Toner',
        receiptId: await addTestReceiptRow(books),
        allocation: {kind: 'category', categoryId: books.categoryIds.office},
      }),
    );
    return {books, line, typed};
  }

  test('is listed with both dates', async () => {
    const {books} = await addDuplicatePair();

    expect(await listItems(books)).toMatchObject([
      {kind: 'duplicate', dates: ['2027-03-13', '2027-03-15']},
    ]);
  });

  test('merges with its receipt, note, category and bank id, outside the import', async () => {
    const {books, line, typed} = await addDuplicatePair();

    await mergeDuplicates(books.database, [line.id, typed.id]);

    expect(await readAllTransactions(books)).toMatchObject([
      {
        date: line.date,
        fitid: line.fitid,
        note: 'Toner',
        receiptId: typed.receiptId,
        categoryId: typed.categoryId,
        status: 'confirmed',
        importBatchId: null,
      },
    ]);
    expect(await listItems(books)).toEqual([]);
  });

  test('is separate again when the merge is undone', async () => {
    const {books, line, typed} = await addDuplicatePair();
    const expectedState = [await readAllTransactions(books), await listItems(books)];

    await undoChange(books.database, await mergeDuplicates(books.database, [line.id, typed.id]));

    expect([await readAllTransactions(books), await listItems(books)]).toEqual(expectedState);
  });

  test('leaves the inbox when both are kept', async () => {
    const {books} = await addDuplicatePair();
    const [item] = await listItems(books);

    await keepDuplicates(books.database, item?.kind === 'duplicate' ? item.itemId : 0);

    expect(await listItems(books)).toEqual([]);
    expect(await readAllTransactions(books)).toHaveLength(2);
  });
});

test('summarises the latest month that has transactions', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {date: '2027-02-10', amount: 5000, direction: 'in'});
  await addTestTransaction(books, {date: '2027-02-11', amount: 1200});

  const {months} = await books.database.read(loadInboxSummary);

  expect(months.at(-1)).toEqual({month: '2027-02', income: 5000, expenses: 1200, profit: 3800});
});
