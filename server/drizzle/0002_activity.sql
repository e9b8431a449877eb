CREATE TABLE "activity" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"event" text,
	"topic_id" uuid,
	"comment_id" uuid,
	"notifies" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "result_reads" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"read_up_to" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "score_changes" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"topic_id" uuid NOT NULL,
	"comment_id" uuid NOT NULL,
	"score_before" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notifications" DROP CONSTRAINT "notifications_topic_id_topics_id_fk";
--> statement-breakpoint
DROP INDEX "notifications_age";--> statement-breakpoint
DROP INDEX "comments_top";--> statement-breakpoint
DROP INDEX "notifications_of_user";--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "score" integer GENERATED ALWAYS AS (case when body is null or hidden_by is not null then -1 else like_count end) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_reads" ADD CONSTRAINT "result_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_of_user" ON "activity" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "activity_unread" ON "activity" USING btree ("user_id","created_at","id") WHERE "activity"."read_at" is null;--> statement-breakpoint
CREATE INDEX "activity_age" ON "activity" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "score_changes_of_topic" ON "score_changes" USING btree ("topic_id","id");--> statement-breakpoint
CREATE INDEX "comments_of_side" ON "comments" USING btree ("stance_option_id","score","created_at","id") WHERE "comments"."parent_id" is null and "comments"."stance_option_id" is not null;--> statement-breakpoint
CREATE INDEX "comments_of_topic" ON "comments" USING btree ("topic_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_top" ON "comments" USING btree ("topic_id","score","created_at","id") WHERE "comments"."parent_id" is null;--> statement-breakpoint
CREATE INDEX "notifications_of_user" ON "notifications" USING btree ("user_id","due_at");--> statement-breakpoint
-- A reply's notice named no comment, but was due at the very time of its reply. It keeps its id, so
-- that no device shows it again.
INSERT INTO "activity" ("id", "user_id", "kind", "topic_id", "comment_id", "notifies", "created_at")
SELECT DISTINCT ON (notice."id") notice."id", notice."user_id", 'reply', notice."topic_id", reply."id", true, notice."due_at"
FROM "notifications" AS notice
JOIN "comments" AS reply ON reply."topic_id" = notice."topic_id" AND reply."created_at" = notice."due_at"
WHERE notice."kind" = 'reply' AND reply."parent_id" IS NOT NULL AND reply."author_id" <> notice."user_id"
ORDER BY notice."id", reply."id";--> statement-breakpoint
DELETE FROM "notifications" WHERE "kind" = 'reply';--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "kind";--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "topic_id";--> statement-breakpoint
UPDATE "topics" SET "comment_count" = "comment_count" - gone."comments", "revision" = "revision" + 1
FROM (SELECT "topic_id", count(*) AS "comments" FROM "comments" WHERE "score" < 0 GROUP BY 1) AS gone
WHERE "topics"."id" = gone."topic_id";
