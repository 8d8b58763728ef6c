import {TEST_API_KEY} from '../../dev/platform/fakeRemoteCategoriser';
import {expect, openRoute, pressButton, test} from '../preview';
import {captureScreen, openDemoBooks} from './capture';

test('on-device model', async ({page}) => {
  await openDemoBooks(page);
  await openRoute(page, 'ModelStatus');
  await page.getByLabel('Payee').fill('Whitby Tyres');
  await expect(page.getByText('“Tyres” points to')).toBeVisible();
  await captureScreen(page, 'ai-model');
  await pressButton(page, 'Back');

  await page.evaluate(
    `window.preview.platform.localModel.load = () => Promise.reject(new Error())`,
  );
  await openRoute(page, 'ModelStatus');
  await expect(page.getByText('Not working')).toBeVisible();
  await captureScreen(page, 'ai-model-failed');
});

test('remote AI', async ({page}) => {
  await openDemoBooks(page);
  await openRoute(page, 'RemoteAi');
  await captureScreen(page, 'ai-remote-empty');
  await pressButton(page, 'Save');
  await captureScreen(page, 'ai-remote-errors');
  await page.getByLabel('API key').fill(TEST_API_KEY);
  await page.getByRole('switch').click();
  await pressButton(page, 'Check key');
  await captureScreen(page, 'ai-remote-checked');
  await page.getByText('"model"').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ai-remote-payload');

  await page.evaluate(
    `window.preview.platform.remoteCategoriser.categorise = () => new Promise(() => {})`,
  );
  await pressButton(page, 'Save');
  await page.getByText('Remote AI is on').waitFor();
  await openRoute(page, 'TransactionEditor');
  await page.getByLabel('Amount').fill('12');
  await page.getByLabel('Payee').fill('JKW Group');
  await pressButton(page, 'Save');
  await expect(page.getByText('Asking remote AI')).toBeVisible();
  await captureScreen(page, 'ai-progress');

  await openRoute(page, 'RemoteAi');
  await page.getByLabel('API key').waitFor();
  await page.evaluate(
    `Object.defineProperty(navigator, 'onLine', {value: false}); dispatchEvent(new Event('offline'))`,
  );
  await captureScreen(page, 'ai-remote-offline');
});
