export type Vector = Float32Array;

export function calculateDotProduct(left: Vector, right: Vector): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += left[index]! * right[index]!;
  }
  return sum;
}

/** Returns `vector` scaled to length 1. A zero vector stays zero. */
export function normaliseVector(vector: Vector): Vector {
  const length = Math.sqrt(calculateDotProduct(vector, vector)) || 1;
  return vector.map(value => value / length);
}

/** Returns the part of `vector` that is orthogonal to the unit vector `axis`. */
export function removeComponent(vector: Vector, axis: Vector): Vector {
  const component = calculateDotProduct(vector, axis);
  return vector.map((value, index) => value - component * axis[index]!);
}

export function calculateSoftmax(logits: number[]): number[] {
  const maximum = Math.max(...logits);
  const weights = logits.map(logit => Math.exp(logit - maximum));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map(weight => weight / total);
}
