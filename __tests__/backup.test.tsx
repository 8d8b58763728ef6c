import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {VAT_REGISTERED_BUSINESS} from '../dev/demo/businessSetups';
import {openRoute, pressButton, renderApp, startApp} from '../dev/testing/renderApp';
import {generateBooks} from '../dev/testing/generateBooks';
import {dumpBooks, exportBytes} from '../dev/testing/testBackups';
import {createTestBooks, createTestStorage} from '../dev/testing/testBooks';
import {createTestPlatform} from '../dev/platform/test';
import {openCurrentBooks} from '../src/database/booksDirectory';
import {navigationRef} from '../src/navigation/navigationRef';

test('acceptance 10: backup, delete all data and restore give identical books', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  await generateBooks(books, 3, 2);
  const platform = await renderApp(books);
  await openRoute('ExportAndBackup');
  await pressButton('Back up now');
  await screen.findByText('Everything is backed up');
  const backup = await books.files.readBytes(platform.sharedFiles[0].path);
  const expected = await dumpBooks(books);
  await books.database.close();

  await openRoute('DeleteAllData');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await pressButton(/Restore/);
  await platform.setPickedFile('backup.json', backup);
  await pressButton('Choose a backup');
  await pressButton('Restore this backup');
  await screen.findByRole('tab', {name: /Inbox/});

  expect(await dumpBooks({...books, ...(await openCurrentBooks(books))})).toEqual(expected);
});

test('a truncated backup is refused with its cause', async () => {
  const books = await createTestBooks();
  const platform = await renderApp(books);
  await platform.setPickedFile('backup.json', (await exportBytes(books)).subarray(0, 900));

  await openRoute('Restore', {});
  await pressButton('Choose a backup');

  expect(await screen.findByText(/The file is incomplete/)).toBeOnTheScreen();
});

test('books that fail to open show an error, and stay as they are', async () => {
  const storage = createTestStorage();
  await storage.files.write('books/1/books.sqlite', 'This is not a database file.'.repeat(10));
  const expectedHash = await storage.files.hashFile('books/1/books.sqlite');

  startApp(storage);

  await screen.findByText('Couldn’t open your books');
  expect(await storage.files.hashFile('books/1/books.sqlite')).toBe(expectedHash);
});

describe('a file from another app', () => {
  test.each([
    ['march.csv', 'ImportStatement', () => 'Date,Description,Amount\n2027-03-01,Paper Co,-4.20\n'],
    ['photo', 'ReceiptCapture', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ['backup.json', 'Restore', books => exportBytes(books)],
  ])('named %s opens %s', async (name, routeName, createContent) => {
    const books = await createTestBooks();
    const platform = await renderApp(books);

    await platform.sendIncomingFile(name, await createContent(books));

    await waitFor(() =>
      expect(navigationRef.getRootState().routes.map(route => route.name)).toContain(routeName),
    );
  });
});

describe('the app lock', () => {
  async function renderLockedApp(authenticate) {
    const books = await createTestBooks();
    const {preferences, deviceAuthentication} = createTestPlatform(books);
    await preferences.setItem('appLock', 'on');
    await renderApp(books, {
      preferences,
      deviceAuthentication: {...deviceAuthentication, authenticate},
    });
    return books;
  }

  function changeAppState(state) {
    return act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    );
  }

  beforeEach(() => AppState.addEventListener.mockClear());

  test('hides the books while authentication fails', async () => {
    await renderLockedApp(async () => false);

    await pressButton('Unlock');

    expect(screen.queryByText('Harbour Electrical')).toBeNull();
  });

  test.each([
    ['locks again after a long absence', '2027-03-16', 1],
    ['stays open after a short absence', '2027-03-15', 0],
  ])('%s', async (_, returnDate, lockScreenCount) => {
    const {clock} = await renderLockedApp(
      jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false),
    );
    await screen.findByText('Harbour Electrical');

    await changeAppState('background');
    clock.setToday(returnDate);
    await changeAppState('active');

    expect(screen.queryAllByText('Your books are locked')).toHaveLength(lockScreenCount);
  });

  test('hides the content in the task switcher once it is turned on', async () => {
    const platform = await renderApp(await createTestBooks());
    const setContentHidden = jest.spyOn(platform.deviceAuthentication, 'setContentHidden');
    await openRoute('Settings');

    fireEvent.press(await screen.findByRole('switch', {name: 'App lock'}));

    await waitFor(() => expect(setContentHidden).toHaveBeenLastCalledWith(true));
  });
});
