import type {Page} from '@playwright/test';
import {expect, pressButton} from './preview';

/** Types a question into the Assistant tab, and waits for its reply. */
export async function askQuestion(page: Page, question: string): Promise<void> {
  const field = page.getByRole('textbox', {name: 'Question'});
  await field.fill(question);
  await pressButton(page, 'Send');
  await expect(field).toHaveValue('');
  await expect(page.getByText('Checking your books…')).toBeHidden();
}
