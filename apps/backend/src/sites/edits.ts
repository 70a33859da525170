import {
  GATE_CODE_PREFIX,
  idSchema,
  lineSchema,
  MAX_RAMS_PER_SITE,
  newBoundarySchema,
  paragraphSchema,
} from "@cwc/domain"
import { and, eq, isNotNull, isNull, sql } from "drizzle-orm"
import * as z from "zod"
import { type Db, onlyRow } from "../db/database"
import { idArray } from "../db/filters"
import { documents } from "../db/schema/documents"
import { gateCodes, siteAgreements, siteRams, sites, siteWorkers } from "../db/schema/sites"
import { workers } from "../db/schema/workers"
import { assignDocuments } from "../documents/assign"
import { found } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import { newSecret, sha256Hex } from "../secrets"
import { readAdminSite } from "./records"

const MAX_WORKERS_PER_SITE = 10_000
const MAX_AGREEMENT_LENGTH = 50_000

function idList(noun: string, max: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .overwrite((ids) => [...new Set(ids)])
    .max(max, `A site can have at most ${max.toLocaleString("en-GB")} ${noun}.`)
}

const siteFields = z.object({
  name: lineSchema("the site's name", 120),
  boundary: newBoundarySchema,
  masterAgreementText: paragraphSchema("the master safety agreement", MAX_AGREEMENT_LENGTH),
  ramsDocIds: idList("RAMS", MAX_RAMS_PER_SITE),
  assignedWorkerIds: idList("workers", MAX_WORKERS_PER_SITE),
  active: z.boolean(),
})

export const newSiteSchema = siteFields.partial({
  ramsDocIds: true,
  assignedWorkerIds: true,
  active: true,
})
export const siteChangesSchema = siteFields
  .partial()
  .refine(
    (changes) => Object.keys(changes).length > 0,
    "That names no field of a site, so nothing would change.",
  )
type SiteChanges = z.infer<typeof siteChangesSchema>

interface SiteKey {
  companyId: string
  siteId: string
}

async function setRams(db: Db, site: SiteKey, ids: string[]): Promise<void> {
  await requireIds(db, "document", documents.id, ids)
  await db.delete(siteRams).where(eq(siteRams.siteId, site.siteId))
  if (ids.length === 0) return
  await db.insert(siteRams).values(ids.map((documentId) => ({ ...site, documentId })))
}

/** Unassigning keeps the row and the time, so that a check-in made just before still counts. */
async function setWorkers(db: Db, { companyId, siteId }: SiteKey, ids: string[]): Promise<void> {
  await requireIds(db, "worker", workers.id, ids)
  await db
    .update(siteWorkers)
    .set({ withdrawnAt: new Date().toISOString() })
    .where(
      and(
        eq(siteWorkers.siteId, siteId),
        isNull(siteWorkers.withdrawnAt),
        sql`${siteWorkers.workerId} not in (select unnest(${idArray(ids)}))`,
      ),
    )
  await db
    .insert(siteWorkers)
    .select(sql`select ${companyId}::uuid, ${siteId}::uuid, unnest(${idArray(ids)}), null`)
    .onConflictDoUpdate({
      target: [siteWorkers.workerId, siteWorkers.siteId],
      set: { withdrawnAt: null },
      setWhere: isNotNull(siteWorkers.withdrawnAt),
    })
}

/** Makes edits to one site take turns. */
async function lockSite(db: Db, siteId: string): Promise<typeof sites.$inferSelect> {
  return found(await db.select().from(sites).where(eq(sites.id, siteId)).for("no key update"))
}

export async function issueGateCode(db: Db, site: SiteKey): Promise<void> {
  await lockSite(db, site.siteId)
  await db
    .update(gateCodes)
    .set({ withdrawnAt: new Date().toISOString() })
    .where(and(eq(gateCodes.siteId, site.siteId), isNull(gateCodes.withdrawnAt)))
  const token = newSecret(GATE_CODE_PREFIX)
  await db.insert(gateCodes).values({ ...site, token, tokenSha256: sha256Hex(token) })
}

export async function changeSite(db: Db, site: SiteKey, changes: SiteChanges): Promise<void> {
  const { deactivatedAt } = await lockSite(db, site.siteId)
  const before = await readAdminSite(db, site.siteId)
  const after = { ...before, ...changes }

  const reworded = after.masterAgreementText !== before.masterAgreementText
  const version = before.agreementVersion + Number(reworded)
  if (reworded) {
    await db.insert(siteAgreements).values({ ...site, version, text: after.masterAgreementText })
  }
  await db
    .update(sites)
    .set({
      name: after.name,
      boundary: after.boundary,
      agreementVersion: version,
      deactivatedAt: after.active ? null : (deactivatedAt ?? new Date().toISOString()),
    })
    .where(eq(sites.id, site.siteId))

  if (changes.ramsDocIds) await setRams(db, site, changes.ramsDocIds)
  if (changes.assignedWorkerIds) await setWorkers(db, site, changes.assignedWorkerIds)
  if (changes.ramsDocIds || changes.assignedWorkerIds) {
    await assignDocuments(db, site.companyId, after.ramsDocIds, after.assignedWorkerIds)
  }
}

export async function createSite(
  db: Db,
  companyId: string,
  details: z.infer<typeof newSiteSchema>,
): Promise<string> {
  const { name, boundary, masterAgreementText: text } = details
  const { id } = onlyRow(
    await db
      .insert(sites)
      .values({ companyId, name, boundary, agreementVersion: 1 })
      .returning({ id: sites.id }),
  )
  const site = { companyId, siteId: id }
  await db.insert(siteAgreements).values({ ...site, version: 1, text })
  await issueGateCode(db, site)
  await changeSite(db, site, details)
  return id
}
