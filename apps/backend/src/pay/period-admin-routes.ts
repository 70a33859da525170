import {
  adminCanMovePayPeriod,
  adminNoteSchema,
  calendarDateSchema,
  idSchema,
  pageSchema,
  payPeriodSchema,
  payPeriodStateSchema,
} from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import { onlyRow } from "../db/database"
import { pageQuerySchema } from "../db/paging"
import { payPeriods, periodSteps } from "../db/schema/pay"
import { workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import { defineRoute, idParams } from "../http/route"
import { entryListSchema, replaceHours } from "./hours"
import { addStep, holdLastStep, readPeriodPage } from "./period-steps"
import { readPayPeriod } from "./records"

const addPeriod = defineRoute({
  method: "POST",
  url: "/admin/pay-periods",
  callers: ["owner"],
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
  handle: ({ caller: { companyId }, body: { workerId, start, end, entries }, transact }) =>
    transact(async (db) => {
      await requireIds(db, "worker", workers.id, [workerId])
      const period = onlyRow(
        await db.insert(payPeriods).values({ companyId, workerId, start, end }).returning(),
      )
      await replaceHours(db, period, entries)
      await db.insert(periodSteps).values({
        companyId,
        workerId,
        periodId: period.id,
        position: 0,
        state: "awaiting",
        revision: 1,
        at: new Date().toISOString(),
      })
      return readPayPeriod(db, period.id)
    }),
})

const listPeriods = defineRoute({
  method: "GET",
  url: "/admin/pay-periods",
  callers: ["owner"],
  operationId: "listPayPeriods",
  summary: "Pay periods, latest first",
  query: pageQuerySchema.extend({
    workerId: idSchema.optional(),
    state: payPeriodStateSchema.optional(),
  }),
  response: pageSchema(payPeriodSchema),
  handle: ({ query, transact }) => transact((db) => readPeriodPage(db, query)),
})

const correctHours = defineRoute({
  method: "PATCH",
  url: "/admin/pay-periods/:id",
  callers: ["owner"],
  operationId: "correctHours",
  summary: "Replace the hours of a period that is awaiting or disputed",
  params: idParams,
  body: z.object({ entries: entryListSchema, adminNote: adminNoteSchema.nullish() }),
  response: payPeriodSchema,
  handle: ({ params, body: { entries, adminNote }, transact }) =>
    transact(async (db) => {
      const last = await holdLastStep(db, params.id)
      if (last.state === "confirmed" || last.state === "paid") {
        throw new Refusal("wrong_state", `Those hours are ${last.state}, so they can't be changed.`)
      }
      const period = onlyRow(await db.select().from(payPeriods).where(eq(payPeriods.id, params.id)))
      await replaceHours(db, period, entries)
      await addStep(db, last, { revision: last.revision + 1, adminNote })
      return readPayPeriod(db, params.id)
    }),
})

const movePeriod = defineRoute({
  method: "POST",
  url: "/admin/pay-periods/:id/state",
  callers: ["owner"],
  operationId: "setPayPeriodState",
  summary: "Resolve a disputed period, which returns it to awaiting, or mark a confirmed one paid",
  params: idParams,
  body: z.object({ state: payPeriodStateSchema, adminNote: adminNoteSchema.nullish() }),
  response: payPeriodSchema,
  handle: ({ params, body, transact }) =>
    transact(async (db) => {
      const last = await holdLastStep(db, params.id)
      if (!adminCanMovePayPeriod(last.state, body.state)) {
        throw new Refusal(
          "wrong_state",
          `A period that is ${last.state} can't be marked ${body.state}.`,
        )
      }
      const moved = await addStep(db, last, body)
      if (moved.state === "resolved") {
        await addStep(db, moved, { state: "awaiting", revision: moved.revision + 1 })
      }
      return readPayPeriod(db, params.id)
    }),
})

export const adminPeriodRoutes = [addPeriod, listPeriods, correctHours, movePeriod]
