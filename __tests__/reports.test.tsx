import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {VAT_REGISTERED_BUSINESS} from '../dev/demo/businessSetups';
import {openRoute, pressButton, pressTab, renderApp} from '../dev/testing/renderApp';
import {addTestTransaction, createTestBooks} from '../dev/testing/testBooks';
import {issueTestDocument} from '../dev/testing/testInvoices';
import {navigationRef} from '../src/navigation/navigationRef';
import {TAX_DISCLAIMER} from '../src/services/reports/taxDisclaimer';

/** Books with 35.42 of office costs this month, 10.00 last month, and an unpaid sale of 59.97. */
async function createBooks() {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  const categoryId = books.categoryIds.office;
  const purchase = await addTestTransaction(books, {amount: 4250, categoryId});
  await addTestTransaction(books, {amount: 1200, date: '2027-02-10', payee: 'Ink Ltd', categoryId});
  const invoice = await issueTestDocument(books);
  return {...books, purchase, invoice};
}

async function openReport(reportId) {
  const books = await createBooks();
  const platform = await renderApp(books);
  await openRoute('Report', {reportId});
  return {books, platform};
}

function findButton(name) {
  return screen.findByRole('button', {name});
}

test('the accrual basis adds an unpaid invoice to the profit', async () => {
  await renderApp(await createBooks());
  await pressTab('Reports');
  await findButton('Profit −£45.42');

  await pressButton('Cash basis');
  await pressButton(/^Accrual basis/);

  expect(await findButton('Profit £14.55')).toBeOnTheScreen();
});

test('an empty period offers all time when the books are older', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {date: '2019-05-20', amount: 5000, direction: 'in'});
  await renderApp(books);
  await pressTab('Reports');

  await pressButton('Show all time');

  expect(await findButton('Profit £50.00')).toBeOnTheScreen();
});

test('a report compares a chosen month with the month before', async () => {
  await openReport('profitAndLoss');
  await pressButton('Oct 2026 – Mar 2027');
  await pressButton(/^This month/);
  await findButton('March 2027');

  await pressButton('Compare');

  expect(await findButton('Office, Previous, £10.00')).toBeOnTheScreen();
});

test('a figure lists its entries, and an entry opens its transaction', async () => {
  const {books} = await openReport('spendingByCategory');
  await pressButton(/Office/);
  await screen.findByText('2 entries · Oct 2026 – Mar 2027 · Cash basis');

  await pressButton(/Paper Co/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TransactionEditor',
    params: {transactionId: books.purchase.id},
  });
});

test('an ageing bucket lists its invoices, and each opens', async () => {
  const {books} = await openReport('receivablesAgeing');
  await pressButton(/Not yet due/);
  await screen.findByText('1 invoice · Still to pay at 15 Mar 2027');

  await pressButton(/Brook Café/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'InvoiceDetail',
    params: {invoiceId: books.invoice.id},
  });
});

test('the tax summary shows the disclaimer', async () => {
  await openReport('taxSummary');

  expect(await screen.findByText(TAX_DISCLAIMER)).toBeOnTheScreen();
});

test.each(['CSV', 'PDF'])('Export %s shares a file with the figures', async format => {
  const {platform} = await openReport('profitAndLoss');

  await pressButton(`Export ${format}`);

  await waitFor(() => expect(platform.sharedFiles).toHaveLength(1));
  const content = await platform.files.readBytes(platform.sharedFiles[0].path);
  expect(Buffer.from(content).toString()).toContain('45.42');
});

test('the chart draws its axis through the phone’s renderer', async () => {
  await openReport('profitAndLoss');
  const chart = await screen.findByRole('img', {name: /Mar: Income £0.00, Expenses £35.42/});

  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 330, height: 170}}});

  await waitFor(() => expect(chart.findAllByProps({content: '£40'})).not.toHaveLength(0));
});
