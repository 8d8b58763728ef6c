import {sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {invoices, payments, splitLines, transactions} from '../../database/schema';
import type {FileStore} from '../../platform/files';
import type {Transaction} from '../../types';
import type {Formatter} from '../../utils/formatter';
import {getSignedAmount} from '../../utils/money';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {BYTE_ORDER_MARK, CsvRow, formatCsvRows} from './csv';
import {ExportOptions, createExportFormatter, writeInChunks} from './writeInChunks';

const COLUMNS = [
  'Transaction',
  'Date',
  'Account',
  'Payee',
  'Description',
  'Category',
  'Ledger code',
  'Amount',
  'Tax included',
  'Tax code',
  'Currency',
  'Status',
  'Invoice',
  'Receipt',
  'Note',
];

const STATUS_LABELS: Record<Transaction['status'], string> = {
  uncategorised: 'Needs a category',
  suggested: 'Suggested',
  confirmed: 'Confirmed',
};

/** A transaction with one of its split lines, or with its own category when it is not split. */
interface TransactionLine extends Pick<
  Transaction,
  | 'id'
  | 'date'
  | 'accountId'
  | 'direction'
  | 'displayPayee'
  | 'payee'
  | 'note'
  | 'status'
  | 'receiptId'
  | 'linkedAmount'
  | 'amount'
  | 'categoryId'
  | 'taxCodeId'
  | 'taxAmount'
> {
  invoiceNumbers: string | null;
}

function loadLines(session: Session, ids: number[]): Promise<TransactionLine[]> {
  const {id, date, accountId, direction, displayPayee, payee, note, status} = transactions;
  const {receiptId, linkedAmount} = transactions;
  const isSplit = sql`${splitLines.id} is not null`;
  return selectRows(
    session,
    {
      ...{id, date, accountId, direction, displayPayee, payee, note, status},
      ...{receiptId, linkedAmount},
      amount: sql<number>`coalesce(${splitLines.amount}, ${transactions.amount} - ${linkedAmount})`,
      categoryId: sql<
        number | null
      >`coalesce(${splitLines.categoryId}, ${transactions.categoryId})`,
      taxCodeId: sql<
        number | null
      >`iif(${isSplit}, ${splitLines.taxCodeId}, ${transactions.taxCodeId})`,
      taxAmount: sql<number>`coalesce(${splitLines.taxAmount}, ${transactions.taxAmount})`,
      invoiceNumbers: sql<string | null>`iif(${linkedAmount} = 0, null, (
        select group_concat(${invoices.number}, ' ') from ${payments}
        join ${invoices} on ${invoices.id} = ${payments.invoiceId}
        where ${payments.transactionId} = ${id}))`,
    },
    sql`${transactions} left join ${splitLines} on ${splitLines.transactionId} = ${id}
      where ${isInList(id, ids)} order by ${date}, ${id}, ${splitLines.id}`,
  );
}

function createRow(
  reference: ReferenceData,
  formatter: Formatter,
  line: TransactionLine,
  isInvoicePart: boolean,
): CsvRow {
  const {direction} = line;
  const category = isInvoicePart ? undefined : reference.categories.get(line.categoryId ?? 0);
  const taxCode = isInvoicePart ? undefined : reference.taxCodes.get(line.taxCodeId ?? 0);
  const amount = isInvoicePart ? line.linkedAmount : line.amount;
  const invoiceCategoryName = direction === 'in' ? 'Invoice payment' : 'Invoice refund';
  return [
    line.id,
    line.date,
    reference.accounts.get(line.accountId)?.name ?? '',
    line.displayPayee,
    line.payee,
    isInvoicePart ? invoiceCategoryName : (category?.name ?? 'Uncategorised'),
    category?.ledgerCode ?? '',
    formatter.formatAmountInput(getSignedAmount({amount, direction})),
    isInvoicePart
      ? ''
      : formatter.formatAmountInput(getSignedAmount({amount: line.taxAmount, direction})),
    taxCode?.code ?? '',
    reference.business.currency,
    STATUS_LABELS[line.status],
    isInvoicePart ? (line.invoiceNumbers ?? '') : '',
    line.receiptId === null ? '' : 'Yes',
    line.note,
  ];
}

/**
 * Writes every transaction in date order, money in positive. A split has one row a line, and the
 * part that pays invoices has its own row, so the Amount column adds up to the money moved.
 */
export async function writeTransactionsCsv(
  session: Session,
  files: FileStore,
  path: string,
  options: ExportOptions = {},
): Promise<void> {
  const reference = await loadReferenceData(session);
  const formatter = createExportFormatter(reference, options.locale);

  async function formatChunk(ids: number[]): Promise<string> {
    const lines = await loadLines(session, ids);
    const rows: CsvRow[] = [];
    lines.forEach((line, index) => {
      if (line.linkedAmount > 0 && lines[index - 1]?.id !== line.id) {
        rows.push(createRow(reference, formatter, line, true));
      }
      if (line.amount !== 0) {
        rows.push(createRow(reference, formatter, line, false));
      }
    });
    return formatCsvRows(rows, formatter);
  }

  const header = BYTE_ORDER_MARK + formatCsvRows([COLUMNS], formatter);
  const idQuery = sql`select id from ${transactions} order by date, id`;
  await writeInChunks(session, files, path, {header, idQuery, formatChunk}, options);
}
