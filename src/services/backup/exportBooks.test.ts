import JSZip from 'jszip';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {createBackupDevice} from '../../../dev/platform/node/nodeBackupDevice';
import {exportBytes} from '../../../dev/testing/testBackups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument} from '../../../dev/testing/testInvoices';
import {addTestReceipt} from '../../../dev/testing/testReceipts';
import {getTableConfig} from 'drizzle-orm/sqlite-core';
import * as schema from '../../database/schema';
import {CancelledError} from '../../utils/progress';
import {getBackupStatus, recordBackup} from './backupStatus';
import {exportBooks} from './exportBooks';
import {EXPORT_DIRECTORY} from './temporaryFiles';

test('a backup holds every table and column of the schema, apart from derived and device data', async () => {
  const {records} = JSON.parse((await exportBytes(await createTestBooks())).toString());

  const expected = Object.values(schema)
    .filter(table => table !== schema.postings && table !== schema.backupState)
    .map(getTableConfig)
    .map(({name, columns}) =>
      expect.objectContaining({table: name, columns: columns.map(column => column.name)}),
    );
  expect(records).toEqual(expect.arrayContaining(expected));
});

test('a ZIP holds the data, receipts and invoices under readable names', async () => {
  const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  await addTestReceipt(books, {merchant: '../Paper/Co'});
  await issueTestDocument(books);

  const archive = await JSZip.loadAsync(await exportBytes(books, 'archive'), {checkCRC32: true});

  expect(Object.keys(archive.files)).toEqual([
    'backup.json',
    'transactions.csv',
    'invoices.csv',
    'journal.csv',
    'books.journal',
    'invoices/INV-0001.pdf',
    'receipts/2027-03-15 Paper-Co 42.50 (1).jpg',
  ]);
});

test('an export does not contain a change made while it runs', async () => {
  const books = await createTestBooks();

  const pendingBytes = exportBooks(createBackupDevice(books), books, 'backup', {
    onProgress: fraction => fraction === 0 && addTestTransaction(books, {payee: 'Latecomer'}),
  });

  const text = Buffer.from(await books.files.readBytes((await pendingBytes).path)).toString();
  expect(text).not.toContain('Latecomer');
});

test.each(['backup', 'archive'])('a cancelled %s leaves no file', async kind => {
  const books = await createTestBooks();
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: fraction => fraction > 0.7 && controller.abort(),
  };

  await expect(exportBooks(createBackupDevice(books), books, kind, options)).rejects.toThrow(
    CancelledError,
  );

  expect(await books.files.listDirectory(EXPORT_DIRECTORY)).toEqual([]);
});

test('full storage leaves no partial file', async () => {
  const books = await createTestBooks();
  const files = {...books.files, append: () => Promise.reject(new Error('ENOSPC'))};

  await expect(exportBooks(createBackupDevice({...books, files}), books, 'backup')).rejects.toThrow(
    'ENOSPC',
  );

  expect(await books.files.listDirectory(EXPORT_DIRECTORY)).toEqual([]);
});

describe('the backup reminder', () => {
  test.each([
    ['2027-04-14', false],
    ['2027-04-15', true],
  ])('on %s, for a change of 15 March, is due: %s', async (today, isReminderDue) => {
    const {database, clock} = await createTestBooks();

    clock.setToday(today);

    expect(await database.read(getBackupStatus)).toMatchObject({isReminderDue});
  });

  test('is not due when writes since the backup changed nothing', async () => {
    const {database, clock} = await createTestBooks();
    await database.write(session => recordBackup(session));
    await database.write(({db}) => db.delete(schema.rules));

    clock.setToday('2028-01-01');

    expect(await database.read(getBackupStatus)).toMatchObject({isReminderDue: false});
  });

  test('is due for an old change made after the backup', async () => {
    const books = await createTestBooks();
    await books.database.write(session => recordBackup(session));
    await addTestTransaction(books);

    books.clock.setToday('2028-01-01');

    expect(await books.database.read(getBackupStatus)).toMatchObject({isReminderDue: true});
  });
});
