import {OPERATOR_LABELS, RuleCondition} from '../../services/categorisation/matchRules';
import {
  ConditionProblem,
  MAX_RULE_VALUE_LENGTH,
} from '../../services/categorisation/ruleValidation';
import type {Rule} from '../../types';
import type {Formatter} from '../../utils/formatter';

export const FIELD_LABELS: Record<Rule['field'], string> = {
  payee: 'Payee',
  note: 'Note',
  amount: 'Amount',
};

/** The user's words for RE2's most common syntax errors. */
const SYNTAX_EXPLANATIONS: Record<string, string> = {
  'missing closing )': 'A bracket “(” is never closed. To match a bracket itself, type \\(.',
  'unexpected )': 'A bracket “)” was never opened. To match a bracket itself, type \\).',
  'missing closing ]': 'A square bracket “[” is never closed.',
  'missing argument to repetition operator':
    '*, + and ? need something before them. For “any text”, type .* with the dot.',
  'trailing backslash at end of expression': 'A pattern can’t end with a backslash.',
  'invalid or unsupported Perl syntax': 'Looking ahead or behind, as in (?=…), isn’t supported.',
};

export function formatCondition(
  {formatMoney}: Formatter,
  {field, op, value}: RuleCondition,
): string {
  const operand = field === 'amount' ? formatMoney(Number(value)) : `“${value}”`;
  return `${FIELD_LABELS[field]} ${OPERATOR_LABELS[op]} ${operand}`;
}

export function describeProblem(problem: ConditionProblem): string {
  switch (problem.kind) {
    case 'operator':
      return 'Choose a condition that suits this field.';
    case 'amount':
      return 'Enter an amount without a sign.';
    case 'empty':
      return 'Enter the text to look for.';
    case 'tooLong':
      return `Use at most ${MAX_RULE_VALUE_LENGTH} characters.`;
    case 'patternTooComplex':
      return 'This pattern is too complex. Use smaller repeat counts, or split it into two rules.';
    case 'patternSyntax':
      return (
        SYNTAX_EXPLANATIONS[problem.description] ??
        `This pattern can’t be read at “${problem.fragment}”: ${problem.description}.`
      );
  }
}
