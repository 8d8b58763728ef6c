/** The kinds of question that the assistant answers from the books. */
export const QUERY_INTENTS = [
  'spending',
  'income',
  'profit',
  'ranking',
  'largest',
  'latest',
  'average',
  'count',
  'trend',
  'balance',
  'receivables',
  'tax',
  'comparison',
  'change',
  'recurring',
  'unusual',
  'summary',
  'breakdown',
] as const;

/** The kinds of message that get a fixed reply with no figure. */
export const DECLINED_INTENTS = ['help', 'advice', 'edit', 'unrelated'] as const;

export type QueryIntent = (typeof QUERY_INTENTS)[number];
export type DeclinedIntent = (typeof DECLINED_INTENTS)[number];
export type Intent = QueryIntent | DeclinedIntent;

/** The words that replace periods and names in the text that the model is trained on and given. */
export const PLACEHOLDERS = {
  period: 'someperiod',
  category: 'somecategory',
  party: 'someparty',
  account: 'someaccount',
} as const;
