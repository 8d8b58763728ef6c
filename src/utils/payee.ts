import {memoise} from './memoise';
import {foldText} from './text';

export interface PayeeNames {
  /** The key under which transactions count as the same payee. */
  normPayee: string;
  /** The name that lists show. */
  displayPayee: string;
}

function createWordSet(words: string): Set<string> {
  return new Set(words.split(' '));
}

/** Words with which a bank starts its description of how a payment was made. */
const OPENING_WORDS = createWordSet(
  'ach bacs bgc bp cb checkcard chkcard contactless crd dbt dd ddr deb eftpos faster fpi fpo ' +
    'interac pos purchase payment pymt recurring debit tfr vis kartenzahlung lastschrift ' +
    'uberweisung dauerauftrag gutschrift sepa carte paiement prlv prelevement vir virement compra ' +
    'pago recibo pagamento bonifico betaling incasso',
);
/** Words that are boilerplate only next to other boilerplate: "Direct Debit" but "Direct Line". */
const CONTEXT_WORDS = createWordSet(
  'authorized authorised automated bank bill card check credit direct giro mastercard online ' +
    'order payments receipt standing transfer visa withdrawal',
);
const TWO_WORD_PHRASES = new Set([
  'automated credit',
  'bank giro',
  'bank transfer',
  'credit card',
  'debit card',
  'direct credit',
  'faster payments',
  'giro credit',
  'online transfer',
  'payments receipt',
  'standing order',
]);
const PREPOSITIONS = createWordSet('at from on to');
/** Payment processors, whose name precedes the merchant's and an asterisk. */
const PROCESSOR_PREFIX =
  /(^|\s)(sq|sqr|tst|sp|pp|paypal|zettle_?|ztl|iz|sumup|crv|int|in|wpy|py|nya|dnh|fs|msp)\s*\*\s*/i;
const REFERENCE_WORDS = createWordSet('ref reference referenz');
const MONTH_WORDS = createWordSet('jan feb mar apr may jun jul aug sep sept oct nov dec');
const LEGAL_SUFFIXES = createWordSet('ltd limited llc inc plc gmbh llp pty');
const WORD_SEPARATOR = /[\s*]+/;
const PUNCTUATION = /[!-/:-@[-`{-~’]+/g;
const DIGIT = /\d/;
const SHORT_NUMBER = /^\d\d?$/;
/** A name that contains a digit, as opposed to a reference: "o2", "3m", "7eleven", "formula1". */
const NAME_WITH_DIGIT = /^([a-z]\d|\d[a-z]|\d{1,3}[a-z]{4,}|[a-z]{5,}\d{1,3})$/;
const VOWEL = /[aeiouy]|[^ -~]/;

interface Word {
  text: string;
  key: string;
  /** Whether it has digits that are not part of a name. */
  isReference: boolean;
}

function isBoilerplate(words: Word[], index: number): boolean {
  const key = words[index]?.key ?? '';

  if (OPENING_WORDS.has(key) || words[index]?.isReference) {
    return true;
  }
  if (PREPOSITIONS.has(key)) {
    return index > 0;
  }
  if (!CONTEXT_WORDS.has(key)) {
    return false;
  }
  const nextKey = words[index + 1]?.key ?? '';
  const isBeforeBoilerplate =
    OPENING_WORDS.has(nextKey) || PREPOSITIONS.has(nextKey) || isPhraseEnd(words, index + 1);
  return isBeforeBoilerplate || isPhraseEnd(words, index);
}

/** Returns whether the word at `index` completes one of TWO_WORD_PHRASES. */
function isPhraseEnd(words: Word[], index: number): boolean {
  return TWO_WORD_PHRASES.has(`${words[index - 1]?.key} ${words[index]?.key}`);
}

function hasDigit(word: Word | undefined): boolean {
  return word !== undefined && DIGIT.test(word.key);
}

function isDatePart(words: Word[], index: number): boolean {
  const key = words[index]?.key ?? '';
  if (key === 'on' || key === 'card') {
    return hasDigit(words[index + 1]);
  }
  return MONTH_WORDS.has(key) && (hasDigit(words[index + 1]) || hasDigit(words[index - 1]));
}

function parseWord(text: string): Word {
  const key = foldText(text).replace(PUNCTUATION, '');
  return {text, key, isReference: DIGIT.test(key) && !NAME_WITH_DIGIT.test(key)};
}

/** Returns the words that name the payee, without boilerplate, dates and references. */
function selectNameWords(words: Word[]): Word[] {
  let index = 0;
  while (index < words.length && (isBoilerplate(words, index) || isDatePart(words, index))) {
    index++;
  }
  const nameWords: Word[] = [];
  for (const word of words.slice(index)) {
    if (REFERENCE_WORDS.has(word.key) && nameWords.length > 0) {
      break;
    }
    const isBranchNumber = index === words.length - 1 && SHORT_NUMBER.test(word.text);
    if (isBranchNumber || !(word.isReference || isDatePart(words, index))) {
      nameWords.push(word);
    }
    index++;
  }
  return nameWords;
}

/** Converts an upper-case word to title case, apart from abbreviations such as "BT" and "HMRC". */
function capitaliseWord({text, key}: Word): string {
  const isAbbreviation = !VOWEL.test(key) && !LEGAL_SUFFIXES.has(key);
  return isAbbreviation ? text : text.charAt(0) + text.slice(1).toLowerCase();
}

function deriveNames(payee: string, getWord: (text: string) => Word): PayeeNames {
  const text = payee.includes('*') ? payee.replace(PROCESSOR_PREFIX, ' ') : payee;
  const allWords = text.split(WORD_SEPARATOR).filter(Boolean).map(getWord);
  const nameWords = selectNameWords(allWords);
  const keys = nameWords
    .map(word => word.key)
    .filter(key => key !== '' && !SHORT_NUMBER.test(key) && !LEGAL_SUFFIXES.has(key));
  if (keys.length === 0) {
    // Nothing names a payee, so only identical text counts as the same one.
    return {normPayee: allWords.map(word => word.key).join(' '), displayPayee: payee.trim()};
  }
  const name = nameWords.map(word => word.text).join(' ');
  const displayName = name === name.toUpperCase() ? nameWords.map(capitaliseWord).join(' ') : name;
  return {normPayee: keys.join(' '), displayPayee: displayName.replace(/[\s,;:-]+$/, '')};
}

/** Derives the comparison key and the readable name from the text of a bank line. */
export function parsePayee(payee: string): PayeeNames {
  return deriveNames(payee, parseWord);
}

/** Returns `parsePayee` for a whole statement: it reads each distinct payee and word once. */
export function createPayeeParser(): (payee: string) => PayeeNames {
  const getWord = memoise(parseWord);
  return memoise((payee: string) => deriveNames(payee, getWord));
}

export function getPayeeTokens(normPayee: string): Set<string> {
  return new Set(normPayee === '' ? [] : normPayee.split(' '));
}

function countSharedTokens(left: Set<string>, right: Set<string>): number {
  let sharedCount = 0;
  for (const token of left) {
    sharedCount += right.has(token) ? 1 : 0;
  }
  return sharedCount;
}

/** Returns the Dice coefficient, 0 to 1: the similarity that categorisation uses. */
export function calculateDiceCoefficient(left: Set<string>, right: Set<string>): number {
  return (2 * countSharedTokens(left, right)) / (left.size + right.size || 1);
}

/** Returns the overlap coefficient, 0 to 1: the similarity that duplicate detection uses. */
export function calculateOverlapCoefficient(left: Set<string>, right: Set<string>): number {
  return countSharedTokens(left, right) / (Math.min(left.size, right.size) || 1);
}
