import {getTableColumns, sql} from 'drizzle-orm';
import fc from 'fast-check';
import {addTestTransaction, createTestBooks} from '../../dev/testing/testBooks';
import {MAX_AMOUNT} from '../utils/money';
import {getNextId, insertRows, isInList, selectRows, upsertRows} from './bulk';
import {accounts, suggestions} from './schema';

fc.configureGlobal({seed: 1, numRuns: 50});

const ACCOUNT = {
  name: 'Cash',
  type: 'cash',
  openingBalance: 0,
  openingDate: '2027-01-01',
  archived: false,
};
let books;

beforeEach(async () => {
  books = await createTestBooks();
});

function selectAll(table, condition = sql`true`) {
  return books.database.read(session =>
    selectRows(session, getTableColumns(table), sql`${table} where ${condition} order by id`),
  );
}

function insertAccounts(rows) {
  return books.database.write(session => insertRows(session, accounts, rows));
}

test('text, amounts and booleans survive a write and a read', async () => {
  const values = fc.record({
    name: fc.oneof(fc.string({unit: 'grapheme'}), fc.constantFrom('007', 'null', '["a"]', "'\n\\")),
    openingBalance: fc.integer({min: -MAX_AMOUNT, max: MAX_AMOUNT}),
    archived: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(values, async value => {
      const row = {...ACCOUNT, ...value, id: 1};
      await books.database.write(session => upsertRows(session, accounts, [row]));
      expect(await selectAll(accounts)).toEqual([row]);
    }),
  );
});

test('JSON columns, fractions and null survive a write and a read', async () => {
  const row = {
    id: 1,
    transactionId: (await addTestTransaction(books)).id,
    categoryId: books.categoryIds.office,
    source: 'history',
    confidence: 0.95,
    influences: ['“Paper Co”, "twice"'],
    alternatives: [{categoryId: 2, confidence: 0.05}],
    accepted: null,
  };

  await books.database.write(session => insertRows(session, suggestions, [row]));

  expect(await selectAll(suggestions)).toEqual([row]);
});

test('inserts more rows than one statement holds, in order', async () => {
  const names = Array.from({length: 4500}, (_, index) => `Account ${index}`);

  await insertAccounts(names.map(name => ({...ACCOUNT, name})));

  expect((await selectAll(accounts)).slice(1).map(account => account.name)).toEqual(names);
});

test('a selection without rows is an empty array', async () => {
  expect(await selectAll(accounts, isInList(accounts.id, []))).toEqual([]);
});

test("a list may be longer than SQLite's limit on parameters", async () => {
  const ids = Array.from({length: 40_000}, (_, index) => index);

  expect(await selectAll(accounts, isInList(accounts.id, ids))).toHaveLength(1);
});

test('the id of a deleted row is not used again', async () => {
  await insertAccounts([{...ACCOUNT, id: 7}]);
  await books.database.write(async ({db}) => db.delete(accounts));

  expect(await books.database.read(session => getNextId(session, accounts))).toBe(8);
});
