import {sql} from 'drizzle-orm';
import {
  AnySQLiteColumn,
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {accounts, categories, taxCodes} from './business';
import {isCalendarDate, isEnumValue, isInteger} from './columns';
import {importBatches} from './imports';
import {invoices} from './invoices';
import {receipts} from './receipts';

const TAX_SOURCES = ['default', 'user', 'receipt'] as const;

export const transactions = sqliteTable(
  'transactions',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    accountId: integer('account_id')
      .notNull()
      .references(() => accounts.id),
    date: text('date').notNull(),
    /** Positive, and includes tax. */
    amount: integer('amount').notNull(),
    direction: text('direction', {enum: ['in', 'out']}).notNull(),
    /** The bank's original text, or what the user typed. */
    payee: text('payee').notNull(),
    displayPayee: text('display_payee').notNull(),
    normPayee: text('norm_payee').notNull(),
    note: text('note').notNull(),
    /** The payee and note without case and accents. */
    searchText: text('search_text').notNull(),
    /** Null when uncategorised, split, or wholly linked to invoices. */
    categoryId: integer('category_id').references(() => categories.id),
    taxCodeId: integer('tax_code_id').references(() => taxCodes.id),
    taxAmount: integer('tax_amount').notNull(),
    taxSource: text('tax_source', {enum: TAX_SOURCES}).notNull(),
    /** Whether the tax goes to the tax account; otherwise it stays in the category. */
    isTaxPosted: integer('is_tax_posted', {mode: 'boolean'}).notNull(),
    status: text('status', {enum: ['uncategorised', 'suggested', 'confirmed']}).notNull(),
    importBatchId: integer('import_batch_id').references(() => importBatches.id),
    /** Whether a bank statement contained this transaction, also after a merge. */
    isBankLine: integer('is_bank_line', {mode: 'boolean'}).notNull(),
    fitid: text('fitid'),
    /** The other side of a transfer between two accounts. */
    transferId: integer('transfer_id').references((): AnySQLiteColumn => transactions.id, {
      onDelete: 'set null',
    }),
    receiptId: integer('receipt_id').references(() => receipts.id, {onDelete: 'set null'}),
    /** The first invoice that this transaction pays or refunds. */
    invoiceId: integer('invoice_id').references(() => invoices.id),
    /** The part of `amount` that payments link to invoices. The category covers the remainder. */
    linkedAmount: integer('linked_amount').notNull(),
    createdAt: text('created_at').notNull(),
    editedAt: text('edited_at'),
    confirmedAt: text('confirmed_at'),
  },
  table => [
    index('transactions_date').on(table.date),
    index('transactions_amount').on(table.amount, table.date),
    index('transactions_unconfirmed')
      .on(
        table.normPayee,
        table.direction,
        table.status,
        table.date,
        table.amount,
        table.linkedAmount,
      )
      .where(sql`${table.status} <> 'confirmed'`),
    index('transactions_history')
      .on(table.normPayee, table.confirmedAt, table.categoryId)
      .where(sql`${table.status} = 'confirmed'`),
    index('transactions_import_batch').on(table.importBatchId),
    index('transactions_transfer')
      .on(table.transferId)
      .where(sql`${table.transferId} is not null`),
    index('transactions_receipt')
      .on(table.receiptId)
      .where(sql`${table.receiptId} is not null`),
    index('transactions_invoice')
      .on(table.invoiceId)
      .where(sql`${table.invoiceId} is not null`),
    check('transactions_date_format', isCalendarDate(table.date)),
    check('transactions_amount_range', sql`${isInteger(table.amount)} and ${table.amount} > 0`),
    check('transactions_tax_range', sql`${table.taxAmount} between 0 and ${table.amount}`),
    check('transactions_linked_range', sql`${table.linkedAmount} between 0 and ${table.amount}`),
    check('transactions_direction', isEnumValue(table.direction)),
    check('transactions_status', isEnumValue(table.status)),
    check('transactions_tax_source', isEnumValue(table.taxSource)),
  ],
);

export const splitLines = sqliteTable(
  'split_lines',
  {
    id: integer('id').primaryKey(),
    transactionId: integer('transaction_id')
      .notNull()
      .references(() => transactions.id, {onDelete: 'cascade'}),
    /** Includes tax. Negative when the line runs against the transaction's direction. */
    amount: integer('amount').notNull(),
    categoryId: integer('category_id')
      .notNull()
      .references(() => categories.id),
    taxCodeId: integer('tax_code_id').references(() => taxCodes.id),
    /** Has the sign of `amount`. */
    taxAmount: integer('tax_amount').notNull(),
    isTaxPosted: integer('is_tax_posted', {mode: 'boolean'}).notNull(),
  },
  table => [
    index('split_lines_transaction').on(table.transactionId),
    check('split_lines_amount', sql`${isInteger(table.amount)} and ${table.amount} <> 0`),
  ],
);

export const suggestions = sqliteTable(
  'suggestions',
  {
    id: integer('id').primaryKey(),
    transactionId: integer('transaction_id')
      .notNull()
      .unique()
      .references(() => transactions.id, {onDelete: 'cascade'}),
    categoryId: integer('category_id')
      .notNull()
      .references(() => categories.id, {onDelete: 'cascade'}),
    source: text('source', {enum: ['rule', 'history', 'similar', 'localAi', 'remoteAi']}).notNull(),
    confidence: real('confidence').notNull(),
    /** Sentences for the user that say what decided. */
    influences: text('influences', {mode: 'json'}).$type<string[]>().notNull(),
    alternatives: text('alternatives', {mode: 'json'})
      .$type<{categoryId: number; confidence: number}[]>()
      .notNull(),
    /** Null until the user confirms the transaction. */
    accepted: integer('accepted', {mode: 'boolean'}),
  },
  table => [
    check('suggestions_source', isEnumValue(table.source)),
    check('suggestions_confidence', sql`${table.confidence} between 0 and 1`),
  ],
);
