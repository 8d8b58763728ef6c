import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument} from '../../../dev/testing/testInvoices';
import {addTestReceipt} from '../../../dev/testing/testReceipts';
import {createTestDraft} from '../../../dev/testing/testTransactions';
import {recordPayment} from '../invoices/payments';
import {saveTransaction} from '../transactions/saveTransaction';
import {BeforeOpeningError, saveAccount} from './accounts';
import {LockedPeriodError, setLockDate} from './lockDate';

const OPENING_DATE = '2027-03-01';
const date = '2027-02-28';

async function createBooksWithSavings() {
  const books = await createTestBooks();
  const opening = {openingBalance: 50_000, openingDate: OPENING_DATE};
  const account = await saveAccount(books.database, {name: 'Savings', type: 'bank', ...opening});
  return {...books, account, accountId: account.id};
}

test.each(
  Object.entries({
    'a typed transaction': ({database, accountId}) =>
      saveTransaction(database, createTestDraft({accountId, date})),
    'the other side of a transfer': ({database, accountId}) =>
      saveTransaction(database, createTestDraft({date, allocation: {kind: 'transfer', accountId}})),
    'a transaction from a receipt': books =>
      addTestReceipt(books, {date}, {accountId: books.accountId}),
    'an invoice payment': async ({database, accountId}) => {
      const {id} = await issueTestDocument({database}, {issueDate: date});
      return recordPayment(database, {invoiceId: id, amount: 100, accountId, date});
    },
  }),
)('refuses %s that the opening balance already includes', async (_, addMovement) => {
  await expect(addMovement(await createBooksWithSavings())).rejects.toThrow(BeforeOpeningError);
});

test('accepts a transaction on the day of the opening balance', async () => {
  const books = await createBooksWithSavings();

  const record = await addTestTransaction(books, {accountId: books.accountId, date: OPENING_DATE});

  expect(record.date).toBe(OPENING_DATE);
});

describe('an account with a locked balance', () => {
  async function changeLockedType(type) {
    const {database, account} = await createBooksWithSavings();
    await setLockDate(database, OPENING_DATE);
    return saveAccount(database, {...account, type});
  }

  test('cannot become a card, which is a liability', async () => {
    await expect(changeLockedType('card')).rejects.toThrow(LockedPeriodError);
  });

  test('can become a cash account, which is an asset too', async () => {
    expect((await changeLockedType('cash')).type).toBe('cash');
  });
});
