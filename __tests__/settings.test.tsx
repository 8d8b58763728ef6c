import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {VAT_REGISTERED_BUSINESS} from '../dev/demo/businessSetups';
import {importStatement} from '../dev/demo/importStatement';
import {
  chooseOption,
  enterText,
  openRoute,
  pressButton,
  pressTab,
  renderApp,
} from '../dev/testing/renderApp';
import {addTestTransaction, createTestBooks, createTestStorage} from '../dev/testing/testBooks';
import {readTransaction} from '../dev/testing/testTransactions';
import {openCurrentBooks} from '../src/database/booksDirectory';
import {loadRules} from '../src/services/categorisation/categoriser';
import {saveRule} from '../src/services/categorisation/rules';
import {saveAccount} from '../src/services/settings/accounts';
import {setLockDate} from '../src/services/settings/lockDate';
import {loadReferenceData} from '../src/services/settings/referenceData';

async function openScreen(books, name, params = {}) {
  const platform = await renderApp(books);
  await openRoute(name, params);
  return platform;
}

async function pressSwitch(name) {
  const toggle = await screen.findByRole('switch', {name});
  await act(async () => fireEvent.press(toggle));
}

async function startSetup() {
  const storage = createTestStorage();
  await renderApp(storage);
  await pressButton('Set up my business');
  return storage;
}

async function finishSetup(storage) {
  await enterText('Business name', 'Harbour Electrical');
  await pressButton('Start my books');
  await screen.findByRole('tab', {name: 'Inbox'});
  return (await openCurrentBooks(storage)).database.read(loadReferenceData);
}

function savePayeeRule(books, value) {
  const rule = {field: 'payee', op: 'contains', value, categoryId: books.categoryIds.vehicle};
  return saveRule(books.database, rule);
}

async function readRuleValues({database}) {
  return (await database.read(loadRules)).map(rule => rule.value);
}

describe('first run', () => {
  test('acceptance check 1: a fresh install has default categories and empty lists', async () => {
    const {categories} = await finishSetup(await startSetup());

    expect(categories.size).toBe(28);
    expect(await screen.findByText('Nothing needs review.')).toBeOnTheScreen();
    await pressTab('Transactions');
    expect(await screen.findByText(/^No transactions yet/)).toBeOnTheScreen();
  });

  test('the proposed tax rates can be edited', async () => {
    const storage = await startSetup();
    await pressSwitch('Registered for VAT');
    await enterText('Standard rate', '8.875');
    await pressButton('Remove rate 2');

    const {taxCodes} = await finishSetup(storage);

    expect([...taxCodes.values()].map(code => code.ratePermille)).toEqual(['88.75', '0', '0']);
  });

  test('a missing name is explained beside its field', async () => {
    await startSetup();

    await pressButton('Start my books');

    expect(await screen.findByText('Enter the name of your business.')).toBeOnTheScreen();
  });
});

describe('rules', () => {
  test('a new rule applies to the unconfirmed transactions that it counted', async () => {
    const books = await createTestBooks();
    const {id} = await addTestTransaction(books, {payee: 'Fuel Stop 12'});
    await openScreen(books, 'RuleEditor');
    await enterText('Text', 'FUEL');
    await chooseOption('Category', 'Vehicle');
    await screen.findByRole('switch', {name: 'Apply to 1 unconfirmed transaction'});

    await pressButton('Save rule');

    await screen.findByText('Rule saved. 1 transaction updated.');
    expect((await readTransaction(books, id)).categoryId).toBe(books.categoryIds.vehicle);
  });

  test('an amount rule counts its matches', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {amount: 1250});
    await openScreen(books, 'RuleEditor');

    await pressButton('Amount');
    await enterText('Amount', '12.50');

    expect(await screen.findByText('Matches 1 transaction')).toBeOnTheScreen();
  });

  test('an invalid pattern is explained', async () => {
    await openScreen(await createTestBooks(), 'RuleEditor', {draft: {op: 'regex'}});

    await enterText('Pattern', '(fuel');

    expect(await screen.findByText(/is never closed/)).toBeOnTheScreen();
  });

  test('rules can be reordered', async () => {
    const books = await createTestBooks();
    await savePayeeRule(books, 'fuel');
    await savePayeeRule(books, 'tyres');
    await openScreen(books, 'Rules');

    await pressButton('Reorder rules');
    await pressButton('Move up: Payee contains “tyres”');

    await waitFor(async () => expect(await readRuleValues(books)).toEqual(['tyres', 'fuel']));
  });

  test('deleting a rule can be undone', async () => {
    const books = await createTestBooks();
    const {rule} = await savePayeeRule(books, 'fuel');
    await openScreen(books, 'RuleEditor', {ruleId: rule.id});
    await pressButton('Delete rule');

    await pressButton('Undo');

    await waitFor(async () => expect(await readRuleValues(books)).toEqual(['fuel']));
  });
});

describe('settings', () => {
  test('a new category appears in the list', async () => {
    await openScreen(await createTestBooks(), 'Categories');
    await pressTab('Income');
    await pressButton('Add category');
    await enterText('Name', 'Grants');

    await pressButton('Save');

    expect(await screen.findByRole('button', {name: /Grants/})).toHaveTextContent(/4010/);
  });

  test('an archived category moves to its own section', async () => {
    await openScreen(await createTestBooks(), 'Categories');
    await pressTab('Income');
    await pressButton(/Other income/);

    await pressButton(/Archive category/);

    expect(await screen.findByRole('heading', {name: 'Archived'})).toBeOnTheScreen();
  });

  test("a card's opening balance is owed", async () => {
    await openScreen(await createTestBooks(), 'Accounts');
    await pressButton('Add account');
    await pressButton('Credit card');
    await enterText('Name', 'Visa');
    await enterText('Amount', '250');

    await pressButton('Save');

    expect(await screen.findByRole('button', {name: /Visa/})).toHaveTextContent(/−£250\.00/);
  });

  test('deleting an unused account returns to the list', async () => {
    const books = await createTestBooks();
    await saveAccount(books.database, {name: 'Till', type: 'cash'});
    await openScreen(books, 'Accounts');
    await pressButton('Till');
    await pressButton('Edit account');

    await pressButton('Delete account');
    await pressButton('Delete');

    await screen.findByRole('button', {name: 'Add account'});
    await waitFor(() => expect(screen.queryByRole('button', {name: 'Till'})).toBeNull());
  });

  test('a tax code is entered as a percentage', async () => {
    await openScreen(await createTestBooks(VAT_REGISTERED_BUSINESS), 'TaxCodes');
    await pressButton('Add tax code');
    await enterText('Name', 'City');
    await enterText('Rate', '8,875');

    await pressButton('Save');

    expect(await screen.findByRole('button', {name: /City/})).toHaveTextContent(/8\.875%/);
  });

  test('a chosen logo is stored with the books', async () => {
    const books = await createTestBooks();
    await openScreen(books, 'BusinessDetails');
    await pressButton('Logo, Choose a picture');
    await screen.findByLabelText('Your logo');

    await pressButton('Save');

    await screen.findByText('Business details saved');
    const {business} = await books.database.read(loadReferenceData);
    expect(await books.files.exists(`${books.directory}/${business.logoPath}`)).toBe(true);
  });

  test('the appearance is stored on the device', async () => {
    const {preferences} = await openScreen(await createTestBooks(), 'Settings');

    await pressButton(/Appearance/);
    await pressButton('Dark');

    await waitFor(async () => expect(await preferences.getItem('appearance')).toBe('dark'));
  });
});

describe('closing a period', () => {
  test("an imported statement's closing balance can be agreed", async () => {
    const books = await createTestBooks();
    const content =
      'Date,Description,Amount,Balance\n2027-02-03,Alder,900.00,900.00\n2027-02-26,Kiosk,-4.50,895.50\n';
    await importStatement(books.database, {content, accountId: 1});
    await openScreen(books, 'AccountDetail', {accountId: 1});
    await pressButton('Reconcile');

    await pressButton('Mark as agreed');

    expect(await screen.findByText('Agreed to 26 Feb 2027')).toBeOnTheScreen();
  });

  test('a difference names its likely cause', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {date: '2027-02-20', amount: 9000, direction: 'in'});
    await addTestTransaction(books, {date: '2027-02-21', amount: 1000});
    await addTestTransaction(books, {date: '2027-02-22', amount: 1000});
    await openScreen(books, 'Reconciliation', {accountId: 1});

    await enterText('Closing balance', '80');

    expect(await screen.findByRole('button', {name: /Entered twice/})).toHaveTextContent(/22 Feb/);
  });

  test('the books can be locked to the end of last month', async () => {
    await openScreen(await createTestBooks(), 'LockDate');

    await pressButton('Last month');
    await pressButton('Lock books');

    expect(await screen.findByText('Locked up to 28 February 2027')).toBeOnTheScreen();
  });

  test('the books are unlocked after a confirmation', async () => {
    const books = await createTestBooks();
    await setLockDate(books.database, '2027-02-28');
    await openScreen(books, 'LockDate');

    await pressButton('Unlock');
    await pressButton('Unlock books');

    expect(await screen.findByText('Your books are not locked')).toBeOnTheScreen();
  });
});
