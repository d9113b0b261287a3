CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"ordinal" integer NOT NULL,
	"type" text NOT NULL,
	"source" text NOT NULL,
	"started_at" bigint NOT NULL,
	"duration_sec" integer NOT NULL,
	"is_public" boolean NOT NULL,
	"note" text NOT NULL,
	"distance_m" double precision,
	"start_lat" double precision,
	"start_lng" double precision,
	"line" text,
	"route_image_url" text,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "entries_ownerId_ordinal_unique" UNIQUE("owner_id","ordinal")
);
--> statement-breakpoint
CREATE TABLE "gym_sets" (
	"entry_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"exercise_id" uuid NOT NULL,
	"weight_kg" double precision NOT NULL,
	"reps" integer NOT NULL,
	CONSTRAINT "gym_sets_entry_id_order_pk" PRIMARY KEY("entry_id","order")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"entry_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"url" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	CONSTRAINT "photos_entry_id_order_pk" PRIMARY KEY("entry_id","order")
);
--> statement-breakpoint
CREATE TABLE "poker_hands" (
	"entry_id" uuid NOT NULL,
	"hole" text[] NOT NULL,
	"board" text[] NOT NULL,
	"streets" text NOT NULL,
	"best_hand" text NOT NULL,
	"outcome" text NOT NULL,
	"amount" double precision,
	CONSTRAINT "poker_hands_entry_id_pk" PRIMARY KEY("entry_id")
);
--> statement-breakpoint
CREATE TABLE "shaves" (
	"entry_id" uuid NOT NULL,
	"guard" double precision NOT NULL,
	"area" text NOT NULL,
	CONSTRAINT "shaves_entry_id_pk" PRIMARY KEY("entry_id")
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"entry_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"label" text NOT NULL,
	"photo_url" text,
	CONSTRAINT "tags_entry_id_order_pk" PRIMARY KEY("entry_id","order")
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"entry_id" uuid NOT NULL,
	"points" "bytea" NOT NULL,
	CONSTRAINT "tracks_entry_id_pk" PRIMARY KEY("entry_id")
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	"muscle_group" text NOT NULL,
	"last_used_at" bigint NOT NULL,
	CONSTRAINT "exercises_ownerId_key_unique" UNIQUE("owner_id","key")
);
--> statement-breakpoint
CREATE TABLE "saved_routes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"distance_m" double precision NOT NULL,
	"line" text NOT NULL,
	"points" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "tombstones_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"uploaded_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_uses" (
	"entry_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	CONSTRAINT "media_uses_entry_id_media_id_pk" PRIMARY KEY("entry_id","media_id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"display_name" text DEFAULT 'Member' NOT NULL,
	"photo_url" text,
	"home_lat" double precision,
	"home_lng" double precision,
	"home_city_id" integer,
	"city" text,
	"onboarding_done" boolean DEFAULT false NOT NULL,
	"tour_done" boolean DEFAULT false NOT NULL,
	"menu_golf" boolean DEFAULT false NOT NULL,
	"menu_gym" boolean DEFAULT true NOT NULL,
	"units" text,
	"map_style" text DEFAULT 'standard' NOT NULL,
	"friends_feed" boolean DEFAULT true NOT NULL,
	"recording_reminder" boolean DEFAULT false NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"next_ordinal" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gym_sets" ADD CONSTRAINT "gym_sets_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gym_sets" ADD CONSTRAINT "gym_sets_exercise_id_exercises_id_fk" FOREIGN KEY ("exercise_id") REFERENCES "public"."exercises"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "poker_hands" ADD CONSTRAINT "poker_hands_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shaves" ADD CONSTRAINT "shaves_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercises" ADD CONSTRAINT "exercises_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_routes" ADD CONSTRAINT "saved_routes_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "entries_owner_id_revision_index" ON "entries" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "gym_sets_exercise_id_index" ON "gym_sets" USING btree ("exercise_id");--> statement-breakpoint
CREATE INDEX "saved_routes_owner_id_revision_index" ON "saved_routes" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "tombstones_owner_id_revision_index" ON "tombstones" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_uses_media_id_index" ON "media_uses" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "sessions_owner_id_index" ON "sessions" USING btree ("owner_id");