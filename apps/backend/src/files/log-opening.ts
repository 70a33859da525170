import type { AccessSubject } from "@cwc/domain"
import { and, eq } from "drizzle-orm"
import { logAccess } from "../access-log/log-access"
import type { Db } from "../db/database"
import { declarations } from "../db/schema/attendance"
import { files } from "../db/schema/files"
import type { NamedCaller } from "../http/callers"

const SUBJECTS: Record<typeof files.$inferSelect.purpose, AccessSubject> = {
  receipt: "claims",
  certification: "certifications",
  signature: "documents",
  stamped_copy: "documents",
  document: "documents",
}

/** Logs that staff opened a worker's file, as a read of the kind of record that it belongs to. */
export async function logOpening(db: Db, caller: NamedCaller, fileId: string): Promise<void> {
  const [file] = await db
    .select({ workerId: files.workerId, purpose: files.purpose })
    .from(files)
    .where(eq(files.id, fileId))
  if (!file?.workerId) return

  const { workerId, purpose } = file
  const citesIt = and(eq(declarations.workerId, workerId), eq(declarations.signatureFileId, fileId))
  const isFromGate = purpose === "signature" && (await db.$count(declarations, citesIt)) > 0
  await logAccess(db, caller, `${isFromGate ? "declarations" : SUBJECTS[purpose]}.read`, [workerId])
}
