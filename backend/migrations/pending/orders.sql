UPDATE "orders" SET "admits" = greatest("orders"."admits", "offers"."capacity" * "orders"."quantity")
FROM "offers" WHERE "offers"."id" = "orders"."item_id" AND "offers"."capacity" IS NOT NULL;--> statement-breakpoint
UPDATE "orders" SET "ending" = "refunds"."reason"
FROM "payments" JOIN "refunds" ON "refunds"."payment_id" = "payments"."id"
WHERE "payments"."order_id" = "orders"."id" AND "refunds"."reason" IN ('party_cancelled', 'by_host', 'not_available');
