import type { Certification } from "@cwc/domain"
import { isNull } from "drizzle-orm"
import type { Db } from "../db/database"
import type { PageWindow } from "../db/paging"
import { certifications } from "../db/schema/certifications"
import { fileUrl } from "../files/urls"

export type CertificationRecord = Certification & { createdAt: string; removedAt: string | null }

export const notRemoved = isNull(certifications.removedAt)

export async function readCertifications(
  db: Db,
  window: PageWindow,
): Promise<CertificationRecord[]> {
  const rows = await db
    .select()
    .from(certifications)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  return rows.map(({ photoFileId, ...card }) => ({ ...card, photoUrl: fileUrl(photoFileId) }))
}
