CREATE TABLE "withdrawn_posts" (
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "withdrawn_posts_user_id_client_id_pk" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
DROP INDEX "posts_newest";--> statement-breakpoint
DROP INDEX "posts_cell";--> statement-breakpoint
DROP INDEX "posts_venue";--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "queue" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "named" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "unnamed_later" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_terms" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "findable_by_name" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "listed_as_going" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "strangers_may_message" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "notify_friends" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "search_terms" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "website" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "opening_hours" text;--> statement-breakpoint
ALTER TABLE "withdrawn_posts" ADD CONSTRAINT "withdrawn_posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "likes_newest" ON "likes" USING btree ("post_id","created_at","user_id");--> statement-breakpoint
CREATE INDEX "posts_author" ON "posts" USING btree ("user_id","tagged_at","id") WHERE "posts"."status" = 'published';--> statement-breakpoint
CREATE INDEX "posts_newest" ON "posts" USING btree ("tagged_at","id") WHERE "posts"."status" = 'published';--> statement-breakpoint
CREATE INDEX "posts_cell" ON "posts" USING btree ("cell","tagged_at","id") WHERE "posts"."status" = 'published';--> statement-breakpoint
CREATE INDEX "posts_venue" ON "posts" USING btree ("venue_id","tagged_at","id") WHERE "posts"."status" = 'published';
