import {sql} from 'drizzle-orm';
import {check, integer, sqliteTable, text, uniqueIndex} from 'drizzle-orm/sqlite-core';
import {isEnumValue} from './columns';

export const reviewItems = sqliteTable(
  'review_items',
  {
    id: integer('id').primaryKey(),
    kind: text('kind', {enum: ['lowConfidence', 'duplicate', 'receiptMatch', 'overdue']}).notNull(),
    /** The id of a transaction (lowConfidence, duplicate), a receipt or an invoice. */
    refId: integer('ref_id').notNull(),
    /** For a duplicate, the id of the transaction that `refId` resembles. */
    relatedId: integer('related_id'),
    createdAt: text('created_at').notNull(),
    resolvedAt: text('resolved_at'),
  },
  table => [
    uniqueIndex('review_items_open')
      .on(table.kind, table.refId)
      .where(sql`${table.resolvedAt} is null`),
    check('review_items_kind', isEnumValue(table.kind)),
  ],
);
