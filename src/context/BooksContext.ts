import type {Books} from '../database/booksDirectory';
import type {Database} from '../database/database';
import {createRequiredContext} from './createRequiredContext';

export const [BooksContext, useBooks] = createRequiredContext<Books>('BooksContext');

/**
 * Closes the books, runs `switchBooks`, and opens whichever books are then current. All screens
 * are unmounted meanwhile. It rejects with the error of `switchBooks`.
 */
export type ReplaceBooks = (switchBooks: () => Promise<void>) => Promise<void>;

export const [ReplaceBooksContext, useReplaceBooks] =
  createRequiredContext<ReplaceBooks>('ReplaceBooksContext');

export function useDatabase(): Database {
  return useBooks().database;
}
