import type {Locator, Page} from '@playwright/test';
import {requireValue} from '../src/utils/collections';

/** Drags the list row that contains `content` far enough to show its actions. */
export async function swipeRowLeft(page: Page, content: Locator): Promise<void> {
  await content.hover();
  const {y, height} = requireValue(await content.boundingBox(), 'The box of the row');
  await page.mouse.move(260, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, {steps: 8});
  await page.mouse.up();
  await page.getByRole('button', {name: 'Edit', exact: true}).waitFor();
}
