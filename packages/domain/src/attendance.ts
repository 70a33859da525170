import * as z from "zod"
import { HOUR_MS, type Instant } from "./dates"
import { idSchema, instantSchema, sha256Schema, versionSchema } from "./fields"
import { fileUrlSchema } from "./files"
import { fixSchema } from "./location"
import { GATE_CODE_MAX_LENGTH } from "./site"
import { WORDING } from "./wording"

/** Every request carries the phone's clock here, in ISO 8601, so that skew can be measured. */
export const DEVICE_TIME_HEADER = "x-device-time"

export const OVERDUE_AFTER_MS = 14 * HOUR_MS
export const MAX_RAMS_PER_SITE = 50

/** Longer than any shift: the worker has probably gone without checking out. */
export function isOverdue(checkInAt: Instant, now: Instant): boolean {
  return new Date(now).getTime() - new Date(checkInAt).getTime() > OVERDUE_AFTER_MS
}

const reviewFlagSchema = z.enum([
  "no_fix",
  "outside_boundary",
  "mocked_location",
  "clock_skew",
  "missed_check_out",
  "access_withdrawn",
  "signature_pending",
])
export type ReviewFlag = z.infer<typeof reviewFlagSchema>

const checkOutMethodSchema = z.enum(["manual", "auto_geofence", "admin"])
export type CheckOutMethod = z.infer<typeof checkOutMethodSchema>

export const attendanceSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  workerId: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  state: z.enum(["on_site", "off_site"]),
  checkInAt: instantSchema,
  checkInLat: z.number().nullable(),
  checkInLng: z.number().nullable(),
  checkInAccuracyM: z.number().nullable(),
  checkOutAt: instantSchema.nullable(),
  checkOutLat: z.number().nullable(),
  checkOutLng: z.number().nullable(),
  checkOutMethod: checkOutMethodSchema.nullable(),
  reviewFlags: z.array(reviewFlagSchema),
  syncedAt: instantSchema,
})
export type Attendance = z.infer<typeof attendanceSchema>

const ramsShownSchema = z.array(z.object({ documentId: idSchema, version: versionSchema }))
export type RamsShown = z.infer<typeof ramsShownSchema>

const declarationAnswersSchema = z.object({
  ppe: z.literal(true, "Confirm that you are wearing the right PPE."),
  ramsAck: z.literal(true, "Acknowledge the site's RAMS."),
  fitForWork: z.literal(true, WORDING.unfitForWork),
  masterAgreementAccepted: z.literal(true, "Accept the site's master safety agreement."),
})

export const checkInRequestSchema = z.object({
  clientId: idSchema,
  qrToken: z.string(WORDING.wrongSite).trim().max(GATE_CODE_MAX_LENGTH, WORDING.wrongSite),
  checkInAt: instantSchema,
  fix: fixSchema.nullable().default(null),
  declaration: declarationAnswersSchema.extend({
    agreementVersion: versionSchema,
    rams: ramsShownSchema.max(MAX_RAMS_PER_SITE),
    signatureSha256: sha256Schema,
  }),
})
export type CheckInRequest = z.infer<typeof checkInRequestSchema>

export const checkOutRequestSchema = z.object({
  clientId: idSchema,
  checkOutAt: instantSchema,
  method: checkOutMethodSchema.exclude(["admin"], "The method must be manual or auto_geofence."),
  fix: fixSchema.nullable().default(null),
})
export type CheckOutRequest = z.infer<typeof checkOutRequestSchema>

export const declarationRequestSchema = z.object({
  clientId: idSchema,
  attendanceId: idSchema.describe("The attendance's id, or its check-in's clientId."),
  signatureUrl: fileUrlSchema,
  signedAt: instantSchema,
})
export type DeclarationRequest = z.infer<typeof declarationRequestSchema>

export const declarationSchema = z.object({
  id: idSchema,
  attendanceId: idSchema,
  ppe: z.boolean(),
  ramsAck: z.boolean(),
  fitForWork: z.boolean(),
  masterAgreementAccepted: z.boolean(),
  agreementVersion: versionSchema,
  rams: ramsShownSchema,
  signatureUrl: fileUrlSchema,
  signedAt: instantSchema,
})
export type Declaration = z.infer<typeof declarationSchema>

/** What each answer means. The site record quotes these, so a rewording needs a stored version. */
export const DECLARATION_STATEMENTS = {
  ppe: "I am wearing the required PPE.",
  ramsAck: "I have read and will follow the site RAMS.",
  fitForWork: "I am well, rested and free of drink or drugs.",
  masterAgreementAccepted: "I accept the site's master safety agreement.",
} as const
