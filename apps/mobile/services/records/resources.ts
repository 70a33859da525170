import {
  assignmentSchema,
  attendanceSchema,
  certificationSchema,
  claimSchema,
  payPeriodSchema,
  signingHistoryEntrySchema,
  siteSchema,
  workerSchema,
} from "@cwc/domain"
import type * as z from "zod"

const HISTORY_PAGE = 30

/**
 * What the phone reads from the server. `keep` is "one" for a single record, "all" for a list
 * that must be whole offline, or how many of the newest to keep of a list that grows for ever.
 */
const DEFINITIONS = {
  me: { path: "/me", schema: workerSchema, keep: "one" },
  sites: { path: "/sites", schema: siteSchema, keep: "all" },
  // A week's visits, so that one which a restored server has lost is noticed.
  attendance: { path: "/attendance", schema: attendanceSchema, keep: 10 },
  assignments: { path: "/assignments", schema: assignmentSchema, keep: "all" },
  certifications: { path: "/certifications", schema: certificationSchema, keep: "all" },
  payPeriods: {
    path: "/pay-periods",
    schema: payPeriodSchema,
    filters: { includeVoid: "true" },
    keep: HISTORY_PAGE,
  },
  claims: { path: "/claims", schema: claimSchema, keep: HISTORY_PAGE },
  signingHistory: {
    path: "/signing-history",
    schema: signingHistoryEntrySchema,
    keep: HISTORY_PAGE,
  },
} as const

export type ResourceName = keyof typeof DEFINITIONS
export type RecordOf<Name extends ResourceName> = z.infer<(typeof DEFINITIONS)[Name]["schema"]> & {
  id: string
}

export const RESOURCES = DEFINITIONS as {
  [Name in ResourceName]: {
    path: string
    filters?: Record<string, string>
    schema: z.ZodType<RecordOf<Name>>
    keep: "one" | "all" | number
  }
}

export const RESOURCE_NAMES = Object.keys(RESOURCES) as ResourceName[]
