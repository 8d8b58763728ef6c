import type {Feature} from '../../navigation/feature';
import type {PostingFilter} from '../../services/ledger/postingFilter';
import type {ReportId} from '../../services/reports/reportDefinitions';
import type {IsoDate} from '../../utils/dates';

export type ReportRoutes = {
  Report: {reportId: ReportId};
  /** `sign` multiplies the entries' amounts, in which debits are positive. */
  LedgerEntries: {title: string; filter: PostingFilter; sign?: 1 | -1};
  /** The invoices behind a figure of receivables, with what they had outstanding on `asOf`. */
  OpenInvoices: {title: string; asOf: IsoDate; invoiceIds: number[]};
};

export const reportsFeature: Feature<ReportRoutes> = {
  screens: {
    Report: () => require('./ReportScreen').ReportScreen,
    LedgerEntries: () => require('./LedgerEntriesScreen').LedgerEntriesScreen,
    OpenInvoices: () => require('./OpenInvoicesScreen').OpenInvoicesScreen,
  },
  tab: {
    name: 'Reports',
    icon: 'chart-bar',
    activeIcon: 'chart-bar',
    getComponent: () => require('./ReportsScreen').ReportsScreen,
  },
};
