import {completeFirstRun} from '../firstRun';
import {expect, openRoute, pressButton, test} from '../preview';
import {RECEIPT_ROWS, showReceiptToCamera} from '../receiptPhoto';
import {captureScreen, openDemoBooks} from './capture';

async function scanRows(page, rows) {
  await showReceiptToCamera(page, rows);
  await openRoute(page, 'ReceiptCapture');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Read receipt');
  await expect(page.getByRole('heading', {name: 'Check receipt'})).toBeVisible();
}

test('scanning', async ({page}) => {
  await openDemoBooks(page);
  await showReceiptToCamera(page, RECEIPT_ROWS.with(7, ['VAT', '7.08']));
  await openRoute(page, 'ReceiptCapture');
  await expect(page.getByRole('button', {name: 'Take photo'})).toBeEnabled();
  await captureScreen(page, 'receipts-camera');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('heading', {name: 'Crop receipt'})).toBeVisible();
  await captureScreen(page, 'receipts-crop');
  await pressButton(page, 'Read receipt');
  await expect(page.getByRole('heading', {name: 'Check receipt'})).toBeVisible();
  await captureScreen(page, 'receipts-review');
  await pressButton(page, /^Show tax/);
  await pressButton(page, 'Attach to transaction');
  await captureScreen(page, 'receipts-review-unconfirmed');
  await pressButton(page, 'Confirm tax');
  await pressButton(page, 'Attach to transaction');
  await captureScreen(page, 'receipts-match-none');
});

test('an unreadable photo', async ({page}) => {
  await openDemoBooks(page);
  await scanRows(
    page,
    RECEIPT_ROWS.map(() => ''),
  );
  await pressButton(page, 'Create transaction');
  await captureScreen(page, 'receipts-review-unreadable');
});

test('no receipts and no camera access', async ({page}) => {
  await completeFirstRun(page);
  await openRoute(page, 'Receipts');
  await captureScreen(page, 'receipts-list-empty');
  await page.evaluate('window.preview.platform.camera.requestPermission = async () => false; 0');
  await openRoute(page, 'ReceiptCapture');
  await captureScreen(page, 'receipts-camera-denied');
});

test('saved receipts', async ({page}) => {
  await openDemoBooks(page);
  await openRoute(page, 'Receipts');
  await captureScreen(page, 'receipts-list');
  await pressButton(page, /^Tool Depot/);
  await captureScreen(page, 'receipts-detail');
  await pressButton(page, 'View full screen');
  await captureScreen(page, 'receipts-viewer');
  await openRoute(page, 'ReceiptMatch', {receiptId: 1});
  await captureScreen(page, 'receipts-match');
  await pressButton(page, 'Delete receipt');
  await captureScreen(page, 'receipts-delete');
});
