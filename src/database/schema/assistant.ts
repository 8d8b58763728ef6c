import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const assistantMessages = sqliteTable('assistant_messages', {
  id: integer('id').primaryKey({autoIncrement: true}),
  question: text('question').notNull(),
  /** The reply as it was shown, with the query that a follow-up builds on. */
  reply: text('reply', {mode: 'json'}).notNull(),
  createdAt: text('created_at').notNull(),
});
