import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument} from '../../../dev/testing/testInvoices';
import {saveBusinessDetails} from './businessDetails';
import {importLogo, removeUnusedLogos} from './logo';
import {loadBusiness} from './referenceData';

let books;

beforeEach(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
});

/** Makes an image whose content is `uri` the logo, and returns its path in the FileStore. */
async function replaceLogo(uri) {
  const {database, directory, files} = books;
  const imageEditor = {editImage: (sourceUri, _, path) => files.write(path, sourceUri)};
  const logoPath = await importLogo(books, {files, imageEditor}, uri);
  await saveBusinessDetails(database, {...(await database.read(loadBusiness)), logoPath});
  await removeUnusedLogos(books, files);
  return `${directory}/${logoPath}`;
}

test('choosing the same image again keeps its file', async () => {
  const path = await replaceLogo('first');

  await replaceLogo('first');

  expect(await books.files.exists(path)).toBe(true);
});

test('a replaced logo is deleted', async () => {
  const path = await replaceLogo('first');

  await replaceLogo('second');

  expect(await books.files.exists(path)).toBe(false);
});

test('a replaced logo stays while an issued invoice shows it', async () => {
  const path = await replaceLogo('first');
  await issueTestDocument(books);

  await replaceLogo('second');

  expect(await books.files.exists(path)).toBe(true);
});
