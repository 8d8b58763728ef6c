// From a photo to extracted fields. Every file here is temporary until `saveReceipt` copies one.
import {CACHE_DIRECTORY, FileStore} from '../../platform/files';
import type {ImageEdit, ReceiptCapabilities} from '../../platform/receiptCapabilities';
import {Size, limitPixelCount} from '../../utils/geometry';
import {Crop, FULL_CROP, convertCropToPixels, rotateCrop} from './crop';
import {DETECTION_PIXEL_COUNT, detectPaper} from './detectPaper';
import {extractReceipt} from './extraction/extractReceipt';
import {findForeignCurrency} from './extraction/findForeignCurrency';
import type {ExtractedReceipt, ExtractionOptions} from './extraction/types';

export interface ScanPlatform extends Pick<ReceiptCapabilities, 'imageEditor' | 'textRecogniser'> {
  files: FileStore;
}

export interface ScanImage extends Size {
  /** A path of the FileStore. */
  path: string;
}

/** An upright photo with the part of it that is the receipt. */
export interface Photo extends ScanImage {
  crop: Crop;
}

export interface Scan {
  image: ScanImage;
  fields: ExtractedReceipt;
  /** Set when the amounts seem to be in another currency than the books', and are left empty. */
  foreignCurrency?: string | null;
}

export class UnreadableImageError extends Error {
  constructor(uri: string, cause: unknown) {
    super(`uri ${uri} cannot be decoded as an image`, {cause});
  }
}

const SCAN_DIRECTORY = `${CACHE_DIRECTORY}/receipt-scans`;
const PHOTO_ENCODING = {format: 'jpeg', maxPixelCount: 8_000_000, quality: 0.92} as const;
const MAX_STORED_BYTES = 350_000;
/** Tried in order until the file has at most MAX_STORED_BYTES. */
const STORED_ENCODINGS = [
  {maxPixelCount: 2_500_000, quality: 0.75},
  {maxPixelCount: 2_000_000, quality: 0.55},
  {maxPixelCount: 1_400_000, quality: 0.45},
];
const SMALLEST_ENCODING = {maxPixelCount: 1_000_000, quality: 0.35};

/** Image views cache by URI, so no two images may ever have the same path. */
async function writeImage(
  {imageEditor}: ScanPlatform,
  sourceUri: string,
  edit: ImageEdit,
): Promise<ScanImage> {
  const path = `${SCAN_DIRECTORY}/${Math.random().toString(36).slice(2)}.jpg`;
  return {path, ...(await imageEditor.editImage(sourceUri, edit, path))};
}

/** Copies the image at `uri` upright and without metadata, and proposes the paper as its crop. */
export async function preparePhoto(platform: ScanPlatform, uri: string): Promise<Photo> {
  const image = await writeImage(platform, uri, PHOTO_ENCODING).catch(error => {
    throw new UnreadableImageError(uri, error);
  });
  const detectionSize = limitPixelCount(image, DETECTION_PIXEL_COUNT);
  const pixels = await platform.imageEditor.readPixels(image.path, detectionSize);
  return {...image, crop: detectPaper(pixels) ?? FULL_CROP};
}

/** Turns the photo and its crop a quarter clockwise. */
export async function rotatePhoto(platform: ScanPlatform, photo: Photo): Promise<Photo> {
  const edit = {...PHOTO_ENCODING, quarterTurns: 1};
  const image = await writeImage(platform, platform.files.getUri(photo.path), edit);
  return {...image, crop: rotateCrop(photo.crop)};
}

async function cropPhoto(platform: ScanPlatform, photo: Photo): Promise<ScanImage> {
  const uri = platform.files.getUri(photo.path);
  const edit = {format: 'jpeg', crop: convertCropToPixels(photo.crop, photo)} as const;
  for (const encoding of STORED_ENCODINGS) {
    const image = await writeImage(platform, uri, {...edit, ...encoding});
    if ((await platform.files.getSize(image.path)) <= MAX_STORED_BYTES) {
      return image;
    }
  }
  return writeImage(platform, uri, {...edit, ...SMALLEST_ENCODING});
}

/**
 * Crops and compresses the photo, and reads that file, so that the boxes fit the stored image. When
 * recognition fails, every field is null and the user can still type them.
 */
export async function scanPhoto(
  platform: ScanPlatform,
  photo: Photo,
  options: ExtractionOptions,
): Promise<Scan> {
  const image = await cropPhoto(platform, photo);
  const lines = await platform.textRecogniser.recogniseText(image.path).catch(() => []);
  const foreignCurrency = findForeignCurrency(lines, options.currency);
  if (foreignCurrency === null) {
    return {image, foreignCurrency, fields: extractReceipt(lines, options)};
  }
  const dateOrder = foreignCurrency === 'USD' ? 'MDY' : 'DMY';
  const fields = extractReceipt(lines, {...options, dateOrder});
  return {image, foreignCurrency, fields: {...fields, total: null, tax: null}};
}

export function removeScanFiles(files: FileStore): Promise<void> {
  return files.remove(SCAN_DIRECTORY);
}
