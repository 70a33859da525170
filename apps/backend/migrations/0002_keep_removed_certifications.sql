ALTER TABLE "certifications" ADD COLUMN "removed_at" timestamp(3) with time zone;--> statement-breakpoint
DROP POLICY "admin_delete" ON "certifications" CASCADE;