import type {SqliteConnection} from '../platform/sqlite';

/** Runs `operation` between BEGIN and COMMIT, and rolls back when either of them throws. */
export async function runInTransaction<T>(
  connection: SqliteConnection,
  operation: () => Promise<T>,
): Promise<T> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk; ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
