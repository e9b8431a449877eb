CREATE TABLE "allowance_uses" (
	"key" text NOT NULL,
	"receipt" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identity_claims" (
	"claim" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identity_claims_claim_user_id_pk" PRIMARY KEY("claim","user_id")
);
--> statement-breakpoint
DROP TABLE "throttles" CASCADE;--> statement-breakpoint
-- A code with no tries left is spent, and must not come back when that column goes.
DELETE FROM "sign_in_codes" WHERE "tries_left" = 0;--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "id" bigint PRIMARY KEY NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "identity_claims" ADD CONSTRAINT "identity_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "allowance_uses_by_key" ON "allowance_uses" USING btree ("key","expires_at");--> statement-breakpoint
CREATE INDEX "allowance_uses_by_receipt" ON "allowance_uses" USING btree ("receipt") WHERE "allowance_uses"."receipt" is not null;--> statement-breakpoint
CREATE INDEX "allowance_uses_expiry" ON "allowance_uses" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "identity_claims_of_user" ON "identity_claims" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_of_address" ON "sign_in_codes" USING btree ("email_digest","id");--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "tries_left";--> statement-breakpoint
-- backfill: claim-identities
