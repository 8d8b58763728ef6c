import {importStatement, previewStatement} from '../../../dev/demo/importStatement';
import {writeCsv, writeOfx} from '../../../dev/testing/statementFiles';
import {
  FIRST_ACCOUNT_ID,
  addTestTransaction,
  createTestBooks,
} from '../../../dev/testing/testBooks';
import {issueTestDocument, payTestInvoice} from '../../../dev/testing/testInvoices';
import {addTestReceiptRow, readAllTransactions} from '../../../dev/testing/testTransactions';
import {CancelledError} from '../../utils/progress';
import {removePayment} from '../invoices/payments';
import {sumPostings} from '../ledger/ledgerTotals';
import {saveAccount} from '../settings/accounts';
import {LockedPeriodError, setLockDate} from '../settings/lockDate';
import {loadReferenceData} from '../settings/referenceData';
import {UnansweredQuestionError, commitImport} from './commitImport';
import {listImports} from './importHistory';
import {DEFAULT_CHOICES, isIncludedByDefault} from './preview';
import {measureBalanceDifference, proposeOpeningBalance} from './previewBalances';
import {findLatestStatementBalance} from './statementBalance';
import {UndoConflictError, summariseUndo, undoImport} from './undoImport';

const FARE = ['2027-03-13', 'RIVERSIDE FERRY', -340];
const INVOICE_LINES = [{qty: '1', unitPrice: 50000, taxCodeId: null}];

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

function importFile(content, accountId = FIRST_ACCOUNT_ID) {
  return importStatement(books.database, {content, accountId});
}

async function previewFile(content, accountId = FIRST_ACCOUNT_ID) {
  return (await previewStatement(books.database, {content, accountId})).preview;
}

function commitPreview(preview, choices = {}, options = {}) {
  const request = {fileName: 'statement.csv', preview, choices: {...DEFAULT_CHOICES, ...choices}};
  return commitImport(books.database, request, options);
}

function listOutcomes(preview) {
  return preview.rows.map(row => [row.match?.kind ?? null, isIncludedByDefault(row)]);
}

function sumLedger(ledger, basis = 'cash') {
  return books.database.read(session => sumPostings(session, {ledgers: [ledger], basis}));
}

async function readFirstAccount() {
  return (await books.database.read(loadReferenceData)).accounts.get(FIRST_ACCOUNT_ID);
}

describe('duplicates', () => {
  test('importing the same file again adds nothing', async () => {
    await importFile(writeCsv([FARE, FARE]));

    expect((await importFile(writeCsv([FARE, FARE]))).addedCount).toBe(0);
  });

  test('one transaction flags only one of three identical rows', async () => {
    await importFile(writeCsv([FARE]));

    expect((await importFile(writeCsv([FARE, FARE, FARE]))).addedCount).toBe(2);
  });

  test('a typed name matches the nearest of its bank lines', async () => {
    await addTestTransaction(books, {payee: 'Screwfix', date: '2027-03-13'});
    const payee = 'CARD PAYMENT TO SCREWFIX DIRECT 1042';

    const preview = await previewFile(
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

    expect(listOutcomes(await previewFile(writeCsv([['2027-03-13', 'Paper Co', -1000]])))).toEqual([
      [null, true],
    ]);
  });

  test('the same FITID and amount is a duplicate whatever the payee', async () => {
    await importFile(writeOfx({rows: [['2027-03-13', 'PENDING AUTH', -340, 'A1']]}));

    const preview = await previewFile(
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
    await importFile(writeOfx({rows: [[...FARE, 'A1']]}));

    expect(listOutcomes(await previewFile(writeOfx({rows: [[...FARE, 'A2']]})))).toEqual([
      ['repeat', true],
    ]);
  });

  test('a match from an earlier statement period marks a repeat purchase', async () => {
    await importFile(writeCsv([FARE]));

    expect(listOutcomes(await previewFile(writeCsv([['2027-03-14', FARE[1], FARE[2]]])))).toEqual([
      ['repeat', true],
    ]);
  });
});

describe('invoice payments', () => {
  const deposit = ['2027-03-20', 'FASTER PAYMENT FROM BROOK CAFE', 50000];
  const unnamedDeposit = ['2027-03-20', 'COUNTER CREDIT', 50000];

  test.each(['cash', 'accrual'])(
    'a deposit that pays an invoice is one sale on the %s basis',
    async basis => {
      await issueTestDocument(books, {lines: INVOICE_LINES});

      const {paymentCount} = await importFile(writeCsv([deposit]));

      expect([paymentCount, await sumLedger('income', basis)]).toEqual([1, -50000]);
    },
  );

  test('a declined deposit pays nothing', async () => {
    await issueTestDocument(books, {lines: INVOICE_LINES});

    const result = await commitPreview(await previewFile(writeCsv([deposit])), {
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

      const {matchedCount} = await importFile(writeCsv([deposit]));

      expect([matchedCount, await sumLedger('income', basis)]).toEqual([1, -50000]);
    },
  );

  test('a row that does not name the typed payment must be answered', async () => {
    await payTestInvoice(books, (await issueTestDocument(books, {lines: INVOICE_LINES})).id, 50000);

    await expect(importFile(writeCsv([unnamedDeposit]))).rejects.toThrow(UnansweredQuestionError);
  });

  test('an answered row is a plain duplicate in the next import', async () => {
    await payTestInvoice(books, (await issueTestDocument(books, {lines: INVOICE_LINES})).id, 50000);
    await commitPreview(await previewFile(writeCsv([unnamedDeposit])), {
      includeOverrides: new Map([[0, false]]),
    });

    expect(listOutcomes(await previewFile(writeCsv([unnamedDeposit])))).toEqual([
      ['duplicate', false],
    ]);
  });

  test('undo keeps a typed payment that the import matched', async () => {
    await payTestInvoice(books, (await issueTestDocument(books, {lines: INVOICE_LINES})).id, 50000);

    await undoImport(books.database, (await importFile(writeCsv([deposit]))).importBatchId);

    expect(await readAllTransactions(books)).toMatchObject([
      {linkedAmount: 50000, isBankLine: false},
    ]);
  });

  test('a payment blocks undo until it is removed', async () => {
    await issueTestDocument(books, {lines: INVOICE_LINES});
    const {importBatchId} = await importFile(writeCsv([FARE, deposit]));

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
    await importFile(writeCsv([['2027-03-13', 'DD NORTHERN CARDS', -20000]]));
  });

  test('a card repayment is linked to the bank line that paid it', async () => {
    await importFile(writeCsv([repayment]), card.id);

    const categoryId = books.categoryIds.transfer;
    expect(await readAllTransactions(books)).toMatchObject([
      {categoryId, transferId: 2},
      {categoryId, transferId: 1},
    ]);
  });

  test('opposite amounts without other evidence are not linked', async () => {
    const preview = await previewFile(
      writeCsv([['2027-03-14', 'TOOL HIRE REFUND', 20000], FARE]),
      card.id,
    );

    expect(preview.rows.map(row => row.link)).toEqual([null, null]);
  });

  test('undo returns the other side to the inbox', async () => {
    await undoImport(
      books.database,
      (await importFile(writeCsv([repayment]), card.id)).importBatchId,
    );

    expect(await readAllTransactions(books)).toMatchObject([
      {status: 'uncategorised', transferId: null},
    ]);
  });

  test('undo leaves a transfer that was typed before the import', async () => {
    const categoryId = books.categoryIds.transfer;
    const typed = await addTestTransaction(books, {amount: 7000, categoryId});

    const {importBatchId} = await importFile(
      writeCsv([['2027-03-14', 'CREDIT', 7000], FARE]),
      card.id,
    );
    await undoImport(books.database, importBatchId);

    expect((await readAllTransactions(books)).at(-1)).toEqual(typed);
  });
});

describe('balances', () => {
  const FILE =
    'Date,Details,Amount,Balance\n13/03/2027,A,-10.00,90.00\n14/03/2027,B,-20.00,70.00\n15/03/2027,C,-5.00,65.00\n';

  function setOpeningBalance() {
    const account = {id: FIRST_ACCOUNT_ID, name: 'Business account', type: 'bank'};
    return saveAccount(books.database, {
      ...account,
      openingBalance: 7000,
      openingDate: '2027-03-15',
    });
  }

  test('an empty account starts at the balance that the file states', async () => {
    await importFile(FILE);

    expect(await sumLedger('account')).toBe(6500);
  });

  test('the difference is the amount of a missing row', async () => {
    const preview = await previewFile(FILE.replace('14/03', '41/03'));

    expect(measureBalanceDifference(preview.accounts[0], DEFAULT_CHOICES)).toBe(-2000);
  });

  test('an OFX balance is compared with the books and the new rows', async () => {
    await importFile(FILE);

    const preview = await previewFile(
      writeOfx({rows: [['2027-03-16', 'D', -500]], balance: ['2027-03-16', 6100]}),
    );

    expect(measureBalanceDifference(preview.accounts[0], DEFAULT_CHOICES)).toBe(100);
  });

  test('rows from before the opening balance need the earlier balance', async () => {
    await setOpeningBalance();

    await expect(importFile(FILE)).rejects.toThrow(UnansweredQuestionError);
  });

  test('the earlier balance is proposed so that no row counts twice', async () => {
    await setOpeningBalance();

    const preview = await previewFile(writeCsv([FARE]));

    expect(proposeOpeningBalance(preview.accounts[0], DEFAULT_CHOICES)).toEqual({
      kind: 'required',
      date: '2027-03-13',
      amount: 7340,
    });
  });

  test('undo restores the opening balance', async () => {
    const account = await setOpeningBalance();
    const openingBalances = new Map([[FIRST_ACCOUNT_ID, 10000]]);
    const {importBatchId} = await commitPreview(await previewFile(FILE), {openingBalances});

    await undoImport(books.database, importBatchId);

    expect(await readFirstAccount()).toEqual(account);
  });

  test('the closing balance is kept for reconciliation until the import is undone', async () => {
    const findBalance = () =>
      books.database.read(session => findLatestStatementBalance(session, FIRST_ACCOUNT_ID));
    const {importBatchId} = await importFile(FILE);
    expect(await findBalance()).toMatchObject({date: '2027-03-15', balance: 6500});

    await undoImport(books.database, importBatchId);

    expect(await findBalance()).toBeNull();
  });
});

describe('QIF', () => {
  test('an opening balance record is not income', async () => {
    await importFile(
      '!Type:Bank\nD13/03/2027\nT500.00\nPOpening Balance\n^\nD14/03/2027\nT-5.00\nPA\n^\n',
    );

    expect([await sumLedger('income'), await sumLedger('account')]).toEqual([0, 49500]);
  });

  test('splits that name categories of the books become split lines', async () => {
    await importFile(
      '!Type:Bank\nD14/03/2027\nT-30.00\nPA\nSOffice\n$-10.00\nSVehicle:Fuel\n$-20.00\n^\n',
    );

    expect((await readAllTransactions(books))[0].splits).toMatchObject([
      {categoryId: books.categoryIds.office, amount: 1000},
      {categoryId: books.categoryIds.vehicle, amount: 2000},
    ]);
  });
});

describe('commit and undo', () => {
  test('a commit that is cancelled midway leaves no trace', async () => {
    const preview = await previewFile(writeCsv(Array(600).fill(FARE)));
    const controller = new AbortController();
    const onProgress = fraction => fraction > 0 && controller.abort();

    await expect(
      commitPreview(preview, {}, {signal: controller.signal, onProgress}),
    ).rejects.toThrow(CancelledError);

    expect([await readAllTransactions(books), await books.database.read(listImports)]).toEqual([
      [],
      [],
    ]);
  });

  test('rows in the locked period cannot be included', async () => {
    await setLockDate(books.database, '2027-03-13');
    const preview = await previewFile(writeCsv([FARE, ['2027-03-14', 'Kiosk', -900]]));

    expect(
      (await commitPreview(preview, {includeOverrides: new Map([[0, true]])})).addedCount,
    ).toBe(1);
  });

  test('a locked row blocks the whole undo', async () => {
    const {importBatchId} = await importFile(writeCsv([FARE, ['2027-03-14', 'Kiosk', -900]]));
    await setLockDate(books.database, '2027-03-13');

    await expect(undoImport(books.database, importBatchId)).rejects.toThrow(LockedPeriodError);

    expect(await readAllTransactions(books)).toHaveLength(2);
  });

  test('a waiting receipt is attached, and counted in the undo summary', async () => {
    await addTestReceiptRow(books);

    const {importBatchId, receiptCount} = await importFile(
      writeCsv([['2027-03-15', 'PAPER CO', -1000]]),
    );

    const summary = await books.database.read(session => summariseUndo(session, importBatchId));
    expect([receiptCount, summary.receiptCount, summary.editedCount]).toEqual([1, 1, 0]);
  });
});

describe('remembered answers', () => {
  const AMBIGUOUS_FILE = 'Date,Details,Amount\n03/04/2027,A,-1.00\n';

  beforeEach(async () => {
    const {preview, layout} = await previewStatement(books.database, {
      content: AMBIGUOUS_FILE,
      accountId: FIRST_ACCOUNT_ID,
    });
    const answeredLayout = {...layout, answers: {dateOrder: 'MDY'}};
    await commitImport(books.database, {
      fileName: 'a.csv',
      preview,
      choices: DEFAULT_CHOICES,
      layout: answeredLayout,
    });
  });

  test.each([
    ['apply to the same layout', AMBIGUOUS_FILE, 'MDY', []],
    ['give way to a file that decides', `${AMBIGUOUS_FILE}25/04/2027,B,-1.00\n`, 'DMY', []],
    [
      'do not apply to another layout',
      AMBIGUOUS_FILE.replace('Details', 'Payee'),
      'DMY',
      ['dateOrder'],
    ],
  ])('%s', async (_, content, dateOrder, requiredInputs) => {
    const prepared = await previewStatement(books.database, {content, accountId: FIRST_ACCOUNT_ID});

    expect(prepared).toMatchObject({settings: {dateOrder}, requiredInputs});
  });
});
