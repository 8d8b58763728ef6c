/** An observation about a candidate, and the score that it adds when it is true. */
export type Evidence = [isObserved: boolean, score: number];

export function sumEvidence(evidence: Evidence[]): number {
  return evidence.reduce((sum, [isObserved, score]) => (isObserved ? sum + score : sum), 0);
}
