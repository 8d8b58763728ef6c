export interface Size {
  width: number;
  height: number;
}

/** The x and y of a rectangle's top left corner, its width and its height. */
export type Box = [x: number, y: number, width: number, height: number];

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the smallest box that contains all of `boxes`. */
export function uniteBoxes(boxes: Box[]): Box {
  const left = Math.min(...boxes.map(([x]) => x));
  const top = Math.min(...boxes.map(([, y]) => y));
  const right = Math.max(...boxes.map(([x, , width]) => x + width));
  const bottom = Math.max(...boxes.map(([, y, , height]) => y + height));
  return [left, top, right - left, bottom - top];
}

export function scaleBox([x, y, width, height]: Box, scale: number): Box {
  return [x * scale, y * scale, width * scale, height * scale];
}

/** Returns the largest scale at which `content` fits inside `container`. */
export function getFitScale(content: Size, container: Size): number {
  return Math.min(container.width / content.width, container.height / content.height);
}

/** Returns `size` scaled down, where needed, to about `maxPixelCount` pixels. */
export function limitPixelCount({width, height}: Size, maxPixelCount: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return {width: Math.ceil(width * scale), height: Math.ceil(height * scale)};
}
