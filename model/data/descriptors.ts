// Generates payees as banks print them.
import type {CategoryKey} from '../../src/services/setup/defaultCategories';
import {requireValue} from '../../src/utils/collections';
import {Random, pickEarlyItem, pickInteger, pickItem, pickWeighted} from '../training/random';
import {Kind, NamingStyle, readNeutralList} from './vocabulary';

/** How often each of a kind's `otherCategoryKeys` is the label, relative to its own category. */
const OTHER_CATEGORY_WEIGHT = 0.35;
const LISTED_BUSINESS_SHARE = 0.3;
const PROCESSOR_SHARE = 0.12;
const TRUNCATED_SHARE = 0.6;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const PLACEHOLDER = /\{([a-z]+)\}/g;

/** Words that say nothing about the category. */
export interface NeutralWords {
  /** What banks and payment processors put before a name. */
  prefixes: string[];
  /** Legal forms and the like, which follow a name. */
  suffixes: string[];
  /** Personal names and all-purpose words from which businesses make their names. */
  names: string[];
  regions: string[];
  cities: string[];
  /** Any English words, most of which say nothing either. */
  dictionary: string[];
  /** Mostly surnames and places. They get no token, so the model meets them in pieces. */
  rareWords: string[];
}

export interface PayeeExample {
  payee: string;
  kind: Kind;
  categoryKey: CategoryKey;
}

/** Returns the vocabulary's neutral words, together with those from the open data. */
export function readNeutralWords(
  openCities: string[] = [],
  dictionary: string[] = [],
  rareWords: string[] = [],
): NeutralWords {
  return {
    prefixes: readNeutralList('prefixes'),
    suffixes: readNeutralList('suffixes'),
    names: readNeutralList('names'),
    regions: readNeutralList('regions'),
    cities: [...readNeutralList('cities'), ...openCities],
    dictionary,
    rareWords,
  };
}

/** Returns `name` with some of: no spaces, truncation, a prefix, a store number and a location. */
export function addDescriptorNoise(random: Random, neutral: NeutralWords, name: string): string {
  const pickSometimes = (probability: number, items: string[]): string[] =>
    random() < probability ? [pickItem(random, items)] : [];
  const spacedName = random() < 0.06 ? name.replaceAll(' ', '') : name;
  const fullName = [spacedName, ...pickSometimes(0.08, neutral.suffixes)].join(' ');
  return [
    ...pickSometimes(0.15, neutral.prefixes),
    random() < TRUNCATED_SHARE ? fullName.slice(0, pickInteger(random, 16, 25)) : fullName,
    ...pickSometimes(0.3, [`#${pickInteger(random, 1, 9999)}`]),
    ...pickSometimes(0.25, neutral.cities),
    ...pickSometimes(0.15, neutral.regions),
  ]
    .join(' ')
    .toUpperCase();
}

function inventProperName(random: Random, neutral: NeutralWords, style: NamingStyle): string {
  const pickLetter = (): string => pickItem(random, LETTERS);
  const pickWord = (): string => pickItem(random, neutral.dictionary);
  const placeholders: Record<string, () => string> = {
    none: () => '',
    name: () => pickItem(random, neutral.names),
    city: () => pickItem(random, neutral.cities),
    word: pickWord,
    rare: () => pickItem(random, neutral.rareWords),
    stem: () => pickItem(random, style.stems),
    ending: () => pickItem(random, style.endings),
    initials: () => Array.from({length: pickInteger(random, 1, 3)}, pickLetter).join(''),
    coined: () => pickWord().slice(0, pickInteger(random, 3, 6)) + pickItem(random, style.endings),
  };
  return pickItem(random, style.patterns).replace(PLACEHOLDER, (_, key: string) =>
    requireValue(placeholders[key], `The placeholder ${key}`)(),
  );
}

function createName(random: Random, neutral: NeutralWords, kind: Kind, otherKind: Kind): string {
  const {words, headWords, names, openWords, openNames, style} = kind;
  const pickWord = (): string => pickEarlyItem(random, words);
  const inventName = (...tradeWords: string[]): string =>
    [
      style.processors.length > 0 && random() < PROCESSOR_SHARE
        ? pickItem(random, style.processors)
        : '',
      inventProperName(random, neutral, style),
      ...tradeWords,
      random() < style.suffixShare ? pickItem(random, style.suffixes) : '',
    ]
      .filter(Boolean)
      .join(' ');
  // The app puts the kind before a business that it finds in its list.
  const addKindSometimes = (name: string): string =>
    `${random() < LISTED_BUSINESS_SHARE ? kind.name : ''} ${name}`;
  // A list's weight grows slowly with its length, so that a short list is not overlearned.
  const getWeight = (items: string[]): number => Math.sqrt(items.length);
  if (random() < style.uninformativeShare) {
    return inventName();
  }
  return pickWeighted(random, [
    {weight: getWeight(names) * 0.9, create: () => addKindSometimes(pickEarlyItem(random, names))},
    {
      weight: getWeight(openNames) * 0.3,
      create: () => addKindSometimes(pickItem(random, openNames)),
    },
    {weight: getWeight(words) * 1.4, create: () => inventName(pickWord())},
    {weight: getWeight(words) * 0.3, create: pickWord},
    {weight: getWeight(headWords), create: () => inventName(pickItem(random, headWords))},
    {weight: getWeight(words) * 0.2, create: () => inventName(pickWord(), pickWord())},
    {
      weight: getWeight(headWords),
      create: () => inventName(pickItem(random, otherKind.words), pickItem(random, headWords)),
    },
    {weight: getWeight(openWords) * 0.3, create: () => inventName(pickItem(random, openWords))},
  ]).create();
}

export function createPayeeExample(
  random: Random,
  neutral: NeutralWords,
  kinds: Kind[],
): PayeeExample {
  const kind = pickWeighted(random, kinds);
  const {categoryKey} = pickWeighted(random, [
    {categoryKey: kind.categoryKey, weight: 1},
    ...kind.otherCategoryKeys.map(key => ({categoryKey: key, weight: OTHER_CATEGORY_WEIGHT})),
  ]);
  return {
    payee: addDescriptorNoise(
      random,
      neutral,
      createName(random, neutral, kind, pickItem(random, kinds)),
    ),
    kind,
    categoryKey,
  };
}
