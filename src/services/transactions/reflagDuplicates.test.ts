import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {addTestBankLine} from '../../../dev/testing/testTransactions';
import {loadInbox} from '../inbox/loadInbox';
import {mergeDuplicates} from '../inbox/resolveDuplicate';
import {deleteTransactions} from './bulkActions';
import {undoChange} from './undoChange';

/** Enters one purchase three times. The third entry is nearest in date to the second. */
async function createTriplicate() {
  const books = await createTestBooks();
  await addTestBankLine(books);
  await addTestTransaction(books, {date: '2027-03-13'});
  await addTestTransaction(books, {date: '2027-03-13'});
  return books.database;
}

async function listPairs(database) {
  const {items} = await database.read(loadInbox);
  return items.filter(item => item.kind === 'duplicate').map(item => item.ids);
}

test('flags the third entry of a purchase after the first two are merged', async () => {
  const database = await createTriplicate();

  await mergeDuplicates(database, [1, 2]);

  expect(await listPairs(database)).toEqual([[1, 3]]);
});

test('flags the third entry of a purchase after the second is deleted', async () => {
  const database = await createTriplicate();

  await deleteTransactions(database, [2]);

  expect(await listPairs(database)).toEqual([[1, 3]]);
});

test('restores the earlier pairs when the merge is undone', async () => {
  const database = await createTriplicate();
  const expectedPairs = await listPairs(database);

  await undoChange(database, await mergeDuplicates(database, [1, 2]));

  expect(await listPairs(database)).toEqual(expectedPairs);
});
