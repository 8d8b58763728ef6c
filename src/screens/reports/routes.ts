import type {Feature} from '../../navigation/feature';
import type {PostingFilter} from '../../services/ledger/postingFilter';

export type ReportRoutes = {
  /** `sign` multiplies the entries' amounts, in which debits are positive. */
  LedgerEntries: {title: string; filter: PostingFilter; sign?: 1 | -1};
};

export const reportsFeature: Feature<ReportRoutes> = {
  screens: {},
};
