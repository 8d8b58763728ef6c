// Generates payees as banks print them.
import type {CategoryKey} from '../../src/services/setup/defaultCategories';
import {requireValue} from '../../src/utils/collections';
import {Random, pickInteger, pickItem, pickWeighted} from '../training/random';
import {Kind, readSections} from './vocabulary';

/** How often each of a kind's `otherCategoryKeys` is the label, relative to its own category. */
const OTHER_CATEGORY_WEIGHT = 0.35;
/** The share of examples whose name says nothing about the business, as many real names do. */
const UNINFORMATIVE_SHARE = 0.1;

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
}

export interface PayeeExample {
  payee: string;
  kind: Kind;
  categoryKey: CategoryKey;
}

export function readNeutralWords(): NeutralWords {
  const fields = readSections('neutral.txt')[0]?.fields ?? {};
  const getList = (name: string): string[] => requireValue(fields[name], `The list ${name}`);
  return {
    prefixes: getList('prefixes'),
    suffixes: getList('suffixes'),
    names: getList('names'),
    regions: getList('regions'),
    cities: getList('cities'),
  };
}

/** Returns `name` with some of: no spaces, truncation, a prefix, a store number and a location. */
export function addDescriptorNoise(random: Random, neutral: NeutralWords, name: string): string {
  const pickSometimes = (probability: number, items: string[]): string[] =>
    random() < probability ? [pickItem(random, items)] : [];
  const spacedName = random() < 0.06 ? name.replaceAll(' ', '') : name;
  const fullName = [spacedName, ...pickSometimes(0.2, neutral.suffixes)].join(' ');
  return [
    ...pickSometimes(0.2, neutral.prefixes),
    random() < 0.4 ? fullName.slice(0, pickInteger(random, 16, 25)) : fullName,
    ...pickSometimes(0.3, [`#${pickInteger(random, 1, 9999)}`]),
    ...pickSometimes(0.25, neutral.cities),
    ...pickSometimes(0.15, neutral.regions),
  ]
    .join(' ')
    .toUpperCase();
}

function inventProperName(random: Random, neutral: NeutralWords): string {
  const createInitials = (): string =>
    Array.from({length: pickInteger(random, 1, 3)}, () =>
      String.fromCharCode(pickInteger(random, 97, 122)),
    ).join('');
  const pickName = (): string => pickItem(random, neutral.names);
  return pickWeighted(random, [
    {weight: 5, create: pickName},
    {weight: 2, create: () => `${pickName()} ${pickName()}`},
    {weight: 1.5, create: () => pickItem(random, neutral.cities)},
    {weight: 1.5, create: createInitials},
    {weight: 1, create: () => pickName().slice(0, pickInteger(random, 3, 5)) + createInitials()},
  ]).create();
}

function createName(random: Random, neutral: NeutralWords, kind: Kind): string {
  const {words, names, openWords, openNames} = kind;
  const pickWord = (): string => pickItem(random, words);
  const inventName = (): string => inventProperName(random, neutral);
  // A list's weight grows with its length, so that the items of a short list are not overlearned.
  const getWeight = (items: string[]): number => Math.sqrt(items.length);
  return pickWeighted(random, [
    {weight: getWeight(names), create: () => pickItem(random, names)},
    {weight: getWeight(openNames) * 0.3, create: () => pickItem(random, openNames)},
    {weight: getWeight(words) * 1.4, create: () => `${inventName()} ${pickWord()}`},
    {weight: getWeight(words) * 0.3, create: pickWord},
    {weight: getWeight(words) * 0.2, create: () => `${inventName()} ${pickWord()} ${pickWord()}`},
    {
      weight: getWeight(openWords) * 0.3,
      create: () => `${inventName()} ${pickItem(random, openWords)}`,
    },
  ]).create();
}

export function createPayeeExample(
  random: Random,
  neutral: NeutralWords,
  kinds: Kind[],
): PayeeExample {
  const kind = pickWeighted(random, kinds);
  const name =
    random() < UNINFORMATIVE_SHARE
      ? inventProperName(random, neutral)
      : createName(random, neutral, kind);
  const {categoryKey} = pickWeighted(random, [
    {categoryKey: kind.categoryKey, weight: 1},
    ...kind.otherCategoryKeys.map(key => ({categoryKey: key, weight: OTHER_CATEGORY_WEIGHT})),
  ]);
  return {
    payee: addDescriptorNoise(random, neutral, name),
    kind,
    categoryKey,
  };
}
