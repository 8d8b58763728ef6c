import {readFileSync} from 'node:fs';
import {expect, openPreview, openRoute, pickFile, pressButton, test} from './preview';

test('a ZIP of the demo books restores on a fresh install and survives a reload', async ({
  page,
}) => {
  await openPreview(page, 'demo');
  await openRoute(page, 'ExportAndBackup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Everything \(ZIP\)/),
  ]);
  const buffer = readFileSync(await download.path());

  await openPreview(page, 'empty');
  await pressButton(page, /Restore/);
  await pickFile(page, 'Choose a backup', {name: 'books.zip', mimeType: 'application/zip', buffer});
  await pressButton(page, 'Restore this backup');
  await page.getByText('Backup restored').waitFor();
  await page.reload();

  await expect(page.getByText('Harbour Electrical')).toBeVisible();
});
