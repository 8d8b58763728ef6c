import {Box, Size, clampValue} from '../../utils/geometry';

/** A box in ratios, 0 to 1, of the photo's width and height. */
export type Crop = Box;

/** The edges that a handle moves: -1 is the left or top, 1 the right or bottom, and 0 neither. */
export interface CropHandle {
  horizontal: -1 | 0 | 1;
  vertical: -1 | 0 | 1;
}

export const FULL_CROP: Crop = [0, 0, 1, 1];

const MIN_LENGTH = 0.1;

function moveEdge(start: number, length: number, edge: number, distance: number): [number, number] {
  const end = start + length;
  const newStart = edge < 0 ? clampValue(start + distance, 0, end - MIN_LENGTH) : start;
  const newEnd = edge > 0 ? clampValue(end + distance, start + MIN_LENGTH, 1) : end;
  return [newStart, newEnd - newStart];
}

/** Moves a handle by `dx` and `dy`, in ratios. The crop stays inside the photo and never inverts. */
export function moveCropHandle(crop: Crop, handle: CropHandle, dx: number, dy: number): Crop {
  const [x, width] = moveEdge(crop[0], crop[2], handle.horizontal, dx);
  const [y, height] = moveEdge(crop[1], crop[3], handle.vertical, dy);
  return [x, y, width, height];
}

/** Returns the same area of a photo that has been turned a quarter clockwise. */
export function rotateCrop([x, y, width, height]: Crop): Crop {
  return [1 - y - height, x, height, width];
}

/** Returns whole pixels that lie inside the photo; the native editors reject any other box. */
export function convertCropToPixels([x, y, width, height]: Crop, size: Size): Box {
  const left = clampValue(Math.round(x * size.width), 0, size.width - 1);
  const top = clampValue(Math.round(y * size.height), 0, size.height - 1);
  return [
    left,
    top,
    clampValue(Math.round(width * size.width), 1, size.width - left),
    clampValue(Math.round(height * size.height), 1, size.height - top),
  ];
}
