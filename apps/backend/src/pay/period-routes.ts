import {
  canAnswerPayPeriod,
  confirmHoursRequestSchema,
  disputeHoursRequestSchema,
  pageSchema,
  type PayPeriod,
  payPeriodSchema,
  phrase,
} from "@cwc/domain"
import { and, eq } from "drizzle-orm"
import * as z from "zod"
import { actedAt } from "../clock"
import type { Db } from "../db/database"
import { lockRecord } from "../db/locks"
import { pageQuerySchema } from "../db/paging"
import { periodSteps } from "../db/schema/pay"
import { Refusal } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { readPeriodPage } from "./lists"
import { addStep, holdLastStep } from "./period-steps"
import { readPayPeriod } from "./records"

interface Answer {
  state: "confirmed" | "disputed"
  clientId: string
  revision: number
  at: string
  disputeReason?: string
}

async function answerPeriod(
  db: Db,
  workerId: string,
  periodId: string,
  answer: Answer,
): Promise<PayPeriod> {
  // A simultaneous repeat must find its original, or it would be refused as a second answer.
  await lockRecord(db, answer.clientId)
  const [original] = await db
    .select({ periodId: periodSteps.periodId })
    .from(periodSteps)
    .where(
      and(
        eq(periodSteps.workerId, workerId),
        eq(periodSteps.clientId, answer.clientId),
        eq(periodSteps.state, answer.state),
      ),
    )
  const last = await holdLastStep(db, original?.periodId ?? periodId)
  if (last.state === "void") {
    throw new Refusal("wrong_state", phrase("The office has withdrawn those hours."))
  }
  if (original) return readPayPeriod(db, original.periodId)
  if (!canAnswerPayPeriod(last.state)) {
    throw new Refusal("wrong_state", phrase(`Those hours are already ${last.state}.`))
  }
  if (last.revision !== answer.revision) {
    throw new Refusal(
      "wrong_state",
      phrase("Those hours have changed since you saw them. Check them again."),
    )
  }
  await addStep(db, last, answer)
  return readPayPeriod(db, periodId)
}

const listPeriods = defineRoute({
  method: "GET",
  url: "/pay-periods",
  callers: ["worker"],
  operationId: "listMyPayPeriods",
  summary: "The worker's pay periods, latest first",
  query: pageQuerySchema.extend({
    includeVoid: z.stringbool().optional().describe("Also list periods that the office voided."),
  }),
  response: pageSchema(payPeriodSchema),
  handle: ({ caller: { workerId }, query, transact }) =>
    transact((db) => readPeriodPage(db, { ...query, workerId })),
})

const confirmHours = defineRoute({
  method: "POST",
  url: "/pay-periods/:id/confirm",
  callers: ["worker"],
  operationId: "confirmHours",
  summary: "Confirm the hours shown, which locks them",
  params: idParams,
  body: confirmHoursRequestSchema,
  response: payPeriodSchema,
  handle({ caller, params, body: { answeredAt, ...body }, transact, request }) {
    const answer: Answer = { ...body, state: "confirmed", at: actedAt(answeredAt, request) }
    return transact((db) => answerPeriod(db, caller.workerId, params.id, answer))
  },
})

const disputeHours = defineRoute({
  method: "POST",
  url: "/pay-periods/:id/dispute",
  callers: ["worker"],
  operationId: "disputeHours",
  summary: "Dispute the hours shown",
  params: idParams,
  body: disputeHoursRequestSchema,
  response: payPeriodSchema,
  handle({ caller, params, body: { answeredAt, reason, ...body }, transact, request }) {
    const at = actedAt(answeredAt, request)
    const answer: Answer = { ...body, state: "disputed", at, disputeReason: reason }
    return transact((db) => answerPeriod(db, caller.workerId, params.id, answer))
  },
})

export const periodRoutes = [listPeriods, confirmHours, disputeHours]
