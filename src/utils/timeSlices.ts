const SLICE_DURATION_MS = 30;

/**
 * Calls `visit` for each item, and lets the interface handle input after every 30 ms of work.
 * It suits work whose cost per item is unknown, such as matching a user's pattern.
 */
export async function visitInTimeSlices<T>(
  items: Iterable<T>,
  visit: (item: T) => void,
): Promise<void> {
  let sliceStartTime = Date.now();
  for (const item of items) {
    visit(item);
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }
}
