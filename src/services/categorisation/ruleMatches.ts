// Finds the transactions that a rule's condition matches.
import {SQL, eq, gt, lt, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Database} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Rule, Transaction} from '../../types';
import {countDaysBetween} from '../../utils/dates';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {foldText} from '../../utils/text';
import {visitInTimeSlices} from '../../utils/timeSlices';
import {loadReferenceData} from '../settings/referenceData';
import {loadRules} from './categoriser';
import {RuleCondition, compileCondition, createRuleSubject} from './matchRules';
import {isOpenToSuggestions} from './recategorise';

const ROWS_PER_PAGE = 500;
const EXAMPLE_COUNT = 3;
const OVERRIDE_SAMPLE_SIZE = 50;

export type RuleMatch = Pick<
  Transaction,
  'id' | 'date' | 'payee' | 'displayPayee' | 'note' | 'amount' | 'direction'
>;

export interface RulePreview {
  matchCount: number;
  /** The matches that are neither confirmed nor locked, which a rule can categorise. */
  unconfirmedCount: number;
  /** The latest of the most recently added matches. */
  examples: RuleMatch[];
  /** An earlier rule that gives one of the recent matches another category. */
  overridingRule: Rule | null;
}

/** Returns an SQL condition that every match of `condition` meets. Other rows may meet it too. */
export function createCandidateFilter({field, op, value}: RuleCondition): SQL {
  if (field === 'amount') {
    const compare = op === 'moreThan' ? gt : op === 'lessThan' ? lt : eq;
    return compare(sql`+${transactions.amount}`, Number(value));
  }
  return op === 'regex'
    ? sql`true`
    : sql`instr(${transactions.searchText}, ${foldText(value)}) > 0`;
}

/**
 * Counts the matches of a valid rule that may not be saved yet. Each page of transactions is read
 * in a session of its own, so that other work and cancellation need not wait for the whole scan.
 */
export async function previewRule(
  database: Database,
  rule: RuleCondition & Partial<Pick<Rule, 'id' | 'categoryId'>>,
  {signal}: Pick<ProgressOptions, 'signal'> = {},
): Promise<RulePreview> {
  const reference = await database.read(loadReferenceData);
  const {id, date, payee, displayPayee, note, amount, direction} = transactions;
  const isOpen = sql<number>`${isOpenToSuggestions(reference)}`;
  const fields = {id, date, payee, displayPayee, note, amount, direction, isOpen};
  const isMatch = compileCondition(rule);
  const recentMatches: RuleMatch[] = [];
  let matchCount = 0;
  let unconfirmedCount = 0;

  let beforeId: number | undefined = Number.MAX_SAFE_INTEGER;
  while (beforeId !== undefined) {
    const source: SQL = sql`${transactions} where ${id} < ${beforeId} and ${createCandidateFilter(rule)}
      order by ${id} desc limit ${ROWS_PER_PAGE}`;
    const rows = await database.read(session => selectRows(session, fields, source));
    await visitInTimeSlices(rows, row => {
      if (isMatch(createRuleSubject(row))) {
        matchCount++;
        unconfirmedCount += row.isOpen;
        if (recentMatches.length < OVERRIDE_SAMPLE_SIZE) {
          recentMatches.push(row);
        }
      }
    });
    beforeId = rows[ROWS_PER_PAGE - 1]?.id;
    await reportProgress({signal}, 0);
  }

  const rules = await database.read(loadRules);
  const ruleIndex = rules.findIndex(other => other.id === rule.id);
  const subjects = recentMatches.map(createRuleSubject);
  const overridingRule = rules
    .slice(0, ruleIndex === -1 ? rules.length : ruleIndex)
    .filter(other => other.categoryId !== rule.categoryId)
    .filter(other => !reference.categories.get(other.categoryId)?.archived)
    .find(other => subjects.some(compileCondition(other)));
  return {
    matchCount,
    unconfirmedCount,
    examples: recentMatches
      .sort((left, right) => countDaysBetween(left.date, right.date))
      .slice(0, EXAMPLE_COUNT),
    overridingRule: overridingRule ?? null,
  };
}
