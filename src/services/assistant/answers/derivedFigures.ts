import {sumBy} from '../../../utils/collections';
import {prorateAmount} from '../../../utils/money';
import type {Figure} from '../answer';

export function createTotal(label: string, operands: Figure[]): Figure {
  const value = sumBy(operands, operand => operand.value);
  return {label, range: operands[0]?.range ?? {}, value, source: {kind: 'total', operands}};
}

export function createDifference(label: string, minuend: Figure, subtrahend: Figure): Figure {
  const value = minuend.value - subtrahend.value;
  return {
    label,
    range: minuend.range,
    value,
    source: {kind: 'difference', operands: [minuend, subtrahend]},
  };
}

/** Returns the larger figure less the smaller, so that a sentence can say "more" or "less". */
export function createGap(label: string, first: Figure, second: Figure): Figure {
  const [larger, smaller] = first.value >= second.value ? [first, second] : [second, first];
  return {...createDifference(label, larger, smaller), range: first.range};
}

/** Returns `part` as a whole percentage of `whole`, or null when `whole` is not positive. */
export function createPercentage(label: string, part: Figure, whole: Figure): Figure | null {
  if (whole.value <= 0) {
    return null;
  }
  const value = prorateAmount(100, part.value, whole.value);
  return {label, range: part.range, value, source: {kind: 'percentage', operands: [part, whole]}};
}

export function createAverage(total: Figure, divisor: number, unit: string): Figure {
  return {
    label: `Average per ${unit}`,
    range: total.range,
    value: prorateAmount(total.value, 1, divisor),
    source: {kind: 'average', operands: [total], divisor, unit},
  };
}
