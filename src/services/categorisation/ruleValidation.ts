import {RE2JS, RE2JSSyntaxException} from 're2js';
import type {Rule} from '../../types';
import type {RuleCondition} from './matchRules';

export const MAX_RULE_VALUE_LENGTH = 200;

/** Matching time is linear in the text and in this size, which counted repetition multiplies. */
const MAX_PATTERN_PROGRAM_SIZE = 300;

const TEXT_OPERATORS: Rule['op'][] = ['contains', 'equals', 'startsWith', 'regex'];

export const OPERATORS_BY_FIELD: Record<Rule['field'], Rule['op'][]> = {
  payee: TEXT_OPERATORS,
  note: TEXT_OPERATORS,
  amount: ['equals', 'moreThan', 'lessThan'],
};

export type ConditionProblem =
  | {kind: 'operator' | 'amount' | 'empty' | 'tooLong' | 'patternTooComplex'}
  /** `description` and `fragment` are RE2's: "missing closing )" and the text at fault. */
  | {kind: 'patternSyntax'; description: string; fragment: string};

export class InvalidRuleError extends Error {
  constructor(
    {field, op, value}: RuleCondition,
    readonly problem: ConditionProblem,
  ) {
    super(`Condition with field ${field}, op ${op} and value ${value} is invalid: ${problem.kind}`);
  }
}

function findPatternProblem(pattern: string): ConditionProblem | null {
  try {
    const programSize = RE2JS.compile(pattern).programSize();
    return programSize > MAX_PATTERN_PROGRAM_SIZE ? {kind: 'patternTooComplex'} : null;
  } catch (error) {
    if (error instanceof RE2JSSyntaxException) {
      const fragment = error.getPattern() ?? '';
      return {kind: 'patternSyntax', description: error.getDescription(), fragment};
    }
    throw error;
  }
}

/** Returns why `condition` cannot be used in a rule, or null when it can. */
export function findConditionProblem({field, op, value}: RuleCondition): ConditionProblem | null {
  if (!OPERATORS_BY_FIELD[field].includes(op)) {
    return {kind: 'operator'};
  }
  if (field === 'amount') {
    return /^\d+$/.test(value) ? null : {kind: 'amount'};
  }
  if (value.trim() === '') {
    return {kind: 'empty'};
  }
  if (value.length > MAX_RULE_VALUE_LENGTH) {
    return {kind: 'tooLong'};
  }
  return op === 'regex' ? findPatternProblem(value) : null;
}
