import { formatInstant } from "@cwc/domain"
import { eq } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import sharp from "sharp"
import type { Transact } from "../db/database"
import { companies } from "../db/schema/companies"
import { assignments, documentSignatures, documentVersions } from "../db/schema/documents"
import { files } from "../db/schema/files"
import { workers } from "../db/schema/workers"
import { signedVersion } from "../documents/signing-history"
import type { Job } from "./jobs"
import type { Stamp } from "./messages"

const signatureFiles = alias(files, "signature_files")

/** Whatever kind of picture was uploaded, the page gets a small, plain PNG on white. */
function forPrinting(signature: Buffer): Promise<Buffer> {
  return sharp(signature)
    .flatten({ background: "white" })
    .resize(840, 330, { fit: "inside", withoutEnlargement: true })
    .png()
    .toBuffer()
}

/** What to stamp for a signature, and on which file. Nothing, if its worker has been erased. */
export async function readStamp(
  transact: Transact,
  job: Job,
): Promise<{ stamp: Stamp; originalFileId: string } | undefined> {
  const [row] = await transact((db) =>
    db
      .select({
        fullName: workers.fullName,
        email: workers.email,
        employer: companies.name,
        documentId: documentVersions.documentId,
        title: documentVersions.title,
        originalFileId: files.id,
        originalSha256: files.sha256,
        signature: signatureFiles.content,
      })
      .from(documentSignatures)
      .innerJoin(workers, eq(workers.id, documentSignatures.workerId))
      .innerJoin(companies, eq(companies.id, documentSignatures.companyId))
      .innerJoin(assignments, eq(assignments.id, documentSignatures.assignmentId))
      .innerJoin(documentVersions, signedVersion)
      .innerJoin(files, eq(files.id, documentVersions.fileId))
      .innerJoin(signatureFiles, eq(signatureFiles.id, documentSignatures.signatureFileId))
      .where(eq(documentSignatures.id, job.id)),
  )
  if (!row) return undefined
  return {
    originalFileId: row.originalFileId,
    stamp: {
      signer: { text: row.fullName, identifier: `E-mail address: ${row.email}` },
      employer: {
        text: row.employer,
        identifier: `Company id: ${job.companyId}`,
      },
      title: {
        text: row.title,
        identifier: `Document id: ${row.documentId}`,
      },
      version: job.documentVersion,
      signedAt: formatInstant(job.signedAt),
      receivedAt: formatInstant(job.receivedAt),
      originalSha256: row.originalSha256,
      signaturePng: await forPrinting(row.signature),
    },
  }
}

/** For finding out whether a PDF will take a stamp. The result is thrown away. */
export async function trialStamp(): Promise<Stamp> {
  const words = { text: "Trial", identifier: "" }
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: "black" } })
  return {
    signer: words,
    employer: words,
    title: words,
    version: 1,
    signedAt: "",
    receivedAt: "",
    originalSha256: "",
    signaturePng: await dot.png().toBuffer(),
  }
}
