import * as z from "zod"
import { type ReviewFlag, reviewFlagSchema } from "./attendance"
import { MINUTE_MS } from "./dates"
import { calendarDateSchema, idSchema, instantSchema } from "./fields"
import { HOURS_IN_A_DAY, type PayPeriod } from "./pay-period"
import { isOverdue } from "./shifts"

const doubtSchema = z.enum([...reviewFlagSchema.options, "still_on_site", "too_long", "overlaps"])
export type Doubt = z.infer<typeof doubtSchema>

export const heldVisitSchema = z.object({
  attendanceId: idSchema,
  date: calendarDateSchema.describe("The UK date on which it began, which gets all its hours."),
  siteId: idSchema,
  siteName: z.string(),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  hours: z.number().nullable().describe("As recorded."),
  doubts: z.array(doubtSchema),
})
export type HeldVisit = z.infer<typeof heldVisitSchema>

export interface VisitToPay extends Omit<HeldVisit, "hours" | "doubts"> {
  flags: ReviewFlag[]
  endGuessed: boolean
  /** The office has looked at it, and accepted its flags. */
  reviewed: boolean
}

/** Four places are enough for any total of these to read back as the right number of minutes. */
const asHours = (minutes: number): number => Number((minutes / 60).toFixed(4))

function minutesOf({ startedAt, endedAt }: VisitToPay): number {
  return Math.round((Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / MINUTE_MS)
}

/** Clocks differ a little, so a check-out may seem to come just after the next check-in. */
function overlapping(visits: readonly VisitToPay[]): VisitToPay[] {
  const spans = visits.flatMap((visit) =>
    visit.endedAt && !visit.endGuessed
      ? { visit, from: Date.parse(visit.startedAt), to: Date.parse(visit.endedAt) }
      : [],
  )
  return spans
    .filter((a) =>
      spans.some((b) => a !== b && Math.min(a.to, b.to) - Math.max(a.from, b.from) > MINUTE_MS),
    )
    .map(({ visit }) => visit)
}

function doubtsAbout(visit: VisitToPay, all: readonly VisitToPay[]): Doubt[] {
  const doubts = new Set<Doubt>()
  if (!visit.endedAt) doubts.add("still_on_site")
  if (!visit.reviewed) {
    // Which version of the RAMS was signed says nothing about the hours.
    for (const flag of visit.flags) if (flag !== "earlier_version") doubts.add(flag)
  }
  // A review gives no time, so it can't settle these.
  if (visit.endGuessed) doubts.add("missed_check_out")
  if (visit.endedAt && isOverdue(visit.startedAt, visit.endedAt)) doubts.add("too_long")
  const sameDay = all.filter((other) => other.date === visit.date)
  const minutesThatDay = sameDay.reduce((sum, other) => sum + minutesOf(other), 0)
  if (asHours(minutesThatDay) > HOURS_IN_A_DAY) doubts.add("too_long")
  return [...doubts]
}

/**
 * One worker's hours, to the minute, as an entry for each day and site. A doubtful visit counts
 * for nothing until `decidedHours` has its id. `earlier` visits are only checked for overlaps.
 */
export function draftHours(
  visits: readonly VisitToPay[],
  decidedHours: ReadonlyMap<string, number>,
  earlier: readonly VisitToPay[],
): { entries: PayPeriod["entries"]; held: HeldVisit[] } {
  const worked = new Map<string, { visit: VisitToPay; minutes: number }>()
  const held: HeldVisit[] = []
  const overlaps = overlapping([...earlier, ...visits])
  for (const visit of visits) {
    const decided = decidedHours.get(visit.attendanceId)
    const doubts = doubtsAbout(visit, visits)
    if (overlaps.includes(visit)) doubts.push("overlaps")
    if (decided === undefined && doubts.length > 0) {
      held.push({ ...visit, hours: visit.endedAt ? asHours(minutesOf(visit)) : null, doubts })
      continue
    }
    const key = visit.date + visit.siteId
    const minutes = decided === undefined ? minutesOf(visit) : decided * 60
    if (minutes > 0) worked.set(key, { visit, minutes: minutes + (worked.get(key)?.minutes ?? 0) })
  }
  const entries = [...worked.values()].map(({ visit: { date, siteId, siteName }, minutes }) => ({
    date,
    siteId,
    siteName,
    hours: asHours(minutes),
  }))
  return { entries, held }
}
