import {SQL, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {postings, transactions} from '../../database/schema';
import type {Posting} from '../../types';
import type {IsoDate} from '../../utils/dates';
import {DOCUMENT_ID, DOCUMENT_NUMBER, PARTY_NAME, PARTY_JOINS} from './ledgerTotals';
import {PostingFilter, createPostingCondition} from './postingFilter';

/** One record's part in a figure. */
export interface LedgerEntry {
  source: Posting['source'];
  sourceId: number;
  date: IsoDate;
  /** The sum of the record's postings that match the filter; debits are positive. */
  amount: number;
  /** The payee or the customer; empty for an opening balance. */
  name: string;
  normPayee: string | null;
  categoryId: number | null;
  isUncategorised: boolean;
  accountId: number | null;
  /** The invoice or credit note that shows this entry. */
  invoiceId: number | null;
  invoiceNumber: string | null;
}

export interface EntryPage {
  order?: 'newest' | 'largestDebit' | 'largestCredit';
  limit?: number;
  offset?: number;
}

const ORDERS = {
  newest: sql`postings.date desc, postings.source_id desc, postings.source`,
  largestDebit: sql`entry_amount desc, postings.source_id`,
  largestCredit: sql`entry_amount, postings.source_id`,
};

/** Selects one row for each record whose matching postings do not cancel each other. */
function selectEntries(filter: PostingFilter): SQL {
  return sql`select source, source_id, date, account_id, invoice_id,
      min(category_id) as category_id, sum(amount) as entry_amount,
      max(category_id is null and ledger in ('income', 'expense')) as is_uncategorised
    from ${postings} where ${createPostingCondition(filter)}
    group by date, source_id, source having entry_amount <> 0`;
}

/** Lists the entries whose amounts add up to `sumPostings(session, filter)`. */
export function listLedgerEntries(
  session: Session,
  filter: PostingFilter,
  {order = 'newest', limit = -1, offset = 0}: EntryPage = {},
): Promise<LedgerEntry[]> {
  // The page is selected first, so that only its rows are joined.
  const page = sql`${selectEntries(filter)} order by ${ORDERS[order]} limit ${limit} offset ${offset}`;
  return selectRows(
    session,
    {
      source: postings.source,
      sourceId: postings.sourceId,
      date: postings.date,
      amount: sql<number>`entry_amount`,
      name: PARTY_NAME,
      normPayee: sql<string | null>`${transactions.normPayee}`,
      categoryId: postings.categoryId,
      isUncategorised: sql<boolean>`json(iif(is_uncategorised, 'true', 'false'))`,
      accountId: postings.accountId,
      invoiceId: DOCUMENT_ID,
      invoiceNumber: DOCUMENT_NUMBER,
    },
    sql`(${page}) as ${postings} ${PARTY_JOINS} order by ${ORDERS[order]}`,
  );
}

/** Returns the number and the sum of all entries of `filter`. */
export async function summariseLedgerEntries(
  session: Session,
  filter: PostingFilter,
): Promise<{entryCount: number; amount: number}> {
  const [entryCount, amount] = await session.db.get<[number, number | null]>(
    sql`select count(*), sum(entry_amount) from (${selectEntries(filter)})`,
  );
  return {entryCount, amount: amount ?? 0};
}
