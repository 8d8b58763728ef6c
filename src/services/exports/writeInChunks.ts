import {SQL, sql} from 'drizzle-orm';
import type {Session} from '../../database/database';
import type {FileStore} from '../../platform/files';
import {Formatter, createFormatter} from '../../utils/formatter';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import type {ReferenceData} from '../settings/referenceData';

const IDS_PER_CHUNK = 500;
const DEFAULT_LOCALE = 'en';

export interface ExportOptions extends ProgressOptions {
  /** The BCP 47 tag whose CSV notation is used. The default has commas and a decimal point. */
  locale?: string;
}

export interface ChunkedContent {
  header: string;
  /** Selects the `id` of every record, in the order of the file. */
  idQuery: SQL;
  /** Returns the text of the records `ids`. It is called for each chunk in turn. */
  formatChunk(ids: number[]): Promise<string>;
}

export function createExportFormatter(
  {business}: ReferenceData,
  locale = DEFAULT_LOCALE,
): Formatter {
  return createFormatter(locale, business.currency);
}

/**
 * Writes a text file while holding only the ids and one chunk of records in memory.
 * After a failure or a cancellation, no file remains at `path`.
 */
export async function writeInChunks(
  session: Session,
  files: FileStore,
  path: string,
  {header, idQuery, formatChunk}: ChunkedContent,
  options: ProgressOptions,
): Promise<void> {
  const [json] = await session.db.get<[string]>(sql`select json_group_array(id) from (${idQuery})`);
  const ids: number[] = JSON.parse(json);
  try {
    await files.write(path, header);
    for (let offset = 0; offset < ids.length; offset += IDS_PER_CHUNK) {
      await reportProgress(options, offset / ids.length);
      await files.append(path, await formatChunk(ids.slice(offset, offset + IDS_PER_CHUNK)));
    }
    await reportProgress(options, 1);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}
