import {SQL, sql} from 'drizzle-orm';
import type {Transaction} from '../../types';
import type {DateRange} from '../../utils/dates';
import type {Formatter} from '../../utils/formatter';
import {foldText} from '../../utils/text';

export interface TransactionFilter {
  /** Words that the payee or the note must all contain, ignoring case and accents. */
  searchText?: string;
  /** The amounts that `searchText` denotes. A transaction may match these in place of the words. */
  searchAmounts?: {min: number; max: number};
  dateRange?: DateRange;
  categoryId?: number;
  accountId?: number;
  status?: Transaction['status'];
}

const SIGNED_AMOUNT = sql<number>`iif(direction = 'in', amount, -amount)`;

/** Returns the filter of a typed search. A whole number such as "42" also finds 42.01 to 42.99. */
export function createSearchFilter(text: string, formatter: Formatter): TransactionFilter {
  const searchText = text.trim();
  const amount = formatter.parseAmountInput(searchText.replace(/^[+−-]/, ''));
  if (amount === null) {
    return searchText === '' ? {} : {searchText};
  }
  const hasDecimals = formatter.parseDecimalInput(searchText)?.includes('.');
  const unit = 10 ** formatter.minorDigits;
  const max = hasDecimals || amount % unit !== 0 ? amount : amount + unit - 1;
  return {searchText, searchAmounts: {min: amount, max}};
}

function matchesSearch({searchText = '', searchAmounts}: TransactionFilter): SQL | undefined {
  const words = foldText(searchText).match(/\S+/g);
  if (!words) {
    return undefined;
  }
  const containsWords = sql.join(
    words.map(word => sql`instr(search_text, ${word})`),
    sql` and `,
  );
  return searchAmounts
    ? sql`(+amount between ${searchAmounts.min} and ${searchAmounts.max} or ${containsWords})`
    : containsWords;
}

/** Matches the transaction's own category, its split lines, and the invoices that it pays. */
function matchesCategory(categoryId: number): SQL {
  return sql`(category_id = ${categoryId} or +transactions.id in (
    select transaction_id from split_lines where category_id = ${categoryId}
    union all
    select transaction_id from payments cross join postings
      on source_id = payments.id and source = 'payment' where category_id = ${categoryId}))`;
}

/** Returns the condition of `filter` on the `transactions` table. */
export function createTransactionCondition(filter: TransactionFilter): SQL {
  const {dateRange, categoryId, accountId, status} = filter;
  const conditions = [
    dateRange && sql`date between ${dateRange.from} and ${dateRange.to}`,
    accountId === undefined ? undefined : sql`account_id = ${accountId}`,
    status && sql`status = ${status}`,
    categoryId === undefined ? undefined : matchesCategory(categoryId),
    matchesSearch(filter),
  ].filter(condition => condition !== undefined);
  return conditions.length > 0 ? sql.join(conditions, sql` and `) : sql`true`;
}

/**
 * Returns the amount that `filter` counts, money in positive. Under a category filter, a split or an
 * invoice payment counts only its part in that category.
 */
export function createFilteredAmount({categoryId}: TransactionFilter): SQL<number> {
  if (categoryId === undefined) {
    return SIGNED_AMOUNT;
  }
  return sql<number>`iif(category_id is not null and linked_amount = 0, ${SIGNED_AMOUNT}, (
    select -sum(postings.amount) from (
      select 'transaction' as kind, transactions.id as id
      union all select 'payment', id from payments where transaction_id = transactions.id) as sources
    cross join postings on source_id = sources.id and source = sources.kind
    where postings.category_id = ${categoryId}))`;
}
