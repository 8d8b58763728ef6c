import {check, index, integer, sqliteTable, text, uniqueIndex} from 'drizzle-orm/sqlite-core';
import {accounts} from './business';
import {isCalendarDate, isEnumValue} from './columns';

export const importBatches = sqliteTable(
  'import_batches',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    fileName: text('file_name').notNull(),
    format: text('format', {enum: ['csv', 'ofx', 'qif']}).notNull(),
    /** The number of transactions that the import added. */
    rowCount: integer('row_count').notNull(),
    committedAt: text('committed_at').notNull(),
    undoneAt: text('undone_at'),
  },
  table => [check('import_batches_format', isEnumValue(table.format))],
);

/** What one import held for one account. */
export const importStatements = sqliteTable(
  'import_statements',
  {
    id: integer('id').primaryKey(),
    importBatchId: integer('import_batch_id')
      .notNull()
      .references(() => importBatches.id),
    accountId: integer('account_id')
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    /** The account's name or number in the file; empty when it has none. */
    accountLabel: text('account_label').notNull(),
    firstDate: text('first_date').notNull(),
    lastDate: text('last_date').notNull(),
    /** The bank's balance at the end of `closingDate`, where the file states it. */
    closingBalance: integer('closing_balance'),
    closingDate: text('closing_date'),
    /** Set when the import replaced the account's opening balance, so that undo can restore it. */
    openingChange: text('opening_change', {mode: 'json'}).$type<
      Record<'before' | 'after', {openingBalance: number; openingDate: string}>
    >(),
  },
  table => [
    index('import_statements_batch').on(table.importBatchId),
    check('import_statements_closing_date', isCalendarDate(table.closingDate)),
  ],
);

/** The bank line that an import matched to a typed transaction, which keeps its own date and text. */
export const matchedBankLines = sqliteTable(
  'matched_bank_lines',
  {
    id: integer('id').primaryKey(),
    /** No foreign key: undoing a deletion restores the transaction under the same id. */
    transactionId: integer('transaction_id').notNull(),
    importBatchId: integer('import_batch_id')
      .notNull()
      .references(() => importBatches.id),
    date: text('date').notNull(),
    normPayee: text('norm_payee').notNull(),
  },
  table => [index('matched_bank_lines_transaction').on(table.transactionId)],
);

/** The user's answers about one file layout of one account. */
export const importLayouts = sqliteTable(
  'import_layouts',
  {
    id: integer('id').primaryKey(),
    accountId: integer('account_id')
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    layoutKey: text('layout_key').notNull(),
    answers: text('answers', {mode: 'json'}).$type<object>().notNull(),
  },
  table => [uniqueIndex('import_layouts_key').on(table.accountId, table.layoutKey)],
);
