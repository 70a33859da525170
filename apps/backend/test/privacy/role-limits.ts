// What each database role may reach. This is stated apart from the policies, so that each checks the other.

export const namesIn = (list: string) => (list.match(/\w+/g) ?? []).sort()

const VISITS = "companies workers attendance attendance_corrections files"
const SITES = "sites site_workers site_agreements site_rams gate_codes"
const SAFETY =
  "declarations certifications documents document_versions assignments document_signatures"
const PAY = "pay_periods hours_entries period_steps claims claim_receipts claim_decisions"
const ROLL_CALLS = "roll_call_marks roll_call_people"
const LOG = "access_log access_log_workers"
const OF_A_WORKER = `${VISITS} ${SITES} ${SAFETY} ${PAY} ${ROLL_CALLS} ${LOG} file_slices
  worker_tokens deletion_requests retention_periods mail_outbox`

/** The tables in which each role finds any of the sample's rows. */
export const READS = {
  operator: "",
  warden: `sites site_workers workers attendance visitors roll_call_links roll_call_marks
    roll_call_phones`,
  payroll: `${VISITS} ${PAY} sites file_slices`,
  site_manager: `${VISITS} ${SITES} ${SAFETY} ${ROLL_CALLS} visitors roll_call_links mail_outbox`,
  worker: OF_A_WORKER,
  owner: `${OF_A_WORKER} visitors roll_call_links staff admin_keys idempotency_keys`,
}

const BY_STAFF = `${LOG} access_log_batches idempotency_keys mail_outbox`
const BY_PAYROLL = "pay_periods hours_entries period_steps claim_decisions"
const BY_MANAGERS = `${SITES} attendance attendance_corrections certifications documents
  document_versions assignments files visitors roll_call_links`

/** The tables that each role may add to or update. Only a worker's has signatures, and none has tokens. */
export const WRITES = {
  operator: "companies admin_keys staff mail_outbox",
  warden: `${LOG} access_log_batches ${ROLL_CALLS} roll_call_phones visitors`,
  payroll: `${BY_STAFF} ${BY_PAYROLL}`,
  site_manager: `${BY_STAFF} ${BY_MANAGERS}`,
  owner: `${BY_STAFF} ${BY_PAYROLL} ${BY_MANAGERS} workers deletion_requests staff admin_keys
    retention_periods`,
  worker: `attendance attendance_corrections declarations document_signatures certifications claims
    claim_receipts period_steps files file_slices deletion_requests mail_outbox`,
}

const NAME = "company_id id full_name trade deactivated_at erased_at"
const TIMES = `company_id id worker_id client_id site_id started_at ended_at end_guess check_in_at
  check_in_by entered_at check_out_method synced_at`
const MAIL_STATUS = "company_id id worker_id kind status cause queued_at sent_at"

/** Every column that a role may read, in the tables that also hold what it has no need of. */
export const COLUMNS = [
  ["worker", "gate_codes", "company_id site_id token_sha256 withdrawn_at"],
  ["worker", "mail_outbox", MAIL_STATUS],
  ["site_manager", "mail_outbox", MAIL_STATUS],
  [
    "site_manager",
    "workers",
    `${NAME} created_at email_hint required_cert_types invited_at first_signed_in_at`,
  ],
  ["payroll", "workers", `${NAME} created_at`],
  ["payroll", "sites", "company_id id name deactivated_at"],
  [
    "payroll",
    "attendance",
    `${TIMES} site_name check_in_source check_out_at check_out_source check_out_by review_flags
      reviewed_at reviewed_by`,
  ],
  ["warden", "workers", `${NAME} email_hint`],
  ["warden", "sites", "company_id id name assembly_point"],
  ["warden", "attendance", `${TIMES} clock_correction_ms entry_client_id`],
] as const
