import {BusinessGroup, getBusinessKey} from '../../src/services/ai/model/knownBusinesses';
import {splitWords} from '../../src/services/ai/model/modelText';
import {groupBy} from '../../src/utils/collections';
import type {Kind} from './vocabulary';

/** The open data has many little-known names, so it needs longer ones. */
const MIN_DISTINCTIVE_LENGTHS = {vocabulary: 4, openData: 8};
const LATIN_KEY = /^[a-z0-9]{2,}$/;

/** Per source, the names that are also ordinary words, surnames or places. */
export type AmbiguousWords = Record<'vocabulary' | 'openData', Set<string>>;

interface Entry {
  key: string;
  kind: Kind;
  isAmbiguous: boolean;
}

/**
 * Lists the known businesses by kind. The vocabulary overrules the open data, and a name that one
 * source has in two categories is left out.
 */
export function createBusinessGroups(
  kinds: Kind[],
  ambiguousWords: AmbiguousWords,
): BusinessGroup[] {
  const tradeKeys = new Set(
    kinds.flatMap(kind => kind.words).map(word => getBusinessKey(splitWords(word))),
  );

  function listEntries(source: keyof AmbiguousWords): Entry[] {
    return kinds.flatMap(kind =>
      (source === 'vocabulary' ? kind.names : kind.openNames).map(name => {
        const key = getBusinessKey(splitWords(name));
        const isCommonWord = ambiguousWords[source].has(key);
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
