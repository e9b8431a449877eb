CREATE TABLE "topic_search" (
	"topic_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"category_id" text NOT NULL,
	"format" text NOT NULL,
	"folded" text NOT NULL
);--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "shows_author" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "topic_search" ADD CONSTRAINT "topic_search_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" DROP COLUMN "search_text";--> statement-breakpoint
-- backfill: fold-search-text
--> statement-breakpoint
-- Hashes of the runs of 1, 2 or 3 characters in a text. White space reads as null, which ends a run.
CREATE FUNCTION character_runs(folded text, size int) RETURNS int[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
	characters text[] := string_to_array(replace(folded, chr(10), ' '), NULL, ' ');
BEGIN
	RETURN array_remove(array(
		SELECT hashtext(CASE size WHEN 1 THEN a WHEN 2 THEN a || b ELSE a || b || c END COLLATE "C")
		FROM unnest(characters, characters[2:], characters[3:]) AS run(a, b, c)
	), NULL);
END $$;--> statement-breakpoint
CREATE INDEX "topic_search_runs" ON "topic_search" USING gin ((character_runs("folded", 1) || character_runs("folded", 2) || character_runs("folded", 3)),(array["category_id"]),(array["format"])) WITH (gin_pending_list_limit=256);--> statement-breakpoint
-- ANALYZE would otherwise work out the runs of 30,000 topics, for statistics that no plan needs.
ALTER INDEX "topic_search_runs" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "topic_search_runs" ALTER COLUMN 2 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "topic_search_runs" ALTER COLUMN 3 SET STATISTICS 0;
