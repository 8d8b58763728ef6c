import {eq, sql} from 'drizzle-orm';
import type {Books} from '../../database/booksDirectory';
import {selectRows} from '../../database/bulk';
import type {Database} from '../../database/database';
import {receipts} from '../../database/schema';
import type {FileStore} from '../../platform/files';
import {resolveReviewItems} from '../inbox/reviewItems';
import {loadReferenceData} from '../settings/referenceData';
import {unlinkReceipt} from './linkReceipt';
import {RECEIPTS_DIRECTORY} from './saveReceipt';
import {SHARED_RECEIPT_DIRECTORY} from './shareReceipt';

/** Returns a receipt to the inbox. */
export function detachReceipt(database: Database, receiptId: number): Promise<void> {
  return database.write(async session =>
    unlinkReceipt(session, await loadReferenceData(session), receiptId),
  );
}

/** Removes the images that no receipt refers to, including any that an interrupted save left. */
function removeUnusedImages({database, directory}: Books, files: FileStore): Promise<void> {
  // Holding the session keeps a save from adding an image between the query and the listing.
  return database.read(async session => {
    const rows = await selectRows(session, {imagePath: receipts.imagePath}, sql`${receipts}`);
    const usedPaths = new Set(rows.map(({imagePath}) => imagePath));
    for (const name of await files.listDirectory(`${directory}/${RECEIPTS_DIRECTORY}`)) {
      if (!usedPaths.has(`${RECEIPTS_DIRECTORY}/${name}`)) {
        await files.remove(`${directory}/${RECEIPTS_DIRECTORY}/${name}`);
      }
    }
  });
}

/** Deletes a receipt and then its image. Its transaction stays. */
export async function deleteReceipt(
  books: Books,
  files: FileStore,
  receiptId: number,
): Promise<void> {
  await books.database.write(async session => {
    await unlinkReceipt(session, await loadReferenceData(session), receiptId);
    await resolveReviewItems(session, 'receiptMatch', [receiptId]);
    await session.db.delete(receipts).where(eq(receipts.id, receiptId));
  });
  await removeUnusedImages(books, files);
  await files.remove(SHARED_RECEIPT_DIRECTORY);
}
