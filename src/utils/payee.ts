import {memoise} from './memoise';
import {
  ACH_FIELDS,
  ACRONYMS,
  CONTEXT_WORDS,
  MINOR_WORDS,
  MONTH_WORDS,
  NUMBER_LABELS,
  OPENING_PHRASE,
  OPENING_WORDS,
  OPTIONAL_WORDS,
  PREPOSITIONS,
  PROCESSOR_PREFIX,
  REFERENCE_WORDS,
  SHORT_WORDS,
  TRAILING_CODES,
  TWO_WORD_PHRASES,
} from './payeeVocabulary';
import {foldText} from './text';

export interface PayeeNames {
  /** The key under which transactions count as the same payee. */
  normPayee: string;
  /** The name that lists show. */
  displayPayee: string;
}

const TOKEN = /[^\s*]+/g;
const PUNCTUATION = /[!-/:-@[-`{-~’]+/g;
const DIGIT = /\d/;
const NUMBER = /^\d+$/;
const SHORT_NUMBER = /^\d\d?$/;
/** A name that contains a digit, as opposed to a reference: "o2", "3m", "7eleven", "formula1". */
const NAME_WITH_DIGIT = /^([a-z]\d|\d[a-z]|\d{1,3}[a-z]{4,}|[a-z]{5,}\d{1,3})$/;
/** Separates a word from the reference in its token: "DVLA-AB12CDE", "SHOP#12", "ADS1234567". */
const REFERENCE_SEPARATOR = /[-/#+]+|(?<=^[a-z]{3,})(?=\d{4,}$)/i;
const THREE_LETTERS = /[a-z]{3}/i;
const WEB_ADDRESS = /^www\.|\.(com|net|org|co\.uk)\b/i;
const VOWEL = /[aeiouy]|[^ -~]/;
/** The letter after a hyphen, "O'" or "Mc", which is a capital in a name. */
const INNER_INITIAL = /(-|^O['’]|^Mc)[a-z]/g;

interface Word {
  text: string;
  /** `text` in lower case without accents and punctuation. */
  key: string;
  /** `text` as it is shown when the bank wrote the whole name in capitals. */
  titleText: string;
  hasDigit: boolean;
  /** Whether it has digits that are not part of a name. */
  isReference: boolean;
}

/** Converts an upper-case word to title case, apart from abbreviations such as "BT" and "HMRC". */
function convertToTitleCase(text: string, key: string): string {
  const looksAbbreviated = key.length <= 2 || !VOWEL.test(key) || text.includes('&');
  if (ACRONYMS.has(key) || (looksAbbreviated && !SHORT_WORDS.has(key))) {
    return key === 'gmbh' ? 'GmbH' : text;
  }
  return (text.charAt(0) + text.slice(1).toLowerCase()).replace(
    INNER_INITIAL,
    match => match.slice(0, -1) + match.slice(-1).toUpperCase(),
  );
}

function parseWord(text: string): Word {
  const key = foldText(text).replace(PUNCTUATION, '');
  const hasDigit = DIGIT.test(key);
  const isReference = hasDigit && (!NAME_WITH_DIGIT.test(key) || text.includes('#'));
  const titleText = isReference ? text : convertToTitleCase(text, key);
  return {text, key, titleText, hasDigit, isReference};
}

/** Returns the words of the text between two spaces: one, unless a reference adjoins a word. */
function parseToken(token: string): Word[] {
  if (NUMBER.test(token)) {
    return [{text: token, key: token, titleText: token, hasDigit: true, isReference: true}];
  }
  const word = parseWord(token);
  if (!word.isReference || !THREE_LETTERS.test(token)) {
    return [word];
  }
  const parts = token.split(REFERENCE_SEPARATOR).map(parseWord);
  return parts.filter(part => part.hasDigit || (part.key.length > 2 && !part.text.includes('@')));
}

function splitWords(payee: string, getWords: (token: string) => Word[]): Word[] {
  let text = payee.replace(OPENING_PHRASE, '');
  if (text.includes('*')) {
    text = text.replace(PROCESSOR_PREFIX, ' ');
  }
  if (text.includes(':')) {
    text = text.replace(ACH_FIELDS, ' ');
  }
  return ([] as Word[]).concat(...(text.match(TOKEN) ?? []).map(getWords));
}

/** Returns whether the word at `index` completes one of TWO_WORD_PHRASES. */
function isPhraseEnd(words: Word[], index: number): boolean {
  return TWO_WORD_PHRASES.has(`${words[index - 1]?.key} ${words[index]?.key}`);
}

/** Returns whether the word at `index` is a reference, the label of one or a part of a date. */
function isReferencePart(words: Word[], index: number): boolean {
  const {key, isReference} = words[index] as Word;
  if (NUMBER_LABELS.has(key)) {
    const next = words[index + 1];
    return next !== undefined && next.hasDigit;
  }
  if (MONTH_WORDS.has(key)) {
    return Boolean(words[index + 1]?.hasDigit || words[index - 1]?.hasDigit);
  }
  return isReference;
}

/** Returns whether the word at `index` is boilerplate, given that all before it are. */
function isOpeningWord(words: Word[], index: number): boolean {
  const {key} = words[index] as Word;
  const next = words[index + 1];
  if (key === '' || OPENING_WORDS.has(key) || isReferencePart(words, index)) {
    return true;
  }
  if (index > 0 && (PREPOSITIONS.has(key) || (key.length <= 2 && next?.text === ','))) {
    return true;
  }
  if (!CONTEXT_WORDS.has(key)) {
    return false;
  }
  const nextKey = next?.key ?? '';
  const isBeforeBoilerplate =
    OPENING_WORDS.has(nextKey) || PREPOSITIONS.has(nextKey) || isPhraseEnd(words, index + 1);
  return isBeforeBoilerplate || isPhraseEnd(words, index);
}

/** Returns whether the word at `index` belongs to the name that starts with `firstWord`. */
function continuesName(words: Word[], index: number, firstWord: Word): boolean {
  const {text, key, hasDigit} = words[index] as Word;
  if (hasDigit) {
    const isBranchNumber = index === words.length - 1 && SHORT_NUMBER.test(text);
    const isShortName = key.length === 2 && NAME_WITH_DIGIT.test(key);
    return isShortName || (isBranchNumber && !isReferencePart(words, index - 1));
  }
  const isOwnWebAddress = key.includes(firstWord.key) && WEB_ADDRESS.test(text);
  return !(isOwnWebAddress || TRAILING_CODES.has(key) || isReferencePart(words, index));
}

/** Returns the words that name the payee, without boilerplate, dates and references. */
function selectNameWords(words: Word[]): Word[] {
  const startIndex = words.findIndex((_, index) => !isOpeningWord(words, index));
  const firstWord = words[startIndex];
  if (!firstWord) {
    return [];
  }
  const nameWords = [firstWord];
  for (let index = startIndex + 1; index < words.length; index++) {
    const word = words[index] as Word;
    if (REFERENCE_WORDS.has(word.key)) {
      break;
    }
    if (continuesName(words, index, firstWord)) {
      nameWords.push(word);
    }
  }
  return nameWords;
}

function formatName(words: Word[]): string {
  let name = words.map(word => word.text).join(' ');
  if (name === name.toUpperCase()) {
    name = words
      .map(({key, titleText}, index) => (index > 0 && MINOR_WORDS.has(key) ? key : titleText))
      .join(' ');
  }
  return name.replaceAll(' ,', ',').replace(/[\s,;:-]+$/, '');
}

/** Returns a function from a name's words to its two forms, which derives each distinct name once. */
function createNameBuilder(): (words: Word[]) => PayeeNames {
  const namesByText = new Map<string, PayeeNames>();
  return words => {
    const text = words.map(word => word.text).join(' ');
    let names = namesByText.get(text);
    if (!names) {
      const keyWords = words.filter(
        ({key, isReference}) => key !== '' && !isReference && !OPTIONAL_WORDS.has(key),
      );
      names = {
        normPayee: keyWords.map(word => word.key).join(' '),
        displayPayee: formatName(words),
      };
      namesByText.set(text, names);
    }
    return names;
  };
}

function deriveNames(
  payee: string,
  getWords: (token: string) => Word[],
  buildNames: (words: Word[]) => PayeeNames,
): PayeeNames {
  const words = splitWords(payee, getWords);
  const names = buildNames(selectNameWords(words));
  // When nothing names a payee, only identical text counts as the same one.
  return names.normPayee === ''
    ? {normPayee: words.map(word => word.key).join(' '), displayPayee: payee.trim()}
    : names;
}

/** Returns whether `text` says only how a payment was made, as "POS PURCHASE" does. */
export function isBoilerplateOnly(text: string): boolean {
  const words = splitWords(text, parseToken);
  return words.every((word, index) => word.key === 'deposit' || isOpeningWord(words, index));
}

/** Derives the comparison key and the readable name from the text of a bank line. */
export function parsePayee(payee: string): PayeeNames {
  return deriveNames(payee, parseToken, createNameBuilder());
}

/** Returns `parsePayee` for a whole statement: it reads each distinct payee and word once. */
export function createPayeeParser(): (payee: string) => PayeeNames {
  const getWords = memoise(parseToken);
  const buildNames = createNameBuilder();
  return memoise((payee: string) => deriveNames(payee, getWords, buildNames));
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
