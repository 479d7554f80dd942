UPDATE "blocks" SET "blocker_username" = "users"."username",
  "blocker_display_name" = coalesce("users"."display_name", '')
FROM "users" WHERE "users"."id" = "blocks"."blocker_id";
