import {BeforeOpeningError} from '../services/settings/accounts';
import {LockedPeriodError} from '../services/settings/lockDate';
import {LinkedPaymentError} from '../services/transactions/removeTransactions';
import {StaleChangeError} from '../services/transactions/undoChange';
import {isStorageFullError} from '../utils/errors';

/** Returns the user's words for an error that any feature can meet. */
export function describeError(error: unknown): string {
  if (error instanceof LockedPeriodError) {
    return 'That date is in a locked period. To change it, unlock the books in Settings.';
  }
  if (error instanceof LinkedPaymentError) {
    return 'This pays an invoice. Remove the payment from the invoice first.';
  }
  if (error instanceof BeforeOpeningError) {
    return `That’s before the opening balance of ${error.account.name}, which already includes it. Choose a later date, or set an earlier opening balance in Settings.`;
  }
  if (error instanceof StaleChangeError) {
    return 'That can’t be undone, because your books have changed since.';
  }
  if (isStorageFullError(error)) {
    return 'Your phone’s storage is full. Free some space and try again. Your books are unchanged.';
  }
  return 'Something went wrong. Your books are unchanged. Please try again.';
}
