// Payments and refunds. Each is linked to the transaction that moved its money, so that the invoice,
// the payment and the bank line are one sale.
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {getNextId, insertRows, selectRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {payments, transactions} from '../../database/schema';
import type {Direction, Payment, TransactionRecord} from '../../types';
import {requireValue} from '../../utils/collections';
import type {IsoDate} from '../../utils/dates';
import {getSignedAmount} from '../../utils/money';
import {postPayment} from '../ledger/postInvoice';
import {replacePostings} from '../ledger/storePostings';
import {assertAccountOpen} from '../settings/accounts';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {flagPossibleDuplicate} from '../transactions/addTransaction';
import {loadTransaction} from '../transactions/loadTransactions';
import {removeTransactions} from '../transactions/removeTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {NO_TAX} from '../transactions/tax';
import {createTransactionRecord} from '../transactions/transactionRecord';
import {allocateAmount} from './allocations';
import {OverpaymentError, RefundedPaymentError, TransactionTooSmallError} from './errors';
import {
  InvoiceHistory,
  getUnsettledAllocations,
  loadIssuedInvoice,
  refreshInvoice,
} from './invoiceHistory';
import {getOutstanding} from './outstanding';

export interface DepositLink {
  transactionId: number;
  invoiceId: number;
  /** Positive. Money in pays the invoice, and money out refunds it. */
  amount: number;
}

export interface NewDeposit {
  accountId: number;
  date: IsoDate;
  invoiceId: number;
  amount: number;
}

/** Links an existing transaction, or creates one in an account. */
export type PaymentInput = DepositLink | NewDeposit;

/** Throws unless `amount` is a positive integer of at most `outstanding`. */
export function assertWithinOutstanding(amount: number, outstanding: number): void {
  if (!Number.isSafeInteger(amount) || amount <= 0) {
    throw new RangeError(`amount must be a positive integer, received ${amount}`);
  }
  if (amount > outstanding) {
    throw new OverpaymentError(amount, Math.max(outstanding, 0));
  }
}

/** Sets the linked part of `record`. Any other part needs a category, so it goes to the inbox. */
function setLinkedAmount(
  record: TransactionRecord,
  link: Pick<TransactionRecord, 'linkedAmount' | 'invoiceId'>,
  now: string,
): TransactionRecord {
  const isWhollyLinked = link.linkedAmount === record.amount;
  return {
    ...record,
    ...link,
    ...NO_TAX,
    categoryId: null,
    splits: [],
    suggestion: null,
    status: isWhollyLinked ? 'confirmed' : 'uncategorised',
    confirmedAt: isWhollyLinked ? now : null,
  };
}

async function insertPayment(
  session: Session,
  reference: ReferenceData,
  history: InvoiceHistory,
  record: TransactionRecord,
  {amount, isTransactionCreated}: Pick<Payment, 'amount' | 'isTransactionCreated'>,
): Promise<Payment> {
  const {invoice} = history;
  const {direction} = record;
  assertWithinOutstanding(amount, getSignedAmount({amount: getOutstanding(invoice), direction}));
  const unlinkedAmount = record.transferId === null ? record.amount - record.linkedAmount : 0;
  if (amount > unlinkedAmount) {
    throw new TransactionTooSmallError(amount, unlinkedAmount);
  }

  const link = {
    linkedAmount: record.linkedAmount + amount,
    invoiceId: record.invoiceId ?? invoice.id,
  };
  await storeTransactions(session, reference, [setLinkedAmount(record, link, session.now)]);
  const signedAmount = getSignedAmount({amount, direction});
  const payment: Payment = {
    id: await getNextId(session, payments),
    invoiceId: invoice.id,
    date: record.date,
    amount: signedAmount,
    transactionId: record.id,
    isTransactionCreated,
    allocations: allocateAmount(signedAmount, getUnsettledAllocations(history)),
  };
  await insertRows(session, payments, [payment]);
  await replacePostings(session, 'payment', [], postPayment(payment));
  await refreshInvoice(session, reference.business, invoice.id);
  return payment;
}

/** Records that a stored transaction pays, or refunds, `amount` of an invoice. */
export async function linkDeposit(
  session: Session,
  reference: ReferenceData,
  {transactionId, invoiceId, amount}: DepositLink,
): Promise<Payment> {
  const history = await loadIssuedInvoice(session, invoiceId);
  const record = await loadTransaction(session, transactionId);
  return insertPayment(session, reference, history, record, {amount, isTransactionCreated: false});
}

/** Records a payment or refund together with a new transaction for its money. */
export async function createDeposit(
  session: Session,
  reference: ReferenceData,
  {invoiceId, amount, accountId, date}: NewDeposit,
  direction: Direction = 'in',
): Promise<Payment> {
  const history = await loadIssuedInvoice(session, invoiceId);
  assertAccountOpen(reference, {accountId, date});
  const {buyer, number} = history.invoice;
  const record = createTransactionRecord(
    {
      id: await getNextId(session, transactions),
      accountId,
      date,
      amount,
      direction,
      payee: requireValue(buyer, `The buyer of invoice ${invoiceId}`).name,
      note: `${direction === 'in' ? 'Payment for' : 'Refund of'} ${number}`,
    },
    session.now,
  );
  const details = {amount, isTransactionCreated: true};
  const payment = await insertPayment(session, reference, history, record, details);
  await flagPossibleDuplicate(session, record);
  return payment;
}

function recordMovement(
  database: Database,
  input: PaymentInput,
  direction: Direction,
): Promise<Payment> {
  return database.write(async session => {
    const reference = await loadReferenceData(session);
    return 'transactionId' in input
      ? linkDeposit(session, reference, input)
      : createDeposit(session, reference, input, direction);
  });
}

/** Throws `OverpaymentError` above the outstanding amount. */
export function recordPayment(database: Database, input: PaymentInput): Promise<Payment> {
  return recordMovement(database, input, 'in');
}

/** Pays back what credit notes have left the customer overpaying. `input.amount` is positive. */
export function recordRefund(database: Database, input: PaymentInput): Promise<Payment> {
  return recordMovement(database, input, 'out');
}

/** Returns whether removing `payment` also deletes its transaction. */
export function isTransactionRemovedWith(
  payment: Payment,
  record: Pick<TransactionRecord, 'amount' | 'isBankLine'>,
): boolean {
  return (
    payment.isTransactionCreated && !record.isBankLine && record.amount === Math.abs(payment.amount)
  );
}

/** Removes a payment or refund. Its transaction returns to the inbox, unless it only recorded it. */
async function unlinkPayment(
  session: Session,
  reference: ReferenceData,
  paymentId: number,
): Promise<void> {
  const source = sql`${payments} where ${payments.id} = ${paymentId}`;
  const [found] = await selectRows(session, getTableColumns(payments), source);
  const payment = requireValue(found, `Payment ${paymentId}`);
  const {invoice} = await loadIssuedInvoice(session, payment.invoiceId);
  if (payment.amount > invoice.paid) {
    throw new RefundedPaymentError(paymentId);
  }
  await session.db.delete(payments).where(eq(payments.id, paymentId));
  await replacePostings(session, 'payment', [paymentId], []);

  const record = await loadTransaction(session, payment.transactionId);
  const otherPayment = await session.db
    .select({invoiceId: payments.invoiceId})
    .from(payments)
    .where(eq(payments.transactionId, record.id))
    .get();
  const link = {
    linkedAmount: record.linkedAmount - Math.abs(payment.amount),
    invoiceId: otherPayment?.invoiceId ?? null,
  };
  await storeTransactions(session, reference, [setLinkedAmount(record, link, session.now)]);
  if (isTransactionRemovedWith(payment, record)) {
    await removeTransactions(session, reference, [record.id]);
  }
  await refreshInvoice(session, reference.business, invoice.id);
}

export function removePayment(database: Database, paymentId: number): Promise<void> {
  return database.write(async session =>
    unlinkPayment(session, await loadReferenceData(session), paymentId),
  );
}
