CREATE TABLE "access_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"actor_name" text NOT NULL,
	"role" text NOT NULL,
	"action" text NOT NULL,
	"worker_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_log" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "access_log" ADD CONSTRAINT "access_log_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "workers" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid
  and id in (select s.worker_id from site_workers s where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[])
    and (s.withdrawn_at is null or exists
      (select from attendance a where a.worker_id = s.worker_id and a.site_id = s.site_id))));--> statement-breakpoint
CREATE POLICY "payroll_select" ON "workers" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "access_log" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "access_log" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "access_log" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "access_log" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_insert" ON "access_log" AS PERMISSIVE FOR INSERT TO "cwc_warden" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);