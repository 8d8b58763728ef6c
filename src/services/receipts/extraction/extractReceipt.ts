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

function roundField<Value>(field: ExtractedField<Value> | null): ExtractedField<Value> | null {
  return (
    field && {
      value: field.value,
      confidence: Math.round(field.confidence * 100) / 100,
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
  return {
    merchant: roundField(findMerchant(textRows)),
    date: roundField(findDate(textRows, options)),
    total: roundField(total),
    tax: roundField(findTax(amountRows, taxEntries, total?.value ?? null)),
  };
}
