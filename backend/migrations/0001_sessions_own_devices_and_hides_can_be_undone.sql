ALTER TABLE "moderator_actions" ADD COLUMN "superseded_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "session_id" uuid;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "moderator_actions_hides" ON "moderator_actions" USING btree ("created_at","id") WHERE "moderator_actions"."action" = 'hide' and "moderator_actions"."superseded_at" is null;--> statement-breakpoint
CREATE INDEX "devices_session" ON "devices" USING btree ("session_id");