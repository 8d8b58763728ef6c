import initSqlJs, {Database, SqlValue as SqlJsValue} from 'sql.js';
import type {FileStore} from '../../../src/platform/files';
import type {SqlResult, SqlValue, SqliteDriver} from '../../../src/platform/sqlite';
import {assertSingleStatement, createColumnMetadata} from '../statementGuards';

function runStatement(database: Database, statement: string, parameters: SqlValue[]): SqlResult {
  assertSingleStatement(statement);
  const prepared = database.prepare(statement, parameters as SqlJsValue[]);
  try {
    const metadata = createColumnMetadata(prepared.getColumnNames());
    const results: SqlResult['results'] = [];
    while (prepared.step()) {
      results.push(prepared.getAsObject() as SqlResult['results'][number]);
    }
    return {results, metadata};
  } finally {
    prepared.free();
  }
}

/** Exporting reopens the database, which resets its pragmas, so foreign keys are set again. */
function exportDatabase(database: Database): Uint8Array {
  const foreignKeys = database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const bytes = database.export();
  database.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

/** Runs SQLite as WebAssembly in memory, and writes the whole file to `files` at each commit. */
export async function createBrowserSqlite(files: FileStore): Promise<SqliteDriver> {
  const sqlJs = await initSqlJs({locateFile: () => '/sql-wasm.wasm'});
  return {
    async open(path) {
      const database = new sqlJs.Database(
        (await files.exists(path)) ? await files.readBytes(path) : null,
      );
      return {
        async execute(statement, parameters = []) {
          const result = runStatement(database, statement, parameters);
          if (statement === 'COMMIT') {
            await files.write(path, exportDatabase(database));
          }
          return result;
        },
        writeSnapshot: snapshotPath => files.write(snapshotPath, exportDatabase(database)),
        close: async () => database.close(),
      };
    },
  };
}
