// Real OCR for the preview: tesseract.js, with its worker and language data served by the preview.
import type {Page, Word, Worker} from 'tesseract.js';
import type {FileStore} from '../../../src/platform/files';
import type {
  RecognisedLine,
  RecognisedWord,
  TextRecogniser,
} from '../../../src/platform/receiptCapabilities';
import {uniteBoxes} from '../../../src/utils/geometry';

const ASSET_DIRECTORY = '/tesseract';
/** Below this confidence, in percent, a word without a digit is usually a mark or a texture. */
const MIN_WORD_CONFIDENCE = 30;

async function startWorker(): Promise<Worker> {
  const {createWorker, OEM, PSM}: typeof import('tesseract.js') = require('tesseract.js');
  const directory = location.origin + ASSET_DIRECTORY;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${directory}/worker.min.js`,
    corePath: directory,
    langPath: directory,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    // Sauvola's local threshold, which copes with shadows.
    thresholding_method: '2',
  });
  return worker;
}

/** Splits a row at its wide gaps, because ML Kit returns each column as a line of its own. */
function splitIntoLines(rowWords: Word[]): RecognisedLine[] {
  const groups: RecognisedWord[][] = [];
  let previousRight = -Infinity;
  for (const {text, confidence, bbox} of rowWords) {
    if (confidence >= MIN_WORD_CONFIDENCE || /\d/.test(text)) {
      const height = bbox.y1 - bbox.y0;
      if (bbox.x0 - previousRight > 2 * height) {
        groups.push([]);
      }
      groups.at(-1)?.push({text, box: [bbox.x0, bbox.y0, bbox.x1 - bbox.x0, height]});
      previousRight = bbox.x1;
    }
  }
  return groups.map(words => ({
    text: words.map(({text}) => text).join(' '),
    box: uniteBoxes(words.map(({box}) => box)),
    words,
  }));
}

function convertPage({blocks}: Page): RecognisedLine[] {
  return (blocks ?? [])
    .flatMap(({paragraphs}) => paragraphs)
    .flatMap(({lines}) => lines)
    .flatMap(({words}) => splitIntoLines(words));
}

export function createBrowserTextRecogniser(files: FileStore): TextRecogniser {
  let workerPromise: Promise<Worker> | undefined;
  return {
    async recogniseText(path) {
      workerPromise ??= startWorker();
      const worker = await workerPromise;
      const {data} = await worker.recognize(files.getUri(path), {}, {blocks: true});
      return convertPage(data);
    },
  };
}
