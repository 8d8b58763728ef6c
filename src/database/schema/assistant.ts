import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const assistantMessages = sqliteTable('assistant_messages', {
  id: integer('id').primaryKey({autoIncrement: true}),
  question: text('question').notNull(),
  createdAt: text('created_at').notNull(),
});
