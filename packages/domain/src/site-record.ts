import * as z from "zod"
import {
  attendanceSchema,
  type ReviewFlag,
  reviewFlagSchema,
  type TimeSource,
  timeSourceSchema,
} from "./attendance"
import { formatInstant } from "./dates"
import { declarationSchema } from "./declaration"
import { statementsSchema } from "./declaration-words"
import { idSchema, instantSchema, paragraphSchema, sha256Schema, versionSchema } from "./fields"
import { fileUrlSchema } from "./files"
import { languageSchema } from "./language"
import { ppeListSchema } from "./ppe"

export const REVIEW_FLAG_NAMES: Record<ReviewFlag, string> = {
  no_fix: "No location",
  outside_boundary: "Checked in away from the site",
  mocked_location: "Simulated location",
  clock_skew: "Phone's clock was wrong",
  missed_check_out: "Missed check-out",
  access_withdrawn: "Sent after the code or access was withdrawn",
  signature_pending: "Signature not received",
  earlier_version: "Signed an earlier version",
  no_declaration: "No declaration",
}

const SOURCE_NAMES: Record<TimeSource, string> = {
  phone: "Seen by the phone",
  stated: "Stated later by the worker",
  entered: "Entered by someone else",
  guessed: "Guessed",
}

/** How a time came about, as the office reads it. */
export function describeSource(source: TimeSource, by: string | null): string {
  return source === "entered" && by ? `Entered by ${by}` : SOURCE_NAMES[source]
}

const visitTimesSchema = z.object({
  startedAt: instantSchema.describe("When the visit began, corrected for the phone's clock."),
  endedAt: instantSchema.nullable(),
  checkInSource: timeSourceSchema,
  checkOutSource: timeSourceSchema.nullable(),
  checkInBy: z.string().nullable(),
  checkOutBy: z.string().nullable(),
})

const correctionSchema = z
  .object({
    at: instantSchema,
    by: z.string().nullable().describe("Null where the worker's own check-out brought it about."),
    reason: z.string(),
    earlier: visitTimesSchema.describe("The times that were set aside."),
  })
  .meta({ id: "AttendanceCorrection" })
export type Correction = z.infer<typeof correctionSchema>

export function describeCorrection(
  { at, by, reason, earlier }: Correction,
  formatTime: (instant: string) => string | null = formatInstant,
): string {
  const times = [earlier.startedAt, earlier.endedAt].flatMap((time) =>
    time ? formatTime(time) : [],
  )
  return `${times.join(" to ")} was set aside${by ? ` by ${by}` : ""} on ${formatInstant(at)}: ${reason}`
}

/** A visit as the office reads it. The optional fields are those that payroll doesn't get. */
export const siteRecordSchema = attendanceSchema
  .partial({
    checkInLat: true,
    checkInLng: true,
    checkInAccuracyM: true,
    checkOutLat: true,
    checkOutLng: true,
  })
  .extend({
    ...visitTimesSchema.shape,
    fullName: z.string(),
    trade: z.string(),
    enteredAt: instantSchema.nullable().describe("When someone on the gate signed the worker in."),
    overdue: z.boolean().describe("Open for more than 14 hours."),
    reviewFlags: z.array(reviewFlagSchema),
    reviewedAt: instantSchema.nullable(),
    reviewedBy: z.string().nullable(),
    corrections: z.array(correctionSchema),
    declarationId: idSchema.nullable().optional(),
  })
  .meta({ id: "SiteRecord" })
export type SiteRecord = z.infer<typeof siteRecordSchema>

export const correctionReasonSchema = paragraphSchema("the reason", 500)

export const timesCorrectionSchema = z
  .object({
    startedAt: instantSchema.optional(),
    endedAt: instantSchema.optional(),
    reason: correctionReasonSchema,
  })
  .refine(({ startedAt, endedAt }) => startedAt || endedAt, "Give startedAt, endedAt or both.")
export type TimesCorrection = z.infer<typeof timesCorrectionSchema>

export const siteSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    active: z.boolean(),
    onSite: z.int().describe("Workers with an open visit, overdue ones included."),
    overdue: z.int(),
    flagged: z.int().describe("Visits with doubts that nobody has reviewed."),
    visitors: z.int().optional().describe("Those not signed out. Left out for payroll."),
    wardenLinks: z.int().optional().describe("Those that still work. Left out for payroll."),
  })
  .meta({ id: "SiteSummary" })
export type SiteSummary = z.infer<typeof siteSummarySchema>

const declaredTermsSchema = z.object({
  siteId: idSchema,
  siteName: z.string().describe("As it was shown."),
  language: languageSchema,
  statements: statementsSchema.describe("The four items, in English."),
  statementsShown: statementsSchema.describe("The four items, in the exact words shown."),
  requiredPpe: ppeListSchema,
  ppeNames: z.array(z.string()).optional().describe("The PPE, in the exact words shown."),
  agreementVersion: versionSchema,
  masterAgreementText: z.string().describe("The version agreed, in English."),
  agreementShown: z.object({ language: languageSchema, text: z.string() }),
  rams: z.array(
    declarationSchema.shape.rams.element.extend({ title: z.string(), fileUrl: fileUrlSchema }),
  ),
})
export type DeclaredTerms = z.infer<typeof declaredTermsSchema>

export const declarationRecordSchema = declarationSchema
  .extend({
    ...declaredTermsSchema.shape,
    id: idSchema.nullable(),
    workerId: idSchema,
    fullName: z.string().describe("As it was at check-in."),
    earlierVersion: z.boolean().describe("The site's terms had changed when this arrived."),
    signatureSha256: sha256Schema,
    signatureUrl: fileUrlSchema.nullable().describe("Null until the signature arrives."),
    signedAt: instantSchema.nullable(),
  })
  .meta({ id: "DeclarationRecord" })
export type DeclarationRecord = z.infer<typeof declarationRecordSchema>
