import {eq} from 'drizzle-orm';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {
  addTestBankLine,
  addTestReceiptRow,
  createTestDraft,
  createTestSuggestion,
  readTransaction,
} from '../../../dev/testing/testTransactions';
import {receipts, taxCodes} from '../../database/schema';
import {saveRule} from '../categorisation/rules';
import {loadInbox} from '../inbox/loadInbox';
import {getProfit} from '../ledger/ledgerTotals';
import {LockedPeriodError, setLockDate} from '../settings/lockDate';
import {sumTransactions} from './listTransactions';
import {LinkedPaymentError} from './removeTransactions';
import {saveTransaction} from './saveTransaction';
import {Allocation, SplitSumError} from './transactionDraft';

function inCategory(categoryId: number): Allocation {
  return {kind: 'category', categoryId};
}

describe('category', () => {
  test('saves an untouched suggestion as suggested, with its source', async () => {
    const {database, categoryIds} = await createTestBooks();
    const categoryId = categoryIds.vehicle;
    await saveRule(database, {field: 'payee', op: 'contains', value: 'FUEL', categoryId});

    const record = await saveTransaction(database, createTestDraft({displayPayee: 'Fuel Stop'}));

    expect(record).toMatchObject({categoryId, status: 'suggested', suggestion: {source: 'rule'}});
  });

  test('keeps an uncertain model suggestion without applying it', async () => {
    const {database, categoryIds} = await createTestBooks();
    const suggestion = createTestSuggestion(categoryIds.office);

    const record = await saveTransaction(database, createTestDraft({suggestion}));

    expect(record).toMatchObject({categoryId: null, status: 'uncategorised', suggestion});
  });

  test("applies a confirmation to the payee's other transactions", async () => {
    const books = await createTestBooks();
    const other = await addTestTransaction(books, {date: '2027-01-05'});
    const allocation = inCategory(books.categoryIds.office);

    await saveTransaction(books.database, createTestDraft({allocation}));

    expect(await readTransaction(books, other.id)).toMatchObject({
      categoryId: books.categoryIds.office,
      status: 'suggested',
    });
  });
});

describe('tax', () => {
  test("computes the category's default tax", async () => {
    const {database, categoryIds} = await createTestBooks(VAT_REGISTERED_BUSINESS);
    const draft = createTestDraft({amount: 8640, allocation: inCategory(categoryIds.stock)});

    expect(await saveTransaction(database, draft)).toMatchObject({taxCodeId: 1, taxAmount: 1440});
  });

  test('keeps an entered tax amount when the category changes', async () => {
    const {database, categoryIds} = await createTestBooks(VAT_REGISTERED_BUSINESS);
    const draft = createTestDraft({
      allocation: inCategory(categoryIds.office),
      taxOverride: {taxCodeId: 1, taxAmount: 100, taxSource: 'user'},
    });
    const {id} = await saveTransaction(database, draft);

    const allocation = inCategory(categoryIds.meals);
    const record = await saveTransaction(database, {...draft, id, allocation});

    expect(record).toMatchObject({taxAmount: 100, taxSource: 'user', isTaxPosted: true});
  });

  test('keeps the tax when a note is edited after the rate changed', async () => {
    const {database, categoryIds} = await createTestBooks(VAT_REGISTERED_BUSINESS);
    const draft = createTestDraft({amount: 1200, allocation: inCategory(categoryIds.office)});
    const {id} = await saveTransaction(database, draft);
    await database.write(({db}) =>
      db.update(taxCodes).set({ratePermille: '250'}).where(eq(taxCodes.id, 1)),
    );

    const record = await saveTransaction(database, {...draft, id, note: 'Toner'});

    expect(record.taxAmount).toBe(200);
  });
});

describe('split', () => {
  async function savePayout(feeAmount: number) {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    const lines = [
      {amount: 12000, categoryId: books.categoryIds.sales, taxCodeId: 1},
      {amount: -feeAmount, categoryId: books.categoryIds.bankFees, taxCodeId: null},
    ];
    const allocation: Allocation = {kind: 'split', lines};
    await saveTransaction(
      books.database,
      createTestDraft({amount: 11700, direction: 'in', allocation}),
    );
    return books;
  }

  test('posts a payout net of fees as income and an expense', async () => {
    const {database} = await savePayout(300);

    const profit = await database.read(session => getProfit(session, 'cash'));

    expect(profit).toEqual({income: 10000, expenses: 300, profit: 9700});
  });

  test('counts only the matching line under a category filter', async () => {
    const {database, categoryIds} = await savePayout(300);

    const totals = await database.read(session =>
      sumTransactions(session, {categoryId: categoryIds.bankFees}),
    );

    expect(totals).toEqual({count: 1, moneyIn: 0, moneyOut: 300});
  });

  test('rejects lines that do not sum to the amount', async () => {
    await expect(savePayout(299)).rejects.toThrow(SplitSumError);
  });
});

test("keeps the bank's text when a bank line is renamed", async () => {
  const books = await createTestBooks();
  const {id, payee} = await addTestBankLine(books);

  const record = await saveTransaction(books.database, createTestDraft({id, displayPayee: 'Pens'}));

  expect(record).toMatchObject({payee, displayPayee: 'Pens', normPayee: 'paper co'});
});

test('attaches the chosen receipt', async () => {
  const books = await createTestBooks();
  const receiptId = await addTestReceiptRow(books);

  const {id} = await saveTransaction(books.database, createTestDraft({receiptId}));

  const receipt = await books.database.read(({db}) => db.select().from(receipts).get());
  expect(receipt).toMatchObject({status: 'matched', transactionId: id});
});

test('closes a duplicate item when an edit removes the resemblance', async () => {
  const {database, categoryIds} = await createTestBooks();
  const draft = createTestDraft({allocation: inCategory(categoryIds.office)});
  await saveTransaction(database, draft);
  const {id} = await saveTransaction(database, draft);

  await saveTransaction(database, {...draft, id, amount: 1100});

  expect((await database.read(loadInbox)).items).toEqual([]);
});

test('rejects a new amount for a deposit that pays an invoice', async () => {
  const books = await createTestBooks();
  const {id} = await addTestBankLine(books, {direction: 'in', linkedAmount: 1000});

  const result = saveTransaction(
    books.database,
    createTestDraft({id, direction: 'in', amount: 900}),
  );

  await expect(result).rejects.toThrow(LinkedPaymentError);
});

test('rejects moving a transaction out of the locked period', async () => {
  const books = await createTestBooks();
  const {id} = await addTestTransaction(books, {date: '2027-01-05'});
  await setLockDate(books.database, '2027-01-31');

  const result = saveTransaction(books.database, createTestDraft({id}));

  await expect(result).rejects.toThrow(LockedPeriodError);
});
