import {completeFirstRun} from './firstRun';
import {expect, openRoute, test} from './preview';

test('the bundled model runs in the preview', async ({page}) => {
  await completeFirstRun(page);
  await openRoute(page, 'ModelStatus');

  await page.getByLabel('Payee').fill('ESSO 1187 LEEDS');

  await expect(page.getByText('“ESSO” is a known business: fuel.')).toBeVisible();
  await expect(page.getByText('Vehicle', {exact: true})).toBeVisible();
});
