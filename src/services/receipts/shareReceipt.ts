import type {Books} from '../../database/booksDirectory';
import {CACHE_DIRECTORY, FileStore} from '../../platform/files';
import type {Sharing} from '../../platform/sharing';
import type {Receipt} from '../../types';
import {sanitiseFileName} from '../../utils/text';

export const SHARED_RECEIPT_DIRECTORY = `${CACHE_DIRECTORY}/shared-receipt`;

/** Offers a copy of the receipt's image, named after its date and merchant, to the share sheet. */
export async function shareReceipt(
  {directory}: Books,
  {files, sharing}: {files: FileStore; sharing: Sharing},
  receipt: Receipt,
): Promise<void> {
  const fileName = sanitiseFileName(`${receipt.date} ${receipt.merchant}`);
  const path = `${SHARED_RECEIPT_DIRECTORY}/${fileName}.jpg`;
  await files.remove(SHARED_RECEIPT_DIRECTORY);
  await files.copy(`${directory}/${receipt.imagePath}`, path);
  await sharing.shareFile({path, mimeType: 'image/jpeg'});
}
