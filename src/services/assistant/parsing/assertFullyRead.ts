// A word that is harmless in most sentences can carry meaning in one position: "bank" in "bank
// costs", "to" in "sales to March". These checks decline a query that leaves such a word unused.
import type {QueryIntent} from '../intents';
import type {Query} from '../query';
import {DeclinedError, Refusal} from './declinedError';
import {DETERMINERS} from './neutralWords';
import type {ParsedQuestion} from './parseQuestion';
import {Token, hasCue} from './tokens';
import {createWordSet} from './words';

type Check = (parsed: ParsedQuestion, query: Query) => Refusal | null;

const TOTAL_INTENTS: QueryIntent[] = ['spending', 'income', 'profit'];
/** Neutral words that can also name a payee or a kind of cost. */
const NAMING_WORDS =
  createWordSet(`bank finance finances financial data print display report reports
  ledger line side firm people someone somebody assistant mate buddy info information plain state`);
const PERSONAL_PRONOUNS = createWordSet('he she his her');
const OBJECT_PRONOUNS = createWordSet('them that those these there it');
const OBJECT_PREPOSITIONS = createWordSet('on at with from to for');
const OPEN_ENDED_PREPOSITIONS = createWordSet('to by between towards toward');
/** Money that has not moved yet is in no total. */
const PENDING_FORM =
  /\b((still|yet|about) to|to (be|get) (paid|\w+ed)|needs? to (collect|receive))\b/;
const PRESENT_WORDS = createWordSet('now current currently presently nowadays');
/** Neutral words that ask for an amount or a direction, and so not for a summary. */
const AMOUNT_WORDS = createWordSet('much get got sent send put take took out shopping shopped');

function createUnknownRefusal(token: Token | undefined): Refusal | null {
  return token ? {reason: 'unknownWords', text: token.text} : null;
}

/** Returns whether the token at `index` is the object of "pay" or "spend". */
function isPaymentObject(tokens: Token[], index: number): boolean {
  const earlierTokens = tokens.slice(0, index).filter(({key}) => !DETERMINERS.has(key));
  const hasPreposition = OBJECT_PREPOSITIONS.has(earlierTokens.at(-1)?.key ?? '');
  return hasCue(earlierTokens.at(hasPreposition ? -2 : -1), 'pay');
}

/** "Bank costs" and "pay the company" name something that is not in the books. */
const findUnusedQualifier: Check = ({tokens}, {subjects, intent}) => {
  const isQualifier = (token: Token, index: number): boolean => {
    const isModifier = hasCue(tokens[index + 1], 'spending', 'pay') && index > 0;
    const isOpening = index === 0 && /^(costs|spending|payments)$/.test(tokens[1]?.key ?? '');
    // "Paid in last month" may mean deposited, or spent in that month.
    const isParticle = token.key === 'in' && /^(pay|paid)$/.test(tokens[index - 1]?.key ?? '');
    if (isParticle && /^(this|last) /.test(tokens[index + 1]?.key ?? '')) {
      return true;
    }
    // "Got in the…" says where money is, not that it came in.
    if (token.key.endsWith('got in') && DETERMINERS.has(tokens[index + 1]?.key ?? '')) {
      return true;
    }
    return token.kind === 'neutral' && NAMING_WORDS.has(token.key)
      ? (isModifier && token.key !== 'people') || isOpening || isPaymentObject(tokens, index)
      : token.key === 'the company' && hasCue(tokens[index - 1], 'pay');
  };
  const isUnscoped = subjects.length === 0 && TOTAL_INTENTS.includes(intent);
  return isUnscoped ? createUnknownRefusal(tokens.find(isQualifier)) : null;
};

/** "What did I pay them" needs a name, in this question or the previous one. */
const findDanglingPronoun: Check = ({tokens, cues}, {subjects, grouping, intent}) => {
  const isDangling = ({key}: Token, index: number): boolean =>
    PERSONAL_PRONOUNS.has(key) ||
    (key === 'they' && intent !== 'recurring' && !cues.has('entry')) ||
    (OBJECT_PRONOUNS.has(key) && isPaymentObject(tokens, index) && TOTAL_INTENTS.includes(intent));
  const hasReferent =
    subjects.length > 0 || grouping !== null || cues.has('customerGroup') || cues.has('who');
  return !hasReferent && tokens.some(isDangling) ? {reason: 'unclear'} : null;
};

/** "Sales to March" has no start, and "the current rent" is not a total since the books began. */
const findUnusedTimeWord: Check = ({tokens}, {intent, periods, subjects}) => {
  const isOpenEnded = tokens.some(
    ({kind}, index) =>
      kind === 'period' && OPEN_ENDED_PREPOSITIONS.has(tokens[index - 1]?.key ?? ''),
  );
  const isCurrentRate =
    periods.length === 0 && subjects.length > 0 && tokens.some(({key}) => PRESENT_WORDS.has(key));
  return TOTAL_INTENTS.includes(intent) && (isOpenEnded || isCurrentRate)
    ? {reason: 'unclearPeriod'}
    : null;
};

const findPendingAmount: Check = ({tokens}, {intent}) => {
  const isPending = PENDING_FORM.test(tokens.map(({key}) => key).join(' '));
  return isPending && intent !== 'receivables' && intent !== 'tax' ? {reason: 'unclear'} : null;
};

/** Cues that exclude each other, or that the chosen kind of answer cannot apply. */
const findConflictingCues: Check = ({tokens, cues, topics}, {intent, grouping}) => {
  const isTaxJoined = tokens.some(
    (token, index) =>
      token.key === 'and' &&
      hasCue(tokens[index + 1], 'tax') &&
      hasCue(tokens[index - 1], 'income', 'spending'),
  );
  // In "did the hotel pay", the payer is a party, although "hotel" is a word for Travel.
  const isCategoryPaying = tokens.some(
    (token, index) =>
      token.kind === 'name' &&
      token.names[0]?.kind === 'category' &&
      tokens[index + 1]?.key === 'pay' &&
      tokens.slice(Math.max(0, index - 2), index).some(({key}) => /^(did|does)$/.test(key)),
  );
  // "At the shop" means one shop, and "is my van worth" asks for a valuation.
  const text = tokens.map(({key}) => key).join(' ');
  const isUnnamedShop = /\b(the|my|our) (shop|store)\b/.test(text) && !cues.has('most');
  const isValuation =
    /\b(worth|value)\b/.test(text) &&
    !tokens.some(token => hasCue(token, 'pay', 'spending', 'payeeGroup')) &&
    topics.some(({category}) => category?.type === 'expense');
  const isConflicting =
    isUnnamedShop ||
    isValuation ||
    isTaxJoined ||
    isCategoryPaying ||
    (cues.has('tax') && cues.has('profit')) ||
    (cues.has('most') && cues.has('least') && intent !== 'trend') ||
    (cues.has('net') && (intent === 'balance' || intent === 'receivables')) ||
    (intent === 'ranking' && grouping !== 'category' && topics.length === 1 && topics[0]?.party) ||
    (TOTAL_INTENTS.includes(intent) && tokens.some(({key}) => key === 'one off')) ||
    (intent === 'summary' &&
      !cues.has('summary') &&
      !cues.has('upOrDown') &&
      tokens.some(({key}) => AMOUNT_WORDS.has(key)));
  return isConflicting ? {reason: 'unclear'} : null;
};

const CHECKS = [
  findUnusedQualifier,
  findDanglingPronoun,
  findUnusedTimeWord,
  findPendingAmount,
  findConflictingCues,
];

/** Throws DeclinedError when `query` answers less than `parsed` asks. */
export function assertFullyRead(parsed: ParsedQuestion, query: Query): void {
  for (const check of CHECKS) {
    const refusal = check(parsed, query);
    if (refusal) {
      throw new DeclinedError(refusal);
    }
  }
}
