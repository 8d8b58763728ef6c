import type {RecognisedLine} from '../../../platform/receiptCapabilities';
import type {Box} from '../../../utils/geometry';
import {getMinorDigits} from '../../../utils/money';
import {readAmountRows} from './amountRows';
import {findDate} from './findDate';
import {findMerchant} from './findMerchant';
import {findTax} from './findTax';
import {findTotal} from './findTotal';
import {readTaxTable} from './taxTable';
import {buildTextRows} from './textRows';
import type {ExtractedField, ExtractedReceipt, ExtractionOptions} from './types';

/** Longer lines are prose, which holds no field. */
const MAX_LINE_LENGTH = 200;

/** The most confidence that a field can have when the fields that it depends on are doubtful. */
const DOUBTFUL_CONFIDENCE = 0.55;

function finishField<Value>(
  field: ExtractedField<Value> | null,
  isDoubtful = false,
): ExtractedField<Value> | null {
  return (
    field && {
      value: field.value,
      confidence: Math.min(
        Math.round(field.confidence * 100) / 100,
        isDoubtful ? DOUBTFUL_CONFIDENCE : 1,
      ),
      box: field.box.map(Math.round) as Box,
    }
  );
}

/** Finds the merchant, date, total and tax in the recognised text of one receipt. */
export function extractReceipt(
  lines: RecognisedLine[],
  options: ExtractionOptions,
): ExtractedReceipt {
  const textRows = buildTextRows(
    lines.filter(({text}) => text.trim() !== '' && text.length <= MAX_LINE_LENGTH),
  );
  const amountRows = readAmountRows(textRows, getMinorDigits(options.currency));
  const taxEntries = readTaxTable(amountRows);
  const total = findTotal(amountRows, taxEntries);
  const date = findDate(textRows, options);
  const tax = findTax(amountRows, taxEntries, total?.value ?? null);
  return {
    // Without a total or a date, the text is probably misread or not a receipt.
    merchant: finishField(findMerchant(textRows), total === null && date === null),
    date: finishField(date),
    total: finishField(total),
    tax: finishField(tax, (total?.confidence ?? 0) <= DOUBTFUL_CONFIDENCE),
  };
}
