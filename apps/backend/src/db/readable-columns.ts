import type { RequestRole } from "./policies"

const MAIL_STATUS = "company_id, id, worker_id, kind, status, cause, queued_at, sent_at"

/**
 * Row policies choose rows. Where a role needs only part of a row, it may read only these columns,
 * so that a mistaken query fails instead of fetching an address, a position or a gate code.
 */
export const READABLE_COLUMNS: [role: RequestRole, table: string, columns: string][] = [
  ["worker", "mail_outbox", MAIL_STATUS],
  ["worker", "gate_codes", "company_id, site_id, token_sha256, withdrawn_at"],
  ["site_manager", "mail_outbox", MAIL_STATUS],
  ["payroll", "sites", "company_id, id, name, deactivated_at"],
  [
    "payroll",
    "attendance",
    `company_id, id, worker_id, client_id, site_id, site_name, started_at, ended_at, end_guess,
    check_in_at, check_in_source, check_in_by, entered_at, check_out_at, check_out_source, check_out_by,
    check_out_method, review_flags, reviewed_at, reviewed_by, synced_at`,
  ],
  ["warden", "sites", "company_id, id, name, assembly_point"],
  [
    "site_manager",
    "workers",
    `company_id, id, full_name, trade, email_hint, required_cert_types, invited_at, first_signed_in_at,
    deactivated_at, erased_at, created_at`,
  ],
  ["payroll", "workers", "company_id, id, full_name, trade, deactivated_at, erased_at, created_at"],
  ["warden", "workers", "company_id, id, full_name, trade, email_hint, deactivated_at, erased_at"],
  [
    "warden",
    "attendance",
    "company_id, id, worker_id, site_id, started_at, ended_at, end_guess, check_out_method, synced_at, check_in_by, entered_at, entry_client_id, client_id, check_in_at, clock_correction_ms",
  ],
]
