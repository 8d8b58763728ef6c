import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {createTestBooks} from '../../../dev/testing/testBooks';
import {
  createTestDraft,
  issueTestDocument,
  payTestInvoice,
} from '../../../dev/testing/testInvoices';
import {business, taxCodes} from '../../database/schema';
import {getProfit} from '../ledger/ledgerTotals';
import {LockedPeriodError, setLockDate} from '../settings/lockDate';
import {deleteCustomer, saveCustomer} from './customers';
import {loadDocument} from './documentStore';
import {deleteDraft, duplicateDocument, saveDraft} from './drafts';
import {
  AmountTooLargeError,
  CustomerInUseError,
  DocumentStateError,
  NumberUsedError,
} from './errors';
import {issueDocument} from './issueDocument';
import {advanceNumbering, getNumberingState, updateSequence} from './numbering';
import {loadPrintableDocument} from './printableDocument';
import {voidDocument} from './voidDocument';

let books;
let database;
beforeEach(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  database = books.database;
});

describe('totals', () => {
  test('rounds tax on each line', async () => {
    const line = {qty: '1', unitPrice: 3};

    const draft = await createTestDraft(books, {lines: [line, line, line]});

    expect(draft).toMatchObject({subtotal: 9, taxTotal: 3, total: 12});
  });

  test('multiplies a decimal quantity exactly', async () => {
    const draft = await createTestDraft(books, {lines: [{qty: '1.15', unitPrice: 2750}]});

    expect(draft.subtotal).toBe(3163);
  });

  test('charges no tax when the business is not registered', async () => {
    await database.write(({db}) => db.update(business).set({isTaxRegistered: false}));

    expect(await issueTestDocument(books)).toMatchObject({taxTotal: 0, total: 5997});
  });

  test('refuses a total beyond the largest amount', async () => {
    const result = createTestDraft(books, {lines: [{qty: '999999', unitPrice: 999_999_999}]});

    await expect(result).rejects.toThrow(AmountTooLargeError);
  });
});

describe('issue', () => {
  test('takes one number when it is requested twice at once', async () => {
    const {id} = await createTestDraft(books);

    const results = await Promise.all([issueDocument(database, id), issueDocument(database, id)]);

    expect(results.map(result => result.number)).toEqual(['INV-0001', 'INV-0001']);
    expect((await issueTestDocument(books)).number).toBe('INV-0002');
  });

  test.each([
    ['noCustomer', {customerId: null}],
    ['noLines', {lines: []}],
    ['noDescription', {lines: [{description: ' '}]}],
    ['totalNotPositive', {lines: [{unitPrice: -100}]}],
    ['dueBeforeIssue', {dueDate: '2027-03-14'}],
  ])('refuses a draft with the problem %s', async (problem, input) => {
    await expect(issueTestDocument(books, input)).rejects.toMatchObject({problem});
  });

  test('refuses a date in the locked period', async () => {
    await setLockDate(database, '2027-02-28');

    const result = issueTestDocument(books, {issueDate: '2027-02-28'});

    await expect(result).rejects.toThrow(LockedPeriodError);
  });

  test('keeps the parties and rates through later edits', async () => {
    const {id, customerId} = await issueTestDocument(books);
    const expected = await database.read(session => loadPrintableDocument(session, id));

    await saveCustomer(database, {name: 'Renamed', country: 'FR'}, customerId);
    await database.write(({db}) => db.update(business).set({name: 'Other', address: 'Elsewhere'}));
    await database.write(({db}) => db.update(taxCodes).set({ratePermille: '250'}));

    expect(await database.read(session => loadPrintableDocument(session, id))).toEqual(expected);
  });

  test('makes the invoice impossible to edit or delete', async () => {
    const invoice = await issueTestDocument(books);

    await expect(saveDraft(database, invoice, invoice.id)).rejects.toThrow(DocumentStateError);
    await expect(deleteDraft(database, invoice.id)).rejects.toThrow(DocumentStateError);
  });

  test('makes the customer impossible to delete', async () => {
    const {customerId} = await issueTestDocument(books);

    await expect(deleteCustomer(database, customerId)).rejects.toThrow(CustomerInUseError);
  });
});

describe('numbering', () => {
  test('gives each kind its own sequence', async () => {
    await issueTestDocument(books);

    expect((await issueTestDocument(books, {kind: 'quote'})).number).toBe('QUO-0001');
  });

  test('refuses settings that would repeat a number, also after a change of prefix', async () => {
    await issueTestDocument(books);
    await updateSequence(database, 'invoice', {prefix: '27-', nextNo: 1});

    const result = updateSequence(database, 'invoice', {prefix: 'INV-', nextNo: 1});

    await expect(result).rejects.toThrow(NumberUsedError);
  });

  test('skips a number that another prefix has spelt', async () => {
    await updateSequence(database, 'invoice', {prefix: 'A1', nextNo: 1});
    await issueTestDocument(books);
    await updateSequence(database, 'invoice', {prefix: 'A', nextNo: 10001});

    expect((await issueTestDocument(books)).number).toBe('A10002');
  });

  test('continues after the numbers that replaced books had used', async () => {
    await issueTestDocument(books);
    await issueTestDocument(books, {kind: 'quote'});
    const state = await database.read(getNumberingState);
    const restored = await createTestBooks(VAT_REGISTERED_BUSINESS);

    await restored.database.write(session => advanceNumbering(session, state));

    expect((await issueTestDocument(restored)).number).toBe('INV-0002');
    expect((await issueTestDocument(restored, {kind: 'quote'})).number).toBe('QUO-0002');
  });
});

describe('void', () => {
  test('reverses the sale on the day of voiding and keeps the number', async () => {
    const {id} = await issueTestDocument(books, {issueDate: '2027-02-10'});

    await voidDocument(database, id);

    await database.read(async session => {
      expect(await loadDocument(session, id)).toMatchObject({status: 'void', number: 'INV-0001'});
      expect((await getProfit(session, 'accrual', {to: '2027-03-14'})).income).toBe(5997);
      expect((await getProfit(session, 'accrual')).income).toBe(0);
    });
  });

  test('refuses an invoice with a payment', async () => {
    const {id} = await issueTestDocument(books);
    await payTestInvoice(books, id, 100);

    await expect(voidDocument(database, id)).rejects.toThrow(DocumentStateError);
  });

  test('refuses an invoice in the locked period', async () => {
    const {id} = await issueTestDocument(books, {issueDate: '2027-02-10'});
    await setLockDate(database, '2027-02-28');

    await expect(voidDocument(database, id)).rejects.toThrow(LockedPeriodError);
  });
});

test('duplicates an invoice as a draft dated today with the same terms', async () => {
  const {id} = await issueTestDocument(books, {issueDate: '2027-01-01', dueDate: '2027-01-15'});

  expect(await duplicateDocument(database, id)).toMatchObject({
    status: 'draft',
    number: null,
    issueDate: '2027-03-15',
    dueDate: '2027-03-29',
    total: 7196,
  });
});
