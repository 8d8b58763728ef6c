import type {TextElement, TextRecognitionResult} from '@react-native-ml-kit/text-recognition';
import type {RawPixelData} from 'react-native-nitro-image';
import type {RecognisedLine, RecognisedWord, RgbaImage} from '../receiptCapabilities';

/** Android can omit an element's frame, and text without a position cannot join a row. */
function convertElement({text, frame}: TextElement): RecognisedWord[] {
  return frame ? [{text, box: [frame.left, frame.top, frame.width, frame.height]}] : [];
}

export function convertRecognitionResult({blocks}: TextRecognitionResult): RecognisedLine[] {
  return blocks
    .flatMap(block => block.lines)
    .flatMap(line =>
      convertElement(line).map(converted => ({
        ...converted,
        words: line.elements.flatMap(convertElement),
      })),
    );
}

/** Reorders the channels, whose order in memory `pixelFormat` spells out, such as "BGRX". */
export function convertToRgba({buffer, width, height, pixelFormat}: RawPixelData): RgbaImage {
  const source = new Uint8Array(buffer);
  const offsets = [...'RGB'].map(channel => pixelFormat.indexOf(channel));
  const data = new Uint8Array(4 * width * height).fill(255);
  offsets.forEach((offset, channel) => {
    for (let index = 0; index < width * height; index++) {
      data[4 * index + channel] = source[pixelFormat.length * index + offset] ?? 0;
    }
  });
  return {width, height, data};
}
