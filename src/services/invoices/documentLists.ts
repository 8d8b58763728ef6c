import {SQL, and, eq, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {customers, invoiceSchedules, invoices} from '../../database/schema';
import type {Invoice} from '../../types';
import type {Schedule} from '../../types/invoices';
import {requireValue} from '../../utils/collections';
import type {IsoDate} from '../../utils/dates';
import {foldText} from '../../utils/text';
import {IS_OPEN_INVOICE, OUTSTANDING} from './outstanding';

export type InvoiceTab = 'draft' | 'sent' | 'overdue' | 'paid';
export type DocumentView = InvoiceTab | 'quote' | 'creditNote' | 'repeating' | 'all';

export interface DocumentFilter {
  view: DocumentView;
  searchText?: string;
  customerId?: number;
  originId?: number;
}

export interface DocumentListItem extends Pick<
  Invoice,
  | 'id'
  | 'kind'
  | 'number'
  | 'status'
  | 'issueDate'
  | 'dueDate'
  | 'total'
  | 'paid'
  | 'credited'
  | 'writtenOff'
  | 'quoteOutcome'
> {
  customerName: string | null;
  /** Set on a template. */
  schedule: Pick<Schedule, 'frequency' | 'endDate' | 'isActive'> | null;
}

export interface InvoiceSummary {
  counts: Record<InvoiceTab | 'quote' | 'creditNote' | 'repeating', number>;
  owed: number;
  notYetDue: number;
  overdue: number;
}

export const DOCUMENT_PAGE_SIZE = 50;

const ITEM_FIELDS = {
  id: invoices.id,
  kind: invoices.kind,
  number: invoices.number,
  status: invoices.status,
  issueDate: invoices.issueDate,
  dueDate: invoices.dueDate,
  total: invoices.total,
  paid: invoices.paid,
  credited: invoices.credited,
  writtenOff: invoices.writtenOff,
  quoteOutcome: invoices.quoteOutcome,
  customerName: sql<string | null>`coalesce(${invoices.buyer} ->> 'name',
    (select ${customers.name} from ${customers} where ${customers.id} = ${invoices.customerId}))`,
  schedule: sql<DocumentListItem['schedule']>`json((select json_object(
      'frequency', ${invoiceSchedules.frequency}, 'endDate', ${invoiceSchedules.endDate},
      'isActive', json(iif(${invoiceSchedules.isActive}, 'true', 'false')))
    from ${invoiceSchedules} where ${invoiceSchedules.id} = ${invoices.id}))`,
};

const NEWEST_FIRST = sql`${invoices.issueDate} desc, ${invoices.id} desc`;
const EARLIEST_DUE_FIRST = sql`${invoices.dueDate}, ${invoices.id}`;

const ORDERS: Record<DocumentView, SQL> = {
  draft: sql`${invoices.id} desc`,
  sent: EARLIEST_DUE_FIRST,
  overdue: EARLIEST_DUE_FIRST,
  paid: sql`${invoices.status} = 'void', ${NEWEST_FIRST}`,
  quote: sql`${invoices.quoteOutcome} is not null, ${NEWEST_FIRST}`,
  creditNote: NEWEST_FIRST,
  repeating: sql`${invoices.issueDate}, ${invoices.id}`,
  all: NEWEST_FIRST,
};

function getViewConditions(today: IsoDate): Record<DocumentView, SQL> {
  const isInvoice = eq(invoices.kind, 'invoice');
  return {
    draft: sql`${isInvoice} and ${invoices.status} = 'draft'`,
    sent: sql`${IS_OPEN_INVOICE} and ${invoices.dueDate} >= ${today}`,
    overdue: sql`${IS_OPEN_INVOICE} and ${invoices.dueDate} < ${today}`,
    paid: sql`${isInvoice} and ${invoices.status} in ('paid', 'void')`,
    quote: eq(invoices.kind, 'quote'),
    creditNote: eq(invoices.kind, 'creditNote'),
    repeating: eq(invoices.kind, 'repeating'),
    all: sql`true`,
  };
}

/** Every word must occur in the number, the reference, a line, or the customer's name or email. */
function createSearchConditions(searchText: string): SQL[] {
  return (foldText(searchText).match(/\S+/g) ?? []).map(
    word => sql`(instr(${invoices.searchText}, ${word}) > 0 or ${invoices.customerId} in
      (select ${customers.id} from ${customers} where instr(${customers.searchText}, ${word}) > 0))`,
  );
}

/** Returns one page of at most DOCUMENT_PAGE_SIZE documents. */
export function listDocuments(
  session: Session,
  {view, searchText = '', customerId, originId}: DocumentFilter,
  offset = 0,
): Promise<DocumentListItem[]> {
  const condition = and(
    getViewConditions(session.today)[view],
    customerId === undefined ? undefined : eq(invoices.customerId, customerId),
    originId === undefined ? undefined : eq(invoices.originId, originId),
    ...createSearchConditions(searchText),
  );
  // Choosing the page's ids first builds the JSON of 50 rows only, not of every row that is sorted.
  const pageIds = sql`select ${invoices.id} from ${invoices} where ${condition}
    order by ${ORDERS[view]} limit ${DOCUMENT_PAGE_SIZE} offset ${offset}`;
  const source = sql`${invoices} where ${invoices.id} in (${pageIds}) order by ${ORDERS[view]}`;
  return selectRows(session, ITEM_FIELDS, source);
}

export async function getInvoiceSummary(session: Session): Promise<InvoiceSummary> {
  const conditions = getViewConditions(session.today);
  function selectAggregate(aggregate: SQL, view: DocumentView): SQL<number> {
    return sql<number>`(select ${aggregate} from ${invoices} where ${conditions[view]})`;
  }
  const count = sql`count(*)`;
  const owed = sql`coalesce(sum(${OUTSTANDING}), 0)`;
  const [row] = await selectRows(
    session,
    {
      draft: selectAggregate(count, 'draft'),
      sent: selectAggregate(count, 'sent'),
      overdue: selectAggregate(count, 'overdue'),
      paid: selectAggregate(count, 'paid'),
      quote: selectAggregate(count, 'quote'),
      creditNote: selectAggregate(count, 'creditNote'),
      repeating: selectAggregate(count, 'repeating'),
      notYetDueAmount: selectAggregate(owed, 'sent'),
      overdueAmount: selectAggregate(owed, 'overdue'),
    },
    sql`(select 1)`,
  );
  const {notYetDueAmount, overdueAmount, ...counts} = requireValue(row, 'The summary row');
  return {
    counts,
    owed: notYetDueAmount + overdueAmount,
    notYetDue: notYetDueAmount,
    overdue: overdueAmount,
  };
}
