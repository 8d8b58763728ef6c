import {z} from 'zod';
import {createAmountSchema} from '../../../components/forms/amountSchema';
import {isDateLocked} from '../../../services/settings/lockDate';
import {getUnlinkedAmount} from '../../../services/transactions/amounts';
import {
  Allocation,
  SplitLineInput,
  completeSplitAmounts,
} from '../../../services/transactions/transactionDraft';
import type {Business, TransactionRecord} from '../../../types';
import type {Formatter} from '../../../utils/formatter';
import {FormOutput, FormValues, readLineAmounts, readTaxOverride} from './formValues';

type ReportIssue = (path: (string | number)[], message: string) => void;

export function describeRemainder({formatMoney}: Formatter, remainder: number): string {
  return remainder > 0
    ? `${formatMoney(remainder)} is not in a part yet.`
    : `The parts come to ${formatMoney(-remainder)} too much.`;
}

function readSplitLines(
  formatter: Formatter,
  {lines}: FormValues,
  grossAmount: number,
  reportIssue: ReportIssue,
): SplitLineInput[] {
  const {amounts, remainder} = completeSplitAmounts(grossAmount, readLineAmounts(formatter, lines));
  if (remainder !== 0) {
    reportIssue(['allocation'], describeRemainder(formatter, remainder));
  }
  return lines.map(({categoryId, taxCodeId, isReversed}, index) => {
    const amount = amounts[index] ?? 0;
    if (amount === 0 || amount < 0 !== isReversed) {
      reportIssue(['lines', index, 'amount'], 'Enter an amount above zero.');
    }
    if (categoryId === null) {
      reportIssue(['lines', index, 'categoryId'], 'Choose a category.');
    }
    return {amount, categoryId: categoryId ?? 0, taxCodeId};
  });
}

/** Validates the editor's fields together, so that all errors show at once, and converts them. */
export function createFormSchema(
  formatter: Formatter,
  business: Business,
  stored: TransactionRecord | null,
): z.ZodType<FormOutput, FormValues> {
  return z.custom<FormValues>().transform((values, context) => {
    const reportIssue: ReportIssue = (path, message) =>
      context.addIssue({code: 'custom', path, message});
    const parseAmount = (
      name: 'amount' | 'taxAmount',
      range: 'positive' | 'nonNegative',
    ): number => {
      const result = createAmountSchema(formatter, range).safeParse(values[name] ?? '');
      result.error?.issues.forEach(issue => reportIssue([name], issue.message));
      return result.data ?? 0;
    };

    const {direction, displayPayee, date, accountId, receiptId, note} = values;
    const amount = parseAmount('amount', 'positive');
    const grossAmount = getUnlinkedAmount(amount, stored);
    const allocation: Allocation =
      values.allocation.kind === 'split'
        ? {kind: 'split', lines: readSplitLines(formatter, values, grossAmount, reportIssue)}
        : values.allocation;

    if (displayPayee.trim() === '' && allocation.kind !== 'transfer' && !stored?.isBankLine) {
      reportIssue(
        ['displayPayee'],
        direction === 'in' ? 'Enter who paid you.' : 'Enter who you paid.',
      );
    }
    if (isDateLocked(business, date)) {
      reportIssue(
        ['date'],
        `Your books are locked up to ${formatter.formatDate(business.lockDate ?? date)}.`,
      );
    }
    if (allocation.kind === 'transfer' && allocation.accountId === accountId) {
      reportIssue(['allocation'], 'Choose two different accounts.');
    }
    const hasOwnTax = allocation.kind === 'automatic' || allocation.kind === 'category';
    if (hasOwnTax && parseAmount('taxAmount', 'nonNegative') > grossAmount && amount > 0) {
      reportIssue(['taxAmount'], 'The tax can’t be more than the amount.');
    }
    const taxOverride = readTaxOverride(formatter, values);
    return {
      direction,
      amount,
      displayPayee,
      date,
      accountId,
      allocation,
      taxOverride,
      receiptId,
      note,
    };
  });
}
