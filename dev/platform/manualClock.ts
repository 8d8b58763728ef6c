import type {Clock} from '../../src/platform/clock';
import type {IsoDate} from '../../src/utils/dates';

export interface ManualClock extends Clock {
  setToday(date: IsoDate): void;
}

/** Returns a clock at noon on `today` that advances one millisecond with each reading. */
export function createManualClock(today: IsoDate): ManualClock {
  let noonMs = new Date(`${today}T12:00`).getTime();
  let readingCount = 0;
  return {
    getNow: () => new Date(noonMs + readingCount++),
    setToday(date) {
      noonMs = new Date(`${date}T12:00`).getTime();
    },
  };
}
