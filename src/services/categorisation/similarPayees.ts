import {calculateDiceCoefficient, getPayeeTokens} from '../../utils/payee';

export const MIN_SIMILARITY = 0.8;

export interface SimilarPayee {
  normPayee: string;
  /** The Dice coefficient, from MIN_SIMILARITY to 1. */
  similarity: number;
}

interface IndexedPayee {
  normPayee: string;
  tokens: Set<string>;
}

/** Returns a function that finds the payees among `normPayees` similar to one payee, best first. */
export function createSimilarityIndex(normPayees: string[]): (normPayee: string) => SimilarPayee[] {
  const payeesByToken = new Map<string, IndexedPayee[]>();
  for (const normPayee of normPayees) {
    const payee = {normPayee, tokens: getPayeeTokens(normPayee)};
    for (const token of payee.tokens) {
      const payees = payeesByToken.get(token) ?? [];
      payees.push(payee);
      payeesByToken.set(token, payees);
    }
  }

  return normPayee => {
    const tokens = getPayeeTokens(normPayee);
    // A similar payee lacks at most a third of the tokens, so it has one of the rarest third plus
    // one. Skipping the common tokens keeps a lookup independent of the number of payees.
    const candidates = [...tokens]
      .map(token => payeesByToken.get(token) ?? [])
      .sort((left, right) => left.length - right.length)
      .slice(0, Math.floor(tokens.size / 3) + 1);
    return [...new Set(candidates.flat())]
      .map(payee => ({
        normPayee: payee.normPayee,
        similarity: calculateDiceCoefficient(tokens, payee.tokens),
      }))
      .filter(payee => payee.similarity >= MIN_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity);
  };
}
