import {z} from 'zod';
import type {Formatter} from '../../utils/formatter';

const RANGES = {
  positive: {isAllowed: (amount: number) => amount > 0, message: 'Enter an amount above zero.'},
  nonNegative: {isAllowed: (amount: number) => amount >= 0, message: 'Enter zero or more.'},
  any: {isAllowed: () => true, message: ''},
};

/** Converts a typed amount to minor units. An empty field counts as zero. */
export function createAmountSchema(
  formatter: Formatter,
  range: keyof typeof RANGES = 'positive',
): z.ZodType<number, string> {
  const example = formatter.formatAmountInput(125 * 10 ** formatter.minorDigits);
  return z
    .string()
    .transform(text => (text.trim() === '' ? 0 : formatter.parseAmountInput(text)))
    .pipe(
      z
        .number(`Enter an amount such as ${example}.`)
        .refine(RANGES[range].isAllowed, RANGES[range].message),
    );
}
