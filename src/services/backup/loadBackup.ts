// Builds a database and its images from the records of a backup.
import {BooksStorage, DATABASE_FILE_NAME} from '../../database/booksDirectory';
import {insertJsonRows} from '../../database/bulk';
import {migrateDatabase} from '../../database/migrate';
import {runInTransaction} from '../../database/runInTransaction';
import type {FileStore} from '../../platform/files';
import type {SqliteConnection} from '../../platform/sqlite';
import type {ProgressOptions} from '../../utils/progress';
import {BackupHeader, BackupRecord, InvalidBackupError} from './backupFormat';
import {BackupTable, listBackupTables} from './backupTables';
import {readRecords} from './readBackup';

export interface BackupSource {
  path: string;
  header: BackupHeader;
  /** The directory into which a ZIP was extracted; null for a JSON file. */
  archiveDirectory: string | null;
}

type TableRecord = Extract<BackupRecord, {table: string}>;
type FileRecord = Exclude<BackupRecord, TableRecord>;

async function loadRows(
  connection: SqliteConnection,
  tables: BackupTable[],
  {table, columns, rows}: TableRecord,
): Promise<void> {
  // Names reach the SQL only when they equal those of the schema.
  const expectedColumns = tables.find(({name}) => name === table)?.columns.map(({name}) => name);
  if (JSON.stringify(columns) !== JSON.stringify(expectedColumns)) {
    throw new InvalidBackupError('damaged', `table ${table} does not match the schema`);
  }
  if (table === 'sqlite_sequence') {
    await connection.execute('delete from sqlite_sequence');
  }
  await insertJsonRows(
    connection,
    {tableName: table, columns: columns.map(name => ({name}))},
    rows,
  );
}

async function loadFile(
  files: FileStore,
  {archiveDirectory}: BackupSource,
  record: FileRecord,
  directory: string,
): Promise<void> {
  if (record.file.toLowerCase().startsWith(DATABASE_FILE_NAME)) {
    throw new InvalidBackupError('damaged', `file ${record.file} would replace the database`);
  }
  const path = `${directory}/${record.file}`;
  if ('base64' in record) {
    return files.writeBase64(path, record.base64);
  }
  const entryPath = `${archiveDirectory}/${record.entry}`;
  if (archiveDirectory === null || !(await files.exists(entryPath))) {
    throw new InvalidBackupError('missingFiles', `entry ${record.entry} is missing`);
  }
  if ((await files.hashFile(entryPath)) !== record.sha256) {
    throw new InvalidBackupError('edited', `entry ${record.entry} does not match its checksum`);
  }
  await files.move(entryPath, path);
}

/** Creates books of the backup's own schema version in `directory`, and checks their references. */
export async function loadBackup(
  {files, sqlite}: BooksStorage,
  source: BackupSource,
  directory: string,
  options: ProgressOptions,
): Promise<void> {
  await files.makeDirectory(directory);
  const connection = await sqlite.open(`${directory}/${DATABASE_FILE_NAME}`);
  try {
    // Migration leaves foreign keys off, so the tables can be loaded in any order.
    await migrateDatabase(connection, source.header.schemaVersion);
    const tables = await listBackupTables(connection);
    const missingTables = new Set(tables.map(table => table.name));

    async function loadRecord(record: BackupRecord): Promise<void> {
      if ('table' in record) {
        missingTables.delete(record.table);
        await loadRows(connection, tables, record);
      } else {
        await loadFile(files, source, record, directory);
      }
    }

    await runInTransaction(connection, () => readRecords(files, source.path, loadRecord, options));
    if (missingTables.size > 0) {
      throw new InvalidBackupError(
        'damaged',
        `tables ${[...missingTables].join(', ')} are missing`,
      );
    }
    const [violation] = (
      await connection.execute('select "table" from pragma_foreign_key_check limit 1')
    ).results;
    if (violation) {
      throw new InvalidBackupError('damaged', `table ${violation.table} refers to a missing row`);
    }
  } finally {
    await connection.close();
  }
}
