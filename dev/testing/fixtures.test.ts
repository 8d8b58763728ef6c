// Every later version must open the books and the backups that dev/scripts/writeFixtures.ts wrote.
import {cpSync, readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {BOOKS_ROOT, openCurrentBooks} from '../../src/database/booksDirectory';
import {SCHEMA_VERSION} from '../../src/database/migrate';
import {assertBooksWhole} from './recordInvariants';
import {summariseFixture} from './summariseFixture';
import {dumpBooks, restoreContent} from './testBackups';
import {createTestBooks, createTestStorage} from './testBooks';

const FIXTURES_DIRECTORY = join(__dirname, '../fixtures');
const VERSIONS = readdirSync(FIXTURES_DIRECTORY).filter(name => name.startsWith('version-'));

test('the current schema version has fixtures', () => {
  expect(VERSIONS).toContain(`version-${SCHEMA_VERSION}`);
});

describe.each(VERSIONS)('%s', version => {
  const directory = join(FIXTURES_DIRECTORY, version);

  async function openDatabaseFixture() {
    const storage = createTestStorage();
    cpSync(join(directory, BOOKS_ROOT), join(storage.rootDirectory, BOOKS_ROOT), {recursive: true});
    return {...storage, ...(await openCurrentBooks(storage))};
  }

  test('the database opens with its records and figures', async () => {
    const {database} = await openDatabaseFixture();

    const expectedSummary = JSON.parse(readFileSync(join(directory, 'summary.json'), 'utf8'));
    expect(await database.read(summariseFixture)).toMatchObject(expectedSummary);
  });

  test('the database holds whole books', async () => {
    const {database} = await openDatabaseFixture();

    await expect(assertBooksWhole(database)).resolves.toBeUndefined();
  });

  test('the backup restores the rows and images of the database', async () => {
    const backup = readFileSync(join(directory, 'backup.json'));

    const books = await restoreContent(await createTestBooks(), backup);

    expect(await dumpBooks(books)).toEqual(await dumpBooks(await openDatabaseFixture()));
  });
});
