import type {Books} from '../../src/database/booksDirectory';
import type {FileStore} from '../../src/platform/files';
import type {ReceiptValues} from '../../src/services/receipts/receiptValues';
import {MatchTarget, saveReceipt} from '../../src/services/receipts/saveReceipt';
import {Scan, preparePhoto, scanPhoto} from '../../src/services/receipts/scanReceipt';
import type {Receipt} from '../../src/types';
import {PHOTO_URI, createTestReceiptCapabilities} from '../platform/test/receiptCapabilities';
import {TEST_TODAY} from './testBooks';

export const PAPER_CO_VALUES = {merchant: 'Paper Co', date: TEST_TODAY, total: 4250, tax: 708};

export async function createTestScan(files: FileStore): Promise<Scan> {
  const platform = {files, ...createTestReceiptCapabilities(files)};
  const options = {currency: 'GBP', dateOrder: 'DMY', today: TEST_TODAY} as const;
  return scanPhoto(platform, await preparePhoto(platform, PHOTO_URI), options);
}

/** Saves a receipt with PAPER_CO_VALUES and `values`. Without `target` it waits in the inbox. */
export async function addTestReceipt(
  books: Books & {files: FileStore},
  values: Partial<ReceiptValues> = {},
  target?: MatchTarget,
): Promise<Receipt> {
  const scan = await createTestScan(books.files);
  return saveReceipt(books, books.files, {scan, values: {...PAPER_CO_VALUES, ...values}, target});
}
