import {completeFirstRun} from './firstRun';
import {expect, openRoute, pressButton, test} from './preview';
import {RECEIPT_ROWS, showReceiptToCamera} from './receiptPhoto';

test('acceptance 6: a photo is cropped, read by real OCR and attached', async ({page}) => {
  await completeFirstRun(page);
  await openRoute(page, 'TransactionEditor', {date: '2025-03-15'});
  await page.getByLabel('Amount', {exact: true}).fill('42.50');
  await page.getByLabel('Payee', {exact: true}).fill('Paper Co');
  await pressButton(page, 'Save');
  await showReceiptToCamera(page, RECEIPT_ROWS);

  await pressButton(page, 'Add');
  await pressButton(page, 'Scan receipt');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('slider', {name: 'Left edge'})).toHaveAttribute(
    'aria-valuenow',
    /^1\d$/,
  );
  await pressButton(page, 'Read receipt');

  await expect(page.getByLabel('Merchant', {exact: true})).toHaveValue('Paper Co');
  await expect(page.getByLabel('Total', {exact: true})).toHaveValue('£42.50');
  await expect(page.getByLabel('Tax', {exact: true})).toHaveValue('£7.08');
  await expect(page.getByRole('button', {name: /on the photo, \d+% sure$/})).toHaveCount(4);
  await pressButton(page, /Same amount, same day/);
  await expect(page.getByText('Receipt attached')).toBeVisible();
  await openRoute(page, 'Receipts');
  await expect(page.getByRole('button', {name: /Paper Co.*Matched/})).toBeVisible();
});

test('dragging a handle moves the edge of the crop', async ({page}) => {
  await completeFirstRun(page);
  await showReceiptToCamera(page, RECEIPT_ROWS);
  await openRoute(page, 'ReceiptCapture');
  await pressButton(page, 'Take photo');
  const handle = page.getByRole('slider', {name: 'Top edge'});

  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(195, 70, {steps: 5});
  await page.mouse.up();

  await expect(handle).toHaveAttribute('aria-valuenow', '0');
});
