// The editor's form state, and its conversion from a stored record.
import type {UseFormReturn} from 'react-hook-form';
import {ReferenceData, listActive} from '../../../services/settings/referenceData';
import type {EditorData} from '../../../services/transactions/loadEditorData';
import {
  Allocation,
  TaxOverride,
  TransactionDraft,
  getTaxOverride,
} from '../../../services/transactions/transactionDraft';
import type {Direction, TransactionRecord} from '../../../types';
import {requireValue} from '../../../utils/collections';
import type {IsoDate} from '../../../utils/dates';
import type {Formatter} from '../../../utils/formatter';

export interface SplitLineValues {
  /** Unsigned. One line may be empty, and then takes what the others leave. */
  amount: string;
  /** Whether the line runs against the transaction's direction. */
  isReversed: boolean;
  categoryId: number | null;
  taxCodeId: number | null;
}

export interface FormValues {
  direction: Direction;
  amount: string;
  displayPayee: string;
  date: IsoDate;
  accountId: number;
  allocation: Exclude<Allocation, {kind: 'split'}> | {kind: 'split'};
  lines: SplitLineValues[];
  /** Null uses the category's default. */
  taxChoice: Omit<TaxOverride, 'taxAmount'> | null;
  /** Null computes the tax from the code. */
  taxAmount: string | null;
  receiptId: number | null;
  note: string;
}

export type FormOutput = Omit<TransactionDraft, 'id' | 'suggestion'>;

type EditorForm = UseFormReturn<FormValues, unknown, FormOutput>;

/** What each part of the editor works on. */
export interface EditorProps {
  form: EditorForm;
  /** Null for a new transaction. */
  stored: TransactionRecord | null;
  isLocked: boolean;
}

function getAllocation(
  record: TransactionRecord,
  transferAccountId: number | null,
): FormValues['allocation'] {
  if (transferAccountId !== null) {
    return {kind: 'transfer', accountId: transferAccountId};
  }
  if (record.splits.length > 0) {
    return {kind: 'split'};
  }
  return record.status === 'confirmed' && record.categoryId !== null
    ? {kind: 'category', categoryId: record.categoryId}
    : {kind: 'automatic'};
}

export function createFormValues(
  reference: ReferenceData,
  {formatAmountInput}: Formatter,
  {record, transferAccountId, latestAccountId}: EditorData,
  defaultDate: IsoDate,
): FormValues {
  if (!record) {
    const accounts = listActive(reference.accounts);
    const account = accounts.find(({id}) => id === latestAccountId) ?? accounts[0];
    return {
      direction: 'out',
      amount: '',
      displayPayee: '',
      date: defaultDate,
      accountId: requireValue(account, 'An active account').id,
      allocation: {kind: 'automatic'},
      lines: [],
      taxChoice: null,
      taxAmount: null,
      receiptId: null,
      note: '',
    };
  }
  const {direction, displayPayee, date, accountId, receiptId, note} = record;
  const override = getTaxOverride(reference, record);
  const taxAmount = override?.taxAmount ?? null;
  return {
    direction,
    amount: formatAmountInput(record.amount),
    displayPayee,
    date,
    accountId,
    allocation: getAllocation(record, transferAccountId),
    lines: record.splits.map(({amount, categoryId, taxCodeId}) => ({
      amount: formatAmountInput(Math.abs(amount)),
      isReversed: amount < 0,
      categoryId,
      taxCodeId,
    })),
    taxChoice: override && {taxCodeId: override.taxCodeId, taxSource: override.taxSource},
    taxAmount: taxAmount === null ? null : formatAmountInput(taxAmount),
    receiptId,
    note,
  };
}

/** Changes a field as the user's own edit. */
export function setField<Name extends keyof FormValues>(
  form: EditorForm,
  name: Name,
  value: FormValues[Name],
): void {
  const options = {shouldDirty: true, shouldValidate: form.formState.isSubmitted};
  form.setValue<keyof FormValues>(name, value, options);
}

/** Returns the typed amount, or 0 while it is empty or invalid. */
export function readAmount(formatter: Formatter, text: string): number {
  return Math.max(0, formatter.parseAmountInput(text) ?? 0);
}

export function readTaxOverride(
  formatter: Formatter,
  {taxChoice, taxAmount}: Pick<FormValues, 'taxChoice' | 'taxAmount'>,
): TaxOverride | null {
  return (
    taxChoice && {
      ...taxChoice,
      taxAmount: taxAmount === null ? null : readAmount(formatter, taxAmount),
    }
  );
}

/** Returns the signed amount of each line; null for an empty one. */
export function readLineAmounts(formatter: Formatter, lines: SplitLineValues[]): (number | null)[] {
  return lines.map(({amount, isReversed}) =>
    amount.trim() === '' ? null : readAmount(formatter, amount) * (isReversed ? -1 : 1),
  );
}
