import fc from 'fast-check';
import JSZip from 'jszip';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {generateBooks} from '../../../dev/testing/generateBooks';
import {
  dumpBooks,
  exportBytes,
  replaceChecksum,
  restoreContent,
  stageContent,
} from '../../../dev/testing/testBackups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument} from '../../../dev/testing/testInvoices';
import {addTestReceipt} from '../../../dev/testing/testReceipts';
import {openCurrentBooks} from '../../database/booksDirectory';
import {deleteAllData, findReplacedBooks, undoRestore} from './switchBooks';

const keyStore = {removeSecret: jest.fn()};

async function createSmallBooks() {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  await addTestTransaction(books, {payee: 'Brook Café 東京'});
  await addTestReceipt(books);
  return books;
}

async function reopenBooks(books) {
  return {...books, ...(await openCurrentBooks(books))};
}

async function deleteBooks(books) {
  await books.database.close();
  await deleteAllData({...books, keyStore});
  return reopenBooks(books);
}

function removeHeader(backup) {
  return backup.toString().replace(/.*/, '');
}

test('backup, delete, restore and backup again give identical content', async () => {
  const property = fc.asyncProperty(fc.nat(), fc.string({unit: 'grapheme'}), async (seed, note) => {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    await generateBooks(books, seed, 2);
    await addTestTransaction(books, {note});
    await addTestReceipt(books);
    const backup = await exportBytes(books);

    const restored = await restoreContent(await deleteBooks(books), backup);

    expect(removeHeader(await exportBytes(restored))).toBe(removeHeader(backup));
  });
  await fc.assert(property, {seed: 7, numRuns: 3});
});

test.each(['backup', 'archive'])(
  'restoring a %s gives the same rows, postings and images',
  async kind => {
    const books = await createSmallBooks();
    await generateBooks(books, 1, 3);

    const restored = await restoreContent(await createTestBooks(), await exportBytes(books, kind));

    expect(await dumpBooks(restored)).toEqual(await dumpBooks(books));
  },
);

describe('an invalid file', () => {
  let books;
  let backup;
  beforeAll(async () => {
    books = await createSmallBooks();
    backup = (await exportBytes(books)).toString();
  });

  test.each([
    ['an empty file', 'foreign', () => ''],
    ['another JSON file', 'foreign', () => '{"name": "other"}'],
    ['half a backup', 'truncated', text => text.slice(0, text.length / 2)],
    ['a changed amount', 'edited', text => text.replace('4250', '4251')],
    ['a reformatted backup', 'edited', text => JSON.stringify(JSON.parse(text), null, 2)],
    [
      'a newer version',
      'newer',
      text => text.replace(/"schemaVersion":\d+/, '"schemaVersion":999'),
    ],
    [
      'a missing table',
      'damaged',
      text => replaceChecksum(text.replace(/{"table":"rules".*\n/, '')),
    ],
    ['an unknown column', 'damaged', text => replaceChecksum(text.replace('"payee"', '"other"'))],
    [
      'a missing account',
      'damaged',
      text => replaceChecksum(text.replace('[[1,"Business account"', '[[9,"Business account"')),
    ],
    [
      'a file outside the books',
      'damaged',
      text => replaceChecksum(text.replace('"file":"', '"file":"../../')),
    ],
    [
      'an image path outside the books',
      'damaged',
      text => replaceChecksum(text.replace('[[1,"receipts/', '[[1,"../1/')),
    ],
  ])('such as %s is refused as %s', async (_, problem, edit) => {
    await expect(stageContent(books, edit(backup))).rejects.toMatchObject({problem});
  });

  test('such as half a ZIP is refused as truncated', async () => {
    const archive = await exportBytes(books, 'archive');

    await expect(stageContent(books, archive.subarray(0, 2000))).rejects.toMatchObject({
      problem: 'truncated',
    });
  });

  test('such as the JSON file from inside a ZIP is refused for its missing images', async () => {
    const archive = await JSZip.loadAsync(await exportBytes(books, 'archive'));

    const result = stageContent(books, await archive.file('backup.json').async('string'));

    await expect(result).rejects.toMatchObject({problem: 'missingFiles'});
  });
});

test('a restore never reissues a number of the replaced books', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  const backup = await exportBytes(books);
  await issueTestDocument(books);

  const restored = await restoreContent(books, backup);

  expect((await issueTestDocument(restored)).number).toBe('INV-0002');
});

test('undoing a restore brings back the replaced books', async () => {
  const books = await createSmallBooks();
  const expected = await dumpBooks(books);
  const restored = await restoreContent(books, await exportBytes(await createTestBooks()));

  await restored.database.close();
  await undoRestore(restored);

  expect(await dumpBooks(await reopenBooks(books))).toEqual(expected);
});

test('deleting all data also removes the books retained for undo', async () => {
  const books = await createSmallBooks();
  const restored = await restoreContent(books, await exportBytes(books));

  const emptyBooks = await deleteBooks(restored);

  expect(await findReplacedBooks(emptyBooks)).toBeNull();
});

test('deleting all data removes the provider key', async () => {
  keyStore.removeSecret.mockClear();

  await deleteBooks(await createTestBooks());

  expect(keyStore.removeSecret).toHaveBeenCalled();
});
