import {aiFeature} from '../screens/ai/routes';
import {assistantFeature} from '../screens/assistant/routes';
import {backupFeature} from '../screens/backup/routes';
import {categorisationFeature} from '../screens/categorisation/routes';
import {importsFeature} from '../screens/imports/routes';
import {inboxFeature} from '../screens/inbox/routes';
import {invoicesFeature} from '../screens/invoices/routes';
import {receiptsFeature} from '../screens/receipts/routes';
import {reconciliationFeature} from '../screens/reconciliation/routes';
import {reportsFeature} from '../screens/reports/routes';
import {settingsFeature} from '../screens/settings/routes';
import {setupFeature} from '../screens/setup/routes';
import {transactionsFeature} from '../screens/transactions/routes';
import type {Feature} from './feature';
import type {RootStackParamList} from './types';

/** The features of books that are set up, in the order of their tabs. */
export const FEATURES: Feature<RootStackParamList>[] = [
  inboxFeature,
  transactionsFeature,
  invoicesFeature,
  reportsFeature,
  assistantFeature,
  aiFeature,
  backupFeature,
  categorisationFeature,
  importsFeature,
  receiptsFeature,
  reconciliationFeature,
  settingsFeature,
];

/** The screens that are available before the business is set up. */
export const FIRST_RUN_SCREENS: Feature<RootStackParamList>['screens'] = {
  ...setupFeature.screens,
  Restore: backupFeature.screens.Restore,
};
