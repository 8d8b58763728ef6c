import {PALETTE} from '../../utils/palette';
import {buildBalanceSheet} from './balanceSheet';
import {buildMonthlyTrends} from './monthlyTrends';
import {buildProfitAndLoss} from './profitAndLoss';
import {buildReceivablesAgeing} from './receivablesAgeing';
import type {ReportContent, ReportContext} from './report';
import {buildSalesAndPurchases} from './salesAndPurchases';
import {buildSpendingByCategory, buildTopMerchants} from './spending';
import {buildTaxSummary} from './taxSummary';

export type ReportId =
  | 'profitAndLoss'
  | 'spendingByCategory'
  | 'monthlyTrends'
  | 'topMerchants'
  | 'receivablesAgeing'
  | 'taxSummary'
  | 'salesAndPurchases'
  | 'balanceSheet';

export interface ReportDefinition {
  title: string;
  description: string;
  icon: string;
  color: string;
  emptyMessage: string;
  build(context: ReportContext): Promise<ReportContent>;
  /** Set on a report at one date: how much earlier the compared date is. */
  dateComparisonUnit?: 'month' | 'year';
  /** Unpaid invoices exist only on the accrual basis. */
  isAccrualOnly?: boolean;
  /** Whether the report states tax, and so carries the disclaimer. */
  statesTax?: boolean;
  /** Whether a rise of the headline is good news; unset when it is neither good nor bad. */
  isRiseGood?: boolean;
}

export const REPORT_DEFINITIONS: Record<ReportId, ReportDefinition> = {
  profitAndLoss: {
    title: 'Profit and loss',
    description: 'What you earned and spent',
    icon: 'chart-bar',
    color: PALETTE.green,
    emptyMessage: 'There is no income or spending in this period.',
    build: buildProfitAndLoss,
    isRiseGood: true,
  },
  spendingByCategory: {
    title: 'Spending by category',
    description: 'Where the money went',
    icon: 'chart-donut',
    color: PALETTE.orange,
    emptyMessage: 'There is no spending in this period.',
    build: buildSpendingByCategory,
    isRiseGood: false,
  },
  monthlyTrends: {
    title: 'Monthly trends',
    description: 'Income, expenses and profit by month',
    icon: 'chart-line',
    color: PALETTE.blue,
    emptyMessage: 'There is no income or spending in this period.',
    build: buildMonthlyTrends,
    isRiseGood: true,
  },
  topMerchants: {
    title: 'Top merchants',
    description: 'Who you pay the most',
    icon: 'storefront-outline',
    color: PALETTE.pink,
    emptyMessage: 'There is no spending in this period.',
    build: buildTopMerchants,
    isRiseGood: false,
  },
  receivablesAgeing: {
    title: 'Receivables ageing',
    description: 'Who owes you, and how late they are',
    icon: 'clock-outline',
    color: PALETTE.teal,
    emptyMessage: 'No invoice is unpaid on this date.',
    build: buildReceivablesAgeing,
    dateComparisonUnit: 'month',
    isAccrualOnly: true,
  },
  taxSummary: {
    title: 'Tax summary',
    description: 'Tax collected and paid, by tax code',
    icon: 'percent-outline',
    color: PALETTE.purple,
    emptyMessage: 'No VAT or sales tax was collected or reclaimed in this period.',
    build: buildTaxSummary,
    statesTax: true,
  },
  salesAndPurchases: {
    title: 'Sales and purchases',
    description: 'By customer and supplier, with tax',
    icon: 'swap-vertical',
    color: PALETTE.blue,
    emptyMessage: 'There are no sales or purchases in this period.',
    build: buildSalesAndPurchases,
    statesTax: true,
    isRiseGood: true,
  },
  balanceSheet: {
    title: 'Balance sheet',
    description: 'What the business owns and owes',
    icon: 'scale-balance',
    color: PALETTE.teal,
    emptyMessage: 'The books have no balances on this date.',
    build: buildBalanceSheet,
    dateComparisonUnit: 'year',
    statesTax: true,
    isRiseGood: true,
  },
};

export const REPORT_IDS = Object.keys(REPORT_DEFINITIONS) as ReportId[];
