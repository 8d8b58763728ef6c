import type {Feature} from '../../navigation/feature';
import type {Reconciliation} from '../../services/reconciliation/reconciliations';

export type ReconciliationRoutes = {
  /** `previous` compares the books with an earlier reconciliation again. */
  Reconciliation: {accountId: number; previous?: Pick<Reconciliation, 'id' | 'date' | 'balance'>};
};

export const reconciliationFeature: Feature<ReconciliationRoutes> = {
  screens: {
    Reconciliation: () => require('./ReconciliationScreen').ReconciliationScreen,
  },
};
