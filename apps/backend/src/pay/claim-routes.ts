import { claimRequestSchema, claimSchema, pageSchema } from "@cwc/domain"
import { and, eq } from "drizzle-orm"
import { actedAt } from "../clock"
import { oneRow, pageQuerySchema } from "../db/paging"
import { claimReceipts, claims } from "../db/schema/pay"
import { ownUpload } from "../files/own-uploads"
import { found } from "../http/refusals"
import { defineRoute } from "../http/route"
import { readClaimPage } from "./lists"
import { readClaim, readClaims } from "./records"

const listOwn = defineRoute({
  method: "GET",
  url: "/claims",
  callers: ["worker"],
  operationId: "listMyClaims",
  summary: "The worker's expense claims, newest first",
  query: pageQuerySchema,
  response: pageSchema(claimSchema),
  handle: ({ caller: { workerId }, query, transact }) =>
    transact((db) => readClaimPage(db, { ...query, workerId })),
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

export const claimRoutes = [listOwn, submit]
