import type {Page} from '@playwright/test';
import {completeFirstRun} from '../firstRun';
import {openRoute, pressButton, pressTab, test} from '../preview';
import {swipeRowLeft} from '../swipe';
import {captureScreen, openDemoBooks} from './capture';

async function chooseCategory(page: Page, option: string): Promise<void> {
  await pressButton(page, /^Category, /);
  await pressButton(page, new RegExp(`^${option}`));
}

test('inbox', async ({page}) => {
  await openDemoBooks(page);
  const suggestedRow = page.getByRole('button', {name: /\? \d+%/}).first();
  await suggestedRow.waitFor();
  await captureScreen(page, 'inbox');

  await suggestedRow.click();
  await captureScreen(page, 'inbox-category');
  await page.getByRole('heading', {name: /^Transaction$|^Filed together/}).waitFor();
  await pressButton(page, /\d{4} · Business current/);
  await captureScreen(page, 'transaction-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /\d+ \w+ and \d+ \w+/);
  await captureScreen(page, 'inbox-duplicate');
  await pressButton(page, 'Merge');
  await captureScreen(page, 'inbox-overdue');
  await pressButton(page, 'Skip');
  await captureScreen(page, 'inbox-receipt');
  await pressButton(page, 'Back');

  await openRoute(page, 'AutomaticallySorted');
  await captureScreen(page, 'inbox-sorted');
  await pressButton(page, 'Back');

  await pressButton(page, /^Accept .* for /);
  await captureScreen(page, 'inbox-accepted');
});

test('transactions', async ({page}) => {
  await openDemoBooks(page);
  await pressTab(page, 'Transactions');
  await captureScreen(page, 'transactions');

  await swipeRowLeft(page, page.getByText('Needs a category', {exact: true}).first());
  await captureScreen(page, 'transactions-swipe');
  await pressButton(page, 'Hide actions');

  await pressButton(page, 'Dates');
  await captureScreen(page, 'transactions-dates');
  await pressButton(page, /^Last month/);
  await captureScreen(page, 'transactions-filtered');

  await pressButton(page, 'Select');
  await page.getByRole('img', {name: 'Not selected'}).nth(1).click();
  await captureScreen(page, 'transactions-selection');
  await pressButton(page, 'Stop selecting');

  await page.getByLabel('Search payee, note or amount').fill('zeppelin');
  await captureScreen(page, 'transactions-no-results');

  await pressButton(page, 'Show calendar');
  await pressButton(page, 'Previous month');
  await pressButton(page, /, in .*, out /);
  await captureScreen(page, 'transactions-calendar');
});

test('new transaction', async ({page}) => {
  await openDemoBooks(page);
  await openRoute(page, 'TransactionEditor');
  await pressButton(page, 'Save');
  await captureScreen(page, 'transaction-errors');

  await page.getByLabel('Amount', {exact: true}).fill('64.10');
  await page.getByLabel('Payee', {exact: true}).fill('Fuel');
  await page.getByText('Why this category?').waitFor();
  await captureScreen(page, 'transaction-new');

  await chooseCategory(page, 'Transfer between accounts');
  await pressButton(page, 'Savings');
  await captureScreen(page, 'transaction-transfer');

  await chooseCategory(page, 'Split between categories');
  await page.getByLabel('Amount of part 1').fill('40');
  await page.getByRole('button', {name: 'Add a part'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'transaction-split');
});

test('restricted transactions', async ({page}) => {
  await openDemoBooks(page);
  await pressTab(page, 'Transactions');
  await pressButton(page, 'Category');
  await pressButton(page, 'Sales');
  await page
    .getByText(/Sales · INV-/)
    .first()
    .click();
  await captureScreen(page, 'transaction-invoice-payment');
  await pressButton(page, 'Back');

  await openRoute(page, 'LockDate');
  await pressButton(page, 'Lock books');
  await openRoute(page, 'TransactionEditor', {transactionId: 1});
  await captureScreen(page, 'transaction-locked');
});

test('new books', async ({page}) => {
  await completeFirstRun(page);
  await captureScreen(page, 'inbox-empty');
  await pressTab(page, 'Transactions');
  await captureScreen(page, 'transactions-empty');

  await page.evaluate('window.preview.platform.localModel.classify = async () => null');
  await pressButton(page, 'Add one by hand');
  await page.getByLabel('Amount', {exact: true}).fill('25');
  await page.getByLabel('Payee', {exact: true}).fill('Zorba');
  await pressButton(page, 'Save');
  await pressTab(page, 'Inbox');
  await pressButton(page, /^Zorba/);
  await captureScreen(page, 'inbox-no-suggestion');
  await pressButton(page, 'Contractors');
  await captureScreen(page, 'inbox-done');
});
