// The model's side of the score: what a payee says about the default categories.
import type {Direction} from '../../../types';
import {CATEGORY_KEYS, Probabilities, calibrateLogits} from './calibration';
import {Encoder, encodeAll} from './encoder';
import {
  BusinessGroup,
  KnownBusiness,
  OPTIONAL_WORDS,
  createBusinessFinder,
} from './knownBusinesses';
import {LOGIT_SCALE, NEUTRAL_LABEL, getLabelToken} from './modelLayout';
import {normaliseText, splitWords} from './modelText';
import {Vector, calculateDotProduct, calculateSoftmax, removeComponent} from './vectors';

/** A word is named as an influence when it alone gives the category this probability. */
const MIN_WORD_PROBABILITY = 0.4;
const MAX_EXAMINED_WORD_COUNT = 10;
const MAX_INFLUENTIAL_WORD_COUNT = 2;

export interface EncodedPayee {
  vector: Vector;
  /** `vector` without its neutral part, so that two unknown names do not resemble each other. */
  meaning: Vector;
  business: KnownBusiness | null;
}

export interface PayeeEncoder {
  /** Resolves null for a payee without words. */
  encodePayee(payee: string): Promise<EncodedPayee | null>;
  getProbabilities(payee: EncodedPayee, direction: Direction): Probabilities;
  /** Returns the words of `payee` that point to the default category `categoryKey`. */
  findInfluentialWords(payee: string, categoryKey: string): Promise<string[]>;
}

export async function createPayeeEncoder(
  encode: Encoder,
  businessGroups: BusinessGroup[],
): Promise<PayeeEncoder> {
  const findBusiness = createBusinessFinder(businessGroups);
  const labelVectors = await encodeAll(encode, CATEGORY_KEYS.map(getLabelToken));
  const neutralVector = await encode(getLabelToken(NEUTRAL_LABEL));

  function calculateLogits(vector: Vector): number[] {
    return labelVectors.map(label => calculateDotProduct(vector, label) * LOGIT_SCALE);
  }

  /** Caches by word, because a statement repeats the bank's own words in most of its payees. */
  const probabilitiesByWordVector = new WeakMap<Vector, number[]>();

  async function getWordProbability(word: string, categoryKey: string): Promise<number> {
    const vector = await encode(word);
    const probabilities =
      probabilitiesByWordVector.get(vector) ?? calculateSoftmax(calculateLogits(vector));
    probabilitiesByWordVector.set(vector, probabilities);
    return probabilities[CATEGORY_KEYS.findIndex(key => key === categoryKey)] ?? 0;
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
      calibrateLogits(calculateLogits(vector), direction, business?.categoryKey),
    async findInfluentialWords(payee, categoryKey) {
      const probabilitiesByWord = new Map<string, number>();
      for (const {text, key} of splitWords(payee).slice(0, MAX_EXAMINED_WORD_COUNT)) {
        if (!OPTIONAL_WORDS.has(key)) {
          probabilitiesByWord.set(text, await getWordProbability(key, categoryKey));
        }
      }
      return [...probabilitiesByWord]
        .filter(([, probability]) => probability >= MIN_WORD_PROBABILITY)
        .sort(([, left], [, right]) => right - left)
        .slice(0, MAX_INFLUENTIAL_WORD_COUNT)
        .map(([text]) => text);
    },
  };
}
