import {
  FIRST_ACCOUNT_ID,
  addTestTransaction,
  createTestBooks,
} from '../../../dev/testing/testBooks';
import {saveAccount} from '../settings/accounts';
import {compareWithStatement} from './compareWithStatement';
import {BalanceMismatchError, listReconciliations, markAccountAgreed} from './reconciliations';

const JANUARY = {accountId: FIRST_ACCOUNT_ID, date: '2027-01-31', balance: 100000};
const FEBRUARY = {accountId: FIRST_ACCOUNT_ID, date: '2027-02-28'};
let books;

beforeEach(async () => {
  books = await createTestBooks();
  await addTestTransaction(books, {date: '2027-01-10', amount: 100000, direction: 'in'});
});

function addFebruaryPayment(input = {}) {
  return addTestTransaction(books, {date: '2027-02-25', amount: 4250, ...input});
}

function compareFebruary(balance) {
  return books.database.read(session => compareWithStatement(session, {...FEBRUARY, balance}));
}

async function findFirstCause(balance) {
  return (await compareFebruary(balance)).causes[0];
}

function readHistory() {
  return books.database.read(session => listReconciliations(session, FIRST_ACCOUNT_ID));
}

test('equal balances have no difference and no causes', async () => {
  await addFebruaryPayment();

  expect(await compareFebruary(95750)).toMatchObject({
    bookBalance: 95750,
    difference: 0,
    causes: [],
  });
});

describe('likely causes', () => {
  test('a payment that was entered twice', async () => {
    await addFebruaryPayment();
    const {id} = await addFebruaryPayment({date: '2027-02-26'});

    expect(await findFirstCause(95750)).toMatchObject({kind: 'duplicate', transaction: {id}});
  });

  test('a payment that has not reached the bank', async () => {
    const {id} = await addFebruaryPayment();

    expect(await findFirstCause(100000)).toMatchObject({kind: 'notOnStatement', transaction: {id}});
  });

  test('money in that was entered as money out', async () => {
    const {id} = await addFebruaryPayment();

    expect(await findFirstCause(104250)).toMatchObject({kind: 'wrongDirection', transaction: {id}});
  });

  test('a payment dated after the statement', async () => {
    const {id} = await addFebruaryPayment({date: '2027-03-02'});

    expect(await findFirstCause(95750)).toMatchObject({kind: 'datedTooLate', transaction: {id}});
  });

  test('a payment in another account', async () => {
    const cash = await saveAccount(books.database, {name: 'Cash', type: 'cash'});
    const {id} = await addFebruaryPayment({accountId: cash.id});

    expect(await findFirstCause(95750)).toMatchObject({kind: 'wrongAccount', transaction: {id}});
  });

  test.each([2450, 4520, 4205])('42.50 typed for %i minor units', async bankAmount => {
    const {id} = await addFebruaryPayment();

    const cause = await findFirstCause(100000 - bankAmount);

    expect(cause).toMatchObject({kind: 'swappedDigits', transaction: {id}});
  });

  test('a balance typed with the wrong sign', async () => {
    expect(await findFirstCause(-100000)).toEqual({kind: 'oppositeSign'});
  });

  test('a missing opening balance, whose proposal removes the difference', async () => {
    const {openingBalance, openingDate} = await findFirstCause(123457);
    const account = {id: FIRST_ACCOUNT_ID, name: 'Current', type: 'bank'};

    await saveAccount(books.database, {...account, openingBalance, openingDate});

    expect((await compareFebruary(123457)).difference).toBe(0);
  });

  test('a statement that was not imported', async () => {
    await markAccountAgreed(books.database, JANUARY);

    expect(await findFirstCause(81234)).toEqual({
      kind: 'statementNotImported',
      lastTransactionDate: '2027-01-10',
    });
  });

  test('nothing from an agreed period', async () => {
    await markAccountAgreed(books.database, JANUARY);
    await addFebruaryPayment();

    expect((await compareFebruary(-4250)).causes).toEqual([{kind: 'missingTransaction'}]);
  });
});

test('an account cannot be agreed while the balances differ', async () => {
  const result = markAccountAgreed(books.database, {...JANUARY, balance: 99999});

  await expect(result).rejects.toThrow(BalanceMismatchError);
});

test('a later transaction leaves a reconciliation agreed', async () => {
  await markAccountAgreed(books.database, JANUARY);

  await addFebruaryPayment();

  expect(await readHistory()).toMatchObject([{date: '2027-01-31', difference: 0}]);
});

test('a change in an agreed period shows as a difference', async () => {
  await markAccountAgreed(books.database, JANUARY);

  await addTestTransaction(books, {date: '2027-01-31', amount: 700});

  expect(await readHistory()).toMatchObject([{difference: 700}]);
});

test('agreeing a date again replaces its reconciliation', async () => {
  await markAccountAgreed(books.database, JANUARY);
  await addTestTransaction(books, {date: '2027-01-31', amount: 700});

  await markAccountAgreed(books.database, {...JANUARY, balance: 99300});

  expect(await readHistory()).toMatchObject([{balance: 99300, difference: 0}]);
});
