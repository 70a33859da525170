import * as z from "zod"
import { idSchema, instantSchema } from "./fields"
import { issuedBySchema, STAFF_ROLES } from "./staff"

/** The parts of a worker's data that the access log tells apart. */
export const ACCESS_SUBJECTS = [
  "profile",
  "attendance",
  "declarations",
  "documents",
  "certifications",
  "hours",
  "claims",
  "roll_call",
  "phones",
  "export",
  "erasure",
] as const
export type AccessSubject = (typeof ACCESS_SUBJECTS)[number]

const ACCESS_KINDS = ["read", "change"] as const
export type AccessKind = (typeof ACCESS_KINDS)[number]

export type AccessAction = `${AccessSubject}.${AccessKind}`

export const ACTOR_ROLES = [...STAFF_ROLES, "warden"] as const

/** One change, or one day's reads of one subject by one person, key or warden's link. */
export const accessLogLineSchema = z
  .object({
    id: idSchema,
    at: instantSchema.describe("The latest time. A repeated read is timed once each hour."),
    firstAt: instantSchema,
    actorName: z.string(),
    issuedBy: issuedBySchema,
    role: z.enum(ACTOR_ROLES),
    action: z.string().describe("The subject and the kind, such as attendance.read."),
    subject: z.enum(ACCESS_SUBJECTS),
    kind: z.enum(ACCESS_KINDS),
  })
  .meta({ id: "AccessLogLine" })
export type AccessLogLine = z.infer<typeof accessLogLineSchema>
