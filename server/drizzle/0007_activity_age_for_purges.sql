DROP INDEX "activity_age";--> statement-breakpoint
CREATE INDEX "activity_age" ON "activity" USING btree ("created_at") WHERE "activity"."created_at" is not null;