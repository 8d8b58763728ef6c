import {askQuestion} from './askQuestion';
import {expect, openPreview, pressButton, pressTab, test} from './preview';

test('the model reads an open question, and a figure opens its entries', async ({page}) => {
  await openPreview(page, 'demo');
  await pressTab(page, 'Assistant');

  // The wording fits an average, a trend and recurring charges, so only the model can decide.
  await askQuestion(page, 'Which bills come out every month?');
  await expect(page.getByText(/^Your recurring charges come to/)).toBeVisible();
  await pressButton(page, /^Esk Valley Workshops, monthly/);

  await expect(page.getByRole('heading', {name: 'Esk Valley Workshops, monthly'})).toBeVisible();
});
