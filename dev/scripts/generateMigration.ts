// Generates a migration for the schema's changes and writes all migrations as one JSON module,
// because Drizzle's migrator reads them through node:fs, which a phone does not have.
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {readMigrationFiles} from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

execFileSync('drizzle-kit', ['generate', ...process.argv.slice(2)], {stdio: 'inherit'});

const migrations = readMigrationFiles({migrationsFolder: MIGRATIONS_DIRECTORY}).map(migration =>
  migration.sql.map(statement => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
