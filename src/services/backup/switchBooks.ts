// Changes which books are current. The current books must be closed, apart from in `findReplacedBooks`.
import {
  BOOKS_ROOT,
  BooksStorage,
  getGenerationDirectory,
  listGenerations,
  withBooksAt,
} from '../../database/booksDirectory';
import {CACHE_DIRECTORY} from '../../platform/files';
import type {KeyStore} from '../../platform/aiCapabilities';
import {requireValue} from '../../utils/collections';
import {clearProviderKey} from '../ai/providerKey';
import {advanceNumbering, getNumberingState} from '../invoices/numbering';
import {BooksSummary, summariseBooks} from './booksSummary';
import {DELETED_DIRECTORY, STAGING_DIRECTORY, removeTemporaryFiles} from './temporaryFiles';

/** The current books, and the ones that they replaced. */
const RETAINED_GENERATION_COUNT = 2;

/** Makes the books in `directory` current with one rename. They reissue no number of the replaced books. */
async function activateBooks(storage: BooksStorage, directory: string): Promise<void> {
  const {files} = storage;
  const currentGeneration = requireValue(
    (await listGenerations(files))[0],
    'The current generation',
  );
  const numbering = await withBooksAt(
    storage,
    getGenerationDirectory(currentGeneration),
    ({database}) => database.read(getNumberingState),
  );
  await withBooksAt(storage, directory, ({database}) =>
    database.write(async session => {
      // Advancing counts as a change that no backup contains, so it is skipped when it has no effect.
      const ownNumbering = await getNumberingState(session);
      await advanceNumbering(
        session,
        numbering.filter(
          ({prefix, lastNo}) =>
            !ownNumbering.some(own => own.prefix === prefix && own.lastNo >= lastNo),
        ),
      );
    }),
  );
  await files.move(directory, getGenerationDirectory(currentGeneration + 1));

  // The switch is complete, so a failure to free space must not be reported as a failed restore.
  const oldGenerations = (await listGenerations(files)).slice(RETAINED_GENERATION_COUNT);
  await Promise.allSettled(
    oldGenerations.map(generation => files.remove(getGenerationDirectory(generation))),
  );
}

/** Switches to the books that `stageRestore` built. */
export async function activateStagedBooks(storage: BooksStorage): Promise<void> {
  if ((await storage.files.listDirectory(STAGING_DIRECTORY)).length === 0) {
    throw new Error(`${STAGING_DIRECTORY} holds no staged books`);
  }
  await activateBooks(storage, STAGING_DIRECTORY);
}

async function findReplacedDirectory({files}: BooksStorage): Promise<string | null> {
  const [, generation] = await listGenerations(files);
  return generation === undefined ? null : getGenerationDirectory(generation);
}

/** Summarises the books that the last restore replaced, or returns null when there are none. */
export async function findReplacedBooks(storage: BooksStorage): Promise<BooksSummary | null> {
  const directory = await findReplacedDirectory(storage);
  return directory === null
    ? null
    : withBooksAt(storage, directory, ({database}) => database.read(summariseBooks));
}

/** Switches back to the replaced books, and retains the current ones in their place. */
export async function undoRestore(storage: BooksStorage): Promise<void> {
  await activateBooks(
    storage,
    requireValue(await findReplacedDirectory(storage), 'The replaced generation'),
  );
}

/** Deletes all generations of the books with their images, every cached file, and the provider key. */
export async function deleteAllData({
  files,
  keyStore,
}: BooksStorage & {keyStore: KeyStore}): Promise<void> {
  await clearProviderKey(keyStore);
  await files.remove(CACHE_DIRECTORY);
  await files.remove(DELETED_DIRECTORY);
  // One rename deletes the books, so an interruption cannot leave a part of them to be opened.
  await files.move(BOOKS_ROOT, DELETED_DIRECTORY);
  await removeTemporaryFiles(files);
}
