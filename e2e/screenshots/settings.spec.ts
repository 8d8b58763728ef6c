import {completeFirstRun} from '../firstRun';
import {openPreview, openRoute, pressButton, pressTab, test} from '../preview';
import {captureScreen, openDemoBooks} from './capture';

test('first run', async ({page}) => {
  await openPreview(page, 'empty');
  await captureScreen(page, 'setup-welcome');
  await pressButton(page, 'Set up my business');
  await captureScreen(page, 'setup-business');
  await pressButton(page, /^Year starts/);
  await captureScreen(page, 'setup-year');
  await pressButton(page, 'Done');
  await page.getByRole('switch').click();
  await pressButton(page, 'Start my books');
  await captureScreen(page, 'setup-tax-and-error');
});

test('empty settings', async ({page}) => {
  await completeFirstRun(page);
  await openRoute(page, 'Rules');
  await captureScreen(page, 'rules-empty');
  await openRoute(page, 'TaxCodes');
  await captureScreen(page, 'tax-codes-empty');
});

test('settings', async ({page}) => {
  await openDemoBooks(page);
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await page.getByRole('button', {name: 'Delete all data'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  for (const [name, route, params] of [
    ['settings-about', 'About', {}],
    ['settings-business', 'BusinessDetails', {}],
    ['tax-codes', 'TaxCodes', {}],
    ['tax-codes-editor', 'TaxCodeEditor', {taxCodeId: 1}],
    ['settings-lock', 'LockDate', {}],
  ] as const) {
    await openRoute(page, route, params);
    await captureScreen(page, name);
  }
  await pressButton(page, 'Lock books');
  await captureScreen(page, 'settings-locked');
});

test('accounts, categories and rules', async ({page}) => {
  await openDemoBooks(page);
  await openRoute(page, 'Accounts');
  await captureScreen(page, 'accounts');
  await pressButton(page, /^Business current/);
  await captureScreen(page, 'accounts-detail');
  await pressButton(page, 'Edit account');
  await captureScreen(page, 'accounts-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reconcile');
  await page.getByLabel('Closing balance').fill('4000');
  await captureScreen(page, 'accounts-difference');
  await pressButton(page, 'Back');
  await pressButton(page, / Agreed /);
  await captureScreen(page, 'accounts-agreed');

  await openRoute(page, 'Categories');
  await captureScreen(page, 'categories');
  await pressTab(page, 'Transfer');
  await captureScreen(page, 'categories-transfer');
  await pressButton(page, 'Add category');
  await captureScreen(page, 'categories-new');

  await openRoute(page, 'Rules');
  await captureScreen(page, 'rules');
  await pressButton(page, 'Reorder rules');
  await captureScreen(page, 'rules-reorder');
  await openRoute(page, 'RuleEditor', {draft: {op: 'regex', value: 'fuel|lantern'}});
  await captureScreen(page, 'rules-editor');
  await page.getByLabel('Pattern', {exact: true}).fill('(fuel');
  await pressButton(page, 'Save rule');
  await captureScreen(page, 'rules-error');
});
