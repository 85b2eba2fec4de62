CREATE TABLE `import_keys` (
	`key` text PRIMARY KEY NOT NULL,
	`transaction_id` text NOT NULL,
	FOREIGN KEY (`transaction_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `import_keys_transaction` ON `import_keys` (`transaction_id`);--> statement-breakpoint
CREATE TABLE `undo_chunks` (
	`id` integer PRIMARY KEY NOT NULL,
	`operation` text NOT NULL,
	`content` text NOT NULL
);
