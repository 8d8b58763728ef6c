import {join} from 'node:path';
import LibsqlDatabase from 'libsql';
import type {SqlResult, SqlValue, SqliteDriver} from '../../../src/platform/sqlite';
import {assertSingleStatement, createColumnMetadata} from '../statementGuards';

/** libsql binds every number as REAL and aborts on a boolean; the phone binds both as INTEGER. */
function convertParameter(value: SqlValue): SqlValue | bigint {
  return typeof value === 'boolean' || Number.isInteger(value) ? BigInt(value as number) : value;
}

/** Opens SQLite files below `rootDirectory` through libsql. */
export function createNodeSqlite(rootDirectory: string): SqliteDriver {
  return {
    async open(path) {
      const database = new LibsqlDatabase(join(rootDirectory, path));

      async function execute(statement: string, parameters: SqlValue[] = []): Promise<SqlResult> {
        assertSingleStatement(statement);
        const prepared = database.prepare(statement);
        const metadata = createColumnMetadata(prepared.columns().map(column => column.name));
        const results = prepared.all(parameters.map(convertParameter)) as SqlResult['results'];
        return {results, metadata};
      }

      return {
        execute,
        async writeSnapshot(snapshotPath) {
          await execute('VACUUM INTO ?', [join(rootDirectory, snapshotPath)]);
        },
        async close() {
          // libsql closes the file only when its statements are garbage-collected, so the
          // write-ahead log is merged here, as closing does on the phone.
          await execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
          database.close();
        },
      };
    },
  };
}
