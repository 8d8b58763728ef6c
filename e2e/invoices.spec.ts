import {completeFirstRun} from './firstRun';
import {expect, pressButton, pressTab, test} from './preview';

test('a first invoice goes from a contact to its PDF and its payment', async ({page}) => {
  const getInput = name => page.getByRole('textbox', {name, exact: true});
  await completeFirstRun(page);
  await pressTab(page, 'Invoices');
  await pressButton(page, 'Create an invoice');

  await pressButton(page, 'Customer, Add a customer');
  await pressButton(page, 'Import from contacts');
  await pressButton(page, /^Amira Haddad/);
  await expect(getInput('Name')).toHaveValue('Quayside Books');
  await pressButton(page, 'Save customer');

  await getInput('Description').fill('Wrong item');
  await pressButton(page, 'Add item');
  await getInput('Description').fill('Shop <lighting>');
  await getInput('Quantity').fill('1.15');
  await getInput('Unit price').fill('27.50');
  await pressButton(page, /^Wrong item/);
  await pressButton(page, 'Remove this item');
  await pressButton(page, 'Issue invoice');
  await expect(page.getByText('Issue INV-0001 for £31.63?')).toBeVisible();
  await pressButton(page, 'Issue');
  await expect(page.getByRole('heading', {name: 'INV-0001', exact: true})).toBeVisible();

  await pressButton(page, 'Preview PDF');
  await expect(page.frameLocator('iframe').getByText('Shop <lighting>')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Record payment');
  await pressButton(page, 'Save payment');
  await expect(page.getByText('£31.63 of £31.63 paid')).toBeVisible();
});
