import {completeFirstRun} from './firstRun';
import {expect, openPreview, pressButton, test} from './preview';

test('a business set up for another country survives a reload', async ({page}) => {
  await openPreview(page, 'empty');
  await pressButton(page, 'Set up my business');
  await page.getByLabel('Business name').fill('Südlicht Design');
  await pressButton(page, /^Country, /);
  await page.getByPlaceholder('Search').fill('germ');
  await pressButton(page, 'Germany');
  await pressButton(page, /^Year starts, 1 Jan/);
  await page.getByLabel('Month').selectOption({label: 'July'});
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', {name: 'Year starts, 1 Jul'})).toBeVisible();
  await pressButton(page, 'Start my books');
  await expect(page.getByRole('tab', {name: 'Inbox'})).toBeVisible();

  await page.reload();
  await pressButton(page, 'Settings');

  await expect(page.getByText('EUR · year starts 1 Jul')).toBeVisible();
});

test('a likely cause leads to an agreed account', async ({page}) => {
  await completeFirstRun(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Accounts/);
  await pressButton(page, /^Business account/);
  await pressButton(page, 'Reconcile');
  await page.getByLabel('Closing balance').fill('1250.40');

  await pressButton(page, /^Opening balance missing/);
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark as agreed');

  await expect(page.getByRole('heading', {name: 'Reconciled statements'})).toBeVisible();
});
