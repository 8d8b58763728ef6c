import {PropsWithChildren, ReactNode, useCallback, useEffect, useState} from 'react';
import {LaunchView} from '../components/LaunchView';
import {OpenErrorView} from '../components/OpenErrorView';
import {Books, openCurrentBooks} from '../database/booksDirectory';
import {removeTemporaryFiles} from '../services/backup/temporaryFiles';
import {BooksContext, ReplaceBooksContext} from './BooksContext';
import {usePlatform} from './PlatformContext';

type BooksState =
  {status: 'opening'} | {status: 'open'; books: Books} | {status: 'failed'; error: unknown};

/** Opens the current books and provides them. Books that fail to open are never recreated. */
export function BooksProvider({children}: PropsWithChildren): ReactNode {
  const platform = usePlatform();
  const [state, setState] = useState<BooksState>({status: 'opening'});

  const openBooks = useCallback(async () => {
    setState({status: 'opening'});
    try {
      await removeTemporaryFiles(platform.files);
      setState({status: 'open', books: await openCurrentBooks(platform)});
    } catch (error) {
      setState({status: 'failed', error});
    }
  }, [platform]);

  const replaceBooks = useCallback(
    async (switchBooks: () => Promise<void>) => {
      setState({status: 'opening'});
      try {
        if (state.status === 'open') {
          await state.books.database.close();
        }
        await switchBooks();
      } finally {
        await openBooks();
      }
    },
    [state, openBooks],
  );

  useEffect(() => {
    openBooks();
  }, [openBooks]);

  return (
    <ReplaceBooksContext value={replaceBooks}>
      {state.status === 'opening' && <LaunchView />}
      {state.status === 'failed' && <OpenErrorView error={state.error} onRetry={openBooks} />}
      {state.status === 'open' && <BooksContext value={state.books}>{children}</BooksContext>}
    </ReplaceBooksContext>
  );
}
