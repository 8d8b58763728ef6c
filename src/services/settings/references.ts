import {getTableName, is, sql} from 'drizzle-orm';
import {SQLiteColumn, SQLiteTable, getTableConfig} from 'drizzle-orm/sqlite-core';
import type {Session} from '../../database/database';
import * as schema from '../../database/schema';

export class RowInUseError extends Error {
  constructor(table: SQLiteTable, id: number) {
    super(`Row ${id} of ${getTableName(table)} is in use and can only be archived`);
  }
}

/** Lists the foreign key columns that prevent the deletion of a row of `table`. */
export function listReferringColumns(table: SQLiteTable): SQLiteColumn[] {
  return Object.values<unknown>(schema)
    .filter(value => is(value, SQLiteTable))
    .flatMap(candidate => getTableConfig(candidate).foreignKeys)
    .filter(foreignKey => foreignKey.onDelete !== 'cascade' && foreignKey.onDelete !== 'set null')
    .map(foreignKey => foreignKey.reference())
    .filter(reference => reference.foreignTable === table)
    .flatMap(reference => reference.columns);
}

/** Returns whether one of `columns` holds `id` in any row. */
export async function isIdInColumns(
  session: Session,
  columns: SQLiteColumn[],
  id: number,
): Promise<boolean> {
  const conditions = columns.map(
    column => sql`exists (select 1 from ${column.table} where ${column} = ${id})`,
  );
  const [isPresent] = await session.db.get<[number]>(
    sql`select ${sql.join([sql`false`, ...conditions], sql` or `)}`,
  );
  return isPresent === 1;
}

export function isRowInUse(session: Session, table: SQLiteTable, id: number): Promise<boolean> {
  return isIdInColumns(session, listReferringColumns(table), id);
}
