import type {PickedFile} from '../../platform/documentPicker';
import type {FileStore} from '../../platform/files';
import type {ProgressOptions} from '../../utils/progress';
import {StatementSource, readStatementSource} from './readStatement';
import {assertFileSize} from './statementErrors';

/** Tokenises a picked file, and deletes its copy from the cache. An oversized file is not read. */
export async function readPickedFile(
  files: FileStore,
  file: PickedFile,
  options: ProgressOptions,
): Promise<StatementSource> {
  try {
    assertFileSize(file.size);
    return await readStatementSource(await files.readBytes(file.path), options);
  } finally {
    await files.remove(file.path);
  }
}
