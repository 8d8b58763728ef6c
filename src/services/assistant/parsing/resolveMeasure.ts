// Decides what a question measures: spending, income, profit or tax.
import type {Category} from '../../../types';
import type {Measure} from '../query';
import type {Cue} from './cues';
import {DeclinedError} from './declinedError';
import type {Topic} from './resolveNames';
import {Token, hasCue} from './tokens';

type Side = 'spending' | 'income';

/** Money moves both ways in these transfer categories, so the question's verb picks the direction. */
export function isTwoWayCategory({type, key}: Category): boolean {
  const oneWayKeys = ['drawings', 'contributions', 'incomeTax', 'taxPayments'];
  return type === 'transfer' && !oneWayKeys.includes(key ?? '');
}

function getCategorySide({type, key}: Category): Side {
  return type === 'income' || key === 'contributions' ? 'income' : 'spending';
}

function getUsualSide({category, party}: Topic): Side {
  if (category) {
    return getCategorySide(category);
  }
  return party?.customerIds[0] || party?.uses[0]?.direction === 'in' ? 'income' : 'spending';
}

/** Returns whether the question sets income against spending: "did I earn more than I spent". */
export function isTwoSided(cues: Set<Cue>): boolean {
  const isJoined = cues.has('and') || cues.has('compare') || cues.has('minus');
  const hasSpending = cues.has('spending') || cues.has('pay') || cues.has('minus');
  return isJoined && hasSpending && (cues.has('income') || cues.has('make') || cues.has('moneyIn'));
}

function resolveTaxMeasure(cues: Set<Cue>): Measure {
  const hasAny = (...candidates: Cue[]): boolean => candidates.some(cue => cues.has(cue));
  const isCollected = hasAny('output', 'collect', 'charge', 'invoice', 'income');
  const isPaid = hasAny('input', 'pay', 'spending');
  if (isCollected === isPaid || hasAny('payable', 'owed')) {
    return 'taxNet';
  }
  return isCollected ? 'taxCollected' : 'taxPaid';
}

/** Reads "pay", "charge" and "invoice" by who does it: "did I pay" or "who paid". */
function resolveVerb(tokens: Token[], usualSide: Side | undefined): Measure | null {
  const verbIndex = tokens.findIndex(token => hasCue(token, 'pay', 'charge', 'invoice'));
  const verb = tokens[verbIndex];
  if (verb === undefined) {
    return null;
  }
  const actor = tokens
    .slice(0, verbIndex)
    .filter(token => /^(i|we)$/.test(token.key) || token.kind === 'name' || hasCue(token, 'who'))
    .at(-1);
  const isOwnAction = actor?.kind === 'neutral' && !hasCue(verb, 'entry');
  if (!hasCue(verb, 'pay')) {
    const side = usualSide ?? (hasCue(verb, 'invoice') ? 'income' : 'spending');
    // In "did I have any charges", the word is a noun and the owner charged nobody.
    const isOwnCharge =
      actor?.kind === 'neutral' && !usualSide && !/^(charges|bills)$/.test(verb.key);
    return side === 'income' || isOwnCharge ? 'invoiced' : 'spending';
  }
  // In "what did Brook spend", the money is Brook's.
  const isSpentByParty =
    verb.key.startsWith('spen') &&
    actor?.kind === 'name' &&
    actor.names[0]?.kind === 'party' &&
    /^(did|does|has)$/.test(tokens[verbIndex - 2]?.key ?? '');
  if (isSpentByParty) {
    return 'income';
  }
  const preposition =
    tokens[verbIndex + 2]?.kind === 'name' ? tokens[verbIndex + 1]?.key : undefined;
  if (isOwnAction || preposition === 'to') {
    return 'spending';
  }
  return usualSide ?? (hasCue(actor, 'who') ? 'income' : 'spending');
}

function resolveSide(tokens: Token[], cues: Set<Cue>, topics: Topic[]): Measure | null {
  const [topic] = topics;
  const supplierSide = cues.has('payeeGroup') ? 'spending' : undefined;
  const groupSide = cues.has('customerGroup') ? 'income' : supplierSide;
  const usualSide = topic ? getUsualSide(topic) : groupSide;
  if (cues.has('spending') || cues.has('income') || cues.has('collect')) {
    const isInvoiced = cues.has('invoice') && cues.has('sales');
    return cues.has('spending') ? 'spending' : isInvoiced ? 'invoiced' : 'income';
  }
  const verbMeasure = resolveVerb(tokens, usualSide);
  if (verbMeasure !== null || usualSide !== undefined) {
    return verbMeasure ?? (cues.has('make') && !cues.has('entry') ? 'income' : (usualSide ?? null));
  }
  if (cues.has('make') && !cues.has('entry')) {
    return cues.has('categoryGroup') || cues.has('who') ? 'income' : 'profit';
  }
  if (cues.has('moneyIn') && !tokens.some(token => token.kind === 'name')) {
    return 'income';
  }
  return cues.has('categoryGroup') ? 'spending' : null;
}

/** Returns null when nothing in the question says. Throws when its parts contradict each other. */
export function resolveMeasure(tokens: Token[], cues: Set<Cue>, topics: Topic[]): Measure | null {
  if (cues.has('tax')) {
    return resolveTaxMeasure(cues);
  }
  if (cues.has('profit') || isTwoSided(cues)) {
    return 'profit';
  }
  const fixedCategory = topics.find(
    ({category}) => category?.type === 'transfer' && !isTwoWayCategory(category),
  )?.category;
  const measure = fixedCategory
    ? getCategorySide(fixedCategory)
    : resolveSide(tokens, cues, topics);
  const side = measure === 'spending' ? 'spending' : 'income';
  const isContradictory =
    (cues.has('spending') && cues.has('income') && !fixedCategory) ||
    (cues.has('customerGroup') && measure === 'spending') ||
    (cues.has('payeeGroup') && side === 'income') ||
    topics.some(
      ({category}) => category && !isTwoWayCategory(category) && getCategorySide(category) !== side,
    );
  if (isContradictory && !cues.has('owed') && !cues.has('late')) {
    throw new DeclinedError({reason: 'unclear'});
  }
  return measure;
}
