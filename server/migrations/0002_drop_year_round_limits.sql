ALTER TABLE "rooms" ALTER COLUMN "number" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "rooms" DROP COLUMN "min_target";--> statement-breakpoint
ALTER TABLE "rooms" DROP COLUMN "max_target";