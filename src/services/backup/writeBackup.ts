import type {Session} from '../../database/database';
import {SCHEMA_VERSION} from '../../database/migrate';
import type {FileStore} from '../../platform/files';
import {ProgressOptions, createPhaseOptions, reportProgress} from '../../utils/progress';
import {BLANK_CHECKSUM, BackupRecord, HEADER_PREFIX, LAST_LINE} from './backupFormat';
import {BackupTable, listBackupTables} from './backupTables';
import {StoredFile, listStoredFiles} from './storedFiles';

const ROWS_PER_RECORD = 1000;
const NON_ASCII = /[\u0080-\uffff]/g;

export interface BackupOptions extends ProgressOptions {
  /** Refers to each image by its name in a ZIP, in place of embedding it. */
  isInArchive?: boolean;
}

type AppendRecord = (json: string) => Promise<void>;

function escapeNonAscii(json: string): string {
  return json.replace(
    NON_ASCII,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Appends the table's rows, which SQLite renders as JSON. An empty table gets one empty record. */
async function appendTable(
  {connection}: Session,
  {name, columns}: BackupTable,
  appendRecord: AppendRecord,
  onChunk: () => Promise<void>,
): Promise<void> {
  // json_array rounds a REAL to 15 digits, and quote does not.
  const values = columns.map(column =>
    column.isReal ? `json(nullif(quote("${column.name}"), 'NULL'))` : `"${column.name}"`,
  );
  const statement = `select json_group_array(json_array(${values.join(', ')})) as json,
      count(*) as row_count, max(row_key) as last_key
    from (select rowid as row_key, * from "${name}" where rowid > ? order by rowid limit ${ROWS_PER_RECORD})`;
  const prefix = `{"table":"${name}","columns":${JSON.stringify(columns.map(column => column.name))}`;
  let lastKey = -1;
  let rowCount = ROWS_PER_RECORD;
  while (rowCount === ROWS_PER_RECORD) {
    const [chunk] = (await connection.execute(statement, [lastKey])).results;
    await appendRecord(`${prefix},"rows":${escapeNonAscii(String(chunk?.json))}}`);
    await onChunk();
    lastKey = Number(chunk?.last_key);
    rowCount = Number(chunk?.row_count);
  }
}

async function formatFileRecord(
  files: FileStore,
  directory: string,
  {path, entryName}: StoredFile,
  isInArchive?: boolean,
): Promise<string> {
  const sourcePath = `${directory}/${path}`;
  if (isInArchive) {
    const record: BackupRecord = {
      file: path,
      entry: entryName,
      sha256: await files.hashFile(sourcePath),
    };
    return escapeNonAscii(JSON.stringify(record));
  }
  return `{"file":${escapeNonAscii(JSON.stringify(path))},"base64":"${await files.readBase64(sourcePath)}"}`;
}

/** Lists the stored files that exist. A missing image must not prevent a backup of the rest. */
export async function listExistingFiles(
  session: Session,
  files: FileStore,
  directory: string,
): Promise<StoredFile[]> {
  const storedFiles = await listStoredFiles(session);
  const flags = await Promise.all(
    storedFiles.map(file => files.exists(`${directory}/${file.path}`)),
  );
  return storedFiles.filter((_, index) => flags[index]);
}

/** Writes the books of `session`, whose images are in `directory`, as a JSON backup at `path`. */
export async function writeBackup(
  session: Session,
  {files, directory}: {files: FileStore; directory: string},
  path: string,
  options: BackupOptions = {},
): Promise<void> {
  let separator = '\n';
  async function appendRecord(json: string): Promise<void> {
    await files.append(path, separator + json);
    separator = ',\n';
  }

  const header = `","schemaVersion":${SCHEMA_VERSION},"createdAt":"${session.now}","records":[`;
  await files.write(path, HEADER_PREFIX + BLANK_CHECKSUM + header);

  const tables = await listBackupTables(session.connection);
  const storedFiles = await listExistingFiles(session, files, directory);
  const tableShare = tables.length / (tables.length + storedFiles.length);
  const tableProgress = createPhaseOptions(options, 0, tableShare);
  for (const [index, table] of tables.entries()) {
    await appendTable(session, table, appendRecord, () =>
      reportProgress(tableProgress, index / tables.length),
    );
  }
  const fileProgress = createPhaseOptions(options, tableShare, 1);
  for (const [index, file] of storedFiles.entries()) {
    await appendRecord(await formatFileRecord(files, directory, file, options.isInArchive));
    await reportProgress(fileProgress, index / storedFiles.length);
  }

  await files.append(path, `\n${LAST_LINE}\n`);
  await files.overwrite(path, HEADER_PREFIX.length, await files.hashFile(path));
}
