import {createTestStorage} from '../../dev/testing/testBooks';
import {getGenerationDirectory, openBooksAt, openCurrentBooks} from './booksDirectory';
import {convertRowsToArrays, openDatabase} from './database';
import {NewerDatabaseError, SCHEMA_VERSION} from './migrate';
import {accounts, reconciliations} from './schema';

const PATH = 'books.sqlite';
let storage;

beforeEach(() => {
  storage = createTestStorage();
});

async function insertAccount({db}, name = 'Cash') {
  await db.insert(accounts).values({name, type: 'cash', openingDate: '2027-01-01'});
}

async function listAccountNames({db}) {
  return (await db.select().from(accounts)).map(account => account.name);
}

async function insertAccountAndFail(session) {
  await insertAccount(session, 'Discarded');
  await new Promise(resolve => setTimeout(resolve, 1));
  throw new Error('The operation failed');
}

async function createNewerDatabase() {
  const connection = await storage.sqlite.open(PATH);
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await connection.close();
}

test('a write survives reopening', async () => {
  const database = await openDatabase(storage, PATH);
  await database.write(insertAccount);
  await database.close();

  const reopenedDatabase = await openDatabase(storage, PATH);

  expect(await reopenedDatabase.read(listAccountNames)).toEqual(['Cash']);
});

test('a write that throws is rolled back', async () => {
  const database = await openDatabase(storage, PATH);

  await expect(database.write(insertAccountAndFail)).rejects.toThrow('The operation failed');

  expect(await database.read(listAccountNames)).toEqual([]);
});

test('a read does not see the open transaction of a write', async () => {
  const database = await openDatabase(storage, PATH);

  const [, read] = await Promise.allSettled([
    database.write(insertAccountAndFail),
    database.read(listAccountNames),
  ]);

  expect(read.value).toEqual([]);
});

test('a write that is queued behind a failing one is committed', async () => {
  const database = await openDatabase(storage, PATH);

  await Promise.allSettled([database.write(insertAccountAndFail), database.write(insertAccount)]);

  expect(await database.read(listAccountNames)).toEqual(['Cash']);
});

test('foreign keys are enforced', async () => {
  const database = await openDatabase(storage, PATH);
  const row = {accountId: 99, date: '2027-01-31', balance: 0, createdAt: ''};

  const result = database.write(async ({db}) => db.insert(reconciliations).values(row));

  await expect(result).rejects.toMatchObject({cause: {code: 'SQLITE_CONSTRAINT_FOREIGNKEY'}});
});

test('a database from a newer version is refused', async () => {
  await createNewerDatabase();

  await expect(openDatabase(storage, PATH)).rejects.toThrow(NewerDatabaseError);
});

test.each([
  ['from a newer version', createNewerDatabase],
  ['that is corrupt', () => storage.files.write(PATH, 'Not a database. '.repeat(100))],
])('a file %s is left as it is', async (_, createFile) => {
  await createFile();
  const expectedHash = await storage.files.hashFile(PATH);

  await expect(openDatabase(storage, PATH)).rejects.toBeDefined();

  expect(await storage.files.hashFile(PATH)).toBe(expectedHash);
});

test('the current books are the numerically highest generation', async () => {
  await openBooksAt(storage, getGenerationDirectory(9));
  await openBooksAt(storage, getGenerationDirectory(10));

  expect((await openCurrentBooks(storage)).directory).toBe(getGenerationDirectory(10));
});

test('unordered rows become arrays in column order', () => {
  const result = {results: [{name: 'Cash', id: 1}], metadata: {name: {index: 1}, id: {index: 0}}};

  expect(convertRowsToArrays(result)).toEqual([[1, 'Cash']]);
});
