import {LockedPeriodError} from '../services/settings/lockDate';
import {LinkedPaymentError} from '../services/transactions/removeTransactions';
import {isStorageFullError} from '../utils/errors';

/** Returns the user's words for an error that any feature can meet. */
export function describeError(error: unknown): string {
  if (error instanceof LockedPeriodError) {
    return 'That date is in a locked period. To change it, unlock the books in Settings.';
  }
  if (error instanceof LinkedPaymentError) {
    return 'This pays an invoice. Remove the payment from the invoice first.';
  }
  if (isStorageFullError(error)) {
    return 'Your phone’s storage is full. Free some space and try again. Your books are unchanged.';
  }
  return 'Something went wrong. Your books are unchanged. Please try again.';
}
