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
CREATE INDEX "devices_channel_id_index" ON "devices" USING btree ("channel_id");