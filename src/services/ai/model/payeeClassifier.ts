import type {LocalModel, ModelCategory} from '../../../platform/localModel';
import {sumBy} from '../../../utils/collections';
import {EncodedExample, collectVotes, listExamples} from './categoryExamples';
import type {EncodedPayee, PayeeEncoder} from './payeeEncoder';

const ALTERNATIVE_COUNT = 3;
/** Only a rule is certain. */
const MAX_CONFIDENCE = 0.99;
const MIN_EXPLAINED_VOTE_WEIGHT = 0.2;
const NO_EVIDENCE = 'The model does not know this name, so this is only a guess.';

function roundConfidence(confidence: number): number {
  return Math.min(Math.round(confidence * 100) / 100, MAX_CONFIDENCE);
}

/** Returns `LocalModel.classify`: the model's probabilities plus the votes of the user's examples. */
export function createPayeeClassifier(encoder: PayeeEncoder): LocalModel['classify'] {
  const examplesByCategories = new WeakMap<ModelCategory[], EncodedExample[]>();

  async function encodeExamples(categories: ModelCategory[]): Promise<EncodedExample[]> {
    const examples: EncodedExample[] = [];
    for (const example of categories.flatMap(listExamples)) {
      const encoded = await encoder.encodePayee(example.text);
      if (encoded) {
        examples.push({...example, vector: encoded.meaning});
      }
    }
    examplesByCategories.set(categories, examples);
    return examples;
  }

  async function explainModel(
    payee: string,
    {business}: EncodedPayee,
    {key, name}: ModelCategory,
  ): Promise<string[]> {
    if (business?.categoryKey === key) {
      return [`“${business.name}” is a known business: ${business.kind}.`];
    }
    const words = key === null ? [] : await encoder.findInfluentialWords(payee, key);
    const subject = words.map(word => `“${word}”`).join(' and ');
    return words.length === 0
      ? []
      : [`${subject} ${words.length === 1 ? 'points' : 'point'} to ${name}.`];
  }

  return async (payee, categories, direction = 'out') => {
    const encodedPayee = await encoder.encodePayee(payee);
    if (!encodedPayee) {
      return null;
    }
    const examples = examplesByCategories.get(categories) ?? (await encodeExamples(categories));
    const votes = collectVotes(examples, encodedPayee.meaning);
    // A default category that is archived keeps its probability, so that no other gains from it.
    const probabilities = encoder.getProbabilities(encodedPayee, direction);
    const totalWeight = 1 + sumBy(votes, vote => vote.weight);
    const [best, ...others] = categories
      .map(category => {
        const voteWeight = sumBy(votes, vote =>
          vote.categoryId === category.id ? vote.weight : 0,
        );
        return {
          category,
          score: ((probabilities.get(category.key) ?? 0) + voteWeight) / totalWeight,
        };
      })
      .sort((left, right) => right.score - left.score);
    if (!best) {
      return null;
    }

    const strongestVote = votes.find(
      vote => vote.categoryId === best.category.id && vote.weight >= MIN_EXPLAINED_VOTE_WEIGHT,
    );
    const influences = [
      ...(await explainModel(payee, encodedPayee, best.category)),
      ...(strongestVote ? [strongestVote.influence] : []),
    ];
    return {
      categoryId: best.category.id,
      confidence: roundConfidence(best.score),
      alternatives: others.slice(0, ALTERNATIVE_COUNT).map(({category, score}) => ({
        categoryId: category.id,
        confidence: roundConfidence(score),
      })),
      influences: influences.length > 0 ? influences : [NO_EVIDENCE],
    };
  };
}
