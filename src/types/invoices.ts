import type * as schema from '../database/schema';
import type {Invoice, InvoiceLine} from './index';

export type {Allocation, Party, Seller} from '../database/schema';

export type WriteOff = typeof schema.writeOffs.$inferSelect;
export type Schedule = typeof schema.invoiceSchedules.$inferSelect;
export type InvoiceSettings = Omit<typeof schema.invoiceSettings.$inferSelect, 'id'>;

export type DocumentKind = Invoice['kind'];
/** The kinds that are issued, each with a number sequence of its own. */
export type NumberedKind = Exclude<DocumentKind, 'repeating'>;
export type DocumentLine = Omit<InvoiceLine, 'id' | 'invoiceId'>;

/** An invoice, credit note, quote or template with its lines: the unit in which they are stored. */
export interface SalesDocument extends Invoice {
  lines: DocumentLine[];
}
