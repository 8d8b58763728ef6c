// Reads and writes of many rows. Each statement passes its rows as one JSON string, which SQLite
// and the JavaScript engine convert natively; per-value binding and mapping are far slower.
import {Column, SQL, getTableColumns, getTableName, is, sql} from 'drizzle-orm';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';
import type {SQLiteColumn, SQLiteTable} from 'drizzle-orm/sqlite-core';
import type {SqliteConnection} from '../platform/sqlite';
import {splitIntoChunks} from '../utils/collections';
import type {Session} from './database';

const ROWS_PER_STATEMENT = 2000;

/** A row with every column, so that none relies on a default. SQLite assigns a missing id. */
export type BulkRow<Table extends SQLiteTable> = Omit<Table['$inferSelect'], 'id'> & {id?: number};

/** Returns the condition that `column` is one of `values`, however many they are. */
export function isInList(column: SQLiteColumn | SQL, values: Iterable<number | string>): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;
}

/** Selects `column` as `name`. Two selected columns of one name would collapse on the phone. */
export function aliasColumn<T extends SQLiteColumn>(
  column: T,
  name: string,
): SQL.Aliased<SelectResultFields<{value: T}>['value']> {
  return sql`${column}`.mapWith(column).as(name) as SQL.Aliased<
    SelectResultFields<{value: T}>['value']
  >;
}

interface InsertTarget {
  tableName: string;
  columns: {name: string; dataType?: string}[];
  conflictClause?: string;
}

/** Inserts `rows`, each an array in the order of `columns`, with one statement. */
export async function insertJsonRows(
  connection: SqliteConnection,
  {tableName, columns, conflictClause = ''}: InsertTarget,
  rows: unknown[],
): Promise<void> {
  const names = columns.map(column => `"${column.name}"`);
  const values = columns.map(
    (column, index) => `value ${column.dataType === 'json' ? '->' : '->>'} ${index}`,
  );
  // Without "materialized", json_each renders each row again for every column that reads it.
  // "where true" separates the SELECT from a following ON CONFLICT clause.
  const statement = `with source as materialized (select value from json_each(?))
    insert into "${tableName}" (${names.join(', ')})
    select ${values.join(', ')} from source where true ${conflictClause}`;
  await connection.execute(statement, [JSON.stringify(rows)]);
}

async function writeRows(
  session: Session,
  table: SQLiteTable,
  rows: readonly object[],
  conflictClause: string,
): Promise<void> {
  const columnsByKey = getTableColumns(table);
  const keys = Object.keys(columnsByKey);
  const target = {
    tableName: getTableName(table),
    columns: Object.values(columnsByKey),
    conflictClause,
  };
  for (const chunk of splitIntoChunks(rows as Record<string, unknown>[], ROWS_PER_STATEMENT)) {
    await insertJsonRows(
      session.connection,
      target,
      chunk.map(row => keys.map(key => row[key])),
    );
  }
}

export function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly BulkRow<Table>[],
): Promise<void> {
  return writeRows(session, table, rows, '');
}

/** Inserts `rows`, and overwrites those whose id already exists. */
export function upsertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const assignments = Object.values(getTableColumns(table))
    .filter(column => !column.primary)
    .map(({name}) => `"${name}" = excluded."${name}"`);
  return writeRows(
    session,
    table,
    rows,
    `on conflict (id) do update set ${assignments.join(', ')}`,
  );
}

function convertToJsonValue(field: SQLiteColumn | SQL): SQL {
  if (is(field, Column) && field.dataType === 'boolean') {
    return sql`json(case ${field} when 1 then 'true' when 0 then 'false' end)`;
  }
  return is(field, Column) && field.dataType === 'json' ? sql`json(${field})` : sql`${field}`;
}

/** Returns an SQL expression for a JSON object of `fields`. */
export function createJsonObject(fields: Record<string, SQLiteColumn | SQL>): SQL {
  const pairs = Object.entries(fields).map(
    ([key, field]) => sql`${sql.raw(`'${key}'`)}, ${convertToJsonValue(field)}`,
  );
  return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

/**
 * Runs `select <fields> from <source>`. `source` holds the table and any joins, conditions, grouping,
 * order and limit. A field of an outer join must be typed as `sql<T | null>`.
 */
export async function selectRows<Fields extends Record<string, SQLiteColumn | SQL>>(
  session: Session,
  fields: Fields,
  source: SQL,
): Promise<SelectResultFields<Fields>[]> {
  const [json] = await session.db.get<[string | null]>(
    sql`select group_concat(object) from (select ${createJsonObject(fields)} as object from ${source})`,
  );
  return JSON.parse(`[${json ?? ''}]`);
}

/** Returns the id that the next row of an AUTOINCREMENT table gets. No id is ever reused. */
export async function getNextId(session: Session, table: SQLiteTable): Promise<number> {
  const {results} = await session.connection.execute(
    'select seq from sqlite_sequence where name = ?',
    [getTableName(table)],
  );
  return Number(results[0]?.seq ?? 0) + 1;
}
