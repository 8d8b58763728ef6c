import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {invoices} from './invoices';
import {transactions} from './transactions';

export const payments = sqliteTable(
  'payments',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    invoiceId: integer('invoice_id')
      .notNull()
      .references(() => invoices.id),
    date: text('date').notNull(),
    amount: integer('amount').notNull(),
    transactionId: integer('transaction_id')
      .notNull()
      .references(() => transactions.id),
  },
  table => [
    index('payments_invoice').on(table.invoiceId),
    index('payments_transaction').on(table.transactionId),
  ],
);
