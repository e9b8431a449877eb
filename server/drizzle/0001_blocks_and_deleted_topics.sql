CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
DROP INDEX "topics_newest";--> statement-breakpoint
DROP INDEX "topics_by_format";--> statement-breakpoint
DROP INDEX "topics_closing";--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "filter_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_of_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "topics_newest" ON "topics" USING btree ("created_at","id") WHERE not "topics"."is_pulse" and "topics"."hidden_by" is null and "topics"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "topics_by_format" ON "topics" USING btree ("format","created_at","id","closes_at") WHERE not "topics"."is_pulse" and "topics"."hidden_by" is null and "topics"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "topics_closing" ON "topics" USING btree ("closes_at") WHERE not "topics"."is_pulse" and "topics"."hidden_by" is null and "topics"."deleted_at" is null;