import { randomUUID } from "node:crypto"
import { type Declaration, type DeclarationRequest, phrase } from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import { isoTime } from "../clock"
import type { Db, Transact } from "../db/database"
import { jsonRow } from "../db/json-rows"
import { oneRow } from "../db/paging"
import { prepared } from "../db/prepared"
import { attendance, declarations } from "../db/schema/attendance"
import { files } from "../db/schema/files"
import { ownUpload } from "../files/own-uploads"
import { fileIdIn } from "../files/urls"
import { found, Refusal } from "../http/refusals"
import { placeholders } from "./placeholders"
import { answerColumns, readDeclarations } from "./records"
import type { WorkerKey } from "./visits"

const given = placeholders("id", "workerId", "clientId", "attendanceId", "fileId", "signedAt")

// A request names its visit by id or by clientId. An `or` can be planned as a read of all the worker's visits.
const citedId = sql`coalesce(
  (select id from ${attendance} where id = ${given.attendanceId}),
  (select id from ${attendance} where client_id = ${given.attendanceId} and worker_id = ${given.workerId}))`

/** Finds the attendance and, if the file is the signature that it names, stores the declaration. */
const signCited = prepared((db) => {
  const cited = db.$with("cited").as(
    db
      .select({
        id: attendance.id,
        companyId: attendance.companyId,
        workerId: attendance.workerId,
        signatureFileId: sql<string | null>`${files.id}`.as("matching_file_id"),
        answers: jsonRow(answerColumns).as("answers"),
      })
      .from(attendance)
      .leftJoin(
        files,
        and(
          eq(files.id, given.fileId),
          eq(files.purpose, "signature"),
          eq(files.sha256, attendance.signatureSha256),
        ),
      )
      .where(eq(attendance.id, citedId)),
  )
  const stored = db.$with("stored").as(
    db
      .insert(declarations)
      .select(
        sql`select ${given.id}::uuid, ${cited.companyId}, ${cited.workerId}, ${given.clientId}::uuid,
          ${cited.id}, ${cited.signatureFileId}, ${given.signedAt}::timestamptz
          from ${cited} where ${cited.signatureFileId} is not null`,
      )
      .onConflictDoNothing()
      .returning({ id: declarations.id }),
  )
  const outcome = jsonRow({
    id: cited.id,
    signatureFileId: cited.signatureFileId,
    answers: cited.answers,
    isStored: sql<boolean>`exists (select from ${stored})`,
  })
  return db.with(cited, stored).select({ cited: outcome }).from(cited)
})

/** Joins a check-in's answers to their signature, however long after and whether or not it is open. */
export async function signDeclaration(
  transact: Transact,
  worker: WorkerKey,
  request: DeclarationRequest,
): Promise<Declaration> {
  const { signatureUrl } = request
  const id = randomUUID()
  const signedAt = isoTime(Date.parse(request.signedAt))
  const values = { id, fileId: fileIdIn(signatureUrl), ...worker, ...request, signedAt }
  const [row] = await transact((db) => signCited(db).execute(values))
  if (!row?.cited.isStored) {
    return transact((db) => originalOrRefusal(db, worker, request, row?.cited))
  }
  return { id, attendanceId: row.cited.id, signatureUrl, signedAt, ...row.cited.answers }
}

/** Why nothing was stored. */
async function originalOrRefusal(
  db: Db,
  worker: WorkerKey,
  { clientId, signatureUrl }: DeclarationRequest,
  cited: { id: string; signatureFileId: string | null } | undefined,
): Promise<Declaration> {
  const repeated = and(
    eq(declarations.workerId, worker.workerId),
    eq(declarations.clientId, clientId),
  )
  const [original] = await readDeclarations(db, oneRow(repeated))
  if (original) return original
  if (!cited) throw new Refusal("not_found")
  if (!cited.signatureFileId) {
    await ownUpload(db, "signature", signatureUrl)
    throw new Refusal(
      "invalid",
      phrase("That isn't the signature drawn at check-in. Check in again."),
    )
  }
  // The same signature is already on this attendance, under another clientId.
  return found(await readDeclarations(db, oneRow(eq(attendance.id, cited.id))))
}
