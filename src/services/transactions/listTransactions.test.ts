import {getNextId} from '../../database/bulk';
import {transactions} from '../../database/schema';
import {
  FIRST_ACCOUNT_ID,
  TEST_TODAY,
  TestBooks,
  addTestTransaction,
  createTestBooks,
} from '../../../dev/testing/testBooks';
import {createFormatter} from '../../utils/formatter';
import {loadReferenceData} from '../settings/referenceData';
import {
  PAGE_SIZE,
  listTransactions,
  sumTransactions,
  sumTransactionsByDay,
} from './listTransactions';
import {storeTransactions} from './storeTransactions';
import {TransactionFilter, createSearchFilter} from './transactionFilter';
import {createTransactionRecord} from './transactionRecord';

async function listPayees({database}: TestBooks, filter: TransactionFilter) {
  const page = await database.read(session => listTransactions(session, filter));
  return page.items.map(item => item.displayPayee);
}

function addFares({database}: TestBooks, fareCount: number) {
  return database.write(async session => {
    const firstId = await getNextId(session, transactions);
    const fare = {accountId: FIRST_ACCOUNT_ID, date: TEST_TODAY, amount: 100, payee: 'Bus'};
    const records = Array.from({length: fareCount}, (_, index) =>
      createTransactionRecord({...fare, direction: 'out', id: firstId + index}, session.now),
    );
    await storeTransactions(session, await loadReferenceData(session), records);
  });
}

test('lists the latest date first', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {payee: 'Later', date: '2027-03-10'});
  await addTestTransaction(books, {payee: 'Earlier', date: '2027-03-01'});

  expect(await listPayees(books, {})).toEqual(['Later', 'Earlier']);
});

test('pages through a day without skipping or repeating a row', async () => {
  const books = await createTestBooks();
  await addFares(books, PAGE_SIZE + 10);

  const first = await books.database.read(listTransactions);
  const second = await books.database.read(session =>
    listTransactions(session, {}, first.nextCursor),
  );

  expect(new Set([...first.items, ...second.items].map(item => item.id)).size).toBe(PAGE_SIZE + 10);
  expect(second.items).toHaveLength(10);
  expect(second.nextCursor).toBeNull();
});

test("includes the next page's rows in the total of a day", async () => {
  const books = await createTestBooks();
  await addFares(books, PAGE_SIZE + 10);

  const {dayTotals} = await books.database.read(listTransactions);

  expect(dayTotals).toEqual([{date: TEST_TODAY, count: 60, moneyIn: 0, moneyOut: 6000}]);
});

describe('search', () => {
  let books: TestBooks;
  beforeAll(async () => {
    books = await createTestBooks();
    await addTestTransaction(books, {payee: 'Café Müller', amount: 4250});
    await addTestTransaction(books, {payee: 'Paper Co', note: 'Toner, 50% off'});
  });

  test.each([
    ['ignores case and accents', 'CAFE muller', ['Café Müller']],
    ['matches words in any order', 'müller café', ['Café Müller']],
    ['matches the note', 'toner', ['Paper Co']],
    ['treats SQL wildcards as text', '%', ['Paper Co']],
    ['requires every word', 'paper cafe', []],
  ])('%s', async (_, searchText, expectedPayees) => {
    expect(await listPayees(books, {searchText})).toEqual(expectedPayees);
  });

  test.each([
    ['42', ['Café Müller']],
    ['£42.50', ['Café Müller']],
    ['-42.5', ['Café Müller']],
    ['42.00', []],
  ])('reads %s as an amount', async (text, expectedPayees) => {
    const filter = createSearchFilter(text, createFormatter('en-GB', 'GBP'));

    expect(await listPayees(books, filter)).toEqual(expectedPayees);
  });
});

describe('filters', () => {
  let books: TestBooks;
  beforeAll(async () => {
    books = await createTestBooks();
    const {office, sales} = books.categoryIds;
    await addTestTransaction(books, {payee: 'Paper Co', date: '2027-02-28', categoryId: office});
    await addTestTransaction(books, {payee: 'Lantern', date: '2027-03-01', amount: 300});
    await addTestTransaction(books, {
      payee: 'Alder',
      date: '2027-03-01',
      amount: 5000,
      direction: 'in',
      categoryId: sales,
    });
  });
  const march = {from: '2027-03-01', to: '2027-03-31'};

  test('selects a date range', async () => {
    expect(await listPayees(books, {dateRange: march})).toEqual(['Alder', 'Lantern']);
  });

  test('selects a category', async () => {
    expect(await listPayees(books, {categoryId: books.categoryIds.office})).toEqual(['Paper Co']);
  });

  test('selects a status', async () => {
    expect(await listPayees(books, {status: 'uncategorised'})).toEqual(['Lantern']);
  });

  test('selects an account', async () => {
    expect(await listPayees(books, {accountId: FIRST_ACCOUNT_ID + 1})).toEqual([]);
  });

  test('totals the matching transactions', async () => {
    const totals = await books.database.read(session =>
      sumTransactions(session, {dateRange: march}),
    );

    expect(totals).toEqual({count: 2, moneyIn: 5000, moneyOut: 300});
  });

  test('totals money in and out for each day', async () => {
    const days = await books.database.read(session => sumTransactionsByDay(session, {}));

    expect(days).toEqual([
      {date: '2027-02-28', count: 1, moneyIn: 0, moneyOut: 1000},
      {date: '2027-03-01', count: 2, moneyIn: 5000, moneyOut: 300},
    ]);
  });
});
