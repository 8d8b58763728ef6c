// Which intents can answer a question. The model ranks intents by wording alone, so it may choose
// only among those that have the evidence they need and leave no cue of the question unused.
import {QUERY_INTENTS, QueryIntent} from '../intents';
import type {Measure} from '../query';
import {Cue, SHAPE_CUES, ShapeCue} from './cues';
import {isTwoSided} from './resolveMeasure';
import type {Topic} from './resolveNames';

export interface Evidence {
  cues: Set<Cue>;
  measure: Measure | null;
  /** Without the excluded ones. */
  topics: Topic[];
  hasAccount: boolean;
  periodCount: number;
  hasLimit: boolean;
  /** Whether a superlative describes single entries, as in "largest payment". */
  isEntryRanked: boolean;
}

interface Facts extends Evidence {
  has(...cues: Cue[]): boolean;
  /** Whether the measure is spending or income, which can be grouped and listed. */
  isOneSided: boolean;
  /** Whether the question is about the whole business, with no topic. */
  isGeneral: boolean;
}

interface IntentRule {
  isSupported(facts: Facts): boolean;
  usedCues: ShapeCue[];
  usesLimit?: boolean;
}

const GROUPS: ShapeCue[] = ['categoryGroup', 'payeeGroup', 'customerGroup', 'who', 'where'];
const UNITS: ShapeCue[] = ['perDay', 'perWeek', 'perMonth', 'perQuarter', 'perYear'];
const CHANGES: ShapeCue[] = ['compare', 'movement', 'upOrDown', 'yearOnYear'];

const RULES: Record<QueryIntent, IntentRule> = {
  spending: {isSupported: ({measure}) => measure === 'spending', usedCues: ['share']},
  income: {
    isSupported: ({measure}) => measure === 'income' || measure === 'invoiced',
    usedCues: ['share'],
  },
  profit: {
    isSupported: ({measure, cues, has, periodCount}) =>
      measure === 'profit' && (!has(...CHANGES) || (isTwoSided(cues) && periodCount < 2)),
    usedCues: ['share', 'remaining', ...CHANGES],
  },
  ranking: {
    isSupported: ({has, isOneSided, isEntryRanked}) =>
      isOneSided && !isEntryRanked && has('most', 'least') && (has(...GROUPS) || !has('entry')),
    usedCues: ['most', 'least', 'breakdown', 'share', ...GROUPS],
    usesLimit: true,
  },
  largest: {
    isSupported: ({has, measure, isOneSided, isEntryRanked}) =>
      (isOneSided || measure === null) &&
      has('most', 'least') &&
      (isEntryRanked || (has('entry') && !has('customerGroup', 'payeeGroup'))),
    usedCues: ['most', 'least', 'who', 'when', 'customerGroup', 'payeeGroup'],
    usesLimit: true,
  },
  latest: {
    isSupported: ({has, measure, isOneSided}) =>
      has('latest', 'when') && (isOneSided || (measure === null && has('entry'))),
    usedCues: ['latest', 'recently', 'when', 'who'],
    usesLimit: true,
  },
  average: {
    isSupported: ({has, measure, topics}) =>
      measure !== null && has('average', ...UNITS) && topics.length < 2,
    usedCues: ['average', 'tax', 'byMonth', ...UNITS],
  },
  count: {
    isSupported: ({has, measure, isOneSided, topics}) =>
      has('count') &&
      (isOneSided || measure === null) &&
      // "How many employees" does not ask for the number of entries in Wages.
      (has('entry') || topics.some(({party}) => party || has('pay'))),
    usedCues: ['count'],
  },
  trend: {
    isSupported: ({has, topics, isGeneral, periodCount}) =>
      topics.length < 2 &&
      (has('byMonth') ||
        (has('perMonth') && (isGeneral || periodCount > 0)) ||
        (has('when') && has('most', 'least'))),
    usedCues: ['byMonth', 'perMonth', 'most', 'least', 'when', 'breakdown', 'tax', ...CHANGES],
  },
  balance: {
    isSupported: ({has, measure, hasAccount, isGeneral}) =>
      isGeneral &&
      measure === null &&
      (hasAccount || (has('balance', 'holding', 'remaining') && !has('owed', 'payable', 'entry'))),
    usedCues: ['balance', 'remaining', 'owed', 'payable', 'latest'],
  },
  receivables: {
    isSupported: ({has, topics, hasAccount}) =>
      !hasAccount &&
      !has('profit') &&
      topics.every(topic => topic.category === undefined) &&
      (has('owed', 'late') ||
        (has('balance', 'remaining') && (topics.length > 0 || has('customerGroup')))),
    usedCues: [
      ...(['owed', 'due', 'late', 'oldest', 'who', 'customerGroup', 'most', 'least'] as const),
      ...(['count', 'balance', 'breakdown', 'summary', 'when', 'remaining'] as const),
    ],
    usesLimit: true,
  },
  tax: {
    isSupported: ({has, periodCount}) =>
      has('tax') &&
      periodCount < 2 &&
      (!has('movement') || (has('collect', 'charge') && has('pay'))),
    usedCues: [
      'tax',
      'owed',
      'due',
      'payable',
      'balance',
      'summary',
      'breakdown',
      'compare',
      'movement',
      'customerGroup',
      'payeeGroup',
    ],
  },
  comparison: {
    isSupported: ({has, cues, periodCount, measure}) =>
      has(...CHANGES) &&
      (periodCount > 1 || !(isTwoSided(cues) || measure === 'taxNet')) &&
      (measure !== null || periodCount > 0),
    usedCues: ['share', 'tax', 'summary', ...CHANGES],
  },
  change: {
    isSupported: ({has, topics}) =>
      !has('tax') &&
      topics.length < 2 &&
      (has('why') || (has('movement') && has('breakdown', 'most', ...GROUPS))),
    usedCues: ['why', 'breakdown', 'most', ...GROUPS, ...CHANGES],
  },
  recurring: {
    isSupported: ({has, measure, isGeneral, periodCount}) =>
      (measure === null || measure === 'spending') &&
      (has('recurring') ||
        (has('price') && has(...CHANGES)) ||
        (has('perMonth') && isGeneral && periodCount === 0)),
    usedCues: [
      ...(['recurring', 'price', 'perMonth', 'perYear', 'most', 'who', 'payeeGroup'] as const),
      ...(['byMonth', 'breakdown', 'summary', 'recently', ...CHANGES] as const),
    ],
  },
  unusual: {
    isSupported: ({has, measure}) => has('unusual') && (measure === null || measure === 'spending'),
    usedCues: ['unusual', 'most', 'recently', 'categoryGroup', ...CHANGES],
  },
  summary: {
    isSupported: ({has, measure, isGeneral, hasAccount, periodCount}) =>
      isGeneral &&
      !hasAccount &&
      (has('summary')
        ? measure === null || measure === 'profit'
        : measure === null && periodCount > 0 && !has('holding')),
    usedCues: ['summary', 'breakdown', 'upOrDown', 'perMonth', 'perQuarter', 'perYear'],
  },
  breakdown: {
    isSupported: ({has, measure, isOneSided, isGeneral}) =>
      (isOneSided && has('breakdown', 'summary', ...GROUPS) && (isGeneral || !has('share'))) ||
      (measure === 'profit' && has('breakdown')),
    usedCues: ['breakdown', 'summary', 'upOrDown', 'share', ...GROUPS],
  },
};

export function listPossibleIntents(evidence: Evidence): QueryIntent[] {
  const {cues, measure, topics, hasLimit} = evidence;
  const facts: Facts = {
    ...evidence,
    has: (...candidates) => candidates.some(cue => cues.has(cue)),
    isOneSided: measure === 'spending' || measure === 'income' || measure === 'invoiced',
    isGeneral: topics.length === 0,
  };
  const shapeCues = SHAPE_CUES.filter(cue => cues.has(cue));
  return QUERY_INTENTS.filter(intent => {
    const {isSupported, usedCues, usesLimit = false} = RULES[intent];
    return (
      isSupported(facts) &&
      shapeCues.every(cue => usedCues.includes(cue)) &&
      (usesLimit || !hasLimit)
    );
  });
}
