CREATE TABLE "cost_settings" (
	"home_id" uuid NOT NULL,
	"season" text NOT NULL,
	"meter" text,
	"kwh_per_m3" double precision DEFAULT 10.5 NOT NULL,
	"yearly_kwh" double precision,
	"tariff" json,
	CONSTRAINT "cost_settings_home_id_season_pk" PRIMARY KEY("home_id","season")
);
--> statement-breakpoint
CREATE TABLE "meter_readings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"meter" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"value" double precision NOT NULL,
	"new_meter" boolean NOT NULL,
	CONSTRAINT "meter_readings_homeId_meter_at_unique" UNIQUE("home_id","meter","at")
);
--> statement-breakpoint
CREATE TABLE "month_summaries" (
	"home_id" uuid PRIMARY KEY NOT NULL,
	"month" date NOT NULL
);
--> statement-breakpoint
-- The server makes days again from their readings, with hours. Those whose readings are gone are converted.
CREATE TABLE "days_without_readings" AS
SELECT "room_days".* FROM "rooms"
CROSS JOIN LATERAL (SELECT min("at") AS "at" FROM "readings" WHERE "room_id" = "rooms"."id") AS "first"
JOIN "room_days" ON "room_id" = "rooms"."id"
	AND "date" < coalesce(("first"."at" AT TIME ZONE 'UTC' + interval '12 hours')::date, 'infinity');--> statement-breakpoint
TRUNCATE "room_days";--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "season" text NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "hours" "bytea" NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "heating_minutes" smallint NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "cooling_minutes" smallint NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "recorded_minutes" smallint NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "unknown_minutes" smallint NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "estimated_minutes" smallint NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "comfort_minutes" smallint NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "on_target_minutes" smallint NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "damp_minutes" smallint NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "absent_minutes" smallint NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "airings" json NOT NULL;--> statement-breakpoint
ALTER TABLE "room_days" ADD COLUMN "holds" json NOT NULL;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "area_m2" real;--> statement-breakpoint
ALTER TABLE "cost_settings" ADD CONSTRAINT "cost_settings_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "month_summaries" ADD CONSTRAINT "month_summaries_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "cost_settings" ("home_id", "season", "yearly_kwh", "tariff")
SELECT "home_id", "season", ("energy_use"->>'yearlyKwh')::float8, json_build_object(
	'currency', "energy_use"->'currency',
	'prices', json_build_array(json_build_object(
		'from', ("homes"."created_at" AT TIME ZONE 'UTC')::date, 'pricePerKwh', "energy_use"->'pricePerKwh')))
FROM "energy_uses" JOIN "homes" ON "homes"."id" = "home_id";
--> statement-breakpoint
-- An hour's target leaves out window pauses.
UPDATE "hourly_readings" AS "hour" SET "target" = (
	SELECT avg("target") FROM "readings"
	WHERE "room_id" = "hour"."room_id" AND "at" >= "hour"."at" AND "at" < "hour"."at" + interval '1 hour' AND "reason" <> 'window')
FROM "readings" AS "paused"
WHERE "paused"."reason" = 'window' AND "hour"."room_id" = "paused"."room_id"
	AND "hour"."at" <= "paused"."at" AND "hour"."at" > "paused"."at" - interval '1 hour';
