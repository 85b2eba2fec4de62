CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"install_id" uuid NOT NULL,
	"app_version" text NOT NULL,
	"platform" text NOT NULL,
	"name" text NOT NULL,
	"props" jsonb NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE INDEX "events_install_id_index" ON "events" USING btree ("install_id");--> statement-breakpoint
CREATE INDEX "events_received_at_index" ON "events" USING btree ("received_at");