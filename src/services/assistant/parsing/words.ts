import {foldText} from '../../../utils/text';

export interface Word {
  /** Lower case, without accents or punctuation. */
  key: string;
  /** As typed. */
  text: string;
}

/** Contractions, abbreviations and punctuation, each with its standard form. */
const REWRITES: [RegExp, string][] = [
  [/\bcan'?t\b/gi, 'can not'],
  [/\bwon't\b/gi, 'will not'],
  [/\b(has|have|had|is|are|was|were|do|does|did|should|would|could)n'?t\b/gi, '$1 not'],
  [/\b(what|who|how|where|that|there)'?s\b/gi, '$1 is'],
  [/\bi'?m\b/gi, 'I am'],
  [/\b(i|we|what|who)'?ve\b/gi, '$1 have'],
  [/'re\b/gi, ' are'],
  [/\b(how|what|where)'d\b/gi, '$1 did'],
  [/'d\b/gi, ' would'],
  [/'ll\b/gi, ' will'],
  [/\b(this|last) year's (q[1-4])\b/gi, '$2 $1 year'],
  [/'s\b/gi, ''],
  [/\b(wat|wot|wht)\b/gi, 'what'],
  [/\bhw\b/gi, 'how'],
  [/\b(mth|mnth)(s?)\b/gi, 'month$2'],
  [/\bwk(s?)\b/gi, 'week$1'],
  [/\bw\/c\b/gi, 'week commencing'],
  [/\btl;?dr\b/gi, 'summary'],
  [/\ba\/r\b/gi, 'receivables'],
  // A time of day is a greeting only at the start.
  [/^(morning|afternoon|evening)\b/i, 'hello'],
  // "But" joins two clauses here, and excludes nothing.
  [/\bbut(?= (i|we|can|could|would|do|did|how|what|who|which|where|why)\b)/gi, ''],
  // The business as the subject of a verb is its owner: "what did the shop take".
  [
    /\b(did|has|does) (?:the|my|our) (?:shop|store|business|company|firm)\b(?! (?:account|card|rent|insurance))/gi,
    '$1 we',
  ],
  [
    /\b(is|was|of) (the|my|our) (?:shop|store)\b(?! (?:i|we|that|which|where|with|rent)\b)/gi,
    '$1 $2 business',
  ],
  // "In" belongs to the verb when another preposition, or nothing, follows it.
  [
    /\b(?:pay|paid) in(?= (?:during|in|on|over|since|between|from|so far|today|yesterday)\b|\W*$)/gi,
    'deposited',
  ],
  [/\bthe first of\b/gi, 'the 1st of'],
  [/ '(\d\d)\b/g, ' 20$1'],
  [/(#|\bno\.? ?|\bnumber )1\b/gi, 'top'],
  [/\s[&+]\s/g, ' and '],
  // A hyphen joins the words of "year-to-date", but means "to" in "Oct-Dec".
  [/([a-z])-(?!(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))(?=[a-z])/gi, '$1 '],
  [/(\d\/\d+)-(?=\d+\/)/g, '$1 - '],
  [/(\w)\s*[–—]\s*(\w)/g, '$1 - $2'],
];
/** A date or number with its separators, a word, a hyphen, or a symbol that changes the meaning. */
const WORD_PATTERN = /\d+(?:[-/.,]\d+)+|[\p{L}\p{N}\p{Sc}]+(?:[&'.][\p{L}\p{N}]+)*|[-%<>=]/gu;
const NUMERIC = /^[\d/.,-]+$/;

/** Splits `text` into words, with contractions expanded and possessives removed. */
export function splitWords(text: string): Word[] {
  const expandedText = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize().replace(/[’‘`]/g, "'"),
  );
  return (expandedText.match(WORD_PATTERN) ?? []).map(word => ({
    text: word,
    key: NUMERIC.test(word) ? word : foldText(word).replace(/[&'.]/g, ''),
  }));
}

function expandChoices(phrase: string): string[] {
  const match = /\(([^()]*)\)/.exec(phrase);
  return match
    ? (match[1] ?? '').split('|').flatMap(option => expandChoices(phrase.replace(match[0], option)))
    : [phrase.trim().replace(/\s+/g, ' ')];
}

/**
 * Maps each phrase to the keys that list it. A list is comma-separated, and "(a|b)" in a phrase is
 * a choice whose options may be empty.
 */
export function indexPhrases<Key extends string>(
  phraseLists: Partial<Record<Key, string>>,
): Map<string, Key[]> {
  const index = new Map<string, Key[]>();
  for (const [key, list] of Object.entries(phraseLists) as [Key, string][]) {
    for (const phrase of list.split(',').flatMap(expandChoices)) {
      index.set(phrase, [...(index.get(phrase) ?? []), key]);
    }
  }
  return index;
}

export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

const NUMBER_WORDS = [
  ...createWordSet(`one two three four five six seven eight nine ten eleven twelve thirteen
    fourteen fifteen sixteen seventeen eighteen nineteen twenty`),
];
const NUMBERS = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
  ['thirty', 30],
  ['sixty', 60],
  ['ninety', 90],
]);

/** A regular expression source for the numbers that `parseCount` reads. */
export const COUNT_PATTERN = `\\d{1,3}|${[...NUMBERS.keys()].join('|')}`;

/** Returns the value of a number below 1,000 in digits or as a word, or null. */
export function parseCount(word: string): number | null {
  return /^\d{1,3}$/.test(word) ? Number(word) : (NUMBERS.get(word) ?? null);
}
