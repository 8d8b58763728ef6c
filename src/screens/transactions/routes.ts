import type {Feature} from '../../navigation/feature';
import type {IsoDate} from '../../utils/dates';

export type TransactionRoutes = {
  TransactionEditor: {transactionId?: number; date?: IsoDate};
};

export const transactionsFeature: Feature<TransactionRoutes> = {
  screens: {},
};
