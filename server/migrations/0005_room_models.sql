CREATE TABLE "room_models" (
	"room_id" uuid NOT NULL,
	"system_mode" text NOT NULL,
	"model" json NOT NULL,
	CONSTRAINT "room_models_room_id_system_mode_pk" PRIMARY KEY("room_id","system_mode")
);
--> statement-breakpoint
ALTER TABLE "room_models" ADD CONSTRAINT "room_models_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;