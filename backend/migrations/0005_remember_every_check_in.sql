ALTER TABLE "orders" ADD COLUMN "check_in_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" DROP COLUMN "last_check_in_id";