import {
  assignmentSchema,
  pageSchema,
  phrase,
  signingHistoryEntrySchema,
  signRequestSchema,
} from "@cwc/domain"
import { and, eq } from "drizzle-orm"
import { actedAt } from "../clock"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { assignments, documentSignatures } from "../db/schema/documents"
import { ownUpload } from "../files/own-uploads"
import { Refusal } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { isListed, readAssignment, readAssignments, readDocument } from "./records"
import { readSigningHistory } from "./signing-history"

const listAssignments = defineRoute({
  method: "GET",
  url: "/assignments",
  callers: ["worker"],
  operationId: "listMyAssignments",
  summary: "The worker's documents, pending and signed",
  query: pageQuerySchema,
  response: pageSchema(assignmentSchema),
  async handle({ caller, query, transact }) {
    const own = eq(assignments.workerId, caller.workerId)
    const window = newestFirst(query, [assignments.createdAt, assignments.id], own, isListed)
    const rows = await transact((db) => readAssignments(db, window))
    return toPage(rows, query, (row) => row.createdAt)
  },
})

const signDocument = defineRoute({
  method: "POST",
  url: "/assignments/:id/sign",
  callers: ["worker"],
  operationId: "signDocument",
  summary: "Sign the version of a document that was read",
  params: idParams,
  body: signRequestSchema,
  response: assignmentSchema,
  async handle({ caller, params, body, transact, services, request }) {
    const assignment = await transact(async (db) => {
      const [original] = await db
        .select({ assignmentId: documentSignatures.assignmentId })
        .from(documentSignatures)
        .where(
          and(
            eq(documentSignatures.workerId, caller.workerId),
            eq(documentSignatures.clientId, body.clientId),
          ),
        )
      if (original) return readAssignment(db, original.assignmentId)

      const { id, documentId } = await readAssignment(db, params.id)
      if (body.documentVersion > (await readDocument(db, documentId)).version) {
        throw new Refusal(
          "invalid",
          phrase("That document has no version {{version}}.", { version: body.documentVersion }),
        )
      }
      const signature = await ownUpload(db, "signature", body.signatureUrl)
      // The first signature of a version stands, even against one from the worker's other phone.
      await db
        .insert(documentSignatures)
        .values({
          ...body,
          ...caller,
          assignmentId: id,
          signatureFileId: signature.id,
          signedAt: actedAt(body.signedAt, request),
          phoneSignedAt: body.signedAt,
        })
        .onConflictDoNothing()
      return readAssignment(db, id)
    })
    services.stamping.wake()
    return assignment
  },
})

const listSigningHistory = defineRoute({
  method: "GET",
  url: "/signing-history",
  callers: ["worker"],
  operationId: "listMySigningHistory",
  summary: "The declarations and documents that the worker has signed, newest first",
  query: pageQuerySchema,
  response: pageSchema(signingHistoryEntrySchema),
  handle: ({ caller, query, transact }) =>
    transact((db) => readSigningHistory(db, caller.workerId, query)),
})

export const documentRoutes = [listAssignments, signDocument, listSigningHistory]
