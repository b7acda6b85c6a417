ALTER TABLE "sync_pages" ADD COLUMN "records" integer;--> statement-breakpoint
ALTER TABLE "sync_pages" ADD COLUMN "ids" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_pages" ADD COLUMN "purge_from" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_pages" ADD COLUMN "after_seq" bigint;--> statement-breakpoint
ALTER TABLE "sync_pushes" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;