import {ZodError} from 'zod';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {loadTransaction} from '../transactions/loadTransactions';
import {RowInUseError} from './references';
import {deleteTaxCode, saveTaxCode, setTaxCodeArchived} from './taxCodes';

const STANDARD_CODE = {
  id: 1,
  code: 'VAT 20%',
  ratePermille: '200',
  kind: 'both',
  category: 'S',
  exemptionReason: '',
};
let books;

beforeEach(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
});

function addOfficePurchase() {
  return addTestTransaction(books, {amount: 13200, categoryId: books.categoryIds.office});
}

test('a new rate applies to new transactions', async () => {
  await saveTaxCode(books.database, {...STANDARD_CODE, ratePermille: '100'});

  expect((await addOfficePurchase()).taxAmount).toBe(1200);
});

test('a new rate leaves the tax of existing transactions as it is', async () => {
  const {id} = await addOfficePurchase();

  await saveTaxCode(books.database, {...STANDARD_CODE, ratePermille: '100'});

  expect((await books.database.read(session => loadTransaction(session, id))).taxAmount).toBe(2200);
});

test.each([
  [{ratePermille: '0'}],
  [{ratePermille: '1001'}],
  [{ratePermille: '88.755'}],
  [{category: 'E'}],
])('rejects %j', async input => {
  await expect(saveTaxCode(books.database, {...STANDARD_CODE, ...input})).rejects.toThrow(ZodError);
});

test('a zero-rated code has the rate 0', async () => {
  const taxCode = await saveTaxCode(books.database, {...STANDARD_CODE, category: 'Z'});

  expect(taxCode.ratePermille).toBe('0');
});

test.each([
  ['archived', () => setTaxCodeArchived(books.database, 1, true)],
  ['deleted', () => deleteTaxCode(books.database, 1)],
  ['for sales only', () => saveTaxCode(books.database, {...STANDARD_CODE, kind: 'sales'})],
])('a code that is %s is no longer the default for purchases', async (_, changeCode) => {
  await changeCode();

  expect((await addOfficePurchase()).taxCodeId).toBeNull();
});

test('the first standard rate becomes the default', async () => {
  books = await createTestBooks({isTaxRegistered: true});

  await saveTaxCode(books.database, {...STANDARD_CODE, id: undefined});

  expect((await addOfficePurchase()).taxAmount).toBe(2200);
});

test('a code that a transaction has cannot be deleted', async () => {
  await addOfficePurchase();

  await expect(deleteTaxCode(books.database, 1)).rejects.toThrow(RowInUseError);
});
