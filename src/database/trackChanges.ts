import type {SqliteConnection} from '../platform/sqlite';

/** Runs `operation`, and notes `now` in `backup_state` when it makes the first change since a backup. */
export async function trackChanges<T>(
  connection: SqliteConnection,
  now: string,
  operation: () => Promise<T>,
): Promise<T> {
  const {results} = await connection.execute('select total_changes() as change_count');
  const result = await operation();
  await connection.execute(
    `insert into backup_state (id, first_change_at) select 1, ? where total_changes() > ?
      on conflict (id) do update set first_change_at = excluded.first_change_at
      where first_change_at is null and recorded_at is not excluded.first_change_at`,
    [now, results[0]?.change_count ?? 0],
  );
  return result;
}
