// The user's side of the score: the names of their own categories and the payees that they have
// confirmed. Each such example votes for its category when a payee resembles it.
import type {ModelCategory} from '../../../platform/localModel';
import {DEFAULT_CATEGORIES} from '../../setup/defaultCategories';
import {Vector, calculateDotProduct} from './vectors';

const DEFAULT_NAMES = new Map<string | null, string>(
  DEFAULT_CATEGORIES.map(({key, name}) => [key, name]),
);
/** Below this similarity an example has no vote; from FULL_SIMILARITY it has its whole weight. */
const MIN_SIMILARITY = 0.45;
const FULL_SIMILARITY = 0.8;
/**
 * The model's own probabilities add up to 1. So one confirmation can overturn the model, but it
 * takes four to reach the confidence at which a suggestion is applied without review.
 */
const CONFIRMED_PAYEE_WEIGHT = 1.5;
const CATEGORY_NAME_WEIGHT = 2.5;

export interface CategoryExample {
  categoryId: number;
  text: string;
  weight: number;
  /** The sentence for the user when this example decides. */
  influence: string;
}

export interface EncodedExample extends CategoryExample {
  vector: Vector;
}

export interface Vote {
  categoryId: number;
  weight: number;
  influence: string;
}

export function listExamples({id, key, name, confirmedPayees}: ModelCategory): CategoryExample[] {
  const payeeExamples = confirmedPayees.map(payee => ({
    categoryId: id,
    text: payee,
    weight: CONFIRMED_PAYEE_WEIGHT,
    influence: `It resembles “${payee}”, which you filed under ${name}.`,
  }));
  const nameExample = {
    categoryId: id,
    text: name,
    weight: CATEGORY_NAME_WEIGHT,
    influence: `It fits the name of your category ${name}.`,
  };
  return DEFAULT_NAMES.get(key) === name ? payeeExamples : [nameExample, ...payeeExamples];
}

/** Returns the votes of the examples that resemble `payeeVector`, strongest first. */
export function collectVotes(examples: EncodedExample[], payeeVector: Vector): Vote[] {
  const votes: Vote[] = [];
  for (const {categoryId, weight, influence, vector} of examples) {
    const similarity = calculateDotProduct(vector, payeeVector);
    if (similarity > MIN_SIMILARITY) {
      const share = Math.min((similarity - MIN_SIMILARITY) / (FULL_SIMILARITY - MIN_SIMILARITY), 1);
      votes.push({categoryId, weight: weight * share ** 2, influence});
    }
  }
  return votes.sort((left, right) => right.weight - left.weight);
}
