import {saveRule} from '../../src/services/categorisation/rules';
import {runInvoiceChecks} from '../../src/services/invoices/invoiceChecks';
import {saveTemplate} from '../../src/services/invoices/repeatingInvoices';
import {getCategoryByKey, loadReferenceData} from '../../src/services/settings/referenceData';
import {addDays} from '../../src/utils/dates';
import type {CheckBooks} from '../checks/createCheckBooks';
import {importStatement} from '../demo/importStatement';
import {generateBooks} from './generateBooks';
import {FileRow, writeOfx} from './statementFiles';
import {FIRST_ACCOUNT_ID, TEST_TODAY} from './testBooks';
import {issueTestDocument} from './testInvoices';
import {addTestReceipt} from './testReceipts';

/** Returns a statement of `rowCount` payments to `payee`, with amounts from `firstAmount` up. */
export function writeSampleStatement(payee: string, firstAmount: number, rowCount: number): string {
  const rows = Array.from({length: rowCount}, (_, index): FileRow => {
    const amount = firstAmount + index;
    return [addDays(TEST_TODAY, -(index % 60)), payee, -amount, `FIT${amount}`];
  });
  return writeOfx({rows});
}

/** Adds records of each kind to new books in GBP. The import with id 1 has `rowCount` rows. */
export async function addSampleRecords(books: CheckBooks, rowCount: number): Promise<void> {
  const {database} = books;
  await generateBooks(books, 1, 1);
  const categoryId = getCategoryByKey(await database.read(loadReferenceData), 'vehicle').id;
  await saveRule(database, {field: 'payee', op: 'contains', value: 'FUEL', categoryId});
  const content = writeSampleStatement('FUEL STOP 12', 4001, rowCount);
  await importStatement(database, {content, accountId: FIRST_ACCOUNT_ID});
  await addTestReceipt(books, {}, {accountId: FIRST_ACCOUNT_ID});
  await addTestReceipt(books, {merchant: 'Café Zoë', total: 860, tax: null});
  const quote = await issueTestDocument(books, {kind: 'quote'});
  await saveTemplate(database, {...quote, frequency: 'monthly', endDate: null});
  await runInvoiceChecks(database);
}
