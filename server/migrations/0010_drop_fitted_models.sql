DROP TABLE "thermal_models" CASCADE;--> statement-breakpoint
ALTER TABLE "weather_cache" DROP COLUMN "refit_at";