import {Vector, calculateDotProduct, normaliseVector} from '../../src/services/ai/model/vectors';

/** Adds `factor` times `source` to `target`. */
export function addScaled(target: Vector, source: Vector, factor: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index]! += factor * source[index]!;
  }
}

export function scaleInPlace(vector: Vector, factor: number): void {
  addScaled(vector, vector, factor - 1);
}

/** Scales `vector` to length 1, and returns the length that it had. */
export function normaliseInPlace(vector: Vector): number {
  const length = Math.sqrt(calculateDotProduct(vector, vector));
  scaleInPlace(vector, 1 / length);
  return length;
}

/** Subtracts the mean, as the LayerNorm of the GGUF model does. */
export function centreVector(vector: Vector): Vector {
  const mean = vector.reduce((sum, value) => sum + value, 0) / vector.length;
  return vector.map(value => value - mean);
}

export function standardiseVector(vector: Vector): Vector {
  return normaliseVector(centreVector(vector));
}

/** Trainable rows, each with its own Adagrad step size. */
export interface Matrix {
  rows: Vector[];
  squaredGradientSums: Float32Array;
}

const INITIAL_SQUARED_GRADIENT_SUM = 1;

export function createMatrix(rowCount: number, createRow: () => Vector): Matrix {
  return {
    rows: Array.from({length: rowCount}, createRow),
    squaredGradientSums: new Float32Array(rowCount).fill(INITIAL_SQUARED_GRADIENT_SUM),
  };
}

/** Returns a function that moves a row against `factor` times `direction`, its gradient. */
export function createRowUpdater(
  matrix: Matrix,
  direction: Vector,
  learningRate: number,
): (rowIndex: number, factor: number) => void {
  const squaredLength = calculateDotProduct(direction, direction);
  return (rowIndex, factor) => {
    const sum = (matrix.squaredGradientSums[rowIndex]! += factor * factor * squaredLength);
    addScaled(matrix.rows[rowIndex]!, direction, (-learningRate * factor) / Math.sqrt(sum));
  };
}
