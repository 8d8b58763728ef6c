import {requireValue} from '../../src/utils/collections';

export interface Random {
  /** Returns a whole number from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number;
  pickItem<T>(items: readonly T[]): T;
}

/** Returns a Lehmer generator, whose sequence depends only on `seed` (1 or more). */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = seed;

  function nextInteger(min: number, max: number): number {
    state = (state * 48_271) % modulus;
    return min + (state % (max - min + 1));
  }

  return {
    nextInteger,
    pickItem: items => requireValue(items[nextInteger(0, items.length - 1)], 'An item'),
  };
}
