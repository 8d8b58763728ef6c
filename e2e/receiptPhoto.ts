import type {Page} from '@playwright/test';
import {PAPER_CO_ROWS, SampleRow, drawReceipt, layOutReceipt} from '../dev/demo/sampleReceipt';

/** The sample's rows, dated in the past whatever the computer's date. */
export const RECEIPT_ROWS = PAPER_CO_ROWS.map(row =>
  typeof row === 'string' ? row.replace('2027', '2025') : row,
);

/** Replaces the webcam with a view of a receipt that lies, slightly turned, on a table. */
export async function showReceiptToCamera(page: Page, rows: SampleRow[]): Promise<void> {
  await page.evaluate(
    async uri => {
      const paper = Object.assign(new Image(), {src: uri});
      await paper.decode();
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement('canvas'), {width: 1200, height: 1800});
        const context = canvas.getContext('2d') as CanvasRenderingContext2D;
        const stream = canvas.captureStream();
        context.fillStyle = '#6b4f3a';
        context.fillRect(0, 0, canvas.width, canvas.height);
        context.translate(canvas.width / 2, canvas.height / 2);
        context.rotate(0.025);
        context.drawImage(paper, -paper.width / 2, -paper.height / 2);
        return stream;
      };
    },
    drawReceipt(layOutReceipt(rows)),
  );
}
