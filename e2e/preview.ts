import {Page, test as baseTest, expect} from '@playwright/test';

export {expect};

const LOCAL_URL = /^(blob:|data:|about:|(http|ws):\/\/localhost[:/])/;

/** Fails a test on any console error, and on any request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({page, context}, runTest) => {
    const problems: string[] = [];
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    await context.route(
      url => !LOCAL_URL.test(url.href),
      route => {
        problems.push(`Request left localhost: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the preview, and waits for its first screen. */
export async function openPreview(page: Page, books: 'empty' | 'demo' | 'long'): Promise<void> {
  await page.goto(`/?books=${books}`);
  await page.waitForFunction('window.preview?.navigationRef.isReady()', null, {timeout: 100_000});
}

/** Opens a screen directly, for a test that is not about the way there. */
export async function openRoute(page: Page, name: string, params?: object): Promise<void> {
  await page.evaluate(
    `window.preview.navigationRef.navigate(...${JSON.stringify([name, params ?? {}])})`,
  );
}

/** Presses the visible button with `name`. Of several, it takes the topmost: a dialog's or a sheet's. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', {name, exact: true}).last().click();
}

export async function pressTab(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

/** Presses the button with `name`, and answers the file dialog that it opens. */
export async function pickFile(
  page: Page,
  name: string | RegExp,
  file: string | {name: string; mimeType: string; buffer: Buffer},
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, name)]);
  await chooser.setFiles(file);
}
