import {screen} from '@testing-library/react-native';
import {enterText, openRoute, pressButton, renderApp} from '../dev/testing/renderApp';
import {dumpBooks} from '../dev/testing/testBackups';
import {addTestTransaction, createTestBooks} from '../dev/testing/testBooks';
import {readAllTransactions} from '../dev/testing/testTransactions';

/** Longer than a page of the database, so that saving it needs a new one. */
const NOTE = 'Printer paper. '.repeat(400).trim();
const FULL_STORAGE_MESSAGE = /^Your phone’s storage is full\./;

/** Presses Save in the editor while SQLite may not grow the app's database. */
async function saveWithFullStorage() {
  const books = await createTestBooks();
  await addTestTransaction(books);
  const dumpBefore = await dumpBooks(books);
  const open = jest.fn(books.sqlite.open);
  await renderApp({...books, sqlite: {open}});
  const connection = await open.mock.results[0].value;
  // SQLite raises a limit below the current size to that size.
  await connection.execute('PRAGMA max_page_count = 1');

  await openRoute('TransactionEditor', {});
  await enterText('Amount', '64.10');
  await enterText('Payee', 'Ink Shop');
  await enterText('Note', NOTE);
  await pressButton('Save');
  await screen.findByText(FULL_STORAGE_MESSAGE);
  return {books, dumpBefore, connection};
}

test('says that storage is full, and leaves the books as they were', async () => {
  const {books, dumpBefore} = await saveWithFullStorage();

  expect(await dumpBooks(books)).toEqual(dumpBefore);
});

test('keeps what was typed, so that it saves once there is space', async () => {
  const {books, connection} = await saveWithFullStorage();
  await connection.execute('PRAGMA max_page_count = 100000');

  await pressButton('Save');

  expect(await readAllTransactions(books)).toMatchObject([{}, {amount: 6410, note: NOTE}]);
});
