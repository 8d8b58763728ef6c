// Finds the paper in a small copy of a photo: the bright region around print, up to its edges.
import type {RgbaImage} from '../../platform/receiptCapabilities';
import type {Box} from '../../utils/geometry';

/** The number of pixels that `detectPaper` is designed for. At this size, print is a thin line. */
export const DETECTION_PIXEL_COUNT = 12_000;

/** Brightness that changes by at most this much a pixel is shading on the paper, not its edge. */
const MAX_SHADING_STEP = 4;
/** A row or column belongs to the paper when it has this share of the fullest one's paper pixels. */
const MIN_COVERAGE = 0.15;
const MIN_AREA_RATIO = 0.05;
const MARGIN_PIXELS = 2.5;
/** A pixel is print when it has less than this share of the brightness around it. */
const MAX_PRINT_RATIO = 0.91;

/** Uses each pixel's darkest channel, in which wood and skin are darker than white paper. */
function getBrightness({data, width, height}: RgbaImage): Uint8Array {
  return new Uint8Array(width * height).map((_, index) =>
    Math.min(data[4 * index] ?? 0, data[4 * index + 1] ?? 0, data[4 * index + 2] ?? 0),
  );
}

/** Replaces each value with the result of `select` over itself and its neighbours at `stride`. */
function filterNeighbours(values: Uint8Array, stride: number, select: typeof Math.max): Uint8Array {
  return values.map((value, index) =>
    select(value, values[index - stride] ?? value, values[index + stride] ?? value),
  );
}

/** Applies a morphological closing, which fills thin dark lines and leaves edges where they are. */
function removePrint(brightness: Uint8Array, width: number): Uint8Array {
  const dilated = filterNeighbours(filterNeighbours(brightness, 1, Math.max), width, Math.max);
  return filterNeighbours(filterNeighbours(dilated, 1, Math.min), width, Math.min);
}

/** Returns Otsu's threshold: the value that best separates `values` into dark and bright. */
function findThreshold(values: Uint8Array): number {
  const histogram = new Uint32Array(256);
  let sum = 0;
  for (const value of values) {
    histogram[value] = (histogram[value] ?? 0) + 1;
    sum += value;
  }
  let darkCount = 0;
  let darkSum = 0;
  let best = {threshold: -1, variance: 0};
  histogram.forEach((count, threshold) => {
    darkCount += count;
    darkSum += count * threshold;
    const brightCount = values.length - darkCount;
    const difference = darkSum / darkCount - (sum - darkSum) / brightCount;
    const variance = darkCount * brightCount * difference ** 2;
    if (variance > best.variance) {
      best = {threshold, variance};
    }
  });
  return best.threshold;
}

/** Returns the indexes of the pixels that can be reached from print without crossing an edge. */
function growRegion(original: Uint8Array, width: number): number[] {
  const brightness = removePrint(original, width);
  const threshold = findThreshold(brightness);
  const isVisited = new Uint8Array(brightness.length);
  const region: number[] = [];

  function visitPixel(index: number, previousValue: number): void {
    const value = brightness[index] ?? -Infinity;
    const isShading = value > threshold / 2 && Math.abs(value - previousValue) <= MAX_SHADING_STEP;
    if (isShading && !isVisited[index]) {
      isVisited[index] = 1;
      region.push(index);
    }
  }

  brightness.forEach((value, index) => {
    if (value > threshold && (original[index] ?? 0) < MAX_PRINT_RATIO * value) {
      visitPixel(index, value);
    }
  });
  for (const index of region) {
    const value = brightness[index] ?? 0;
    visitPixel(index - width, value);
    visitPixel(index + width, value);
    visitPixel(index % width > 0 ? index - 1 : index, value);
    visitPixel(index % width < width - 1 ? index + 1 : index, value);
  }
  return region;
}

/** Returns the start and length, as ratios of `length`, of the range that `positions` cover. */
function findExtent(positions: number[], length: number): [number, number] {
  const counts = new Uint32Array(length);
  for (const position of positions) {
    counts[position] = (counts[position] ?? 0) + 1;
  }
  const minCount = MIN_COVERAGE * Math.max(...counts);
  const isCovered = Array.from(counts, count => count >= minCount);
  const start = Math.max(0, isCovered.indexOf(true) - MARGIN_PIXELS);
  const end = Math.min(length, isCovered.lastIndexOf(true) + 1 + MARGIN_PIXELS);
  return [start / length, (end - start) / length];
}

/** Returns the paper's box in ratios of the image's width and height, or null when none stands out. */
export function detectPaper(image: RgbaImage): Box | null {
  const {width, height} = image;
  const region = growRegion(getBrightness(image), width);
  if (region.length < MIN_AREA_RATIO * width * height) {
    return null;
  }
  const columns = region.map(index => index % width);
  const rows = region.map(index => Math.floor(index / width));
  const [left, boxWidth] = findExtent(columns, width);
  const [top, boxHeight] = findExtent(rows, height);
  return [left, top, boxWidth, boxHeight];
}
