// Turns the names in a question into records of the books, or asks which one is meant.
import type {Session} from '../../../database/database';
import type {Category} from '../../../types';
import {getCategoryByKey} from '../../settings/referenceData';
import {DeclinedError} from './declinedError';
import {Party, loadParties, selectParties} from './parties';
import type {ScanContext} from './scanQuestion';
import {NameToken, Token, collectCues, hasCue} from './tokens';
import {Name, createNameKey} from './vocabulary';

type Entity = {name: string} & (
  | {kind: 'category'; category: Category | null}
  | {kind: 'account'; accountId: number}
  | {kind: 'party'; party: Party}
);

/** A category, a party, or a party within a category, as in "fuel at Shell". */
export interface Topic {
  /** Null is uncategorised money. */
  category?: Category | null;
  party?: Party;
  isExcluded: boolean;
}

export interface ResolvedNames {
  topics: Topic[];
  accountIds: number[];
  /** The words that were read as a name that they do not spell. */
  readings: {text: string; name: string}[];
}

export const UNCATEGORISED_NAME = 'Uncategorised';
const MAX_CHOICE_COUNT = 6;

function createEntity(name: Name, {reference}: ScanContext): Entity[] {
  if (name.kind === 'category') {
    const category = reference.categories.get(name.id ?? 0) ?? null;
    return [{kind: 'category', category, name: category?.name ?? UNCATEGORISED_NAME}];
  }
  const account = name.kind === 'account' && reference.accounts.get(name.id);
  return account ? [{kind: 'account', accountId: account.id, name: account.name}] : [];
}

/** Keeps the parties that the rest of the question fits, if any does. */
function narrowParties(parties: Party[], tokens: Token[], {reference}: ScanContext): Party[] {
  const cues = collectCues(tokens);
  const categoryIds = tokens.flatMap(token =>
    token.kind === 'name'
      ? token.names.flatMap(name => (name.kind === 'category' ? [name.id] : []))
      : [],
  );
  if (cues.has('vat')) {
    categoryIds.push(getCategoryByKey(reference, 'taxPayments').id);
  }
  const fittingParties = parties.filter(({customerIds, uses}) =>
    cues.has('owed') || cues.has('late')
      ? customerIds.length > 0
      : uses.some(use => categoryIds.includes(use.categoryId)),
  );
  return fittingParties.length > 0 ? fittingParties : parties;
}

async function listEntities(
  session: Session,
  token: NameToken,
  tokens: Token[],
  context: ScanContext,
): Promise<Entity[]> {
  const ownEntities = token.names.flatMap(name => createEntity(name, context));
  if (ownEntities.length > 0) {
    return ownEntities;
  }
  const nameKey = createNameKey(token.key.split(' '));
  const normPayees = [
    ...token.names,
    ...(context.vocabulary.partialNames.get(nameKey) ?? []),
  ].flatMap(name => (name.kind === 'party' ? [name.normPayee] : []));
  const candidates = await loadParties(session, context.vocabulary, normPayees);
  const parties = token.match === 'full' ? candidates : narrowParties(candidates, tokens, context);
  return selectParties(parties, nameKey, token.text).map(party => ({
    kind: 'party',
    party,
    name: party.name,
  }));
}

/** Offers the question again with each of `entities` in place of `ambiguousTokens`. */
function createChoiceError(entities: Entity[], ambiguousTokens: Token[], tokens: Token[]): Error {
  const choices = entities.slice(0, MAX_CHOICE_COUNT).map(entity => {
    const fullName = entity.kind === 'party' ? entity.party.normPayees[0] : entity.name;
    const texts = tokens.map(token => (ambiguousTokens.includes(token) ? fullName : token.text));
    return {label: entity.name, question: texts.join(' ')};
  });
  const text = ambiguousTokens.map(token => token.text).join(' ');
  return new DeclinedError({reason: 'ambiguousName', text, choices});
}

/** Splits the question where a new topic can start: "fuel and insurance", "apart from rent". */
function splitClauses(tokens: Token[]): {nameTokens: NameToken[]; isExcluded: boolean}[] {
  const clauses = [{nameTokens: [] as NameToken[], isExcluded: false}];
  tokens.forEach((token, index) => {
    const clause = clauses.at(-1);
    const isComparedWith = token.key === 'with' || token.key === 'to';
    if (token.kind === 'name') {
      clause?.nameTokens.push(token);
    } else if (hasCue(token, 'exclude')) {
      clauses.push({nameTokens: [], isExcluded: true});
    } else if (
      hasCue(token, 'and', 'compare') ||
      (isComparedWith && tokens.slice(0, index).some(earlier => earlier.key === 'compare'))
    ) {
      clauses.push({nameTokens: [], isExcluded: clause?.isExcluded ?? false});
    }
  });
  return clauses;
}

export async function resolveNames(
  session: Session,
  tokens: Token[],
  context: ScanContext,
): Promise<ResolvedNames> {
  const result: ResolvedNames = {topics: [], accountIds: [], readings: []};
  for (const {nameTokens, isExcluded} of splitClauses(tokens)) {
    const entities = new Map<string, Entity>();
    for (const token of nameTokens) {
      const candidates = await listEntities(session, token, tokens, context);
      const [entity] = candidates;
      if (entity === undefined || candidates.length > 1) {
        throw createChoiceError(candidates, [token], tokens);
      }
      entities.set(entity.kind + entity.name, entity);
      if (token.match === 'synonym' && !token.text.includes(' ')) {
        result.readings.push({text: token.text, name: entity.name});
      }
    }
    const members = [...entities.values()];
    const categories = members.filter(entity => entity.kind === 'category');
    const parties = members.filter(entity => entity.kind === 'party');
    const accounts = members.filter(entity => entity.kind === 'account');
    const [category, party] = [categories[0]?.category, parties[0]?.party];
    if (categories.length > 1) {
      const categoryTokens = nameTokens.filter(({names}) => names[0]?.kind === 'category');
      throw createChoiceError(categories, categoryTokens, tokens);
    }
    // "Shell Energy" is an unknown name, not Shell within Utilities, when Shell has no such entry.
    const isForeignCategory =
      category && party?.uses.every(use => use.categoryId !== category.id) && !party.customerIds[0];
    if (parties.length > 1 || isForeignCategory || (isExcluded && accounts.length > 0)) {
      const text = nameTokens.map(token => token.text).join(' ');
      throw new DeclinedError({reason: 'unknownWords', text});
    }
    result.accountIds.push(...accounts.map(account => account.accountId));
    // "Hotels and trains" is one category, which must not be counted twice.
    const isRepeated = result.topics.some(
      topic =>
        topic.category === category &&
        topic.party?.name === party?.name &&
        topic.isExcluded === isExcluded,
    );
    if ((category !== undefined || party) && !isRepeated) {
      result.topics.push({category, party, isExcluded});
    }
  }
  return result;
}
