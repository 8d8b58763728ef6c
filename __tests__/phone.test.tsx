import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';
import {openRoute, pressButton, renderApp} from '../dev/testing/renderApp';
import {createTestBooks} from '../dev/testing/testBooks';
import {showErrorToast} from '../src/components/toast';

afterEach(() => jest.restoreAllMocks());

/** Returns a driver that, like the phone's, rejects a path that is already open. */
function createExclusiveSqlite(sqlite) {
  const openPaths = new Set();
  return {
    async open(path) {
      if (openPaths.has(path)) {
        throw new Error(`Database ${path} is already open`);
      }
      openPaths.add(path);
      const connection = await sqlite.open(path);
      return {...connection, close: () => connection.close().then(() => openPaths.delete(path))};
    },
  };
}

test('the books open again when the app is mounted again in the same runtime', async () => {
  const books = await createTestBooks();
  const sqlite = createExclusiveSqlite(books.sqlite);
  await renderApp(books, {sqlite});
  screen.unmount();

  await renderApp(books, {sqlite});

  expect(await screen.findByRole('tab', {name: 'Inbox'})).toBeOnTheScreen();
});

test('a double tap opens one sheet', async () => {
  await renderApp(await createTestBooks());
  const addButton = await screen.findByRole('button', {name: 'Add'});

  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(await screen.findAllByText('Add to your books')).toHaveLength(1);
});

test('Android’s back button cancels the operation behind a progress dialog', async () => {
  const books = await createTestBooks();
  let markBackPressed;
  const backPress = new Promise(resolve => (markBackPressed = resolve));
  const makeDirectory = async path => {
    await (path === 'working' ? backPress : undefined);
    await books.files.makeDirectory(path);
  };
  const platform = await renderApp(books, {files: {...books.files, makeDirectory}});
  await openRoute('ExportAndBackup');
  await screen.findByRole('button', {name: 'Back up now'});
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Back up now');
  await screen.findByText('Making your backup');

  const [, handleBackPress] = addListener.mock.lastCall;
  handleBackPress();
  markBackPressed();

  await waitFor(() => expect(screen.queryByText('Making your backup')).toBeNull());
  await screen.findByRole('button', {name: 'Back up now', busy: false});
  expect(platform.sharedFiles).toEqual([]);
});

test('a toast is announced to the screen reader', () => {
  showErrorToast('Couldn’t save.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Couldn’t save.');
});
