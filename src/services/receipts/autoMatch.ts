import {and, eq, isNull, sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Receipt, Transaction} from '../../types';
import {groupBy, requireValue} from '../../utils/collections';
import {countDaysBetween} from '../../utils/dates';
import {getMinorDigits} from '../../utils/money';
import {isDateLocked} from '../settings/lockDate';
import type {ReferenceData} from '../settings/referenceData';
import {loadTransactions} from '../transactions/loadTransactions';
import {storeLinks} from './linkReceipt';
import {loadUnmatchedReceipts} from './loadReceipts';
import {MAX_POSTING_DELAY_DAYS, isSameMerchant} from './matchCriteria';

type Payment = Pick<Transaction, 'id' | 'date' | 'amount' | 'normPayee' | 'importBatchId'>;

/** Loads the money out that has one of `amounts` and no receipt. */
function loadPayments(session: Session, amounts: number[]): Promise<Payment[]> {
  const {id, date, amount, normPayee, importBatchId} = transactions;
  const condition = and(
    isInList(amount, amounts),
    eq(transactions.direction, 'out'),
    isNull(transactions.receiptId),
    isNull(transactions.transferId),
  );
  const fields = {id, date, amount, normPayee, importBatchId};
  return selectRows(session, fields, sql`${transactions} where ${condition}`);
}

/**
 * Returns those of `payments`, which have the receipt's total, that could be the receipt's own. The
 * merchant's name decides among several. A whole amount is too common to match without the name.
 */
function findPlausiblePayments(receipt: Receipt, payments: Payment[], unit: number): Payment[] {
  const timelyPayments = payments.filter(({date}) => {
    const delay = countDaysBetween(receipt.date, date);
    return delay >= -1 && delay <= MAX_POSTING_DELAY_DAYS;
  });
  const namedPayments = timelyPayments.filter(({normPayee}) =>
    isSameMerchant(receipt.merchant, normPayee),
  );
  return namedPayments.length > 0 || receipt.total % unit === 0 ? namedPayments : timelyPayments;
}

/**
 * Attaches each waiting receipt whose only plausible payment is in the import batch and suits no
 * other receipt. Returns the number of receipts attached.
 */
export async function attachObviousReceipts(
  session: Session,
  reference: ReferenceData,
  importBatchId: number,
): Promise<number> {
  const receipts = await loadUnmatchedReceipts(session);
  const totals = receipts.map(({total}) => total);
  const paymentsByAmount = groupBy(await loadPayments(session, totals), ({amount}) => amount);
  const unit = 10 ** Math.max(2, getMinorDigits(reference.business.currency));
  const pairs = receipts.flatMap(receipt => {
    const payments = findPlausiblePayments(
      receipt,
      paymentsByAmount.get(receipt.total) ?? [],
      unit,
    );
    return payments.map(payment => ({receipt, payment, isOnlyPayment: payments.length === 1}));
  });
  const pairsByPayment = groupBy(pairs, ({payment}) => payment.id);
  const obviousPairs = pairs.filter(
    ({payment, isOnlyPayment}) =>
      isOnlyPayment &&
      pairsByPayment.get(payment.id)?.length === 1 &&
      payment.importBatchId === importBatchId &&
      !isDateLocked(reference.business, payment.date),
  );
  const receiptsByPaymentId = new Map(
    obviousPairs.map(({receipt, payment}) => [payment.id, receipt]),
  );
  const records = await loadTransactions(session, receiptsByPaymentId.keys());
  await storeLinks(
    session,
    reference,
    records.map(record => ({
      record,
      receipt: requireValue(receiptsByPaymentId.get(record.id), `The receipt of ${record.id}`),
    })),
  );
  return obviousPairs.length;
}
