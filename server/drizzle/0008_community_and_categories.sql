CREATE TABLE "categories" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"position" smallint NOT NULL,
	"retired" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "community" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "community" ADD COLUMN "about" text;--> statement-breakpoint
ALTER TABLE "community" ADD COLUMN "rules" text;--> statement-breakpoint
ALTER TABLE "community" ADD COLUMN "email_domains" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "appointed_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "users_appointed" ON "users" USING btree ("appointed_at") WHERE "users"."appointed_at" is not null;