import {check, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {categories} from './business';
import {isEnumValue} from './columns';

export const rules = sqliteTable(
  'rules',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    /** The matching rule with the lowest priority number decides. */
    priority: integer('priority').notNull(),
    field: text('field', {enum: ['payee', 'note', 'amount']}).notNull(),
    op: text('op', {
      enum: ['contains', 'equals', 'startsWith', 'regex', 'moreThan', 'lessThan'],
    }).notNull(),
    /** Text, a pattern, or for the amount field a number of minor units. */
    value: text('value').notNull(),
    categoryId: integer('category_id')
      .notNull()
      .references(() => categories.id),
  },
  table => [
    check('rules_field', isEnumValue(table.field)),
    check('rules_op', isEnumValue(table.op)),
  ],
);
