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
): Promise<PreparedImport> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const source = await readStatementSource(bytes);
  const accountIds = listAccountLabels(source).map(() => accountId);
  return prepareImport(database, {source, accountIds, localeDateOrder});
}

/** Imports a file as a user does who changes nothing in the preview. */
export async function importStatement(
  database: Database,
  file: StatementFile,
): Promise<ImportResult> {
  const {preview} = await previewStatement(database, file);
  const fileName = file.fileName ?? `statement.${preview.format}`;
  return commitImport(database, {fileName, preview, choices: DEFAULT_CHOICES});
}
