import {convertRecognitionResult, convertToRgba} from './receiptConversions';

const FRAME = {left: 1, top: 2, width: 30, height: 4};

test('converts a line and its words to boxes', () => {
  const line = {text: 'Total', frame: FRAME, elements: [{text: 'Total', frame: FRAME}]};
  const expectedWord = {text: 'Total', box: [1, 2, 30, 4]};

  expect(convertRecognitionResult({blocks: [{lines: [line]}]})).toEqual([
    {...expectedWord, words: [expectedWord]},
  ]);
});

test('omits a line without a frame', () => {
  expect(convertRecognitionResult({blocks: [{lines: [{text: 'Total', elements: []}]}]})).toEqual(
    [],
  );
});

test.each([
  ['BGRA', [3, 2, 1, 255]],
  ['XRGB', [0, 1, 2, 3]],
  ['BGR', [3, 2, 1]],
])('reorders %s pixels', (pixelFormat, bytes) => {
  const {buffer} = Uint8Array.from(bytes);

  expect([...convertToRgba({buffer, width: 1, height: 1, pixelFormat}).data]).toEqual([
    1, 2, 3, 255,
  ]);
});
