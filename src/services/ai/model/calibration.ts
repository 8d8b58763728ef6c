// Turns the model's scores into probabilities that hold for real bank text, which is less clear
// than the training examples. docs/model.md describes how the constants were chosen.
import type {Direction} from '../../../types';
import {CategoryKey, DEFAULT_CATEGORIES} from '../../setup/defaultCategories';
import {calculateSoftmax} from './vectors';

export const CATEGORY_KEYS = DEFAULT_CATEGORIES.map(category => category.key);

const TEMPERATURE = 1.4;
const KNOWN_BUSINESS_LOGIT = 0.5;
/** The model does not see the direction, so these logits supply its prior. */
const DIRECTION_LOGITS: Record<Direction, Partial<Record<CategoryKey, number>>> = {
  in: {sales: 4, otherIncome: 2, drawings: -4},
  out: {
    sales: -4,
    otherIncome: -4,
    contributions: -4,
    // These have many small suppliers with unclear names.
    meals: 0.25,
    stock: 0.25,
    travel: 0.25,
    vehicle: 0.25,
    contractors: 0.4,
    training: 0.4,
    software: 0.5,
  },
};

/** The share of a category's probability that belongs to another with the same kind of payee. */
type Overlap = [source: CategoryKey, destination: CategoryKey, share: number];

const KNOWN_BUSINESS_OVERLAPS: Overlap[] = [
  ['equipment', 'stock', 0.2],
  ['software', 'equipment', 0.1],
];
const UNKNOWN_BUSINESS_OVERLAPS: Overlap[] = [
  ['contractors', 'stock', 0.15],
  ['equipment', 'stock', 0.2],
  ['office', 'software', 0.08],
  ['phone', 'equipment', 0.15],
  ['professionalFees', 'training', 0.15],
  ['repairs', 'stock', 0.15],
  // A bare "deposit" or "invoice" may be a loan, or a sale that the books already hold.
  ['sales', 'otherIncome', 0.2],
  ['software', 'equipment', 0.2],
  ['stock', 'equipment', 0.06],
  ['training', 'professionalFees', 0.06],
  ['utilities', 'stock', 0.15],
];

/** The probability of each default category by its key. They add up to 1. */
export type Probabilities = Map<string | null, number>;

/** `logits` follow CATEGORY_KEYS. `businessKey` is the category of the payee's known business. */
export function calibrateLogits(
  logits: number[],
  direction: Direction,
  businessKey?: string,
): Probabilities {
  const values = calculateSoftmax(
    CATEGORY_KEYS.map(
      (key, index) =>
        logits[index]! / TEMPERATURE +
        (DIRECTION_LOGITS[direction][key] ?? 0) +
        (key === businessKey ? KNOWN_BUSINESS_LOGIT : 0),
    ),
  );
  const probabilities: Probabilities = new Map(
    CATEGORY_KEYS.map((key, index) => [key, values[index]!]),
  );
  for (const [source, destination, share] of businessKey
    ? KNOWN_BUSINESS_OVERLAPS
    : UNKNOWN_BUSINESS_OVERLAPS) {
    const movedProbability = values[CATEGORY_KEYS.indexOf(source)]! * share;
    probabilities.set(source, probabilities.get(source)! - movedProbability);
    probabilities.set(destination, probabilities.get(destination)! + movedProbability);
  }
  return probabilities;
}
