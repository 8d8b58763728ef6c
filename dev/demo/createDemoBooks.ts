import {lt, sql} from 'drizzle-orm';
import type {Books} from '../../src/database/booksDirectory';
import {transactions} from '../../src/database/schema';
import type {DevicePlatform} from '../../src/platform';
import {saveRule} from '../../src/services/categorisation/rules';
import {saveAccount} from '../../src/services/settings/accounts';
import {getCategoryByKey, loadReferenceData} from '../../src/services/settings/referenceData';
import {createBusiness} from '../../src/services/setup/createBusiness';
import {addTransaction} from '../../src/services/transactions/addTransaction';
import {categoriseTransactions} from '../../src/services/transactions/bulkActions';
import {loadTransactionsWhere} from '../../src/services/transactions/loadTransactions';
import {IsoDate, addDays, addMonths, getLocalDate, getMonthRange} from '../../src/utils/dates';
import {parsePayee} from '../../src/utils/payee';
import {VAT_REGISTERED_BUSINESS} from './businessSetups';
import {addDemoInvoices} from './demoInvoices';
import {addDemoReceipts} from './demoReceipts';
import {addDemoReconciliation} from './demoReconciliation';
import {DEMO_PAYEES, DemoScale, createDemoStatement} from './demoStatement';
import {importStatement} from './importStatement';

const MONTH_COUNT = 18;
const BANK_ACCOUNT_ID = 1;
/** Newer transactions stay as the pipeline categorised them. */
const CONFIRMED_AGE_DAYS = 14;

async function addAccounts(
  {database}: Books,
  openingDate: IsoDate,
  scale: DemoScale,
): Promise<void> {
  const name = `Business current${scale.nameSuffix}`;
  const openingBalance = 420_000 * scale.amountFactor;
  await saveAccount(database, {
    id: BANK_ACCOUNT_ID,
    name,
    type: 'bank',
    openingBalance,
    openingDate,
  });
  await saveAccount(database, {
    name: 'Savings',
    type: 'bank',
    openingBalance: 250_000,
    openingDate,
  });
  await saveAccount(database, {
    name: 'Petty cash',
    type: 'cash',
    openingBalance: 8000,
    openingDate,
  });
}

/** Does what the owner has done over the months: two rules, and the older transactions confirmed. */
async function categoriseHistory({database}: Books, today: IsoDate): Promise<void> {
  const reference = await database.read(loadReferenceData);
  for (const [value, key] of [
    ['FUEL', 'vehicle'],
    ['PAYOUT', 'sales'],
  ] as const) {
    await saveRule(database, {
      field: 'payee',
      op: 'contains',
      value,
      categoryId: getCategoryByKey(reference, key).id,
    });
  }
  const isOld = lt(transactions.date, addDays(today, -CONFIRMED_AGE_DAYS));
  const records = await database.read(session => loadTransactionsWhere(session, isOld));
  for (const {bankText, category} of DEMO_PAYEES) {
    const {normPayee} = parsePayee(bankText);
    const ids = records.filter(record => record.normPayee === normPayee).map(record => record.id);
    await categoriseTransactions(database, {
      ids,
      categoryId: getCategoryByKey(reference, category).id,
    });
  }
}

/** Types a fuel purchase that the statement already holds, which the inbox shows as a duplicate. */
async function addTypedDuplicate({database}: Books): Promise<void> {
  const isFuel = sql`${transactions.normPayee} = 'fuel stop'`;
  const [bankLine] = (await database.read(session => loadTransactionsWhere(session, isFuel))).slice(
    -1,
  );
  if (bankLine) {
    const {accountId, amount, direction} = bankLine;
    await addTransaction(database, {
      accountId,
      amount,
      direction,
      date: addDays(bankLine.date, -1),
      payee: 'Fuel Stop',
      note: 'Diesel for the van',
    });
  }
}

/** Fills empty books with 18 months of a small business, through the app's own services. */
export async function createDemoBooks(
  books: Books,
  platform: DevicePlatform,
  scale: DemoScale,
): Promise<void> {
  const today = getLocalDate(platform.clock.getNow());
  const range = {from: getMonthRange(addMonths(today, 1 - MONTH_COUNT)).from, to: today};
  await createBusiness(books.database, {
    ...VAT_REGISTERED_BUSINESS,
    name: VAT_REGISTERED_BUSINESS.name + scale.nameSuffix,
    email: 'accounts@harbourelectrical.example',
    phone: '01632 960123',
    paymentDetails: 'Harbour Electrical\nSort code 00-00-00\nAccount 12345678',
  });
  await addAccounts(books, range.from, scale);
  const content = createDemoStatement(range, scale);
  await importStatement(books.database, {
    content,
    accountId: BANK_ACCOUNT_ID,
    fileName: 'statement.csv',
  });
  await categoriseHistory(books, today);
  await addTypedDuplicate(books);
  await addDemoInvoices(books, platform.clock, scale);
  await addDemoReceipts(books, platform);
  await addDemoReconciliation(books, platform.clock);
}
