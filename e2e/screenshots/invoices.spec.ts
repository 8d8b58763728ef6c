import {completeFirstRun} from '../firstRun';
import {expect, openRoute, pressButton, pressTab, test} from '../preview';
import {captureScreen, openDemoBooks} from './capture';

async function goBack(page, count = 1) {
  for (let index = 0; index < count; index++) {
    await pressButton(page, 'Back');
  }
}

function getInput(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

test('invoices', async ({page}) => {
  await openDemoBooks(page);
  await pressTab(page, 'Invoices');
  await captureScreen(page, 'invoices-list-sent');

  await pressButton(page, /INV-0044/);
  await captureScreen(page, 'invoices-detail');
  await pressButton(page, 'Preview PDF');
  await captureScreen(page, 'invoices-detail-preview');
  await goBack(page);
  await pressButton(page, 'Record payment');
  await captureScreen(page, 'invoices-detail-payment');
  await goBack(page);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'invoices-detail-menu');
  await pressButton(page, 'Write off');
  await captureScreen(page, 'invoices-detail-write-off');
  await goBack(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Create credit note');
  await captureScreen(page, 'invoices-editor-credit-note');
  await goBack(page, 2);

  await pressTab(page, /^Overdue/);
  await captureScreen(page, 'invoices-list-overdue');
  await pressButton(page, /INV-0043/);
  await page.evaluate(`window.preview.platform.sharing.composeMail = async () => 'noMailAccount'`);
  await pressButton(page, 'Remind');
  await captureScreen(page, 'invoices-detail-no-mail');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'invoices-detail-overdue');
  await page.evaluate(`window.preview.platform.sharing.composeMail = async () => 'opened'`);
  await pressButton(page, 'Remind');
  await expect(page.getByText(/^Reminded today/)).toBeVisible();
  await captureScreen(page, 'invoices-detail-reminded');
  await goBack(page);

  await pressTab(page, /^Paid/);
  await captureScreen(page, 'invoices-list-paid');
  await pressButton(page, /INV-0041/);
  await captureScreen(page, 'invoices-detail-refunded');
  await pressButton(page, /CN-0001/);
  await captureScreen(page, 'invoices-detail-credit-note');
  await goBack(page, 2);

  await pressButton(page, 'Quotes');
  await captureScreen(page, 'invoices-list-quotes');
  await pressButton(page, /QUO-0002/);
  await captureScreen(page, 'invoices-detail-quote');
  await goBack(page, 2);
  await pressButton(page, 'Repeating');
  await captureScreen(page, 'invoices-list-repeating');
  await pressButton(page, /Monthly/);
  await captureScreen(page, 'invoices-editor-repeating');
  await goBack(page, 2);

  await pressButton(page, 'Search invoices');
  await getInput(page, 'Customer, number or item').fill('alder');
  await captureScreen(page, 'invoices-list-search');
  await getInput(page, 'Customer, number or item').fill('zzz');
  await captureScreen(page, 'invoices-list-no-results');
  await pressButton(page, 'Close search');

  await pressButton(page, 'New invoice');
  await captureScreen(page, 'invoices-editor-new');
  await pressButton(page, 'Issue invoice');
  await captureScreen(page, 'invoices-editor-errors');
  await pressButton(page, /^Customer, /);
  await pressButton(page, /^Brook Café/);
  await getInput(page, 'Description').fill('labour');
  await captureScreen(page, 'invoices-editor-suggestions');
  await pressButton(page, /^Kitchen rewire/);
  await pressButton(page, 'Add discount');
  await getInput(page, 'Amount off').fill('5');
  await getInput(page, 'Notes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices-editor-totals');
  await pressButton(page, 'Issue invoice');
  await captureScreen(page, 'invoices-editor-issue');
});

test('customers and invoice settings', async ({page}) => {
  await openDemoBooks(page);
  await openRoute(page, 'Customers');
  await captureScreen(page, 'invoices-other-customers');
  await pressButton(page, /^Brook Café/);
  await captureScreen(page, 'invoices-other-customer');
  await goBack(page);
  await pressButton(page, 'New customer');
  await page.evaluate('window.preview.platform.contacts.listContacts = async () => null');
  await pressButton(page, 'Import from contacts');
  await captureScreen(page, 'invoices-other-contacts-denied');
  await goBack(page, 2);

  await openRoute(page, 'InvoiceSettings');
  await captureScreen(page, 'invoices-other-settings');
  await pressButton(page, /^Reminder email/);
  await captureScreen(page, 'invoices-other-reminder');
  await goBack(page);
  await pressButton(page, /^Invoices/);
  await getInput(page, 'Next number').fill('12');
  await pressButton(page, 'Save');
  await captureScreen(page, 'invoices-other-numbering');
});

test('invoices of new books', async ({page}) => {
  await completeFirstRun(page, {isTaxRegistered: true});
  await pressTab(page, 'Invoices');
  await captureScreen(page, 'invoices-other-empty');
  await pressButton(page, 'Create an invoice');
  await pressButton(page, 'Customer, Add a customer');
  await getInput(page, 'Name').fill('Brook Café');
  await pressButton(page, 'Save customer');
  await captureScreen(page, 'invoices-editor-first');
  await getInput(page, 'Description').fill('Call-out');
  await getInput(page, 'Unit price').fill('60');
  await pressButton(page, 'Issue invoice');
  await pressButton(page, 'Issue');
  await pressButton(page, 'Export XML');
  await captureScreen(page, 'invoices-detail-missing-detail');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Void');
  await page.getByText('Void INV-0001?').waitFor();
  await pressButton(page, 'Void');
  await captureScreen(page, 'invoices-detail-void');
  await openRoute(page, 'DocumentList', {kind: 'quote'});
  await captureScreen(page, 'invoices-list-no-quotes');
});
