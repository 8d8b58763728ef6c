import type {BooksStorage} from '../../../src/database/booksDirectory';
import type {ExportDevice} from '../../../src/services/backup/exportBooks';
import type {RestoreDevice} from '../../../src/services/backup/stageRestore';
import {createJsZipExtractor} from '../jsZipExtractor';

/** Adds what exporting and restoring need to `storage`. A "PDF" holds its HTML. */
export function createBackupDevice({
  files,
  sqlite,
  clock,
}: BooksStorage): ExportDevice & RestoreDevice {
  return {
    files,
    sqlite,
    clock,
    locale: {languageTag: 'en-GB'},
    pdf: {renderPdf: (html, _paperSize, path) => files.write(path, html)},
    zipExtractor: createJsZipExtractor(files),
  };
}
