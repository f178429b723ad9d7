CREATE TYPE "public"."locale" AS ENUM('en', 'fr', 'it', 'de', 'es');--> statement-breakpoint
CREATE TYPE "public"."weight_unit" AS ENUM('kg', 'lb');--> statement-breakpoint
CREATE TYPE "public"."entity" AS ENUM('bagTypes', 'locations', 'purchases', 'consumptions', 'transfers', 'adjustments');--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"family_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"locale" "locale" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"family_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_hash" text,
	"unused_token_hashes" text[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"currency" text DEFAULT 'EUR' NOT NULL,
	"locale" "locale" NOT NULL,
	"season_start_month" smallint DEFAULT 10 NOT NULL,
	"season_end_month" smallint DEFAULT 4 NOT NULL,
	"annual_budget" numeric(9, 2),
	"onboarding_done" boolean DEFAULT false NOT NULL,
	"weight_unit" "weight_unit" DEFAULT 'kg' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT '1970-01-01T00:00:00.000Z' NOT NULL,
	"profile_change_stamp" bigint DEFAULT 1 NOT NULL,
	"last_change_stamp" bigint DEFAULT 1 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "email_lower_case" CHECK ("users"."email" = lower("users"."email" collate "C")),
	CONSTRAINT "currency_format" CHECK ("users"."currency" ~ '^[A-Z]{3}$'),
	CONSTRAINT "season_start_month_range" CHECK ("users"."season_start_month" between 1 and 12),
	CONSTRAINT "season_end_month_range" CHECK ("users"."season_end_month" between 1 and 12),
	CONSTRAINT "annual_budget_range" CHECK ("users"."annual_budget" between 0.01 and 1000000)
);
--> statement-breakpoint
CREATE TABLE "adjustments" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_stamp" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"bag_type_id" uuid NOT NULL,
	"weight_kg_per_bag" numeric(6, 3) NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL,
	"bags" numeric(7, 1) NOT NULL,
	"location_id" uuid NOT NULL,
	CONSTRAINT "adjustments_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "weight_kg_per_bag_range" CHECK ("adjustments"."weight_kg_per_bag" between 0.5 and 100),
	CONSTRAINT "note_length" CHECK (char_length("adjustments"."note") between 0 and 200),
	CONSTRAINT "at_range" CHECK ("adjustments"."at" >= '1999-12-31T10:00:00.000Z'),
	CONSTRAINT "bags_range" CHECK ("adjustments"."bags" between -100000 and 100000),
	CONSTRAINT "bags_halves" CHECK (mod("adjustments"."bags", 0.5) = 0),
	CONSTRAINT "bags_non_zero" CHECK ("adjustments"."bags" <> 0)
);
--> statement-breakpoint
CREATE TABLE "bag_types" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_stamp" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"archived" boolean NOT NULL,
	"weight_kg" numeric(6, 3) NOT NULL,
	CONSTRAINT "bag_types_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "name_length" CHECK (char_length("bag_types"."name") between 1 and 30),
	CONSTRAINT "weight_kg_range" CHECK ("bag_types"."weight_kg" between 0.5 and 100)
);
--> statement-breakpoint
CREATE TABLE "consumptions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_stamp" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"bag_type_id" uuid NOT NULL,
	"weight_kg_per_bag" numeric(6, 3) NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL,
	"bags" numeric(7, 1) NOT NULL,
	"location_id" uuid NOT NULL,
	CONSTRAINT "consumptions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "weight_kg_per_bag_range" CHECK ("consumptions"."weight_kg_per_bag" between 0.5 and 100),
	CONSTRAINT "note_length" CHECK (char_length("consumptions"."note") between 0 and 200),
	CONSTRAINT "at_range" CHECK ("consumptions"."at" >= '1999-12-31T10:00:00.000Z'),
	CONSTRAINT "bags_range" CHECK ("consumptions"."bags" between 0.5 and 100),
	CONSTRAINT "bags_halves" CHECK (mod("consumptions"."bags", 0.5) = 0)
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_stamp" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "locations_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "name_length" CHECK (char_length("locations"."name") between 1 and 30)
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_stamp" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"bag_type_id" uuid NOT NULL,
	"weight_kg_per_bag" numeric(6, 3) NOT NULL,
	"note" text,
	"date" date NOT NULL,
	"location_id" uuid NOT NULL,
	"bags" integer NOT NULL,
	"total_price" numeric(8, 2) NOT NULL,
	"supplier" text,
	CONSTRAINT "purchases_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "weight_kg_per_bag_range" CHECK ("purchases"."weight_kg_per_bag" between 0.5 and 100),
	CONSTRAINT "note_length" CHECK (char_length("purchases"."note") between 0 and 200),
	CONSTRAINT "date_range" CHECK ("purchases"."date" >= '2000-01-01'),
	CONSTRAINT "bags_range" CHECK ("purchases"."bags" between 1 and 2000),
	CONSTRAINT "total_price_range" CHECK ("purchases"."total_price" between 0 and 100000),
	CONSTRAINT "supplier_length" CHECK (char_length("purchases"."supplier") between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_stamp" bigint NOT NULL,
	"entity" "entity" NOT NULL,
	"fields" jsonb,
	CONSTRAINT "tombstones_user_id_entity_id_pk" PRIMARY KEY("user_id","entity","id")
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_stamp" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"bag_type_id" uuid NOT NULL,
	"weight_kg_per_bag" numeric(6, 3) NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL,
	"bags" numeric(7, 1) NOT NULL,
	"from_location_id" uuid NOT NULL,
	"to_location_id" uuid NOT NULL,
	CONSTRAINT "transfers_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "weight_kg_per_bag_range" CHECK ("transfers"."weight_kg_per_bag" between 0.5 and 100),
	CONSTRAINT "note_length" CHECK (char_length("transfers"."note") between 0 and 200),
	CONSTRAINT "at_range" CHECK ("transfers"."at" >= '1999-12-31T10:00:00.000Z'),
	CONSTRAINT "bags_range" CHECK ("transfers"."bags" between 0.5 and 2000),
	CONSTRAINT "bags_halves" CHECK (mod("transfers"."bags", 0.5) = 0),
	CONSTRAINT "locations_differ" CHECK ("transfers"."from_location_id" <> "transfers"."to_location_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_family_hash_sessions_family_hash_fk" FOREIGN KEY ("family_hash") REFERENCES "public"."sessions"("family_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_bag_type_id_fk" FOREIGN KEY ("user_id","bag_type_id") REFERENCES "public"."bag_types"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_location_id_fk" FOREIGN KEY ("user_id","location_id") REFERENCES "public"."locations"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bag_types" ADD CONSTRAINT "bag_types_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consumptions" ADD CONSTRAINT "consumptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consumptions" ADD CONSTRAINT "consumptions_bag_type_id_fk" FOREIGN KEY ("user_id","bag_type_id") REFERENCES "public"."bag_types"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consumptions" ADD CONSTRAINT "consumptions_location_id_fk" FOREIGN KEY ("user_id","location_id") REFERENCES "public"."locations"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_bag_type_id_fk" FOREIGN KEY ("user_id","bag_type_id") REFERENCES "public"."bag_types"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_location_id_fk" FOREIGN KEY ("user_id","location_id") REFERENCES "public"."locations"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_bag_type_id_fk" FOREIGN KEY ("user_id","bag_type_id") REFERENCES "public"."bag_types"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_location_id_fk" FOREIGN KEY ("user_id","from_location_id") REFERENCES "public"."locations"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_location_id_fk" FOREIGN KEY ("user_id","to_location_id") REFERENCES "public"."locations"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_family_hash" ON "access_tokens" USING btree ("family_hash");--> statement-breakpoint
CREATE INDEX "registrations_email" ON "registrations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_user_id" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "adjustments_changes" ON "adjustments" USING btree ("user_id","change_stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "bag_types_changes" ON "bag_types" USING btree ("user_id","change_stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "consumptions_changes" ON "consumptions" USING btree ("user_id","change_stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "locations_changes" ON "locations" USING btree ("user_id","change_stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "purchases_changes" ON "purchases" USING btree ("user_id","change_stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "tombstones_changes" ON "tombstones" USING btree ("user_id","change_stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_changes" ON "transfers" USING btree ("user_id","change_stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_epoch_single_row" ON "sync_epoch" USING btree ((true));