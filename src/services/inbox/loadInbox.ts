import {SQL, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {customers, invoices, receipts, reviewItems, transactions} from '../../database/schema';
import type {Receipt, ReviewItem, Transaction} from '../../types';
import {IsoDate, countDaysBetween} from '../../utils/dates';
import {OUTSTANDING} from '../invoices/outstanding';
import {loadReferenceData} from '../settings/referenceData';
import {PayeeGroup, formatGroupKey, listPayeeGroups} from './payeeGroups';
import {TransferProposal, listTransferProposals} from './transferProposals';

/** More payees than this appear as the first ones are resolved. */
export const MAX_LISTED_PAYEE_COUNT = 200;

export interface DuplicatePair extends Pick<Transaction, 'displayPayee' | 'amount' | 'direction'> {
  itemId: number;
  /** The earlier entry first. */
  ids: [number, number];
  dates: [IsoDate, IsoDate];
}

export interface OverdueInvoice {
  invoiceId: number;
  number: string;
  customerName: string;
  outstanding: number;
  isPartPaid: boolean;
  lateDayCount: number;
}

export type UnmatchedReceipt = Pick<Receipt, 'merchant' | 'date' | 'total'> & {receiptId: number};

/** One decision for the user. `key` identifies it for as long as it is open. */
export type InboxItem = {key: string} & (
  | ({kind: 'category'} & PayeeGroup)
  | ({kind: 'transfer'} & TransferProposal)
  | ({kind: 'duplicate'} & DuplicatePair)
  | ({kind: 'overdue'} & OverdueInvoice)
  | ({kind: 'receipt'} & UnmatchedReceipt)
);

export type InboxItemOf<Kind extends InboxItem['kind']> = Extract<InboxItem, {kind: Kind}>;

export interface Inbox {
  /** In the order of review. */
  items: InboxItem[];
  /** The payees beyond MAX_LISTED_PAYEE_COUNT. */
  unlistedCount: number;
}

function isOpenItem(kind: ReviewItem['kind']): SQL {
  return sql`${reviewItems.kind} = ${kind} and ${reviewItems.resolvedAt} is null`;
}

function listDuplicatePairs(session: Session): Promise<DuplicatePair[]> {
  const {id, displayPayee, amount, direction, date} = transactions;
  return selectRows(
    session,
    {
      itemId: reviewItems.id,
      ids: sql<DuplicatePair['ids']>`json_array(related.id, ${id})`,
      dates: sql<DuplicatePair['dates']>`json_array(
        min(related.date, ${date}), max(related.date, ${date}))`,
      displayPayee,
      amount,
      direction,
    },
    sql`${reviewItems} cross join ${transactions} on ${id} = ${reviewItems.refId}
      cross join ${transactions} as related on related.id = ${reviewItems.relatedId}
      where ${isOpenItem('duplicate')} order by ${date} desc`,
  );
}

async function listOverdueInvoices(session: Session): Promise<OverdueInvoice[]> {
  const rows = await selectRows(
    session,
    {
      invoiceId: invoices.id,
      number: sql<string>`${invoices.number}`,
      customerName: customers.name,
      outstanding: OUTSTANDING,
      paid: invoices.paid,
      dueDate: invoices.dueDate,
    },
    sql`${reviewItems} cross join ${invoices} on ${invoices.id} = ${reviewItems.refId}
      cross join ${customers} on ${customers.id} = ${invoices.customerId}
      where ${isOpenItem('overdue')} order by ${invoices.dueDate}`,
  );
  return rows.map(({paid, dueDate, ...invoice}) => ({
    ...invoice,
    isPartPaid: paid > 0,
    lateDayCount: countDaysBetween(dueDate, session.today),
  }));
}

function listUnmatchedReceipts(session: Session): Promise<UnmatchedReceipt[]> {
  const {id, merchant, date, total} = receipts;
  return selectRows(
    session,
    {receiptId: id, merchant, date, total},
    sql`${reviewItems} cross join ${receipts} on ${id} = ${reviewItems.refId}
      where ${isOpenItem('receiptMatch')} order by ${date} desc`,
  );
}

function createItems<Kind extends InboxItem['kind'], Row>(
  kind: Kind,
  rows: Row[],
  getId: (row: Row) => number | string,
): (Row & {kind: Kind; key: string})[] {
  return rows.map(row => ({...row, kind, key: `${kind} ${getId(row)}`}));
}

export async function loadInbox(session: Session): Promise<Inbox> {
  const reference = await loadReferenceData(session);
  const proposals = await listTransferProposals(session, reference);
  const groups = await listPayeeGroups(session, reference, proposals, MAX_LISTED_PAYEE_COUNT);
  return {
    items: [
      ...createItems('transfer', proposals, proposal => proposal.outId),
      ...createItems('category', groups, formatGroupKey),
      ...createItems('duplicate', await listDuplicatePairs(session), pair => pair.itemId),
      ...createItems('overdue', await listOverdueInvoices(session), invoice => invoice.invoiceId),
      ...createItems('receipt', await listUnmatchedReceipts(session), receipt => receipt.receiptId),
    ],
    unlistedCount: (groups[0]?.groupCount ?? 0) - groups.length,
  };
}
