import type {DateOrder} from '../../../src/platform/locale';
import type {RecognisedLine} from '../../../src/platform/receiptCapabilities';
import {extractReceipt} from '../../../src/services/receipts/extraction/extractReceipt';
import {getLocalDate} from '../../../src/utils/dates';
import {serveRequests} from '../serveRequests';

interface ExtractionRequest {
  ocr: {lines: RecognisedLine[]};
  currency: string;
  dateOrder: DateOrder;
}

export function runCommand(): Promise<void> {
  const today = getLocalDate(new Date());
  return serveRequests(async ({ocr, currency, dateOrder}: ExtractionRequest) =>
    extractReceipt(ocr.lines, {currency, dateOrder, today}),
  );
}
