CREATE TABLE "party_news" (
	"party_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "party_news_party_id_kind_pk" PRIMARY KEY("party_id","kind")
);
--> statement-breakpoint
CREATE TABLE "addressees" (
	"message_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"is_alerted" boolean NOT NULL,
	CONSTRAINT "addressees_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"emoji" text NOT NULL,
	CONSTRAINT "reactions_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "guest_list_views" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"faces" uuid[] DEFAULT '{}' NOT NULL,
	"members" uuid[] DEFAULT '{}' NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "withdrawals" (
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "withdrawals_user_id_client_id_pk" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
DROP INDEX "users_words";--> statement-breakpoint
DROP INDEX "venues_words";--> statement-breakpoint
DROP INDEX "posts_newest";--> statement-breakpoint
DROP INDEX "posts_cell";--> statement-breakpoint
DROP INDEX "posts_venue";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "earlier" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "slow_mode_seconds" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "announcements_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "has_spoken" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "has_accepted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "card_kind" text;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "card_id" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "reaction_counts" jsonb;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "search_terms" text;--> statement-breakpoint
ALTER TABLE "banned_emails" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "path" text;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "about_user_id" uuid;--> statement-breakpoint
ALTER TABLE "delivery_markers" ADD COLUMN "writer_pid" integer;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "mark_keys" text[];--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "ban_secret_check" text;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "has_search_terms" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "ending" text;--> statement-breakpoint
ALTER TABLE "parties" ADD COLUMN "going_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "parties" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "parties" ADD COLUMN "listed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "queue" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "named" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "unnamed_later" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "blocker_username" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "blocker_display_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "friendships" ADD COLUMN "did_ask" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "friendships" ADD COLUMN "alert_when_out" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "friendships" ADD COLUMN "last_alert_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "friendships" ADD COLUMN "accepted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "author_marks" text[];--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_terms" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "findable_by_name" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "listed_as_going" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "strangers_may_message" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "notify_friends" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "activity_seen_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "search_terms" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "website" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "opening_hours" text;--> statement-breakpoint
ALTER TABLE "party_news" ADD CONSTRAINT "party_news_party_id_parties_id_fk" FOREIGN KEY ("party_id") REFERENCES "public"."parties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addressees" ADD CONSTRAINT "addressees_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addressees" ADD CONSTRAINT "addressees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_list_views" ADD CONSTRAINT "guest_list_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD CONSTRAINT "withdrawals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addressees_user" ON "addressees" USING btree ("user_id","conversation_id","seq");--> statement-breakpoint
CREATE INDEX "reactions_user" ON "reactions" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_about_user_id_users_id_fk" FOREIGN KEY ("about_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_from_hosts" ON "messages" USING btree ("conversation_id","seq") WHERE "messages"."sender_role" is not null or "messages"."is_notice";--> statement-breakpoint
CREATE INDEX "messages_by_member" ON "messages" USING btree ("sender_id","conversation_id","seq");--> statement-breakpoint
CREATE INDEX "messages_search" ON "messages" USING gin (array_to_tsvector(string_to_array((left(md5("conversation_id"::text), 6) || ("seq" / 2000)::text || '.') || replace("search_terms", ' ', ' ' || (left(md5("conversation_id"::text), 6) || ("seq" / 2000)::text || '.')), ' '))) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "messages_cards" ON "messages" USING btree ("card_id") WHERE "messages"."card_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_about" ON "notifications" USING btree ("about_user_id") WHERE "notifications"."about_user_id" is not null;--> statement-breakpoint
CREATE INDEX "likes_newest" ON "likes" USING btree ("post_id","created_at","user_id");--> statement-breakpoint
CREATE INDEX "posts_author" ON "posts" USING btree ("user_id","tagged_at","id") WHERE "posts"."status" = 'published';--> statement-breakpoint
CREATE INDEX "friendships_state" ON "friendships" USING btree ("user_id","state","created_at","other_id");--> statement-breakpoint
CREATE INDEX "friendships_bells" ON "friendships" USING btree ("other_id") WHERE "friendships"."alert_when_out";--> statement-breakpoint
CREATE INDEX "reports_author_marks" ON "reports" USING gin ("author_marks");--> statement-breakpoint
CREATE INDEX "users_terms" ON "users" USING gin (array_to_tsvector(string_to_array("search_terms", ' ')));--> statement-breakpoint
CREATE INDEX "venues_terms" ON "venues" USING gin (array_to_tsvector(string_to_array("search_terms", ' ')));--> statement-breakpoint
CREATE INDEX "posts_newest" ON "posts" USING btree ("tagged_at","id") WHERE "posts"."status" = 'published';--> statement-breakpoint
CREATE INDEX "posts_cell" ON "posts" USING btree ("cell","tagged_at","id") WHERE "posts"."status" = 'published';--> statement-breakpoint
CREATE INDEX "posts_venue" ON "posts" USING btree ("venue_id","tagged_at","id") WHERE "posts"."status" = 'published';--> statement-breakpoint
-- Reporting a person blocks them, which ends their friendship and their direct chat.
INSERT INTO "blocks" ("blocker_id", "blocked_id", "created_at")
SELECT "reporter_id", "target_id", "created_at" FROM "reports"
WHERE "target_kind" = 'user' AND "reporter_id" IS NOT NULL AND "author_id" IS NOT NULL
ON CONFLICT DO NOTHING;--> statement-breakpoint
DELETE FROM "friendships" WHERE ("user_id", "other_id") IN (
	SELECT "blocker_id", "blocked_id" FROM "blocks" UNION SELECT "blocked_id", "blocker_id" FROM "blocks"
);--> statement-breakpoint
WITH "ended" AS (
	UPDATE "conversations" SET "member_count" = 0 FROM "blocks"
	WHERE "first_user_id" = least("blocker_id", "blocked_id")
		AND "second_user_id" = greatest("blocker_id", "blocked_id")
	RETURNING "id"
)
UPDATE "memberships" SET "active" = false WHERE "conversation_id" IN (SELECT "id" FROM "ended");--> statement-breakpoint
UPDATE "memberships" SET "has_spoken" = true WHERE EXISTS (
  SELECT FROM "messages"
  WHERE "messages"."sender_id" = "memberships"."user_id"
    AND "messages"."conversation_id" = "memberships"."conversation_id");
--> statement-breakpoint
INSERT INTO "addressees" ("message_id", "conversation_id", "seq", "user_id", "is_alerted")
SELECT "reply"."id", "reply"."conversation_id", "reply"."seq", "original"."sender_id", false
FROM "messages" AS "reply" JOIN "messages" AS "original" ON "original"."id" = "reply"."reply_to_id"
WHERE "original"."sender_id" <> "reply"."sender_id";--> statement-breakpoint
UPDATE "orders" SET "admits" = greatest("orders"."admits", "offers"."capacity" * "orders"."quantity")
FROM "offers" WHERE "offers"."id" = "orders"."item_id" AND "offers"."capacity" IS NOT NULL;--> statement-breakpoint
UPDATE "orders" SET "ending" = "refunds"."reason"
FROM "payments" JOIN "refunds" ON "refunds"."payment_id" = "payments"."id"
WHERE "payments"."order_id" = "orders"."id" AND "refunds"."reason" IN ('party_cancelled', 'by_host', 'not_available');--> statement-breakpoint
UPDATE "parties" SET "listed_at" = "created_at" WHERE "status" = 'published';--> statement-breakpoint
UPDATE "blocks" SET "blocker_username" = "users"."username",
  "blocker_display_name" = coalesce("users"."display_name", '')
FROM "users" WHERE "users"."id" = "blocks"."blocker_id";
