import type {Feature} from '../../navigation/feature';
import type {TransactionFilter} from '../../services/transactions/transactionFilter';
import type {IsoDate} from '../../utils/dates';

export type TransactionRoutes = {
  /** Without `transactionId`, a new transaction dated `date` or today. */
  TransactionEditor: {transactionId?: number; date?: IsoDate};
  TransactionList: {title: string; filter: TransactionFilter};
};

export const transactionsFeature: Feature<TransactionRoutes> = {
  screens: {
    TransactionEditor: () => require('./editor/TransactionEditorScreen').TransactionEditorScreen,
    TransactionList: () => require('./TransactionListScreen').TransactionListScreen,
  },
  tab: {
    name: 'Transactions',
    icon: 'swap-vertical',
    activeIcon: 'swap-vertical',
    getComponent: () => require('./TransactionsScreen').TransactionsScreen,
  },
};
