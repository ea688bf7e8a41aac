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
DROP TABLE "days_without_readings";
