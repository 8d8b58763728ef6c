import type {Page} from '@playwright/test';
import {expect, openPreview, pressButton} from './preview';

/** Opens empty books, and sets up a business with the values that the locale proposes. */
export async function completeFirstRun(page: Page, {isTaxRegistered = false} = {}): Promise<void> {
  await openPreview(page, 'empty');
  await pressButton(page, 'Set up my business');
  await page.getByLabel('Business name').fill('Harbour Electrical');
  if (isTaxRegistered) {
    await page.getByRole('switch', {name: /^Registered for/}).click();
  }
  await pressButton(page, 'Start my books');
  await expect(page.getByRole('tab', {name: 'Inbox'})).toBeVisible();
}
