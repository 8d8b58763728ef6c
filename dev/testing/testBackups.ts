import {createHash} from 'node:crypto';
import {Books, BooksStorage, openCurrentBooks} from '../../src/database/booksDirectory';
import {BLANK_CHECKSUM} from '../../src/services/backup/backupFormat';
import {ExportKind, exportBooks} from '../../src/services/backup/exportBooks';
import {stageRestore} from '../../src/services/backup/stageRestore';
import {activateStagedBooks} from '../../src/services/backup/switchBooks';
import {createBackupDevice} from '../platform/node/nodeBackupDevice';

export async function exportBytes(
  books: Books & BooksStorage,
  kind: ExportKind = 'backup',
): Promise<Buffer> {
  const {path} = await exportBooks(createBackupDevice(books), books, kind);
  return Buffer.from(await books.files.readBytes(path));
}

/** Stages `content` as a picked file. */
export async function stageContent(
  storage: BooksStorage,
  content: string | Uint8Array,
): ReturnType<typeof stageRestore> {
  const file = {name: 'backup', path: 'cache/picked/backup', size: content.length};
  await storage.files.write(file.path, content);
  return stageRestore(createBackupDevice(storage), file);
}

/** Restores `content` over `books`, which it closes, and returns the restored books. */
export async function restoreContent<T extends Books & BooksStorage>(
  books: T,
  content: string | Uint8Array,
): Promise<T> {
  await stageContent(books, content);
  await books.database.close();
  await activateStagedBooks(books);
  return {...books, ...(await openCurrentBooks(books))};
}

/** Returns every row of every table and the hash of every image, apart from the backup state. */
export function dumpBooks({
  database,
  directory,
  files,
}: Books & BooksStorage): Promise<Record<string, string[]>> {
  return database.read(async ({connection}) => {
    const dump: Record<string, string[]> = {};
    const tables = await connection.execute(
      `select name from sqlite_master where type = 'table' and name <> 'backup_state'`,
    );
    for (const {name} of tables.results) {
      const {results} = await connection.execute(`select * from "${name}"`);
      // A rebuild numbers the postings anew.
      dump[String(name)] = results
        .map(row => JSON.stringify(name === 'postings' ? {...row, id: 0} : row))
        .sort();
    }
    const images = await connection.execute('select image_path from receipts order by id');
    dump.images = await Promise.all(
      images.results.map(row => files.hashFile(`${directory}/${row.image_path}`)),
    );
    return dump;
  });
}

/** Gives an edited backup a valid checksum, so that a test reaches the checks behind it. */
export function replaceChecksum(text: string): string {
  const blankText = text.replace(/[0-9a-f]{64}/, BLANK_CHECKSUM);
  return blankText.replace(BLANK_CHECKSUM, createHash('sha256').update(blankText).digest('hex'));
}
