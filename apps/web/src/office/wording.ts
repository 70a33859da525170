import {
  type ClaimState,
  type ComplianceStatus,
  type Doubt,
  type PayPeriodState,
  REVIEW_FLAG_NAMES,
  type StaffRole,
} from "@cwc/domain"
import type { Schemas } from "./api/client"
import type { Standing } from "./ui/status"

export const ROLE_NAMES: Record<StaffRole, string> = {
  owner: "Owner",
  site_manager: "Site manager",
  payroll: "Payroll",
}

export const INVITATION_STANDINGS: Record<Schemas["WorkerRecord"]["invitationState"], Standing> = {
  not_invited: ["Not invited", "warning"],
  mail_waiting: ["Mail waiting", "info"],
  mail_failed: ["Mail failed", "danger"],
  invited: ["Invited", "info"],
  signed_in: ["Signed in", "plain"],
}

export const COMPLIANCE_STANDINGS: Record<ComplianceStatus, Standing> = {
  compliant: ["Compliant", "success"],
  expiring: ["Expiring", "warning"],
  noncompliant: ["Non-compliant", "danger"],
}

export const PERIOD_STANDINGS: Record<PayPeriodState, Standing> = {
  awaiting: ["With the worker", "info"],
  disputed: ["Disputed", "danger"],
  resolved: ["Settled", "info"],
  confirmed: ["Confirmed", "success"],
  paid: ["Paid", "plain"],
  void: ["Void", "plain"],
}

export const CLAIM_STANDINGS: Record<ClaimState, Standing> = {
  draft: ["Draft", "plain"],
  submitted: ["Submitted", "warning"],
  approved: ["Approved", "success"],
  rejected: ["Rejected", "danger"],
  paid: ["Paid", "plain"],
}

export const DOUBT_NAMES: Record<Doubt, string> = {
  ...REVIEW_FLAG_NAMES,
  still_on_site: "Still on site",
  too_long: "Too long for one shift",
  overlaps: "Overlaps another visit",
}
