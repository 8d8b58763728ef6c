import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {dumpBooks, exportBytes, stageContent} from '../../../dev/testing/testBackups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {addTestReceipt} from '../../../dev/testing/testReceipts';
import {openCurrentBooks} from '../../database/booksDirectory';
import {activateStagedBooks} from './switchBooks';

const FILE_WRITES = [
  'write',
  'append',
  'overwrite',
  'writeBase64',
  'makeDirectory',
  'move',
  'remove',
];
/** Creating tables is left out; it only ever changes the staged database. */
const SQL_WRITE = /^(with source|insert|update|delete|COMMIT)/;

/** Returns `storage` with its write number `failingIndex` failing, and a counter of writes. */
function createFailingStorage(storage, failingIndex) {
  const counter = {writeCount: 0};
  function countWrite() {
    if (counter.writeCount++ === failingIndex) {
      throw new Error('ENOSPC: no space left on device');
    }
  }
  const files = {...storage.files};
  for (const name of FILE_WRITES) {
    files[name] = async (...parameters) => {
      countWrite();
      return storage.files[name](...parameters);
    };
  }
  async function open(path) {
    const connection = await storage.sqlite.open(path);
    async function execute(statement, parameters) {
      if (SQL_WRITE.test(statement)) {
        countWrite();
      }
      return connection.execute(statement, parameters);
    }
    return {...connection, execute};
  }
  return {...storage, files, sqlite: {open}, counter};
}

async function dumpCurrentBooks(storage) {
  const books = await openCurrentBooks(storage);
  return dumpBooks({...storage, ...books}).finally(books.database.close);
}

test('whichever write of a restore fails, the old books or the new ones are whole', async () => {
  const source = await createTestBooks(VAT_REGISTERED_BUSINESS);
  await addTestTransaction(source);
  await addTestReceipt(source);
  const backup = await exportBytes(source);
  const target = await createTestBooks();
  await addTestTransaction(target, {payee: 'Old books'});
  const wholeStates = [await dumpBooks(target), await dumpBooks(source)];
  await target.database.close();

  let hasFailed = true;
  for (let failingIndex = 0; hasFailed; failingIndex++) {
    const storage = createFailingStorage(target, failingIndex);
    await stageContent(storage, backup)
      .then(() => activateStagedBooks(storage))
      .catch(() => undefined);
    hasFailed = storage.counter.writeCount > failingIndex;

    expect(hasFailed ? wholeStates : wholeStates.slice(1)).toContainEqual(
      await dumpCurrentBooks(target),
    );
  }
});
