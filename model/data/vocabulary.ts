// Reads the model-labelled vocabulary. docs/model.md describes the format of its files.
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {CategoryKey, DEFAULT_CATEGORIES} from '../../src/services/setup/defaultCategories';
import {requireValue} from '../../src/utils/collections';

const VOCABULARY_DIRECTORY = join(__dirname, '../vocabulary');
const DEFAULT_STYLE = 'company';
const SECTION_HEADING = /^# /m;
const FIELD_START = /\n(?=[a-z]+:)/;

export interface Section {
  title: string;
  fields: Record<string, string[] | undefined>;
}

/** How a group of kinds name themselves, apart from their trade words. */
export interface NamingStyle {
  /** The share of names that have no trade word. */
  uninformativeShare: number;
  /** Proper names with placeholders, which `inventProperName` fills. */
  patterns: string[];
  /** The first and the last parts of coined names. */
  stems: string[];
  endings: string[];
  suffixShare: number;
  suffixes: string[];
  /** The prefixes of the payment processors that such businesses favour, as "TST*". */
  processors: string[];
}

/** A kind of business or payment, such as "hotel". */
export interface Kind {
  name: string;
  categoryKey: CategoryKey;
  /** The categories to which a minority of its payments belong. */
  otherCategoryKeys: CategoryKey[];
  /** How often it occurs among a small business's payees, relative to the other kinds. */
  weight: number;
  style: NamingStyle;
  /** Words and phrases that occur in the names of such businesses. */
  words: string[];
  /** The words that decide even after another kind's word, as in "Pizza Equipment". */
  headWords: string[];
  /** Model-labelled business names. */
  names: string[];
  /** Its OpenStreetMap tags, merchant category codes and NAICS code prefixes. */
  codes: {osm: string[]; mcc: string[]; naics: string[]};
  /** Words and names that the open data has under `codes`. */
  openWords: string[];
  openNames: string[];
}

/** Parses "# title" sections of "field: item, item" lists. A list may continue on indented lines. */
export function parseSections(text: string): Section[] {
  return text
    .split(SECTION_HEADING)
    .slice(1)
    .map(section => {
      const [title = '', ...fieldTexts] = section.split(FIELD_START);
      const fields = fieldTexts.map(fieldText => {
        const separatorIndex = fieldText.indexOf(':');
        const items = fieldText
          .slice(separatorIndex + 1)
          .replace(/\s+/g, ' ')
          .split(',');
        return [fieldText.slice(0, separatorIndex), items.map(item => item.trim()).filter(Boolean)];
      });
      return {title: title.trim(), fields: Object.fromEntries(fields)};
    });
}

export function readSections(fileName: string): Section[] {
  return parseSections(readFileSync(join(VOCABULARY_DIRECTORY, fileName), 'utf8'));
}

export function readNeutralList(name: string): string[] {
  return requireValue(readSections('neutral.txt')[0]?.fields[name], `The neutral list ${name}`);
}

function parseCategoryKey(text: string): CategoryKey {
  const category = DEFAULT_CATEGORIES.find(({key}) => key === text);
  if (!category) {
    throw new RangeError(`Expected the key of a default category, received "${text}"`);
  }
  return category.key;
}

function readStyles(): Map<string, NamingStyle> {
  return new Map(
    readSections('styles.txt').map(({title, fields}) => [
      title,
      {
        uninformativeShare: Number(fields.uninformative?.[0]),
        patterns: fields.patterns ?? [],
        stems: fields.stems ?? [],
        endings: fields.endings ?? [],
        suffixShare: Number(fields.suffixed?.[0]),
        suffixes: fields.suffixes ?? [],
        processors: fields.processors ?? [],
      },
    ]),
  );
}

/** Reads the kinds of every default category, without open data. */
export function readKinds(): Kind[] {
  const styles = readStyles();
  return DEFAULT_CATEGORIES.flatMap(({key}) =>
    readSections(`${key}.txt`).map(({title, fields}) => ({
      name: title,
      categoryKey: key,
      otherCategoryKeys: (fields.also ?? []).map(parseCategoryKey),
      weight: Number(fields.weight?.[0] ?? 1),
      style: requireValue(styles.get(fields.style?.[0] ?? DEFAULT_STYLE), `The style of ${title}`),
      words: [title, ...(fields.words ?? [])],
      headWords: fields.heads ?? [],
      names: fields.names ?? [],
      codes: {osm: fields.osm ?? [], mcc: fields.mcc ?? [], naics: fields.naics ?? []},
      openWords: [],
      openNames: [],
    })),
  );
}
