import {previewStatement} from '../../../dev/demo/importStatement';
import {writeCsv, writeOfx} from '../../../dev/testing/statementFiles';
import {FIRST_ACCOUNT_ID, createTestBooks} from '../../../dev/testing/testBooks';
import {commitPreview, importFile, previewFile, sumLedger} from '../../../dev/testing/testImports';
import {addTestReceiptRow, readAllTransactions} from '../../../dev/testing/testTransactions';
import {CancelledError} from '../../utils/progress';
import {saveAccount} from '../settings/accounts';
import {LockedPeriodError, setLockDate} from '../settings/lockDate';
import {loadReferenceData} from '../settings/referenceData';
import {UnansweredQuestionError, commitImport} from './commitImport';
import {listImports} from './importHistory';
import {DEFAULT_CHOICES} from './preview';
import {measureBalanceDifference, proposeOpeningBalance} from './previewBalances';
import {findLatestStatementBalance} from './statementBalance';
import {summariseUndo, undoImport} from './undoImport';

const FARE = ['2027-03-13', 'RIVERSIDE FERRY', -340];

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

async function readFirstAccount() {
  return (await books.database.read(loadReferenceData)).accounts.get(FIRST_ACCOUNT_ID);
}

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
    await importFile(books, FILE);

    expect(await sumLedger(books, 'account')).toBe(6500);
  });

  test('the difference is the amount of a missing row', async () => {
    const preview = await previewFile(books, FILE.replace('14/03', '41/03'));

    expect(measureBalanceDifference(preview.accounts[0], DEFAULT_CHOICES)).toBe(-2000);
  });

  test('an OFX balance is compared with the books and the new rows', async () => {
    await importFile(books, FILE);

    const preview = await previewFile(
      books,
      writeOfx({rows: [['2027-03-16', 'D', -500]], balance: ['2027-03-16', 6100]}),
    );

    expect(measureBalanceDifference(preview.accounts[0], DEFAULT_CHOICES)).toBe(100);
  });

  test('rows from before the opening balance need the earlier balance', async () => {
    await setOpeningBalance();

    await expect(importFile(books, FILE)).rejects.toThrow(UnansweredQuestionError);
  });

  test('the earlier balance is proposed so that no row counts twice', async () => {
    await setOpeningBalance();

    const preview = await previewFile(books, writeCsv([FARE]));

    expect(proposeOpeningBalance(preview.accounts[0], DEFAULT_CHOICES)).toEqual({
      kind: 'required',
      date: '2027-03-13',
      amount: 7340,
    });
  });

  test('undo restores the opening balance', async () => {
    const account = await setOpeningBalance();
    const openingBalances = new Map([[FIRST_ACCOUNT_ID, 10000]]);
    const {importBatchId} = await commitPreview(books, await previewFile(books, FILE), {
      openingBalances,
    });

    await undoImport(books.database, importBatchId);

    expect(await readFirstAccount()).toEqual(account);
  });

  test('the closing balance is kept for reconciliation until the import is undone', async () => {
    const findBalance = () =>
      books.database.read(session => findLatestStatementBalance(session, FIRST_ACCOUNT_ID));
    const {importBatchId} = await importFile(books, FILE);
    expect(await findBalance()).toMatchObject({date: '2027-03-15', balance: 6500});

    await undoImport(books.database, importBatchId);

    expect(await findBalance()).toBeNull();
  });
});

describe('QIF', () => {
  test('an opening balance record is not income', async () => {
    await importFile(
      books,
      '!Type:Bank\nD13/03/2027\nT500.00\nPOpening Balance\n^\nD14/03/2027\nT-5.00\nPA\n^\n',
    );

    expect([await sumLedger(books, 'income'), await sumLedger(books, 'account')]).toEqual([
      0, 49500,
    ]);
  });

  test('splits that name categories of the books become split lines', async () => {
    await importFile(
      books,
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
    const preview = await previewFile(books, writeCsv(Array(600).fill(FARE)));
    const controller = new AbortController();
    const onProgress = fraction => fraction > 0 && controller.abort();

    await expect(
      commitPreview(books, preview, {}, {signal: controller.signal, onProgress}),
    ).rejects.toThrow(CancelledError);

    expect([await readAllTransactions(books), await books.database.read(listImports)]).toEqual([
      [],
      [],
    ]);
  });

  test('rows in the locked period cannot be included', async () => {
    await setLockDate(books.database, '2027-03-13');
    const preview = await previewFile(books, writeCsv([FARE, ['2027-03-14', 'Kiosk', -900]]));

    expect(
      (await commitPreview(books, preview, {includeOverrides: new Map([[0, true]])})).addedCount,
    ).toBe(1);
  });

  test('a locked row blocks the whole undo', async () => {
    const {importBatchId} = await importFile(
      books,
      writeCsv([FARE, ['2027-03-14', 'Kiosk', -900]]),
    );
    await setLockDate(books.database, '2027-03-13');

    await expect(undoImport(books.database, importBatchId)).rejects.toThrow(LockedPeriodError);

    expect(await readAllTransactions(books)).toHaveLength(2);
  });

  test('a waiting receipt is attached, and counted in the undo summary', async () => {
    await addTestReceiptRow(books);

    const {importBatchId, receiptCount} = await importFile(
      books,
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
