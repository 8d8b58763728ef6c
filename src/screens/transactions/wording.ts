/** Rounds down, so that a confidence below a threshold never reads as reaching it. */
export function formatConfidence(confidence: number): string {
  return `${Math.floor(Math.round(confidence * 1000) / 10)}%`;
}

/** A bank line may have no text at all. */
export function formatPayee(payee: string): string {
  return payee || 'No description';
}
