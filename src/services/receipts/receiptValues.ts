import {z} from 'zod';
import {isIsoDate} from '../../utils/dates';
import {MAX_AMOUNT} from '../../utils/money';

/** A field that was extracted with less confidence must be confirmed before the receipt is saved. */
export const CONFIRMATION_CONFIDENCE = 0.6;

export const RECEIPT_FIELD_NAMES = ['merchant', 'date', 'total', 'tax'] as const;

export type ReceiptFieldName = (typeof RECEIPT_FIELD_NAMES)[number];

/** The rules of the review form and of the services. The messages are shown beside the fields. */
export const receiptValuesSchema = z
  .object({
    merchant: z.string().trim().min(1, 'Enter who you paid').max(200, 'Use a shorter name'),
    date: z.string('Choose the date').refine(isIsoDate, 'Choose the date'),
    total: z
      .int('Enter the total')
      .positive('The total must be more than zero')
      .max(MAX_AMOUNT, 'That total is too large'),
    tax: z.int('Enter an amount, or leave it empty').min(0, 'Tax can’t be negative').nullable(),
  })
  .refine(({total, tax}) => tax === null || total <= 0 || tax < total, {
    path: ['tax'],
    error: 'Tax must be less than the total',
  });

export type ReceiptValues = z.infer<typeof receiptValuesSchema>;
