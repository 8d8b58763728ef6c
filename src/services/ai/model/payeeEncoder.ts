// The model's side of the score: what a payee says about the default categories.
import type {Direction} from '../../../types';
import {CategoryKey, DEFAULT_CATEGORIES} from '../../setup/defaultCategories';
import {Encoder, encodeAll} from './encoder';
import {BusinessGroup, KnownBusiness, createBusinessFinder} from './knownBusinesses';
import {LOGIT_SCALE, NEUTRAL_LABEL, getLabelToken} from './modelLayout';
import {normaliseText, splitWords} from './modelText';
import {Vector, calculateDotProduct, calculateSoftmax, removeComponent} from './vectors';

/** Calibrated on real card descriptors, which are less clear than the training examples. */
const TEMPERATURE = 1;
const KNOWN_BUSINESS_LOGIT = 1;
/** The model does not see the direction, so these logits supply its prior. */
const DIRECTION_LOGITS: Record<Direction, Partial<Record<CategoryKey, number>>> = {
  in: {sales: 4, otherIncome: 2, drawings: -4},
  out: {sales: -4, otherIncome: -4, contributions: -4},
};
/** A word is named as an influence when it alone gives the category this probability. */
const MIN_WORD_PROBABILITY = 0.35;
const MAX_EXPLAINED_WORD_COUNT = 6;

export interface EncodedPayee {
  vector: Vector;
  /** `vector` without its neutral part, so that two unknown names do not resemble each other. */
  meaning: Vector;
  business: KnownBusiness | null;
}

export interface PayeeEncoder {
  /** Resolves null for a payee without words. */
  encodePayee(payee: string): Promise<EncodedPayee | null>;
  /** Returns the probability of each default category by key. They add up to 1. */
  getProbabilities(payee: EncodedPayee, direction: Direction): Map<string | null, number>;
  /** Returns the words of `payee` that point to the default category `categoryKey`. */
  findInfluentialWords(payee: string, categoryKey: string): Promise<string[]>;
}

export async function createPayeeEncoder(
  encode: Encoder,
  businessGroups: BusinessGroup[],
): Promise<PayeeEncoder> {
  const findBusiness = createBusinessFinder(businessGroups);
  const keys = DEFAULT_CATEGORIES.map(category => category.key);
  const labelVectors = await encodeAll(encode, keys.map(getLabelToken));
  const neutralVector = await encode(getLabelToken(NEUTRAL_LABEL));

  function calculateProbabilities(
    vector: Vector,
    getPriorLogit: (key: CategoryKey) => number,
  ): Map<string | null, number> {
    const logits = keys.map(
      (key, index) =>
        (calculateDotProduct(vector, labelVectors[index]!) * LOGIT_SCALE) / TEMPERATURE +
        getPriorLogit(key),
    );
    return new Map(calculateSoftmax(logits).map((value, index) => [keys[index]!, value]));
  }

  return {
    async encodePayee(payee) {
      const business = findBusiness(payee);
      const text = normaliseText(business ? `${business.kind} ${payee}` : payee);
      if (text === '') {
        return null;
      }
      const vector = await encode(text);
      return {vector, meaning: removeComponent(vector, neutralVector), business};
    },
    getProbabilities: ({vector, business}, direction) =>
      calculateProbabilities(
        vector,
        key =>
          (DIRECTION_LOGITS[direction][key] ?? 0) +
          (key === business?.categoryKey ? KNOWN_BUSINESS_LOGIT : 0),
      ),
    async findInfluentialWords(payee, categoryKey) {
      const words = splitWords(payee).slice(0, MAX_EXPLAINED_WORD_COUNT);
      const vectors = await encodeAll(
        encode,
        words.map(word => word.key),
      );
      const probabilities = vectors.map(vector =>
        calculateProbabilities(vector, () => 0).get(categoryKey),
      );
      const influentialWords = words.filter(
        (_, index) => (probabilities[index] ?? 0) >= MIN_WORD_PROBABILITY,
      );
      return [...new Set(influentialWords.map(word => word.text))];
    },
  };
}
