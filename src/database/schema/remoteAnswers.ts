import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {categories} from './business';

/** What the remote categoriser has answered, so that no payee is sent and paid for twice. */
export const remoteAnswers = sqliteTable('remote_answers', {
  id: integer('id').primaryKey(),
  /** The text that was sent, in lower case. */
  payee: text('payee').notNull().unique(),
  /** Null when the answer named no existing category. */
  categoryId: integer('category_id').references(() => categories.id, {onDelete: 'cascade'}),
  confidence: real('confidence').notNull(),
});
