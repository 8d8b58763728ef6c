import {and, eq, inArray, isNull} from 'drizzle-orm';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {
  FIRST_ACCOUNT_ID,
  addTestTransaction,
  createTestBooks,
} from '../../../dev/testing/testBooks';
import {addTestReceipt} from '../../../dev/testing/testReceipts';
import {importBatches, reviewItems, transactions} from '../../database/schema';
import {saveRule} from '../categorisation/rules';
import {LockedPeriodError, setLockDate} from '../settings/lockDate';
import {loadReferenceData} from '../settings/referenceData';
import {loadTransaction} from '../transactions/loadTransactions';
import {attachObviousReceipts} from './autoMatch';
import {findDuplicateReceipt, findMatchingTransactions} from './findMatches';
import {listReceipts} from './listReceipts';
import {loadReceipt} from './loadReceipts';
import {deleteReceipt, detachReceipt} from './removeReceipt';
import {matchReceipt, updateReceipt} from './saveReceipt';

const VAT_20_ID = 1;
const VAT_5_ID = 2;

let books;

beforeEach(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
});

const getTransaction = id => books.database.read(session => loadTransaction(session, id));
const getReceipt = id => books.database.read(session => loadReceipt(session, id));
const listImages = () => books.files.listDirectory(`${books.directory}/receipts`);

function addPayment(input = {}) {
  return addTestTransaction(books, {amount: 4250, categoryId: books.categoryIds.office, ...input});
}

async function addAttachedReceipt(values = {}, input = {}) {
  const {id: transactionId} = await addPayment(input);
  return addTestReceipt(books, values, {transactionId});
}

async function listWaitingIds() {
  const isOpen = and(eq(reviewItems.kind, 'receiptMatch'), isNull(reviewItems.resolvedAt));
  const items = await books.database.read(({db}) => db.select().from(reviewItems).where(isOpen));
  return items.map(({refId}) => refId);
}

describe('saving', () => {
  test('puts a receipt without a transaction in the inbox', async () => {
    const receipt = await addTestReceipt(books);

    expect(await listWaitingIds()).toEqual([receipt.id]);
  });

  test('stores the image relative to the books', async () => {
    const {imagePath} = await addTestReceipt(books);

    expect(await books.files.exists(`${books.directory}/${imagePath}`)).toBe(true);
  });

  test('keeps source boxes only for values that the user left unchanged', async () => {
    const {fieldConf} = await addTestReceipt(books, {merchant: 'Quay Stationers'});

    expect(fieldConf.map(({field}) => field)).toEqual(['date', 'total', 'tax']);
  });

  test.each([0, -100])('rejects a total of %i', async total => {
    await expect(addTestReceipt(books, {total})).rejects.toThrow('more than zero');
  });

  test('rejects tax that is not less than the total', async () => {
    await expect(addTestReceipt(books, {tax: 4250})).rejects.toThrow('less than the total');
  });

  test('stores neither a receipt nor an image when its date is locked', async () => {
    await setLockDate(books.database, '2027-02-28');

    const result = addTestReceipt(books, {date: '2027-02-01'}, {accountId: FIRST_ACCOUNT_ID});

    await expect(result).rejects.toThrow(LockedPeriodError);
    expect([await books.database.read(listReceipts), await listImages()]).toEqual([[], []]);
  });

  test('creates a categorised transaction with the receipt’s tax', async () => {
    const categoryId = books.categoryIds.office;
    await saveRule(books.database, {field: 'payee', op: 'contains', value: 'paper', categoryId});

    const {transactionId} = await addTestReceipt(books, {tax: 500}, {accountId: FIRST_ACCOUNT_ID});

    expect(await getTransaction(transactionId)).toMatchObject({
      amount: 4250,
      direction: 'out',
      categoryId,
      taxAmount: 500,
      isTaxPosted: true,
    });
  });

  test('recognises a second scan of a receipt', async () => {
    const receipt = await addTestReceipt(books);

    const duplicate = await books.database.read(session =>
      findDuplicateReceipt(session, {...receipt, merchant: 'PAPER CO LTD'}),
    );

    expect(duplicate.id).toBe(receipt.id);
  });
});

describe('attaching', () => {
  test('marks the receipt matched and resolves its review item', async () => {
    const {id} = await addTestReceipt(books);
    const payment = await addPayment();

    const receipt = await matchReceipt(books.database, id, {transactionId: payment.id});

    expect(receipt).toMatchObject({status: 'matched', transactionId: payment.id});
    expect(await listWaitingIds()).toEqual([]);
  });

  test.each([
    [708, VAT_20_ID],
    [202, VAT_5_ID],
    [400, VAT_20_ID],
  ])('gives tax of %i in 42.50 the tax code %i', async (tax, taxCodeId) => {
    const {transactionId} = await addAttachedReceipt({tax});

    expect(await getTransaction(transactionId)).toMatchObject({taxAmount: tax, taxCodeId});
  });

  test('keeps tax that the user entered', async () => {
    const tax = {taxCodeId: VAT_20_ID, taxAmount: 100, taxSource: 'user'};

    const {transactionId} = await addAttachedReceipt({}, {tax});

    expect(await getTransaction(transactionId)).toMatchObject(tax);
  });

  test('keeps the default tax of a transaction with another amount', async () => {
    const {transactionId} = await addAttachedReceipt({}, {amount: 9000});

    expect((await getTransaction(transactionId)).taxSource).toBe('default');
  });

  test('returns a replaced receipt to the inbox', async () => {
    const {id, transactionId} = await addAttachedReceipt();

    await addTestReceipt(books, {}, {transactionId});

    expect(await listWaitingIds()).toEqual([id]);
  });

  test('takes a receipt from its previous transaction', async () => {
    const {id, transactionId} = await addAttachedReceipt();

    await matchReceipt(books.database, id, {transactionId: (await addPayment()).id});

    expect((await getTransaction(transactionId)).receiptId).toBeNull();
  });

  test('passes corrected tax on to the transaction', async () => {
    const receipt = await addAttachedReceipt();

    await updateReceipt(books.database, receipt.id, {...receipt, tax: 650});

    expect((await getTransaction(receipt.transactionId)).taxAmount).toBe(650);
  });
});

describe('removing', () => {
  test('detaching restores the default tax', async () => {
    const {id, transactionId} = await addAttachedReceipt({tax: 400});

    await detachReceipt(books.database, id);

    expect(await getTransaction(transactionId)).toMatchObject({
      receiptId: null,
      taxSource: 'default',
    });
  });

  test('deleting removes the image and the review item', async () => {
    const {id} = await addTestReceipt(books);

    await deleteReceipt(books, books.files, id);

    expect([await listImages(), await listWaitingIds()]).toEqual([[], []]);
  });

  test('deleting keeps the images of other receipts', async () => {
    const keptReceipt = await addTestReceipt(books);

    await deleteReceipt(books, books.files, (await addTestReceipt(books)).id);

    expect(await listImages()).toEqual([keptReceipt.imagePath.split('/')[1]]);
  });

  test('a receipt in a locked period keeps its image', async () => {
    const {id} = await addAttachedReceipt({}, {date: '2027-02-01'});
    await setLockDate(books.database, '2027-02-28');

    await expect(deleteReceipt(books, books.files, id)).rejects.toThrow(LockedPeriodError);
    expect(await listImages()).toHaveLength(1);
  });
});

describe('ranking', () => {
  const RECEIPT = {merchant: 'Paper Co', date: '2027-03-10', total: 4250};

  function findMatches(searchText) {
    return books.database.read(session => findMatchingTransactions(session, RECEIPT, searchText));
  }

  test('orders by amount and then by date', async () => {
    await addPayment({payee: 'Far amount', amount: 90000, date: '2027-03-10'});
    await addPayment({payee: 'Near amount', amount: 4300, date: '2027-03-10'});
    await addPayment({payee: 'Later', date: '2027-03-14'});
    await addPayment({payee: 'Next day', date: '2027-03-11'});

    const payees = (await findMatches()).map(({displayPayee}) => displayPayee);

    expect(payees).toEqual(['Next day', 'Later', 'Near amount', 'Far amount']);
  });

  test('proposes a payment to the merchant that includes a tip', async () => {
    await addPayment({amount: 4700, date: '2027-03-11'});

    expect(await findMatches()).toMatchObject([{isLikely: true}]);
  });

  test('omits a transaction that has a receipt', async () => {
    await addAttachedReceipt();

    expect(await findMatches()).toEqual([]);
  });

  test('searches transactions of any date', async () => {
    await addPayment({payee: 'Quay Stationers', amount: 100, date: '2026-06-01'});

    expect(await findMatches('quay')).toHaveLength(1);
  });
});

describe('after an import', () => {
  /** Adds `inputs` as the transactions of one import, and returns the number of receipts attached. */
  async function importPayments(...inputs) {
    const ids = [];
    for (const input of inputs) {
      ids.push((await addPayment(input)).id);
    }
    return books.database.write(async session => {
      const [{id: importBatchId}] = await session.db
        .insert(importBatches)
        .values({
          fileName: 'march.csv',
          format: 'csv',
          rowCount: ids.length,
          committedAt: session.now,
        })
        .returning();
      await session.db
        .update(transactions)
        .set({importBatchId})
        .where(inArray(transactions.id, ids));
      return attachObviousReceipts(session, await loadReferenceData(session), importBatchId);
    });
  }

  test('attaches the one payment of the total', async () => {
    const {id} = await addTestReceipt(books, {date: '2027-03-13'});

    expect(await importPayments({payee: 'PCO STORES 114'})).toBe(1);
    expect((await getReceipt(id)).status).toBe('matched');
  });

  test('prefers the payment that names the merchant', async () => {
    const {id} = await addTestReceipt(books);

    await importPayments({payee: 'Fuel Stop'}, {payee: 'PAPERCO WHITBY'});

    const {transactionId} = await getReceipt(id);
    expect((await getTransaction(transactionId)).payee).toBe('PAPERCO WHITBY');
  });

  test.each([
    ['two payments fit', {}, [{}, {}]],
    ['the payment is weeks later', {date: '2027-02-20'}, [{}]],
    ['the money came in', {}, [{direction: 'in'}]],
    ['only a whole amount agrees', {total: 2000}, [{amount: 2000, payee: 'Skylark Mobile'}]],
  ])('attaches nothing when %s', async (_, values, inputs) => {
    await addTestReceipt(books, values);

    expect(await importPayments(...inputs)).toBe(0);
  });

  test('attaches nothing when two receipts fit one payment', async () => {
    await addTestReceipt(books);
    await addTestReceipt(books);

    expect(await importPayments({})).toBe(0);
  });
});
