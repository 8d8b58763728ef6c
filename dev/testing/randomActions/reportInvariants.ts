import assert from 'node:assert/strict';
import type {Session} from '../../../src/database/database';
import {listOpenInvoices} from '../../../src/services/invoices/receivables';
import type {ReportContent} from '../../../src/services/reports/report';
import {REPORT_DEFINITIONS, ReportId} from '../../../src/services/reports/reportDefinitions';
import type {Basis} from '../../../src/types';
import {sumBy} from '../../../src/utils/collections';
import type {IsoDate} from '../../../src/utils/dates';
import {TEST_FORMATTER} from '../testReports';
import type {BooksState} from './booksState';

/** Precedes every date that an action uses. */
const FIRST_DATE = '2027-01-01';

export function buildReportUpTo(
  session: Session,
  {reference}: BooksState,
  reportId: ReportId,
  {basis, to}: {basis: Basis; to: IsoDate},
): Promise<ReportContent> {
  const range = {from: FIRST_DATE, to};
  const context = {session, reference, formatter: TEST_FORMATTER, basis, range};
  return REPORT_DEFINITIONS[reportId].build(context);
}

/** Sums the first figure of the rows and summary lines whose label is one of `labels`. */
function sumLines(report: ReportContent, ...labels: string[]): number {
  const lines = [
    ...report.summaryLines,
    ...report.sections.flatMap(({rows}) => rows.map(row => ({...row, figure: row.figures[0]}))),
  ];
  return sumBy(
    lines.filter(line => labels.includes(line.label)),
    line => line.figure?.amount ?? 0,
  );
}

/** Returns the payments up to `to` of invoices that are dated later, which no ageing report lists. */
function sumAdvances({payments, documents}: BooksState, to: IsoDate): number {
  const laterIds = documents.filter(({issueDate}) => issueDate > to).map(({id}) => id);
  const advances = payments.filter(
    ({invoiceId, date}) => date <= to && laterIds.includes(invoiceId),
  );
  return sumBy(advances, payment => payment.amount);
}

/** Throws an AssertionError unless the reports up to `scope.to` agree with each other. */
export async function assertReportsAgree(
  session: Session,
  state: BooksState,
  scope: {basis: Basis; to: IsoDate},
): Promise<void> {
  const build = (reportId: ReportId): Promise<ReportContent> =>
    buildReportUpTo(session, state, reportId, scope);
  const getHeadline = async (reportId: ReportId): Promise<number> =>
    (await build(reportId)).headline.figure.amount;
  const profitAndLoss = await build('profitAndLoss');
  const balanceSheet = await build('balanceSheet');
  const taxSummary = await build('taxSummary');
  const profit = profitAndLoss.headline.figure.amount;
  const tax = taxSummary.headline.figure.amount;
  const invoices = await listOpenInvoices(session, scope.to, {includeRefundsDue: true});
  const refundsDue = sumBy(invoices, invoice => Math.min(invoice.outstanding, 0));
  const ageingBalance =
    (await getHeadline('receivablesAgeing')) + refundsDue - sumAdvances(state, scope.to);

  assert.deepEqual(
    {
      trendProfit: await getHeadline('monthlyTrends'),
      spending: await getHeadline('spendingByCategory'),
      salesLessPurchases: await getHeadline('salesAndPurchases'),
      retainedProfit: sumLines(balanceSheet, 'Profit of earlier years', 'Profit this year'),
      assets: sumLines(balanceSheet, 'Assets'),
      taxOwed: sumLines(balanceSheet, 'VAT or sales tax owed'),
      receivables: sumLines(balanceSheet, 'Owed by customers'),
    },
    {
      trendProfit: profit,
      spending: sumLines(profitAndLoss, 'Expenses'),
      salesLessPurchases: profit + tax,
      retainedProfit: profit,
      assets: sumLines(balanceSheet, 'Liabilities', 'Equity'),
      taxOwed: tax - sumLines(taxSummary, 'Payments to the tax office'),
      receivables: scope.basis === 'cash' ? 0 : ageingBalance,
    },
  );
}
