// One set of books is a directory `books/<generation>` with its database and images. The highest
// generation is the current one, so a single rename switches to restored books.
import type {Clock} from '../platform/clock';
import type {FileStore} from '../platform/files';
import type {SqliteDriver} from '../platform/sqlite';
import {Database, openDatabase} from './database';

export const BOOKS_ROOT = 'books';
export const DATABASE_FILE_NAME = 'books.sqlite';

export interface Books {
  database: Database;
  /** The FileStore path that `receipts.imagePath` and `business.logoPath` are relative to. */
  directory: string;
}

export interface BooksStorage {
  files: FileStore;
  sqlite: SqliteDriver;
  clock: Clock;
}

export function getGenerationDirectory(generation: number): string {
  return `${BOOKS_ROOT}/${generation}`;
}

/** Returns the generations on this device, newest first. */
export async function listGenerations(files: FileStore): Promise<number[]> {
  const names = await files.listDirectory(BOOKS_ROOT);
  return names
    .filter(name => /^\d+$/.test(name))
    .map(Number)
    .sort((left, right) => right - left);
}

/** Opens the books in `directory`, which are empty when it is new. */
export async function openBooksAt(storage: BooksStorage, directory: string): Promise<Books> {
  await storage.files.makeDirectory(directory);
  return {database: await openDatabase(storage, `${directory}/${DATABASE_FILE_NAME}`), directory};
}

/** Opens the books in `directory` for the duration of `operation`. */
export async function withBooksAt<T>(
  storage: BooksStorage,
  directory: string,
  operation: (books: Books) => Promise<T>,
): Promise<T> {
  const books = await openBooksAt(storage, directory);
  return operation(books).finally(books.database.close);
}

export async function openCurrentBooks(storage: BooksStorage): Promise<Books> {
  const [generation = 1] = await listGenerations(storage.files);
  return openBooksAt(storage, getGenerationDirectory(generation));
}
