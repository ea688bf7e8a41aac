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
) AS "told" WHERE "told"."home_id" = "homes"."id";
