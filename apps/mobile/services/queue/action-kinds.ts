import {
  type CertificationRequest,
  type CheckInRequest,
  type CheckOutRequest,
  type ClaimRequest,
  type ConfirmHoursRequest,
  type DeclarationRequest,
  type DeletionRequest,
  type DisputeHoursRequest,
  type SignRequest,
  type UploadPurpose,
} from "@cwc/domain"
import { formatPence, t } from "@/lib/words"
import type { ResourceName } from "@/services/records/resources"
import type { Action, ActionKind, Attachment, PayloadOf } from "./action"

/** Most urgent first. A gate signature has its own, so that it never holds up a later check-out. */
export const LANES = ["attendance", "gate-signature", "other"] as const
export type LaneName = (typeof LANES)[number]

export type Step =
  | { lane: LaneName; upload: Attachment; purpose: UploadPurpose }
  | { lane: LaneName; path: string; body: object; updates: ResourceName | null }

interface KindDefinition<Kind extends ActionKind> {
  label(payload: PayloadOf<Kind>): string
  /** Its requests, in order. `uploadedUrls` is complete by the time a step that uses it is sent. */
  steps(action: Action<Kind>): Step[]
}

function uploads(action: Action, purpose: UploadPurpose, lane: LaneName = "other"): Step[] {
  return action.attachments.map((upload) => ({ lane, upload, purpose }))
}

function post<Body extends object>(
  path: string,
  updates: ResourceName | null,
  body: Body,
  lane: LaneName = "other",
): Step {
  return { lane, path, body, updates }
}

const KINDS: { [Kind in ActionKind]: KindDefinition<Kind> } = {
  checkIn: {
    label: ({ siteName }) => t("Check in at {{siteName}}", { siteName }),
    steps(action) {
      const {
        clientId,
        createdAt,
        uploadedUrls: [signatureUrl = ""],
      } = action
      const { qrToken, fix, answers, shown, agreementVersion, rams, signatureSha256 } =
        action.payload
      const declaration = { ...answers, agreementVersion, rams, signatureSha256, shown }
      // The server judges the answers, so they go as they were given.
      const checkIn: Record<keyof CheckInRequest, unknown> = {
        clientId,
        qrToken,
        checkInAt: createdAt,
        fix,
        declaration,
      }
      const signed: DeclarationRequest = {
        clientId,
        attendanceId: clientId,
        signatureUrl,
        signedAt: createdAt,
      }
      return [
        post("/attendance", "attendance", checkIn, "attendance"),
        ...uploads(action, "signature", "gate-signature"),
        post("/declarations", null, signed, "gate-signature"),
      ]
    },
  },
  checkOut: {
    label: ({ siteName }) => t("Check out of {{siteName}}", { siteName }),
    steps({ clientId, createdAt, payload }) {
      const { checkInClientId, method, fix, source, leftAt = createdAt } = payload
      const body: CheckOutRequest = { clientId, checkOutAt: leftAt, method, fix, source }
      return [post(`/attendance/${checkInClientId}/check-out`, "attendance", body, "attendance")]
    },
  },
  signDocument: {
    label: ({ title }) => t("Sign {{title}}", { title }),
    steps(action) {
      const {
        clientId,
        createdAt,
        payload,
        uploadedUrls: [signatureUrl = ""],
      } = action
      const body: SignRequest = {
        clientId,
        documentVersion: payload.documentVersion,
        signatureUrl,
        signedAt: createdAt,
      }
      return [
        ...uploads(action, "signature"),
        post(`/assignments/${payload.assignmentId}/sign`, "assignments", body),
      ]
    },
  },
  confirmHours: {
    label: ({ dates }) => t("Confirm hours for {{dates}}", { dates }),
    steps({ clientId, createdAt, payload: { periodId, revision } }) {
      const body: ConfirmHoursRequest = { clientId, revision, answeredAt: createdAt }
      return [post(`/pay-periods/${periodId}/confirm`, "payPeriods", body)]
    },
  },
  disputeHours: {
    label: ({ dates }) => t("Dispute hours for {{dates}}", { dates }),
    steps({ clientId, createdAt, payload: { periodId, revision, reason } }) {
      const body: DisputeHoursRequest = { clientId, revision, reason, answeredAt: createdAt }
      return [post(`/pay-periods/${periodId}/dispute`, "payPeriods", body)]
    },
  },
  submitClaim: {
    label: ({ amountPence }) => t("Claim {{amount}}", { amount: formatPence(amountPence) }),
    steps(action) {
      const { clientId, createdAt, payload, uploadedUrls } = action
      const body: ClaimRequest = {
        ...payload,
        clientId,
        receiptUrls: uploadedUrls,
        submittedAt: createdAt,
      }
      return [...uploads(action, "receipt"), post("/claims", "claims", body)]
    },
  },
  addCertification: {
    label: ({ type }) => t("Add {{type}}", { type }),
    steps(action) {
      const {
        clientId,
        payload,
        uploadedUrls: [photoUrl = payload.photoUrl ?? ""],
      } = action
      const body: CertificationRequest = { ...payload, clientId, photoUrl }
      return [...uploads(action, "certification"), post("/certifications", "certifications", body)]
    },
  },
  removeCertification: {
    label: ({ type }) => t("Remove {{type}}", { type }),
    steps: ({ clientId, payload }) => [
      post(`/certifications/${payload.cardClientId}/remove`, "certifications", { clientId }),
    ],
  },
  requestDeletion: {
    label: () => t("Request data deletion"),
    steps({ clientId, createdAt }) {
      const body: DeletionRequest = { clientId, requestedAt: createdAt }
      return [post("/me/deletion", "me", body)]
    },
  },
}

export function labelOf<Kind extends ActionKind>(action: Action<Kind>): string {
  return KINDS[action.kind].label(action.payload)
}

/** The request to send next, or undefined once all have been answered. */
export function nextStepOf<Kind extends ActionKind>(action: Action<Kind>): Step | undefined {
  return KINDS[action.kind].steps(action)[action.stepsDone]
}
