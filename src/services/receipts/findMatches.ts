import {and, between, eq, isNull, or, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {receipts, transactions} from '../../database/schema';
import type {Receipt, Transaction} from '../../types';
import {addDays, countDaysBetween} from '../../utils/dates';
import {parsePayee} from '../../utils/payee';
import {foldText} from '../../utils/text';
import {loadReceiptsWhere} from './loadReceipts';
import {MAX_POSTING_DELAY_DAYS, isSameMerchant} from './matchCriteria';

export type ReceiptSummary = Pick<Receipt, 'merchant' | 'date' | 'total'>;

export interface Closeness {
  /** The transaction's amount less the receipt's total. */
  amountDifference: number;
  /** The days from the receipt's date to the transaction's. */
  dayDifference: number;
  /** Whether the transaction is close enough to be proposed without being asked for. */
  isLikely: boolean;
  score: number;
}

type MatchFields = Pick<Transaction, keyof typeof MATCH_FIELDS>;

export type TransactionMatch = MatchFields & Closeness;

const MATCH_FIELDS = {
  id: transactions.id,
  date: transactions.date,
  amount: transactions.amount,
  direction: transactions.direction,
  displayPayee: transactions.displayPayee,
  normPayee: transactions.normPayee,
  categoryId: transactions.categoryId,
};
const DAY_WINDOW = 30;
const CANDIDATE_LIMIT = 200;
const MATCH_LIMIT = 25;
/** A tip can raise the card payment above the receipt's total by this ratio. */
const MAX_TIP_RATIO = 0.3;

function measureCloseness(
  receipt: ReceiptSummary,
  transaction: Pick<Transaction, 'date' | 'amount' | 'direction' | 'normPayee'>,
): Closeness {
  const amountDifference = transaction.amount - receipt.total;
  const dayDifference = countDaysBetween(receipt.date, transaction.date);
  const amountRatio = amountDifference / receipt.total;
  const isNamed = isSameMerchant(receipt.merchant, transaction.normPayee);
  const isSameAmount = amountDifference === 0;
  const isTipped = isNamed && amountRatio > 0 && amountRatio <= MAX_TIP_RATIO;
  // A bank line usually follows its receipt, so an earlier one counts as further away.
  const dayDistance = dayDifference < 0 ? -2 * dayDifference : dayDifference;
  const score =
    (isSameAmount ? 1 : 0.6 / (1 + 4 * Math.abs(amountRatio))) +
    0.6 / (1 + dayDistance / MAX_POSTING_DELAY_DAYS) +
    (isNamed ? 0.4 : 0) -
    (transaction.direction === 'in' ? 0.5 : 0);
  const isTimely = dayDistance <= (isNamed && isSameAmount ? DAY_WINDOW : MAX_POSTING_DELAY_DAYS);
  const isLikely = transaction.direction === 'out' && isTimely && (isSameAmount || isTipped);
  return {amountDifference, dayDifference, isLikely, score};
}

function compareCloseness(left: Closeness, right: Closeness): number {
  return Number(right.isLikely) - Number(left.isLikely) || right.score - left.score;
}

/**
 * Returns transactions without a receipt, closest in amount and date first. Without `searchText`
 * they have the receipt's total or are money out within DAY_WINDOW days of it.
 */
export async function findMatchingTransactions(
  session: Session,
  receipt: ReceiptSummary,
  searchText = '',
): Promise<TransactionMatch[]> {
  const {amount, date} = transactions;
  const query = foldText(searchText.trim());
  const isNearby = and(
    between(date, addDays(receipt.date, -DAY_WINDOW), addDays(receipt.date, DAY_WINDOW)),
    eq(transactions.direction, 'out'),
  );
  const condition = and(
    query === ''
      ? or(eq(amount, receipt.total), isNearby)
      : sql`instr(${transactions.searchText}, ${query}) > 0`,
    // The unary plus keeps SQLite on the amount and date indexes.
    isNull(sql`+${transactions.receiptId}`),
    isNull(sql`+${transactions.transferId}`),
  );
  const distance = sql`abs(${amount} - ${receipt.total}) * 30.0 / ${receipt.total}
    + abs(julianday(${date}) - julianday(${receipt.date}))`;
  const candidates = await selectRows(
    session,
    MATCH_FIELDS,
    sql`${transactions} where ${condition} order by ${distance} limit ${CANDIDATE_LIMIT}`,
  );
  return candidates
    .map(candidate => ({...candidate, ...measureCloseness(receipt, candidate)}))
    .sort(compareCloseness)
    .slice(0, MATCH_LIMIT);
}

/** Returns a saved receipt with the same merchant, date and total, which suggests a second scan. */
export async function findDuplicateReceipt(
  session: Session,
  summary: ReceiptSummary,
): Promise<Receipt | null> {
  const candidates = await loadReceiptsWhere(
    session,
    sql`${receipts.date} = ${summary.date} and ${receipts.total} = ${summary.total}`,
  );
  const {normPayee} = parsePayee(summary.merchant);
  return candidates.find(({merchant}) => isSameMerchant(merchant, normPayee)) ?? null;
}
