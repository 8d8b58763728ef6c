import {BOOKS_ROOT, openCurrentBooks} from '../../src/database/booksDirectory';
import type {DevicePlatform} from '../../src/platform';
import {createDemoBooks} from './createDemoBooks';

const SCALES = {
  demo: {amountFactor: 1, nameSuffix: ''},
  long: {amountFactor: 3001, nameSuffix: ' International Engineering and Maintenance Partnership'},
};
const COMPLETE_KEY = 'isDemoComplete';

/** Creates the demo books on the first visit, and again when their creation was interrupted. */
export async function ensureDemoBooks(
  platform: DevicePlatform,
  scaleName: keyof typeof SCALES,
): Promise<void> {
  if ((await platform.preferences.getItem(COMPLETE_KEY)) === null) {
    await platform.files.remove(BOOKS_ROOT);
    const books = await openCurrentBooks(platform);
    await createDemoBooks(books, platform, SCALES[scaleName]);
    await books.database.close();
    await platform.preferences.setItem(COMPLETE_KEY, 'true');
  }
}
