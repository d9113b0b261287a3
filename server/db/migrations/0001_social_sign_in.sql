CREATE TABLE "spent_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "provider" text;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "provider_subject" text;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "provider_email" text;--> statement-breakpoint
CREATE INDEX "spent_nonces_expires_at_index" ON "spent_nonces" USING btree ("expires_at");--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_provider_providerSubject_unique" UNIQUE("provider","provider_subject");