import createQueue from 'p-limit';
import type {EmbeddingRuntime} from '../../../platform/localModel';
import {withTimeout} from '../../../utils/withTimeout';
import type {DimensionRange} from './modelLayout';
import {Vector, normaliseVector} from './vectors';

/** llama.rn never rejects an embedding request, so a failure shows only as a timeout. */
export const EMBEDDING_TIMEOUT_MS = 5000;
const MAX_CACHE_SIZE = 5000;

/** Returns the unit vector of a normalised text or a label token. */
export type Encoder = (text: string) => Promise<Vector>;

/** Returns a runtime that queues overlapping calls and rejects those that take too long. */
export function serialiseRuntime(runtime: EmbeddingRuntime): EmbeddingRuntime {
  const enqueue = createQueue(1);
  return {embed: text => enqueue(() => withTimeout(runtime.embed(text), EMBEDDING_TIMEOUT_MS))};
}

export function createEncoder(runtime: EmbeddingRuntime, {start, end}: DimensionRange): Encoder {
  const cache = new Map<string, Vector>();
  return async text => {
    const vector =
      cache.get(text) ??
      normaliseVector(new Float32Array(await runtime.embed(text)).subarray(start, end));
    if (cache.size >= MAX_CACHE_SIZE) {
      cache.clear();
    }
    cache.set(text, vector);
    return vector;
  };
}

/** Encodes one text after another, so that the first failure ends the work. */
export async function encodeAll(encode: Encoder, texts: string[]): Promise<Vector[]> {
  const vectors: Vector[] = [];
  for (const text of texts) {
    vectors.push(await encode(text));
  }
  return vectors;
}
