UPDATE "memberships" SET "has_spoken" = true WHERE EXISTS (
  SELECT FROM "messages"
  WHERE "messages"."sender_id" = "memberships"."user_id"
    AND "messages"."conversation_id" = "memberships"."conversation_id");
--> statement-breakpoint
INSERT INTO "addressees" ("message_id", "conversation_id", "seq", "user_id", "is_alerted")
SELECT "reply"."id", "reply"."conversation_id", "reply"."seq", "original"."sender_id", false
FROM "messages" AS "reply" JOIN "messages" AS "original" ON "original"."id" = "reply"."reply_to_id"
WHERE "original"."sender_id" <> "reply"."sender_id";
