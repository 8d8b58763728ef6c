import {check, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {isEnumValue} from './columns';

export const importBatches = sqliteTable(
  'import_batches',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    fileName: text('file_name').notNull(),
    format: text('format', {enum: ['csv', 'ofx', 'qif']}).notNull(),
    rowCount: integer('row_count').notNull(),
    committedAt: text('committed_at').notNull(),
    undoneAt: text('undone_at'),
  },
  table => [check('import_batches_format', isEnumValue(table.format))],
);
