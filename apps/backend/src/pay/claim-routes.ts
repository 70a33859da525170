import {
  adminNoteSchema,
  type Claim,
  claimRequestSchema,
  claimSchema,
  type ClaimState,
  claimStateSchema,
  claimSteps,
  idSchema,
  type Page,
  pageSchema,
} from "@cwc/domain"
import { and, desc, eq, sql } from "drizzle-orm"
import * as z from "zod"
import { actedAt } from "../clock"
import type { Db } from "../db/database"
import { eqIfGiven } from "../db/filters"
import { takeTurnOn } from "../db/locks"
import { newestFirst, oneRow, type PageQuery, pageQuerySchema, toPage } from "../db/paging"
import { claimDecisions, claimReceipts, claims } from "../db/schema/pay"
import { ownUpload } from "../files/own-uploads"
import { found, Refusal } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { readClaim, readClaims } from "./records"
import { stepTime } from "./timeline"

async function readPage(
  db: Db,
  query: PageQuery & { workerId?: string; state?: ClaimState },
): Promise<Page<Claim>> {
  const lastDecision = db
    .select({ state: claimDecisions.state })
    .from(claimDecisions)
    .where(eq(claimDecisions.claimId, claims.id))
    .orderBy(desc(claimDecisions.position))
    .limit(1)
  const window = newestFirst(
    query,
    [claims.createdAt, claims.id],
    eqIfGiven(claims.workerId, query.workerId),
    eqIfGiven(sql`coalesce(${lastDecision}, 'submitted')`, query.state),
  )
  return toPage(await readClaims(db, window), query, (claim) => claim.createdAt)
}

const listOwn = defineRoute({
  method: "GET",
  url: "/claims",
  callers: ["worker"],
  operationId: "listMyClaims",
  summary: "The worker's expense claims, newest first",
  query: pageQuerySchema,
  response: pageSchema(claimSchema),
  handle: ({ caller: { workerId }, query, transact }) =>
    transact((db) => readPage(db, { ...query, workerId })),
})

const submit = defineRoute({
  method: "POST",
  url: "/claims",
  callers: ["worker"],
  operationId: "submitClaim",
  summary: "Submit an expense claim, once its receipts are uploaded",
  body: claimRequestSchema,
  response: claimSchema,
  handle: ({ caller, body, transact, request }) =>
    transact(async (db) => {
      const [added] = await db
        .insert(claims)
        .values({ ...body, ...caller, submittedAt: actedAt(body.submittedAt, request) })
        .onConflictDoNothing()
        .returning({ id: claims.id })
      if (!added) {
        const original = and(
          eq(claims.workerId, caller.workerId),
          eq(claims.clientId, body.clientId),
        )
        return found(await readClaims(db, oneRow(original)))
      }
      for (const [position, url] of [...new Set(body.receiptUrls)].entries()) {
        const { id: fileId } = await ownUpload(db, "receipt", url)
        await db.insert(claimReceipts).values({ ...caller, claimId: added.id, position, fileId })
      }
      return readClaim(db, added.id)
    }),
})

const listAll = defineRoute({
  method: "GET",
  url: "/admin/claims",
  callers: ["owner"],
  operationId: "listClaims",
  summary: "Expense claims, newest first",
  query: pageQuerySchema.extend({
    workerId: idSchema.optional(),
    state: claimStateSchema.optional(),
  }),
  response: pageSchema(claimSchema),
  handle: ({ query, transact }) => transact((db) => readPage(db, query)),
})

const decide = defineRoute({
  method: "POST",
  url: "/admin/claims/:id/state",
  callers: ["owner"],
  operationId: "setClaimState",
  summary: "Approve or reject a claim, or mark it paid",
  params: idParams,
  body: z.object({ state: claimStateSchema, adminNote: adminNoteSchema.nullish() }),
  response: claimSchema,
  handle: ({ caller: { companyId }, params, body, transact }) =>
    transact(async (db) => {
      await takeTurnOn(db, params.id)
      const claim = await readClaim(db, params.id)
      const states = claimSteps(claim.state, body.state)
      if (!states) {
        throw new Refusal(
          "wrong_state",
          `A claim that is ${claim.state} can't be marked ${body.state}.`,
        )
      }
      const at = stepTime(claim.history.at(-1)?.at)
      await db.insert(claimDecisions).values(
        states.map((state, index) => ({
          companyId,
          workerId: claim.workerId,
          claimId: claim.id,
          position: claim.history.length + index,
          state,
          at,
          adminNote: body.adminNote,
        })),
      )
      return readClaim(db, claim.id)
    }),
})

export const claimRoutes = [listOwn, submit, listAll, decide]
