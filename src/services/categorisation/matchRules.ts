import type {Rule, Suggestion, Transaction} from '../../types';
import {formatDecimal} from '../../utils/money';

export type RuleCondition = Pick<Rule, 'field' | 'op' | 'value'>;

/** The values that rules compare: the original text in lower case, and the unsigned amount. */
export type RuleSubject = Pick<Transaction, 'payee' | 'note' | 'amount'>;

export const OPERATOR_LABELS: Record<Rule['op'], string> = {
  contains: 'contains',
  equals: 'equals',
  startsWith: 'starts with',
  regex: 'matches the pattern',
  moreThan: 'is more than',
  lessThan: 'is less than',
};

export function createRuleSubject({payee, note, amount}: RuleSubject): RuleSubject {
  return {payee: payee.trim().toLowerCase(), note: note.trim().toLowerCase(), amount};
}

/** Returns the condition's predicate. A pattern runs in linear time; an invalid one throws. */
export function compileCondition({
  field,
  op,
  value,
}: RuleCondition): (subject: RuleSubject) => boolean {
  if (field === 'amount') {
    const expectedSign = op === 'moreThan' ? 1 : op === 'lessThan' ? -1 : 0;
    const limit = Number(value);
    return subject => Math.sign(subject.amount - limit) === expectedSign;
  }
  const text = value.toLowerCase();
  switch (op) {
    case 'regex': {
      // Required here, because most books have no pattern and this module loads at start-up.
      const {RE2JS}: typeof import('re2js') = require('re2js');
      const pattern = RE2JS.compile(value, RE2JS.CASE_INSENSITIVE);
      return subject => pattern.test(subject[field]);
    }
    case 'equals':
      return subject => subject[field] === text;
    case 'startsWith':
      return subject => subject[field].startsWith(text);
    default:
      return subject => subject[field].includes(text);
  }
}

/** Returns the condition in the user's words: `payee contains “FUEL”`. */
export function describeCondition({field, op, value}: RuleCondition, minorDigits: number): string {
  const operand = field === 'amount' ? formatDecimal(Number(value), minorDigits) : `“${value}”`;
  return `${field} ${OPERATOR_LABELS[op]} ${operand}`;
}

/** Returns a function that gives the suggestion of the first of `rules` that matches. */
export function createRuleMatcher(
  rules: Rule[],
  minorDigits: number,
): (transaction: RuleSubject) => Suggestion | null {
  const compiledRules = rules.map(rule => {
    const suggestion: Suggestion = {
      categoryId: rule.categoryId,
      source: 'rule',
      confidence: 1,
      influences: [`Your rule says: ${describeCondition(rule, minorDigits)}.`],
      alternatives: [],
      accepted: null,
    };
    return {isMatch: compileCondition(rule), suggestion};
  });
  // Statements repeat their texts, so each distinct subject is matched once.
  const hasAmountRule = rules.some(rule => rule.field === 'amount');
  const suggestionsByKey = new Map<string, Suggestion | null>();
  return transaction => {
    const {payee, note, amount} = transaction;
    const key = `${hasAmountRule ? amount : ''}\0${payee}\0${note}`;
    let suggestion = suggestionsByKey.get(key);
    if (suggestion === undefined) {
      const subject = createRuleSubject(transaction);
      suggestion = compiledRules.find(rule => rule.isMatch(subject))?.suggestion ?? null;
      suggestionsByKey.set(key, suggestion);
    }
    return suggestion;
  };
}
