// Recognisers return a label and its amount as separate lines. This rebuilds the printed rows.
import type {RecognisedLine} from '../../../platform/receiptCapabilities';
import {Box, uniteBoxes} from '../../../utils/geometry';
import {estimateSlope} from './estimateSlope';
import {Label, createLabel} from './labels';

export interface TextRow {
  /** From left to right. */
  cells: RecognisedLine[];
  /** The cells' text, joined by CELL_SEPARATOR. */
  text: string;
  label: Label;
  /** The vertical centre and the height of the text, with the photo's tilt removed. */
  centre: number;
  height: number;
}

export const CELL_SEPARATOR = '  ';

/** A cell joins a row when their centres differ by less than this ratio of the text height. */
const MAX_CENTRE_OFFSET = 0.6;

function isStacked([x, , width]: Box, [otherX, , otherWidth]: Box): boolean {
  const overlap = Math.min(x + width, otherX + otherWidth) - Math.max(x, otherX);
  return overlap > 0.4 * Math.min(width, otherWidth);
}

/** Returns the rows from top to bottom. */
export function buildTextRows(lines: RecognisedLine[]): TextRow[] {
  const slope = estimateSlope(lines.map(({box}) => box).sort((left, right) => left[1] - right[1]));
  const placedLines = lines
    .map(line => {
      const [x, y, width, height] = line.box;
      return {
        line,
        centre: y + height / 2 - slope * (x + width / 2),
        height: Math.max(height - Math.abs(slope) * width, height / 3),
      };
    })
    .sort((left, right) => left.centre - right.centre);

  const rows: Omit<TextRow, 'text' | 'label'>[] = [];
  placedLines.forEach(({line, centre, height}, index) => {
    const row = rows.at(-1);
    const next = placedLines[index + 1];
    const offset = row ? centre - row.centre : Infinity;
    const belongsToNextRow =
      next !== undefined &&
      next.centre - centre < offset &&
      !isStacked(line.box, next.line.box) &&
      row?.cells.some(cell => isStacked(cell.box, next.line.box));
    if (
      row &&
      offset < (MAX_CENTRE_OFFSET * (height + row.height)) / 2 &&
      !belongsToNextRow &&
      !row.cells.some(cell => isStacked(cell.box, line.box))
    ) {
      row.cells.push(line);
      row.centre += offset / row.cells.length;
      row.height += (height - row.height) / row.cells.length;
    } else {
      rows.push({cells: [line], centre, height});
    }
  });
  return rows.map(row => {
    const cells = row.cells.sort((left, right) => left.box[0] - right.box[0]);
    const text = cells.map(cell => cell.text).join(CELL_SEPARATOR);
    return {...row, cells, text, label: createLabel(text)};
  });
}

/** Returns the part of `box` that holds characters `start` to `end` of `length` equally wide ones. */
function sliceBox([x, y, width, height]: Box, start: number, end: number, length: number): Box {
  const characterWidth = width / length;
  const left = Math.max(0, start) * characterWidth;
  return [x + left, y, Math.min(length, end) * characterWidth - left, height];
}

/** Returns the box around characters `start` to `end` of the row's text. */
export function locateText(row: TextRow, start: number, end: number): Box {
  const boxes: Box[] = [];
  let offset = 0;
  for (const cell of row.cells) {
    for (const {text, box} of cell.words?.length ? cell.words : [cell]) {
      const index = Math.max(offset, row.text.indexOf(text, offset));
      offset = index + text.length;
      if (index < end && offset > start) {
        boxes.push(sliceBox(box, start - index, end - index, text.length));
      }
    }
  }
  return uniteBoxes(boxes.length > 0 ? boxes : row.cells.map(cell => cell.box));
}
