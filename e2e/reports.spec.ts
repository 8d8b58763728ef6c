import {readFileSync} from 'node:fs';
import {expect, openPreview, pressButton, pressTab, test} from './preview';

test('a report draws its chart, and its CSV states the profit on screen', async ({page}) => {
  await openPreview(page, 'demo');
  await pressTab(page, 'Reports');
  await pressButton(page, /^Profit and loss/);
  const chart = page.getByRole('img', {name: /^Chart of Profit and loss/}).last();
  await expect(chart.locator('svg text').first()).toBeVisible();
  const headline = await page
    .getByRole('button', {name: /^Profit −?£/})
    .last()
    .innerText();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);

  const expectedAmount = headline.replace('−', '-').replace(/[£,]/g, '');
  expect(readFileSync(await download.path(), 'utf8')).toContain(`Net profit,${expectedAmount},`);
});
