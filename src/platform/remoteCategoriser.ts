export const VENDOR_IDS = ['openai', 'anthropic', 'gemini', 'deepseek', 'openrouter'] as const;
export type VendorId = (typeof VENDOR_IDS)[number];

/** The user's account with an AI vendor. */
export interface Provider {
  vendorId: VendorId;
  modelName: string;
  apiKey: string;
}

export interface RemoteAnswer {
  categoryName: string;
  confidence: number;
}

/**
 * `unauthorised` is status 401 or 403, `rateLimited` 429, and `rejected` any other 4xx, such as an
 * unknown model name. `unavailable` is a network or server error.
 */
export type RemoteFailure = 'unauthorised' | 'rateLimited' | 'rejected' | 'timeout' | 'unavailable';

/** Carries neither the request nor the response, because both can contain the key. */
export class RemoteCategoriserError extends Error {
  constructor(readonly failure: RemoteFailure) {
    super(`The remote categoriser failed with failure ${failure}`);
  }
}

/** The app's only network call. */
export interface RemoteCategoriser {
  /**
   * Resolves null when the vendor's model refuses or gives no usable answer, and rejects with
   * `RemoteCategoriserError`. The caller validates `categoryName`.
   */
  categorise(
    payee: string,
    categoryNames: string[],
    provider: Provider,
  ): Promise<RemoteAnswer | null>;
}
