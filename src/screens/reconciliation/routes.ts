import type {Feature} from '../../navigation/feature';

export type ReconciliationRoutes = {
  Reconcile: {accountId: number};
};

export const reconciliationFeature: Feature<ReconciliationRoutes> = {
  screens: {},
};
