import {SCHEMA_VERSION} from '../../database/migrate';
import type {ByteRange, FileStore} from '../../platform/files';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {
  BLANK_CHECKSUM,
  BackupHeader,
  BackupRecord,
  FORMAT_NAME,
  HEADER_PREFIX,
  HEADER_SCHEMA,
  InvalidBackupError,
  LAST_LINE,
  RECORD_SCHEMA,
} from './backupFormat';

const CHUNK_SIZE = 512 * 1024;
const HEADER_SIZE = 512;

/** Reads bytes as characters, which is exact for a backup because it is ASCII. */
async function readAscii(files: FileStore, path: string, range: ByteRange): Promise<string> {
  return atob(await files.readBase64(path, range));
}

export function readFileStart(files: FileStore, path: string): Promise<string> {
  return readAscii(files, path, {offset: 0, length: HEADER_SIZE});
}

export function isBackupStart(fileStart: string): boolean {
  return fileStart.includes(`"${FORMAT_NAME}"`);
}

export function isZipStart(fileStart: string): boolean {
  return fileStart.startsWith('PK\x03\x04');
}

function parseHeader(fileStart: string): BackupHeader {
  const [firstLine] = fileStart.split('\n');
  try {
    return HEADER_SCHEMA.parse(JSON.parse(firstLine + LAST_LINE));
  } catch (error) {
    throw new InvalidBackupError('edited', 'the first line is not a header', {cause: error});
  }
}

/** Hashes the file with its checksum blanked. The file is the app's own temporary copy. */
async function calculateChecksum(
  files: FileStore,
  path: string,
  checksum: string,
): Promise<string> {
  await files.overwrite(path, HEADER_PREFIX.length, BLANK_CHECKSUM);
  const hash = await files.hashFile(path);
  await files.overwrite(path, HEADER_PREFIX.length, checksum);
  return hash;
}

/** Checks the format, the completeness, the version and the checksum, and returns the header. */
export async function verifyBackup(files: FileStore, path: string): Promise<BackupHeader> {
  const fileStart = await readFileStart(files, path);
  if (!isBackupStart(fileStart)) {
    throw new InvalidBackupError('foreign', `the file does not start with format ${FORMAT_NAME}`);
  }
  if (!fileStart.startsWith(HEADER_PREFIX)) {
    throw new InvalidBackupError('edited', 'the header was reformatted');
  }
  const endOffset = Math.max(0, (await files.getSize(path)) - HEADER_SIZE);
  const fileEnd = await readAscii(files, path, {offset: endOffset, length: HEADER_SIZE});
  if (!fileEnd.trimEnd().endsWith(`\n${LAST_LINE}`)) {
    throw new InvalidBackupError('truncated', 'the last line is missing');
  }
  const header = parseHeader(fileStart);
  if (header.schemaVersion > SCHEMA_VERSION) {
    throw new InvalidBackupError(
      'newer',
      `schemaVersion ${header.schemaVersion} exceeds ${SCHEMA_VERSION}`,
    );
  }
  if ((await calculateChecksum(files, path, header.checksum)) !== header.checksum) {
    throw new InvalidBackupError('edited', 'the checksum does not match');
  }
  return header;
}

function parseRecord(line: string): BackupRecord {
  try {
    return RECORD_SCHEMA.parse(JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line));
  } catch (error) {
    throw new InvalidBackupError('damaged', 'a line is not a record', {cause: error});
  }
}

/** Passes each record of a verified backup to `handleRecord`, holding one at a time in memory. */
export async function readRecords(
  files: FileStore,
  path: string,
  handleRecord: (record: BackupRecord) => Promise<void>,
  options: ProgressOptions,
): Promise<void> {
  const size = await files.getSize(path);
  let partialLine = '';
  for (let offset = 0; offset < size; offset += CHUNK_SIZE) {
    const lines = (await readAscii(files, path, {offset, length: CHUNK_SIZE})).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      if (line !== LAST_LINE && !line.startsWith(HEADER_PREFIX)) {
        await handleRecord(parseRecord(line));
      }
    }
    await reportProgress(options, offset / size);
  }
}
