import type {Feature} from '../../navigation/feature';

export type InvoiceRoutes = {
  InvoiceEditor: {invoiceId?: number; customerId?: number};
  InvoiceDetail: {invoiceId: number};
  InvoiceSettings: undefined;
  CustomerDetail: {customerId: number};
};

export const invoicesFeature: Feature<InvoiceRoutes> = {
  screens: {},
};
