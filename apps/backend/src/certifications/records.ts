import type { Certification, Page } from "@cwc/domain"
import { isNull, type SQL } from "drizzle-orm"
import type { Db } from "../db/database"
import { newestFirst, type PageQuery, type PageWindow, toPage } from "../db/paging"
import { certifications } from "../db/schema/certifications"
import { fileUrl } from "../files/urls"

export type CertificationRecord = Certification & { createdAt: string }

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

export async function readCertificationPage(
  db: Db,
  query: PageQuery,
  ...filters: (SQL | undefined)[]
): Promise<Page<Certification>> {
  const window = newestFirst(
    query,
    [certifications.createdAt, certifications.id],
    notRemoved,
    ...filters,
  )
  return toPage(await readCertifications(db, window), query, (card) => card.createdAt)
}
