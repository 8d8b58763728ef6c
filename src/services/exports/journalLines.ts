// The accrual ledger as journal lines, which both forms of the journal share.
import {sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {postings, transactions} from '../../database/schema';
import type {Posting} from '../../types';
import {DOCUMENT_NUMBER, PARTY_NAME, POSTINGS_WITH_PARTIES} from '../ledger/ledgerTotals';
import {SOURCE_LABELS} from '../ledger/sourceLabels';

export interface JournalLine extends Omit<Posting, 'basis' | 'invoiceId'> {
  /** The payee or the customer; empty for an opening balance. */
  name: string;
  note: string;
  invoiceNumber: string | null;
}

/** Keeps the postings of one record together, with its debits first. */
const JOURNAL_ORDER = sql`${postings.date}, ${postings.source} <> 'openingBalance',
  ${postings.source}, ${postings.sourceId}, ${postings.amount} < 0, ${postings.id}`;

export const JOURNAL_ID_QUERY = sql`select id from ${postings}
  where ${postings.basis} <> 'cash' order by ${JOURNAL_ORDER}`;

export function loadJournalLines(session: Session, postingIds: number[]): Promise<JournalLine[]> {
  return selectRows(
    session,
    {
      source: postings.source,
      sourceId: postings.sourceId,
      date: postings.date,
      ledger: postings.ledger,
      amount: postings.amount,
      accountId: postings.accountId,
      categoryId: postings.categoryId,
      taxCodeId: postings.taxCodeId,
      name: PARTY_NAME,
      note: sql<string>`coalesce(${transactions.note}, '')`,
      invoiceNumber: DOCUMENT_NUMBER,
    },
    sql`${POSTINGS_WITH_PARTIES} where ${isInList(postings.id, postingIds)}
      order by ${JOURNAL_ORDER}`,
  );
}

export function isSameEntry(line: JournalLine, other: JournalLine | undefined): boolean {
  return line.sourceId === other?.sourceId && line.source === other.source;
}

/** Returns the invoice number, or the transaction's id as in the transactions CSV. */
export function getEntryReference({source, sourceId, invoiceNumber}: JournalLine): string {
  return invoiceNumber ?? `${source === 'transaction' ? 'T' : 'OB'}${sourceId}`;
}

export function getEntryDescription({source, name, note}: JournalLine): string {
  if (source === 'transaction') {
    return note === '' ? name : `${name} - ${note}`;
  }
  return name === '' ? SOURCE_LABELS[source] : `${name} - ${SOURCE_LABELS[source]}`;
}
