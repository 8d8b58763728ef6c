import type {Box} from '../../../utils/geometry';

const SLOPE_STEP = 0.004;
/** The steepest slope that is considered, in steps: about 17 degrees. */
const MAX_STEP = 75;
/** Each box is compared with this many of the following ones. */
const NEIGHBOUR_COUNT = 16;

export function getMedian(values: number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}

/**
 * Returns the magnitude of the slope. The upright box of a tilted line is taller than its text by
 * `width × slope`, so wide boxes are taller than narrow ones.
 */
function estimateSlopeMagnitude(boxes: Box[]): number {
  const sortedBoxes = [...boxes].sort((left, right) => left[2] - right[2]);
  const groupSize = Math.ceil(boxes.length / 3);
  const getGrowth = (index: 2 | 3): number =>
    getMedian(sortedBoxes.slice(-groupSize).map(box => box[index])) -
    getMedian(sortedBoxes.slice(0, groupSize).map(box => box[index]));
  return Math.max(0, getGrowth(3) / Math.max(1, getGrowth(2)));
}

/**
 * Returns the slope (dy/dx) of the printed rows. Each pair of boxes that lie side by side votes for
 * the slopes that put them on one row. Shifting every amount by a whole row aligns about as many
 * pairs, so the boxes' heights decide between such slopes. `boxes` are sorted from top to bottom.
 */
export function estimateSlope(boxes: Box[]): number {
  const votes = new Float64Array(2 * MAX_STEP + 1);
  const tolerance = 0.4 * getMedian(boxes.map(box => box[3]));
  boxes.forEach(([x, y, width, height], index) => {
    for (const other of boxes.slice(index + 1, index + 1 + NEIGHBOUR_COUNT)) {
      if (other[0] < x + width && x < other[0] + other[2]) {
        continue;
      }
      const dx = other[0] + other[2] / 2 - (x + width / 2);
      const centreStep = (other[1] + other[3] / 2 - (y + height / 2)) / dx / SLOPE_STEP;
      const radius = tolerance / Math.abs(dx) / SLOPE_STEP;
      const lastStep = Math.min(MAX_STEP, centreStep + radius);
      for (
        let step = Math.max(-MAX_STEP, Math.ceil(centreStep - radius));
        step < lastStep;
        step++
      ) {
        votes[step + MAX_STEP] =
          (votes[step + MAX_STEP] ?? 0) + 1 - Math.abs(step - centreStep) / radius;
      }
    }
  });

  const magnitude = estimateSlopeMagnitude(boxes);
  let best = {slope: 0, score: 0};
  votes.forEach((vote, index) => {
    const slope = (index - MAX_STEP) * SLOPE_STEP;
    const score = vote / (1 + ((Math.abs(slope) - magnitude) / 0.08) ** 2);
    if (score > best.score) {
      best = {slope, score};
    }
  });
  return best.slope;
}
