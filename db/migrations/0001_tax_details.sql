CREATE TABLE `vat_returns` (
	`id` text PRIMARY KEY NOT NULL,
	`business_type` text NOT NULL,
	`claims_card_credit` integer NOT NULL,
	`claims_e_filing_credit` integer NOT NULL,
	`other_input_tax` integer NOT NULL,
	`other_credit` integer NOT NULL,
	`is_early_refund` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `counterparties` ADD `business_number` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `last_sale_evidence` text;--> statement-breakpoint
ALTER TABLE `transactions` ADD `evidence_type` text DEFAULT 'taxInvoice' NOT NULL;--> statement-breakpoint
ALTER TABLE `transactions` ADD `tax_category` text DEFAULT 'taxable' NOT NULL;--> statement-breakpoint
ALTER TABLE `transactions` ADD `is_fixed_asset` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `transactions` ADD `is_credit_note` integer DEFAULT false NOT NULL;