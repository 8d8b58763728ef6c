import {fireEvent, screen} from '@testing-library/react-native';
import {importStatement} from '../dev/demo/importStatement';
import {enterText, openRoute, pressButton, renderApp} from '../dev/testing/renderApp';
import {writeCsv, writeOfx} from '../dev/testing/statementFiles';
import {FIRST_ACCOUNT_ID, addTestTransaction, createTestBooks} from '../dev/testing/testBooks';
import {issueTestDocument, payTestInvoice} from '../dev/testing/testInvoices';
import {readAllTransactions} from '../dev/testing/testTransactions';
import {loadReferenceData} from '../src/services/settings/referenceData';
import {saveAccount} from '../src/services/settings/accounts';

const INVOICE_LINES = [{qty: '1', unitPrice: 50000, taxCodeId: null}];
const DEPOSIT = ['2027-03-15', 'FASTER PAYMENT FROM BROOK CAFE', 50000];
const PURCHASE = ['2027-03-14', 'Kiosk', -900];

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

async function chooseFile(content) {
  const platform = await renderApp(books);
  await platform.setPickedFile('march.csv', content);
  await openRoute('ImportStatement', {});
  await pressButton('Choose file');
}

/** Picks the file, and accepts the only account. */
async function openStatement(content) {
  await chooseFile(content);
  await pressButton('Continue');
}

async function commitPreview(buttonTitle) {
  await pressButton(buttonTitle);
  await screen.findByText(/^Imported \d/);
}

test('acceptance check 3: a third Paper Co entry is categorised from history', async () => {
  const categoryId = books.categoryIds.office;
  await addTestTransaction(books, {date: '2027-01-05', categoryId});
  await addTestTransaction(books, {date: '2027-02-05', categoryId});

  await openStatement(writeCsv([['2027-03-13', 'Paper Co', -4250]]));
  await screen.findByText('13 Mar · Office');
  await commitPreview('Import 1 transaction');

  expect((await readAllTransactions(books)).at(-1)).toMatchObject({
    categoryId,
    status: 'suggested',
    suggestion: {source: 'history', confidence: 0.95},
  });
});

test('acceptance check 5: one duplicate is excluded, nine rows are added, and undo removes them', async () => {
  const existing = await addTestTransaction(books, {date: '2027-03-01'});
  const newRows = [...'ABCDEFGHI'].map((letter, index) => [
    `2027-03-0${index + 1}`,
    `Shop ${letter}`,
    -200 - index,
  ]);

  await openStatement(writeCsv([['2027-03-01', 'PAPER CO', -1000], ...newRows]));

  await screen.findByText('Duplicates 1');
  expect(await screen.findByRole('switch', {name: 'Include Paper Co, 1 Mar'})).not.toBeChecked();
  expect(await readAllTransactions(books)).toHaveLength(1);

  await commitPreview('Import 9 transactions');
  expect(await readAllTransactions(books)).toHaveLength(10);

  await openRoute('ImportHistory');
  await pressButton('Undo import of march.csv');
  await screen.findByText(/^This removes 9 transactions/);
  await pressButton('Undo import');
  await screen.findByText('Undone');
  expect(await readAllTransactions(books)).toMatchObject([{id: existing.id}]);
});

test('an ambiguous date order is asked, and the answer is applied', async () => {
  await openStatement('Date,Details,Amount\n02/03/2027,Kiosk,-9.00\n');

  fireEvent.press(await screen.findByRole('radio', {name: 'Month first'}));
  await pressButton('Continue');

  expect(await screen.findByRole('switch', {name: 'Include Kiosk, 3 Feb'})).toBeChecked();
});

test('a changed column mapping changes the preview', async () => {
  await openStatement('Date,Details,Other,Amount\n2027-03-14,Kiosk,Newsagent,-9.00\n');

  await pressButton('Columns');
  await pressButton('Description, Details');
  await pressButton(/^Other/);
  await screen.findByRole('button', {name: 'Description, Other'});
  await pressButton('Use these settings');

  expect(await screen.findByRole('switch', {name: 'Include Newsagent, 14 Mar'})).toBeChecked();
});

test('a PDF is refused with what to export instead', async () => {
  await chooseFile('%PDF-1.7');

  expect(await screen.findByText(/PDF statement.*CSV, OFX or QIF/)).toBeOnTheScreen();
});

test('only the accounts of a file that the user assigns are imported', async () => {
  await chooseFile(
    writeOfx(
      {accountNumber: '111111', rows: [DEPOSIT]},
      {accountNumber: '222222', rows: [PURCHASE]},
    ),
  );

  await pressButton(/^Account ending 2222/);
  await pressButton('Business account');
  await pressButton('Continue');
  await commitPreview('Import 1 transaction');

  expect(await readAllTransactions(books)).toMatchObject([{payee: 'Kiosk'}]);
});

test('the user can decline the invoice that a deposit appears to pay', async () => {
  const {number} = await issueTestDocument(books, {lines: INVOICE_LINES});
  await openStatement(writeCsv([DEPOSIT, PURCHASE]));

  await pressButton(new RegExp(`Pays ${number}`));
  await pressButton(`This doesn’t pay ${number}`);
  await screen.findByText('15 Mar');
  await commitPreview('Import 2 transactions');

  expect((await readAllTransactions(books))[0].linkedAmount).toBe(0);
});

test('a row that may be a typed payment is asked about, and counted once', async () => {
  await payTestInvoice(books, (await issueTestDocument(books, {lines: INVOICE_LINES})).id, 50000);
  await openStatement(writeCsv([['2027-03-15', 'COUNTER CREDIT', 50000], PURCHASE]));

  await pressButton('Yes, the same');
  await commitPreview('Import 1 transaction');

  expect(await readAllTransactions(books)).toMatchObject([
    {isBankLine: true, linkedAmount: 50000},
    {payee: 'Kiosk'},
  ]);
});

test('rows from before the opening balance ask for the earlier balance', async () => {
  await saveAccount(books.database, {
    id: FIRST_ACCOUNT_ID,
    name: 'Current',
    type: 'bank',
    openingBalance: 7000,
  });
  await openStatement(writeCsv([PURCHASE]));

  await enterText('Balance', '79');
  await pressButton('Continue');
  await commitPreview('Import 1 transaction');

  const {accounts} = await books.database.read(loadReferenceData);
  expect(accounts.get(FIRST_ACCOUNT_ID)).toMatchObject({
    openingBalance: 7900,
    openingDate: '2027-03-14',
  });
});

test('undo lists a blocking payment, and proceeds once it is removed', async () => {
  const {number} = await issueTestDocument(books, {lines: INVOICE_LINES});
  await importStatement(books.database, {
    content: writeCsv([DEPOSIT, PURCHASE]),
    accountId: FIRST_ACCOUNT_ID,
  });
  await renderApp(books);
  await openRoute('ImportHistory');

  await pressButton('Undo import of statement.csv');
  await pressButton(`Remove payment from ${number}`);
  await pressButton('Remove payment');
  await pressButton('Undo import');
  await screen.findByText('Undo this import?');
  await pressButton('Undo import');

  expect(await screen.findByText('Removed 2 transactions')).toBeOnTheScreen();
});

test('selects an account that is added during the import', async () => {
  await chooseFile(writeCsv([PURCHASE]));
  await pressButton('Add an account');
  await enterText('Name', 'Savings');

  await pressButton('Save');

  expect(await screen.findByRole('radio', {name: 'Savings', checked: true})).toBeOnTheScreen();
});
