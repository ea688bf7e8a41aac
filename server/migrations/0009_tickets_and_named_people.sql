CREATE TABLE "socket_tickets" (
	"ticket_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "recut_before" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "named_user_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "named_as" text;--> statement-breakpoint
ALTER TABLE "socket_tickets" ADD CONSTRAINT "socket_tickets_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_named_user_id_index" ON "notifications" USING btree ("named_user_id") WHERE "notifications"."named_user_id" is not null;--> statement-breakpoint
-- Stored notices name a person by address, or begin with the name of someone whom the home knows.
UPDATE "notifications" SET "named_user_id" = "users"."id",
	"named_as" = coalesce(substring("body" from '^(?:Access to .* for )?(.+) \([^ ]+@'), "users"."display_name")
FROM "users"
WHERE "type" IN ('household', 'installerChange', 'supportRequest')
	AND "users"."email" = substring("body" from '([^ (]+@[^ )]+)');--> statement-breakpoint
UPDATE "notifications" SET "named_user_id" = "known"."user_id", "named_as" = "known"."name"
FROM (
	SELECT "home_id", "user_id", "display_name" AS "name" FROM "memberships" JOIN "users" ON "users"."id" = "user_id"
	UNION SELECT "home_id", "named_user_id", unnest(ARRAY["named_as", "display_name"]) FROM "notifications" JOIN "users" ON "users"."id" = "named_user_id"
) AS "known"
WHERE "type" IN ('household', 'installerChange') AND "named_user_id" IS NULL
	AND "known"."home_id" = "notifications"."home_id" AND starts_with("body", "known"."name" || ' ');
