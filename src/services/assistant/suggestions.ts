// Questions to tap. Each fits only one intent, so it is answered without the model too.
import type {Session} from '../../database/database';
import {addMonths, getMonthRange} from '../../utils/dates';
import {listOpenInvoices} from '../invoices/receivables';
import {sumPostingsBy, sumPostingsByParty} from '../ledger/ledgerTotals';
import type {PostingFilter} from '../ledger/postingFilter';
import {loadReferenceData} from '../settings/referenceData';
import {getTaxName} from '../setup/countryDefaults';
import type {Prompt, Query} from './query';

function createPrompt(label: string, question = label): Prompt {
  return {label, question};
}

export const EXAMPLE_PROMPTS = [
  'What did I spend last month?',
  'Who owes me money?',
  'What is my profit this year?',
].map(question => createPrompt(question));

export const STANDARD_PROMPTS = [
  createPrompt('Profit this year'),
  createPrompt('Top merchants', 'Top merchants this year'),
  createPrompt('Subscriptions', 'Recurring charges'),
  createPrompt('Who is late?'),
  createPrompt('Unusual spending'),
  createPrompt('Summary of last month'),
  createPrompt('Account balances'),
];

/** Returns the questions that take the answer to `query` further. */
export function listFollowUpPrompts({intent, subjects, periods}: Query): Prompt[] {
  if (intent === 'comparison' && subjects.length < 2) {
    return [createPrompt('Why?')];
  }
  if (!['spending', 'income', 'profit'].includes(intent) || subjects.length > 1) {
    return [];
  }
  const comparisons = periods[0]?.range.from
    ? [createPrompt('Compare with before', 'Compare that with the period before')]
    : [];
  return [
    createPrompt('Break it down'),
    ...comparisons,
    createPrompt('Month by month', 'And month by month in the last 12 months?'),
  ];
}

function findLargest<Total extends {amount: number}>(totals: Total[]): Total | undefined {
  return totals
    .filter(({amount}) => amount > 0)
    .sort((left, right) => right.amount - left.amount)[0];
}

/** Returns questions about the user's own categories, merchants and customers. */
export async function listStarterPrompts(session: Session): Promise<Prompt[]> {
  const {business, categories} = await loadReferenceData(session);
  const from = addMonths(getMonthRange(session.today).from, -1);
  const filter: PostingFilter = {
    basis: 'cash',
    ledgers: ['expense'],
    sources: ['transaction'],
    ...getMonthRange(from),
  };
  const categoryTotals = await sumPostingsBy(session, filter, 'categoryId');
  const category = categories.get(
    findLargest(categoryTotals.filter(({id}) => id !== null))?.id ?? 0,
  );
  const merchant = findLargest(await sumPostingsByParty(session, filter));
  const [invoice] = await listOpenInvoices(session, session.today);
  const prompts = [
    createPrompt('How did last month go?', 'Summary of last month'),
    category && createPrompt(`What did I spend on ${category.name} last month?`),
    merchant &&
      createPrompt(
        `How much have I paid ${merchant.name} this year?`,
        `How much have I paid ${merchant.normPayee} this year?`,
      ),
    invoice && createPrompt(`How much does ${invoice.customerName} owe me?`),
    business.isTaxRegistered &&
      createPrompt(`How much ${getTaxName(business.country)} did I collect last quarter?`),
    createPrompt('Have any prices gone up?', 'Have recurring charges gone up?'),
  ];
  return prompts.flatMap(prompt => prompt || []);
}
