import {screen, waitFor} from '@testing-library/react-native';
import {VAT_REGISTERED_BUSINESS} from '../dev/demo/businessSetups';
import {
  chooseOption,
  enterText,
  openRoute,
  pressButton,
  pressTab,
  renderApp,
} from '../dev/testing/renderApp';
import {addTestTransaction, createTestBooks} from '../dev/testing/testBooks';
import {issueTestDocument} from '../dev/testing/testInvoices';
import {addTestReceipt} from '../dev/testing/testReceipts';
import {
  addTestBankLine,
  createTestSuggestion,
  readAllTransactions,
} from '../dev/testing/testTransactions';
import {navigationRef} from '../src/navigation/navigationRef';
import {saveRule} from '../src/services/categorisation/rules';
import {saveAccount} from '../src/services/settings/accounts';
import {setLockDate} from '../src/services/settings/lockDate';

async function addSuggestedLines() {
  const books = await createTestBooks();
  const {office, meals, travel} = books.categoryIds;
  const alternatives = [{categoryId: travel, confidence: 0.2}];
  await addTestBankLine(books, {
    payee: 'THE LANTERN',
    suggestion: {...createTestSuggestion(meals), alternatives},
  });
  await addTestBankLine(books, {date: '2027-03-01', suggestion: createTestSuggestion(office)});
  return books;
}

test('acceptance 2: a rule categorises a typed transaction without an inbox item', async () => {
  const books = await createTestBooks();
  const categoryId = books.categoryIds.vehicle;
  await saveRule(books.database, {field: 'payee', op: 'contains', value: 'FUEL', categoryId});
  await renderApp(books);

  await pressButton('Add');
  await pressButton('Add transaction');
  await enterText('Amount', '64.10');
  await enterText('Payee', 'FUEL STOP 12');
  await screen.findByRole('button', {name: 'Category, Vehicle'});
  await pressButton('Save');

  await screen.findByText('1 transaction sorted for you in March.');
  expect(screen.getByText('Nothing needs review.')).toBeOnTheScreen();
  await pressTab('Transactions');
  expect(await screen.findByText('Vehicle · by rule')).toBeOnTheScreen();
});

describe('editor', () => {
  test('names each missing field', async () => {
    await renderApp(await createTestBooks());
    await openRoute('TransactionEditor', {});

    await pressButton('Save');

    expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
    expect(screen.getByText('Enter who you paid.')).toBeOnTheScreen();
  });

  test('saves an entered tax amount in place of the computed one', async () => {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    const {id} = await addTestTransaction(books, {
      amount: 1200,
      categoryId: books.categoryIds.office,
    });
    await renderApp(books);
    await openRoute('TransactionEditor', {transactionId: id});

    await pressButton('Tax, VAT 20% · £2.00');
    await pressButton(/Enter the tax amount/);
    await enterText('Tax amount', '1.50');
    await pressButton('Save');

    await screen.findByText('Transaction saved');
    expect(await readAllTransactions(books)).toMatchObject([{taxAmount: 150, taxSource: 'user'}]);
  });

  test('confirms an alternative from the explanation', async () => {
    const books = await addSuggestedLines();
    await renderApp(books);
    await openRoute('TransactionEditor', {transactionId: 1});

    await pressButton('Travel 20%');
    await pressButton('Confirm');

    await screen.findByText('Transaction confirmed');
    const [record] = await readAllTransactions(books);
    expect(record).toMatchObject({categoryId: books.categoryIds.travel, status: 'confirmed'});
  });

  test('saves a note without confirming the suggestion', async () => {
    const books = await addSuggestedLines();
    await renderApp(books);
    await openRoute('TransactionEditor', {transactionId: 1});

    await enterText('Note', 'Ask Sam');
    await pressButton('Save only');

    await screen.findByText('Transaction saved');
    const [record] = await readAllTransactions(books);
    expect(record).toMatchObject({note: 'Ask Sam', status: 'uncategorised'});
  });

  test('does not preselect an unlikely suggestion', async () => {
    const books = await createTestBooks();
    await addTestBankLine(books, {suggestion: createTestSuggestion(books.categoryIds.meals, 0.31)});
    await renderApp(books);

    await openRoute('TransactionEditor', {transactionId: 1});

    await screen.findByRole('button', {name: 'Meals 31%'});
    expect(screen.getByText('Choose a category')).toBeOnTheScreen();
  });

  test('completes the payee from earlier transactions', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {categoryId: books.categoryIds.office});
    await renderApp(books);
    await openRoute('TransactionEditor', {});

    await enterText('Payee', 'pa');
    await pressButton('Paper Co');

    expect(await screen.findByRole('button', {name: 'Category, Office'})).toBeOnTheScreen();
  });

  test('asks before discarding an edit', async () => {
    await renderApp(await createTestBooks());
    await openRoute('TransactionEditor', {});
    await chooseOption('Category', 'Meals');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('shows a locked transaction read-only', async () => {
    const books = await createTestBooks();
    const {id} = await addTestTransaction(books, {date: '2027-01-05'});
    await setLockDate(books.database, '2027-01-31');
    await renderApp(books);

    await openRoute('TransactionEditor', {transactionId: id});

    await screen.findByText(/locked up to 31 Jan 2027/);
    expect(screen.queryByRole('button', {name: /Save|Delete|^Date/})).toBeNull();
  });
});

describe('inbox', () => {
  test('restores the items when "Accept all" is undone', async () => {
    await renderApp(await addSuggestedLines());
    await pressButton('Accept all');
    await screen.findByText('Nothing needs review.');

    await pressButton('Undo');

    expect(await screen.findByLabelText('2 to review')).toBeOnTheScreen();
  });

  test('moves to the next item when one is resolved', async () => {
    await renderApp(await addSuggestedLines());
    await pressButton(/Meals\? 60%/);
    await screen.findByText('2 to go');

    await pressButton('Confirm');

    await screen.findByText('Last one');
    expect(screen.getByText('Paper Co')).toBeOnTheScreen();
  });

  test('opens the next receipt when one is matched', async () => {
    const books = await createTestBooks();
    await addTestReceipt(books, {merchant: 'Timber Yard', date: '2027-03-01'});
    await addTestReceipt(books, {merchant: 'Paper Co'});
    await renderApp(books);
    await pressButton(/Paper Co/);

    await pressButton('Create transaction');

    await screen.findByText('Transaction created');
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'ReceiptMatch',
        params: {receiptId: 1},
      }),
    );
  });

  test('moves to the next item after an overdue invoice is paid', async () => {
    const books = await createTestBooks();
    await issueTestDocument(books, {dueDate: '2027-03-20'});
    await issueTestDocument(books, {dueDate: '2027-03-21'});
    books.clock.setToday('2027-03-25');
    await renderApp(books);
    await pressButton(/INV-0001/);
    await pressButton('Record payment');
    await pressButton('Save payment');
    await screen.findByText('Paid');

    await pressButton('Back');

    await screen.findByText('Last one');
    expect(screen.getByRole('button', {name: /INV-0002/})).toBeOnTheScreen();
  });

  test('links opposite amounts in two accounts as a transfer', async () => {
    const books = await createTestBooks();
    const savings = await saveAccount(books.database, {name: 'Savings', type: 'bank'});
    await addTestBankLine(books, {payee: 'SAVINGS POT'});
    await addTestBankLine(books, {payee: 'HARBOUR', accountId: savings.id, direction: 'in'});
    await renderApp(books);
    await pressButton(/Transfer\?/);

    await pressButton('Link as transfer');

    await screen.findByText('All done');
    expect(await readAllTransactions(books)).toMatchObject([{transferId: 2}, {transferId: 1}]);
  });

  test('lists what was sorted automatically', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {date: '2027-01-05', categoryId: books.categoryIds.office});
    await addTestTransaction(books);
    await renderApp(books);

    await pressButton('See what was sorted');

    await screen.findByText('1 transaction');
    expect(await screen.findByText('Office')).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('shows the total of a search', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {payee: 'Café Lantern', amount: 1820});
    await addTestTransaction(books);
    await renderApp(books);
    await pressTab('Transactions');

    await enterText('Search payee, note or amount', 'cafe');

    await screen.findByText('Out £18.20');
    await waitFor(() => expect(screen.queryByText('Paper Co')).toBeNull());
  });

  test('categorises a selection', async () => {
    const books = await addSuggestedLines();
    await renderApp(books);
    await pressTab('Transactions');

    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Categorise');
    await pressButton('Rent');

    expect(await screen.findByText('2 transactions filed under Rent')).toBeOnTheScreen();
  });

  test("shows a day's transactions from the calendar", async () => {
    await renderApp(await addSuggestedLines());
    await pressTab('Transactions');

    await pressButton('Show calendar');
    await pressButton('1 March 2027, out £10.00');

    expect(await screen.findByText('Monday 1 March')).toBeOnTheScreen();
  });
});
