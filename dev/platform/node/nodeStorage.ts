import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {BooksStorage} from '../../../src/database/booksDirectory';
import type {Clock} from '../../../src/platform/clock';
import {createNodeFileStore} from './nodeFileStore';
import {createNodeSqlite} from './nodeSqlite';

export interface NodeStorage extends BooksStorage {
  /** The directory on this computer that holds the FileStore. */
  rootDirectory: string;
}

export function createNodeStorage(rootDirectory: string, clock: Clock): NodeStorage {
  const files = createNodeFileStore(rootDirectory);
  return {rootDirectory, clock, files, sqlite: createNodeSqlite(rootDirectory)};
}

/** Creates storage in a new temporary directory, which is removed when the process exits. */
export function createTemporaryStorage(clock: Clock): NodeStorage {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'ledgerwren-'));
  process.once('exit', () => rmSync(rootDirectory, {recursive: true, force: true}));
  return createNodeStorage(rootDirectory, clock);
}
