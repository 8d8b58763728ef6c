/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns the MINSTD generator. `seed` is an integer from 1 to 2^31 - 2. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickInteger(random: Random, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function pickItem<T>(random: Random, items: readonly T[]): T {
  const item = items[pickInteger(random, 0, items.length - 1)];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}

/** Picks from a list that starts with its most common items, and favours those. */
export function pickEarlyItem<T>(random: Random, items: readonly T[]): T {
  return pickItem(() => random() ** 2, items);
}

/** Picks an item with a probability in proportion to its `weight`. */
export function pickWeighted<T extends {weight: number}>(random: Random, items: readonly T[]): T {
  let remainingWeight = random() * items.reduce((sum, item) => sum + item.weight, 0);
  const picked = items.find(item => (remainingWeight -= item.weight) < 0);
  if (!picked) {
    throw new RangeError('items must have a positive total weight');
  }
  return picked;
}
