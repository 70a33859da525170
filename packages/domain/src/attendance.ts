import * as z from "zod"
import { signedAnswersSchema } from "./declaration"
import { idSchema, instantSchema } from "./fields"
import { GATE_CODE_MAX_LENGTH } from "./gate-link"
import { fixSchema } from "./location"
import { WORDING } from "./wording"

/** Every request carries the phone's clock here, in ISO 8601, so that skew can be measured. */
export const DEVICE_TIME_HEADER = "x-device-time"

/** Installed apps reject a record with a flag that they don't know, so this list can't grow. */
const phoneFlagSchema = z.enum([
  "no_fix",
  "outside_boundary",
  "mocked_location",
  "clock_skew",
  "missed_check_out",
  "access_withdrawn",
  "signature_pending",
])

export const reviewFlagSchema = z.enum([
  ...phoneFlagSchema.options,
  "earlier_version",
  "no_declaration",
])
export type ReviewFlag = z.infer<typeof reviewFlagSchema>

export function isPhoneFlag(flag: ReviewFlag): flag is z.infer<typeof phoneFlagSchema> {
  return flag in phoneFlagSchema.enum
}

const checkOutMethodSchema = z.enum(["manual", "auto_geofence", "admin"])
export type CheckOutMethod = z.infer<typeof checkOutMethodSchema>

export const timeSourceSchema = z
  .enum(["phone", "stated", "entered", "guessed"])
  .describe("Seen by the phone, stated later by the worker, entered by someone else, or guessed.")
export type TimeSource = z.infer<typeof timeSourceSchema>

export const attendanceSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    workerId: idSchema,
    siteId: idSchema,
    siteName: z.string().describe("As it was at check-in."),
    state: z.enum(["on_site", "off_site"]),
    checkInAt: instantSchema,
    checkInLat: z.number().nullable(),
    checkInLng: z.number().nullable(),
    checkInAccuracyM: z.number().nullable(),
    checkOutAt: instantSchema.nullable(),
    checkOutLat: z.number().nullable(),
    checkOutLng: z.number().nullable(),
    checkOutMethod: checkOutMethodSchema.nullable(),
    reviewFlags: z.array(phoneFlagSchema),
    syncedAt: instantSchema,
    // The defaults let a phone open records that it saved before these fields existed.
    checkInSource: timeSourceSchema.default("phone"),
    checkOutSource: timeSourceSchema.nullable().default(null),
    checkInBy: z.string().nullable().default(null).describe("Who else entered the check-in."),
    checkOutBy: z.string().nullable().default(null).describe("Who else entered the check-out."),
  })
  .meta({ id: "Attendance" })
export type Attendance = z.infer<typeof attendanceSchema>

export const checkInRequestSchema = z.object({
  clientId: idSchema,
  qrToken: z.string(WORDING.wrongSite).trim().max(GATE_CODE_MAX_LENGTH, WORDING.wrongSite),
  checkInAt: instantSchema,
  fix: fixSchema.nullable().default(null),
  declaration: signedAnswersSchema,
})
export type CheckInRequest = z.infer<typeof checkInRequestSchema>

export const checkOutRequestSchema = z.object({
  clientId: idSchema,
  checkOutAt: instantSchema.describe("When the worker left, by the phone's clock."),
  method: checkOutMethodSchema.exclude(["admin"], "The method must be manual or auto_geofence."),
  fix: fixSchema.nullable().default(null),
  source: timeSourceSchema
    .exclude(["entered"], "The source must be phone, stated or guessed.")
    .optional()
    .describe("phone (the default): leaving now. stated: a time given later. guessed: not known."),
})
export type CheckOutRequest = z.infer<typeof checkOutRequestSchema>
