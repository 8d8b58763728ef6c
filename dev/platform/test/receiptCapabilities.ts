import {encode as encodeJpeg} from 'jpeg-js';
import {useEffect, useImperativeHandle} from 'react';
import type {FileStore} from '../../../src/platform/files';
import type {
  Camera,
  CameraViewProps,
  ImageEditor,
  ImagePicker,
  ReceiptCapabilities,
  RecognisedLine,
  TextRecogniser,
} from '../../../src/platform/receiptCapabilities';
import {Size, limitPixelCount} from '../../../src/utils/geometry';
import {PAPER_CO_ROWS, layOutReceipt} from '../../demo/sampleReceipt';

/** Tests change these fields to decide what the user, the camera and the recogniser do. */
export interface TestReceiptCapabilities extends ReceiptCapabilities {
  camera: Camera & {isAllowed: boolean; openSettingsCount: number};
  imagePicker: ImagePicker & {pickedUri: string | null};
  textRecogniser: TextRecogniser & {lines: RecognisedLine[]};
}

export const PHOTO_URI = 'file:///camera/photo.jpg';
/** The image editor rejects this URI. */
export const CORRUPT_IMAGE_URI = 'file:///library/corrupt.jpg';

const SAMPLE_RECEIPT = layOutReceipt(PAPER_CO_ROWS);
/** A white picture of one pixel in each format. */
const BLANK_IMAGES = {
  jpeg: encodeJpeg({width: 1, height: 1, data: Buffer.alloc(4, 255)}).data,
  png: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGP4DwQACfsD/fteaysAAAAASUVORK5CYII=',
    'base64',
  ),
};

function CameraView({ref, onReady}: CameraViewProps): null {
  useImperativeHandle(ref, () => ({capturePhoto: async () => PHOTO_URI}));
  useEffect(() => onReady({hasTorch: true}), [onReady]);
  return null;
}

/** Writes blank files, and reports the sizes that a real editor would. */
function createFakeImageEditor(files: FileStore): ImageEditor {
  const sizesByUri = new Map<string, Size>();
  return {
    async editImage(sourceUri, {crop, quarterTurns = 0, maxPixelCount, format}, destinationPath) {
      if (sourceUri === CORRUPT_IMAGE_URI) {
        throw new Error(`sourceUri ${sourceUri} is not an image`);
      }
      const {width, height} = sizesByUri.get(sourceUri) ?? SAMPLE_RECEIPT;
      const rotatedSize = quarterTurns % 2 === 0 ? {width, height} : {width: height, height: width};
      const croppedSize = crop ? {width: crop[2], height: crop[3]} : rotatedSize;
      const size = limitPixelCount(croppedSize, maxPixelCount);
      await files.write(destinationPath, BLANK_IMAGES[format]);
      sizesByUri.set(files.getUri(destinationPath), size);
      return size;
    },
    readPixels: async (_, {width, height}) => ({
      width,
      height,
      data: new Uint8Array(4 * width * height).fill(255),
    }),
  };
}

/** The camera is allowed, and every image reads as PAPER_CO_ROWS. */
export function createTestReceiptCapabilities(files: FileStore): TestReceiptCapabilities {
  const camera: TestReceiptCapabilities['camera'] = {
    isAllowed: true,
    openSettingsCount: 0,
    hasPermission: async () => camera.isAllowed,
    requestPermission: async () => camera.isAllowed,
    async openSettings() {
      camera.openSettingsCount++;
    },
    View: CameraView,
  };
  const imagePicker: TestReceiptCapabilities['imagePicker'] = {
    pickedUri: PHOTO_URI,
    pickImage: async () => imagePicker.pickedUri,
  };
  const textRecogniser: TestReceiptCapabilities['textRecogniser'] = {
    lines: SAMPLE_RECEIPT.lines,
    recogniseText: async () => textRecogniser.lines,
  };
  return {camera, imagePicker, imageEditor: createFakeImageEditor(files), textRecogniser};
}
