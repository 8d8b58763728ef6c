// Lays out a till receipt, as recognised text and as a picture of that text.
import type {RecognisedLine} from '../../src/platform/receiptCapabilities';
import type {Size} from '../../src/utils/geometry';
import {html} from '../../src/utils/html';

/** One centred text, or a label on the left with an amount on the right. */
export type SampleRow = string | [label: string, amount: string];

export interface SampleReceipt extends Size {
  lines: RecognisedLine[];
}

const WIDTH = 720;
const MARGIN = 56;
const ROW_HEIGHT = 64;
const TEXT_HEIGHT = 34;
const HEADING_HEIGHT = 48;
/** The width of a monospaced character, as a ratio of its height. */
const CHARACTER_RATIO = 0.6;

/** 42.50 with 7.08 of VAT, paid on 15 March 2027. */
export const PAPER_CO_ROWS: SampleRow[] = [
  'PAPER CO',
  '14 Quay Street',
  '15/03/2027 10:12',
  '',
  ['A4 paper x5', '27.50'],
  ['Ink black', '15.00'],
  ['TOTAL', '42.50'],
  ['VAT 20%', '7.08'],
  ['CARD', '42.50'],
  '',
  'Thank you',
];

/** `alignment` is 0 for the left margin, 0.5 for the centre and 1 for the right margin. */
function placeText(text: string, rowIndex: number, alignment: number): RecognisedLine {
  const height = rowIndex === 0 ? HEADING_HEIGHT : TEXT_HEIGHT;
  const width = text.length * height * CHARACTER_RATIO;
  const x = MARGIN + alignment * (WIDTH - 2 * MARGIN - width);
  return {text, box: [x, MARGIN + rowIndex * ROW_HEIGHT, width, height]};
}

export function layOutReceipt(rows: SampleRow[]): SampleReceipt {
  const lines = rows.flatMap((row, index) =>
    typeof row === 'string'
      ? [placeText(row, index, 0.5)]
      : [placeText(row[0], index, 0), placeText(row[1], index, 1)],
  );
  return {
    width: WIDTH,
    height: 2 * MARGIN + rows.length * ROW_HEIGHT,
    lines: lines.filter(({text}) => text !== ''),
  };
}

/** Returns a data URI of an SVG picture of the receipt. */
export function drawReceipt({width, height, lines}: SampleReceipt): string {
  const texts = lines.map(
    ({text, box: [x, y, textWidth, textHeight]}) =>
      html`<text
        x="${x}"
        y="${y + 0.86 * textHeight}"
        font-size="${textHeight}"
        textLength="${textWidth}"
        >${text}</text
      >`,
  );
  const picture = html`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#fbfaf5" />
    <g font-family="monospace" fill="#222222">${texts}</g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(picture.markup)}`;
}
