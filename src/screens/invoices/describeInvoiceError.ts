import * as errors from '../../services/invoices/errors';
import type {Formatter} from '../../utils/formatter';

export const DRAFT_PROBLEMS: Record<errors.DraftProblem, string> = {
  noCustomer: 'Choose a customer.',
  noLines: 'Add at least one item.',
  noDescription: 'Say what this item is.',
  totalNotPositive: 'The total must be above zero.',
  dueBeforeIssue: 'Choose a day on or after the date above.',
  creditBeforeInvoice: 'A credit note can’t be dated before its invoice.',
};

export function describeInvoiceError(error: unknown, {formatMoney}: Formatter): string | null {
  if (error instanceof errors.OverpaymentError) {
    return `That is more than the ${formatMoney(error.outstanding)} still to pay.`;
  }
  if (error instanceof errors.TransactionTooSmallError) {
    return `That is more than the ${formatMoney(error.unlinkedAmount)} left of this transaction.`;
  }
  if (error instanceof errors.ExcessCreditError) {
    const scope = error.taxName === null ? '' : ` before tax at “${error.taxName || 'No tax'}”`;
    return `The invoice has only ${formatMoney(error.limit)}${scope} left to credit.`;
  }
  if (error instanceof errors.IncompleteDraftError) {
    return DRAFT_PROBLEMS[error.problem];
  }
  if (error instanceof errors.AmountTooLargeError) {
    return 'These amounts are too large. Check the quantities and prices.';
  }
  if (error instanceof errors.RefundedPaymentError) {
    return 'This payment has been refunded. Remove the refund first.';
  }
  if (error instanceof errors.DocumentStateError) {
    return 'That is no longer possible, because the invoice has been issued, paid or voided.';
  }
  return null;
}
