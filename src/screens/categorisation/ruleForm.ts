import {z} from 'zod';
import type {RuleCondition} from '../../services/categorisation/matchRules';
import type {RuleInput, SaveRuleOptions} from '../../services/categorisation/rules';
import {findConditionProblem} from '../../services/categorisation/ruleValidation';
import type {Formatter} from '../../utils/formatter';
import {describeProblem} from './ruleText';

/** `value` is the typed text, also for an amount. */
export interface RuleValues extends RuleCondition, Required<SaveRuleOptions> {
  categoryId: number | null;
}

export type RuleSubmission = RuleInput & SaveRuleOptions;

export function createRuleValues(formatter: Formatter, rule: Partial<RuleInput>): RuleValues {
  const {field = 'payee', op = 'contains', value = '', categoryId = null} = rule;
  return {
    field,
    op,
    value: field === 'amount' && value !== '' ? formatter.formatAmountInput(Number(value)) : value,
    categoryId,
    isAppliedToExisting: true,
    isFirst: false,
  };
}

/** Converts a typed condition to the stored form, which `findConditionProblem` can check. */
export function parseCondition(
  formatter: Formatter,
  {field, op, value}: RuleCondition,
): RuleCondition {
  return {
    field,
    op,
    value: field === 'amount' ? String(formatter.parseAmountInput(value) ?? '') : value.trim(),
  };
}

export function createRuleSchema(formatter: Formatter): z.ZodType<RuleSubmission, RuleValues> {
  return z.custom<RuleValues>().transform((values, context) => {
    const condition = parseCondition(formatter, values);
    const problem = findConditionProblem(condition);
    if (problem) {
      context.addIssue({code: 'custom', path: ['value'], message: describeProblem(problem)});
    }
    if (values.categoryId === null) {
      context.addIssue({code: 'custom', path: ['categoryId'], message: 'Choose a category.'});
      return z.NEVER;
    }
    return {...values, ...condition, categoryId: values.categoryId};
  });
}
