import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {getProfit} from '../ledger/ledgerTotals';
import {saveAccount} from './accounts';
import {FixedCurrencyError, listFiscalStartDays, saveBusinessDetails} from './businessDetails';
import {loadBusiness} from './referenceData';

async function changeDetails({database}, changes) {
  await saveBusinessDetails(database, {...(await database.read(loadBusiness)), ...changes});
  return database.read(loadBusiness);
}

function addOfficePurchase(books) {
  return addTestTransaction(books, {amount: 1200, categoryId: books.categoryIds.office});
}

test('the currency of empty books can change', async () => {
  const business = await changeDetails(await createTestBooks(), {currency: 'JPY'});

  expect(business.currency).toBe('JPY');
});

test.each([
  ['a transaction', addTestTransaction],
  [
    'an opening balance',
    ({database}) => saveAccount(database, {name: 'Till', type: 'cash', openingBalance: 100}),
  ],
])('the currency is fixed by %s', async (_, addRecord) => {
  const books = await createTestBooks();
  await addRecord(books);

  await expect(changeDetails(books, {currency: 'EUR'})).rejects.toThrow(FixedCurrencyError);
});

test('saving the details does not change the next invoice number', async () => {
  const business = await changeDetails(await createTestBooks(), {nextInvoiceNo: 99});

  expect(business.nextInvoiceNo).toBe(1);
});

test("registering for tax applies the country's standard rate to new purchases", async () => {
  const books = await createTestBooks();

  await changeDetails(books, {isTaxRegistered: true});

  expect((await addOfficePurchase(books)).taxAmount).toBe(200);
});

test('deregistering stops tax on new purchases', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);

  await changeDetails(books, {isTaxRegistered: false});

  expect((await addOfficePurchase(books)).taxAmount).toBe(0);
});

test('deregistering leaves past profit as it is', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  await addOfficePurchase(books);

  await changeDetails(books, {isTaxRegistered: false});

  expect((await books.database.read(session => getProfit(session, 'cash'))).expenses).toBe(1000);
});

test('a year cannot start on 29 February', () => {
  expect(listFiscalStartDays(2).at(-1)).toBe(28);
});
