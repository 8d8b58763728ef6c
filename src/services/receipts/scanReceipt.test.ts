import fc from 'fast-check';
import {layOutReceipt} from '../../../dev/demo/sampleReceipt';
import {
  CORRUPT_IMAGE_URI,
  PHOTO_URI,
  createTestReceiptCapabilities,
} from '../../../dev/platform/test/receiptCapabilities';
import {TEST_TODAY, createTestStorage} from '../../../dev/testing/testBooks';
import {FULL_CROP, convertCropToPixels, moveCropHandle, rotateCrop} from './crop';
import {detectPaper} from './detectPaper';
import {UnreadableImageError, preparePhoto, scanPhoto} from './scanReceipt';

const OPTIONS = {currency: 'GBP', dateOrder: 'DMY', today: TEST_TODAY};

function createPlatform() {
  const {files} = createTestStorage();
  return {files, ...createTestReceiptCapabilities(files)};
}

/** Draws printed paper from (30, 10) to (70, 90) on a table, in a photo of 100 × 100 pixels. */
function drawPhoto(tableBrightness, getPaperBrightness) {
  const data = new Uint8Array(4 * 100 * 100).map((_, index) => {
    const [x, y] = [Math.floor(index / 4) % 100, Math.floor(index / 400)];
    const isPaper = x >= 30 && x < 70 && y >= 10 && y < 90;
    const isPrint = x >= 35 && x < 65 && y % 8 === 0;
    return isPaper ? getPaperBrightness(y) * (isPrint ? 0.4 : 1) : tableBrightness;
  });
  return {width: 100, height: 100, data};
}

test.each([
  ['on a dark table', 40, () => 240],
  ['on a light table', 200, () => 240],
  ['partly in shadow', 40, y => 250 - 1.7 * y],
])('finds paper %s, with a small margin', (_, tableBrightness, getPaperBrightness) => {
  const box = detectPaper(drawPhoto(tableBrightness, getPaperBrightness));

  expect(box).toEqual([0.275, 0.075, 0.45, 0.85]);
});

test('proposes the whole photo when no paper stands out', async () => {
  expect((await preparePhoto(createPlatform(), PHOTO_URI)).crop).toEqual(FULL_CROP);
});

test('rejects a file that is not an image', async () => {
  const result = preparePhoto(createPlatform(), CORRUPT_IMAGE_URI);

  await expect(result).rejects.toThrow(UnreadableImageError);
});

test('keeps the image when recognition fails', async () => {
  const platform = createPlatform();
  platform.textRecogniser.recogniseText = () => Promise.reject(new Error('recognition failed'));

  const scan = await scanPhoto(platform, await preparePhoto(platform, PHOTO_URI), OPTIONS);

  expect([await platform.files.exists(scan.image.path), scan.fields.total]).toEqual([true, null]);
});

test.each([
  ['€', 'GBP', 'EUR', undefined],
  ['£', 'GBP', null, 1200],
  ['$', 'CAD', null, 1200],
])('reads a receipt in %s for books in %s', async (symbol, currency, foreignCurrency, total) => {
  const platform = createPlatform();
  const rows = ['Total', 'Card'].map(label => [label, `${symbol}12.00`]);
  platform.textRecogniser.lines = layOutReceipt(rows).lines;

  const scan = await scanPhoto(platform, await preparePhoto(platform, PHOTO_URI), {
    ...OPTIONS,
    currency,
  });

  expect([scan.foreignCurrency, scan.fields.total?.value]).toEqual([foreignCurrency, total]);
});

test('reads the date of a receipt in dollars month first', async () => {
  const platform = createPlatform();
  const rows = ['02/04/2026', ['Total', '$12.00'], ['Card', '$12.00']];
  platform.textRecogniser.lines = layOutReceipt(rows).lines;

  const scan = await scanPhoto(platform, await preparePhoto(platform, PHOTO_URI), OPTIONS);

  expect(scan.fields.date.value).toBe('2026-02-04');
});

test('compresses a detailed photo until it is about 300 KB', async () => {
  const platform = createPlatform();
  platform.imageEditor.editImage = async (_, {quality}, path) => {
    await platform.files.write(path, new Uint8Array(700_000 * quality));
    return {width: 1000, height: 2000};
  };

  const {image} = await scanPhoto(platform, await preparePhoto(platform, PHOTO_URI), OPTIONS);

  expect(await platform.files.getSize(image.path)).toBe(315_000);
});

test('a quarter turn moves a crop from the top left to the top right', () => {
  expect(rotateCrop([0, 0, 0.5, 0.25])).toEqual([0.75, 0, 0.25, 0.5]);
});

test('a crop stays inside the photo however its handles move', () => {
  const edge = fc.constantFrom(-1, 0, 1);
  const distance = fc.double({min: -2, max: 2, noNaN: true});
  const drag = fc.tuple(fc.record({horizontal: edge, vertical: edge}), distance, distance);

  fc.assert(
    fc.property(fc.array(drag), drags => {
      const crop = drags.reduce((current, move) => moveCropHandle(current, ...move), FULL_CROP);
      const [x, y, width, height] = convertCropToPixels(crop, {width: 333, height: 777});

      expect(
        Math.min(x, y, width - 1, height - 1, 333 - x - width, 777 - y - height),
      ).toBeGreaterThanOrEqual(0);
    }),
    {seed: 1},
  );
});
