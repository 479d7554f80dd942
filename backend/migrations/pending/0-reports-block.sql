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
UPDATE "memberships" SET "active" = false WHERE "conversation_id" IN (SELECT "id" FROM "ended");
