import {
  adminNoteSchema,
  type Claim,
  claimSchema,
  type ClaimState,
  claimStateSchema,
  claimSteps,
} from "@cwc/domain"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { claimDecisions, claims } from "../db/schema/pay"
import type { NamedCaller } from "../http/callers"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import { defineRoute, idParams } from "../http/route"
import { markPaidAnswerSchema, markPaidSchema } from "./mark-paid"
import { lockPayRecords } from "./period-steps"
import { readClaim, readClaims } from "./records"
import { stepTime } from "./timeline"

async function decideClaims(
  db: Db,
  { companyId, actor }: NamedCaller,
  undecided: Claim[],
  decision: { state: ClaimState; adminNote?: string | null },
): Promise<void> {
  const rows = undecided.flatMap(({ id, workerId, state: from, history }) => {
    const states = claimSteps(from, decision.state)
    if (!states) {
      const which = undecided.length > 1 ? ` It is claim ${id}.` : ""
      throw new Refusal(
        "wrong_state",
        `A claim that is ${from} can't be marked ${decision.state}.${which}`,
      )
    }
    const at = stepTime(history.at(-1)?.at)
    const step = { ...decision, companyId, workerId, claimId: id, at, actorName: actor.name }
    return states.map((state, index) => ({ ...step, state, position: history.length + index }))
  })
  if (rows.length > 0) await db.insert(claimDecisions).values(rows)
}

const decide = defineRoute({
  method: "POST",
  url: "/admin/claims/:id/state",
  callers: ["owner", "payroll"],
  operationId: "setClaimState",
  summary: "Approve or reject a claim, or mark it paid",
  params: idParams,
  body: z.object({ state: claimStateSchema, adminNote: adminNoteSchema.nullish() }),
  response: claimSchema,
  handle: ({ caller, params, body, transact }) =>
    transact(async (db) => {
      await lockPayRecords(db, caller.companyId)
      const claim = await readClaim(db, params.id)
      await decideClaims(db, caller, [claim], body)
      await logAccess(db, caller, "claims.change", [claim.workerId])
      return readClaim(db, claim.id)
    }),
})

const markPaid = defineRoute({
  method: "POST",
  url: "/admin/claims/mark-paid",
  callers: ["owner", "payroll"],
  operationId: "markClaimsPaid",
  summary: "Mark many claims paid: all or none. Those already paid are unaffected.",
  bodyLimit: 128 * 1024,
  body: markPaidSchema,
  response: markPaidAnswerSchema,
  handle: ({ caller, body: { ids, adminNote }, transact }) =>
    transact(async (db) => {
      await requireIds(db, "claim", claims.id, ids)
      await lockPayRecords(db, caller.companyId)
      const chosen = await readClaims(db, {
        where: isAnyOf(claims.id, ids),
        orderBy: [],
        limit: ids.length,
      })
      const unpaid = chosen.filter((claim) => claim.state !== "paid")
      await decideClaims(db, caller, unpaid, { state: "paid", adminNote })
      await logAccess(
        db,
        caller,
        "claims.change",
        unpaid.map((claim) => claim.workerId),
      )
      return { paid: unpaid.length, alreadyPaid: ids.length - unpaid.length }
    }),
})

export const adminClaimRoutes = [decide, markPaid]
