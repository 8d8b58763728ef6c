import {askQuestion} from '../askQuestion';
import {pressButton, pressTab, test} from '../preview';
import {captureScreen, openDemoBooks} from './capture';

const QUESTIONS = {
  change: 'Why was last month different for the van?',
  receivables: 'Who owes me money?',
  ranking: 'Top merchants this year',
  trend: 'Income month by month',
  tax: 'VAT last quarter',
  recurring: 'What are my subscriptions?',
  choice: 'How much were fees last month?',
  advice: 'Should I register for VAT?',
  comparison: 'Compare spending this month and last month',
};

test('assistant', async ({page}) => {
  await openDemoBooks(page);
  await pressTab(page, 'Assistant');
  await page.getByRole('button', {name: 'How did last month go?'}).waitFor();
  await captureScreen(page, 'assistant-welcome');

  for (const [name, question] of Object.entries(QUESTIONS)) {
    await askQuestion(page, question);
    await captureScreen(page, `assistant-${name}`);
  }

  const lastExchange = page.getByText(QUESTIONS.comparison).locator('../..');
  await lastExchange.getByRole('link').last().click();
  await captureScreen(page, 'assistant-calculation');
  await pressButton(page, 'Close');

  await pressButton(page, 'Clear conversation');
  await captureScreen(page, 'assistant-clear');
});
