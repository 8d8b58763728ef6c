import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {VAT_REGISTERED_BUSINESS} from '../dev/demo/businessSetups';
import {enterText, openRoute, pressButton, pressTab, renderApp} from '../dev/testing/renderApp';
import {addTestTransaction, createTestBooks} from '../dev/testing/testBooks';
import {issueTestDocument, payTestInvoice} from '../dev/testing/testInvoices';
import {saveCustomer} from '../src/services/invoices/customers';
import {listDocuments} from '../src/services/invoices/documentLists';
import {loadDocument} from '../src/services/invoices/documentStore';
import {getProfit} from '../src/services/ledger/ledgerTotals';

async function openInvoice(input = {}, setup = {}, prepare = async () => {}) {
  const books = await createTestBooks({...VAT_REGISTERED_BUSINESS, ...setup});
  const invoice = await issueTestDocument(books, input);
  await prepare(books, invoice);
  const platform = await renderApp(books);
  await openRoute('InvoiceDetail', {invoiceId: invoice.id});
  return {books, invoice, platform};
}

const reload = (books, {id}) => books.database.read(session => loadDocument(session, id));
const listView = (books, view) => books.database.read(session => listDocuments(session, {view}));

async function recordPayment(amount) {
  await pressButton('Record payment');
  await enterText('Amount', amount);
  await pressButton('Save payment');
}

async function chooseFromMenu(label) {
  await pressButton('More actions');
  await pressButton(label);
}

test('acceptance 7: 3 at 19.99 with 20% tax is 71.96, and issuing assigns the next number', async () => {
  await renderApp(await createTestBooks({...VAT_REGISTERED_BUSINESS, nextInvoiceNo: 44}));
  await pressTab('Invoices');
  await pressButton('New invoice');
  await pressButton('Customer, Add a customer');
  await enterText('Name', 'Brook Café');
  await pressButton('Save customer');
  await screen.findByRole('button', {name: 'Customer, Brook Café'});

  await enterText('Description', 'Socket');
  await enterText('Quantity', '3');
  await enterText('Unit price', '19.99');

  expect(screen.getAllByText('£59.97')).toHaveLength(2);
  expect(screen.getByText('£11.99')).toBeOnTheScreen();
  expect(screen.getByText('£71.96')).toBeOnTheScreen();
  await pressButton('Issue invoice');
  await pressButton('Issue');
  expect(await screen.findByRole('heading', {name: 'INV-0044'})).toBeOnTheScreen();
});

test('acceptance 8: an invoice that was due yesterday is overdue when the app opens', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  const invoice = await issueTestDocument(books, {dueDate: '2027-03-20'});
  expect(invoice.status).toBe('sent');
  books.clock.setToday('2027-03-21');

  await renderApp(books);

  expect(await screen.findByText(/INV-0001/)).toBeOnTheScreen();
  expect((await reload(books, invoice)).status).toBe('overdue');
});

test('acceptance 9: 30.00 and 41.96 pay 71.96, and a further payment is rejected', async () => {
  const {books, invoice} = await openInvoice();

  await recordPayment('30.00');
  expect(await screen.findByText('Part paid')).toBeOnTheScreen();
  await recordPayment('41.97');
  expect(await screen.findByText('That is more than the £41.96 still to pay.')).toBeOnTheScreen();
  await enterText('Amount', '41.96');
  await pressButton('Save payment');

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Record payment'})).toBeNull();
  await expect(payTestInvoice(books, invoice.id, 1)).rejects.toMatchObject({outstanding: 0});
});

test('finds an overdue invoice when the app returns to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const {books, invoice} = await openInvoice();
  await screen.findByText('Sent');
  books.clock.setToday('2027-04-15');

  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  });

  expect(await screen.findByText('1 day late')).toBeOnTheScreen();
  await waitFor(async () => expect((await reload(books, invoice)).status).toBe('overdue'));
});

test('keeps an incomplete draft when the editor closes', async () => {
  await renderApp(await createTestBooks());
  await pressTab('Invoices');
  await pressButton('New invoice');
  await enterText('Description', 'Call-out');

  await pressButton('Back');

  await pressButton(/No customer yet/);
  expect(await screen.findByDisplayValue('Call-out')).toBeOnTheScreen();
});

test('preselects the deposit that is already in the books', async () => {
  const {books} = await openInvoice({}, {}, testBooks =>
    addTestTransaction(testBooks, {direction: 'in', amount: 7196, payee: 'BROOK CAFE'}),
  );

  await recordPayment('71.96');

  await screen.findByText('Paid');
  expect((await books.database.read(session => getProfit(session, 'cash'))).income).toBe(5997);
});

test('takes back a reminder that was not sent', async () => {
  const {platform} = await openInvoice();
  await pressButton('Remind');
  await screen.findByText('Reminded today. You can remind again on 22 Mar.');

  await pressButton('I didn’t send it');
  await waitFor(() => expect(screen.queryByText(/^Reminded/)).toBeNull());
  await pressButton('Remind');

  await waitFor(() => expect(platform.mailDrafts).toHaveLength(2));
});

test('blocks a second reminder within 7 days, and names the next date', async () => {
  const {platform} = await openInvoice();
  await pressButton('Remind');
  await screen.findByText(/^Reminded today/);

  await pressButton('Remind');

  expect(await screen.findByText(/You can send the next on 22 March 2027/)).toBeOnTheScreen();
  expect(platform.mailDrafts).toHaveLength(1);
});

test('offers to add the missing address of a tax invoice’s customer', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  const customer = {name: 'Brook Café', email: '', address: '', country: 'GB'};
  const customerId = await saveCustomer(books.database, customer);
  await renderApp(books);
  await openRoute('InvoiceEditor', {customerId});

  await pressButton('Add address');
  await enterText('Address', '9 Mill Lane');
  await pressButton('Save customer');

  await screen.findByRole('button', {name: 'Customer, Brook Café'});
  await waitFor(() => expect(screen.queryByText('Add address')).toBeNull());
});

test('voids an unpaid invoice after confirmation', async () => {
  const {books, invoice} = await openInvoice();

  await chooseFromMenu('Void');
  await screen.findByText('Void INV-0001?');
  await pressButton('Void');

  await screen.findByText('INV-0001 is void');
  expect((await reload(books, invoice)).status).toBe('void');
});

test('writes off a small remainder as a bank fee', async () => {
  await openInvoice({}, {}, (testBooks, {id}) => payTestInvoice(testBooks, id, 7000));

  await chooseFromMenu('Write off');
  await pressButton('Write it off');

  expect(await screen.findByText('15 Mar · Bank fee')).toBeOnTheScreen();
});

test('names the detail that an e-invoice lacks and opens its form', async () => {
  await openInvoice({}, {taxId: ''});

  await pressButton('Export XML');

  expect(
    await screen.findByText('An e-invoice needs your VAT number or tax ID.'),
  ).toBeOnTheScreen();
  await pressButton('Add it now');
  expect(await screen.findByRole('heading', {name: 'Business details'})).toBeOnTheScreen();
});

test('credits part of a paid invoice and refunds it', async () => {
  const {books, invoice} = await openInvoice({}, {}, (testBooks, {id}) =>
    payTestInvoice(testBooks, id, 7196),
  );

  await chooseFromMenu('Create credit note');
  await enterText('Quantity', '1');
  await pressButton('Issue credit note');
  await pressButton('Issue');
  await pressButton('Record refund');
  await pressButton('Save refund');

  await screen.findByText('£23.99 refund recorded');
  expect(await reload(books, invoice)).toMatchObject({credited: 2399, paid: 4797});
});

test('turns a quote into a draft invoice in one tap', async () => {
  const {books} = await openInvoice({kind: 'quote'});

  await pressButton('Turn into invoice');

  expect(await screen.findByRole('heading', {name: 'Draft invoice'})).toBeOnTheScreen();
  expect(await listView(books, 'quote')).toMatchObject([{quoteOutcome: 'accepted'}]);
});

test('repeats an invoice from the next period', async () => {
  const {books} = await openInvoice();

  await chooseFromMenu('Repeat this invoice');
  await pressButton('Start repeating');

  await screen.findByText('Repeating invoice saved');
  expect(await listView(books, 'repeating')).toMatchObject([
    {issueDate: '2027-04-15', schedule: {isActive: true}},
  ]);
});

test('explains that access to contacts was denied', async () => {
  await renderApp(await createTestBooks(), {contacts: {listContacts: async () => null}});
  await openRoute('CustomerEditor', {});

  await pressButton('Import from contacts');

  expect(await screen.findByText(/isn’t allowed to see your contacts/)).toBeOnTheScreen();
});
