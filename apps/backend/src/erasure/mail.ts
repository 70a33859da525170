import { APP_NAME, formatDate, type KeepableRecords } from "@cwc/domain"
import type { OutgoingMail } from "../mail/outbox"
import type { Kept, WorkerRecord } from "../workers/records"

const KEPT_RECORDS: Record<KeepableRecords, string> = {
  safety:
    "Safety records: your site visits without positions, declarations, roll calls, signed documents and certifications.",
  pay: "Pay records: your hours, expense claims and receipts.",
}

/** It doesn't name the worker, because erasure can't reach an owner's mailbox. */
export function deletionRequestedMail(
  worker: WorkerRecord,
  owner: string,
  publicUrl: string,
): OutgoingMail {
  return {
    kind: "notice",
    companyId: worker.companyId,
    workerId: worker.id,
    to: owner,
    subject: "A worker has asked for their data to be deleted",
    text: [
      `A worker at ${worker.employerName} has asked for their data to be deleted from ${APP_NAME}. They can't check in unless you cancel the request.`,
      "See who it is, and erase their data or cancel the request, in the office:",
      `${publicUrl}/office`,
    ].join("\n\n"),
  }
}

export function deletionCancelledMail(worker: WorkerRecord): OutgoingMail {
  return {
    kind: "notice",
    companyId: worker.companyId,
    workerId: worker.id,
    to: worker.email,
    subject: "Your deletion request was cancelled",
    text: [
      `Hello ${worker.fullName},`,
      `${worker.employerName} has cancelled your request to delete your data from ${APP_NAME}. All your records have been kept.`,
      "If you didn't agree to this, speak to them or ask again.",
    ].join("\n\n"),
  }
}

function whatWasKept(kept: Kept | undefined): string[] {
  if (!kept) return ["Nothing was kept."]
  return [
    `These records are kept under your name until ${formatDate(kept.until)} at the latest, and then deleted:`,
    ...kept.records.map((records) => KEPT_RECORDS[records]),
    `Their reason: ${kept.reason}`,
  ]
}

export function erasedMail(worker: WorkerRecord, kept: Kept | undefined): OutgoingMail {
  return {
    kind: "erasure_notice",
    companyId: worker.companyId,
    to: worker.email,
    subject: "Your data has been deleted",
    text: [
      `Hello ${worker.fullName},`,
      `${worker.employerName} has deleted your data from ${APP_NAME}. You can no longer sign in as their worker.`,
      ...whatWasKept(kept),
      "This doesn't cover their backups, or copies that they made earlier. Ask them about those.",
    ].join("\n\n"),
  }
}
