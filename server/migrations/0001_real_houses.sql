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
) THEN 12 ELSE 0 END;--> statement-breakpoint
ALTER TABLE "rooms" ALTER COLUMN "number" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "rooms" DROP COLUMN "min_target";--> statement-breakpoint
ALTER TABLE "rooms" DROP COLUMN "max_target";--> statement-breakpoint
ALTER TABLE "readings" ALTER COLUMN "active_seconds" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "station_outdated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "boiler" text;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "outdoor_temp" real;--> statement-breakpoint
ALTER TABLE "hourly_readings" ADD COLUMN "unknown_count" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "hourly_readings" ADD COLUMN "measured_count" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "readings" ADD COLUMN "sun" real;--> statement-breakpoint
ALTER TABLE "readings" ADD COLUMN "open_seconds" real;--> statement-breakpoint
ALTER TABLE "readings" ADD COLUMN "estimated" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "target_made_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "station_plans" ADD COLUMN "protocol" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "protocol" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "log_since" timestamp with time zone;--> statement-breakpoint
CREATE TABLE "first_answers" (
	"request_hash" text PRIMARY KEY NOT NULL,
	"sealed" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "mail_outbox_next_attempt_at_index";--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "home_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "station_connected" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "faults" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD COLUMN "fault_key" text;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD COLUMN "urgent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD COLUMN "held" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "vitals" json;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "trust" json;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "unmailed_types" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
CREATE INDEX "mail_outbox_urgent_next_attempt_at_index" ON "mail_outbox" USING btree ("urgent" DESC NULLS FIRST,"next_attempt_at");--> statement-breakpoint
CREATE INDEX "mail_outbox_home_id_index" ON "mail_outbox" USING btree ("home_id");--> statement-breakpoint
UPDATE "mail_outbox" SET
	"urgent" = "mail" ->> 'text' LIKE 'Risk of frost in %',
	"fault_key" = CASE WHEN "mail" ->> 'text' LIKE 'Base station offline%' THEN 'stationOffline/house/' END;--> statement-breakpoint
UPDATE "rooms" SET "vitals" = json_build_object(
	'systemMode', "homes"."system_mode",
	'frost', "watch" -> 'heating' -> 'frost',
	'response', json_build_object('stall', NULL, 'slowest', 7200000, 'failure',
		CASE WHEN "watch" -> 'heating' ->> 'notWarming' = 'true' THEN json_build_object(
			'missed', coalesce(("live" ->> 'target')::numeric, 0) * 100,
			'strainedAt', coalesce(("watch" -> 'heating' -> 'stall' ->> 'seenAt')::numeric, 0),
			'climb', NULL
		) END)
) FROM "homes" WHERE "homes"."id" = "rooms"."home_id" AND "watch" -> 'heating' IS NOT NULL;--> statement-breakpoint
UPDATE "homes" SET "faults" = "told"."episodes" FROM (
	SELECT "home_id", json_agg(json_build_object(
		'kind', "kind", 'roomId', "room_id", 'device', NULL, 'tellAt', NULL, 'goneSince', NULL, 'cause', NULL,
		'since', floor(extract(epoch FROM coalesce("stations"."last_seen", "homes"."created_at")) * 1000)
	)) AS "episodes"
	FROM (
		SELECT "home_id", "id" AS "room_id", "kind" FROM "rooms", LATERAL (VALUES
			('frost', "watch" -> 'heating' ->> 'frost'),
			('notWarming', "watch" -> 'heating' ->> 'notWarming'),
			('sensorLost', "live" ->> 'sensorLost'),
			('lowBattery', "live" ->> 'batteryLow')
		) AS "flags" ("kind", "is_set") WHERE "is_set" = 'true'
		UNION ALL SELECT "id", NULL, 'stationOffline' FROM "homes" WHERE NOT "station_online"
	) AS "found"
	JOIN "homes" ON "homes"."id" = "found"."home_id"
	JOIN "stations" ON "stations"."serial" = "homes"."station_serial"
	GROUP BY "home_id"
) AS "told" WHERE "told"."home_id" = "homes"."id";--> statement-breakpoint
CREATE TABLE "room_models" (
	"room_id" uuid NOT NULL,
	"system_mode" text NOT NULL,
	"model" json NOT NULL,
	CONSTRAINT "room_models_room_id_system_mode_pk" PRIMARY KEY("room_id","system_mode")
);
--> statement-breakpoint
ALTER TABLE "room_models" ADD CONSTRAINT "room_models_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE TABLE "devices" (
	"home_id" uuid NOT NULL,
	"id" text NOT NULL,
	"found" json NOT NULL,
	"in_network" boolean NOT NULL,
	"label" text,
	"channel_id" uuid,
	"role" text,
	"offset" real NOT NULL,
	"normally_open" boolean NOT NULL,
	"dial_only" boolean,
	CONSTRAINT "devices_home_id_id_pk" PRIMARY KEY("home_id","id")
);
--> statement-breakpoint
CREATE TABLE "networks" (
	"serial" text PRIMARY KEY NOT NULL,
	"found" json NOT NULL,
	"statuses" json NOT NULL,
	"pairing_until" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "network_requests" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "emitter" text;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "humidity_limit" integer DEFAULT 75 NOT NULL;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "child_lock" boolean;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "networks" ADD CONSTRAINT "networks_serial_stations_serial_fk" FOREIGN KEY ("serial") REFERENCES "public"."stations"("serial") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_channel_id_index" ON "devices" USING btree ("channel_id");--> statement-breakpoint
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
	AND "hour"."at" <= "paused"."at" AND "hour"."at" > "paused"."at" - interval '1 hour';--> statement-breakpoint
DROP TABLE "energy_uses" CASCADE;--> statement-breakpoint
ALTER TABLE "room_days" DROP COLUMN "summary";--> statement-breakpoint
-- Such a day's running time goes to the hours in which the room was not past its target, and its
-- comfort is the most that it asked for outside a hold.
WITH "hour" AS (
	SELECT "room_id", "date", "hour", "sign", "indoor", "outdoor", "target",
		("summary"->>(("summary"->>'season') || 'Minutes'))::float8 / 60 AS "ran",
		CASE WHEN "sign" * ("target" - "indoor") > 0.5 THEN 2 WHEN "sign" * ("target" - "indoor") > -0.3 THEN 1 ELSE 0.01 END AS "need",
		CASE WHEN ("summary"->>'comfortMinutes')::int > 0 AND NOT EXISTS (
			SELECT FROM json_array_elements("summary"->'holds') AS "hold"
			WHERE ("hold"->>'start')::int < 60 * "hour" + 60 AND ("hold"->>'end')::int > 60 * "hour"
		) THEN "sign" * "target" END AS "asked"
	FROM "days_without_readings", generate_series(0, 23) AS "hour", LATERAL (SELECT
		CASE "summary"->>'season' WHEN 'heating' THEN 1 ELSE -1 END AS "sign",
		("summary"->'indoor'->>"hour")::float8 AS "indoor",
		("summary"->'outdoor'->>"hour")::float8 AS "outdoor",
		("summary"->'target'->>"hour")::float8 AS "target") AS "measured"
), "scaled" AS (
	SELECT "room_id", "date", "hour", ARRAY[
		100 * "indoor", 100 * "outdoor", NULL, 100 * "target", 100 * "sign" * max("asked") OVER "day",
		10000 * "sign" * least(3, "ran" * "need" / sum("need") OVER "day")
	] AS "measures"
	FROM "hour" WINDOW "day" AS (PARTITION BY "room_id", "date")
), "packed" AS (
	SELECT "room_id", "date",
		string_agg(int2send(coalesce("value", -32768)::smallint), '' ORDER BY "measure", "hour") AS "hours"
	FROM "scaled", unnest("measures") WITH ORDINALITY AS "one"("value", "measure")
	GROUP BY "room_id", "date"
)
INSERT INTO "room_days" ("room_id", "date", "hours", "season", "heating_minutes", "cooling_minutes", "recorded_minutes",
	"comfort_minutes", "on_target_minutes", "damp_minutes", "absent_minutes", "airings", "holds", "unknown_minutes", "estimated_minutes")
SELECT "room_id", "date", "hours", "old".*, 0, "heatingMinutes" + "coolingMinutes"
FROM "packed" JOIN "days_without_readings" USING ("room_id", "date"), json_to_record("summary") AS "old"(
	"season" text, "heatingMinutes" int, "coolingMinutes" int, "recordedMinutes" int, "comfortMinutes" int,
	"onTargetMinutes" int, "dampMinutes" int, "absentMinutes" int, "airings" json, "holds" json);--> statement-breakpoint
DROP TABLE "days_without_readings";--> statement-breakpoint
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
	AND "known"."home_id" = "notifications"."home_id" AND starts_with("body", "known"."name" || ' ');--> statement-breakpoint
DROP TABLE "thermal_models" CASCADE;--> statement-breakpoint
ALTER TABLE "weather_cache" DROP COLUMN "refit_at";--> statement-breakpoint
ALTER TABLE "voice_codes" ADD COLUMN "keeps_other_links" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "voice_links" ADD COLUMN "agent_user_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
-- Assistants know these links by the user's id. Each user's newest link keeps it.
UPDATE "voice_links" SET "agent_user_id" = "user_id" WHERE "id" IN (
  SELECT DISTINCT ON ("user_id") "id" FROM "voice_links" ORDER BY "user_id", "linked_at" DESC
);
