import {sql} from 'drizzle-orm';
import {check, integer, sqliteTable, text, uniqueIndex} from 'drizzle-orm/sqlite-core';
import {isCalendarDate, isEnumValue, isInteger} from './columns';

export const business = sqliteTable(
  'business',
  {
    id: integer('id').primaryKey(),
    name: text('name').notNull(),
    currency: text('currency').notNull(),
    country: text('country').notNull(),
    fiscalStartMonth: integer('fiscal_start_month').notNull(),
    fiscalStartDay: integer('fiscal_start_day').notNull().default(1),
    isTaxRegistered: integer('is_tax_registered', {mode: 'boolean'}).notNull(),
    invoicePrefix: text('invoice_prefix').notNull(),
    nextInvoiceNo: integer('next_invoice_no').notNull(),
    remoteAiEnabled: integer('remote_ai_enabled', {mode: 'boolean'}).notNull().default(false),
    address: text('address').notNull().default(''),
    email: text('email').notNull().default(''),
    phone: text('phone').notNull().default(''),
    taxId: text('tax_id').notNull().default(''),
    registrationNumber: text('registration_number').notNull().default(''),
    paymentDetails: text('payment_details').notNull().default(''),
    /** Relative to the books' directory. */
    logoPath: text('logo_path'),
    /** Nothing dated on or before this day can change. */
    lockDate: text('lock_date'),
  },
  table => [
    check('business_single_row', sql`${table.id} = 1`),
    check('business_currency', sql`length(${table.currency}) = 3`),
    check('business_fiscal_start_month', sql`${table.fiscalStartMonth} between 1 and 12`),
    check('business_fiscal_start_day', sql`${table.fiscalStartDay} between 1 and 31`),
    check('business_next_invoice_no', sql`${table.nextInvoiceNo} >= 1`),
    check('business_lock_date', isCalendarDate(table.lockDate)),
  ],
);

export const accounts = sqliteTable(
  'accounts',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    name: text('name').notNull(),
    type: text('type', {enum: ['bank', 'cash', 'card']}).notNull(),
    /** The balance at the start of `openingDate`; negative when money is owed. */
    openingBalance: integer('opening_balance').notNull().default(0),
    openingDate: text('opening_date').notNull(),
    archived: integer('archived', {mode: 'boolean'}).notNull().default(false),
  },
  table => [
    check('accounts_type', isEnumValue(table.type)),
    check('accounts_opening_balance', isInteger(table.openingBalance)),
    check('accounts_opening_date', isCalendarDate(table.openingDate)),
  ],
);

export const taxCodes = sqliteTable(
  'tax_codes',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    /** The name that users see, such as "VAT 20%". */
    code: text('code').notNull(),
    /** A decimal string with up to two decimals: "88.75" is 8.875%. */
    ratePermille: text('rate_permille').notNull(),
    kind: text('kind', {enum: ['sales', 'purchase', 'both']}).notNull(),
    /** The EN 16931 category: standard, zero-rated, exempt, reverse charge or outside the scope. */
    category: text('category', {enum: ['S', 'Z', 'E', 'AE', 'O']}).notNull(),
    exemptionReason: text('exemption_reason').notNull().default(''),
    archived: integer('archived', {mode: 'boolean'}).notNull().default(false),
  },
  table => [
    check('tax_codes_kind', isEnumValue(table.kind)),
    check('tax_codes_category', isEnumValue(table.category)),
  ],
);

export const categories = sqliteTable(
  'categories',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    name: text('name').notNull(),
    type: text('type', {enum: ['income', 'expense', 'transfer']}).notNull(),
    archived: integer('archived', {mode: 'boolean'}).notNull().default(false),
    ledgerCode: text('ledger_code').notNull(),
    /** Identifies a default category through renames; null for a user's own category. */
    key: text('key').unique(),
    icon: text('icon').notNull(),
    color: text('color').notNull(),
    defaultTaxCodeId: integer('default_tax_code_id').references(() => taxCodes.id),
  },
  table => [check('categories_type', isEnumValue(table.type))],
);

/** A statement's closing balance that the books agreed with when the user marked it. */
export const reconciliations = sqliteTable(
  'reconciliations',
  {
    id: integer('id').primaryKey({autoIncrement: true}),
    accountId: integer('account_id')
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    date: text('date').notNull(),
    /** The balance at the end of `date`; negative when money is owed. */
    balance: integer('balance').notNull(),
    createdAt: text('created_at').notNull(),
  },
  table => [
    uniqueIndex('reconciliations_account_date').on(table.accountId, table.date),
    check('reconciliations_date', isCalendarDate(table.date)),
    check('reconciliations_balance', isInteger(table.balance)),
  ],
);
