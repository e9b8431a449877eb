CREATE TABLE "community" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"contact_email" text,
	"held_words" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "community_one_row" CHECK ("community"."id")
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "decisions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"moderator_id" uuid,
	"member_id" uuid,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone,
	"undone_by_id" uuid,
	"target_type" text,
	"target_id" uuid,
	"hidden_before" text,
	"hours" integer,
	"sweep_id" uuid,
	"with_content" boolean DEFAULT false NOT NULL,
	"suspension_before" jsonb
);
--> statement-breakpoint
CREATE TABLE "sweeps" (
	"decision_id" uuid PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"reached" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "swept_posts" (
	"target_id" uuid PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"decision_id" uuid NOT NULL,
	"hidden_before" text
);
--> statement-breakpoint
CREATE TABLE "reported_texts" (
	"target_id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid,
	"title" text,
	"body" text,
	"option_labels" text[] NOT NULL
);
--> statement-breakpoint
DROP INDEX "comments_hidden";--> statement-breakpoint
DROP INDEX "topics_hidden";--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "decision_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspended_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspension_reason" text;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_undone_by_id_users_id_fk" FOREIGN KEY ("undone_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sweeps" ADD CONSTRAINT "sweeps_decision_id_decisions_id_fk" FOREIGN KEY ("decision_id") REFERENCES "public"."decisions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swept_posts" ADD CONSTRAINT "swept_posts_decision_id_sweeps_decision_id_fk" FOREIGN KEY ("decision_id") REFERENCES "public"."sweeps"("decision_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reported_texts" ADD CONSTRAINT "reported_texts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "decisions_in_order" ON "decisions" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "decisions_about_member" ON "decisions" USING btree ("member_id","sequence");--> statement-breakpoint
CREATE INDEX "decisions_on_target" ON "decisions" USING btree ("target_id") WHERE "decisions"."target_id" is not null;--> statement-breakpoint
CREATE INDEX "sweeps_unfinished" ON "sweeps" USING btree ("decision_id") WHERE "sweeps"."state" in ('hiding', 'restoring');--> statement-breakpoint
CREATE INDEX "swept_posts_of_sweep" ON "swept_posts" USING btree ("decision_id","target_type");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_decision_id_decisions_id_fk" FOREIGN KEY ("decision_id") REFERENCES "public"."decisions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_of_decision" ON "reports" USING btree ("decision_id") WHERE "reports"."decision_id" is not null;--> statement-breakpoint
CREATE INDEX "comments_hidden" ON "comments" USING btree ("hidden_by","hidden_at") WHERE "comments"."hidden_at" is not null;--> statement-breakpoint
CREATE INDEX "topics_hidden" ON "topics" USING btree ("hidden_by","hidden_at") WHERE "topics"."hidden_at" is not null;--> statement-breakpoint
INSERT INTO "reported_texts" ("target_id", "author_id", "title", "body", "option_labels")
SELECT "id", "author_id", "title", "description", ARRAY(SELECT jsonb_array_elements("options") ->> 'label')
FROM "topics" WHERE "id" IN (SELECT "target_id" FROM "reports" WHERE "status" = 'open')
UNION ALL
SELECT "id", "author_id", NULL, "body", '{}'
FROM "comments" WHERE "body" IS NOT NULL AND "id" IN (SELECT "target_id" FROM "reports" WHERE "status" = 'open');
