import {sql} from 'drizzle-orm';
import type {Session} from '../../database/database';
import {sumBy} from '../../utils/collections';
import {IsoDate, addMonths, getMonthRange} from '../../utils/dates';
import {listOpenInvoices} from '../invoices/receivables';
import {MonthProfit, getMonthlyProfit} from '../ledger/ledgerTotals';
import {sumTransactions} from '../transactions/listTransactions';

const TREND_MONTH_COUNT = 6;

export interface InboxSummary {
  /** Cash-basis figures, ending with the month that the summary reports. */
  months: MonthProfit[];
  owedAmount: number;
  /** The reported month's transactions whose category was applied automatically. */
  automaticCount: number;
  hasTransactions: boolean;
}

/**
 * Reports the latest month that has a transaction, up to today. Statements arrive after their month
 * has ended, when the current month would show only zeros.
 */
export async function loadInboxSummary(session: Session): Promise<InboxSummary> {
  const [latestDate] = await session.db.get<[IsoDate | null]>(
    sql`select max(date) from transactions where date <= ${getMonthRange(session.today).to}`,
  );
  const dateRange = getMonthRange(latestDate ?? session.today);
  const from = addMonths(dateRange.from, 1 - TREND_MONTH_COUNT);
  const openInvoices = await listOpenInvoices(session, session.today);
  return {
    months: await getMonthlyProfit(session, 'cash', {from, to: dateRange.to}),
    owedAmount: sumBy(openInvoices, invoice => invoice.outstanding),
    automaticCount: (await sumTransactions(session, {dateRange, status: 'suggested'})).count,
    hasTransactions: latestDate !== null,
  };
}
