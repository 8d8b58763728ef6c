import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useState} from 'react';
import {Control, useForm} from 'react-hook-form';
import {z} from 'zod';
import {createAmountSchema} from '../../components/forms/amountSchema';
import {useFormatter} from '../../context/BusinessContext';
import type {FieldConfidence} from '../../database/schema/receipts';
import {
  CONFIRMATION_CONFIDENCE,
  ReceiptFieldName,
  ReceiptValues,
  receiptValuesSchema,
} from '../../services/receipts/receiptValues';
import type {Formatter} from '../../utils/formatter';

type ReceiptFormTexts = Record<ReceiptFieldName, string>;

/** Where a field's current value was read, and whether the user has to confirm it. */
export interface FieldSource extends FieldConfidence {
  status: 'certain' | 'unconfirmed' | 'confirmed';
}

export interface ReceiptForm {
  control: Control<ReceiptFormTexts, unknown, ReceiptValues>;
  /** The sources of the fields that the user has not changed. */
  sources: FieldSource[];
  /** Null while a field is invalid. */
  values: ReceiptValues | null;
  isDirty: boolean;
  confirmField: (field: ReceiptFieldName) => void;
  /** Calls `onValid` when every field is valid and confirmed, and otherwise shows what is not. */
  submit: (onValid: (values: ReceiptValues) => void) => void;
}

interface ReceiptFormOptions {
  initialValues: Partial<ReceiptValues>;
  confidences: FieldConfidence[];
  /** A saved receipt's fields have been confirmed already. */
  isSaved?: boolean;
}

function createSchema(formatter: Formatter): z.ZodType<ReceiptValues, ReceiptFormTexts> {
  const amountSchema = createAmountSchema(formatter, 'any');
  const emptySchema = z.literal('').transform(() => null);
  return z
    .object({
      ...receiptValuesSchema.shape,
      total: amountSchema.pipe(receiptValuesSchema.shape.total),
      tax: z.union([emptySchema, amountSchema], 'Enter an amount, or leave it empty.'),
    })
    .pipe(receiptValuesSchema);
}

export function useReceiptForm({
  initialValues,
  confidences,
  isSaved,
}: ReceiptFormOptions): ReceiptForm {
  const formatter = useFormatter();
  const schema = useMemo(() => createSchema(formatter), [formatter]);
  const {merchant = '', date = '', total = null, tax = null} = initialValues;
  const formatAmount = (amount: number | null): string =>
    amount === null ? '' : formatter.formatMoney(amount);
  const {control, formState, watch, handleSubmit, setError, clearErrors} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {merchant, date, total: formatAmount(total), tax: formatAmount(tax)},
  });
  const {dirtyFields, isDirty} = formState;
  const [confirmedFields, setConfirmedFields] = useState<ReceiptFieldName[]>([]);

  function getStatus({field, conf}: FieldConfidence): FieldSource['status'] {
    if (conf >= CONFIRMATION_CONFIDENCE) {
      return 'certain';
    }
    return isSaved || confirmedFields.includes(field) ? 'confirmed' : 'unconfirmed';
  }

  const sources = confidences
    .filter(({field}) => !dirtyFields[field])
    .map(confidence => ({...confidence, status: getStatus(confidence)}));

  function confirmField(field: ReceiptFieldName): void {
    setConfirmedFields([...confirmedFields, field]);
    clearErrors(field);
  }

  function submit(onValid: (values: ReceiptValues) => void): void {
    const unconfirmedSources = sources.filter(({status}) => status === 'unconfirmed');
    handleSubmit(values => {
      unconfirmedSources.forEach(({field}, index) =>
        // On a small phone the field can be out of view, and focus scrolls to it.
        setError(
          field,
          {message: 'Check it on the photo, then confirm.'},
          {shouldFocus: index === 0},
        ),
      );
      if (unconfirmedSources.length === 0) {
        onValid(values);
      }
    })();
  }

  const values = schema.safeParse(watch()).data ?? null;
  return {control, sources, values, isDirty, confirmField, submit};
}
