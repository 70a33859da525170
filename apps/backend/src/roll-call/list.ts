import { idSchema, instantSchema, leavingReasonSchema, standingsAt } from "@cwc/domain"
import * as z from "zod"
import { isoTime } from "../clock"
import { siteNameOf } from "../sites/records"
import { type CallerContext, logAside } from "./log-aside"
import { readPeople, workerIdsOf } from "./people"
import type { RecordedStay } from "./stays"

const hint = z.string().optional().describe("Only for people who would otherwise look the same.")
const workerSchema = z.object({ workerId: idSchema, fullName: z.string(), trade: z.string(), hint })

/** Times here are true time, corrected for each phone's clock. Everyone is on one list at most. */
export const listSchema = z
  .object({
    siteName: z.string(),
    generatedAt: instantSchema,
    onSite: z.array(
      workerSchema.extend({
        attendanceId: idSchema,
        since: instantSchema,
        enteredBy: z.string().optional().describe("Who signed them in, if they didn't scan."),
        overdue: z.boolean(),
        deactivated: z.boolean(),
      }),
    ),
    visitors: z.array(
      z.object({
        visitorId: idSchema,
        fullName: z.string(),
        organisation: z.string().nullable(),
        hint,
        since: instantSchema,
        enteredBy: z.string().optional(),
        overdue: z.boolean(),
      }),
    ),
    justLeft: z
      .array(workerSchema.extend({ leftAt: instantSchema, reason: leavingReasonSchema }))
      .describe("Recorded as gone, but may be on site."),
    notSeen: z
      .array(workerSchema)
      .describe("Assigned. A phone with no signal may not have reported."),
  })
  .meta({ id: "RollCallList" })
export type RollCallList = z.infer<typeof listSchema>

export const wardenListSchema = listSchema.extend({
  onSite: z.array(listSchema.shape.onSite.element.omit({ attendanceId: true })),
  linkExpiresAt: instantSchema,
})

/** Who is on site now, with no regard to ticks. */
export async function readList(context: CallerContext, siteId: string): Promise<RollCallList> {
  const now = Date.now()
  const [siteName, people] = await context.transact((db) =>
    Promise.all([siteNameOf(db, siteId), readPeople(db, siteId, { from: now })]),
  )
  await logAside(context, "roll_call.read", workerIdsOf(people))

  const list: RollCallList = {
    siteName,
    generatedAt: isoTime(now),
    onSite: [],
    visitors: [],
    justLeft: [],
    notSeen: [],
  }
  for (const { person, status, stay } of standingsAt(people, now)) {
    const { id, fullName, detail, hint } = person
    const worker = { workerId: id, fullName, trade: detail, hint }
    if (!stay) {
      list.notSeen.push(worker)
    } else if (stay.left && status === "toCheck") {
      list.justLeft.push({ leftAt: stay.left.at, reason: stay.left.reason, ...worker })
    } else {
      const { attendanceId, since, enteredBy }: RecordedStay = stay
      const overdue = Boolean(stay.overdue)
      const deactivated = Boolean(person.deactivated)
      const organisation = detail || null
      if (attendanceId) {
        list.onSite.push({ attendanceId, since, enteredBy, overdue, deactivated, ...worker })
      } else {
        list.visitors.push({
          visitorId: id,
          fullName,
          organisation,
          hint,
          since,
          enteredBy,
          overdue,
        })
      }
    }
  }
  return list
}
