import {groupBy} from '../../../utils/collections';

/** Bounds the comparisons of one item, so that thousands of equal amounts on a day stay linear. */
const MAX_COMPARISON_COUNT = 64;

export interface Matchable {
  /** Days since 1970. */
  dayNumber: number;
}

export interface MatchCriteria<Item, Candidate> {
  dayWindow: number;
  /** An item can match only a candidate with the same key. */
  getItemKey: (item: Item) => string | number;
  getCandidateKey: (candidate: Candidate) => string | number;
  isMatch?: (item: Item, candidate: Candidate) => boolean;
}

/** Pairs items and candidates one to one: all pairs of the same day first, then one day apart, … */
export function matchNearest<Item extends Matchable, Candidate extends Matchable>(
  items: Item[],
  candidates: Candidate[],
  {dayWindow, getItemKey, getCandidateKey, isMatch}: MatchCriteria<Item, Candidate>,
): Map<Item, Candidate> {
  const matches = new Map<Item, Candidate>();
  if (items.length === 0 || candidates.length === 0) {
    return matches;
  }
  const candidatesByKey = new Map<string | number, Map<number, Candidate[]>>();
  groupBy(candidates, getCandidateKey).forEach((group, key) => {
    // Reversed, so that taking the first candidate of a day is a pop.
    candidatesByKey.set(
      key,
      groupBy(group.reverse(), candidate => candidate.dayNumber),
    );
  });

  function takeCandidate(item: Item, dayCandidates: Candidate[] | undefined): boolean {
    const length = dayCandidates?.length ?? 0;
    for (let index = length - 1; index >= 0 && index >= length - MAX_COMPARISON_COUNT; index--) {
      const candidate = dayCandidates?.[index];
      if (candidate && (isMatch?.(item, candidate) ?? true)) {
        dayCandidates.splice(index, 1);
        matches.set(item, candidate);
        return true;
      }
    }
    return false;
  }

  let searches = items.flatMap(item => {
    const candidatesByDay = candidatesByKey.get(getItemKey(item));
    return candidatesByDay ? {item, candidatesByDay} : [];
  });
  for (let distance = 0; distance <= dayWindow; distance++) {
    searches = searches.filter(
      ({item, candidatesByDay}) =>
        !takeCandidate(item, candidatesByDay.get(item.dayNumber - distance)) &&
        !(distance > 0 && takeCandidate(item, candidatesByDay.get(item.dayNumber + distance))),
    );
  }
  return matches;
}
