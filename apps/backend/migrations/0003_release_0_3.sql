CREATE TABLE "access_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"day" date GENERATED ALWAYS AS ((at at time zone 'Europe/London')::date) STORED NOT NULL,
	"actor_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"issued_by" text,
	"role" text NOT NULL,
	"action" text NOT NULL,
	CONSTRAINT "access_log_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "access_log" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "access_log_batches" (
	"company_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"worker_ids" uuid[] NOT NULL,
	CONSTRAINT "access_log_batches_company_id_entry_id_pk" PRIMARY KEY("company_id","entry_id")
);
--> statement-breakpoint
ALTER TABLE "access_log_batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "access_log_workers" (
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	CONSTRAINT "access_log_workers_entry_id_worker_id_pk" PRIMARY KEY("entry_id","worker_id")
);
--> statement-breakpoint
ALTER TABLE "access_log_workers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attendance_corrections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"attendance_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"by" text,
	"reason" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"check_in_source" text NOT NULL,
	"check_out_source" text,
	"check_in_by" text,
	"check_out_by" text
);
--> statement-breakpoint
ALTER TABLE "attendance_corrections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "file_slices" (
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"start" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "file_slices_worker_id_file_id_start_pk" PRIMARY KEY("worker_id","file_id","start")
);
--> statement-breakpoint
ALTER TABLE "file_slices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"company_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"scope" text DEFAULT concat(current_user, ' ', current_setting('cwc.site_ids', true)) NOT NULL,
	"request_hash" text,
	"answer" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_company_id_key_hash_pk" PRIMARY KEY("company_id","key_hash")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mail_outbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid,
	"kind" text NOT NULL,
	"recipient" text,
	"sealed_mail" text,
	"status" text DEFAULT 'waiting' NOT NULL,
	"cause" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp(3) with time zone DEFAULT 'epoch' NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"queued_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"sent_at" timestamp(3) with time zone
);
--> statement-breakpoint
ALTER TABLE "mail_outbox" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sweep_schedule" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp(3) with time zone DEFAULT 'epoch' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sweep_schedule" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "retention_periods" (
	"company_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"days" integer NOT NULL,
	CONSTRAINT "retention_periods_company_id_kind_pk" PRIMARY KEY("company_id","kind"),
	CONSTRAINT "retention_periods_are_positive" CHECK (days > 0)
);
--> statement-breakpoint
ALTER TABLE "retention_periods" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "roll_call_marks" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"start_client_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"by" text NOT NULL,
	"content" jsonb NOT NULL,
	"worker_id" uuid,
	"visitor_id" uuid,
	"list_size" integer,
	CONSTRAINT "roll_call_marks_site_id_id_company_id_pk" PRIMARY KEY("site_id","id","company_id"),
	CONSTRAINT "roll_call_marks_siteId_position_unique" UNIQUE("site_id","position")
);
--> statement-breakpoint
ALTER TABLE "roll_call_marks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "roll_call_people" (
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"mark_id" uuid NOT NULL,
	"worker_id" uuid,
	"visitor_id" uuid,
	"person" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "roll_call_people" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "roll_call_phones" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"last_heard_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "roll_call_phones_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
ALTER TABLE "roll_call_phones" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "visitors" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"organisation" text,
	"arrived_at" timestamp(3) with time zone NOT NULL,
	"entered_by" text NOT NULL,
	"left_at" timestamp(3) with time zone,
	"signed_out_by" text,
	CONSTRAINT "visitors_site_id_id_company_id_pk" PRIMARY KEY("site_id","id","company_id"),
	CONSTRAINT "visitors_leave_after_arriving" CHECK (left_at >= arrived_at)
);
--> statement-breakpoint
ALTER TABLE "visitors" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"ticket_hash" text NOT NULL,
	"address_hash" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"nonce" text,
	"token_hash" text,
	"issued_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "authorization_codes_ticketHash_unique" UNIQUE("ticket_hash")
);
--> statement-breakpoint
ALTER TABLE "authorization_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"mail_id" uuid PRIMARY KEY NOT NULL,
	"account_hash" text NOT NULL,
	"attempt_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"wrong_tries_elsewhere" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "mailed_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "signing_keys" (
	"secret_hash" text PRIMARY KEY NOT NULL,
	"sealed_key" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "signing_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full_name" text NOT NULL,
	"email" text NOT NULL,
	"company_id" uuid NOT NULL,
	"role" text NOT NULL,
	"site_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"last_signed_in_at" timestamp(3) with time zone,
	CONSTRAINT "staff_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "staff_email_companyId_unique" UNIQUE("email","company_id")
);
--> statement-breakpoint
ALTER TABLE "staff" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "staff_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "staff_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "admin_keys" DROP CONSTRAINT "admin_keys_companyId_unique";--> statement-breakpoint
ALTER TABLE "attendance" ALTER COLUMN "ppe" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ALTER COLUMN "rams_ack" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ALTER COLUMN "fit_for_work" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ALTER COLUMN "master_agreement_accepted" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ALTER COLUMN "agreement_version" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ALTER COLUMN "rams" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ALTER COLUMN "signature_sha256" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "site_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "check_in_source" text DEFAULT 'phone' NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "check_in_by" text;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "entry_client_id" uuid;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "entered_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "check_out_source" text;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "check_out_by" text;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "reviewed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "reviewed_by" text;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "shown" jsonb;--> statement-breakpoint
ALTER TABLE "certifications" ADD COLUMN "replaces" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "admin_keys" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "admin_keys" ADD COLUMN "name" text DEFAULT 'Company key' NOT NULL;--> statement-breakpoint
ALTER TABLE "admin_keys" ADD COLUMN "issued_by" text;--> statement-breakpoint
ALTER TABLE "admin_keys" ADD COLUMN "role" text DEFAULT 'owner' NOT NULL;--> statement-breakpoint
ALTER TABLE "admin_keys" ADD COLUMN "site_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "admin_keys" ADD COLUMN "created_at" timestamp(3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "by_hand" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "withdrawn_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "document_signatures" ADD COLUMN "phone_signed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "site_id" uuid;--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "sliced_size" integer;--> statement-breakpoint
ALTER TABLE "claim_decisions" ADD COLUMN "actor_name" text;--> statement-breakpoint
ALTER TABLE "pay_periods" ADD COLUMN "settled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "period_steps" ADD COLUMN "actor_name" text;--> statement-breakpoint
ALTER TABLE "period_steps" ADD COLUMN "entries_before" jsonb;--> statement-breakpoint
ALTER TABLE "roll_call_links" ADD COLUMN "label" text;--> statement-breakpoint
ALTER TABLE "roll_call_links" ADD COLUMN "issued_by" text;--> statement-breakpoint
ALTER TABLE "roll_call_links" ADD COLUMN "can_sign_in" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "roll_call_links" ADD COLUMN "last_opened_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "site_agreements" ADD COLUMN "translations" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "former_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "required_ppe" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "assembly_point" text;--> statement-breakpoint
ALTER TABLE "worker_tokens" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "worker_tokens" ADD COLUMN "kind" text DEFAULT 'unknown' NOT NULL;--> statement-breakpoint
ALTER TABLE "worker_tokens" ADD COLUMN "signed_in_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "workers" ADD COLUMN "email_hint" text GENERATED ALWAYS AS (left(email, 1) || '*' || right(split_part(email, '@', 1), 2) || '@' || left(split_part(email, '@', 2), 1)) STORED;--> statement-breakpoint
ALTER TABLE "workers" ADD COLUMN "invited_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "workers" ADD COLUMN "first_signed_in_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "workers" ADD COLUMN "erased_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "workers" ADD COLUMN "kept_records" text[];--> statement-breakpoint
ALTER TABLE "workers" ADD COLUMN "kept_reason" text;--> statement-breakpoint
ALTER TABLE "workers" ADD COLUMN "kept_until" date;--> statement-breakpoint
ALTER TABLE "access_log" ADD CONSTRAINT "access_log_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_log_batches" ADD CONSTRAINT "access_log_batches_entry_id_fk" FOREIGN KEY ("company_id","entry_id") REFERENCES "public"."access_log"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_log_workers" ADD CONSTRAINT "access_log_workers_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_log_workers" ADD CONSTRAINT "access_log_workers_entry_id_fk" FOREIGN KEY ("company_id","entry_id") REFERENCES "public"."access_log"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_corrections" ADD CONSTRAINT "attendance_corrections_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_corrections" ADD CONSTRAINT "attendance_corrections_attendance_id_fk" FOREIGN KEY ("worker_id","attendance_id") REFERENCES "public"."attendance"("worker_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_slices" ADD CONSTRAINT "file_slices_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_slices" ADD CONSTRAINT "file_slices_file_id_fk" FOREIGN KEY ("worker_id","file_id") REFERENCES "public"."files"("worker_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD CONSTRAINT "mail_outbox_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD CONSTRAINT "mail_outbox_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retention_periods" ADD CONSTRAINT "retention_periods_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_marks" ADD CONSTRAINT "roll_call_marks_site_id_fk" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_marks" ADD CONSTRAINT "roll_call_marks_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_marks" ADD CONSTRAINT "roll_call_marks_visitor_id_fk" FOREIGN KEY ("site_id","visitor_id","company_id") REFERENCES "public"."visitors"("site_id","id","company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_people" ADD CONSTRAINT "roll_call_people_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_people" ADD CONSTRAINT "roll_call_people_mark_id_fk" FOREIGN KEY ("site_id","mark_id","company_id") REFERENCES "public"."roll_call_marks"("site_id","id","company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_people" ADD CONSTRAINT "roll_call_people_visitor_id_fk" FOREIGN KEY ("site_id","visitor_id","company_id") REFERENCES "public"."visitors"("site_id","id","company_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_phones" ADD CONSTRAINT "roll_call_phones_site_id_fk" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitors" ADD CONSTRAINT "visitors_site_id_fk" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_mail_id_mail_outbox_id_fk" FOREIGN KEY ("mail_id") REFERENCES "public"."mail_outbox"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_tokens" ADD CONSTRAINT "staff_tokens_staff_id_fk" FOREIGN KEY ("company_id","staff_id") REFERENCES "public"."staff"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_log_company_id_day_index" ON "access_log" USING btree ("company_id","day");--> statement-breakpoint
CREATE INDEX "access_log_workers_worker_id_index" ON "access_log_workers" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "attendance_corrections_worker_id_attendance_id_index" ON "attendance_corrections" USING btree ("worker_id","attendance_id");--> statement-breakpoint
CREATE INDEX "mail_outbox_worker_id_queued_at_index" ON "mail_outbox" USING btree ("worker_id","queued_at");--> statement-breakpoint
CREATE INDEX "mail_outbox_company_id_queued_at_id_index" ON "mail_outbox" USING btree ("company_id","queued_at","id");--> statement-breakpoint
CREATE INDEX "mail_outbox_waiting" ON "mail_outbox" USING btree ("due_at","queued_at") WHERE status = 'waiting';--> statement-breakpoint
CREATE INDEX "roll_call_marks_site_id_at_index" ON "roll_call_marks" USING btree ("site_id","at");--> statement-breakpoint
CREATE INDEX "roll_call_marks_worker_id_index" ON "roll_call_marks" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "roll_call_marks_visitor_id_index" ON "roll_call_marks" USING btree ("visitor_id");--> statement-breakpoint
CREATE INDEX "roll_call_people_mark_id_index" ON "roll_call_people" USING btree ("mark_id");--> statement-breakpoint
CREATE INDEX "roll_call_people_worker_id_index" ON "roll_call_people" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "roll_call_people_visitor_id_index" ON "roll_call_people" USING btree ("visitor_id");--> statement-breakpoint
CREATE INDEX "visitors_site_id_left_at_index" ON "visitors" USING btree ("site_id","left_at");--> statement-breakpoint
CREATE INDEX "visitors_site_id_arrived_at_index" ON "visitors" USING btree ("site_id","arrived_at");--> statement-breakpoint
CREATE INDEX "authorization_codes_worker_id_index" ON "authorization_codes" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "mailed_codes_account_hash_index" ON "mailed_codes" USING btree ("account_hash");--> statement-breakpoint
CREATE INDEX "staff_tokens_staff_id_index" ON "staff_tokens" USING btree ("staff_id");--> statement-breakpoint
CREATE UNIQUE INDEX "attendance_worker_id_entry_client_id_index" ON "attendance" USING btree ("worker_id","entry_client_id") WHERE entry_client_id is not null;--> statement-breakpoint
CREATE INDEX "attendance_to_review" ON "attendance" USING btree ("company_id","started_at") WHERE review_flags <> '{}' and reviewed_at is null;--> statement-breakpoint
CREATE INDEX "attendance_over_a_day" ON "attendance" USING btree ("company_id") WHERE ended_at - started_at > interval '24 hours';--> statement-breakpoint
CREATE INDEX "pay_periods_unsettled" ON "pay_periods" USING btree ("company_id","start","id") WHERE not settled;--> statement-breakpoint
CREATE INDEX "pay_periods_worker_id_end_index" ON "pay_periods" USING btree ("worker_id","end");--> statement-breakpoint
ALTER TABLE "admin_keys" ADD CONSTRAINT "admin_keys_companyId_id_unique" UNIQUE("company_id","id");--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "attendance" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "attendance" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "payroll_select" ON "attendance" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "declarations" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid
  and (select true from attendance a where a.id = declarations.attendance_id));--> statement-breakpoint
CREATE POLICY "worker_update" ON "certifications" AS PERMISSIVE FOR UPDATE TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid and removed_at is null) WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid and removed_at is not null);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "certifications" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and worker_id in
  (select s.worker_id from site_workers s where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]) and s.withdrawn_at is null));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "certifications" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and worker_id in
  (select s.worker_id from site_workers s where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]) and s.withdrawn_at is null));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "admin_keys" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "admin_keys" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "companies" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_select" ON "companies" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "assignments" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "assignments" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and worker_id in
  (select s.worker_id from site_workers s where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]) and s.withdrawn_at is null) and (
  (by_hand and company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and document_id in (select d.id from documents d)) or (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid
  and document_id in (select d.id from documents d where d.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[])))
  or (worker_id, document_id) in (select s.worker_id, r.document_id
    from site_workers s join site_rams r using (site_id) where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]))));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "assignments" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and worker_id in
  (select s.worker_id from site_workers s where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]) and s.withdrawn_at is null) and (
  (by_hand and company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and document_id in (select d.id from documents d)) or (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid
  and document_id in (select d.id from documents d where d.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[])))
  or (worker_id, document_id) in (select s.worker_id, r.document_id
    from site_workers s join site_rams r using (site_id) where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]))));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "assignments" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and worker_id in
  (select s.worker_id from site_workers s where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]) and s.withdrawn_at is null) and (
  (by_hand and company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and document_id in (select d.id from documents d)) or (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid
  and document_id in (select d.id from documents d where d.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[])))
  or (worker_id, document_id) in (select s.worker_id, r.document_id
    from site_workers s join site_rams r using (site_id) where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]))));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "document_signatures" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid
  and exists (select from assignments a where a.id = document_signatures.assignment_id));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "document_versions" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and document_id in (select d.id from documents d));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "document_versions" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid
  and document_id in (select d.id from documents d where d.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[])));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "documents" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and (site_id is null
  or site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]) or id in (select r.document_id from site_rams r)));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "documents" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "documents" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "files" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and case purpose
  when 'document' then id in (select unnest(array[v.file_id, md5('repaired ' || v.file_id::text)::uuid])
    from document_versions v)
  when 'certification' then (select true from certifications c where c.worker_id = files.worker_id and files.id in (c.photo_file_id) limit 1)
  else (select true from document_signatures c where c.worker_id = files.worker_id and files.id in (c.signature_file_id, c.stamped_file_id) limit 1)
    or (select true from declarations c where c.worker_id = files.worker_id and files.id in (c.signature_file_id) limit 1) end);--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "files" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and worker_id is null);--> statement-breakpoint
CREATE POLICY "payroll_select" ON "files" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and (select true from claim_receipts c where c.worker_id = files.worker_id and files.id in (c.file_id) limit 1));--> statement-breakpoint
CREATE POLICY "payroll_select" ON "claim_decisions" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "claim_decisions" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_select" ON "claim_receipts" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_select" ON "claims" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_select" ON "hours_entries" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "hours_entries" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_delete" ON "hours_entries" AS PERMISSIVE FOR DELETE TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "pay_periods" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_select" ON "pay_periods" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "pay_periods" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_update" ON "pay_periods" AS PERMISSIVE FOR UPDATE TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_select" ON "period_steps" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "period_steps" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and client_id is null and state <> 'confirmed');--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "gate_codes" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "gate_codes" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "gate_codes" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "admin_update" ON "roll_call_links" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "roll_call_links" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "roll_call_links" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "roll_call_links" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_delete" ON "roll_call_links" AS PERMISSIVE FOR DELETE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "site_agreements" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "site_agreements" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "site_rams" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "site_rams" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_delete" ON "site_rams" AS PERMISSIVE FOR DELETE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "site_workers" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "site_workers" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "site_workers" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "sites" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "sites" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "payroll_select" ON "sites" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_delete" ON "worker_tokens" AS PERMISSIVE FOR DELETE TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "workers" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid
  and id in (select s.worker_id from site_workers s where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[])
    and (s.withdrawn_at is null or s.withdrawn_at > now() - interval '2 days' or exists
      (select from attendance a where a.worker_id = s.worker_id and a.site_id = s.site_id))));--> statement-breakpoint
CREATE POLICY "payroll_select" ON "workers" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "access_log" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "access_log" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and role = 'owner');--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "access_log" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and role = 'site_manager');--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "access_log" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and role = 'payroll');--> statement-breakpoint
CREATE POLICY "warden_insert" ON "access_log" AS PERMISSIVE FOR INSERT TO "cwc_warden" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and role = 'warden');--> statement-breakpoint
CREATE POLICY "admin_select" ON "access_log" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_select" ON "access_log" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (exists (select from access_log_workers w where w.entry_id = id));--> statement-breakpoint
CREATE POLICY "system_all" ON "access_log_batches" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "access_log_batches" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "access_log_batches" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "access_log_batches" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_insert" ON "access_log_batches" AS PERMISSIVE FOR INSERT TO "cwc_warden" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "access_log_workers" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "access_log_workers" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "access_log_workers" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "access_log_workers" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_insert" ON "access_log_workers" AS PERMISSIVE FOR INSERT TO "cwc_warden" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "access_log_workers" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_select" ON "access_log_workers" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "attendance_corrections" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "attendance_corrections" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "attendance_corrections" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "attendance_corrections" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "attendance_corrections" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "attendance_corrections" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "attendance_corrections" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "payroll_select" ON "attendance_corrections" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "file_slices" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "file_slices" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "file_slices" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "file_slices" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and (select true from files f
  where f.worker_id = file_slices.worker_id and f.id = file_slices.file_id));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "file_slices" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and (select true from files f
  where f.worker_id = file_slices.worker_id and f.id = file_slices.file_id));--> statement-breakpoint
CREATE POLICY "payroll_select" ON "file_slices" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and (select true from files f
  where f.worker_id = file_slices.worker_id and f.id = file_slices.file_id));--> statement-breakpoint
CREATE POLICY "system_all" ON "idempotency_keys" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "idempotency_keys" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "idempotency_keys" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "idempotency_keys" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "idempotency_keys" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and scope = concat(current_user, ' ', current_setting('cwc.site_ids', true)));--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "idempotency_keys" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and scope = concat(current_user, ' ', current_setting('cwc.site_ids', true)));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "idempotency_keys" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and scope = concat(current_user, ' ', current_setting('cwc.site_ids', true)));--> statement-breakpoint
CREATE POLICY "payroll_select" ON "idempotency_keys" AS PERMISSIVE FOR SELECT TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and scope = concat(current_user, ' ', current_setting('cwc.site_ids', true)));--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "idempotency_keys" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and scope = concat(current_user, ' ', current_setting('cwc.site_ids', true)));--> statement-breakpoint
CREATE POLICY "payroll_update" ON "idempotency_keys" AS PERMISSIVE FOR UPDATE TO "cwc_payroll" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and scope = concat(current_user, ' ', current_setting('cwc.site_ids', true)));--> statement-breakpoint
CREATE POLICY "system_all" ON "mail_outbox" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "mail_outbox" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "mail_outbox" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "payroll_insert" ON "mail_outbox" AS PERMISSIVE FOR INSERT TO "cwc_payroll" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "mail_outbox" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid or worker_id is null));--> statement-breakpoint
CREATE POLICY "worker_select" ON "mail_outbox" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid and (kind <> 'sign_in_code' or cause is not null));--> statement-breakpoint
CREATE POLICY "operator_insert" ON "mail_outbox" AS PERMISSIVE FOR INSERT TO "cwc_operator" WITH CHECK (worker_id is null);--> statement-breakpoint
CREATE POLICY "admin_select" ON "mail_outbox" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and (kind <> 'sign_in_code' or cause is not null));--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "mail_outbox" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and worker_id in
  (select s.worker_id from site_workers s where s.site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]) and s.withdrawn_at is null) and kind = 'invitation');--> statement-breakpoint
CREATE POLICY "system_all" ON "sweep_schedule" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "retention_periods" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "retention_periods" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "retention_periods" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "retention_periods" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "retention_periods" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "retention_periods" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "roll_call_marks" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "roll_call_marks" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "roll_call_marks" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "warden_select" ON "roll_call_marks" AS PERMISSIVE FOR SELECT TO "cwc_warden" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_insert" ON "roll_call_marks" AS PERMISSIVE FOR INSERT TO "cwc_warden" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_select" ON "roll_call_marks" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "roll_call_people" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "roll_call_people" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "roll_call_people" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "warden_insert" ON "roll_call_people" AS PERMISSIVE FOR INSERT TO "cwc_warden" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_select" ON "roll_call_people" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "roll_call_phones" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "warden_select" ON "roll_call_phones" AS PERMISSIVE FOR SELECT TO "cwc_warden" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_insert" ON "roll_call_phones" AS PERMISSIVE FOR INSERT TO "cwc_warden" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_update" ON "roll_call_phones" AS PERMISSIVE FOR UPDATE TO "cwc_warden" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_delete" ON "roll_call_phones" AS PERMISSIVE FOR DELETE TO "cwc_warden" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "visitors" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "visitors" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "visitors" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "visitors" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "site_manager_insert" ON "visitors" AS PERMISSIVE FOR INSERT TO "cwc_site_manager" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "site_manager_update" ON "visitors" AS PERMISSIVE FOR UPDATE TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "warden_insert" ON "visitors" AS PERMISSIVE FOR INSERT TO "cwc_warden" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_update" ON "visitors" AS PERMISSIVE FOR UPDATE TO "cwc_warden" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "visitors" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and full_name <> '');--> statement-breakpoint
CREATE POLICY "site_manager_select" ON "visitors" AS PERMISSIVE FOR SELECT TO "cwc_site_manager" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = any((select string_to_array(current_setting('cwc.site_ids', true), ',')::uuid[])::uuid[]) and full_name <> '');--> statement-breakpoint
CREATE POLICY "warden_select" ON "visitors" AS PERMISSIVE FOR SELECT TO "cwc_warden" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and site_id = nullif(current_setting('cwc.site_id', true), '')::uuid and full_name <> '');--> statement-breakpoint
CREATE POLICY "system_all" ON "authorization_codes" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "mailed_codes" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "signing_keys" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "staff" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "staff" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "staff" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "staff" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "staff" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "operator_insert" ON "staff" AS PERMISSIVE FOR INSERT TO "cwc_operator" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "staff_tokens" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
ALTER POLICY "worker_insert" ON "period_steps" TO cwc_worker WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid and state in ('confirmed', 'disputed')
  and admin_note is null and actor_name is null and entries_before is null
  and exists (select from period_steps asked
    where asked.period_id = period_steps.period_id and asked.position = period_steps.position - 1
      and asked.state = 'awaiting' and asked.revision = period_steps.revision));