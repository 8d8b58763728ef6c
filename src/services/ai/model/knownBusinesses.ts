import {parsePayee} from '../../../utils/payee';
import {Word, splitWords} from './modelText';

const MAX_NAME_WORD_COUNT = 6;
/** A shorter one-word name matches by accident too often, unless it starts the payee's name. */
const MIN_INNER_WORD_LENGTH = 9;
export const OPTIONAL_WORDS = new Set(['the', 'and']);

/** One entry of knownBusinesses.json. Names are `getBusinessKey` results, separated by spaces. */
export interface BusinessGroup {
  /** What the businesses sell or do: "fuel", "hotel". */
  kind: string;
  categoryKey: string;
  /** Identify the business also among other words. */
  names: string;
  /** Are also ordinary words ("shell", "target"), so they count only as a payee's whole name. */
  ambiguousNames: string;
}

export interface KnownBusiness {
  /** The payee's words that name the business. */
  name: string;
  kind: string;
  categoryKey: string;
}

/** Joins `words` without spaces, so that "Wal-Mart", "WAL MART" and "Walmart" are one name. */
export function getBusinessKey(words: Word[]): string {
  return words.map(word => (OPTIONAL_WORDS.has(word.key) ? '' : word.key)).join('');
}

function indexGroups(
  groups: BusinessGroup[],
  field: 'names' | 'ambiguousNames',
): Map<string, BusinessGroup> {
  const index = new Map<string, BusinessGroup>();
  for (const group of groups) {
    group[field].split(' ').forEach(name => index.set(name, group));
  }
  index.delete('');
  return index;
}

function lookUpName(index: Map<string, BusinessGroup>, words: Word[]): KnownBusiness | null {
  const group = index.get(getBusinessKey(words));
  return group
    ? {
        name: words.map(word => word.text).join(' '),
        kind: group.kind,
        categoryKey: group.categoryKey,
      }
    : null;
}

/** Returns the index of the first word after the bank's and the payment processor's boilerplate. */
function findNameStart(payee: string, words: Word[]): number {
  const [firstWord] = splitWords(parsePayee(payee).displayPayee);
  return Math.max(
    words.findIndex(word => word.key === firstWord?.key),
    0,
  );
}

function selectWordsBeforeNumber(words: Word[]): Word[] {
  const lastIndex = words.findIndex(word => word.isBeforeNumber);
  return lastIndex < 0 ? words : words.slice(0, lastIndex + 1);
}

/** Returns a function that finds the first, and then longest, known business in a payee. */
export function createBusinessFinder(
  groups: BusinessGroup[],
): (payee: string) => KnownBusiness | null {
  const names = indexGroups(groups, 'names');
  const ambiguousNames = indexGroups(groups, 'ambiguousNames');
  return payee => {
    const words = splitWords(payee);
    const nameStart = findNameStart(payee, words);
    for (let start = 0; start < words.length; start++) {
      const isSingleWordAllowed =
        start === nameStart || words[start]!.key.length >= MIN_INNER_WORD_LENGTH;
      const minEnd = start + (isSingleWordAllowed ? 1 : 2);
      for (let end = Math.min(start + MAX_NAME_WORD_COUNT, words.length); end >= minEnd; end--) {
        const business = lookUpName(names, words.slice(start, end));
        if (business) {
          return business;
        }
      }
    }
    return lookUpName(ambiguousNames, selectWordsBeforeNumber(words.slice(nameStart)));
  };
}
