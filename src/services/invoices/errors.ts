import type {IsoDate} from '../../utils/dates';

/** The document is not in a state that permits the operation. */
export class DocumentStateError extends Error {
  constructor(documentId: number, expectedState: string) {
    super(`Document ${documentId} must be ${expectedState}`);
  }
}

export type DraftProblem =
  | 'noCustomer'
  | 'noLines'
  | 'noDescription'
  | 'totalNotPositive'
  | 'dueBeforeIssue'
  | 'creditBeforeInvoice';

export class IncompleteDraftError extends Error {
  constructor(readonly problem: DraftProblem) {
    super(`The draft cannot be issued: ${problem}`);
  }
}

export class AmountTooLargeError extends RangeError {
  constructor(amount: number) {
    super(`The sum of line amounts must not exceed MAX_AMOUNT, received ${amount}`);
  }
}

/** A payment, refund or write-off is above what the invoice has outstanding. */
export class OverpaymentError extends Error {
  constructor(
    amount: number,
    readonly outstanding: number,
  ) {
    super(`amount ${amount} exceeds the outstanding amount ${outstanding}`);
  }
}

export class TransactionTooSmallError extends Error {
  constructor(
    amount: number,
    readonly unlinkedAmount: number,
  ) {
    super(`amount ${amount} exceeds the transaction's unlinked amount ${unlinkedAmount}`);
  }
}

/** `taxName` is set when the limit is that of one tax code, before tax. */
export class ExcessCreditError extends Error {
  constructor(
    readonly limit: number,
    readonly taxName: string | null,
  ) {
    super(`The credit exceeds the limit ${limit} of ${taxName ?? 'the invoice'}`);
  }
}

export class RefundedPaymentError extends Error {
  constructor(paymentId: number) {
    super(`Removing payment ${paymentId} would leave refunds above payments`);
  }
}

export class NumberUsedError extends Error {
  constructor(
    readonly prefix: string,
    readonly lowestUnusedNo: number,
  ) {
    super(`nextNo for prefix "${prefix}" must be at least ${lowestUnusedNo}`);
  }
}

export class ReminderTooSoonError extends Error {
  constructor(readonly nextAllowedDate: IsoDate) {
    super(`The next reminder is allowed on ${nextAllowedDate}`);
  }
}

export class CustomerInUseError extends Error {
  constructor(customerId: number) {
    super(`Customer ${customerId} has documents`);
  }
}
