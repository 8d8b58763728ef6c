import type {Reply} from '../../src/services/assistant/answer';
import {askAssistant} from '../../src/services/assistant/askAssistant';
import {ReplySummary, summariseReply} from '../../src/services/assistant/formatAnswer';
import type {CategoryKey} from '../../src/services/setup/defaultCategories';
import {createFormatter} from '../../src/utils/formatter';
import {createFakeLocalModel} from '../platform/fakeLocalModel';
import {TestBooks, addTestTransaction} from './testBooks';

/** The amount is positive for money in. */
type TestEntry = [date: string, amount: number, payee: string, categoryKey: CategoryKey];

export const TEST_FORMATTER = createFormatter('en-GB', 'GBP');

export async function addTestEntries(books: TestBooks, entries: TestEntry[]): Promise<void> {
  for (const [date, amount, payee, categoryKey] of entries) {
    await addTestTransaction(books, {
      date,
      amount: Math.abs(amount),
      direction: amount < 0 ? 'out' : 'in',
      payee,
      categoryId: books.categoryIds[categoryKey],
    });
  }
}

/** Asks `questions` as one conversation, with no model, and returns the last reply. */
export async function askTestQuestions(
  {database}: Pick<TestBooks, 'database'>,
  ...questions: string[]
): Promise<ReplySummary & {reply: Reply; values: number[]}> {
  const dependencies = {database, localModel: createFakeLocalModel()};
  let reply: Reply = {status: 'unverified'};
  for (const question of questions) {
    reply = await askAssistant(
      dependencies,
      question,
      reply.status === 'answered' ? reply.query : null,
    );
  }
  const summary = summariseReply(reply, TEST_FORMATTER);
  return {...summary, reply, values: summary.figures.map(figure => figure.value)};
}
