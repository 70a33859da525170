DROP POLICY "system_all" ON "sign_in_attempts" CASCADE;--> statement-breakpoint
DROP TABLE "sign_in_attempts" CASCADE;--> statement-breakpoint
DROP POLICY "system_all" ON "sign_in_clients" CASCADE;--> statement-breakpoint
DROP TABLE "sign_in_clients" CASCADE;--> statement-breakpoint
DROP POLICY "system_all" ON "sign_in_codes" CASCADE;--> statement-breakpoint
DROP TABLE "sign_in_codes" CASCADE;--> statement-breakpoint
DROP POLICY "system_all" ON "sign_in_grants" CASCADE;--> statement-breakpoint
DROP TABLE "sign_in_grants" CASCADE;--> statement-breakpoint
DROP POLICY "system_all" ON "sign_in_sessions" CASCADE;--> statement-breakpoint
DROP TABLE "sign_in_sessions" CASCADE;