import {screen, waitFor} from '@testing-library/react-native';
import {VAT_REGISTERED_BUSINESS} from '../dev/demo/businessSetups';
import {PAPER_CO_ROWS, layOutReceipt} from '../dev/demo/sampleReceipt';
import {CORRUPT_IMAGE_URI, PHOTO_URI} from '../dev/platform/test/receiptCapabilities';
import {enterText, openRoute, pressButton, renderApp} from '../dev/testing/renderApp';
import {addTestTransaction, createTestBooks} from '../dev/testing/testBooks';
import {addTestReceipt} from '../dev/testing/testReceipts';
import {receipts, reviewItems, transactions} from '../src/database/schema';

let books;

beforeEach(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
});

const selectAll = table => books.database.read(({db}) => db.select().from(table));

async function listOpenMatchItems() {
  const items = await selectAll(reviewItems);
  return items.filter(({kind, resolvedAt}) => kind === 'receiptMatch' && resolvedAt === null);
}

async function takePhoto() {
  await pressButton('Take photo');
  await pressButton('Read receipt');
  await screen.findByText('Check receipt');
}

async function scanReceipt(rows = PAPER_CO_ROWS) {
  const platform = await renderApp(books);
  platform.textRecogniser.lines = layOutReceipt(rows).lines;
  await openRoute('ReceiptCapture', {});
  await takePhoto();
}

test('acceptance 6: a scanned receipt is attached to its transaction', async () => {
  const {id} = await addTestTransaction(books, {
    amount: 4250,
    categoryId: books.categoryIds.office,
  });
  await scanReceipt();

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('£42.50');
  expect(screen.getByLabelText('Tax')).toHaveDisplayValue('£7.08');
  expect(screen.getAllByRole('button', {name: /^Show \w+ on the photo, \d+% sure$/})).toHaveLength(
    4,
  );
  await pressButton('Attach to transaction');
  await screen.findByText('Likely matches');
  await pressButton(/Same amount, same day/);
  await screen.findByText('Receipt attached');

  expect(await selectAll(receipts)).toMatchObject([{status: 'matched', transactionId: id}]);
  expect(await listOpenMatchItems()).toEqual([]);
});

test('creates a transaction from a receipt', async () => {
  await scanReceipt();

  await pressButton('Create transaction');
  await screen.findByText('Transaction created');

  expect(await selectAll(transactions)).toMatchObject([
    {payee: 'Paper Co', amount: 4250, taxAmount: 708},
  ]);
});

test('saves an uncertain field only after it is confirmed', async () => {
  await scanReceipt(PAPER_CO_ROWS.with(7, ['VAT', '7.08']));

  await pressButton('Save for later');
  await screen.findByText('Check it on the photo, then confirm.');
  expect(await selectAll(receipts)).toEqual([]);
  await pressButton('Confirm tax');
  await pressButton('Save for later');

  await waitFor(async () => expect(await listOpenMatchItems()).toHaveLength(1));
});

test('rejects a total of zero', async () => {
  await scanReceipt();

  await enterText('Total', '0');
  await pressButton('Create transaction');

  expect(await screen.findByText('The total must be more than zero.')).toBeOnTheScreen();
});

test('offers to retake an unreadable photo', async () => {
  await scanReceipt([]);

  await pressButton('Retake');

  expect(await screen.findByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
});

test('asks before a scan is discarded', async () => {
  await scanReceipt();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('offers the library when the camera is denied', async () => {
  const {camera} = await renderApp(books);
  camera.isAllowed = false;
  await openRoute('ReceiptCapture', {});

  await screen.findByText('Camera access is off');
  await pressButton('Choose a photo');

  expect(await screen.findByText('Crop receipt')).toBeOnTheScreen();
});

test.each([
  [PHOTO_URI, 'Crop receipt'],
  [CORRUPT_IMAGE_URI, /can’t be opened/],
])('opens the shared image %s at "%s"', async (imageUri, expectedText) => {
  await renderApp(books);

  await openRoute('ReceiptCapture', {imageUri});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('removes the temporary photos of a discarded scan', async () => {
  await scanReceipt();

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(async () => expect(await books.files.exists('cache/receipt-scans')).toBe(false));
});

test('deletes a receipt from the list after confirmation', async () => {
  await addTestReceipt(books);
  await renderApp(books);
  await openRoute('Receipts');

  await pressButton(/Paper Co/);
  await pressButton('Delete receipt');
  await pressButton('Delete');

  expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
});

describe('in the transaction editor', () => {
  async function openEditor(addReceipt) {
    const {id} = await addTestTransaction(books, {
      amount: 4250,
      categoryId: books.categoryIds.office,
    });
    await addReceipt?.(id);
    await renderApp(books);
    await openRoute('TransactionEditor', {transactionId: id});
  }

  async function waitUntilStatus(status) {
    await waitFor(async () => expect(await selectAll(receipts)).toMatchObject([{status}]));
  }

  test('attaches a new scan on saving', async () => {
    await openEditor();

    await pressButton('Receipt, Attach a receipt');
    await takePhoto();
    await pressButton('Attach receipt');
    await screen.findByRole('button', {name: /^View receipt/});
    await pressButton('Save');

    await waitUntilStatus('matched');
  });

  test('detaches a receipt without deleting it', async () => {
    await openEditor(transactionId => addTestReceipt(books, {}, {transactionId}));

    await pressButton('Receipt options');
    await pressButton('Detach');
    await screen.findByRole('button', {name: 'Receipt, Attach a receipt'});
    await pressButton('Save');

    await waitUntilStatus('unmatched');
  });
});
