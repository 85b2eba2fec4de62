CREATE TABLE `counterparties` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`name_jamo` text NOT NULL,
	`name_initials` text NOT NULL,
	`last_used_at` text NOT NULL,
	`use_count` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `counterparties_name_key_unique` ON `counterparties` (`name_key`);--> statement-breakpoint
CREATE INDEX `counterparties_last_used_at` ON `counterparties` (`last_used_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`install_id` text NOT NULL,
	`language` text DEFAULT 'system' NOT NULL,
	`last_backup_at` text,
	`changed_since_backup_at` text,
	`analytics_enabled` integer DEFAULT false NOT NULL,
	`analytics_queue` text DEFAULT '[]' NOT NULL,
	`analytics_sent` integer DEFAULT false NOT NULL,
	`analytics_erasures` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`supply_amount` integer NOT NULL,
	`vat_amount` integer NOT NULL,
	`total_amount` integer NOT NULL,
	`entered_basis` text NOT NULL,
	`counterparty_id` text,
	`memo` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`counterparty_id`) REFERENCES `counterparties`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `transactions_date` ON `transactions` (`date`);--> statement-breakpoint
CREATE INDEX `transactions_counterparty_date` ON `transactions` (`counterparty_id`,`date`);--> statement-breakpoint
CREATE TABLE `vat_periods` (
	`id` text PRIMARY KEY NOT NULL,
	`year` integer NOT NULL,
	`half` integer NOT NULL,
	`auto_sync` integer NOT NULL,
	`manual_sales_supply` text,
	`manual_purchase_supply` text,
	`preliminary_paid` integer DEFAULT 0 NOT NULL,
	`updated_at` text NOT NULL
);
