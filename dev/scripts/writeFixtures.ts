// Writes small books of the current schema version to dev/fixtures, as a database and as a JSON
// backup. Run it once for each released schema version; the files of earlier versions never change.
// Usage: npx tsx dev/scripts/writeFixtures.ts
import {cpSync, existsSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {DATABASE_FILE_NAME} from '../../src/database/booksDirectory';
import {SCHEMA_VERSION} from '../../src/database/migrate';
import {createCheckBooks} from '../checks/createCheckBooks';
import {VAT_REGISTERED_BUSINESS} from '../demo/businessSetups';
import {addSampleRecords} from '../testing/addSampleRecords';
import {summariseFixture} from '../testing/summariseFixture';
import {exportBytes} from '../testing/testBackups';

const IMPORTED_ROW_COUNT = 10;

async function writeFixtures(): Promise<void> {
  const outputDirectory = join(__dirname, '../fixtures', `version-${SCHEMA_VERSION}`);
  if (existsSync(outputDirectory)) {
    throw new Error(`${outputDirectory} already holds the fixtures of this schema version`);
  }
  const books = await createCheckBooks(VAT_REGISTERED_BUSINESS);
  await addSampleRecords(books, IMPORTED_ROW_COUNT);
  const backup = await exportBytes(books);
  const summary = await books.database.read(summariseFixture);
  await books.database.close();

  cpSync(join(books.rootDirectory, books.directory), join(outputDirectory, books.directory), {
    recursive: true,
    // Closing has merged the write-ahead log into the database.
    filter: path => !path.includes(`${DATABASE_FILE_NAME}-`),
  });
  writeFileSync(join(outputDirectory, 'backup.json'), backup);
  writeFileSync(join(outputDirectory, 'summary.json'), `${JSON.stringify(summary, null, 2)}\n`);
}

writeFixtures();
