// Trains a bag-of-tokens encoder. A token's vector is a shared projection of its GloVe vector, which
// carries what is learned to words that no example contains, plus a vector of its own.
import {LOGIT_SCALE} from '../../src/services/ai/model/modelLayout';
import {Vector, calculateDotProduct, calculateSoftmax} from '../../src/services/ai/model/vectors';
import {
  Matrix,
  addScaled,
  centreVector,
  createMatrix,
  createRowUpdater,
  normaliseInPlace,
  scaleInPlace,
  standardiseVector,
} from './matrix';
import type {Random} from './random';

const LEARNING_RATES = {token: 0.4, projection: 0.6, label: 0.2, bias: 0.2};
/** The share of tokens that must do without their own vector, as an unseen word does. */
const TOKEN_DROPOUT = 0.35;
const LABEL_SMOOTHING = 0.03;
/** The length of the constant vector in every text, which a text of unknown words is left with. */
const BIAS_LENGTH = 3;
/** Label gradients below this are skipped, which saves most of the time. */
const MIN_LABEL_GRADIENT = 0.004;

export interface Example {
  tokenIds: number[];
  /** The index of the correct label in each label set. */
  labelIndexes: number[];
}

export interface TrainingTask {
  dimensionCount: number;
  /** Per token, its GloVe vector if it has one. */
  tokenFeatures: (Vector | null)[];
  featureCount: number;
  /** The size of each label set. */
  labelCounts: number[];
  stepCount: number;
  createExample(): Example;
}

export interface TrainedEncoder {
  /** A text's vector is `bias` plus its tokens' vectors. */
  tokenVectors: Vector[];
  bias: Vector;
  /** The unit vectors of each label set. */
  labelVectors: Vector[][];
}

interface Parameters {
  tokens: Matrix;
  projection: Matrix;
  bias: Matrix;
  labelSets: Matrix[];
}

function addProjection(target: Vector, projection: Matrix, features: Vector): void {
  projection.rows.forEach((row, index) => addScaled(target, row, features[index]!));
}

/** Updates `labels` for the cross-entropy loss, and adds the gradient of `vector` to `gradient`. */
function trainLabels(
  labels: Matrix,
  vector: Vector,
  correctIndex: number,
  gradient: Vector,
  learningRate: number,
): void {
  const updateLabel = createRowUpdater(labels, vector, learningRate);
  const logits = labels.rows.map(row => calculateDotProduct(row, vector) * LOGIT_SCALE);
  calculateSoftmax(logits).forEach((probability, index) => {
    const target =
      (index === correctIndex ? 1 - LABEL_SMOOTHING : 0) + LABEL_SMOOTHING / logits.length;
    const factor = (probability - target) * LOGIT_SCALE;
    if (Math.abs(factor) > MIN_LABEL_GRADIENT * LOGIT_SCALE) {
      addScaled(gradient, labels.rows[index]!, factor);
      updateLabel(index, factor);
      normaliseInPlace(labels.rows[index]!);
    }
  });
}

function trainStep(
  task: TrainingTask,
  parameters: Parameters,
  random: Random,
  decay: number,
): void {
  const {tokens, projection, bias, labelSets} = parameters;
  const {tokenIds, labelIndexes} = task.createExample();
  const keptIds = tokenIds.filter(id => !task.tokenFeatures[id] || random() >= TOKEN_DROPOUT);
  const features = new Float32Array(task.featureCount);
  tokenIds.flatMap(id => task.tokenFeatures[id] ?? []).forEach(row => addScaled(features, row, 1));

  const vector = bias.rows[0]!.slice();
  addProjection(vector, projection, features);
  keptIds.forEach(id => addScaled(vector, tokens.rows[id]!, 1));
  const sumLength = normaliseInPlace(vector);

  const gradient = new Float32Array(task.dimensionCount);
  labelSets.forEach((labels, index) =>
    trainLabels(labels, vector, labelIndexes[index]!, gradient, LEARNING_RATES.label * decay),
  );
  // Backpropagation through the normalisation.
  addScaled(gradient, vector, -calculateDotProduct(gradient, vector));
  scaleInPlace(gradient, 1 / sumLength);

  const updateToken = createRowUpdater(tokens, gradient, LEARNING_RATES.token * decay);
  keptIds.forEach(id => updateToken(id, 1));
  const updateProjection = createRowUpdater(
    projection,
    gradient,
    LEARNING_RATES.projection * decay,
  );
  features.forEach((feature, index) => updateProjection(index, feature));
  createRowUpdater(bias, gradient, LEARNING_RATES.bias * decay)(0, 1);
}

export function trainEncoder(task: TrainingTask, random: Random): TrainedEncoder {
  const createZeros = (): Vector => new Float32Array(task.dimensionCount);
  // Every update is a combination of these zero-mean vectors, so all parameters keep a zero mean.
  const createUnitVector = (): Vector => standardiseVector(createZeros().map(random));
  const parameters: Parameters = {
    tokens: createMatrix(task.tokenFeatures.length, createZeros),
    projection: createMatrix(task.featureCount, createZeros),
    bias: createMatrix(1, () => createUnitVector().map(value => value * BIAS_LENGTH)),
    labelSets: task.labelCounts.map(count => createMatrix(count, createUnitVector)),
  };
  for (let step = 0; step < task.stepCount; step++) {
    trainStep(task, parameters, random, 1 - step / task.stepCount);
  }
  task.tokenFeatures.forEach((features, id) => {
    if (features) {
      addProjection(parameters.tokens.rows[id]!, parameters.projection, features);
    }
  });
  return {
    tokenVectors: parameters.tokens.rows.map(centreVector),
    bias: parameters.bias.rows[0]!,
    labelVectors: parameters.labelSets.map(labels => labels.rows),
  };
}
