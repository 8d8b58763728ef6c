CREATE TABLE `assistant_messages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`question` text NOT NULL,
	`reply` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `backup_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`last_backup_at` text,
	`first_change_at` text,
	`recorded_at` text
);
--> statement-breakpoint
CREATE TABLE `accounts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`opening_balance` integer DEFAULT 0 NOT NULL,
	`opening_date` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	CONSTRAINT "accounts_type" CHECK("accounts"."type" in ('bank', 'cash', 'card')),
	CONSTRAINT "accounts_opening_balance" CHECK(typeof("accounts"."opening_balance") = 'integer'),
	CONSTRAINT "accounts_opening_date" CHECK("accounts"."opening_date" is date("accounts"."opening_date"))
);
--> statement-breakpoint
CREATE TABLE `business` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`country` text NOT NULL,
	`fiscal_start_month` integer NOT NULL,
	`fiscal_start_day` integer DEFAULT 1 NOT NULL,
	`is_tax_registered` integer NOT NULL,
	`invoice_prefix` text NOT NULL,
	`next_invoice_no` integer NOT NULL,
	`remote_ai_enabled` integer DEFAULT false NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`tax_id` text DEFAULT '' NOT NULL,
	`registration_number` text DEFAULT '' NOT NULL,
	`payment_details` text DEFAULT '' NOT NULL,
	`logo_path` text,
	`lock_date` text,
	CONSTRAINT "business_single_row" CHECK("business"."id" = 1),
	CONSTRAINT "business_currency" CHECK(length("business"."currency") = 3),
	CONSTRAINT "business_fiscal_start_month" CHECK("business"."fiscal_start_month" between 1 and 12),
	CONSTRAINT "business_fiscal_start_day" CHECK("business"."fiscal_start_day" between 1 and 31),
	CONSTRAINT "business_next_invoice_no" CHECK("business"."next_invoice_no" >= 1),
	CONSTRAINT "business_lock_date" CHECK("business"."lock_date" is date("business"."lock_date"))
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`ledger_code` text NOT NULL,
	`key` text,
	`icon` text NOT NULL,
	`color` text NOT NULL,
	`default_tax_code_id` integer,
	FOREIGN KEY (`default_tax_code_id`) REFERENCES `tax_codes`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "categories_type" CHECK("categories"."type" in ('income', 'expense', 'transfer'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_key_unique` ON `categories` (`key`);--> statement-breakpoint
CREATE TABLE `reconciliations` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`account_id` integer NOT NULL,
	`date` text NOT NULL,
	`balance` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "reconciliations_date" CHECK("reconciliations"."date" is date("reconciliations"."date")),
	CONSTRAINT "reconciliations_balance" CHECK(typeof("reconciliations"."balance") = 'integer')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reconciliations_account_date` ON `reconciliations` (`account_id`,`date`);--> statement-breakpoint
CREATE TABLE `tax_codes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`code` text NOT NULL,
	`rate_permille` text NOT NULL,
	`kind` text NOT NULL,
	`category` text NOT NULL,
	`exemption_reason` text DEFAULT '' NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	CONSTRAINT "tax_codes_kind" CHECK("tax_codes"."kind" in ('sales', 'purchase', 'both')),
	CONSTRAINT "tax_codes_category" CHECK("tax_codes"."category" in ('S', 'Z', 'E', 'AE', 'O'))
);
--> statement-breakpoint
CREATE TABLE `import_batches` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`file_name` text NOT NULL,
	`format` text NOT NULL,
	`row_count` integer NOT NULL,
	`committed_at` text NOT NULL,
	`undone_at` text,
	CONSTRAINT "import_batches_format" CHECK("import_batches"."format" in ('csv', 'ofx', 'qif'))
);
--> statement-breakpoint
CREATE TABLE `import_layouts` (
	`id` integer PRIMARY KEY NOT NULL,
	`account_id` integer NOT NULL,
	`layout_key` text NOT NULL,
	`answers` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `import_layouts_key` ON `import_layouts` (`account_id`,`layout_key`);--> statement-breakpoint
CREATE TABLE `import_statements` (
	`id` integer PRIMARY KEY NOT NULL,
	`import_batch_id` integer NOT NULL,
	`account_id` integer NOT NULL,
	`account_label` text NOT NULL,
	`first_date` text NOT NULL,
	`last_date` text NOT NULL,
	`closing_balance` integer,
	`closing_date` text,
	`opening_change` text,
	FOREIGN KEY (`import_batch_id`) REFERENCES `import_batches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "import_statements_closing_date" CHECK("import_statements"."closing_date" is date("import_statements"."closing_date"))
);
--> statement-breakpoint
CREATE INDEX `import_statements_batch` ON `import_statements` (`import_batch_id`);--> statement-breakpoint
CREATE TABLE `matched_bank_lines` (
	`id` integer PRIMARY KEY NOT NULL,
	`transaction_id` integer NOT NULL,
	`import_batch_id` integer NOT NULL,
	`date` text NOT NULL,
	`norm_payee` text NOT NULL,
	FOREIGN KEY (`import_batch_id`) REFERENCES `import_batches`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `matched_bank_lines_transaction` ON `matched_bank_lines` (`transaction_id`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`country` text NOT NULL,
	`tax_id` text DEFAULT '' NOT NULL,
	`search_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoice_lines` (
	`id` integer PRIMARY KEY NOT NULL,
	`invoice_id` integer NOT NULL,
	`description` text NOT NULL,
	`qty` text NOT NULL,
	`unit_price` integer NOT NULL,
	`category_id` integer NOT NULL,
	`tax_code_id` integer,
	`line_net` integer NOT NULL,
	`line_tax` integer NOT NULL,
	`tax_name` text NOT NULL,
	`rate_permille` text NOT NULL,
	`tax_category` text NOT NULL,
	`exemption_reason` text NOT NULL,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`tax_code_id`) REFERENCES `tax_codes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `invoice_lines_invoice` ON `invoice_lines` (`invoice_id`);--> statement-breakpoint
CREATE TABLE `invoice_schedules` (
	`id` integer PRIMARY KEY NOT NULL,
	`frequency` text NOT NULL,
	`anchor_date` text NOT NULL,
	`end_date` text,
	`last_date` text,
	`is_active` integer NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "invoice_schedules_frequency" CHECK("invoice_schedules"."frequency" in ('weekly', 'monthly', 'quarterly', 'yearly'))
);
--> statement-breakpoint
CREATE TABLE `invoice_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`payment_term_days` integer NOT NULL,
	`reminder_subject` text NOT NULL,
	`reminder_body` text NOT NULL,
	`credit_note_prefix` text NOT NULL,
	`next_credit_note_no` integer NOT NULL,
	`quote_prefix` text NOT NULL,
	`next_quote_no` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text DEFAULT 'invoice' NOT NULL,
	`number` text,
	`customer_id` integer,
	`issue_date` text NOT NULL,
	`due_date` text NOT NULL,
	`status` text NOT NULL,
	`currency` text NOT NULL,
	`subtotal` integer NOT NULL,
	`tax_total` integer NOT NULL,
	`total` integer NOT NULL,
	`paid` integer DEFAULT 0 NOT NULL,
	`credited` integer DEFAULT 0 NOT NULL,
	`written_off` integer DEFAULT 0 NOT NULL,
	`origin_id` integer,
	`quote_outcome` text,
	`void_date` text,
	`pdf_path` text,
	`last_reminder_at` text,
	`search_text` text DEFAULT '' NOT NULL,
	`reference` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`cash_correction` text,
	`buyer` text,
	`seller` text,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`origin_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "invoices_kind" CHECK("invoices"."kind" in ('invoice', 'creditNote', 'quote', 'repeating')),
	CONSTRAINT "invoices_status_value" CHECK("invoices"."status" in ('draft', 'sent', 'overdue', 'partPaid', 'paid', 'void')),
	CONSTRAINT "invoices_quote_outcome" CHECK("invoices"."quote_outcome" in ('accepted', 'declined')),
	CONSTRAINT "invoices_issue_date" CHECK("invoices"."issue_date" is date("invoices"."issue_date")),
	CONSTRAINT "invoices_due_date" CHECK("invoices"."due_date" is date("invoices"."due_date")),
	CONSTRAINT "invoices_number_at_issue" CHECK(("invoices"."status" = 'draft') = ("invoices"."number" is null)),
	CONSTRAINT "invoices_total" CHECK(typeof("invoices"."total") = 'integer' and "invoices"."total" = "invoices"."subtotal" + "invoices"."tax_total")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoices_number_unique` ON `invoices` (`number`);--> statement-breakpoint
CREATE INDEX `invoices_status` ON `invoices` (`kind`,`status`,`due_date`);--> statement-breakpoint
CREATE INDEX `invoices_customer` ON `invoices` (`customer_id`);--> statement-breakpoint
CREATE INDEX `invoices_origin` ON `invoices` (`origin_id`) WHERE "invoices"."origin_id" is not null;--> statement-breakpoint
CREATE TABLE `used_numbers` (
	`id` integer PRIMARY KEY NOT NULL,
	`prefix` text NOT NULL,
	`last_no` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `used_numbers_prefix_unique` ON `used_numbers` (`prefix`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`invoice_id` integer NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`transaction_id` integer NOT NULL,
	`is_transaction_created` integer NOT NULL,
	`allocations` text NOT NULL,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`transaction_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "payments_date" CHECK("payments"."date" is date("payments"."date")),
	CONSTRAINT "payments_amount" CHECK(typeof("payments"."amount") = 'integer' and "payments"."amount" <> 0)
);
--> statement-breakpoint
CREATE INDEX `payments_invoice` ON `payments` (`invoice_id`,`date`,`amount`);--> statement-breakpoint
CREATE INDEX `payments_transaction` ON `payments` (`transaction_id`);--> statement-breakpoint
CREATE TABLE `write_offs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`invoice_id` integer NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`reason` text NOT NULL,
	`category_id` integer NOT NULL,
	`allocations` text NOT NULL,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "write_offs_date" CHECK("write_offs"."date" is date("write_offs"."date")),
	CONSTRAINT "write_offs_amount" CHECK(typeof("write_offs"."amount") = 'integer' and "write_offs"."amount" > 0),
	CONSTRAINT "write_offs_reason" CHECK("write_offs"."reason" in ('bankFee', 'badDebt'))
);
--> statement-breakpoint
CREATE INDEX `write_offs_invoice` ON `write_offs` (`invoice_id`);--> statement-breakpoint
CREATE TABLE `postings` (
	`id` integer PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`source_id` integer NOT NULL,
	`date` text NOT NULL,
	`basis` text NOT NULL,
	`ledger` text NOT NULL,
	`amount` integer NOT NULL,
	`account_id` integer,
	`category_id` integer,
	`tax_code_id` integer,
	`invoice_id` integer,
	CONSTRAINT "postings_amount" CHECK(typeof("postings"."amount") = 'integer')
);
--> statement-breakpoint
CREATE INDEX `postings_source` ON `postings` (`source_id`,`source`);--> statement-breakpoint
CREATE INDEX `postings_totals` ON `postings` (`ledger`,`date`,`basis`,`category_id`,`account_id`,`amount`);--> statement-breakpoint
CREATE TABLE `receipts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`image_path` text NOT NULL,
	`merchant` text NOT NULL,
	`date` text NOT NULL,
	`total` integer NOT NULL,
	`tax` integer,
	`field_conf` text NOT NULL,
	`status` text NOT NULL,
	`transaction_id` integer,
	`created_at` text NOT NULL,
	CONSTRAINT "receipts_date" CHECK("receipts"."date" is date("receipts"."date")),
	CONSTRAINT "receipts_total" CHECK("receipts"."total" > 0),
	CONSTRAINT "receipts_status" CHECK("receipts"."status" in ('unmatched', 'matched'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `receipts_transaction_id_unique` ON `receipts` (`transaction_id`);--> statement-breakpoint
CREATE TABLE `remote_answers` (
	`id` integer PRIMARY KEY NOT NULL,
	`payee` text NOT NULL,
	`category_id` integer,
	`confidence` real NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `remote_answers_payee_unique` ON `remote_answers` (`payee`);--> statement-breakpoint
CREATE TABLE `review_items` (
	`id` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`ref_id` integer NOT NULL,
	`related_id` integer,
	`created_at` text NOT NULL,
	`resolved_at` text,
	CONSTRAINT "review_items_kind" CHECK("review_items"."kind" in ('lowConfidence', 'duplicate', 'receiptMatch', 'overdue'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `review_items_open` ON `review_items` (`kind`,`ref_id`) WHERE "review_items"."resolved_at" is null;--> statement-breakpoint
CREATE TABLE `rules` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`priority` integer NOT NULL,
	`field` text NOT NULL,
	`op` text NOT NULL,
	`value` text NOT NULL,
	`category_id` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "rules_field" CHECK("rules"."field" in ('payee', 'note', 'amount')),
	CONSTRAINT "rules_op" CHECK("rules"."op" in ('contains', 'equals', 'startsWith', 'regex', 'moreThan', 'lessThan'))
);
--> statement-breakpoint
CREATE TABLE `split_lines` (
	`id` integer PRIMARY KEY NOT NULL,
	`transaction_id` integer NOT NULL,
	`amount` integer NOT NULL,
	`category_id` integer NOT NULL,
	`tax_code_id` integer,
	`tax_amount` integer NOT NULL,
	`is_tax_posted` integer NOT NULL,
	FOREIGN KEY (`transaction_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`tax_code_id`) REFERENCES `tax_codes`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "split_lines_amount" CHECK(typeof("split_lines"."amount") = 'integer' and "split_lines"."amount" <> 0)
);
--> statement-breakpoint
CREATE INDEX `split_lines_transaction` ON `split_lines` (`transaction_id`);--> statement-breakpoint
CREATE TABLE `suggestions` (
	`id` integer PRIMARY KEY NOT NULL,
	`transaction_id` integer NOT NULL,
	`category_id` integer NOT NULL,
	`source` text NOT NULL,
	`confidence` real NOT NULL,
	`influences` text NOT NULL,
	`alternatives` text NOT NULL,
	`accepted` integer,
	FOREIGN KEY (`transaction_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "suggestions_source" CHECK("suggestions"."source" in ('rule', 'history', 'similar', 'localAi', 'remoteAi')),
	CONSTRAINT "suggestions_confidence" CHECK("suggestions"."confidence" between 0 and 1)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `suggestions_transaction_id_unique` ON `suggestions` (`transaction_id`);--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`account_id` integer NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`direction` text NOT NULL,
	`payee` text NOT NULL,
	`display_payee` text NOT NULL,
	`norm_payee` text NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`category_id` integer,
	`tax_code_id` integer,
	`tax_amount` integer NOT NULL,
	`tax_source` text NOT NULL,
	`is_tax_posted` integer NOT NULL,
	`status` text NOT NULL,
	`import_batch_id` integer,
	`is_bank_line` integer NOT NULL,
	`fitid` text,
	`transfer_id` integer,
	`receipt_id` integer,
	`invoice_id` integer,
	`linked_amount` integer NOT NULL,
	`created_at` text NOT NULL,
	`edited_at` text,
	`confirmed_at` text,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`tax_code_id`) REFERENCES `tax_codes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`import_batch_id`) REFERENCES `import_batches`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`transfer_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`receipt_id`) REFERENCES `receipts`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "transactions_date_format" CHECK("transactions"."date" is date("transactions"."date")),
	CONSTRAINT "transactions_amount_range" CHECK(typeof("transactions"."amount") = 'integer' and "transactions"."amount" > 0),
	CONSTRAINT "transactions_tax_range" CHECK("transactions"."tax_amount" between 0 and "transactions"."amount"),
	CONSTRAINT "transactions_linked_range" CHECK("transactions"."linked_amount" between 0 and "transactions"."amount"),
	CONSTRAINT "transactions_direction" CHECK("transactions"."direction" in ('in', 'out')),
	CONSTRAINT "transactions_status" CHECK("transactions"."status" in ('uncategorised', 'suggested', 'confirmed')),
	CONSTRAINT "transactions_tax_source" CHECK("transactions"."tax_source" in ('default', 'user', 'receipt'))
);
--> statement-breakpoint
CREATE INDEX `transactions_date` ON `transactions` (`date`);--> statement-breakpoint
CREATE INDEX `transactions_amount` ON `transactions` (`amount`,`date`);--> statement-breakpoint
CREATE INDEX `transactions_unconfirmed` ON `transactions` (`norm_payee`,`direction`,`status`,`date`,`amount`,`linked_amount`) WHERE "transactions"."status" <> 'confirmed';--> statement-breakpoint
CREATE INDEX `transactions_history` ON `transactions` (`norm_payee`,`confirmed_at`,`category_id`) WHERE "transactions"."status" = 'confirmed';--> statement-breakpoint
CREATE INDEX `transactions_import_batch` ON `transactions` (`import_batch_id`);--> statement-breakpoint
CREATE INDEX `transactions_transfer` ON `transactions` (`transfer_id`) WHERE "transactions"."transfer_id" is not null;--> statement-breakpoint
CREATE INDEX `transactions_receipt` ON `transactions` (`receipt_id`) WHERE "transactions"."receipt_id" is not null;--> statement-breakpoint
CREATE INDEX `transactions_invoice` ON `transactions` (`invoice_id`) WHERE "transactions"."invoice_id" is not null;