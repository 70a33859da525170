import {
  DECLARATION_STATEMENTS,
  type Declaration,
  declarationSchema,
  documentSchema,
  idSchema,
  sha256Schema,
} from "@cwc/domain"
import { and, eq, or, sql } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { oneRow } from "../db/paging"
import { attendance } from "../db/schema/attendance"
import { documentVersions } from "../db/schema/documents"
import { siteAgreements } from "../db/schema/sites"
import { fileUrl } from "../files/urls"
import { found } from "../http/refusals"
import { answerColumns, readAttendance, readDeclarations } from "./records"

const { id, rams, signatureUrl, signedAt } = declarationSchema.shape

export const declarationRecordSchema = declarationSchema.extend({
  id: id.nullable(),
  workerId: idSchema,
  fullName: z.string(),
  siteId: idSchema,
  siteName: z.string(),
  statements: z.record(z.string(), z.string()).describe("The words of each of the four answers."),
  masterAgreementText: z.string().describe("As it stood in the version agreed."),
  rams: z.array(rams.element.extend(documentSchema.pick({ title: true, fileUrl: true }).shape)),
  signatureSha256: sha256Schema,
  signatureUrl: signatureUrl.nullable().describe("Null until the signature arrives."),
  signedAt: signedAt.nullable(),
})
type DeclarationRecord = z.infer<typeof declarationRecordSchema>

async function ramsAgreed(
  db: Db,
  { rams }: Pick<Declaration, "rams">,
): Promise<DeclarationRecord["rams"]> {
  const shown = rams.map(({ documentId, version }) =>
    and(eq(documentVersions.documentId, documentId), eq(documentVersions.version, version)),
  )
  const versions = await db
    .select()
    .from(documentVersions)
    .where(or(sql`false`, ...shown))
    .orderBy(documentVersions.title)
  return versions.map((version) => ({ ...version, fileUrl: fileUrl(version.fileId) }))
}

/** What the worker agreed to at one check-in, in the words and versions that they were shown. */
export async function readDeclarationRecord(
  db: Db,
  attendanceId: string,
): Promise<DeclarationRecord> {
  const thisOne = oneRow(eq(attendance.id, attendanceId))
  const record = found(await readAttendance(db, thisOne))
  const answers = found(await db.select(answerColumns).from(attendance).where(thisOne.where))
  const [signed] = await readDeclarations(db, thisOne)
  const agreement = found(
    await db
      .select()
      .from(siteAgreements)
      .where(
        and(
          eq(siteAgreements.siteId, record.siteId),
          eq(siteAgreements.version, answers.agreementVersion),
        ),
      ),
  )
  return {
    ...record,
    ...answers,
    signatureSha256: record.signatureSha256 ?? "",
    id: record.declarationId,
    attendanceId,
    statements: DECLARATION_STATEMENTS,
    masterAgreementText: agreement.text,
    rams: await ramsAgreed(db, answers),
    signatureUrl: signed?.signatureUrl ?? null,
    signedAt: signed?.signedAt ?? null,
  }
}
