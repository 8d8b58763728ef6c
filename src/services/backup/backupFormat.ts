// A backup is one JSON document in ASCII, with its header on the first line and one record on each
// further line, so that it is written and read as a stream. docs/backup.md describes it.
import {z} from 'zod';

export const FORMAT_NAME = 'ledgerwren-backup';
export const BACKUP_FILE_NAME = 'backup.json';

/** The checksum follows this text. It is the SHA-256 of the file with BLANK_CHECKSUM in its place. */
export const HEADER_PREFIX = `{"format":"${FORMAT_NAME}","checksum":"`;
export const BLANK_CHECKSUM = '0'.repeat(64);
export const LAST_LINE = ']}';

export type BackupProblem =
  'foreign' | 'truncated' | 'edited' | 'newer' | 'damaged' | 'missingFiles' | 'tooLarge';

export class InvalidBackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    detail: string,
    options?: ErrorOptions,
  ) {
    super(`The backup is invalid (${problem}): ${detail}`, options);
  }
}

/** A relative path that cannot leave its directory. */
export const SAFE_PATH = z
  .string()
  .refine(path => path.split('/').every(segment => /^[^.\\:\0][^\\:\0]*$/.test(segment)));

export const HEADER_SCHEMA = z.object({
  checksum: z.string(),
  schemaVersion: z.int().positive(),
  createdAt: z.iso.datetime(),
});

export const RECORD_SCHEMA = z.union([
  z.object({
    table: z.string(),
    columns: z.array(z.string()),
    rows: z.custom<unknown[]>(Array.isArray),
  }),
  z.object({file: SAFE_PATH, base64: z.string()}),
  // In a ZIP, a file's content is an entry of the archive.
  z.object({file: SAFE_PATH, entry: SAFE_PATH, sha256: z.string()}),
]);

export type BackupHeader = z.infer<typeof HEADER_SCHEMA>;
export type BackupRecord = z.infer<typeof RECORD_SCHEMA>;
