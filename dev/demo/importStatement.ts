import type {Database} from '../../src/database/database';
import type {DateOrder} from '../../src/platform/locale';
import {ImportResult, commitImport} from '../../src/services/imports/commitImport';
import {
  PreparedImport,
  listAccountLabels,
  prepareImport,
} from '../../src/services/imports/prepareImport';
import {DEFAULT_CHOICES} from '../../src/services/imports/preview';
import {readStatementSource} from '../../src/services/imports/readStatement';
import type {ProgressOptions} from '../../src/utils/progress';

export interface StatementFile {
  content: Uint8Array | string;
  /** Receives all of the file's accounts. */
  accountId: number;
  fileName?: string;
  localeDateOrder?: DateOrder;
}

/** Returns the preview as it first appears, with the preselected answer to each question. */
export async function previewStatement(
  database: Database,
  {content, accountId, localeDateOrder = 'DMY'}: StatementFile,
  options: ProgressOptions = {},
): Promise<PreparedImport> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const source = await readStatementSource(bytes, options);
  const accountIds = listAccountLabels(source).map(() => accountId);
  return prepareImport(database, {source, accountIds, localeDateOrder}, options);
}

/** Imports a file as a user does who changes nothing in the preview. */
export async function importStatement(
  database: Database,
  file: StatementFile,
  options: ProgressOptions = {},
): Promise<ImportResult> {
  const {preview} = await previewStatement(database, file, options);
  const fileName = file.fileName ?? `statement.${preview.format}`;
  return commitImport(database, {fileName, preview, choices: DEFAULT_CHOICES}, options);
}
