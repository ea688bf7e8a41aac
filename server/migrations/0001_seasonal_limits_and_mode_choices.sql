ALTER TABLE "geofences" ADD COLUMN "settled_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "declined_geofence" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "modes" ADD COLUMN "other_season_setback" real;--> statement-breakpoint
ALTER TABLE "modes" ADD COLUMN "warm_on_return" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "modes" ADD COLUMN "pauses_geofence" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "deleted_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "number" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "limits" json DEFAULT '{"heating":{"minTarget":5,"maxTarget":30},"cooling":{"minTarget":5,"maxTarget":30}}'::json NOT NULL;--> statement-breakpoint
UPDATE "rooms" SET "limits" = ("limits"::jsonb || jsonb_build_object("homes"."system_mode", jsonb_build_object('minTarget', "min_target", 'maxTarget', "max_target")))::json
FROM "homes" WHERE "homes"."id" = "rooms"."home_id";--> statement-breakpoint
-- An unnamed room keeps its number, unless another room was given that as its name.
UPDATE "rooms" SET "number" = "position" + CASE WHEN "name" IS NULL AND EXISTS (
	SELECT FROM "rooms" "other" WHERE "other"."home_id" = "rooms"."home_id" AND lower("other"."name") = 'room ' || "rooms"."position"
) THEN 12 ELSE 0 END;
