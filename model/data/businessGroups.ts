import {BusinessGroup, getBusinessKey} from '../../src/services/ai/model/knownBusinesses';
import {splitWords} from '../../src/services/ai/model/modelText';
import {groupBy} from '../../src/utils/collections';
import type {Kind} from './vocabulary';

/** A one-word name among this many most frequent English words is ambiguous. */
const COMMON_WORD_COUNTS = {vocabulary: 25_000, openData: 150_000};
const MIN_DISTINCTIVE_LENGTHS = {vocabulary: 5, openData: 8};
const LATIN_KEY = /^[a-z0-9]{2,}$/;

interface Entry {
  key: string;
  kind: Kind;
  isAmbiguous: boolean;
}

/**
 * Lists the known businesses by kind. The vocabulary overrules the open data, and a name that one
 * source has in two categories is left out. `wordRanks` gives each English word's frequency rank.
 */
export function createBusinessGroups(
  kinds: Kind[],
  wordRanks: Map<string, number>,
): BusinessGroup[] {
  const tradeKeys = new Set(
    kinds.flatMap(kind => kind.words).map(word => getBusinessKey(splitWords(word))),
  );

  function listEntries(source: 'vocabulary' | 'openData'): Entry[] {
    return kinds.flatMap(kind =>
      (source === 'vocabulary' ? kind.names : kind.openNames).map(name => {
        const key = getBusinessKey(splitWords(name));
        // "Mike's" is as ambiguous as "Mike".
        const isCommonWord = [key, key.replace(/s$/, '')].some(
          word => (wordRanks.get(word) ?? Infinity) < COMMON_WORD_COUNTS[source],
        );
        return {
          key,
          kind,
          isAmbiguous: isCommonWord || key.length < MIN_DISTINCTIVE_LENGTHS[source],
        };
      }),
    );
  }

  const entriesByKey = new Map([
    ...groupBy(listEntries('openData'), entry => entry.key),
    ...groupBy(listEntries('vocabulary'), entry => entry.key),
  ]);
  const entries = [...entriesByKey.values()]
    .filter(group => new Set(group.map(entry => entry.kind.categoryKey)).size === 1)
    .flatMap(group => group.slice(0, 1))
    .filter(({key}) => LATIN_KEY.test(key) && !tradeKeys.has(key));

  return [...groupBy(entries, entry => entry.kind)].map(([kind, kindEntries]) => {
    const joinKeys = (isAmbiguous: boolean): string =>
      kindEntries
        .flatMap(entry => (entry.isAmbiguous === isAmbiguous ? entry.key : []))
        .sort()
        .join(' ');
    return {
      kind: kind.name,
      categoryKey: kind.categoryKey,
      names: joinKeys(false),
      ambiguousNames: joinKeys(true),
    };
  });
}
