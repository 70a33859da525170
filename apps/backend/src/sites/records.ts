import type { AdminSite, Site } from "@cwc/domain"
import { and, eq, getTableColumns, inArray, isNull, sql } from "drizzle-orm"
import { type Db, onlyRow } from "../db/database"
import { oneRow, type PageWindow } from "../db/paging"
import { documents } from "../db/schema/documents"
import { gateCodes, siteAgreements, siteRams, sites, siteWorkers } from "../db/schema/sites"
import { readDocuments } from "../documents/records"
import { found } from "../http/refusals"

type ListedSite = Site & Pick<AdminSite, "createdAt">

export async function readSites(db: Db, window: PageWindow): Promise<ListedSite[]> {
  const ramsOfSite = db
    .select({ id: siteRams.documentId })
    .from(siteRams)
    .where(eq(siteRams.siteId, sites.id))
  const rows = await db
    .select({
      ...getTableColumns(sites),
      qrTokenSha256: gateCodes.tokenSha256,
      masterAgreementText: siteAgreements.text,
      agreementTranslations: siteAgreements.translations,
      ramsDocIds: sql<string[]>`array(${ramsOfSite})`,
    })
    .from(sites)
    .innerJoin(gateCodes, and(eq(gateCodes.siteId, sites.id), isNull(gateCodes.withdrawnAt)))
    .innerJoin(
      siteAgreements,
      and(eq(siteAgreements.siteId, sites.id), eq(siteAgreements.version, sites.agreementVersion)),
    )
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)

  const ramsIds = [...new Set(rows.flatMap((row) => row.ramsDocIds))]
  const allRams = await readDocuments(db, {
    where: inArray(documents.id, ramsIds),
    orderBy: [sql`${documents.createdAt}`, sql`${documents.id}`],
    limit: ramsIds.length,
  })
  return rows.map((row) => {
    const rams = allRams.filter(({ id }) => row.ramsDocIds.includes(id))
    return { ...row, active: !row.deactivatedAt, rams, ramsDocIds: rams.map(({ id }) => id) }
  })
}

export async function readAdminSites(db: Db, window: PageWindow): Promise<AdminSite[]> {
  const records = await readSites(db, window)
  const crew = db
    .select({ id: siteWorkers.workerId })
    .from(siteWorkers)
    .where(and(eq(siteWorkers.siteId, gateCodes.siteId), isNull(siteWorkers.withdrawnAt)))
    .orderBy(siteWorkers.workerId)
  // By hash, so that the code shown is the one just read even if it has been replaced since.
  const hashes = records.map((site) => site.qrTokenSha256)
  const forAdmins = await db
    .select({
      id: gateCodes.siteId,
      qrToken: gateCodes.token,
      assignedWorkerIds: sql<string[]>`array(${crew})`,
    })
    .from(gateCodes)
    .where(inArray(gateCodes.tokenSha256, hashes))
  return records.map((site) => ({
    ...site,
    ...onlyRow(forAdmins.filter(({ id }) => id === site.id)),
  }))
}

export async function readAdminSite(db: Db, id: string): Promise<AdminSite> {
  return found(await readAdminSites(db, oneRow(eq(sites.id, id))))
}

/** The site's name, or a 404 where the caller has no such site. */
export async function siteNameOf(db: Db, id: string): Promise<string> {
  return found(await db.select({ name: sites.name }).from(sites).where(eq(sites.id, id))).name
}
