// Runs every route that can change a dated record against locked books, and against unlocked ones to
// show that the route would otherwise have changed them.
import {lte, sql} from 'drizzle-orm';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {importStatement, previewStatement} from '../../../dev/demo/importStatement';
import {createFakeLocalModel} from '../../../dev/platform/fakeLocalModel';
import {TEST_API_KEY} from '../../../dev/platform/fakeRemoteCategoriser';
import {createTestAiCapabilities} from '../../../dev/platform/test/aiCapabilities';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import * as testInvoices from '../../../dev/testing/testInvoices';
import {PAPER_CO_VALUES, addTestReceipt} from '../../../dev/testing/testReceipts';
import {
  addTestBankLine,
  createTestDraft,
  createTestSuggestion,
  readAllTransactions,
} from '../../../dev/testing/testTransactions';
import {DATABASE_FILE_NAME, openBooksAt} from '../../database/booksDirectory';
import {
  invoices,
  payments,
  postings,
  receipts,
  transactions,
  writeOffs,
} from '../../database/schema';
import {saveRemoteAiSettings} from '../ai/providerKey';
import {runLocalStage} from '../ai/localStage';
import {runRemoteStage} from '../ai/remoteStage';
import {deleteRule, moveRule, saveRule} from '../categorisation/rules';
import {commitImport} from '../imports/commitImport';
import {DEFAULT_CHOICES} from '../imports/preview';
import {undoImport} from '../imports/undoImport';
import {acceptAllSuggestions, categorisePayeeGroup} from '../inbox/payeeGroups';
import {mergeDuplicates} from '../inbox/resolveDuplicate';
import {recordPayment, removePayment} from '../invoices/payments';
import {voidDocument} from '../invoices/voidDocument';
import {removeWriteOff, writeOffInvoice} from '../invoices/writeOffs';
import {deleteReceipt, detachReceipt} from '../receipts/removeReceipt';
import {updateReceipt} from '../receipts/saveReceipt';
import {
  categoriseTransactions,
  confirmTransactions,
  deleteTransactions,
} from '../transactions/bulkActions';
import {loadTransactionsWhere} from '../transactions/loadTransactions';
import {saveTransaction} from '../transactions/saveTransaction';
import {acceptTransfer} from '../transactions/transfers';
import {undoChange} from '../transactions/undoChange';
import {deleteAccount, saveAccount} from './accounts';
import {saveCategory, setCategoryArchived} from './categories';
import {LockedPeriodError, setLockDate} from './lockDate';

const LOCK_DATE = '2027-01-31';
const OPEN_DATE = '2027-02-01';
const LOCKED = {date: LOCK_DATE};
const LOCKED_DOCUMENT = {issueDate: LOCK_DATE};

let template;
let fixture;
let books;
let database;
let copyCount = 0;

function createStatement(row) {
  return {content: `Date,Description,Amount\n${row}\n`, accountId: 1};
}

function createRule(value, categoryKey) {
  return {field: 'payee', op: 'contains', value, categoryId: template.categoryIds[categoryKey]};
}

/** Adds one record of each kind on the lock date, and the open records that some routes need. */
async function addRecords(target) {
  const {office, meals} = target.categoryIds;
  const add = input => addTestTransaction(target, {...LOCKED, ...input});
  const account = {type: 'bank', openingBalance: 100, openingDate: LOCK_DATE};
  const category = {
    name: 'Hire',
    type: 'expense',
    ledgerCode: '7000',
    icon: '',
    color: '',
    defaultTaxCodeId: null,
  };
  const rule = (await saveRule(target.database, createRule('fuel', 'vehicle'))).rule;
  const laterRule = (await saveRule(target.database, createRule('stop', 'travel'))).rule;
  const savings = await saveAccount(target.database, {...account, name: 'Savings'});
  const hire = await saveCategory(target.database, category);
  const paid = await testInvoices.issueTestDocument(target, LOCKED_DOCUMENT);
  const writeOff = {invoiceId: paid.id, amount: 50, reason: 'bankFee', ...LOCKED};
  const confirmed = await add({payee: 'Paper Co', amount: 4250, categoryId: office});
  const changed = await add({payee: 'Ink Shop', amount: 310});
  await add({payee: 'Tool Hire', amount: 320, categoryId: hire.id});
  await add({payee: 'Kiosk', amount: 330, categoryId: office});
  await add({payee: 'Kiosk', amount: 340, categoryId: meals});
  await add({payee: 'Kiosk', amount: 350});
  await addTestBankLine(target, {
    ...LOCKED,
    payee: 'ZX TRADING',
    suggestion: createTestSuggestion(office, 0.2),
  });
  await addTestBankLine(target, {
    ...LOCKED,
    payee: 'QUILL STORE',
    suggestion: createTestSuggestion(office, 0.7),
  });
  return {
    rule,
    laterRule,
    savings,
    hire,
    confirmed,
    unusedAccount: await saveAccount(target.database, {...account, name: 'Unused'}),
    uncategorised: await add({payee: 'Lantern', amount: 700}),
    suggested: await add({payee: 'Fuel Stop', amount: 6000}),
    deposit: await add({payee: 'Brook', amount: 2000, direction: 'in'}),
    openDuplicate: await add({payee: 'Lantern', amount: 700, date: OPEN_DATE}),
    openCredit: await add({
      payee: 'From current',
      amount: 700,
      direction: 'in',
      accountId: savings.id,
      date: OPEN_DATE,
    }),
    change: await categoriseTransactions(target.database, {ids: [changed.id], categoryId: meals}),
    receipt: await addTestReceipt(target, LOCKED, {transactionId: confirmed.id}),
    unpaid: await testInvoices.issueTestDocument(target, LOCKED_DOCUMENT),
    payment: await testInvoices.payTestInvoice(target, paid.id, 3000, LOCK_DATE),
    writeOff: await writeOffInvoice(target.database, writeOff),
    imported: await importStatement(
      target.database,
      createStatement(`${LOCK_DATE},Skylark,-22.99`),
    ),
  };
}

function readLockedRecords() {
  return database.read(async session => {
    const selectUpTo = (table, column) =>
      session.db.select().from(table).where(lte(column, LOCK_DATE));
    const documents = await selectUpTo(invoices, invoices.issueDate);
    return {
      transactions: await loadTransactionsWhere(session, lte(transactions.date, LOCK_DATE)),
      postings: await selectUpTo(postings, postings.date).orderBy(postings.id),
      payments: await selectUpTo(payments, payments.date),
      writeOffs: await selectUpTo(writeOffs, writeOffs.date),
      attachedReceipts: await session.db
        .select()
        .from(receipts)
        .where(sql`${receipts.transactionId} is not null`),
      // A later payment still changes what is paid of a locked invoice.
      documents: documents
        .filter(({number}) => number !== null)
        .map(({number, total, voidDate}) => ({number, total, voidDate})),
    };
  });
}

function editTransaction(record, fields) {
  return saveTransaction(database, createTestDraft({...record, ...fields}));
}

async function issueCreditNote() {
  const creditNote = {kind: 'creditNote', originId: fixture.unpaid.id, ...LOCKED_DOCUMENT};
  await testInvoices.issueTestDocument(books, creditNote);
}

function runLocalModel() {
  const localModel = createFakeLocalModel({categoryKey: 'meals', confidence: 0.95});
  return runLocalStage(database, localModel, new Set());
}

async function runRemoteModel() {
  const capabilities = createTestAiCapabilities();
  const provider = {vendorId: 'openai', modelName: 'test-model', apiKey: TEST_API_KEY};
  await saveRemoteAiSettings(database, capabilities.keyStore, {isEnabled: true, provider});
  await runRemoteStage(database, capabilities, new Set());
}

/** The routes that the user aims at a locked record. Each is refused. */
const REFUSED_ROUTES = {
  'adding a transaction': () => saveTransaction(database, createTestDraft(LOCKED)),
  'editing a transaction': () => editTransaction(fixture.uncategorised, {amount: 1}),
  'moving a transaction out of the period': () =>
    editTransaction(fixture.uncategorised, {date: OPEN_DATE}),
  'moving a transaction into the period': () => editTransaction(fixture.openDuplicate, LOCKED),
  'merging duplicates': () =>
    mergeDuplicates(database, [fixture.uncategorised.id, fixture.openDuplicate.id]),
  'linking a transfer': () =>
    acceptTransfer(database, [fixture.uncategorised.id, fixture.openCredit.id]),
  'undoing an earlier change': () => undoChange(database, fixture.change),
  'undoing an import': () => undoImport(database, fixture.imported.importBatchId),
  'committing a preview from before the lock': () =>
    commitImport(database, {fileName: 'a.csv', preview: fixture.preview, choices: DEFAULT_CHOICES}),
  'issuing an invoice': () => testInvoices.issueTestDocument(books, LOCKED_DOCUMENT),
  'issuing a credit note': issueCreditNote,
  'voiding an invoice': () => voidDocument(database, fixture.unpaid.id),
  'recording a payment': () =>
    testInvoices.payTestInvoice(books, fixture.unpaid.id, 100, LOCK_DATE),
  'linking a deposit': () =>
    recordPayment(database, {
      invoiceId: fixture.unpaid.id,
      transactionId: fixture.deposit.id,
      amount: 2000,
    }),
  'removing a payment': () => removePayment(database, fixture.payment.id),
  'writing off': () =>
    writeOffInvoice(database, {
      invoiceId: fixture.unpaid.id,
      amount: 1,
      reason: 'badDebt',
      ...LOCKED,
    }),
  'removing a write-off': () => removeWriteOff(database, fixture.writeOff.id),
  'attaching a receipt': () =>
    addTestReceipt(books, {total: 700, tax: 100}, {transactionId: fixture.uncategorised.id}),
  'creating a transaction from a receipt': () => addTestReceipt(books, LOCKED, {accountId: 1}),
  'correcting a receipt': () =>
    updateReceipt(database, fixture.receipt.id, {...PAPER_CO_VALUES, ...LOCKED, tax: 1}),
  'detaching a receipt': () => detachReceipt(database, fixture.receipt.id),
  'deleting a receipt': () => deleteReceipt(books, books.files, fixture.receipt.id),
  'changing an opening balance': () =>
    saveAccount(database, {...fixture.savings, openingBalance: 1}),
  'moving an opening balance out of the period': () =>
    saveAccount(database, {...fixture.savings, openingDate: OPEN_DATE}),
  'adding an opening balance': () =>
    saveAccount(database, {name: 'Till', type: 'cash', openingBalance: 1, openingDate: LOCK_DATE}),
  'deleting an account': () => deleteAccount(database, fixture.unusedAccount.id),
  "changing a category's type": () => saveCategory(database, {...fixture.hire, type: 'transfer'}),
};

/** The automatic routes and those on many records. Each succeeds without the locked records. */
const SKIPPING_ROUTES = {
  'categorising a selection': () =>
    categoriseTransactions(database, {
      ids: [fixture.uncategorised.id],
      categoryId: fixture.hire.id,
    }),
  'confirming a selection': () => confirmTransactions(database, [fixture.suggested.id]),
  'deleting a selection': () => deleteTransactions(database, [fixture.uncategorised.id]),
  'categorising a payee': () =>
    categorisePayeeGroup(database, {
      normPayee: 'lantern',
      direction: 'out',
      categoryId: fixture.hire.id,
    }),
  'accepting all suggestions': () => acceptAllSuggestions(database),
  'learning from a later confirmation': () =>
    addTestTransaction(books, {payee: 'Lantern', categoryId: fixture.hire.id}),
  'importing a statement': () =>
    importStatement(
      database,
      createStatement(`${LOCK_DATE},Quayside,-9.10\n${OPEN_DATE},Quayside,-9.20`),
    ),
  'the on-device model': runLocalModel,
  'remote AI': runRemoteModel,
  'adding a rule': () => saveRule(database, createRule('lantern', 'meals')),
  'moving a rule': () => moveRule(database, fixture.laterRule.id, 0),
  'deleting a rule': () => deleteRule(database, fixture.rule),
  'archiving a suggested category': () =>
    setCategoryArchived(database, template.categoryIds.meals, true),
};

beforeAll(async () => {
  template = await createTestBooks(VAT_REGISTERED_BUSINESS);
  fixture = await addRecords(template);
  const statement = createStatement(`${LOCK_DATE},Northgate,-86.40`);
  fixture.preview = (await previewStatement(template.database, statement)).preview;
});

beforeEach(async () => {
  const directory = `copies/${copyCount++}`;
  await template.files.makeDirectory(directory);
  await template.database.read(({connection}) =>
    connection.writeSnapshot(`${directory}/${DATABASE_FILE_NAME}`),
  );
  books = {...template, ...(await openBooksAt(template, directory))};
  database = books.database;
  await setLockDate(database, LOCK_DATE);
});

test.each(Object.entries(REFUSED_ROUTES))('the lock refuses %s', async (_, runRoute) => {
  const expectedRecords = await readLockedRecords();

  await expect(runRoute()).rejects.toThrow(LockedPeriodError);

  expect(await readLockedRecords()).toEqual(expectedRecords);
});

test.each(Object.entries(SKIPPING_ROUTES))('%s skips locked records', async (_, runRoute) => {
  const expectedRecords = await readLockedRecords();

  await runRoute();

  expect(await readLockedRecords()).toEqual(expectedRecords);
});

test.each(Object.entries({...REFUSED_ROUTES, ...SKIPPING_ROUTES}))(
  'after unlocking, %s changes the period',
  async (_, runRoute) => {
    const previousRecords = await readLockedRecords();
    await setLockDate(database, null);

    await runRoute();

    expect(await readLockedRecords()).not.toEqual(previousRecords);
  },
);

test('the day after the lock date is open', async () => {
  const record = await addTestTransaction(books, {date: OPEN_DATE, amount: 1234});

  expect(await readAllTransactions(books)).toContainEqual(record);
});

test('a locked invoice can be paid after the lock date', async () => {
  const expectedRecords = await readLockedRecords();

  await testInvoices.payTestInvoice(books, fixture.unpaid.id, 7196, OPEN_DATE);

  expect(await readLockedRecords()).toEqual(expectedRecords);
});

test('the lock date cannot be in the future', async () => {
  await expect(setLockDate(database, '2027-03-16')).rejects.toThrow(RangeError);
});
