import {LockedPeriodError} from '../services/settings/lockDate';
import {LinkedPaymentError} from '../services/transactions/removeTransactions';

/** How SQLite, iOS, Android and browsers report that storage is full. */
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i;

/** Returns the error at the end of a chain of `cause` properties, as text. */
export function getRootCauseMessage(error: unknown): string {
  if (error instanceof Error) {
    return error.cause ? getRootCauseMessage(error.cause) : error.message;
  }
  return String(error);
}

/** Returns the user's words for an error that any feature can meet. */
export function describeError(error: unknown): string {
  if (error instanceof LockedPeriodError) {
    return 'That date is in a locked period. To change it, unlock the books in Settings.';
  }
  if (error instanceof LinkedPaymentError) {
    return 'This pays an invoice. Remove the payment from the invoice first.';
  }
  if (STORAGE_FULL_PATTERN.test(getRootCauseMessage(error))) {
    return 'Your phone’s storage is full. Free some space and try again. Your books are unchanged.';
  }
  return 'Something went wrong. Your books are unchanged. Please try again.';
}
