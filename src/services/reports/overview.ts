import type {Session} from '../../database/database';
import {sumBy} from '../../utils/collections';
import type {Formatter} from '../../utils/formatter';
import {listOpenInvoices} from '../invoices/receivables';
import {sumPostings} from '../ledger/ledgerTotals';
import {loadBusiness} from '../settings/referenceData';
import {ReportRequest, buildReport} from './buildReport';
import type {Report} from './report';
import type {ReportId} from './reportDefinitions';

/** One sentence from a report, which opens that report. */
export interface Highlight {
  reportId: ReportId;
  title: string;
  text: string;
}

export interface Overview {
  profitAndLoss: Report;
  highlights: Highlight[];
}

function describeSpending({sections}: Report): string {
  const largestRow = sections.find(section => section.title === 'Expenses')?.rows[0];
  return largestRow && (largestRow.figures[0]?.amount ?? 0) > 0
    ? `Most on ${largestRow.label}`
    : 'No spending in this period';
}

function describeTax(debitSum: number, formatter: Formatter): string {
  if (debitSum === 0) {
    return 'Nothing to pay or reclaim';
  }
  const amount = formatter.formatMoney(Math.abs(debitSum));
  return `${amount} more ${debitSum < 0 ? 'collected than paid' : 'paid than collected'}`;
}

async function describeReceivables(session: Session, formatter: Formatter): Promise<string> {
  const openInvoices = await listOpenInvoices(session, session.today);
  const overdueInvoices = openInvoices.filter(invoice => invoice.dueDate < session.today);
  const isAnyOverdue = overdueInvoices.length > 0;
  const amount = sumBy(
    isAnyOverdue ? overdueInvoices : openInvoices,
    invoice => invoice.outstanding,
  );
  return amount === 0
    ? 'No unpaid invoices'
    : `${formatter.formatMoney(amount)} ${isAnyOverdue ? 'overdue' : 'to come, nothing overdue'}`;
}

export async function buildOverview(
  session: Session,
  formatter: Formatter,
  {period, basis}: Pick<ReportRequest, 'period' | 'basis'>,
): Promise<Overview> {
  const profitAndLoss = await buildReport(session, formatter, {
    reportId: 'profitAndLoss',
    period,
    basis,
    isCompared: period !== 'allTime',
  });
  const highlights: Highlight[] = [
    {reportId: 'profitAndLoss', title: 'Profit and loss', text: 'Income and expenses by category'},
    {
      reportId: 'spendingByCategory',
      title: 'Spending by category',
      text: describeSpending(profitAndLoss),
    },
  ];
  if ((await loadBusiness(session)).isTaxRegistered) {
    const taxSum = await sumPostings(session, {basis, ledgers: ['tax'], ...profitAndLoss.range});
    highlights.push({
      reportId: 'taxSummary',
      title: 'Tax summary',
      text: describeTax(taxSum, formatter),
    });
  }
  const receivablesText = await describeReceivables(session, formatter);
  highlights.push({reportId: 'receivablesAgeing', title: 'Who owes you', text: receivablesText});
  return {profitAndLoss, highlights};
}
