// What the trainer in model/ and the app agree on about the GGUF file.

export const MODEL_FILE_NAME = 'ledgerwren.gguf';

/** The most tokens in one text. A token is at least one character long. */
export const CONTEXT_LENGTH = 256;

/** The dimensions of an embedding that serve one task. The two ranges are trained separately. */
export interface DimensionRange {
  start: number;
  end: number;
}

export const PAYEE_DIMENSIONS: DimensionRange = {start: 0, end: 64};
export const INTENT_DIMENSIONS: DimensionRange = {start: 64, end: 96};

/** Converts the cosine between a text and a label to a logit. */
export const LOGIT_SCALE = 12;

/** Its embedding is that of a text that says nothing. */
export const NEUTRAL_LABEL = 'neutral';

/**
 * Returns the token whose embedding represents a default category or an intent. No user's text
 * produces it, because `splitWords` removes its digit.
 */
export function getLabelToken(label: string): string {
  return `label0${label.toLowerCase().replace(/[^a-z]/g, '')}`;
}

/** The options of llama.rn's `initLlama` and llama.node's `loadModel`. */
export const LLAMA_CONTEXT_OPTIONS = {
  embedding: true,
  pooling_type: 'mean',
  n_ctx: 2 * CONTEXT_LENGTH,
  n_parallel: 2,
  n_threads: 1,
  n_gpu_layers: 0,
} as const;

export const LLAMA_PARALLEL_OPTIONS = {n_parallel: 1, n_batch: CONTEXT_LENGTH};
