CREATE TABLE "attendance" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"end_guess" text,
	"clock_correction_ms" double precision DEFAULT 0,
	"check_in_at" timestamp(3) with time zone NOT NULL,
	"check_in_lat" double precision,
	"check_in_lng" double precision,
	"check_in_accuracy_m" double precision,
	"check_out_client_id" uuid,
	"check_out_at" timestamp(3) with time zone,
	"check_out_lat" double precision,
	"check_out_lng" double precision,
	"check_out_method" text,
	"review_flags" text[] NOT NULL,
	"ppe" boolean NOT NULL,
	"rams_ack" boolean NOT NULL,
	"fit_for_work" boolean NOT NULL,
	"master_agreement_accepted" boolean NOT NULL,
	"agreement_version" integer NOT NULL,
	"rams" jsonb NOT NULL,
	"signature_sha256" text NOT NULL,
	"synced_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "attendance_workerId_id_unique" UNIQUE("worker_id","id"),
	CONSTRAINT "attendance_clientId_workerId_unique" UNIQUE("client_id","worker_id"),
	CONSTRAINT "attendance_ends_after_it_starts" CHECK (check_out_at >= check_in_at and ended_at >= started_at),
	CONSTRAINT "attendance_ends_on_both_clocks" CHECK ((check_out_at is null) = (ended_at is null))
);
--> statement-breakpoint
ALTER TABLE "attendance" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "declarations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"attendance_id" uuid NOT NULL,
	"signature_file_id" uuid NOT NULL,
	"signed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "declarations_attendanceId_unique" UNIQUE("attendance_id"),
	CONSTRAINT "declarations_workerId_clientId_unique" UNIQUE("worker_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "declarations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "certifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"type" text NOT NULL,
	"number" text NOT NULL,
	"expires_on" date NOT NULL,
	"photo_file_id" uuid NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "certifications_workerId_clientId_unique" UNIQUE("worker_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "certifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "admin_keys" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	CONSTRAINT "admin_keys_companyId_unique" UNIQUE("company_id")
);
--> statement-breakpoint
ALTER TABLE "admin_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "companies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "assignments_workerId_id_unique" UNIQUE("worker_id","id"),
	CONSTRAINT "assignments_workerId_documentId_unique" UNIQUE("worker_id","document_id")
);
--> statement-breakpoint
ALTER TABLE "assignments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_signatures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"document_version" integer NOT NULL,
	"signature_file_id" uuid NOT NULL,
	"signed_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"stamped_file_id" uuid,
	"stamp_attempts" integer DEFAULT 0 NOT NULL,
	"stamp_due_at" timestamp(3) with time zone DEFAULT 'epoch' NOT NULL,
	CONSTRAINT "document_signatures_workerId_clientId_unique" UNIQUE("worker_id","client_id"),
	CONSTRAINT "document_signatures_assignmentId_documentVersion_unique" UNIQUE("assignment_id","document_version")
);
--> statement-breakpoint
ALTER TABLE "document_signatures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_versions" (
	"company_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"title" text NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "document_versions_document_id_version_pk" PRIMARY KEY("document_id","version")
);
--> statement-breakpoint
ALTER TABLE "document_versions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"type" text NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "documents_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid,
	"client_id" uuid,
	"purpose" text NOT NULL,
	"type" text NOT NULL,
	"sha256" text NOT NULL,
	"content" "bytea" NOT NULL,
	"base_file_id" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "files_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "files_workerId_id_unique" UNIQUE("worker_id","id"),
	CONSTRAINT "files_workerId_clientId_unique" UNIQUE("worker_id","client_id"),
	CONSTRAINT "files_only_copies_have_a_base" CHECK (base_file_id is null or purpose = 'stamped_copy')
);
--> statement-breakpoint
ALTER TABLE "files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "claim_decisions" (
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"claim_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"state" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"admin_note" text,
	CONSTRAINT "claim_decisions_claim_id_position_pk" PRIMARY KEY("claim_id","position")
);
--> statement-breakpoint
ALTER TABLE "claim_decisions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "claim_receipts" (
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"claim_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "claim_receipts_claim_id_position_pk" PRIMARY KEY("claim_id","position")
);
--> statement-breakpoint
ALTER TABLE "claim_receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"date" date NOT NULL,
	"category" text NOT NULL,
	"amount_pence" integer NOT NULL,
	"description" text NOT NULL,
	"submitted_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "claims_workerId_id_unique" UNIQUE("worker_id","id"),
	CONSTRAINT "claims_workerId_clientId_unique" UNIQUE("worker_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "claims" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "hours_entries" (
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"period_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"date" date NOT NULL,
	"hours" double precision NOT NULL,
	"site_id" uuid NOT NULL,
	CONSTRAINT "hours_entries_period_id_position_pk" PRIMARY KEY("period_id","position")
);
--> statement-breakpoint
ALTER TABLE "hours_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pay_periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	CONSTRAINT "pay_periods_workerId_id_unique" UNIQUE("worker_id","id")
);
--> statement-breakpoint
ALTER TABLE "pay_periods" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "period_steps" (
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"period_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"state" text NOT NULL,
	"revision" integer NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"client_id" uuid,
	"dispute_reason" text,
	"admin_note" text,
	CONSTRAINT "period_steps_period_id_position_pk" PRIMARY KEY("period_id","position"),
	CONSTRAINT "period_steps_workerId_clientId_state_unique" UNIQUE("worker_id","client_id","state")
);
--> statement-breakpoint
ALTER TABLE "period_steps" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limit_counts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_limit_counts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT true NOT NULL,
	"invitee_key" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_attempts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_clients" (
	"id" text PRIMARY KEY NOT NULL,
	"client_id" text NOT NULL,
	"token_endpoint_auth_method" text NOT NULL,
	"skip_consent" boolean NOT NULL,
	CONSTRAINT "sign_in_clients_clientId_unique" UNIQUE("client_id")
);
--> statement-breakpoint
ALTER TABLE "sign_in_clients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_grants" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"token" text NOT NULL,
	"client_id" text NOT NULL,
	"session_id" text,
	"authorization_code_id" text,
	"scopes" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_grants" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"token" text NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "sign_in_sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "sign_in_sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "gate_codes" (
	"token_sha256" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"withdrawn_at" timestamp(3) with time zone
);
--> statement-breakpoint
ALTER TABLE "gate_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "roll_call_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"secret_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "roll_call_links_secretHash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
ALTER TABLE "roll_call_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "site_agreements" (
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "site_agreements_site_id_version_pk" PRIMARY KEY("site_id","version")
);
--> statement-breakpoint
ALTER TABLE "site_agreements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "site_rams" (
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	CONSTRAINT "site_rams_site_id_document_id_pk" PRIMARY KEY("site_id","document_id")
);
--> statement-breakpoint
ALTER TABLE "site_rams" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "site_workers" (
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"withdrawn_at" timestamp(3) with time zone,
	CONSTRAINT "site_workers_worker_id_site_id_pk" PRIMARY KEY("worker_id","site_id")
);
--> statement-breakpoint
ALTER TABLE "site_workers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"boundary" jsonb NOT NULL,
	"agreement_version" integer NOT NULL,
	"deactivated_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sites_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "sites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"requested_at" timestamp(3) with time zone NOT NULL,
	"cancelled_at" timestamp(3) with time zone,
	CONSTRAINT "deletion_requests_worker_id_client_id_pk" PRIMARY KEY("worker_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "deletion_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "worker_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"last_used_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "worker_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "workers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"auth_subject" text DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"full_name" text NOT NULL,
	"trade" text NOT NULL,
	"phone_verified" boolean DEFAULT false NOT NULL,
	"required_cert_types" text[] DEFAULT '{}' NOT NULL,
	"invite_token_hash" text NOT NULL,
	"deactivated_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "workers_authSubject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "workers_inviteTokenHash_unique" UNIQUE("invite_token_hash"),
	CONSTRAINT "workers_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "workers_email_companyId_unique" UNIQUE("email","company_id")
);
--> statement-breakpoint
ALTER TABLE "workers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_site_id_fk" FOREIGN KEY ("worker_id","site_id") REFERENCES "public"."site_workers"("worker_id","site_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "declarations" ADD CONSTRAINT "declarations_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "declarations" ADD CONSTRAINT "declarations_attendance_id_fk" FOREIGN KEY ("worker_id","attendance_id") REFERENCES "public"."attendance"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "declarations" ADD CONSTRAINT "declarations_signature_file_id_fk" FOREIGN KEY ("worker_id","signature_file_id") REFERENCES "public"."files"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_photo_file_id_fk" FOREIGN KEY ("worker_id","photo_file_id") REFERENCES "public"."files"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_keys" ADD CONSTRAINT "admin_keys_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_document_id_fk" FOREIGN KEY ("company_id","document_id") REFERENCES "public"."documents"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_signatures" ADD CONSTRAINT "document_signatures_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_signatures" ADD CONSTRAINT "document_signatures_assignment_id_fk" FOREIGN KEY ("worker_id","assignment_id") REFERENCES "public"."assignments"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_signatures" ADD CONSTRAINT "document_signatures_signature_file_id_fk" FOREIGN KEY ("worker_id","signature_file_id") REFERENCES "public"."files"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_signatures" ADD CONSTRAINT "document_signatures_stamped_file_id_fk" FOREIGN KEY ("worker_id","stamped_file_id") REFERENCES "public"."files"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_document_id_fk" FOREIGN KEY ("company_id","document_id") REFERENCES "public"."documents"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_file_id_fk" FOREIGN KEY ("company_id","file_id") REFERENCES "public"."files"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_base_file_id_fk" FOREIGN KEY ("company_id","base_file_id") REFERENCES "public"."files"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_decisions" ADD CONSTRAINT "claim_decisions_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_decisions" ADD CONSTRAINT "claim_decisions_claim_id_fk" FOREIGN KEY ("worker_id","claim_id") REFERENCES "public"."claims"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_receipts" ADD CONSTRAINT "claim_receipts_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_receipts" ADD CONSTRAINT "claim_receipts_claim_id_fk" FOREIGN KEY ("worker_id","claim_id") REFERENCES "public"."claims"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_receipts" ADD CONSTRAINT "claim_receipts_file_id_fk" FOREIGN KEY ("worker_id","file_id") REFERENCES "public"."files"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hours_entries" ADD CONSTRAINT "hours_entries_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hours_entries" ADD CONSTRAINT "hours_entries_site_id_fk" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hours_entries" ADD CONSTRAINT "hours_entries_period_id_fk" FOREIGN KEY ("worker_id","period_id") REFERENCES "public"."pay_periods"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_periods" ADD CONSTRAINT "pay_periods_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_steps" ADD CONSTRAINT "period_steps_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_steps" ADD CONSTRAINT "period_steps_period_id_fk" FOREIGN KEY ("worker_id","period_id") REFERENCES "public"."pay_periods"("worker_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_attempts" ADD CONSTRAINT "sign_in_attempts_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_sign_in_attempts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."sign_in_attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_grants" ADD CONSTRAINT "sign_in_grants_user_id_sign_in_attempts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."sign_in_attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_sessions" ADD CONSTRAINT "sign_in_sessions_user_id_sign_in_attempts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."sign_in_attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_codes" ADD CONSTRAINT "gate_codes_site_id_fk" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_links" ADD CONSTRAINT "roll_call_links_site_id_fk" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_agreements" ADD CONSTRAINT "site_agreements_site_id_fk" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_rams" ADD CONSTRAINT "site_rams_site_id_fk" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_rams" ADD CONSTRAINT "site_rams_document_id_fk" FOREIGN KEY ("company_id","document_id") REFERENCES "public"."documents"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_workers" ADD CONSTRAINT "site_workers_site_id_fk" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_workers" ADD CONSTRAINT "site_workers_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "worker_tokens" ADD CONSTRAINT "worker_tokens_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "attendance_one_open_per_worker" ON "attendance" USING btree ("worker_id") WHERE check_out_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "attendance_worker_id_check_out_client_id_index" ON "attendance" USING btree ("worker_id","check_out_client_id") WHERE check_out_client_id is not null;--> statement-breakpoint
CREATE INDEX "attendance_company_id_started_at_index" ON "attendance" USING btree ("company_id","started_at");--> statement-breakpoint
CREATE INDEX "attendance_site_id_started_at_index" ON "attendance" USING btree ("site_id","started_at");--> statement-breakpoint
CREATE INDEX "attendance_site_id_ended_at_index" ON "attendance" USING btree ("site_id","ended_at");--> statement-breakpoint
CREATE INDEX "attendance_site_id_synced_at_index" ON "attendance" USING btree ("site_id","synced_at") WHERE end_guess = 'arrived_late';--> statement-breakpoint
CREATE INDEX "certifications_company_id_created_at_id_index" ON "certifications" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "assignments_document_id_created_at_id_index" ON "assignments" USING btree ("document_id","created_at","id");--> statement-breakpoint
CREATE INDEX "assignments_company_id_created_at_id_index" ON "assignments" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "document_signatures_to_stamp" ON "document_signatures" USING btree ("stamp_attempts","received_at") WHERE stamped_file_id is null;--> statement-breakpoint
CREATE INDEX "documents_company_id_created_at_id_index" ON "documents" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "files_base_file_id_index" ON "files" USING btree ("base_file_id") WHERE base_file_id is not null;--> statement-breakpoint
CREATE INDEX "claim_decisions_worker_id_index" ON "claim_decisions" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "claim_receipts_worker_id_index" ON "claim_receipts" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "claims_company_id_created_at_id_index" ON "claims" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "hours_entries_worker_id_index" ON "hours_entries" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "pay_periods_company_id_start_id_index" ON "pay_periods" USING btree ("company_id","start","id");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_worker_id_index" ON "sign_in_attempts" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_email_index" ON "sign_in_attempts" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_invitee_key_index" ON "sign_in_attempts" USING btree ("invitee_key");--> statement-breakpoint
CREATE INDEX "sign_in_codes_identifier_index" ON "sign_in_codes" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "sign_in_codes_user_id_index" ON "sign_in_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_grants_user_id_index" ON "sign_in_grants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_sessions_user_id_index" ON "sign_in_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "gate_codes_site_id_index" ON "gate_codes" USING btree ("site_id") WHERE withdrawn_at is null;--> statement-breakpoint
CREATE INDEX "roll_call_links_site_id_index" ON "roll_call_links" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "site_workers_site_id_index" ON "site_workers" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "worker_tokens_worker_id_index" ON "worker_tokens" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "workers_company_id_created_at_id_index" ON "workers" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE POLICY "system_all" ON "attendance" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "attendance" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "attendance" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_update" ON "attendance" AS PERMISSIVE FOR UPDATE TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "attendance" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "attendance" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_select" ON "attendance" AS PERMISSIVE FOR SELECT TO "cwc_warden" USING (site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "declarations" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "declarations" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "declarations" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "declarations" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "certifications" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "certifications" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "certifications" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid and not verified);--> statement-breakpoint
CREATE POLICY "admin_select" ON "certifications" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "certifications" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "certifications" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "admin_keys" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "admin_keys" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "admin_keys" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "operator_insert" ON "admin_keys" AS PERMISSIVE FOR INSERT TO "cwc_operator" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "companies" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "companies" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "companies" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "operator_insert" ON "companies" AS PERMISSIVE FOR INSERT TO "cwc_operator" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "assignments" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "assignments" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "assignments" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "assignments" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "document_signatures" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "document_signatures" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "document_signatures" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid and stamped_file_id is null);--> statement-breakpoint
CREATE POLICY "admin_select" ON "document_signatures" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "document_versions" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "document_versions" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "document_versions" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "document_versions" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "documents" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "documents" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "documents" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "documents" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "documents" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "files" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "files" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid or worker_id is null));--> statement-breakpoint
CREATE POLICY "worker_insert" ON "files" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid and purpose <> 'stamped_copy');--> statement-breakpoint
CREATE POLICY "admin_select" ON "files" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "files" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and worker_id is null);--> statement-breakpoint
CREATE POLICY "system_all" ON "claim_decisions" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "claim_decisions" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "claim_decisions" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "claim_decisions" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "claim_receipts" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "claim_receipts" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "claim_receipts" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid and not exists (
  select from claim_decisions decision where decision.claim_id = claim_receipts.claim_id));--> statement-breakpoint
CREATE POLICY "admin_select" ON "claim_receipts" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "claims" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "claims" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "claims" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "claims" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "hours_entries" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "hours_entries" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "hours_entries" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "hours_entries" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "hours_entries" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "pay_periods" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "pay_periods" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "pay_periods" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "pay_periods" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "period_steps" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "period_steps" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "period_steps" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid and state in ('confirmed', 'disputed')
  and admin_note is null and exists (select from period_steps asked
    where asked.period_id = period_steps.period_id and asked.position = period_steps.position - 1
      and asked.state = 'awaiting' and asked.revision = period_steps.revision));--> statement-breakpoint
CREATE POLICY "admin_select" ON "period_steps" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "period_steps" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and client_id is null and state <> 'confirmed');--> statement-breakpoint
CREATE POLICY "system_all" ON "rate_limit_counts" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "sign_in_attempts" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "sign_in_clients" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "sign_in_codes" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "sign_in_grants" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "sign_in_sessions" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_all" ON "gate_codes" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "gate_codes" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "gate_codes" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "gate_codes" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "gate_codes" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "roll_call_links" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "roll_call_links" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "roll_call_links" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "roll_call_links" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_select" ON "roll_call_links" AS PERMISSIVE FOR SELECT TO "cwc_warden" USING (site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "site_agreements" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "site_agreements" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "site_agreements" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "site_agreements" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "site_rams" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "site_rams" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "site_rams" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "site_rams" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "site_rams" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "site_workers" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "site_workers" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "site_workers" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "site_workers" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "site_workers" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_select" ON "site_workers" AS PERMISSIVE FOR SELECT TO "cwc_warden" USING (site_id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "sites" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "sites" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "sites" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "sites" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "sites" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_select" ON "sites" AS PERMISSIVE FOR SELECT TO "cwc_warden" USING (id = nullif(current_setting('cwc.site_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "deletion_requests" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "deletion_requests" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "worker_insert" ON "deletion_requests" AS PERMISSIVE FOR INSERT TO "cwc_worker" WITH CHECK (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "deletion_requests" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "deletion_requests" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "worker_tokens" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "worker_tokens" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (worker_id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "worker_tokens" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "worker_tokens" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "system_all" ON "workers" AS PERMISSIVE FOR ALL TO "cwc_system" USING (true);--> statement-breakpoint
CREATE POLICY "worker_select" ON "workers" AS PERMISSIVE FOR SELECT TO "cwc_worker" USING (id = nullif(current_setting('cwc.worker_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_select" ON "workers" AS PERMISSIVE FOR SELECT TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "workers" AS PERMISSIVE FOR INSERT TO "cwc_admin" WITH CHECK (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_update" ON "workers" AS PERMISSIVE FOR UPDATE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "workers" AS PERMISSIVE FOR DELETE TO "cwc_admin" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "warden_select" ON "workers" AS PERMISSIVE FOR SELECT TO "cwc_warden" USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid
  and id in (select s.worker_id from site_workers s where s.site_id = nullif(current_setting('cwc.site_id', true), '')::uuid));