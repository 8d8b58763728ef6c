import {SqliteRemoteDatabase, drizzle} from 'drizzle-orm/sqlite-proxy';
import createQueue from 'p-limit';
import type {Clock} from '../platform/clock';
import type {SqlResult, SqlValue, SqliteConnection, SqliteDriver} from '../platform/sqlite';
import {IsoDate, getLocalDate} from '../utils/dates';
import {migrateDatabase} from './migrate';
import {runInTransaction} from './runInTransaction';
import {trackChanges} from './trackChanges';

/** Exclusive access to the connection. It is valid only inside its `read` or `write` callback. */
export interface Session {
  db: Omit<SqliteRemoteDatabase, 'transaction'>;
  connection: SqliteConnection;
  /** The start of the session as an ISO 8601 timestamp. */
  now: string;
  /** The device's local date at the start of the session. */
  today: IsoDate;
}

/**
 * The books' database. Callbacks run one at a time, so a callback must use its `session` and never
 * await the Database itself.
 */
export interface Database {
  read<T>(operation: (session: Session) => Promise<T>): Promise<T>;
  /** Runs `operation` in one durable SQL transaction, and rolls it back when it throws. */
  write<T>(operation: (session: Session) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** Converts rows keyed by column name to the arrays in column order that Drizzle expects. */
export function convertRowsToArrays({results, metadata = {}}: SqlResult): SqlValue[][] {
  const columnNames = Object.entries(metadata)
    .sort(([, left], [, right]) => left.index - right.index)
    .map(([name]) => name);
  return results.map(row => columnNames.map(name => row[name] ?? null));
}

function createDatabase(connection: SqliteConnection, clock: Clock): Database {
  const enqueue = createQueue(1);
  const db = drizzle(async (statement, parameters, method) => {
    const rows = convertRowsToArrays(await connection.execute(statement, parameters));
    // For `get`, Drizzle expects the first row itself, or undefined, although its type says array.
    return {rows: method === 'get' ? (rows[0] as SqlValue[]) : rows};
  });

  function createSession(): Session {
    const now = clock.getNow();
    return {db, connection, now: now.toISOString(), today: getLocalDate(now)};
  }

  return {
    read: operation => enqueue(() => operation(createSession())),
    write: operation =>
      enqueue(() => {
        const session = createSession();
        return runInTransaction(connection, () =>
          trackChanges(connection, session.now, () => operation(session)),
        );
      }),
    close: () => enqueue(() => connection.close()),
  };
}

/** Opens and migrates the database at `path`. A file that fails to open is left as it is. */
export async function openDatabase(
  {sqlite, clock}: {sqlite: SqliteDriver; clock: Clock},
  path: string,
): Promise<Database> {
  const connection = await sqlite.open(path);
  try {
    await migrateDatabase(connection);
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA synchronous = FULL');
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA cache_size = -32000');
    // Android gives an app no default directory for SQLite's temporary files.
    await connection.execute('PRAGMA temp_store = MEMORY');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection, clock);
}
