import type {Session} from '../../database/database';
import {CHART_COLORS} from '../../utils/chartColors';
import {groupBy, sumBy} from '../../utils/collections';
import {IsoDate, countDaysBetween} from '../../utils/dates';
import {PALETTE} from '../../utils/palette';
import {formatCount} from '../../utils/text';
import {OpenInvoice, listOpenInvoices} from '../invoices/receivables';
import {AMOUNT_COLUMNS, ZERO_FIGURE, createTotalRow, sortRowsByAmount} from './figures';
import type {Figure, ReportContent, ReportContext, ReportRow} from './report';

const PREVIEW_ROW_COUNT = 6;

/** An invoice is in the first bucket whose `maxDaysPastDue` it does not exceed. */
const BUCKETS = [
  {label: 'Not yet due', shortLabel: 'Not due', maxDaysPastDue: -1, color: PALETTE.teal},
  {label: '0–30 days', shortLabel: '0–30', maxDaysPastDue: 30, color: PALETTE.orange},
  {label: '31–60 days', shortLabel: '31–60', maxDaysPastDue: 60, color: CHART_COLORS.expenses},
  {label: '61–90 days', shortLabel: '61–90', maxDaysPastDue: 90, color: PALETTE.pink},
  {label: '90+ days', shortLabel: '90+', maxDaysPastDue: Infinity, color: PALETTE.purple},
];

export function describeDueDate(dueDate: IsoDate, asOf: IsoDate): string {
  const daysPastDue = countDaysBetween(dueDate, asOf);
  if (daysPastDue === 0) {
    return 'Just due';
  }
  const days = formatCount(Math.abs(daysPastDue), 'day');
  return daysPastDue > 0 ? `${days} late` : `Due in ${days}`;
}

export async function buildReceivablesAgeing({
  session,
  range,
}: ReportContext): Promise<ReportContent> {
  const asOf = range.to;
  const balances = await listOpenInvoices(session, asOf, {includeRefundsDue: true});
  const unpaidInvoices = balances.filter(invoice => invoice.outstanding > 0);

  function sumInvoices(invoices: OpenInvoice[]): Figure {
    const invoiceIds = invoices.map(invoice => invoice.invoiceId);
    const amount = sumBy(invoices, invoice => invoice.outstanding);
    return invoices.length > 0
      ? {amount, source: {kind: 'openInvoices', asOf, invoiceIds}}
      : ZERO_FIGURE;
  }

  function createInvoiceRow(invoice: OpenInvoice): ReportRow {
    const {invoiceId, number, outstanding} = invoice;
    return {
      key: String(invoiceId),
      label: invoice.customerName,
      detail: outstanding > 0 ? `${number} · ${describeDueDate(invoice.dueDate, asOf)}` : number,
      figures: [{amount: outstanding, source: {kind: 'invoice', invoiceId}}],
    };
  }

  const invoicesByBucket = groupBy(unpaidInvoices, ({dueDate}) =>
    BUCKETS.find(bucket => countDaysBetween(dueDate, asOf) <= bucket.maxDaysPastDue),
  );
  const bucketRows = BUCKETS.map(bucket => {
    const invoices = invoicesByBucket.get(bucket) ?? [];
    return {
      key: bucket.label,
      label: bucket.label,
      detail: formatCount(invoices.length, 'invoice'),
      icon: 'clock-outline',
      color: bucket.color,
      figures: [sumInvoices(invoices)] as [Figure],
    };
  });
  const customerRows = [...groupBy(unpaidInvoices, invoice => invoice.customerId)].map(
    ([customerId, invoices]) => ({
      key: String(customerId),
      label: invoices[0]?.customerName ?? '',
      detail: formatCount(invoices.length, 'invoice'),
      figures: [sumInvoices(invoices)],
    }),
  );
  const total = sumInvoices(unpaidInvoices);
  const listLayout = {columns: AMOUNT_COLUMNS, previewRowCount: PREVIEW_ROW_COUNT};
  return {
    headline: {label: 'Customers owe you', figure: total},
    chart: {
      kind: 'bars',
      labels: BUCKETS.map(bucket => bucket.shortLabel),
      series: [
        {
          name: 'Still to pay',
          color: PALETTE.orange,
          values: bucketRows.map(row => row.figures[0].amount),
          valueColors: BUCKETS.map(bucket => bucket.color),
        },
      ],
    },
    summaryLines: [],
    sections: [
      {
        title: 'Days past due',
        columns: AMOUNT_COLUMNS,
        rows: bucketRows,
        total: createTotalRow('Total still to pay', [total]),
      },
      {...listLayout, title: 'Customers', rows: sortRowsByAmount(customerRows)},
      {...listLayout, title: 'Invoices', rows: unpaidInvoices.map(createInvoiceRow)},
      {
        ...listLayout,
        title: 'Refunds that you owe',
        rows: balances.filter(invoice => invoice.outstanding < 0).map(createInvoiceRow),
      },
    ],
    isEmpty: balances.length === 0,
    hasUncategorised: false,
  };
}

/** Returns those of `invoiceIds` that had something to pay on `asOf`, and the sum of it. */
export async function loadOutstandingInvoices(
  session: Session,
  asOf: IsoDate,
  invoiceIds: number[],
): Promise<{invoices: OpenInvoice[]; total: number}> {
  const selectedIds = new Set(invoiceIds);
  const openInvoices = await listOpenInvoices(session, asOf);
  const invoices = openInvoices.filter(invoice => selectedIds.has(invoice.invoiceId));
  return {invoices, total: sumBy(invoices, invoice => invoice.outstanding)};
}
