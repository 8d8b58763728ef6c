import {sql} from 'drizzle-orm';
import {check, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {Box} from '../../utils/geometry';
import {isCalendarDate, isEnumValue} from './columns';

export interface FieldConfidence {
  field: 'merchant' | 'date' | 'total' | 'tax';
  conf: number;
  /** In pixels of the stored image. */
  box: Box;
}

export const receipts = sqliteTable(
  'receipts',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    /** Relative to the books' directory. */
    imagePath: text('image_path').notNull(),
    merchant: text('merchant').notNull(),
    date: text('date').notNull(),
    total: integer('total').notNull(),
    tax: integer('tax'),
    fieldConf: text('field_conf', {mode: 'json'}).$type<FieldConfidence[]>().notNull(),
    status: text('status', {enum: ['unmatched', 'matched']}).notNull(),
    /** Mirrors `transactions.receiptId`, which holds the foreign key. */
    transactionId: integer('transaction_id').unique(),
    createdAt: text('created_at').notNull(),
  },
  table => [
    check('receipts_date', isCalendarDate(table.date)),
    check('receipts_total', sql`${table.total} > 0`),
    check('receipts_status', isEnumValue(table.status)),
  ],
);
