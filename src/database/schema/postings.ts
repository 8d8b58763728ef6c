import {check, index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {isInteger} from './columns';

/** The ledger. It is derived from the other tables, so it has no foreign keys and no backup. */
export const postings = sqliteTable(
  'postings',
  {
    id: integer('id').primaryKey(),
    /** The kind of record that produced this posting. One record's postings balance on each basis. */
    source: text('source', {
      enum: [
        'transaction',
        'openingBalance',
        'invoice',
        'void',
        'payment',
        'creditNote',
        'writeOff',
      ],
    }).notNull(),
    sourceId: integer('source_id').notNull(),
    date: text('date').notNull(),
    basis: text('basis', {enum: ['both', 'cash', 'accrual']}).notNull(),
    /** Uncategorised money is `income` or `expense` with no `categoryId`. */
    ledger: text('ledger', {
      enum: ['account', 'income', 'expense', 'transfer', 'receivables', 'tax', 'equity'],
    }).notNull(),
    /** Debits are positive and credits negative. */
    amount: integer('amount').notNull(),
    /** Set on every posting of a transaction or an opening balance. */
    accountId: integer('account_id'),
    /** On a `tax` posting, the category of the taxed amount. */
    categoryId: integer('category_id'),
    taxCodeId: integer('tax_code_id'),
    /** Set on every posting of an invoice, a void, a payment, a credit note or a write-off. */
    invoiceId: integer('invoice_id'),
  },
  table => [
    index('postings_source').on(table.sourceId, table.source),
    index('postings_totals').on(
      table.ledger,
      table.date,
      table.basis,
      table.categoryId,
      table.accountId,
      table.amount,
    ),
    check('postings_amount', isInteger(table.amount)),
  ],
);
