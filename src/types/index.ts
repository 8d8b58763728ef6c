import type * as schema from '../database/schema';

export type Business = typeof schema.business.$inferSelect;
export type Account = typeof schema.accounts.$inferSelect;
export type Category = typeof schema.categories.$inferSelect;
export type TaxCode = typeof schema.taxCodes.$inferSelect;
export type Transaction = typeof schema.transactions.$inferSelect;
export type Rule = typeof schema.rules.$inferSelect;
export type Receipt = typeof schema.receipts.$inferSelect;
export type ImportBatch = typeof schema.importBatches.$inferSelect;
export type Customer = typeof schema.customers.$inferSelect;
export type Invoice = typeof schema.invoices.$inferSelect;
export type InvoiceLine = typeof schema.invoiceLines.$inferSelect;
export type Payment = typeof schema.payments.$inferSelect;
export type ReviewItem = typeof schema.reviewItems.$inferSelect;

export type SplitLine = Omit<typeof schema.splitLines.$inferSelect, 'id' | 'transactionId'>;
export type Suggestion = Omit<typeof schema.suggestions.$inferSelect, 'id' | 'transactionId'>;
export type Posting = Omit<typeof schema.postings.$inferSelect, 'id'>;

export type Direction = Transaction['direction'];
export type Basis = 'cash' | 'accrual';

/** A transaction with the rows that belong to it: the unit in which transactions are stored. */
export interface TransactionRecord extends Transaction {
  splits: SplitLine[];
  suggestion: Suggestion | null;
}
