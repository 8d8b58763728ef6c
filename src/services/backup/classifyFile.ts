import type {PickedFile} from '../../platform/documentPicker';
import type {FileStore} from '../../platform/files';
import {isBackupStart, isZipStart, readFileStart} from './readBackup';

/** JPEG, PNG, WebP and HEIC. */
const IMAGE_START = /^(\xff\xd8\xff|\x89PNG|RIFF....WEBP|....ftyp)/s;
/** Spreadsheets are ZIP files too; the statement importer explains what to export in their place. */
const SPREADSHEET_NAME = /\.(xlsx|ods|numbers)$/i;

/** Returns which flow a file from another app belongs to. */
export async function classifyFile(
  files: FileStore,
  file: PickedFile,
): Promise<'backup' | 'image' | 'statement'> {
  const fileStart = await readFileStart(files, file.path);
  if (isBackupStart(fileStart) || (isZipStart(fileStart) && !SPREADSHEET_NAME.test(file.name))) {
    return 'backup';
  }
  return IMAGE_START.test(fileStart) ? 'image' : 'statement';
}
