import type {Page} from '@playwright/test';
import {expect, openPreview, pressButton} from './preview';

/** Opens empty books, and sets up a business with the values that the locale proposes. */
export async function completeFirstRun(page: Page): Promise<void> {
  await openPreview(page, 'empty');
  await pressButton(page, 'Set up my business');
  await page.getByLabel('Business name').fill('Harbour Electrical');
  await pressButton(page, 'Start my books');
  await expect(page.getByRole('tab', {name: 'Inbox'})).toBeVisible();
}
