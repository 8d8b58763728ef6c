import {sql} from 'drizzle-orm';
import {check, index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {categories} from './business';
import {isCalendarDate, isEnumValue, isInteger} from './columns';
import {Allocation, invoices} from './invoices';
import {transactions} from './transactions';

export const payments = sqliteTable(
  'payments',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    invoiceId: integer('invoice_id')
      .notNull()
      .references(() => invoices.id),
    /** Always the date of its transaction. */
    date: text('date').notNull(),
    /** Negative for a refund. */
    amount: integer('amount').notNull(),
    transactionId: integer('transaction_id')
      .notNull()
      .references(() => transactions.id),
    /** Whether recording this payment created the transaction. */
    isTransactionCreated: integer('is_transaction_created', {mode: 'boolean'}).notNull(),
    /** Fixed when the payment is recorded, so that later records never change a filed period. */
    allocations: text('allocations', {mode: 'json'}).$type<Allocation[]>().notNull(),
  },
  table => [
    index('payments_invoice').on(table.invoiceId, table.date, table.amount),
    index('payments_transaction').on(table.transactionId),
    check('payments_date', isCalendarDate(table.date)),
    check('payments_amount', sql`${isInteger(table.amount)} and ${table.amount} <> 0`),
  ],
);

export const writeOffs = sqliteTable(
  'write_offs',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    invoiceId: integer('invoice_id')
      .notNull()
      .references(() => invoices.id),
    date: text('date').notNull(),
    amount: integer('amount').notNull(),
    reason: text('reason', {enum: ['bankFee', 'badDebt']}).notNull(),
    /** The expense category that bears the amount. */
    categoryId: integer('category_id')
      .notNull()
      .references(() => categories.id),
    allocations: text('allocations', {mode: 'json'}).$type<Allocation[]>().notNull(),
  },
  table => [
    index('write_offs_invoice').on(table.invoiceId),
    check('write_offs_date', isCalendarDate(table.date)),
    check('write_offs_amount', sql`${isInteger(table.amount)} and ${table.amount} > 0`),
    check('write_offs_reason', isEnumValue(table.reason)),
  ],
);
