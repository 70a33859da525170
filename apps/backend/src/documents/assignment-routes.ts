import { assignmentSchema, documentTypeSchema, idSchema, pageSchema } from "@cwc/domain"
import { and, isNull, not } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import type { Db } from "../db/database"
import { eqIfGiven, isAnyOf } from "../db/filters"
import { newestFirst, toPage } from "../db/paging"
import { assignments, documents } from "../db/schema/documents"
import { siteWorkers } from "../db/schema/sites"
import { workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import { defineRoute } from "../http/route"
import {
  nameAndLogPage,
  namedListQuerySchema,
  ofMatchingWorker,
  workerNameFields,
} from "../workers/named-records"
import { requireNotErased } from "../workers/not-erased"
import { assignByHand, withdrawByHand } from "./assign"
import { isListed, isPending, isSiteRams, readAssignments } from "./records"

const MAX_WORKERS_AT_ONCE = 10_000

const assignRequestSchema = z.object({
  documentId: idSchema,
  workerIds: z
    .array(idSchema)
    .overwrite((ids) => [...new Set(ids)])
    .min(1, "Name at least one worker.")
    .max(
      MAX_WORKERS_AT_ONCE,
      `Name at most ${MAX_WORKERS_AT_ONCE.toLocaleString("en-GB")} workers at a time.`,
    ),
})

/** A site manager can still see the name of someone who has left their crews. */
async function requireInCrew(db: Db, workerIds: string[]): Promise<void> {
  const inCrew = await db
    .selectDistinct({ id: siteWorkers.workerId })
    .from(siteWorkers)
    .where(and(isAnyOf(siteWorkers.workerId, workerIds), isNull(siteWorkers.withdrawnAt)))
  if (inCrew.length < workerIds.length) {
    throw new Refusal("forbidden", "You can assign documents only to your sites' crews.")
  }
}

const assignDocument = defineRoute({
  method: "POST",
  url: "/admin/assignments",
  callers: ["owner", "site_manager"],
  operationId: "assignDocument",
  summary: "Assign a document to workers; those who have it already are unaffected",
  bodyLimit: 512 * 1024,
  body: assignRequestSchema,
  response: assignRequestSchema,
  handle: ({ caller, body: { documentId, workerIds }, transact }) =>
    transact(async (db) => {
      await requireIds(db, "document", documents.id, [documentId])
      await requireIds(db, "worker", workers.id, workerIds)
      if (caller.role === "site_manager") await requireInCrew(db, workerIds)
      await requireNotErased(db, workerIds)
      await assignByHand(db, caller.companyId, documentId, workerIds)
      await logAccess(db, caller, "documents.change", workerIds)
      return { documentId, workerIds }
    }),
})

const withdrawDocument = defineRoute({
  method: "POST",
  url: "/admin/assignments/withdraw",
  callers: ["owner", "site_manager"],
  operationId: "withdrawDocument",
  summary: "Stop asking these workers, or everyone, to sign a document. Signatures stay.",
  bodyLimit: 512 * 1024,
  body: assignRequestSchema.partial({ workerIds: true }),
  response: z.object({
    withdrawn: z.array(idSchema).describe("The workers who are no longer asked to sign it."),
    stillSiteRams: z
      .array(idSchema)
      .describe("Those still asked, because a site of theirs has it as a RAMS."),
  }),
  handle: ({ caller, body: { documentId, workerIds }, transact }) =>
    transact(async (db) => {
      await requireIds(db, "document", documents.id, [documentId])
      if (workerIds) await requireIds(db, "worker", workers.id, workerIds)
      const { withdrawn, stillSiteRams } = await withdrawByHand(db, documentId, workerIds)
      if (withdrawn.length === 0 && stillSiteRams.length > 0) {
        throw new Refusal(
          "wrong_state",
          "That document is a RAMS of their site. Take it off the site to withdraw it.",
        )
      }
      await logAccess(db, caller, "documents.change", [...withdrawn, ...stillSiteRams])
      return { withdrawn, stillSiteRams }
    }),
})

const listAssignments = defineRoute({
  method: "GET",
  url: "/admin/assignments",
  callers: ["owner", "site_manager"],
  operationId: "listAssignments",
  summary: "Who has been given which document, and who has signed",
  query: namedListQuerySchema.extend({
    documentId: idSchema.optional(),
    type: documentTypeSchema.optional(),
    state: assignmentSchema.shape.state.optional(),
    siteRams: z
      .stringbool()
      .optional()
      .describe("Whether a site of the worker's has it as a RAMS."),
    siteId: idSchema.optional().describe("Only this site's RAMS, for its crew."),
  }),
  response: pageSchema(assignmentSchema.extend(workerNameFields).meta({ id: "NamedAssignment" })),
  handle({ caller, query, transact }) {
    const { state, siteRams, siteId } = query
    const window = newestFirst(
      query,
      [assignments.createdAt, assignments.id],
      state === "pending" ? isPending : isListed,
      state === "signed" ? not(isPending) : undefined,
      ofMatchingWorker(assignments.workerId, query),
      eqIfGiven(assignments.documentId, query.documentId),
      eqIfGiven(documents.type, query.type),
      siteRams || siteId ? isSiteRams(siteId) : undefined,
      siteRams === false ? not(isSiteRams()) : undefined,
    )
    return transact(async (db) => {
      const page = toPage(await readAssignments(db, window), query, (row) => row.createdAt)
      return nameAndLogPage(db, caller, "documents.read", page)
    })
  },
})

export const assignmentRoutes = [assignDocument, withdrawDocument, listAssignments]
