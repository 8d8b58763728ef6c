import type {Page} from '@playwright/test';
import {expect, openPreview, openRoute, pressButton, pressTab, test} from './preview';
import {swipeRowLeft} from './swipe';

async function startTransaction(page: Page, payee: string, amount: string): Promise<void> {
  await openRoute(page, 'TransactionEditor');
  await page.getByLabel('Amount', {exact: true}).fill(amount);
  await page.getByLabel('Payee', {exact: true}).fill(payee);
}

async function searchTransactions(page: Page, text: string): Promise<void> {
  await pressTab(page, 'Transactions');
  await page.getByLabel('Search payee, note or amount').fill(text);
}

test('clears the inbox: a category, a rule, and a duplicate', async ({page}) => {
  await openPreview(page, 'demo');

  await pressButton(page, /^R Holt/);
  await pressButton(page, /^(Change|Choose a category)$/);
  await page.getByLabel('Search', {exact: true}).fill('contract');
  await pressButton(page, 'Contractors');
  await expect(page.getByText(/^R Holt .* filed under Contractors/)).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /^Northgate Trade Counter/);
  await pressButton(page, /\d{4} · Business current/);
  await pressButton(page, /^Category, /);
  await pressButton(page, 'Repairs');
  await pressButton(page, 'Make rule');
  await pressButton(page, /^Save/);
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Transaction confirmed')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /^Fuel Stop/);
  await pressButton(page, 'Merge');
  await expect(page.getByText('Merged into one transaction')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', {name: /^(R Holt|Northgate|Fuel Stop)/})).toBeHidden();
});

test('splits a transaction, deletes it with a swipe, and undoes that', async ({page}) => {
  await openPreview(page, 'demo');
  await startTransaction(page, 'Zoë’s Market', '100');
  await pressButton(page, /^Category, /);
  await pressButton(page, 'Split between categories');
  for (const [index, category] of ['Office', 'Meals'].entries()) {
    await page
      .getByRole('button', {name: /^Category, /})
      .nth(index + 1)
      .click();
    await pressButton(page, category);
    await expect(page.getByRole('button', {name: 'Close', exact: true})).toBeHidden();
  }
  await page.getByLabel('Amount of part 1').fill('70');
  await pressButton(page, 'Save');

  await searchTransactions(page, 'zoe');
  await expect(page.getByText('Out £100.00')).toBeVisible();
  await swipeRowLeft(page, page.getByText('Split into 2'));
  await pressButton(page, 'Delete');
  await expect(page.getByText('No transactions match')).toBeVisible();
  await pressButton(page, 'Undo');

  await pressButton(page, 'Category');
  await pressButton(page, 'Meals');
  await expect(page.getByText('Out £30.00')).toBeVisible();
});
