import {getTableColumns, sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {customers, invoices} from '../../database/schema';
import type {FileStore} from '../../platform/files';
import type {Invoice} from '../../types';
import type {Formatter} from '../../utils/formatter';
import {negateAmount} from '../../utils/money';
import {getOutstanding} from '../invoices/outstanding';
import {loadReferenceData} from '../settings/referenceData';
import {BYTE_ORDER_MARK, CsvRow, formatCsvRows} from './csv';
import {ExportOptions, createExportFormatter, writeInChunks} from './writeInChunks';

const COLUMNS = [
  'Number',
  'Type',
  'Status',
  'Customer',
  'Customer tax ID',
  'Issue date',
  'Due date',
  'Net',
  'Tax',
  'Total',
  'Paid',
  'Credited',
  'Written off',
  'Still to pay',
  'Currency',
  'Reference',
  'Credits invoice',
  'Void date',
];

const STATUS_LABELS: Record<Invoice['status'], string> = {
  draft: 'Draft',
  sent: 'Sent',
  overdue: 'Overdue',
  partPaid: 'Part paid',
  paid: 'Paid',
  void: 'Void',
};

const FIELDS = {
  ...getTableColumns(invoices),
  customerName: sql<string | null>`${customers.name}`,
  originNumber: sql<string | null>`(select origin.number from ${invoices} as origin
    where origin.id = ${invoices.originId})`,
};

function createRow(
  invoice: Invoice & {customerName: string | null; originNumber: string | null},
  {formatAmountInput}: Formatter,
): CsvRow {
  const {subtotal, taxTotal, total, paid, credited, writtenOff} = invoice;
  const isCreditNote = invoice.kind === 'creditNote';
  const amounts = isCreditNote
    ? [...[subtotal, taxTotal, total].map(negateAmount), 0, 0, 0, 0]
    : [subtotal, taxTotal, total, paid, credited, writtenOff, getOutstanding(invoice)];
  return [
    invoice.number ?? '',
    isCreditNote ? 'Credit note' : 'Invoice',
    STATUS_LABELS[invoice.status],
    invoice.buyer?.name ?? invoice.customerName ?? '',
    invoice.buyer?.taxId ?? '',
    invoice.issueDate,
    invoice.dueDate,
    ...amounts.map(formatAmountInput),
    invoice.currency,
    invoice.reference,
    isCreditNote ? (invoice.originNumber ?? '') : '',
    invoice.voidDate ?? '',
  ];
}

/** Writes every invoice and credit note in date order. A credit note's amounts are negative. */
export async function writeInvoicesCsv(
  session: Session,
  files: FileStore,
  path: string,
  options: ExportOptions = {},
): Promise<void> {
  const formatter = createExportFormatter(await loadReferenceData(session), options.locale);
  const order = sql`${invoices.issueDate}, ${invoices.id}`;

  async function formatChunk(ids: number[]): Promise<string> {
    const source = sql`${invoices} left join ${customers} on ${customers.id} = ${invoices.customerId}
      where ${isInList(invoices.id, ids)} order by ${order}`;
    const rows = await selectRows(session, FIELDS, source);
    return formatCsvRows(
      rows.map(row => createRow(row, formatter)),
      formatter,
    );
  }

  const header = BYTE_ORDER_MARK + formatCsvRows([COLUMNS], formatter);
  const idQuery = sql`select id from ${invoices}
    where ${invoices.kind} in ('invoice', 'creditNote') order by ${order}`;
  await writeInChunks(session, files, path, {header, idQuery, formatChunk}, options);
}
