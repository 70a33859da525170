import { idSchema, instantSchema } from "@cwc/domain"
import * as z from "zod"

const personSchema = z.object({ workerId: idSchema, fullName: z.string(), trade: z.string() })

/** Times here are true time, corrected for each phone's clock. Everyone is on one list at most. */
export const rollCallSchema = z.object({
  siteName: z.string(),
  generatedAt: instantSchema,
  onSite: z.array(
    personSchema.extend({
      attendanceId: idSchema,
      since: instantSchema,
      overdue: z.boolean(),
      deactivated: z.boolean(),
    }),
  ),
  justLeft: z
    .array(
      personSchema.extend({
        leftAt: instantSchema,
        reason: z.enum(["checked_out", "signed_out_automatically", "unconfirmed"]),
      }),
    )
    .describe("Recorded as gone, but may be on site."),
  notSeen: z
    .array(personSchema)
    .describe("Assigned. A phone with no signal may not have reported."),
})
export type RollCall = z.infer<typeof rollCallSchema>

export const wardenRollCallSchema = rollCallSchema.extend({
  onSite: z.array(rollCallSchema.shape.onSite.element.omit({ attendanceId: true })),
  linkExpiresAt: instantSchema,
})
export type WardenRollCall = z.infer<typeof wardenRollCallSchema>
