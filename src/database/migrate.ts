import type {SqliteConnection} from '../platform/sqlite';
import migrations from './migrations/statements.json';
import {runInTransaction} from './runInTransaction';

/** The number of migrations, which a migrated database stores as its `user_version`. */
export const SCHEMA_VERSION = migrations.length;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database version ${version} is newer than the supported version ${SCHEMA_VERSION}`);
  }
}

/** Applies each migration up to `targetVersion` that the database lacks, in a transaction of its own. */
export async function migrateDatabase(
  connection: SqliteConnection,
  targetVersion = SCHEMA_VERSION,
): Promise<void> {
  const {results} = await connection.execute('PRAGMA user_version');
  const version = Number(results[0]?.user_version);
  if (version > SCHEMA_VERSION) {
    throw new NewerDatabaseError(version);
  }
  // With foreign keys on, a migration that rebuilds a table would delete the table's child rows.
  await connection.execute('PRAGMA foreign_keys = OFF');
  for (const [index, statements] of migrations.slice(version, targetVersion).entries()) {
    await runInTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${version + index + 1}`);
    });
  }
}
