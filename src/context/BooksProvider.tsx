import {PropsWithChildren, ReactNode, useCallback, useEffect, useRef, useState} from 'react';
import {LaunchView} from '../components/LaunchView';
import {OpenErrorView} from '../components/OpenErrorView';
import {Books, BooksStorage, openCurrentBooks} from '../database/booksDirectory';
import {removeTemporaryFiles} from '../services/backup/temporaryFiles';
import {BooksContext, ReplaceBooksContext} from './BooksContext';
import {usePlatform} from './PlatformContext';

type BooksState =
  {status: 'opening'} | {status: 'open'; books: Books} | {status: 'failed'; error: unknown};

/**
 * Settles once an unmounted provider has closed its books. Android mounts the app again in the same
 * runtime when it recreates the activity, and the phone's SQLite opens a file only once at a time.
 */
let unmountCleanup: Promise<unknown> = Promise.resolve();

async function prepareBooks(storage: BooksStorage): Promise<Books> {
  await unmountCleanup;
  await removeTemporaryFiles(storage.files);
  return openCurrentBooks(storage);
}

/** Opens the current books and provides them. Books that fail to open are never recreated. */
export function BooksProvider({children}: PropsWithChildren): ReactNode {
  const platform = usePlatform();
  const [state, setState] = useState<BooksState>({status: 'opening'});
  const booksToClose = useRef<Promise<Books> | null>(null);

  const openBooks = useCallback(async () => {
    setState({status: 'opening'});
    booksToClose.current = prepareBooks(platform);
    try {
      setState({status: 'open', books: await booksToClose.current});
    } catch (error) {
      booksToClose.current = null;
      setState({status: 'failed', error});
    }
  }, [platform]);

  const closeBooks = useCallback(async () => {
    const books = booksToClose.current;
    booksToClose.current = null;
    await (await books)?.database.close();
  }, []);

  const replaceBooks = useCallback(
    async (switchBooks: () => Promise<void>) => {
      setState({status: 'opening'});
      try {
        await closeBooks();
        await switchBooks();
      } finally {
        await openBooks();
      }
    },
    [closeBooks, openBooks],
  );

  useEffect(() => {
    openBooks();
    return () => {
      unmountCleanup = Promise.allSettled([closeBooks()]);
    };
  }, [openBooks, closeBooks]);

  return (
    <ReplaceBooksContext value={replaceBooks}>
      {state.status === 'opening' && <LaunchView />}
      {state.status === 'failed' && <OpenErrorView error={state.error} onRetry={openBooks} />}
      {state.status === 'open' && <BooksContext value={state.books}>{children}</BooksContext>}
    </ReplaceBooksContext>
  );
}
