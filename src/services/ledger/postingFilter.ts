import {SQL, and, eq, gte, inArray, isNull, lte, ne, or, sql} from 'drizzle-orm';
import {isInList} from '../../database/bulk';
import {invoices, postings, transactions} from '../../database/schema';
import type {Basis, Posting} from '../../types';
import type {IsoDate} from '../../utils/dates';

/**
 * Selects the postings behind one figure. It is plain data, so a route parameter or a stored answer
 * can hold it. In a list of ids, null selects the postings that have none.
 */
export interface PostingFilter {
  basis: Basis;
  ledgers: Posting['ledger'][];
  from?: IsoDate;
  to?: IsoDate;
  categoryIds?: (number | null)[];
  /** Restricts only the postings of the `transfer` ledger. */
  transferCategoryIds?: number[];
  taxCodeIds?: (number | null)[];
  sources?: Posting['source'][];
  accountIds?: number[];
  /** Restricts only the postings of the `account` ledger. */
  moneyAccountIds?: number[];
  transactionIds?: number[];
  invoiceIds?: number[];
  /** With `customerIds`, selects the postings that match either. */
  normPayees?: string[];
  customerIds?: number[];
}

type NullableIdColumn = typeof postings.categoryId | typeof postings.taxCodeId;

function isAnyOf(column: NullableIdColumn, ids: (number | null)[]): SQL | undefined {
  const presentIds = ids.filter(id => id !== null);
  return or(inArray(column, presentIds), ids.includes(null) ? isNull(column) : undefined);
}

function isPayeeOf(normPayees: string[]): SQL {
  return sql`(${postings.source} = 'transaction' and exists (select 1 from ${transactions}
    where ${transactions.id} = ${postings.sourceId} and ${isInList(transactions.normPayee, normPayees)}))`;
}

function isCustomerOf(customerIds: number[]): SQL {
  return sql`${postings.invoiceId} in (select ${invoices.id} from ${invoices}
    where ${inArray(invoices.customerId, customerIds)})`;
}

export function createPostingCondition(filter: PostingFilter): SQL {
  const {from, to, categoryIds, taxCodeIds, accountIds, transactionIds, invoiceIds} = filter;
  const {transferCategoryIds, moneyAccountIds, sources, normPayees, customerIds} = filter;
  return sql`${and(
    inArray(postings.ledger, filter.ledgers),
    ne(postings.basis, filter.basis === 'cash' ? 'accrual' : 'cash'),
    from === undefined ? undefined : gte(postings.date, from),
    to === undefined ? undefined : lte(postings.date, to),
    categoryIds && isAnyOf(postings.categoryId, categoryIds),
    transferCategoryIds &&
      or(ne(postings.ledger, 'transfer'), inArray(postings.categoryId, transferCategoryIds)),
    moneyAccountIds &&
      or(ne(postings.ledger, 'account'), inArray(postings.accountId, moneyAccountIds)),
    sources && inArray(postings.source, sources),
    taxCodeIds && isAnyOf(postings.taxCodeId, taxCodeIds),
    accountIds && inArray(postings.accountId, accountIds),
    transactionIds &&
      and(eq(postings.source, 'transaction'), isInList(postings.sourceId, transactionIds)),
    invoiceIds && isInList(postings.invoiceId, invoiceIds),
    or(normPayees && isPayeeOf(normPayees), customerIds && isCustomerOf(customerIds)),
  )}`;
}
