import {SQL, eq, sql} from 'drizzle-orm';
import {getNextId, upsertRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {rules} from '../../database/schema';
import type {Rule} from '../../types';
import {requireValue} from '../../utils/collections';
import type {ProgressOptions} from '../../utils/progress';
import {loadReferenceData} from '../settings/referenceData';
import {loadRules} from './categoriser';
import {IS_DECIDED_BY_RULE, recategoriseTransactions} from './recategorise';
import {createCandidateFilter} from './ruleMatches';
import {InvalidRuleError, findConditionProblem} from './ruleValidation';

/** Without `id`, a new rule, which is tried after the others. */
export type RuleInput = Omit<Rule, 'id' | 'priority'> & {id?: number};

export interface SaveRuleOptions {
  /** Whether to categorise the unconfirmed transactions again. The default is true. */
  isAppliedToExisting?: boolean;
  /** Moves the rule before all others. */
  isFirst?: boolean;
}

export interface SavedRule {
  rule: Rule;
  /** The number of transactions whose suggestion changed. */
  changedCount: number;
}

function findRuleIndex(orderedRules: Rule[], ruleId: number): number {
  const rule = orderedRules.find(candidate => candidate.id === ruleId);
  return orderedRules.indexOf(requireValue(rule, `Rule ${ruleId}`));
}

/** Stores `rule` at `index` among `orderedRules`, and numbers the priorities from 1. */
async function storeRuleAt(
  session: Session,
  orderedRules: Rule[],
  rule: Omit<Rule, 'priority'>,
  index: number,
): Promise<void> {
  const others = orderedRules.filter(other => other.id !== rule.id);
  const rows = [...others.slice(0, index), rule, ...others.slice(index)];
  await upsertRows(
    session,
    rules,
    rows.map((row, rowIndex) => ({...row, priority: rowIndex + 1})),
  );
}

async function reapplyRules(
  session: Session,
  condition: SQL,
  options?: ProgressOptions,
): Promise<number> {
  const reference = await loadReferenceData(session);
  return (await recategoriseTransactions(session, reference, condition, options)).length;
}

export function saveRule(
  database: Database,
  input: RuleInput,
  {isAppliedToExisting = true, isFirst = false}: SaveRuleOptions = {},
  options?: ProgressOptions,
): Promise<SavedRule> {
  return database.write(async session => {
    const {field, op, categoryId} = input;
    const condition = {field, op, value: input.value.trim()};
    const problem = findConditionProblem(condition);
    if (problem) {
      throw new InvalidRuleError(condition, problem);
    }
    const orderedRules = await loadRules(session);
    const currentIndex =
      input.id === undefined ? orderedRules.length : findRuleIndex(orderedRules, input.id);
    const index = isFirst ? 0 : currentIndex;
    const id = input.id ?? (await getNextId(session, rules));
    const rule = {...condition, id, categoryId, priority: index + 1};
    await storeRuleAt(session, orderedRules, rule, index);

    const isCandidate = createCandidateFilter(condition);
    const isAffected =
      input.id === undefined ? isCandidate : sql`(${isCandidate} or ${IS_DECIDED_BY_RULE})`;
    const changedCount = isAppliedToExisting ? await reapplyRules(session, isAffected, options) : 0;
    return {rule, changedCount};
  });
}

/** Moves a rule to `index` in the order in which rules are tried. */
export function moveRule(
  database: Database,
  ruleId: number,
  index: number,
  options?: ProgressOptions,
): Promise<void> {
  return database.write(async session => {
    const orderedRules = await loadRules(session);
    const rule = requireValue(orderedRules[findRuleIndex(orderedRules, ruleId)], `Rule ${ruleId}`);
    await storeRuleAt(session, orderedRules, rule, Math.max(index, 0));
    await reapplyRules(
      session,
      sql`${createCandidateFilter(rule)} and ${IS_DECIDED_BY_RULE}`,
      options,
    );
  });
}

/** Deletes a rule, and withdraws it from the unconfirmed transactions that it categorised. */
export function deleteRule(
  database: Database,
  rule: Rule,
  options?: ProgressOptions,
): Promise<void> {
  return database.write(async session => {
    await session.db.delete(rules).where(eq(rules.id, rule.id));
    await reapplyRules(
      session,
      sql`${createCandidateFilter(rule)} and ${IS_DECIDED_BY_RULE}`,
      options,
    );
  });
}

/** Undoes `deleteRule`. */
export function restoreRule(
  database: Database,
  rule: Rule,
  options?: ProgressOptions,
): Promise<void> {
  return database.write(async session => {
    const orderedRules = await loadRules(session);
    const index = orderedRules.filter(other => other.priority < rule.priority).length;
    await storeRuleAt(session, orderedRules, rule, index);
    await reapplyRules(session, createCandidateFilter(rule), options);
  });
}
