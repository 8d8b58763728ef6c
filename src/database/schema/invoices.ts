import {sql} from 'drizzle-orm';
import {AnySQLiteColumn, check, index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {categories, taxCodes} from './business';
import {isCalendarDate, isEnumValue, isInteger} from './columns';

/** A party's details as they were when a document was issued. */
export interface Party {
  name: string;
  email: string;
  address: string;
  country: string;
  taxId: string;
}

export interface Seller extends Party {
  phone: string;
  registrationNumber: string;
  paymentDetails: string;
  /** Relative to the books' directory. */
  logoPath: string | null;
}

/** The part of an amount that belongs to one category and tax code. */
export interface Allocation {
  categoryId: number;
  taxCodeId: number | null;
  net: number;
  tax: number;
}

export const customers = sqliteTable('customers', {
  id: integer('id').primaryKey({autoIncrement: true}),
  name: text('name').notNull(),
  email: text('email').notNull().default(''),
  address: text('address').notNull().default(''),
  country: text('country').notNull(),
  taxId: text('tax_id').notNull().default(''),
  /** The name and email without case and accents. */
  searchText: text('search_text').notNull().default(''),
});

/** Sales documents of every `kind`. Their amounts are positive, also on a credit note. */
export const invoices = sqliteTable(
  'invoices',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    /** `repeating` is the template of a repeating invoice, and is never issued. */
    kind: text('kind', {enum: ['invoice', 'creditNote', 'quote', 'repeating']})
      .notNull()
      .default('invoice'),
    /** Assigned at issue. */
    number: text('number').unique(),
    customerId: integer('customer_id').references(() => customers.id),
    /** On a template, the date of its next invoice. */
    issueDate: text('issue_date').notNull(),
    /** On a quote, the last day on which it is valid. */
    dueDate: text('due_date').notNull(),
    /** An issued quote or credit note is `sent`. An invoice with nothing outstanding is `paid`. */
    status: text('status', {
      enum: ['draft', 'sent', 'overdue', 'partPaid', 'paid', 'void'],
    }).notNull(),
    currency: text('currency').notNull(),
    subtotal: integer('subtotal').notNull(),
    taxTotal: integer('tax_total').notNull(),
    total: integer('total').notNull(),
    /** Payments less refunds. */
    paid: integer('paid').notNull().default(0),
    credited: integer('credited').notNull().default(0),
    writtenOff: integer('written_off').notNull().default(0),
    /** A credit note's invoice, or the quote or template that an invoice was made from. */
    originId: integer('origin_id').references((): AnySQLiteColumn => invoices.id, {
      onDelete: 'set null',
    }),
    quoteOutcome: text('quote_outcome', {enum: ['accepted', 'declined']}),
    voidDate: text('void_date'),
    /** The FileStore path of the latest PDF. It is in the cache, which the system may clear. */
    pdfPath: text('pdf_path'),
    lastReminderAt: text('last_reminder_at'),
    /** The number, reference and line descriptions without case and accents. */
    searchText: text('search_text').notNull().default(''),
    /** The customer's own reference, such as a purchase order number. */
    reference: text('reference').notNull().default(''),
    notes: text('notes').notNull().default(''),
    /** On a credit note, its cash-basis correction; see `calculateCashCorrection`. */
    cashCorrection: text('cash_correction', {mode: 'json'}).$type<Allocation[]>(),
    /** Set at issue. */
    buyer: text('buyer', {mode: 'json'}).$type<Party>(),
    seller: text('seller', {mode: 'json'}).$type<Seller>(),
  },
  table => [
    index('invoices_status').on(table.kind, table.status, table.dueDate),
    index('invoices_customer').on(table.customerId),
    index('invoices_origin')
      .on(table.originId)
      .where(sql`${table.originId} is not null`),
    check('invoices_kind', isEnumValue(table.kind)),
    check('invoices_status_value', isEnumValue(table.status)),
    check('invoices_quote_outcome', isEnumValue(table.quoteOutcome)),
    check('invoices_issue_date', isCalendarDate(table.issueDate)),
    check('invoices_due_date', isCalendarDate(table.dueDate)),
    check('invoices_number_at_issue', sql`(${table.status} = 'draft') = (${table.number} is null)`),
    check(
      'invoices_total',
      sql`${isInteger(table.total)} and ${table.total} = ${table.subtotal} + ${table.taxTotal}`,
    ),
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
    /** Negative for a discount. */
    unitPrice: integer('unit_price').notNull(),
    categoryId: integer('category_id')
      .notNull()
      .references(() => categories.id),
    taxCodeId: integer('tax_code_id').references(() => taxCodes.id),
    lineNet: integer('line_net').notNull(),
    lineTax: integer('line_tax').notNull(),
    // The remaining columns copy the tax code, so that editing it never changes an issued line.
    taxName: text('tax_name').notNull(),
    ratePermille: text('rate_permille').notNull(),
    taxCategory: text('tax_category', {enum: ['S', 'Z', 'E', 'AE', 'O']}).notNull(),
    exemptionReason: text('exemption_reason').notNull(),
  },
  table => [index('invoice_lines_invoice').on(table.invoiceId)],
);

/** When a template creates drafts. `id` is the template's. */
export const invoiceSchedules = sqliteTable(
  'invoice_schedules',
  {
    id: integer('id')
      .primaryKey()
      .references(() => invoices.id, {onDelete: 'cascade'}),
    frequency: text('frequency', {enum: ['weekly', 'monthly', 'quarterly', 'yearly']}).notNull(),
    /** Occurrences are counted from this date, so that the 31st returns after a shorter month. */
    anchorDate: text('anchor_date').notNull(),
    endDate: text('end_date'),
    /** The date of the latest draft that was created. */
    lastDate: text('last_date'),
    isActive: integer('is_active', {mode: 'boolean'}).notNull(),
  },
  table => [check('invoice_schedules_frequency', isEnumValue(table.frequency))],
);

/** The highest sequence number that was issued with each prefix. It only ever rises. */
export const usedNumbers = sqliteTable('used_numbers', {
  id: integer('id').primaryKey(),
  prefix: text('prefix').notNull().unique(),
  lastNo: integer('last_no').notNull(),
});

/** At most one row; the defaults apply until it exists. */
export const invoiceSettings = sqliteTable('invoice_settings', {
  id: integer('id').primaryKey(),
  paymentTermDays: integer('payment_term_days').notNull(),
  reminderSubject: text('reminder_subject').notNull(),
  reminderBody: text('reminder_body').notNull(),
  creditNotePrefix: text('credit_note_prefix').notNull(),
  nextCreditNoteNo: integer('next_credit_note_no').notNull(),
  quotePrefix: text('quote_prefix').notNull(),
  nextQuoteNo: integer('next_quote_no').notNull(),
});
