import {check, index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {categories, taxCodes} from './business';
import {isEnumValue} from './columns';

export const customers = sqliteTable('customers', {
  id: integer('id').primaryKey({autoIncrement: true}),
  name: text('name').notNull(),
  email: text('email').notNull().default(''),
  address: text('address').notNull().default(''),
  country: text('country').notNull(),
  taxId: text('tax_id').notNull().default(''),
});

export const invoices = sqliteTable(
  'invoices',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    /** Assigned at issue. */
    number: text('number').unique(),
    customerId: integer('customer_id').references(() => customers.id),
    issueDate: text('issue_date').notNull(),
    dueDate: text('due_date').notNull(),
    status: text('status', {
      enum: ['draft', 'sent', 'overdue', 'partPaid', 'paid', 'void'],
    }).notNull(),
    currency: text('currency').notNull(),
    subtotal: integer('subtotal').notNull(),
    taxTotal: integer('tax_total').notNull(),
    total: integer('total').notNull(),
    paid: integer('paid').notNull().default(0),
    lastReminderAt: text('last_reminder_at'),
  },
  table => [
    index('invoices_status').on(table.status, table.dueDate),
    index('invoices_customer').on(table.customerId),
    check('invoices_status_value', isEnumValue(table.status)),
  ],
);

export const invoiceLines = sqliteTable(
  'invoice_lines',
  {
    id: integer('id').primaryKey(),
    invoiceId: integer('invoice_id')
      .notNull()
      .references(() => invoices.id, {onDelete: 'cascade'}),
    description: text('description').notNull(),
    /** A decimal string. */
    qty: text('qty').notNull(),
    unitPrice: integer('unit_price').notNull(),
    categoryId: integer('category_id')
      .notNull()
      .references(() => categories.id),
    taxCodeId: integer('tax_code_id').references(() => taxCodes.id),
    lineNet: integer('line_net').notNull(),
    lineTax: integer('line_tax').notNull(),
  },
  table => [index('invoice_lines_invoice').on(table.invoiceId)],
);
