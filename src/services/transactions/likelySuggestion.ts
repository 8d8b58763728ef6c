import type {Suggestion} from '../../types';

/** A suggestion with at most this confidence is no more often right than wrong. */
const MAX_GUESS_CONFIDENCE = 0.5;

/** Returns whether `suggestion` may be preselected, or accepted together with others. */
export function isLikelySuggestion(suggestion: Suggestion | null): boolean {
  return suggestion !== null && suggestion.confidence > MAX_GUESS_CONFIDENCE;
}
