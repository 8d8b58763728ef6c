import {isNull} from 'drizzle-orm';
import {createTestBooks} from '../../../dev/testing/testBooks';
import {
  createTestDraft,
  issueTestDocument,
  payTestInvoice,
} from '../../../dev/testing/testInvoices';
import {postings, reviewItems} from '../../database/schema';
import {getInvoiceSummary, listDocuments} from './documentLists';
import {deleteDraft} from './drafts';
import {runInvoiceChecks} from './invoiceChecks';
import {convertQuoteToInvoice} from './quotes';
import {pauseRepeating, saveTemplate, startRepeating} from './repeatingInvoices';
import {voidDocument} from './voidDocument';

let books;
let database;
beforeEach(async () => {
  books = await createTestBooks();
  database = books.database;
});

const listView = (view, filter) =>
  database.read(session => listDocuments(session, {view, ...filter}));
const listOpenItems = () =>
  database.read(({db}) => db.select().from(reviewItems).where(isNull(reviewItems.resolvedAt)));

function openAppOn(date) {
  books.clock.setToday(date);
  return runInvoiceChecks(database);
}

describe('overdue', () => {
  test('an invoice is not overdue on its due date', async () => {
    await issueTestDocument(books);

    await openAppOn('2027-04-14');

    expect(await listView('sent')).toMatchObject([{status: 'sent'}]);
  });

  test('a late invoice gets one inbox item, however often the app opens', async () => {
    const {id} = await issueTestDocument(books);

    await openAppOn('2027-04-15');
    await openAppOn('2027-04-16');

    expect(await listOpenItems()).toMatchObject([{kind: 'overdue', refId: id}]);
  });

  test('a late invoice stays overdue after a part payment', async () => {
    const {id} = await issueTestDocument(books);
    await openAppOn('2027-04-15');

    await payTestInvoice(books, id, 1000);

    expect(await listView('overdue')).toMatchObject([{status: 'partPaid'}]);
    expect(await listOpenItems()).toHaveLength(1);
  });

  test('full payment resolves the inbox item', async () => {
    const {id, total} = await issueTestDocument(books);
    await openAppOn('2027-04-15');

    await payTestInvoice(books, id, total);

    expect(await listOpenItems()).toEqual([]);
  });
});

describe('lists', () => {
  test('count each tab and sum what is owed', async () => {
    await createTestDraft(books);
    await issueTestDocument(books, {kind: 'quote'});
    await issueTestDocument(books, {issueDate: '2027-01-01', dueDate: '2027-01-31'});
    await payTestInvoice(books, (await issueTestDocument(books)).id, 997);

    expect(await database.read(getInvoiceSummary)).toEqual({
      counts: {draft: 1, sent: 1, overdue: 1, paid: 0, quote: 1, creditNote: 0, repeating: 0},
      owed: 10997,
      notYetDue: 5000,
      overdue: 5997,
    });
  });

  test('put void invoices at the end of the Paid tab', async () => {
    await payTestInvoice(books, (await issueTestDocument(books)).id, 5997);
    await voidDocument(database, (await issueTestDocument(books)).id);

    expect(await listView('paid')).toMatchObject([{status: 'paid'}, {status: 'void'}]);
  });

  test.each(['cafe', 'inv-0001', 'brook SOCKET'])('find an invoice by "%s"', async searchText => {
    await issueTestDocument(books);
    await issueTestDocument(books, {customerName: 'Alder Lettings'});

    expect(await listView('all', {searchText})).toMatchObject([{number: 'INV-0001'}]);
  });
});

describe('quotes', () => {
  test('stay outside the ledger and the inbox', async () => {
    await issueTestDocument(books, {kind: 'quote'});

    await openAppOn('2028-01-01');

    expect(await database.read(({db}) => db.select().from(postings))).toEqual([]);
    expect(await listOpenItems()).toEqual([]);
  });

  test('become one invoice, also on a double tap', async () => {
    const {id} = await issueTestDocument(books, {kind: 'quote'});

    await Promise.all([convertQuoteToInvoice(database, id), convertQuoteToInvoice(database, id)]);

    expect(await listView('draft')).toMatchObject([{total: 5997}]);
    expect(await listView('quote')).toMatchObject([{quoteOutcome: 'accepted'}]);
  });
});

describe('repeating invoices', () => {
  async function startTemplate(frequency, issueDate, endDate = null) {
    const content = await deleteDraft(database, (await createTestDraft(books)).id);
    const input = {...content, issueDate, dueDate: issueDate, frequency, endDate};
    const {id} = await saveTemplate(database, input);
    await startRepeating(database, id);
    return {id, input};
  }

  const listDraftDates = async () => (await listView('draft')).map(item => item.issueDate).sort();

  test.each([
    ['weekly', '2027-03-16', '2027-04-01', ['2027-03-16', '2027-03-23', '2027-03-30']],
    [
      'monthly',
      '2027-12-31',
      '2028-03-31',
      ['2027-12-31', '2028-01-31', '2028-02-29', '2028-03-31'],
    ],
    ['quarterly', '2027-11-30', '2028-06-01', ['2027-11-30', '2028-02-29', '2028-05-30']],
    ['yearly', '2028-02-29', '2029-12-31', ['2028-02-29', '2029-02-28']],
  ])('%s: catch up after an absence', async (frequency, startDate, today, expectedDates) => {
    await startTemplate(frequency, startDate);

    await openAppOn(today);

    expect(await listDraftDates()).toEqual(expectedDates);
  });

  test('return to the 31st after a shorter month', async () => {
    await startTemplate('monthly', '2027-03-31');

    for (const date of ['2027-03-31', '2027-04-30', '2027-05-30', '2027-05-31']) {
      await openAppOn(date);
    }

    expect(await listDraftDates()).toEqual(['2027-03-31', '2027-04-30', '2027-05-31']);
  });

  test('do not create a deleted draft again', async () => {
    await startTemplate('monthly', '2027-03-15');
    await deleteDraft(database, (await listView('draft'))[0].id);

    expect(await openAppOn('2027-03-16')).toBe(0);
  });

  test('do not repeat a date when an editor saves the old one', async () => {
    const {id, input} = await startTemplate('monthly', '2027-03-16');
    await openAppOn('2027-03-16');

    await saveTemplate(database, input, id);

    expect(await openAppOn('2027-03-17')).toBe(0);
  });

  test('stop at the end date', async () => {
    await startTemplate('weekly', '2027-03-16', '2027-03-23');

    expect(await openAppOn('2027-06-01')).toBe(2);
  });

  test('skip the dates of a pause', async () => {
    const {id} = await startTemplate('monthly', '2027-03-15');
    await pauseRepeating(database, id);
    await openAppOn('2027-06-15');

    await startRepeating(database, id);

    expect(await listDraftDates()).toEqual(['2027-03-15', '2027-06-15']);
  });
});
