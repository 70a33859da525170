import { APP_NAME, type KeepableRecords, type Language, phrase, type Translator } from "@cwc/domain"
import { inLanguages } from "../mail/in-languages"
import type { OutgoingMail } from "../mail/outbox"
import type { Kept, WorkerRecord } from "../workers/records"

const KEPT_RECORDS: Record<KeepableRecords, string> = {
  safety: phrase(
    "Safety records: your site visits without positions, declarations, roll calls, signed documents and certifications.",
  ),
  pay: phrase("Pay records: your hours, expense claims and receipts."),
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

export function deletionCancelledMail(
  worker: WorkerRecord,
  languages: readonly Language[],
): OutgoingMail {
  const { fullName: name, employerName: employer } = worker
  return {
    kind: "notice",
    companyId: worker.companyId,
    workerId: worker.id,
    to: worker.email,
    ...inLanguages(languages, ({ t }) => ({
      subject: t("Your deletion request was cancelled"),
      paragraphs: [
        t("Hello {{name}},", { name }),
        t(
          "{{employer}} has cancelled your request to delete your data from {{app}}. All your records have been kept.",
          { employer, app: APP_NAME },
        ),
        t("If you didn't agree to this, speak to them or ask again."),
      ],
    })),
  }
}

function whatWasKept({ t, formatDate }: Translator, kept: Kept | undefined): string[] {
  if (!kept) return [t("Nothing was kept.")]
  return [
    t("These records are kept under your name until {{date}} at the latest, and then deleted:", {
      date: formatDate(kept.until),
    }),
    ...kept.records.map((records) => t(KEPT_RECORDS[records])),
    t("Their reason: {{reason}}", { reason: kept.reason }),
  ]
}

export function erasedMail(
  worker: WorkerRecord,
  kept: Kept | undefined,
  languages: readonly Language[],
): OutgoingMail {
  const { fullName: name, employerName: employer } = worker
  return {
    kind: "erasure_notice",
    companyId: worker.companyId,
    to: worker.email,
    ...inLanguages(languages, (translator) => {
      const { t } = translator
      return {
        subject: t("Your data has been deleted"),
        paragraphs: [
          t("Hello {{name}},", { name }),
          t(
            "{{employer}} has deleted your data from {{app}}. You can no longer sign in as their worker.",
            { employer, app: APP_NAME },
          ),
          ...whatWasKept(translator, kept),
          t(
            "This doesn't cover their backups, or copies that they made earlier. Ask them about those.",
          ),
        ],
      }
    }),
  }
}
