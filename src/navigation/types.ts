import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AiRoutes} from '../screens/ai/routes';
import type {BackupRoutes} from '../screens/backup/routes';
import type {CategorisationRoutes} from '../screens/categorisation/routes';
import type {ImportRoutes} from '../screens/imports/routes';
import type {InboxRoutes} from '../screens/inbox/routes';
import type {InvoiceRoutes} from '../screens/invoices/routes';
import type {ReceiptRoutes} from '../screens/receipts/routes';
import type {ReconciliationRoutes} from '../screens/reconciliation/routes';
import type {ReportRoutes} from '../screens/reports/routes';
import type {SettingsRoutes} from '../screens/settings/routes';
import type {SetupRoutes} from '../screens/setup/routes';
import type {TransactionRoutes} from '../screens/transactions/routes';

export type TabParamList = {
  Inbox: undefined;
  /** `status` presets the status filter. */
  Transactions: {status?: 'uncategorised' | 'suggested' | 'confirmed'} | undefined;
  Invoices: undefined;
  Reports: undefined;
  Assistant: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & SetupRoutes &
  InboxRoutes &
  TransactionRoutes &
  CategorisationRoutes &
  ImportRoutes &
  ReceiptRoutes &
  InvoiceRoutes &
  ReportRoutes &
  AiRoutes &
  SettingsRoutes &
  ReconciliationRoutes &
  BackupRoutes;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
