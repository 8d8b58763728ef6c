import {
  DimensionRange,
  INTENT_DIMENSIONS,
  NEUTRAL_LABEL,
  PAYEE_DIMENSIONS,
  getLabelToken,
} from '../../src/services/ai/model/modelLayout';
import {normaliseText} from '../../src/services/ai/model/modelText';
import {Vector, normaliseVector} from '../../src/services/ai/model/vectors';
import {DEFAULT_CATEGORIES} from '../../src/services/setup/defaultCategories';
import {NeutralWords, createPayeeExample} from '../data/descriptors';
import {Glove, listFrequentWords} from '../data/openData';
import type {Kind} from '../data/vocabulary';
import {addScaled} from './matrix';
import {Random, createRandom, pickItem} from './random';
import {
  SPECIAL_IDS,
  TokenTable,
  createTokenTable,
  createTokenizer,
  getWordToken,
} from './tokenizer';
import {Example, TrainedEncoder, trainEncoder} from './trainEncoder';

/** This many of GloVe's most frequent words get a token, whether or not an example has them. */
export const GLOVE_WORD_COUNT = 65_000;
/** This many of them also get a token for their position inside a run-together name. */
const ENDING_WORD_COUNT = 4000;
const MIN_ENDING_WORD_LENGTH = 4;
const LATIN_WORD = /^[a-z0-9]+$/;
/** The share of a question's words that are left out, so that no intent depends on one word. */
const QUESTION_WORD_DROPOUT = 0.05;

export interface TrainingData {
  glove: Glove;
  kinds: Kind[];
  neutralWords: NeutralWords;
  questions: {text: string; intent: string}[];
}

export interface TrainingOptions {
  seed: number;
  payeeStepCount: number;
  intentStepCount: number;
}

export interface TrainedModel {
  tokens: string[];
  tokenVectors: Vector[];
  intents: string[];
}

function listWords(texts: string[]): Set<string> {
  return new Set(
    texts.flatMap(text => normaliseText(text).split(' ')).filter(word => LATIN_WORD.test(word)),
  );
}

function createTokens({glove, kinds, neutralWords, questions}: TrainingData): TokenTable {
  const frequentWords = listFrequentWords(glove, GLOVE_WORD_COUNT);
  const exampleWords = listWords([
    ...kinds.flatMap(kind => [...kind.names, ...kind.openNames, ...kind.openWords]),
    ...kinds.flatMap(kind => kind.style.stems),
    ...Object.values({...neutralWords, rareWords: []}).flat(),
    ...questions.map(question => question.text),
  ]);
  return createTokenTable(
    [...frequentWords, ...exampleWords],
    listWords(kinds.flatMap(kind => kind.words)),
    listWords([
      ...kinds.flatMap(kind => kind.style.endings),
      ...frequentWords
        .slice(0, ENDING_WORD_COUNT)
        .filter(word => word.length >= MIN_ENDING_WORD_LENGTH),
    ]),
  );
}

/** Returns each token's GloVe direction, relative to the mean of all tokens. */
function createTokenFeatures({vectors, dimensions}: Glove, table: TokenTable): (Vector | null)[] {
  const directions = [...table.values()].map(words => {
    const knownWords = words.filter(word => Object.hasOwn(vectors, word));
    const sum = new Float32Array(dimensions);
    knownWords.forEach(word => addScaled(sum, Float32Array.from(vectors[word]!), 1));
    return knownWords.length > 0 ? normaliseVector(sum) : null;
  });
  const knownDirections = directions.filter(direction => direction !== null);
  const mean = new Float32Array(dimensions);
  knownDirections.forEach(direction => addScaled(mean, direction, 1 / knownDirections.length));
  knownDirections.forEach(direction => addScaled(direction, mean, -1));
  return directions;
}

/** Returns the vectors of the tokens, followed by those of `allLabels`, for one dimension range. */
function listVectors(encoder: TrainedEncoder, labels: string[], allLabels: string[]): Vector[] {
  const {tokenVectors, bias, labelVectors} = encoder;
  // The runtime adds the start token to every text, so a label's token cancels the bias in it.
  const labelTokenVectors = allLabels.map(label => {
    const labelVector = labelVectors[0]?.[labels.indexOf(label)];
    return bias.map((value, index) => (labelVector ? labelVector[index]! - value : 0));
  });
  const vectors = [...tokenVectors, ...labelTokenVectors];
  vectors[SPECIAL_IDS.start] = bias;
  vectors[SPECIAL_IDS.unknown] = new Float32Array(bias.length);
  return vectors;
}

export function trainModel(data: TrainingData, options: TrainingOptions): TrainedModel {
  const {glove, kinds, neutralWords, questions} = data;
  const table = createTokens(data);
  const tokenFeatures = createTokenFeatures(glove, table);
  const tokenize = createTokenizer([...table.keys()]);
  const categoryKeys: string[] = DEFAULT_CATEGORIES.map(category => category.key);
  const intents = [...new Set(questions.map(question => question.intent))].sort();

  function train(
    {start, end}: DimensionRange,
    labelCounts: number[],
    stepCount: number,
    createExample: (random: Random) => Example,
  ): TrainedEncoder {
    const random = createRandom(options.seed);
    const task = {dimensionCount: end - start, tokenFeatures, featureCount: glove.dimensions};
    return trainEncoder(
      {...task, labelCounts, stepCount, createExample: () => createExample(random)},
      random,
    );
  }

  // Learning the kinds too keeps fuel apart from parking, for the categories that users make.
  const payeeEncoder = train(
    PAYEE_DIMENSIONS,
    [categoryKeys.length, kinds.length],
    options.payeeStepCount,
    random => {
      const {payee, kind, categoryKey} = createPayeeExample(random, neutralWords, kinds);
      return {
        tokenIds: tokenize(normaliseText(payee)),
        labelIndexes: [categoryKeys.indexOf(categoryKey), kinds.indexOf(kind)],
      };
    },
  );
  const intentEncoder = train(
    INTENT_DIMENSIONS,
    [intents.length],
    options.intentStepCount,
    random => {
      const {text, intent} = pickItem(random, questions);
      return {
        tokenIds: tokenize(normaliseText(text)).filter(() => random() >= QUESTION_WORD_DROPOUT),
        labelIndexes: [intents.indexOf(intent)],
      };
    },
  );

  const labels = [...new Set([NEUTRAL_LABEL, ...categoryKeys, ...intents])];
  const intentVectors = listVectors(intentEncoder, intents, labels);
  return {
    tokens: [...table.keys(), ...labels.map(getLabelToken).map(getWordToken)],
    tokenVectors: listVectors(payeeEncoder, categoryKeys, labels).map((payeeVector, id) =>
      Float32Array.of(...payeeVector, ...intentVectors[id]!),
    ),
    intents,
  };
}
