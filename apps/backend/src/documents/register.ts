import { assignmentSchema, documentSchema, instantSchema } from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { assignments } from "../db/schema/documents"
import type { NamedCaller } from "../http/callers"
import { siteNameOf } from "../sites/records"
import { nameAndLog, workerNameFields } from "../workers/named-records"
import { readAssignments, readDocument, stands } from "./records"

export const registerSchema = z
  .object({
    document: documentSchema,
    siteName: z.string().nullable(),
    madeAt: instantSchema,
    people: z.array(
      assignmentSchema
        .pick({ workerId: true, state: true, withdrawn: true, signedCopies: true })
        .extend(workerNameFields),
    ),
  })
  .meta({ id: "SignOffRegister" })
export type Register = z.infer<typeof registerSchema>

/** Everyone who has signed any version, and every active worker who is asked to, by name. */
export async function readRegister(
  db: Db,
  caller: NamedCaller,
  documentId: string,
  siteId: string | undefined,
): Promise<Register> {
  const document = await readDocument(db, documentId)
  const siteName = siteId ? await siteNameOf(db, siteId) : null
  const everInCrew = sql`assignments.worker_id in (select s.worker_id from site_workers s where s.site_id = ${siteId})`
  const signedOrAsked = sql`(exists (select from document_signatures s where s.assignment_id = assignments.id)
    or ${stands} and assignments.worker_id in (select w.id from workers w where w.deactivated_at is null))`
  const rows = await readAssignments(db, {
    where: and(
      eq(assignments.documentId, documentId),
      signedOrAsked,
      siteId ? everInCrew : undefined,
    ),
    orderBy: [],
    limit: Number.MAX_SAFE_INTEGER,
  })
  const people = await nameAndLog(db, caller, "documents.read", rows)
  return {
    document,
    siteName,
    madeAt: new Date().toISOString(),
    people: people.sort((a, b) => a.fullName.localeCompare(b.fullName)),
  }
}
