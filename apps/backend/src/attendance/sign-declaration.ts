import type { Declaration, DeclarationRequest } from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { oneRow } from "../db/paging"
import { prepared } from "../db/prepared"
import { attendance, declarations } from "../db/schema/attendance"
import { files } from "../db/schema/files"
import { ownUpload } from "../files/own-uploads"
import { fileIdIn } from "../files/urls"
import { found, Refusal } from "../http/refusals"
import type { WorkerKey } from "./check-in"
import { placeholders } from "./placeholders"
import { answerColumns, hasIdOrClientId, readDeclarations, toDeclaration } from "./records"

const answersToSign = prepared((db) =>
  db
    .select({ attendanceId: attendance.id, answers: answerColumns, signatureFileId: files.id })
    .from(attendance)
    .leftJoin(
      files,
      and(
        eq(files.id, sql.placeholder("fileId")),
        eq(files.purpose, "signature"),
        eq(files.sha256, attendance.signatureSha256),
      ),
    )
    .where(
      and(
        eq(attendance.workerId, sql.placeholder("workerId")),
        hasIdOrClientId(sql.placeholder("attendanceId")),
      ),
    ),
)

const insertSignature = prepared((db) =>
  db
    .insert(declarations)
    .values(
      placeholders(
        "companyId",
        "workerId",
        "clientId",
        "attendanceId",
        "signatureFileId",
        "signedAt",
      ),
    )
    .onConflictDoNothing()
    .returning(),
)

/** Joins a check-in's answers to their signature, however long after and whether or not it is open. */
export async function signDeclaration(
  db: Db,
  worker: WorkerKey,
  { clientId, attendanceId, signatureUrl, signedAt }: DeclarationRequest,
): Promise<Declaration> {
  const fileId = fileIdIn(signatureUrl)
  const [cited] = await answersToSign(db).execute({ ...worker, attendanceId, fileId })
  if (cited?.signatureFileId) {
    const [stored] = await insertSignature(db).execute({
      ...worker,
      ...cited,
      clientId,
      signedAt: new Date(signedAt).toISOString(),
    })
    if (stored) return toDeclaration(cited.answers, stored)
  }

  const repeated = and(
    eq(declarations.workerId, worker.workerId),
    eq(declarations.clientId, clientId),
  )
  const [original] = await readDeclarations(db, oneRow(repeated))
  if (original) return original
  if (!cited) throw new Refusal("not_found")
  if (!cited.signatureFileId) {
    await ownUpload(db, "signature", signatureUrl)
    throw new Refusal("invalid", "That isn't the signature drawn at check-in. Check in again.")
  }
  // The same signature is already on this attendance, under another clientId.
  return found(await readDeclarations(db, oneRow(eq(attendance.id, cited.attendanceId))))
}
