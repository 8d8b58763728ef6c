// A logo's file is named by its content and never changes, because issued invoices refer to it.
import {sql} from 'drizzle-orm';
import type {Books} from '../../database/booksDirectory';
import {business, invoices} from '../../database/schema';
import {CACHE_DIRECTORY, FileStore} from '../../platform/files';
import type {ImageEditor} from '../../platform/receiptCapabilities';

const LOGO_DIRECTORY = 'logos';
const TEMPORARY_PATH = `${CACHE_DIRECTORY}/logo.png`;
const MAX_PIXEL_COUNT = 250_000;

/** Stores a reduced copy of the image at `uri`, and returns its path within the books' directory. */
export async function importLogo(
  {directory}: Books,
  {files, imageEditor}: {files: FileStore; imageEditor: ImageEditor},
  uri: string,
): Promise<string> {
  await files.remove(TEMPORARY_PATH);
  await imageEditor.editImage(uri, {maxPixelCount: MAX_PIXEL_COUNT, format: 'png'}, TEMPORARY_PATH);
  const logoPath = `${LOGO_DIRECTORY}/${await files.hashFile(TEMPORARY_PATH)}.png`;
  if (!(await files.exists(`${directory}/${logoPath}`))) {
    await files.move(TEMPORARY_PATH, `${directory}/${logoPath}`);
  }
  return logoPath;
}

/** Deletes the logos that neither the business nor an issued document shows. */
export function removeUnusedLogos({database, directory}: Books, files: FileStore): Promise<void> {
  return database.read(async ({db}) => {
    const rows = await db.all<[string | null]>(sql`select ${business.logoPath} from ${business}
      union select ${invoices.seller} ->> 'logoPath' from ${invoices}`);
    const usedPaths = rows.flat();
    for (const fileName of await files.listDirectory(`${directory}/${LOGO_DIRECTORY}`)) {
      if (!usedPaths.includes(`${LOGO_DIRECTORY}/${fileName}`)) {
        await files.remove(`${directory}/${LOGO_DIRECTORY}/${fileName}`);
      }
    }
  });
}
