import type {SqliteConnection} from '../../platform/sqlite';

/** A restore derives the postings again, and the backup state belongs to this phone. */
const EXCLUDED_TABLES = ['postings', 'backup_state'];

export interface BackupTable {
  name: string;
  columns: {name: string; isReal: boolean}[];
}

/** Reads the tables of a backup from the database's own schema, so that none can be forgotten. */
export async function listBackupTables(connection: SqliteConnection): Promise<BackupTable[]> {
  // sqlite_sequence comes last, because inserting into the other tables changes it.
  const {results} = await connection.execute(`select tables.name as name, (
      select json_group_array(json_object('name', name, 'isReal', json(iif(type = 'REAL', 'true', 'false'))))
      from pragma_table_info(tables.name)) as columns
    from sqlite_master as tables
    where tables.type = 'table' and (tables.name not like 'sqlite%' or tables.name = 'sqlite_sequence')
    order by tables.name = 'sqlite_sequence', tables.name`);
  return results
    .map(row => ({name: String(row.name), columns: JSON.parse(String(row.columns))}))
    .filter(table => !EXCLUDED_TABLES.includes(table.name));
}
