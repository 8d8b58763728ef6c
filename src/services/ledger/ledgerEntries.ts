import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {postings, transactions} from '../../database/schema';
import type {Posting} from '../../types';
import type {IsoDate} from '../../utils/dates';
import {DOCUMENT_ID, DOCUMENT_NUMBER, PARTY_NAME, POSTINGS_WITH_PARTIES} from './ledgerTotals';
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
  newest: sql`${postings.date} desc, ${postings.sourceId} desc, ${postings.source}`,
  largestDebit: sql`sum(${postings.amount}) desc`,
  largestCredit: sql`sum(${postings.amount})`,
};

/** Lists the entries whose amounts add up to `sumPostings(session, filter)`. */
export function listLedgerEntries(
  session: Session,
  filter: PostingFilter,
  {order = 'newest', limit = -1, offset = 0}: EntryPage = {},
): Promise<LedgerEntry[]> {
  return selectRows(
    session,
    {
      source: postings.source,
      sourceId: postings.sourceId,
      date: postings.date,
      amount: sql<number>`sum(${postings.amount})`,
      name: PARTY_NAME,
      normPayee: sql<string | null>`${transactions.normPayee}`,
      categoryId: sql<number | null>`min(${postings.categoryId})`,
      accountId: postings.accountId,
      invoiceId: DOCUMENT_ID,
      invoiceNumber: DOCUMENT_NUMBER,
    },
    sql`${POSTINGS_WITH_PARTIES} where ${createPostingCondition(filter)}
      group by ${postings.date}, ${postings.sourceId}, ${postings.source}
      order by ${ORDERS[order]} limit ${limit} offset ${offset}`,
  );
}
