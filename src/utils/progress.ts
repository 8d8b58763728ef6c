/** Lets the caller of a long operation follow and cancel it. */
export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives the completed share of the operation, 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class CancelledError extends Error {
  constructor() {
    super('The operation was cancelled through its AbortSignal');
  }
}

/**
 * Reports `fraction`, lets the interface render and handle input, and throws `CancelledError`
 * when the operation was cancelled. A long operation calls this between chunks of work.
 */
export async function reportProgress(options: ProgressOptions, fraction: number): Promise<void> {
  if (options.onProgress) {
    options.onProgress(fraction);
    // React Native's setImmediate is a microtask, which does not yield to input.
    await new Promise(resolve => setTimeout(resolve, 0));
  }
  if (options.signal?.aborted) {
    throw new CancelledError();
  }
}

/** Returns options for one phase of an operation, which covers the fractions `start` to `end`. */
export function createPhaseOptions(
  {signal, onProgress}: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return {
    signal,
    onProgress: onProgress && (fraction => onProgress(start + fraction * (end - start))),
  };
}
