import {writeCsv, writeOfx} from '../../../dev/testing/statementFiles';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {commitPreview, importFile, previewFile, sumLedger} from '../../../dev/testing/testImports';
import {issueTestDocument, payTestInvoice} from '../../../dev/testing/testInvoices';
import {readAllTransactions} from '../../../dev/testing/testTransactions';
import {removePayment} from '../invoices/payments';
import {saveAccount} from '../settings/accounts';
import {UnansweredQuestionError} from './commitImport';
import {isIncludedByDefault} from './preview';
import {UndoConflictError, undoImport} from './undoImport';

const FARE = ['2027-03-13', 'RIVERSIDE FERRY', -340];
const INVOICE_LINES = [{qty: '1', unitPrice: 50000, taxCodeId: null}];

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

function listOutcomes(preview) {
  return preview.rows.map(row => [row.match?.kind ?? null, isIncludedByDefault(row)]);
}

describe('duplicates', () => {
  test('importing the same file again adds nothing', async () => {
    await importFile(books, writeCsv([FARE, FARE]));

    expect((await importFile(books, writeCsv([FARE, FARE]))).addedCount).toBe(0);
  });

  test('one transaction flags only one of three identical rows', async () => {
    await importFile(books, writeCsv([FARE]));

    expect((await importFile(books, writeCsv([FARE, FARE, FARE]))).addedCount).toBe(2);
  });

  test('a typed name matches the nearest of its bank lines', async () => {
    await addTestTransaction(books, {payee: 'Screwfix', date: '2027-03-13'});
    const payee = 'CARD PAYMENT TO SCREWFIX DIRECT 1042';

    const preview = await previewFile(
      books,
      writeCsv([
        ['2027-03-10', payee, -1000],
        ['2027-03-14', payee, -1000],
      ]),
    );

    expect(listOutcomes(preview)).toEqual([
      [null, true],
      ['duplicate', false],
    ]);
  });

  test('a transaction four days away or in another account is no duplicate', async () => {
    const savings = await saveAccount(books.database, {name: 'Savings', type: 'bank'});
    await addTestTransaction(books, {date: '2027-03-09'});
    await addTestTransaction(books, {date: '2027-03-13', accountId: savings.id});

    expect(
      listOutcomes(await previewFile(books, writeCsv([['2027-03-13', 'Paper Co', -1000]]))),
    ).toEqual([[null, true]]);
  });

  test('the same FITID and amount is a duplicate whatever the payee', async () => {
    await importFile(books, writeOfx({rows: [['2027-03-13', 'PENDING AUTH', -340, 'A1']]}));

    const preview = await previewFile(
      books,
      writeOfx({
        rows: [
          [...FARE, 'A1'],
          ['2027-03-13', 'Kiosk', -900, 'A1'],
        ],
      }),
    );

    expect(listOutcomes(preview)).toEqual([
      ['duplicate', false],
      [null, true],
    ]);
  });

  test('different FITIDs mark a repeat purchase, which starts included', async () => {
    await importFile(books, writeOfx({rows: [[...FARE, 'A1']]}));

    expect(listOutcomes(await previewFile(books, writeOfx({rows: [[...FARE, 'A2']]})))).toEqual([
      ['repeat', true],
    ]);
  });

  test('a match from an earlier statement period marks a repeat purchase', async () => {
    await importFile(books, writeCsv([FARE]));

    expect(
      listOutcomes(await previewFile(books, writeCsv([['2027-03-14', FARE[1], FARE[2]]]))),
    ).toEqual([['repeat', true]]);
  });
});

describe('invoice payments', () => {
  const deposit = ['2027-03-20', 'FASTER PAYMENT FROM BROOK CAFE', 50000];
  const unnamedDeposit = ['2027-03-20', 'COUNTER CREDIT', 50000];

  test.each(['cash', 'accrual'])(
    'a deposit that pays an invoice is one sale on the %s basis',
    async basis => {
      await issueTestDocument(books, {lines: INVOICE_LINES});

      const {paymentCount} = await importFile(books, writeCsv([deposit]));

      expect([paymentCount, await sumLedger(books, 'income', basis)]).toEqual([1, -50000]);
    },
  );

  test('a declined deposit pays nothing', async () => {
    await issueTestDocument(books, {lines: INVOICE_LINES});

    const result = await commitPreview(books, await previewFile(books, writeCsv([deposit])), {
      declinedLinks: new Set([0]),
    });

    expect(result.paymentCount).toBe(0);
  });

  test.each(['cash', 'accrual'])(
    'a typed payment and its bank line are one sale on the %s basis',
    async basis => {
      await payTestInvoice(
        books,
        (await issueTestDocument(books, {lines: INVOICE_LINES})).id,
        50000,
      );

      const {matchedCount} = await importFile(books, writeCsv([deposit]));

      expect([matchedCount, await sumLedger(books, 'income', basis)]).toEqual([1, -50000]);
    },
  );

  test('a row that does not name the typed payment must be answered', async () => {
    await payTestInvoice(books, (await issueTestDocument(books, {lines: INVOICE_LINES})).id, 50000);

    await expect(importFile(books, writeCsv([unnamedDeposit]))).rejects.toThrow(
      UnansweredQuestionError,
    );
  });

  test('an answered row is a plain duplicate in the next import', async () => {
    await payTestInvoice(books, (await issueTestDocument(books, {lines: INVOICE_LINES})).id, 50000);
    await commitPreview(books, await previewFile(books, writeCsv([unnamedDeposit])), {
      includeOverrides: new Map([[0, false]]),
    });

    expect(listOutcomes(await previewFile(books, writeCsv([unnamedDeposit])))).toEqual([
      ['duplicate', false],
    ]);
  });

  test('undo keeps a typed payment that the import matched', async () => {
    await payTestInvoice(books, (await issueTestDocument(books, {lines: INVOICE_LINES})).id, 50000);

    await undoImport(books.database, (await importFile(books, writeCsv([deposit]))).importBatchId);

    expect(await readAllTransactions(books)).toMatchObject([
      {linkedAmount: 50000, isBankLine: false},
    ]);
  });

  test('a payment blocks undo until it is removed', async () => {
    await issueTestDocument(books, {lines: INVOICE_LINES});
    const {importBatchId} = await importFile(books, writeCsv([FARE, deposit]));

    const error = await undoImport(books.database, importBatchId).catch(caught => caught);
    expect(error).toBeInstanceOf(UndoConflictError);
    await removePayment(books.database, error.conflicts[0].paymentId);

    expect(await undoImport(books.database, importBatchId)).toBe(2);
  });
});

describe('transfers', () => {
  const repayment = ['2027-03-14', 'PAYMENT - THANK YOU', 20000];
  let card;

  beforeEach(async () => {
    card = await saveAccount(books.database, {name: 'Company card', type: 'card'});
    await importFile(books, writeCsv([['2027-03-13', 'DD NORTHERN CARDS', -20000]]));
  });

  test('a card repayment is linked to the bank line that paid it', async () => {
    await importFile(books, writeCsv([repayment]), card.id);

    const categoryId = books.categoryIds.transfer;
    expect(await readAllTransactions(books)).toMatchObject([
      {categoryId, transferId: 2},
      {categoryId, transferId: 1},
    ]);
  });

  test('opposite amounts without other evidence are not linked', async () => {
    const preview = await previewFile(
      books,
      writeCsv([['2027-03-14', 'TOOL HIRE REFUND', 20000], FARE]),
      card.id,
    );

    expect(preview.rows.map(row => row.link)).toEqual([null, null]);
  });

  test('undo returns the other side to the inbox', async () => {
    await undoImport(
      books.database,
      (await importFile(books, writeCsv([repayment]), card.id)).importBatchId,
    );

    expect(await readAllTransactions(books)).toMatchObject([
      {status: 'uncategorised', transferId: null},
    ]);
  });

  test('undo leaves a transfer that was typed before the import', async () => {
    const categoryId = books.categoryIds.transfer;
    const typed = await addTestTransaction(books, {amount: 7000, categoryId});

    const {importBatchId} = await importFile(
      books,
      writeCsv([['2027-03-14', 'CREDIT', 7000], FARE]),
      card.id,
    );
    await undoImport(books.database, importBatchId);

    expect((await readAllTransactions(books)).at(-1)).toEqual(typed);
  });
});
