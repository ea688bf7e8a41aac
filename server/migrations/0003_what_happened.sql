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
ALTER TABLE "stations" ADD COLUMN "log_since" timestamp with time zone;