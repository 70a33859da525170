import {
  calendarDateSchema,
  daysBetween,
  formatHours,
  formatInstant,
  HOURS_IN_A_DAY,
  hoursEntrySchema,
  hoursOn,
  formatDate,
  idSchema,
} from "@cwc/domain"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import { attendance } from "../db/schema/attendance"
import { workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import { defineRoute } from "../http/route"
import { type HoursDraft, hoursDraftSchema, readDrafts } from "./drafts"
import { addPeriods, type NewPeriod } from "./new-periods"
import { lockPayRecords } from "./period-steps"

const MAX_DAYS = 35
const MAX_LISTED = 10_000
const LIST_HINT = `List at most ${MAX_LISTED.toLocaleString("en-GB")} at a time.`

const datesSchema = z
  .object({ start: calendarDateSchema, end: calendarDateSchema })
  .refine(({ start, end }) => start <= end, "The period can't end before it starts.")
  .refine(
    ({ start, end }) => daysBetween(start, end) < MAX_DAYS,
    `Draft at most ${MAX_DAYS} days at a time.`,
  )

const listDrafts = defineRoute({
  method: "GET",
  url: "/admin/pay-drafts",
  callers: ["owner", "payroll"],
  operationId: "draftHours",
  summary: "Work out everyone's hours from attendance, holding doubtful visits. Stores nothing.",
  query: datesSchema.safeExtend({ workerId: idSchema.optional() }),
  response: z.object({ items: z.array(hoursDraftSchema) }),
  handle: ({ caller, query: { workerId, ...dates }, transact }) =>
    transact(async (db) => {
      const items: HoursDraft[] = []
      const workerIds = workerId ? [workerId] : undefined
      for await (const batch of readDrafts(db, { ...dates, workerIds })) items.push(...batch)
      await logAccess(
        db,
        caller,
        "attendance.read",
        items.map((draft) => draft.workerId),
      )
      return { items }
    }),
})

/** The note tells the worker which hours came from the office and not from the gate. */
function asPeriod(
  { workerId, fullName, entries, visits }: HoursDraft,
  decidedHours: ReadonlyMap<string, number>,
): NewPeriod {
  const overfull = entries.find(({ date }) => hoursOn(date, entries) > HOURS_IN_A_DAY)
  if (overfull) {
    throw new Refusal(
      "invalid",
      `The hours of ${fullName} for ${formatDate(overfull.date)} add up to more than ${HOURS_IN_A_DAY}.`,
    )
  }
  const notes = visits.flatMap(({ attendanceId, siteName, startedAt }) => {
    const hours = decidedHours.get(attendanceId)
    if (hours === undefined) return []
    return `The office counted ${formatHours(hours)} for your visit to ${siteName} on ${formatInstant(startedAt)}.`
  })
  return { workerId, entries, adminNote: notes.join("\n") || undefined }
}

const sendAnswerSchema = z.object({
  sent: z.array(z.object({ id: idSchema, workerId: idSchema })).describe("The new pay periods."),
  skipped: z.array(hoursDraftSchema.pick({ workerId: true, fullName: true, status: true })),
})

const sendDrafts = defineRoute({
  method: "POST",
  url: "/admin/pay-drafts/send",
  callers: ["owner", "payroll"],
  operationId: "sendDraftedHours",
  summary:
    "Send drafted hours to be confirmed, skipping anyone with a held visit or hours already sent",
  bodyLimit: 1024 * 1024,
  body: datesSchema.safeExtend({
    workerIds: z
      .array(idSchema)
      .max(MAX_LISTED, LIST_HINT)
      .optional()
      .describe("By default, everyone."),
    decisions: z
      .array(z.object({ attendanceId: idSchema, hours: hoursEntrySchema.shape.hours }))
      .max(MAX_LISTED, LIST_HINT)
      .default([])
      .describe("The hours to count for held visits. 0 leaves one out."),
  }),
  response: sendAnswerSchema,
  handle: ({ caller, body: { decisions, ...chosen }, transact }) =>
    transact(async (db) => {
      const decidedHours = new Map(
        decisions.map(({ attendanceId, hours }) => [attendanceId, hours]),
      )
      await requireIds(db, "worker", workers.id, chosen.workerIds ?? [])
      await requireIds(db, "visit", attendance.id, [...decidedHours.keys()])
      await lockPayRecords(db, caller.companyId)
      const { sent, skipped }: z.infer<typeof sendAnswerSchema> = { sent: [], skipped: [] }
      for await (const batch of readDrafts(db, chosen, decidedHours)) {
        const ready = batch.filter((draft) => draft.status === "ready")
        const periods = ready.map((draft) => asPeriod(draft, decidedHours))
        sent.push(...(await addPeriods(db, caller, chosen, periods)))
        skipped.push(...batch.filter((draft) => draft.status !== "ready"))
      }
      await logAccess(
        db,
        caller,
        "hours.change",
        sent.map((period) => period.workerId),
      )
      await logAccess(
        db,
        caller,
        "hours.read",
        skipped.map((draft) => draft.workerId),
      )
      return { sent, skipped }
    }),
})

export const draftRoutes = [listDrafts, sendDrafts]
