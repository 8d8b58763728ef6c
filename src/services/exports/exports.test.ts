import {parse} from 'papaparse';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument} from '../../../dev/testing/testInvoices';
import {createTestDraft} from '../../../dev/testing/testTransactions';
import {CancelledError} from '../../utils/progress';
import {recordPayment} from '../invoices/payments';
import {loadReferenceData} from '../settings/referenceData';
import {saveTransaction} from '../transactions/saveTransaction';
import {storeTransactions} from '../transactions/storeTransactions';
import {writeInvoicesCsv} from './writeInvoicesCsv';
import {writeJournalCsv} from './writeJournalCsv';
import {writeJournalText} from './writeJournalText';
import {writeTransactionsCsv} from './writeTransactionsCsv';

const PATH = 'cache/export';

async function exportText(books, writeExport, options) {
  await books.database.read(session => writeExport(session, books.files, PATH, options));
  return Buffer.from(await books.files.readBytes(PATH)).toString();
}

async function exportColumns(books, writeExport, columns) {
  const {data} = parse(await exportText(books, writeExport), {header: true, skipEmptyLines: true});
  return data.map(row => columns.map(column => row[column]));
}

/** Creates 200 transactions of three postings each, so that a chunk of 500 ends inside one. */
async function createLongBooks() {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  const record = await addTestTransaction(books, {categoryId: books.categoryIds.office});
  const copies = Array.from({length: 199}, (_, index) => ({...record, id: index + 2}));
  await books.database.write(async session =>
    storeTransactions(session, await loadReferenceData(session), copies),
  );
  return books;
}

describe('transactions CSV', () => {
  test('starts with a byte order mark', async () => {
    expect(await exportText(await createTestBooks(), writeTransactionsCsv)).toMatch(
      /^\uFEFFTransaction,/,
    );
  });

  test('is in date order, with money out negative', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {date: '2027-03-02', amount: 4250});
    await addTestTransaction(books, {date: '2027-03-01', amount: 5, direction: 'in'});

    expect(await exportColumns(books, writeTransactionsCsv, ['Date', 'Amount'])).toEqual([
      ['2027-03-01', '0.05'],
      ['2027-03-02', '-42.50'],
    ]);
  });

  test.each(['=1+1', '+44 20', '-2+3', '@SUM(A1)', ' =1', '=1\n+1'])(
    'keeps the payee %j from running as a formula',
    async payee => {
      const books = await createTestBooks();
      await addTestTransaction(books, {payee});

      expect(await exportColumns(books, writeTransactionsCsv, ['Payee'])).toEqual([[`'${payee}`]]);
    },
  );

  test('has semicolons where the locale has a decimal comma', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {amount: 4250});

    expect(await exportText(books, writeTransactionsCsv, {locale: 'de-DE'})).toContain(';-42,50;');
  });

  test('has one row for each line of a split', async () => {
    const books = await createTestBooks();
    const lines = [
      {amount: 10000, categoryId: books.categoryIds.sales, taxCodeId: null},
      {amount: -300, categoryId: books.categoryIds.bankFees, taxCodeId: null},
    ];
    const draft = createTestDraft({
      amount: 9700,
      direction: 'in',
      allocation: {kind: 'split', lines},
    });
    await saveTransaction(books.database, draft);

    expect(await exportColumns(books, writeTransactionsCsv, ['Category', 'Amount'])).toEqual([
      ['Sales', '100.00'],
      ['Bank fees', '-3.00'],
    ]);
  });

  test('separates the part of a deposit that pays an invoice', async () => {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    const invoice = await issueTestDocument(books);
    const deposit = await addTestTransaction(books, {amount: 8000, direction: 'in'});
    await recordPayment(books.database, {
      transactionId: deposit.id,
      invoiceId: invoice.id,
      amount: 7196,
    });

    expect(
      await exportColumns(books, writeTransactionsCsv, ['Category', 'Amount', 'Invoice']),
    ).toEqual([
      ['Invoice payment', '71.96', invoice.number],
      ['Uncategorised', '8.04', ''],
    ]);
  });
});

test('the invoices CSV has negative credit notes and no quotes', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  const invoice = await issueTestDocument(books);
  await issueTestDocument(books, {kind: 'creditNote', originId: invoice.id, lines: [{qty: '1'}]});
  await issueTestDocument(books, {kind: 'quote'});

  expect(await exportColumns(books, writeInvoicesCsv, ['Type', 'Total', 'Still to pay'])).toEqual([
    ['Invoice', '71.96', '47.97'],
    ['Credit note', '-23.99', '0.00'],
  ]);
});

describe('journal', () => {
  test('the CSV has the debits and credits of an invoice, with ledger codes', async () => {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    await issueTestDocument(books);

    expect(await exportColumns(books, writeJournalCsv, ['Ledger code', 'Debit', 'Credit'])).toEqual(
      [
        ['1100', '71.96', ''],
        ['4000', '', '59.97'],
        ['2200', '', '11.99'],
      ],
    );
  });

  test('a credit note has its own number', async () => {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    const {id: originId} = await issueTestDocument(books);
    const creditNote = await issueTestDocument(books, {kind: 'creditNote', originId});

    expect(await exportText(books, writeJournalText)).toContain(
      `(${creditNote.number}) Brook Café - Credit note`,
    );
  });

  test('a payee cannot add a line or a comment', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {payee: 'A;\n  assets:cash  5'});

    expect(await exportText(books, writeJournalText)).toContain(
      '\n2027-03-15 (T1) A assets:cash 5\n',
    );
  });

  test('an entry stays whole across two chunks', async () => {
    const text = await exportText(await createLongBooks(), writeJournalText);

    expect(text.match(/^2027-03-15 .*\n( {4}.*\n){3}/gm)).toHaveLength(200);
  });
});

test('a cancelled export leaves no file', async () => {
  const books = await createLongBooks();
  const controller = new AbortController();
  const onProgress = fraction => fraction > 0 && controller.abort();

  const result = exportText(books, writeJournalCsv, {signal: controller.signal, onProgress});

  await expect(result).rejects.toThrow(CancelledError);
  expect(await books.files.exists(PATH)).toBe(false);
});

test('a failed write leaves no file', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books);
  const files = {...books.files, append: () => Promise.reject(new Error('ENOSPC'))};

  await expect(exportText({...books, files}, writeTransactionsCsv)).rejects.toThrow('ENOSPC');
  expect(await books.files.exists(PATH)).toBe(false);
});
