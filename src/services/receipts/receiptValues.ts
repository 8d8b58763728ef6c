import {z} from 'zod';
import type {FieldConfidence} from '../../database/schema/receipts';
import {isIsoDate} from '../../utils/dates';
import {MAX_AMOUNT} from '../../utils/money';
import type {ExtractedReceipt} from './extraction/types';

/** A field that was extracted with less confidence must be confirmed before the receipt is saved. */
export const CONFIRMATION_CONFIDENCE = 0.6;

const RECEIPT_FIELD_NAMES = ['merchant', 'date', 'total', 'tax'] as const;

export type ReceiptFieldName = (typeof RECEIPT_FIELD_NAMES)[number];

/** The rules of the review form and of the services. The messages are shown beside the fields. */
export const receiptValuesSchema = z
  .object({
    merchant: z.string().trim().min(1, 'Enter who you paid.').max(200, 'Use a shorter name.'),
    date: z.string('Choose the date.').refine(isIsoDate, 'Choose the date.'),
    total: z
      .int('Enter the total.')
      .positive('The total must be more than zero.')
      .max(MAX_AMOUNT, 'That total is too large.'),
    tax: z.int('Enter an amount, or leave it empty.').min(0, 'Tax can’t be negative.').nullable(),
  })
  .refine(({total, tax}) => tax === null || total <= 0 || tax < total, {
    path: ['tax'],
    error: 'Tax must be less than the total.',
  });

export type ReceiptValues = z.infer<typeof receiptValuesSchema>;

export function getExtractedValues({
  merchant,
  date,
  total,
  tax,
}: ExtractedReceipt): Partial<ReceiptValues> {
  return {merchant: merchant?.value, date: date?.value, total: total?.value, tax: tax?.value};
}

/** Returns the confidence and source box of each field that was found. */
export function listFieldConfidences(fields: ExtractedReceipt): FieldConfidence[] {
  return RECEIPT_FIELD_NAMES.flatMap(field => {
    const extracted = fields[field];
    return extracted ? {field, conf: extracted.confidence, box: extracted.box} : [];
  });
}
