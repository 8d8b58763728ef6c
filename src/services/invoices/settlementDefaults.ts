// The values that the payment and write-off forms propose.
import type {DepositCandidate} from './depositCandidates';
import {InvoiceAmounts, getOutstanding} from './outstanding';
import type {WriteOffInput} from './writeOffs';

/** Returns what is left to pay or refund, but no more than the chosen `deposit` has left. */
export function proposePaymentAmount(
  invoice: InvoiceAmounts,
  deposit: DepositCandidate | null,
): number {
  return Math.min(Math.abs(getOutstanding(invoice)), deposit?.unlinkedAmount ?? Infinity);
}

/** The remainder of an invoice that is mostly paid is probably a bank's fee. */
export function proposeWriteOffReason(invoice: InvoiceAmounts): WriteOffInput['reason'] {
  return invoice.paid > getOutstanding(invoice) ? 'bankFee' : 'badDebt';
}
