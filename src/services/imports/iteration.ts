import {ProgressOptions, reportProgress} from '../../utils/progress';
import {visitInTimeSlices} from '../../utils/timeSlices';

const ITEMS_PER_CHUNK = 1000;

/** Calls `visit` for each item, and yields to the interface between chunks of them. */
export async function visitWithProgress<T>(
  items: readonly T[],
  options: ProgressOptions,
  visit: (item: T, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_CHUNK) {
    await reportProgress(options, start / items.length);
    let index = start;
    // A user's rule can make one item slow, so a chunk is also sliced by time.
    await visitInTimeSlices(items.slice(start, start + ITEMS_PER_CHUNK), item =>
      visit(item, index++),
    );
  }
}

export function countWhere<T>(items: readonly T[], predicate: (item: T) => unknown): number {
  return items.filter(predicate).length;
}

/** Returns the first of the items with the highest score. */
export function findBest<T>(items: readonly T[], getScore: (item: T) => number): T | undefined {
  let best: T | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

export function findMostFrequent<T>(values: readonly T[]): T | undefined {
  const counts = new Map<T, number>();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return findBest([...counts], ([, count]) => count)?.[0];
}
