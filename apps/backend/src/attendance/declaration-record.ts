import {
  agreementIn,
  type DeclarationRecord,
  type DeclaredTerms,
  type RamsShown,
} from "@cwc/domain"
import { and, eq } from "drizzle-orm"
import type { Db } from "../db/database"
import { oneRow } from "../db/paging"
import { attendance, type WordsShown } from "../db/schema/attendance"
import { siteAgreements } from "../db/schema/sites"
import { found, Refusal } from "../http/refusals"
import { readRamsVersions } from "./rams-versions"
import { answerColumns, readDeclarations } from "./records"

/** What a visit stores of its terms. Most of a day's visits cite the same ones. */
export interface CitedTerms extends Omit<WordsShown, "fullName"> {
  siteId: string
  siteName: string
  agreementVersion: number
  rams: RamsShown
}

/** The words that were shown, with the English beside them. */
export async function readTerms(db: Db, cited: CitedTerms): Promise<DeclaredTerms> {
  const { siteId, agreementVersion, language, statements } = cited
  const { text: masterAgreementText, translations: agreementTranslations } = found(
    await db
      .select()
      .from(siteAgreements)
      .where(and(eq(siteAgreements.siteId, siteId), eq(siteAgreements.version, agreementVersion))),
  )
  return {
    ...cited,
    statements: cited.english ?? statements,
    statementsShown: statements,
    masterAgreementText,
    agreementShown: agreementIn({ masterAgreementText, agreementTranslations }, language),
    rams: await readRamsVersions(db, cited.rams),
  }
}

/** What the worker agreed to at one check-in, in the names, words and versions that they were shown. */
export async function readDeclarationRecord(
  db: Db,
  attendanceId: string,
): Promise<DeclarationRecord> {
  const thisVisit = eq(attendance.id, attendanceId)
  const { visit, answers } = found(
    await db
      .select({ visit: attendance, answers: answerColumns })
      .from(attendance)
      .where(thisVisit),
  )
  const { workerId, siteId, siteName, shown, signatureSha256 } = visit
  if (!shown || !signatureSha256) {
    throw new Refusal(
      "not_found",
      "Someone else signed this worker in, so there is no declaration.",
    )
  }
  const [signed] = await readDeclarations(db, oneRow(thisVisit))
  return {
    id: signed?.id ?? null,
    attendanceId,
    workerId,
    fullName: shown.fullName,
    ...answers,
    ...(await readTerms(db, { siteId, siteName, ...answers, ...shown })),
    earlierVersion: visit.reviewFlags.includes("earlier_version"),
    signatureSha256,
    signatureUrl: signed?.signatureUrl ?? null,
    signedAt: signed?.signedAt ?? null,
  }
}
