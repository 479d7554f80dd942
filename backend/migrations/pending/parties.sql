UPDATE "parties" SET "listed_at" = "created_at" WHERE "status" = 'published';
