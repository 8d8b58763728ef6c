import {SQL, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import type {Suggestion, Transaction} from '../../types';
import type {IsoDate} from '../../utils/dates';
import {
  TransactionFilter,
  createFilteredAmount,
  createTransactionCondition,
} from './transactionFilter';

export const PAGE_SIZE = 50;

export interface TransactionListItem extends Pick<
  Transaction,
  'id' | 'date' | 'displayPayee' | 'categoryId' | 'status' | 'receiptId'
> {
  /** Money in is positive. Under a category filter, only the part in that category. */
  signedAmount: number;
  splitCount: number;
  /** The stage that chose the category of a `suggested` transaction. */
  source: Suggestion['source'] | null;
  /** The account on the other side of a transfer. */
  transferAccountId: number | null;
  /** The first invoice that the transaction pays, with the category of its first line. */
  invoice: {number: string; categoryId: number} | null;
}

/** The last row of a page. The next page starts after it. */
export type PageCursor = Pick<Transaction, 'date' | 'id'>;

export interface TransactionPage {
  items: TransactionListItem[];
  /** The totals of the page's days, including their rows on other pages. */
  dayTotals: DayTotals[];
  nextCursor: PageCursor | null;
}

export interface TransactionTotals {
  count: number;
  moneyIn: number;
  /** Positive. */
  moneyOut: number;
}

export interface DayTotals extends TransactionTotals {
  date: IsoDate;
}

// One fixed string, because building it from Drizzle columns takes longer than the query.
const ITEM_COLUMNS = sql.raw(`'id', id, 'date', date, 'displayPayee', display_payee,
  'categoryId', category_id, 'status', status, 'receiptId', receipt_id,
  'splitCount', (select count(*) from split_lines where transaction_id = transactions.id),
  'source', iif(status = 'suggested',
    (select source from suggestions where transaction_id = transactions.id), null),
  'transferAccountId',
    (select account_id from transactions as other where other.id = transactions.transfer_id),
  'invoice', json((select json_object('number', number, 'categoryId', invoice_lines.category_id)
    from invoices join invoice_lines on invoice_lines.invoice_id = invoices.id
    where invoices.id = transactions.invoice_id limit 1))`);

const TOTAL_FIELDS = {
  count: sql<number>`count(*)`,
  moneyIn: sql<number>`coalesce(sum(max(signed_amount, 0)), 0)`,
  moneyOut: sql<number>`coalesce(sum(max(-signed_amount, 0)), 0)`,
};

function selectAmounts(filter: TransactionFilter, condition: SQL = sql`true`): SQL {
  return sql`(select date, ${createFilteredAmount(filter)} as signed_amount from transactions
    where ${condition} and ${createTransactionCondition(filter)})`;
}

/** Returns the totals of each day that has transactions matching `filter` and `condition`. */
export function sumTransactionsByDay(
  session: Session,
  filter: TransactionFilter,
  condition?: SQL,
): Promise<DayTotals[]> {
  return selectRows(
    session,
    {date: sql<IsoDate>`date`, ...TOTAL_FIELDS},
    sql`${selectAmounts(filter, condition)} group by date`,
  );
}

export async function sumTransactions(
  session: Session,
  filter: TransactionFilter,
): Promise<TransactionTotals> {
  const [totals] = await selectRows(session, TOTAL_FIELDS, selectAmounts(filter));
  return totals ?? {count: 0, moneyIn: 0, moneyOut: 0};
}

/** Returns one page of the transactions that match `filter`, latest first. */
export async function listTransactions(
  session: Session,
  filter: TransactionFilter = {},
  cursor: PageCursor | null = null,
): Promise<TransactionPage> {
  const isAfterCursor = cursor ? sql`(date, id) < (${cursor.date}, ${cursor.id})` : sql`true`;
  const [json] = await session.db.get<[string | null]>(sql`select group_concat(item) from (
    select json_object(${ITEM_COLUMNS}, 'signedAmount', ${createFilteredAmount(filter)}) as item
    from transactions where ${isAfterCursor} and ${createTransactionCondition(filter)}
    order by date desc, id desc limit ${PAGE_SIZE})`);
  const items: TransactionListItem[] = JSON.parse(`[${json ?? ''}]`);
  const dates = JSON.stringify(items.map(item => item.date));
  const lastItem = items[PAGE_SIZE - 1];
  return {
    items,
    dayTotals: await sumTransactionsByDay(
      session,
      {...filter, dateRange: undefined},
      sql`date in (select value from json_each(${dates}))`,
    ),
    nextCursor: lastItem ? {date: lastItem.date, id: lastItem.id} : null,
  };
}

/** Lists the ids of all transactions that match `filter`. */
export async function listTransactionIds(
  session: Session,
  filter: TransactionFilter,
): Promise<number[]> {
  const [json] = await session.db.get<[string]>(
    sql`select json_group_array(id) from transactions where ${createTransactionCondition(filter)}`,
  );
  return JSON.parse(json);
}
