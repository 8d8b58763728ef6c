import {readFileSync} from 'node:fs';
import {openRoute, pickFile, pressButton, test} from '../preview';
import {captureScreen, openDemoBooks} from './capture';

test('backup and restore', async ({page}) => {
  await openDemoBooks(page);
  await openRoute(page, 'ExportAndBackup');
  await captureScreen(page, 'backup-never');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Back up now'),
  ]);
  const file = {
    name: download.suggestedFilename(),
    mimeType: 'application/json',
    buffer: readFileSync(await download.path()),
  };
  await captureScreen(page, 'backup-made');

  await pressButton(page, /^Restore from backup/);
  await captureScreen(page, 'backup-restore');
  await pickFile(page, 'Choose a backup', {...file, buffer: file.buffer.subarray(0, 900)});
  await page.getByText('Can’t restore this file').waitFor();
  await captureScreen(page, 'backup-restore-error');
  await pickFile(page, 'Choose another file', file);
  await page.getByText('This phone', {exact: true}).waitFor();
  await captureScreen(page, 'backup-restore-comparison');
  await pressButton(page, 'Restore this backup');
  await captureScreen(page, 'backup-restore-confirmation');
  await pressButton(page, 'Replace my books');
  await page.getByRole('tab', {name: 'Inbox'}).waitFor();
  await openRoute(page, 'ExportAndBackup');
  await captureScreen(page, 'backup-undo');

  await openRoute(page, 'DeleteAllData');
  await captureScreen(page, 'backup-delete-all');
});

test('app lock', async ({page}) => {
  await page.addInitScript(() => localStorage.setItem('ledgerwren-empty/appLock', 'on'));
  await page.goto('/');
  await page.getByText('Your books are locked').waitFor();
  await captureScreen(page, 'backup-app-lock');
});
