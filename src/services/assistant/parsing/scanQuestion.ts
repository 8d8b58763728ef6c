// Gives every word of a question a meaning, or marks it as unknown.
import {foldText} from '../../../utils/text';
import {ReferenceData, getCategoryByKey} from '../../settings/referenceData';
import {CATEGORY_KEYS_BY_SYNONYM, getGasCategoryKey} from './categorySynonyms';
import {correctName, correctWord, correctWordStrictly} from './correctSpelling';
import {CUES_BY_PHRASE} from './cues';
import {
  CORRECTABLE_WORDS,
  CURRENCY_WORDS,
  DETERMINERS,
  GENERIC_OBJECTS,
  NAME_PREFIXES,
  NAME_SUFFIXES,
  NEUTRAL_WORDS,
} from './neutralWords';
import {parsePeriod} from './parsePeriod';
import type {Calendar} from './calendar';
import {MONTH_NAMES} from './periodTerms';
import type {Meaning, Token} from './tokens';
import {Name, Vocabulary, createNameKey} from './vocabulary';
import {Word, createWordSet, parseCount, splitWords} from './words';

export interface ScanContext {
  reference: ReferenceData;
  vocabulary: Vocabulary;
  calendar: Calendar;
}

interface Span {
  start: number;
  end: number;
  meaning: Meaning;
}

const MAX_PHRASE_WORDS = 8;
const PERIOD_WORDS = [
  ...MONTH_NAMES,
  ...createWordSet(`last this past previous since between until today yesterday week weeks month months
    quarter year years days financial fiscal calendar before after`),
];
const SYNONYM_WORDS = [...CATEGORY_KEYS_BY_SYNONYM.keys()].filter(key => !key.includes(' '));
const CUE_WORDS = new Set([...CUES_BY_PHRASE.keys()].flatMap(phrase => phrase.split(' ')));
const MEANINGFUL_WORDS = new Set(
  [...PERIOD_WORDS, ...CUE_WORDS, ...SYNONYM_WORDS].filter(word => !NEUTRAL_WORDS.has(word)),
);
/** A name, or what was bought, follows these words. */
const OBJECT_OPENINGS = createWordSet('at on for from with');
const NAME_OPENINGS = createWordSet('at on from with to pay paid');
const DAYS_LATE = /^(?:(more than|over)|at least) (\d{1,3}) days$|^(\d{1,3}) days or more$/;

function getOpening(words: Word[], index: number): string {
  const key = words[index - 1]?.key ?? '';
  return DETERMINERS.has(key) ? getOpening(words, index - 1) : key;
}

/** Returns whether the word is written as a name is: "at Next", in a sentence that is not all capitals. */
function isWrittenAsName(words: Word[], index: number): boolean {
  const isCapitalised = (word?: Word): boolean => /^\p{Lu}\p{Ll}/u.test(word?.text ?? '');
  return (
    isCapitalised(words[index]) &&
    !isCapitalised(words[index - 1]) &&
    NAME_OPENINGS.has(words[index - 1]?.key ?? '')
  );
}

function findSynonym(phrase: string, {reference}: ScanContext): Name[] {
  const keys =
    phrase === 'gas'
      ? [getGasCategoryKey(reference.business.country)]
      : (CATEGORY_KEYS_BY_SYNONYM.get(phrase) ?? []);
  return keys.map(key => ({kind: 'category', id: getCategoryByKey(reference, key).id}));
}

function findAccountsByType(phrase: string, {reference}: ScanContext): Name[] {
  const type = /^(credit )?cards?$/.test(phrase) ? 'card' : phrase === 'petty cash' && 'cash';
  return [...reference.accounts.values()]
    .filter(account => account.type === type)
    .map(({id}) => ({kind: 'account', id}));
}

/** The name and the currency of the books restrict nothing. */
function isOwnBusiness(phrase: string, {reference: {business}}: ScanContext): boolean {
  return (
    phrase === foldText(business.name) || (CURRENCY_WORDS[business.currency] ?? []).includes(phrase)
  );
}

function createNameMeaning(names: Name[], match: 'full' | 'partial' | 'synonym'): Meaning | null {
  return names.length === 0 ? null : {kind: 'name', names, match};
}

/** Returns the meaning of exactly the words from `start` to `end`. Earlier readings win. */
function findMeaning(
  words: Word[],
  start: number,
  end: number,
  context: ScanContext,
): Meaning | null {
  const keys = words.slice(start, end).map(word => word.key);
  const phrase = keys.join(' ');
  const cues = CUES_BY_PHRASE.get(phrase);
  const isBounded = createNameKey(keys.slice(0, 1)) !== '' && phrase.endsWith(' and') === false;
  const nameKey = isBounded ? createNameKey(keys) : '';
  const fullNames = (nameKey && context.vocabulary.fullNames.get(nameKey)) || [];
  const partialNames = (nameKey && context.vocabulary.partialNames.get(nameKey)) || [];
  const isOrdinary = keys.every(key => NEUTRAL_WORDS.has(key) || CUES_BY_PHRASE.has(key));
  const isName = isWrittenAsName(words, start);
  const ownNames = fullNames.filter(({kind}) => kind !== 'party');
  const [, moreThan, dayCount, dayCountOrMore] = DAYS_LATE.exec(phrase) ?? [];
  const count = phrase === 'one' ? null : parseCount(phrase);
  return (
    // "Sales" names a category, but it is also how owners say income.
    (cues?.includes('sales') ? null : createNameMeaning(ownNames, 'full')) ??
    (isName ? createNameMeaning(fullNames, 'full') : null) ??
    createNameMeaning(findSynonym(phrase, context), 'synonym') ??
    (cues ? {kind: 'cues', cues} : null) ??
    (isOwnBusiness(phrase, context) ? {kind: 'cues', cues: ['neutral']} : null) ??
    (isOrdinary && keys.length === 1 ? null : createNameMeaning(fullNames, 'full')) ??
    createNameMeaning(findAccountsByType(phrase, context), 'partial') ??
    ((dayCount ?? dayCountOrMore)
      ? {kind: 'daysLate', minDaysLate: Number(dayCount ?? dayCountOrMore) + (moreThan ? 1 : 0)}
      : null) ??
    (count === null ? null : {kind: 'number', value: count}) ??
    (isOrdinary && !isName ? null : createNameMeaning(partialNames, 'partial'))
  );
}

/** Lists every reading of every run of words, the preferred ones first. */
function listSpans(words: Word[], context: ScanContext): Span[] {
  const keys = words.map(word => word.key);
  const spans: Span[] = [];
  words.forEach((_, start) => {
    // "Add up to this month" does not say "up to this month".
    const isVerbPart = keys[start] === 'up' && keys[start - 1]?.startsWith('add');
    const period = isVerbPart ? null : parsePeriod(keys.slice(start), context.calendar);
    if (period) {
      const meaning: Meaning = {kind: 'period', mention: period.mention};
      spans.push({start, end: start + period.wordCount, meaning});
    }
    for (let end = start + 1; end <= Math.min(words.length, start + MAX_PHRASE_WORDS); end++) {
      const meaning = findMeaning(words, start, end, context);
      if (meaning) {
        spans.push({start, end, meaning});
      }
    }
  });
  // A period is not broken up by a phrase that overlaps it, but a longer name may contain one.
  const getRank = ({start, end, meaning}: Span): number =>
    end - start + ({period: 0.75, name: 0.5}[meaning.kind as string] ?? 0);
  return spans.sort((left, right) => getRank(right) - getRank(left));
}

/** An ordinary word in the position of a name, as in "spent on books", is an unknown name. */
function isUnknownName(words: Word[], index: number, meaning: Meaning): boolean {
  const key = words[index]?.key ?? '';
  if (meaning.kind === 'cues') {
    return (
      isWrittenAsName(words, index) &&
      words[index - 1]?.key !== 'on' &&
      meaning.cues[0] !== 'neutral'
    );
  }
  const isObject = OBJECT_OPENINGS.has(getOpening(words, index)) && !GENERIC_OBJECTS.has(key);
  return (
    meaning.kind === 'neutral' &&
    !DETERMINERS.has(key) &&
    (isObject || isWrittenAsName(words, index))
  );
}

/** Accepts a word that only describes the name beside it: "new equipment", "Trainline tickets". */
function acceptDescriptor(token: Token, index: number, tokens: Token[]): Token {
  const previous = tokens[index - 1];
  // "Shopify fees" are what Shopify was paid, in whichever category.
  if (token.key === 'fees' && previous?.kind === 'name' && previous.names[0]?.kind === 'party') {
    return {key: token.key, text: token.text, kind: 'cues', cues: ['spending']};
  }
  const isDescriptor =
    (NAME_PREFIXES.has(token.text) && tokens[index + 1]?.kind === 'name') ||
    (NAME_SUFFIXES.has(token.text) && previous?.kind === 'name');
  return token.kind === 'unknown' && isDescriptor ? {...token, kind: 'neutral'} : token;
}

function createTokens(words: Word[], context: ScanContext): Token[] {
  const spansByWord: (Span | undefined)[] = words.map(() => undefined);
  for (const span of listSpans(words, context)) {
    if (spansByWord.slice(span.start, span.end).every(other => other === undefined)) {
      spansByWord.fill(span, span.start, span.end);
    }
  }
  const tokens = words.flatMap(({key}, index) => {
    const {start, end, meaning}: Span = spansByWord[index] ?? {
      start: index,
      end: index + 1,
      meaning: {kind: NEUTRAL_WORDS.has(key) ? 'neutral' : 'unknown'},
    };
    const spanWords = words.slice(start, end);
    const token: Token = {
      ...(isUnknownName(words, index, meaning) ? {kind: 'unknown'} : meaning),
      key: spanWords.map(word => word.key).join(' '),
      text: spanWords.map(word => word.text).join(' '),
    };
    return index === start ? [token] : [];
  });
  return tokens.map(acceptDescriptor);
}

/** A word in the position of a name never becomes an ordinary word: "at Costa" is not "at cost". */
function correctUnknownWord(words: Word[], index: number, nameKeys: string[]): string | null {
  const key = words[index]?.key ?? '';
  if (MEANINGFUL_WORDS.has(key) || NEUTRAL_WORDS.has(key) || /\d/.test(key)) {
    return null;
  }
  const name = correctName(createNameKey([key]), nameKeys) ?? correctName(key, nameKeys);
  const opening = getOpening(words, index);
  return NAME_OPENINGS.has(opening) || OBJECT_OPENINGS.has(opening)
    ? (name ?? correctWord(key, [...PERIOD_WORDS, ...SYNONYM_WORDS, 'average', 'expenses']))
    : (correctWordStrictly(key, CORRECTABLE_WORDS) ?? correctWord(key, MEANINGFUL_WORDS) ?? name);
}

export function scanQuestion(question: string, context: ScanContext): Token[] {
  const words = splitWords(question);
  const tokens = createTokens(words, context);
  const unknownKeys = new Set(tokens.filter(({kind}) => kind === 'unknown').map(({key}) => key));
  if (unknownKeys.size === 0) {
    return tokens;
  }
  const {fullNames, partialNames} = context.vocabulary;
  const nameKeys = [...fullNames.keys(), ...partialNames.keys()];
  const correctedWords = words.map((word, index) => ({
    ...word,
    key: (unknownKeys.has(word.key) && correctUnknownWord(words, index, nameKeys)) || word.key,
  }));
  return createTokens(correctedWords, context);
}
