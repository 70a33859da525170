import { assessCompliance, londonDate, type Translator, type Worker } from "@cwc/domain"
import { and } from "drizzle-orm"
import { notRemoved } from "../certifications/records"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { certifications } from "../db/schema/certifications"
import { readUnsignedRams } from "../documents/unsigned-rams"

type Standing = Pick<Worker, "complianceStatus" | "complianceReasons">

/** Adds each worker's compliance as of today. Only the RAMS of sites that the caller can see count. */
export async function withCompliance<Row extends Pick<Worker, "id" | "requiredCertTypes">>(
  db: Db,
  rows: Row[],
  translator?: Translator,
): Promise<(Row & Standing)[]> {
  const ids = rows.map((row) => row.id)
  const cards = await db
    .select()
    .from(certifications)
    .where(and(isAnyOf(certifications.workerId, ids), notRemoved))
  const unsigned = await readUnsignedRams(db, ids)
  const today = londonDate(Date.now())
  return rows.map((row) => {
    const { status, reasons } = assessCompliance(
      {
        certifications: cards.filter((card) => card.workerId === row.id),
        requiredCertTypes: row.requiredCertTypes,
        unsignedRamsTitles: unsigned.get(row.id) ?? [],
        today,
      },
      translator,
    )
    return { ...row, complianceStatus: status, complianceReasons: reasons }
  })
}
