import {
  adminCanMovePayPeriod,
  adminNoteSchema,
  calendarDateSchema,
  formatDate,
  idSchema,
  payPeriodSchema,
  payPeriodStateSchema,
} from "@cwc/domain"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import { onlyRow } from "../db/database"
import { payPeriods } from "../db/schema/pay"
import { workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import { defineRoute, idParams } from "../http/route"
import { requireNotErased } from "../workers/not-erased"
import { entryListSchema, replaceHours, requirePossibleHours } from "./hours"
import { payableAmong } from "./lists"
import { markPaidAnswerSchema, markPaidSchema } from "./mark-paid"
import { addPeriods, readOverlapping } from "./new-periods"
import { addStep, addSteps, holdLastStep, lockPayRecords, readLastSteps } from "./period-steps"
import { readPayPeriod } from "./records"

const addPeriod = defineRoute({
  method: "POST",
  url: "/admin/pay-periods",
  callers: ["owner", "payroll"],
  operationId: "addPayPeriod",
  summary: "Log a worker's hours for them to confirm",
  body: z
    .object({
      workerId: idSchema,
      start: calendarDateSchema,
      end: calendarDateSchema,
      entries: entryListSchema,
    })
    .refine(({ start, end }) => start <= end, "The period can't end before it starts."),
  response: payPeriodSchema,
  handle: ({ caller, body: { workerId, entries, ...dates }, transact }) =>
    transact(async (db) => {
      await requireIds(db, "worker", workers.id, [workerId])
      await requireNotErased(db, [workerId])
      await requirePossibleHours(db, dates, entries)
      await lockPayRecords(db, caller.companyId)
      const [other] = await readOverlapping(db, [workerId], dates)
      if (other) {
        const taken = `${formatDate(other.start)} to ${formatDate(other.end)}`
        if (!other.state) throw new Refusal("already_exists", `That worker was paid for ${taken}.`)
        throw new Refusal(
          "already_exists",
          `That worker already has hours for ${taken} (period ${other.id}). Correct that period, or void it first.`,
          other.id,
        )
      }
      const { id } = onlyRow(await addPeriods(db, caller, dates, [{ workerId, entries }]))
      await logAccess(db, caller, "hours.change", [workerId])
      return readPayPeriod(db, id)
    }),
})

const correctHours = defineRoute({
  method: "PATCH",
  url: "/admin/pay-periods/:id",
  callers: ["owner", "payroll"],
  operationId: "correctHours",
  summary: "Replace the hours of a period that is awaiting or disputed",
  params: idParams,
  body: z.object({
    entries: entryListSchema,
    adminNote: adminNoteSchema.nullish(),
    expectedRevision: z
      .int()
      .optional()
      .describe("As last read. If it has risen since, the answer is 409."),
  }),
  response: payPeriodSchema,
  handle: ({ caller, params, body: { entries, adminNote, expectedRevision }, transact }) =>
    transact(async (db) => {
      const last = await holdLastStep(db, params.id)
      if (last.state !== "awaiting" && last.state !== "disputed") {
        throw new Refusal("wrong_state", `Those hours are ${last.state}, so they can't be changed.`)
      }
      if (expectedRevision !== undefined && expectedRevision !== last.revision) {
        throw new Refusal(
          "wrong_state",
          "Not saved: someone has just changed these hours. Try again.",
        )
      }
      const before = await readPayPeriod(db, params.id)
      await requirePossibleHours(db, before, entries)
      await replaceHours(db, last, entries)
      await addStep(db, last, {
        revision: last.revision + 1,
        adminNote,
        actorName: caller.actor.name,
        entriesBefore: before.entries.map(({ date, hours, siteId }) => ({ date, hours, siteId })),
      })
      await logAccess(db, caller, "hours.change", [last.workerId])
      return readPayPeriod(db, params.id)
    }),
})

const movePeriod = defineRoute({
  method: "POST",
  url: "/admin/pay-periods/:id/state",
  callers: ["owner", "payroll"],
  operationId: "setPayPeriodState",
  summary: "Resolve a disputed period, mark a payable one paid, or void one that is not yet paid",
  params: idParams,
  body: z
    .object({ state: payPeriodStateSchema, adminNote: adminNoteSchema.nullish() })
    .refine(
      ({ state, adminNote }) => state !== "void" || adminNote,
      "Say why the period is void, as adminNote. The worker will read it.",
    ),
  response: payPeriodSchema,
  handle: ({ caller, params, body, transact }) =>
    transact(async (db) => {
      await lockPayRecords(db, caller.companyId)
      const last = await holdLastStep(db, params.id)
      const isAllowed =
        body.state === "paid"
          ? (await payableAmong(db, [params.id])).size > 0
          : adminCanMovePayPeriod(last.state, body.state)
      if (!isAllowed) {
        throw new Refusal(
          "wrong_state",
          `A period that is ${last.state} can't be marked ${body.state}.`,
        )
      }
      const moved = await addStep(db, last, { ...body, actorName: caller.actor.name })
      if (moved.state === "resolved") {
        await addStep(db, moved, { state: "awaiting", revision: moved.revision + 1 })
      }
      await logAccess(db, caller, "hours.change", [last.workerId])
      return readPayPeriod(db, params.id)
    }),
})

const markPaid = defineRoute({
  method: "POST",
  url: "/admin/pay-periods/mark-paid",
  callers: ["owner", "payroll"],
  operationId: "markPayPeriodsPaid",
  summary: "Mark many payable periods paid: all or none. Those already paid are unaffected.",
  bodyLimit: 128 * 1024,
  body: markPaidSchema,
  response: markPaidAnswerSchema,
  handle: ({ caller, body: { ids, adminNote }, transact }) =>
    transact(async (db) => {
      await requireIds(db, "pay period", payPeriods.id, ids)
      // Only the office can move a payable period, so this one lock covers them all.
      await lockPayRecords(db, caller.companyId)
      const unpaid = (await readLastSteps(db, ids)).filter((last) => last.state !== "paid")
      const payable = await payableAmong(db, ids)
      const unready = unpaid.find((last) => !payable.has(last.periodId))
      if (unready) {
        throw new Refusal(
          "wrong_state",
          `A period that is ${unready.state} can't be marked paid. It is number ${ids.indexOf(unready.periodId) + 1} in the list.`,
        )
      }
      await addSteps(db, unpaid, { state: "paid", adminNote, actorName: caller.actor.name })
      await logAccess(
        db,
        caller,
        "hours.change",
        unpaid.map((last) => last.workerId),
      )
      return { paid: unpaid.length, alreadyPaid: ids.length - unpaid.length }
    }),
})

export const adminPeriodRoutes = [addPeriod, correctHours, movePeriod, markPaid]
