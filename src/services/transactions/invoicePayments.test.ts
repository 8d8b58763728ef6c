import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {importStatement, previewStatement} from '../../../dev/demo/importStatement';
import {writeCsv} from '../../../dev/testing/statementFiles';
import {createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument, payTestInvoice} from '../../../dev/testing/testInvoices';
import {
  addTestBankLine,
  createTestDraft,
  readAllTransactions,
} from '../../../dev/testing/testTransactions';
import {commitImport} from '../imports/commitImport';
import {DEFAULT_CHOICES, setRowsIncluded} from '../imports/preview';
import {loadInbox} from '../inbox/loadInbox';
import {mergeDuplicates} from '../inbox/resolveDuplicate';
import {markOverdueInvoices} from '../invoices/overdue';
import {listTransactions, sumTransactions} from './listTransactions';
import {saveTransaction} from './saveTransaction';

const DEPOSIT = {direction: 'in', amount: 3000} as const;

async function createPartPaidInvoice() {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  const invoice = await issueTestDocument(books, {issueDate: '2027-02-01', dueDate: '2027-03-06'});
  const {transactionId} = await payTestInvoice(books, invoice.id, DEPOSIT.amount);
  return {...books, invoice, transactionId};
}

test("lists a payment with its invoice's number and category", async () => {
  const {database, invoice, categoryIds} = await createPartPaidInvoice();

  const {items} = await database.read(listTransactions);

  expect(items).toMatchObject([{invoice: {number: invoice.number, categoryId: categoryIds.sales}}]);
});

test("counts a payment under a filter for its invoice's category", async () => {
  const {database, categoryIds} = await createPartPaidInvoice();

  const totals = await database.read(session =>
    sumTransactions(session, {categoryId: categoryIds.sales}),
  );

  expect(totals).toEqual({count: 1, moneyIn: DEPOSIT.amount, moneyOut: 0});
});

test('keeps a payment linked and confirmed when its note is edited', async () => {
  const {database, transactionId} = await createPartPaidInvoice();
  const draft = createTestDraft({...DEPOSIT, id: transactionId, note: 'By cheque'});

  const record = await saveTransaction(database, draft);

  expect(record).toMatchObject({note: 'By cheque', linkedAmount: 3000, status: 'confirmed'});
});

test('keeps the payment and its date when it is merged with a bank line', async () => {
  const books = await createPartPaidInvoice();
  const line = await addTestBankLine(books, {...DEPOSIT, date: '2027-03-14'});

  await mergeDuplicates(books.database, [books.transactionId, line.id]);

  expect(await readAllTransactions(books)).toMatchObject([
    {id: books.transactionId, date: '2027-03-15', linkedAmount: 3000, fitid: line.fitid},
  ]);
});

test('shows what is still to pay on an overdue invoice in the inbox', async () => {
  const {database} = await createPartPaidInvoice();
  await database.write(markOverdueInvoices);

  const {items} = await database.read(loadInbox);

  expect(items).toMatchObject([
    {kind: 'overdue', outstanding: 4196, isPartPaid: true, lateDayCount: 9},
  ]);
});

test('does not import a bank line again that was merged into a payment of another day', async () => {
  const {database, transactionId} = await createPartPaidInvoice();
  const file = {accountId: 1, content: writeCsv([['2027-03-14', 'BACS CREDIT', DEPOSIT.amount]])};
  const {preview} = await previewStatement(database, file);
  const choices = setRowsIncluded(DEFAULT_CHOICES, preview.rows, true);
  await commitImport(database, {fileName: 'statement.csv', preview, choices});
  await mergeDuplicates(database, [transactionId, transactionId + 1]);

  const {addedCount} = await importStatement(database, file);

  expect(addedCount).toBe(0);
});
