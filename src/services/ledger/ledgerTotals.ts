// Sums over the ledger. Debits are positive, so income, tax collected and equity are negative.
import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {customers, invoices, postings, transactions} from '../../database/schema';
import type {Basis, Posting} from '../../types';
import {DateRange, IsoDate, listMonths} from '../../utils/dates';
import {negateAmount} from '../../utils/money';
import {PostingFilter, createPostingCondition} from './postingFilter';

const AMOUNT_SUM = sql<number>`sum(${postings.amount})`;

export interface GroupTotal {
  ledger: Posting['ledger'];
  /** The value of the grouped column. */
  id: number | null;
  amount: number;
}

export interface PartyTotal {
  /** Set for the payee of transactions; `customerId` is set for the customer of invoices. */
  normPayee: string | null;
  customerId: number | null;
  name: string;
  amount: number;
  /** The part of `amount` that is in the `tax` ledger. */
  taxAmount: number;
  entryCount: number;
}

export interface ProfitTotals {
  income: number;
  expenses: number;
  profit: number;
}

export interface MonthProfit extends ProfitTotals {
  /** YYYY-MM */
  month: string;
}

export async function sumPostings(session: Session, filter: PostingFilter): Promise<number> {
  const [sum] = await session.db.get<[number | null]>(
    sql`select ${AMOUNT_SUM} from ${postings} where ${createPostingCondition(filter)}`,
  );
  return sum ?? 0;
}

/** Returns one total for each ledger and value of `columnKey`. */
export function sumPostingsBy(
  session: Session,
  filter: PostingFilter,
  columnKey: 'categoryId' | 'accountId' | 'taxCodeId' | 'invoiceId',
): Promise<GroupTotal[]> {
  const id = postings[columnKey];
  return selectRows(
    session,
    {ledger: postings.ledger, id, amount: AMOUNT_SUM},
    sql`${postings} where ${createPostingCondition(filter)} group by ${id}, ${postings.ledger}`,
  );
}

/** Returns one sum for each of `ranges`, which replace the dates of `filter`. */
export async function sumPostingsByRange(
  session: Session,
  filter: PostingFilter,
  ranges: DateRange[],
): Promise<number[]> {
  // Each sum scans one part of the index, which is faster than grouping and sorting the postings.
  const condition = createPostingCondition({...filter, from: undefined, to: undefined});
  const [json] = await session.db.get<[string]>(
    sql`select json_group_array((select coalesce(${AMOUNT_SUM}, 0) from ${postings}
        where ${condition} and date between period.value ->> 0 and period.value ->> 1))
      from json_each(${JSON.stringify(ranges.map(({from, to}) => [from, to]))}) as period`,
  );
  return JSON.parse(json);
}

/** Returns one total for each ledger and month (YYYY-MM) that has postings. */
export function sumPostingsByMonth(
  session: Session,
  filter: PostingFilter,
): Promise<{ledger: Posting['ledger']; month: string; amount: number}[]> {
  // Summing by day first follows the index, so only the daily totals are sorted into months.
  const dailyTotals = sql`select ledger, date, ${AMOUNT_SUM} as amount from ${postings}
    where ${createPostingCondition(filter)} group by ledger, date`;
  const month = sql<string>`substr(date, 1, 7)`;
  return selectRows(
    session,
    {ledger: sql<Posting['ledger']>`ledger`, month, amount: sql<number>`sum(amount)`},
    sql`(${dailyTotals}) group by ${month}, ledger`,
  );
}

/** Joins postings to the transaction, or the invoice and customer, that they come from. */
export const PARTY_JOINS = sql`
  left join ${transactions}
    on ${postings.source} = 'transaction' and ${transactions.id} = ${postings.sourceId}
  left join ${invoices} on ${invoices.id} = ${postings.invoiceId}
  left join ${customers} on ${customers.id} = ${invoices.customerId}`;

export const POSTINGS_WITH_PARTIES = sql`${postings} ${PARTY_JOINS}`;

/** In POSTINGS_WITH_PARTIES, the payee or the customer; empty for an opening balance. */
export const PARTY_NAME = sql<string>`coalesce(${customers.name}, ${transactions.displayPayee}, '')`;

/** In POSTINGS_WITH_PARTIES, the credit note that a posting records or voids, or else its invoice. */
export const DOCUMENT_ID = sql<number | null>`iif(${postings.source} in ('creditNote', 'void'),
  ${postings.sourceId}, ${postings.invoiceId})`;

export const DOCUMENT_NUMBER = sql<string | null>`(select document.number
  from ${invoices} as document where document.id = ${DOCUMENT_ID})`;

/** Returns one total for each payee and for each invoiced customer. */
export function sumPostingsByParty(session: Session, filter: PostingFilter): Promise<PartyTotal[]> {
  return selectRows(
    session,
    {
      normPayee: sql<string | null>`${transactions.normPayee}`,
      customerId: invoices.customerId,
      name: sql<string>`coalesce(${customers.name}, min(${transactions.displayPayee}), '')`,
      amount: AMOUNT_SUM,
      taxAmount: sql<number>`sum(iif(${postings.ledger} = 'tax', ${postings.amount}, 0))`,
      entryCount: sql<number>`count(distinct ${postings.sourceId})`,
    },
    sql`${POSTINGS_WITH_PARTIES} where ${createPostingCondition(filter)}
      group by ${transactions.normPayee}, ${invoices.customerId}`,
  );
}

/** Returns income and expenses as positive figures, for every month of `range`. */
export async function getMonthlyProfit(
  session: Session,
  basis: Basis,
  range: DateRange,
): Promise<MonthProfit[]> {
  const months = listMonths(range);
  // As text, day 31 is an upper bound in every month.
  const ranges = months.map((month, index) => ({
    from: index === 0 ? range.from : `${month}-01`,
    to: index === months.length - 1 ? range.to : `${month}-31`,
  }));
  const incomeSums = await sumPostingsByRange(session, {basis, ledgers: ['income']}, ranges);
  const expenseSums = await sumPostingsByRange(session, {basis, ledgers: ['expense']}, ranges);
  return months.map((month, index) => {
    const income = negateAmount(incomeSums[index] ?? 0);
    const expenses = expenseSums[index] ?? 0;
    return {month, income, expenses, profit: income - expenses};
  });
}

/** Returns income and expenses as positive figures. Uncategorised money is included. */
export async function getProfit(
  session: Session,
  basis: Basis,
  range: Partial<DateRange> = {},
): Promise<ProfitTotals> {
  const income = negateAmount(await sumPostings(session, {basis, ledgers: ['income'], ...range}));
  const expenses = await sumPostings(session, {basis, ledgers: ['expense'], ...range});
  return {income, expenses, profit: income - expenses};
}

/** Returns the balance of each account that has postings, at the end of the day `to`. */
export async function getAccountBalances(
  session: Session,
  to?: string,
): Promise<Map<number | null, number>> {
  const totals = await sumPostingsBy(
    session,
    {basis: 'cash', ledgers: ['account'], to},
    'accountId',
  );
  return new Map(totals.map(total => [total.id, total.amount]));
}

/** Returns the dates of the first and the last posting, or null when the ledger is empty. */
export async function findLedgerRange(session: Session): Promise<DateRange | null> {
  const [from, to] = await session.db.get<[IsoDate | null, IsoDate | null]>(
    // The index starts with the ledger, so each ledger's ends are found without a scan.
    sql`select min((select min(date) from ${postings} where ledger = value)),
        max((select max(date) from ${postings} where ledger = value))
      from json_each(${JSON.stringify(postings.ledger.enumValues)})`,
  );
  return from === null || to === null ? null : {from, to};
}
