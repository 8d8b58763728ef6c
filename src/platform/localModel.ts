import type {Direction} from '../types';

export interface ModelCategory {
  id: number;
  name: string;
  /** The key of the default category, which survives a rename; null for a user's own category. */
  key: string | null;
  /** Payees that the user has confirmed in this category. */
  confirmedPayees: string[];
}

export interface Classification {
  categoryId: number;
  confidence: number;
  alternatives: {categoryId: number; confidence: number}[];
  influences: string[];
}

export interface IntentScore {
  intent: string;
  confidence: number;
}

/** The on-device model. Its methods reject when it cannot be loaded or does not answer in time. */
export interface LocalModel {
  /** Loads the model, which the other methods also do on first use. */
  load(): Promise<void>;
  /**
   * Resolves null when the model has no suggestion. The caller validates `categoryId`.
   * `direction` defaults to money out.
   */
  classify(
    payee: string,
    categories: ModelCategory[],
    direction?: Direction,
  ): Promise<Classification | null>;
  /** Scores `question` against the intents that the model was trained on, best first. */
  recogniseIntent(question: string): Promise<IntentScore[]>;
}

/** A build of llama.cpp that has loaded the bundled GGUF file. */
export interface EmbeddingRuntime {
  /** Returns the mean of the token vectors of `text`, at any scale. Calls never overlap. */
  embed(text: string): Promise<ArrayLike<number>>;
}
