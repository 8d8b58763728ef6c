import {sql} from 'drizzle-orm';
import {selectRows} from '../../../database/bulk';
import type {Session} from '../../../database/database';
import {customers, transactions} from '../../../database/schema';
import {parsePayee} from '../../../utils/payee';
import type {ReferenceData} from '../../settings/referenceData';
import {createWordSet, splitWords} from './words';

export type Name =
  | {kind: 'category'; id: number | null}
  | {kind: 'account'; id: number}
  | {kind: 'party'; normPayee: string};

/** The names in the books, by the key of `createNameKey`. */
export interface Vocabulary {
  fullNames: Map<string, Name[]>;
  /** Each run of consecutive words in a longer name. */
  partialNames: Map<string, Name[]>;
  /** Customers by the `normPayee` of their name, which their bank lines share. */
  customers: {id: number; name: string; normPayee: string}[];
}

const IGNORED_WORDS = createWordSet('- and the ltd limited llc inc plc gmbh llp pty');
const MAX_PARTIAL_WORDS = 6;
const UNCATEGORISED_NAMES = ['uncategorised', 'uncategorized'];

/** Returns a key that ignores spacing, plurals and possessives, so "Screw Fix's" finds Screwfix. */
export function createNameKey(keys: string[]): string {
  let nameKey = '';
  for (const key of keys) {
    if (!IGNORED_WORDS.has(key)) {
      nameKey += key.length > 3 && key.endsWith('s') ? key.slice(0, -1) : key;
    }
  }
  return nameKey;
}

function addEntry(index: Map<string, Name[]>, key: string, name: Name): void {
  const names = index.get(key);
  if (names === undefined) {
    index.set(key, [name]);
  } else if (names.at(-1) !== name) {
    names.push(name);
  }
}

function addName(vocabulary: Vocabulary, keys: string[], name: Name): void {
  addEntry(vocabulary.fullNames, createNameKey(keys), name);
  const wordCount = Math.min(keys.length, MAX_PARTIAL_WORDS);
  for (let start = 0; start < wordCount && keys.length > 1; start++) {
    for (let end = start + 1; end <= wordCount; end++) {
      addEntry(vocabulary.partialNames, createNameKey(keys.slice(start, end)), name);
    }
  }
}

function splitKeys(text: string): string[] {
  return splitWords(text).map(word => word.key);
}

async function listNormPayees(session: Session): Promise<string[]> {
  // Each half reads one of the two partial indexes on norm_payee, and not the table.
  const selectPayees = sql`select distinct ${transactions.normPayee} as name from ${transactions}`;
  const rows = await selectRows(
    session,
    {name: sql<string>`name`},
    sql`(${selectPayees} where ${transactions.status} = 'confirmed'
      union ${selectPayees} where ${transactions.status} <> 'confirmed')`,
  );
  return rows.map(row => row.name);
}

export async function loadVocabulary(
  session: Session,
  reference: ReferenceData,
): Promise<Vocabulary> {
  const customerRows = await selectRows(
    session,
    {id: customers.id, name: customers.name},
    sql`${customers}`,
  );
  const vocabulary: Vocabulary = {
    fullNames: new Map(),
    partialNames: new Map(),
    customers: customerRows.map(row => ({...row, normPayee: parsePayee(row.name).normPayee})),
  };
  for (const {id, name} of reference.categories.values()) {
    addName(vocabulary, splitKeys(name), {kind: 'category', id});
  }
  for (const name of UNCATEGORISED_NAMES) {
    addName(vocabulary, [name], {kind: 'category', id: null});
  }
  for (const {id, name} of reference.accounts.values()) {
    addName(vocabulary, splitKeys(name), {kind: 'account', id});
  }
  const normPayees = new Set(await listNormPayees(session));
  for (const {name, normPayee} of vocabulary.customers) {
    normPayees.add(normPayee);
    // normPayee drops numbers, which a name such as "Studio 54" is typed with.
    addEntry(vocabulary.fullNames, createNameKey(splitKeys(name)), {kind: 'party', normPayee});
  }
  for (const normPayee of normPayees) {
    addName(vocabulary, normPayee.split(' '), {kind: 'party', normPayee});
  }
  return vocabulary;
}
