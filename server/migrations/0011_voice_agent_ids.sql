ALTER TABLE "voice_codes" ADD COLUMN "keeps_other_links" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "voice_links" ADD COLUMN "agent_user_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
-- Assistants know these links by the user's id. Each user's newest link keeps it.
UPDATE "voice_links" SET "agent_user_id" = "user_id" WHERE "id" IN (
  SELECT DISTINCT ON ("user_id") "id" FROM "voice_links" ORDER BY "user_id", "linked_at" DESC
);
