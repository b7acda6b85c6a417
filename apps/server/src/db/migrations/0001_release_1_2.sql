CREATE TABLE "import_pieces" (
	"charge_id" uuid NOT NULL,
	"key" text NOT NULL,
	"result" json NOT NULL,
	CONSTRAINT "import_pieces_charge_id_key_pk" PRIMARY KEY("charge_id","key")
);
--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "chosen_pages" json;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "unread_pages" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "earned" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "figures" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_pages" ADD COLUMN "records" integer;--> statement-breakpoint
ALTER TABLE "sync_pages" ADD COLUMN "ids" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_pages" ADD COLUMN "purge_from" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_pages" ADD COLUMN "media" text[];--> statement-breakpoint
ALTER TABLE "sync_pages" ADD COLUMN "after_seq" bigint;--> statement-breakpoint
ALTER TABLE "sync_pushes" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "import_pieces" ADD CONSTRAINT "import_pieces_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE cascade ON UPDATE no action;