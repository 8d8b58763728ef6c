import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {postings} from '../../database/schema';
import {storeTransactions} from '../transactions/storeTransactions';
import {loadReferenceData} from '../settings/referenceData';
import {listLedgerEntries} from './ledgerEntries';
import {getMonthlyProfit, getProfit, sumPostingsByParty} from './ledgerTotals';
import {rebuildLedger} from './rebuildLedger';
import {UnbalancedPostingsError} from './storePostings';

function readProfit({database}) {
  return database.read(session => getProfit(session, 'cash'));
}

function storeSplits({database}, record, splits) {
  const lines = splits.map(line => ({taxCodeId: null, taxAmount: 0, isTaxPosted: false, ...line}));
  return database.write(async session =>
    storeTransactions(session, await loadReferenceData(session), [
      {...record, status: 'confirmed', splits: lines},
    ]),
  );
}

test('profit is net of reclaimable tax', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  await addTestTransaction(books, {amount: 4250, categoryId: books.categoryIds.office});

  expect((await readProfit(books)).expenses).toBe(3542);
});

test('US sales tax on a purchase stays in the expense', async () => {
  const books = await createTestBooks({...VAT_REGISTERED_BUSINESS, country: 'US'});
  const tax = {taxCodeId: 1, taxAmount: 708, taxSource: 'receipt'};
  await addTestTransaction(books, {amount: 4250, categoryId: books.categoryIds.office, tax});

  expect((await readProfit(books)).expenses).toBe(4250);
});

test('uncategorised money counts in profit', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {amount: 5000, direction: 'in'});
  await addTestTransaction(books, {amount: 1200});

  expect(await readProfit(books)).toEqual({income: 5000, expenses: 1200, profit: 3800});
});

test('a refund reduces its expense', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {amount: 5000, categoryId: books.categoryIds.office});
  await addTestTransaction(books, {
    amount: 1500,
    direction: 'in',
    categoryId: books.categoryIds.office,
  });

  expect(await readProfit(books)).toEqual({income: 0, expenses: 3500, profit: -3500});
});

test('a transfer category does not affect profit', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {categoryId: books.categoryIds.drawings});

  expect((await readProfit(books)).profit).toBe(0);
});

test('a split line can run against the direction of its transaction', async () => {
  const books = await createTestBooks();
  const payout = await addTestTransaction(books, {amount: 9700, direction: 'in'});

  await storeSplits(books, payout, [
    {amount: 10000, categoryId: books.categoryIds.sales},
    {amount: -300, categoryId: books.categoryIds.bankFees},
  ]);

  expect(await readProfit(books)).toEqual({income: 10000, expenses: 300, profit: 9700});
});

test('rejects split lines that do not add up to the amount', async () => {
  const books = await createTestBooks();
  const record = await addTestTransaction(books, {amount: 1000});

  const result = storeSplits(books, record, [{amount: 999, categoryId: books.categoryIds.office}]);

  await expect(result).rejects.toThrow(UnbalancedPostingsError);
});

test('monthly profit includes months without postings', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {date: '2027-03-01', amount: 700});

  const months = await books.database.read(session =>
    getMonthlyProfit(session, 'cash', {from: '2027-02-01', to: '2027-03-31'}),
  );

  expect(months.map(month => month.profit)).toEqual([0, -700]);
});

test('lists the entries of one payee, largest first', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {amount: 100});
  await addTestTransaction(books, {amount: 300});
  await addTestTransaction(books, {amount: 900, payee: 'Fuel Stop'});
  const filter = {basis: 'cash', ledgers: ['expense'], normPayees: ['paper co']};

  const entries = await books.database.read(session =>
    listLedgerEntries(session, filter, {order: 'largestDebit'}),
  );

  expect(entries.map(entry => entry.amount)).toEqual([300, 100]);
});

test('sums differently written names as one payee', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {amount: 100, payee: 'Paper Co'});
  await addTestTransaction(books, {amount: 300, payee: 'SQ *PAPER CO 4411'});

  const totals = await books.database.read(session =>
    sumPostingsByParty(session, {basis: 'cash', ledgers: ['expense']}),
  );

  expect(totals).toMatchObject([{name: 'Paper Co', amount: 400, entryCount: 2}]);
});

test('a rebuild equals the stored postings', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  await addTestTransaction(books, {amount: 4250, categoryId: books.categoryIds.office});
  await addTestTransaction(books, {amount: 900, direction: 'in', payee: 'Unknown'});
  const storedPostings = await books.database.read(({db}) => db.select().from(postings));

  await books.database.write(rebuildLedger);

  expect(await books.database.read(({db}) => db.select().from(postings))).toEqual(storedPostings);
});
