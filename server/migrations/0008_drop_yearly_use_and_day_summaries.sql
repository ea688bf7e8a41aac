DROP TABLE "energy_uses" CASCADE;--> statement-breakpoint
ALTER TABLE "room_days" DROP COLUMN "summary";