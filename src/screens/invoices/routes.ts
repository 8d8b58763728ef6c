import type {Feature} from '../../navigation/feature';
import type {DocumentRequest} from '../../services/invoices/documentDetail';
import type {NumberedKind} from '../../types/invoices';
import {InvoiceChecks} from './InvoiceChecks';

export type InvoiceRoutes = {
  /** Both routes show a draft in the editor and an issued document in detail, of any kind. */
  InvoiceEditor: DocumentRequest & {customerId?: number};
  InvoiceDetail: {invoiceId: number};
  InvoicePreview: {invoiceId: number};
  /** Records a payment, or a refund when one is due. */
  InvoicePayment: {invoiceId: number};
  InvoiceWriteOff: {invoiceId: number};
  DocumentList: {kind: 'quote' | 'creditNote' | 'repeating'};
  InvoiceSettings: undefined;
  InvoiceNumbering: {kind: NumberedKind};
  ReminderTemplate: undefined;
  Customers: undefined;
  CustomerDetail: {customerId: number};
  /** `returnKey` is the key of the route that receives the new customer's id as `customerId`. */
  CustomerEditor: {customerId?: number; focusField?: 'address' | 'taxId'; returnKey?: string};
};

export const invoicesFeature: Feature<InvoiceRoutes> = {
  tab: {
    name: 'Invoices',
    icon: 'file-document-outline',
    activeIcon: 'file-document',
    getComponent: () => require('./InvoicesScreen').InvoicesScreen,
  },
  screens: {
    InvoiceEditor: () => require('./DocumentScreen').DocumentScreen,
    InvoiceDetail: () => require('./DocumentScreen').DocumentScreen,
    InvoicePreview: () => require('./PreviewScreen').PreviewScreen,
    InvoicePayment: () => require('./detail/PaymentScreen').PaymentScreen,
    InvoiceWriteOff: () => require('./detail/WriteOffScreen').WriteOffScreen,
    DocumentList: () => require('./DocumentListScreen').DocumentListScreen,
    InvoiceSettings: () => require('./settings/InvoiceSettingsScreen').InvoiceSettingsScreen,
    InvoiceNumbering: () => require('./settings/NumberingScreen').NumberingScreen,
    ReminderTemplate: () => require('./settings/ReminderTemplateScreen').ReminderTemplateScreen,
    Customers: () => require('./customers/CustomersScreen').CustomersScreen,
    CustomerDetail: () => require('./customers/CustomerScreen').CustomerScreen,
    CustomerEditor: () => require('./customers/CustomerEditorScreen').CustomerEditorScreen,
  },
  BackgroundTask: InvoiceChecks,
};
