CREATE TABLE "geofence_phones" (
	"home_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"region_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint DEFAULT 0 NOT NULL,
	"reported_at" timestamp with time zone,
	CONSTRAINT "geofence_phones_home_id_user_id_pk" PRIMARY KEY("home_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "geofences" (
	"home_id" uuid PRIMARY KEY NOT NULL,
	"away_on_last_exit" boolean NOT NULL,
	"home_on_first_entry" boolean NOT NULL,
	"paused_until" timestamp with time zone,
	"left_empty" boolean NOT NULL,
	"early_arrival_mode_id" uuid
);
--> statement-breakpoint
CREATE TABLE "homes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"station_serial" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"timezone" text NOT NULL,
	"system_mode" text DEFAULT 'heating' NOT NULL,
	"prediction_enabled" boolean DEFAULT false NOT NULL,
	"cold_lead_minutes" integer DEFAULT 0 NOT NULL,
	"cold_lead_until" timestamp with time zone,
	"outdoor" json DEFAULT '[]'::json NOT NULL,
	"geofence_enabled" boolean DEFAULT false NOT NULL,
	"geofence_radius_m" integer DEFAULT 500 NOT NULL,
	"station_online" boolean NOT NULL,
	"waiting_for_station" boolean DEFAULT false NOT NULL,
	"deadlines" json DEFAULT '{}'::json NOT NULL,
	"next_deadline_at" timestamp with time zone,
	"settle_failures" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "homes_station_serial_unique" UNIQUE("station_serial")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"home_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"inside_geofence" boolean,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "memberships_home_id_user_id_pk" PRIMARY KEY("home_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "energy_uses" (
	"home_id" uuid NOT NULL,
	"season" text NOT NULL,
	"energy_use" json NOT NULL,
	CONSTRAINT "energy_uses_home_id_season_pk" PRIMARY KEY("home_id","season")
);
--> statement-breakpoint
CREATE TABLE "room_days" (
	"room_id" uuid NOT NULL,
	"date" date NOT NULL,
	"summary" json NOT NULL,
	CONSTRAINT "room_days_room_id_date_pk" PRIMARY KEY("room_id","date")
);
--> statement-breakpoint
CREATE TABLE "suggestion_answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"suggestion" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installer_pins" (
	"home_id" uuid PRIMARY KEY NOT NULL,
	"pin_hash" text,
	"tries" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "installer_sessions" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"grant_id" uuid,
	"last_active_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"voided" boolean DEFAULT false NOT NULL,
	"installer_user_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_email_unique" UNIQUE("home_id","email")
);
--> statement-breakpoint
CREATE TABLE "modes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"type" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone,
	"setback_temp" real,
	"created_by" uuid,
	"source" text NOT NULL,
	"state" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"mail" json NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"home_id" uuid NOT NULL,
	"room_id" uuid,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hourly_readings" (
	"room_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"temp" real,
	"humidity" real,
	"target" real,
	"outdoor" real,
	"heating_seconds" smallint NOT NULL,
	"cooling_seconds" smallint NOT NULL,
	"reading_count" smallint NOT NULL,
	"cooling_mode_count" smallint NOT NULL,
	CONSTRAINT "hourly_readings_room_id_at_pk" PRIMARY KEY("room_id","at")
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"room_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"temp" real,
	"humidity" real,
	"target" real,
	"outdoor" real,
	"samples" integer NOT NULL,
	"active_seconds" smallint NOT NULL,
	"system_mode" text NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "readings_room_id_at_pk" PRIMARY KEY("room_id","at")
) PARTITION BY RANGE ("at");
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"type" text NOT NULL,
	"room_id" uuid,
	CONSTRAINT "channels_number_unique" UNIQUE("home_id","number")
);
--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"change" json NOT NULL,
	"plan_version" bigint NOT NULL,
	"deadline" timestamp with time zone NOT NULL,
	"confirmed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"wired_room" integer,
	"name" text,
	"icon" text DEFAULT 'other' NOT NULL,
	"min_target" real DEFAULT 5 NOT NULL,
	"max_target" real DEFAULT 30 NOT NULL,
	"allow_heating" boolean DEFAULT true NOT NULL,
	"allow_cooling" boolean DEFAULT true NOT NULL,
	"schedule_id" uuid,
	"manual_heat" real DEFAULT 21 NOT NULL,
	"manual_cool" real DEFAULT 24 NOT NULL,
	"hold" json,
	"live" json,
	"window_sensitivity" text DEFAULT 'medium' NOT NULL,
	"window_open_until" timestamp with time zone,
	"watch" json,
	"warm_on_time" boolean DEFAULT false NOT NULL,
	"planned_starts" json DEFAULT '[]'::json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"name" text NOT NULL,
	"comfort_heat" real NOT NULL,
	"eco_heat" real NOT NULL,
	"comfort_cool" real NOT NULL,
	"eco_cool" real NOT NULL,
	"blocks" json NOT NULL,
	"exceptions" json DEFAULT '[]'::json NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "station_plans" (
	"serial" text PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"message" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"serial" text PRIMARY KEY NOT NULL,
	"secret_hash" text NOT NULL,
	"pairing_code_hash" text NOT NULL,
	"installer_pin_hash" text NOT NULL,
	"wiring" json DEFAULT '[]'::json NOT NULL,
	"channel_status" json DEFAULT '[]'::json NOT NULL,
	"log_id" uuid,
	"last_seq" bigint DEFAULT 0 NOT NULL,
	"plan_version" bigint DEFAULT 0 NOT NULL,
	"acked_version" bigint DEFAULT 0 NOT NULL,
	"last_seen" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"muted_types" json DEFAULT '[]'::json NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "voice_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"redirect_uri" text NOT NULL,
	"code_challenge" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voice_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_hash" text NOT NULL,
	"linked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "voice_links_refresh_hash_unique" UNIQUE("refresh_hash"),
	CONSTRAINT "voice_links_membership_unique" UNIQUE("home_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "voice_tickets" (
	"ticket_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voice_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"link_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thermal_models" (
	"room_id" uuid NOT NULL,
	"system_mode" text NOT NULL,
	"model" json NOT NULL,
	CONSTRAINT "thermal_models_room_id_system_mode_pk" PRIMARY KEY("room_id","system_mode")
);
--> statement-breakpoint
CREATE TABLE "weather_cache" (
	"home_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"fetched_at" timestamp with time zone,
	"hourly" json DEFAULT '[]'::json NOT NULL,
	"past" json DEFAULT '[]'::json NOT NULL,
	"failed" boolean DEFAULT false NOT NULL,
	"refresh_at" timestamp with time zone NOT NULL,
	"refit_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "window_episodes" (
	"room_id" uuid NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"cause" text NOT NULL,
	"direction" smallint NOT NULL,
	"seen" json,
	"start_temp" smallint,
	"worst_temp" smallint,
	"paused_at" timestamp with time zone,
	"timed" boolean NOT NULL,
	"until" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone,
	"ending" text,
	"recovered_at" timestamp with time zone,
	CONSTRAINT "window_episodes_room_id_start_at_pk" PRIMARY KEY("room_id","start_at")
);
--> statement-breakpoint
ALTER TABLE "geofence_phones" ADD CONSTRAINT "geofence_phones_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "geofence_phones" ADD CONSTRAINT "geofence_phones_membership_fk" FOREIGN KEY ("home_id","user_id") REFERENCES "public"."memberships"("home_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "geofences" ADD CONSTRAINT "geofences_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "geofences" ADD CONSTRAINT "geofences_early_arrival_mode_id_modes_id_fk" FOREIGN KEY ("early_arrival_mode_id") REFERENCES "public"."modes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homes" ADD CONSTRAINT "homes_station_serial_stations_serial_fk" FOREIGN KEY ("station_serial") REFERENCES "public"."stations"("serial") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "energy_uses" ADD CONSTRAINT "energy_uses_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_days" ADD CONSTRAINT "room_days_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestion_answers" ADD CONSTRAINT "suggestion_answers_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installer_pins" ADD CONSTRAINT "installer_pins_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installer_sessions" ADD CONSTRAINT "installer_sessions_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installer_sessions" ADD CONSTRAINT "installer_sessions_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installer_sessions" ADD CONSTRAINT "installer_sessions_grant_id_support_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."support_grants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_grants" ADD CONSTRAINT "support_grants_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_grants" ADD CONSTRAINT "support_grants_installer_user_id_users_id_fk" FOREIGN KEY ("installer_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "modes" ADD CONSTRAINT "modes_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "modes" ADD CONSTRAINT "modes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD CONSTRAINT "mail_outbox_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hourly_readings" ADD CONSTRAINT "hourly_readings_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_plans" ADD CONSTRAINT "station_plans_serial_stations_serial_fk" FOREIGN KEY ("serial") REFERENCES "public"."stations"("serial") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_codes" ADD CONSTRAINT "voice_codes_membership_fk" FOREIGN KEY ("home_id","user_id") REFERENCES "public"."memberships"("home_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_links" ADD CONSTRAINT "voice_links_membership_fk" FOREIGN KEY ("home_id","user_id") REFERENCES "public"."memberships"("home_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_tickets" ADD CONSTRAINT "voice_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_tokens" ADD CONSTRAINT "voice_tokens_link_id_voice_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."voice_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thermal_models" ADD CONSTRAINT "thermal_models_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weather_cache" ADD CONSTRAINT "weather_cache_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "window_episodes" ADD CONSTRAINT "window_episodes_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "geofence_phones_session_id_index" ON "geofence_phones" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "geofences_early_arrival_mode_id_index" ON "geofences" USING btree ("early_arrival_mode_id");--> statement-breakpoint
CREATE INDEX "homes_next_deadline_at_index" ON "homes" USING btree ("next_deadline_at");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "suggestion_answers_home_id_index" ON "suggestion_answers" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "installer_sessions_home_id_index" ON "installer_sessions" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "installer_sessions_grant_id_index" ON "installer_sessions" USING btree ("grant_id");--> statement-breakpoint
CREATE INDEX "support_grants_home_id_index" ON "support_grants" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "support_grants_installer_user_id_index" ON "support_grants" USING btree ("installer_user_id");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "modes_home_id_state_index" ON "modes" USING btree ("home_id","state");--> statement-breakpoint
CREATE INDEX "mail_outbox_next_attempt_at_index" ON "mail_outbox" USING btree ("next_attempt_at");--> statement-breakpoint
CREATE INDEX "notifications_user_id_sequence_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_home_id_index" ON "notifications" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "channels_room_id_index" ON "channels" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "commands_home_id_index" ON "commands" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "rooms_home_id_index" ON "rooms" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "rooms_schedule_id_index" ON "rooms" USING btree ("schedule_id");--> statement-breakpoint
CREATE INDEX "schedules_home_id_index" ON "schedules" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "voice_tokens_link_id_index" ON "voice_tokens" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "weather_cache_refresh_at_index" ON "weather_cache" USING btree ("refresh_at");