// Everything that can be read from a question without the model.
import type {Session} from '../../../database/database';
import {ReferenceData, getCategoryByKey} from '../../settings/referenceData';
import {PLACEHOLDERS} from '../intents';
import type {Measure, Subject} from '../query';
import {createSubject} from './createSubjects';
import type {Cue, RefusalCue} from './cues';
import {DeclinedError} from './declinedError';
import type {Evidence} from './intentRules';
import {resolveMeasure} from './resolveMeasure';
import {ResolvedNames, Topic, resolveNames} from './resolveNames';
import type {ScanContext} from './scanQuestion';
import {Token, collectCues, hasCue} from './tokens';

export interface ParsedQuestion extends Evidence, Omit<ResolvedNames, 'topics'> {
  tokens: Token[];
  subjects: Subject[];
  excludedSubjects: Subject[];
  limit: number | null;
}

const MAX_LIMIT = 20;
/** Nouns for one entry. "Expense" is not one: the biggest expense may be a category. */
const ENTRY_NOUNS =
  /^((payment|deposit|purchase|transaction)s?|meal|lunch|dinner|flight|taxi|repair|fill up|course|delivery)$/;
/** Whole questions that are declined although each of their words is understood. */
const REFUSED_FORMS: [RegExp, 'edit' | 'help' | 'advice'][] = [
  [
    new RegExp(
      `^(please )?(pay|invoice|bill|charge|buy|send|chase|chase up|remind) ${PLACEHOLDERS.party}`,
    ),
    'edit',
  ],
  [/^what is (profit|vat|turnover|revenue|income|tax|margin)$/, 'help'],
  [new RegExp(`^who (is|are) (my|our) ${PLACEHOLDERS.party}$`), 'help'],
  [/^(can|could|may) (i|we) (reclaim|recover|get back)/, 'advice'],
  [/^(is|are) .* (good|bad|ok|okay|alright|fine)$/, 'advice'],
];

function assertUnderstood(tokens: Token[]): void {
  const cues = collectCues(tokens);
  const reason = (['advice', 'edit', 'forecast', 'help'] satisfies RefusalCue[]).find(cue =>
    cues.has(cue),
  );
  if (reason) {
    throw new DeclinedError({reason});
  }
  // What is owed in income tax, unlike VAT, is not in the books.
  if (cues.has('tax') && !cues.has('vat') && (cues.has('payable') || cues.has('owed'))) {
    throw new DeclinedError({reason: 'advice'});
  }
  // Tax is the only thing that can be claimed back.
  const unsupportedToken = tokens.find(
    token => hasCue(token, 'unsupported') || (hasCue(token, 'input') && !cues.has('tax')),
  );
  if (unsupportedToken) {
    throw new DeclinedError({reason: 'unsupportedWords', text: unsupportedToken.text});
  }
  const start = tokens.findIndex(token => token.kind === 'unknown');
  if (start >= 0) {
    const end = tokens.findIndex((token, index) => index > start && token.kind !== 'unknown');
    const texts = tokens.slice(start, end < 0 ? undefined : end).map(token => token.text);
    throw new DeclinedError({reason: 'unknownWords', text: texts.join(' ')});
  }
  const keys = tokens
    .map(token => (token.kind === 'name' ? PLACEHOLDERS.party : token.key))
    .join(' ');
  const refusedForm = REFUSED_FORMS.find(([pattern]) => pattern.test(keys));
  if (refusedForm) {
    throw new DeclinedError({reason: refusedForm[1]});
  }
}

/** Returns the 5 of "top 5". Any other number is a condition that no query has. */
function findLimit(tokens: Token[]): number | null {
  const orderCues: Cue[] = ['most', 'least', 'latest', 'oldest'];
  let limit: number | null = null;
  tokens.forEach((token, index) => {
    if (token.kind === 'number') {
      const [previous, next] = [tokens[index - 1], tokens[index + 1]];
      const isLimit =
        hasCue(previous, ...orderCues) ||
        hasCue(next, ...orderCues, 'categoryGroup', 'payeeGroup', 'customerGroup') ||
        /^(what|which)$/.test(previous?.key ?? '');
      if (!isLimit || limit !== null || token.value < 1 || token.value > MAX_LIMIT) {
        const text = `${previous?.text ?? ''} ${token.text}`.trim();
        throw new DeclinedError({reason: 'unsupportedWords', text});
      }
      limit = token.value;
    }
  });
  return limit;
}

function isEntryRanked(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isSeparated = previous?.kind === 'name' || previous?.key === 'expensive';
    const superlative = isSeparated ? tokens[index - 2] : previous;
    const isModifier = hasCue(
      next,
      'categoryGroup',
      'payeeGroup',
      'customerGroup',
      'byMonth',
      'spending',
    );
    return ENTRY_NOUNS.test(token.key) && hasCue(superlative, 'most', 'least') && !isModifier;
  });
}

/** What others received "from us" is spending, but what they bought "from us" is income. */
function applyOwnerAsSource(tokens: Token[], cues: Set<Cue>): void {
  if (tokens.some(({key}) => /^(from|off) (me|us)$/.test(key))) {
    const isPurchase = tokens.some(({key}) => /^(buy|bought|order|purchas)/.test(key));
    cues.delete(isPurchase ? 'spending' : 'income');
    cues.add(isPurchase ? 'income' : 'spending');
  }
}

/** Adds the category that some questions mean without naming it, and drops the cues that said so. */
function applyImpliedCategory(
  reference: ReferenceData,
  cues: Set<Cue>,
  topics: Topic[],
  periodCount: number,
): Topic[] {
  const [topic] = topics;
  const taxPayments = getCategoryByKey(reference, 'taxPayments');
  const isTaxOffice = topic?.party?.uses.some(
    use => reference.categories.get(use.categoryId ?? 0)?.type === 'transfer',
  );
  if (topic && cues.has('tax') && isTaxOffice && !cues.has('payable') && !cues.has('owed')) {
    cues.delete('tax');
    return [cues.has('vat') ? {...topic, category: taxPayments} : topic];
  }
  const isAmountAsked = periodCount > 0 && (cues.has('pay') || cues.has('spending'));
  const isChangeAsked = cues.has('price') || cues.has('movement') || cues.has('upOrDown');
  if (topic && periodCount > 0 && !isChangeAsked && (cues.has('subscription') || topic.party)) {
    cues.delete('recurring');
  }
  if (!topic && cues.has('subscription') && isAmountAsked && !cues.has('price')) {
    cues.delete('recurring');
    return [{category: getCategoryByKey(reference, 'software'), isExcluded: false}];
  }
  return topics;
}

function assertSupportedScope(
  measure: Measure | null,
  cues: Set<Cue>,
  topics: Topic[],
  excludedTopics: Topic[],
): void {
  const isUnsupportedExclusion =
    cues.has('exclude') &&
    (excludedTopics.length === 0 || topics.length > 0 || excludedTopics.some(({party}) => party));
  const hasMixedTopics =
    new Set(topics.map(({category, party}) => `${!category} ${!party}`)).size > 1;
  // "Received" with a payee that is only ever paid means that the direction was misread.
  const direction = measure === 'spending' ? 'out' : 'in';
  const isReversed =
    (measure === 'spending' || measure === 'income') &&
    topics.some(
      ({party}) => party?.uses[0] && party.uses.every(use => use.direction !== direction),
    );
  const isPaidInvoices = cues.has('invoice') && (cues.has('pay') || measure === 'income');
  if (
    isUnsupportedExclusion ||
    (isReversed && !cues.has('owed') && !cues.has('late')) ||
    (hasMixedTopics && !cues.has('compare')) ||
    (isPaidInvoices && measure !== 'spending' && !cues.has('owed') && !cues.has('late')) ||
    (measure === 'profit' && topics.length > 0) ||
    (cues.has('minus') && measure !== 'profit' && measure !== 'taxNet')
  ) {
    throw new DeclinedError({reason: 'unclear'});
  }
}

export async function parseQuestion(
  session: Session,
  tokens: Token[],
  context: ScanContext,
): Promise<ParsedQuestion> {
  const {reference} = context;
  assertUnderstood(tokens);
  const limit = findLimit(tokens);
  const cues = collectCues(tokens);
  applyOwnerAsSource(tokens, cues);
  const periodCount = tokens
    .map(token => (token.kind === 'period' ? 1 + Number(token.mention.kind === 'pair') : 0))
    .reduce((sum, count) => sum + count, 0);
  const {topics: allTopics, accountIds, readings} = await resolveNames(session, tokens, context);
  const excludedTopics = allTopics.filter(topic => topic.isExcluded);
  const namedTopics = allTopics.filter(topic => !topic.isExcluded);
  const isAboutCustomers =
    cues.has('who') || cues.has('customerGroup') || namedTopics.some(({party}) => party);
  if (cues.has('upToDate') && isAboutCustomers) {
    cues.add('owed');
  }
  const topics = applyImpliedCategory(reference, cues, namedTopics, periodCount);
  const measure = resolveMeasure(tokens, cues, topics);
  assertSupportedScope(measure, cues, topics, excludedTopics);
  // The ledger does not record which account an invoice's payment went to.
  const isByAccount = accountIds.length > 0 && reference.accounts.size > 1;
  if (isByAccount && measure !== null && measure !== 'spending') {
    throw new DeclinedError({reason: 'unclear'});
  }
  const isSales = measure === 'income' && cues.has('sales') && !cues.has('categoryGroup');
  if (isSales && allTopics.length === 0) {
    topics.push({category: getCategoryByKey(reference, 'sales'), isExcluded: false});
  }
  const createSubjects = (members: Topic[]): Promise<Subject[]> =>
    Promise.all(
      members.map(topic => createSubject(session, reference, topic, measure ?? 'spending')),
    );
  return {
    tokens,
    cues,
    measure,
    topics,
    subjects: await createSubjects(topics),
    excludedSubjects: await createSubjects(excludedTopics),
    accountIds: isByAccount ? accountIds : [],
    hasAccount: accountIds.length > 0,
    readings,
    periodCount,
    limit,
    hasLimit: limit !== null,
    isEntryRanked: isEntryRanked(tokens),
  };
}
