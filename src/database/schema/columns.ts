import {SQL, sql} from 'drizzle-orm';
import {SQLiteColumn} from 'drizzle-orm/sqlite-core';

/** Returns the CHECK condition that `column` holds one of its enum values. */
export function isEnumValue(column: SQLiteColumn): SQL {
  const values = (column.enumValues ?? []).map(value => `'${value}'`);
  return sql`${column} in (${sql.raw(values.join(', '))})`;
}

/** Returns the CHECK condition that `column` holds a calendar date, YYYY-MM-DD. */
export function isCalendarDate(column: SQLiteColumn): SQL {
  return sql`${column} is date(${column})`;
}

/** Returns the CHECK condition that `column` holds a whole number. */
export function isInteger(column: SQLiteColumn): SQL {
  return sql`typeof(${column}) = 'integer'`;
}
