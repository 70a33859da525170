import { isDeepStrictEqual } from "node:util"
import {
  type AdminSite,
  CREW_TOO_LARGE,
  type CrewChanges,
  GATE_CODE_PREFIX,
  MAX_WORKERS_PER_SITE,
  type NewSite,
  type SiteChanges,
} from "@cwc/domain"
import { and, eq, isNull, sql } from "drizzle-orm"
import { type Db, onlyRow } from "../db/database"
import { idArray, isAnyOf } from "../db/filters"
import { documents } from "../db/schema/documents"
import { gateCodes, siteAgreements, siteRams, sites, siteWorkers } from "../db/schema/sites"
import { workers } from "../db/schema/workers"
import { assignDocuments } from "../documents/assign"
import { found, Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import { newSecret, sha256Hex } from "../secrets"
import { requireNotErased } from "../workers/not-erased"
import { readAdminSite } from "./records"

const FORMER_NAMES_KEPT = 10

interface SiteKey {
  companyId: string
  siteId: string
}

function without(ids: string[], unwanted: string[]): string[] {
  const dropped = new Set(unwanted)
  return ids.filter((id) => !dropped.has(id))
}

async function setRams(db: Db, site: SiteKey, ids: string[]): Promise<void> {
  await requireIds(db, "document", documents.id, ids)
  await db.delete(siteRams).where(eq(siteRams.siteId, site.siteId))
  if (ids.length === 0) return
  await db.insert(siteRams).values(ids.map((documentId) => ({ ...site, documentId })))
}

/** Leaving keeps the row and the time, so that a check-in made just before still counts. */
async function setCrew(
  db: Db,
  { companyId, siteId }: SiteKey,
  { add, remove }: CrewChanges,
): Promise<void> {
  await requireNotErased(db, add)
  await db
    .update(siteWorkers)
    .set({ withdrawnAt: new Date().toISOString() })
    .where(and(eq(siteWorkers.siteId, siteId), isAnyOf(siteWorkers.workerId, remove)))
  await db
    .insert(siteWorkers)
    .select(sql`select ${companyId}::uuid, ${siteId}::uuid, unnest(${idArray(add)}), null`)
    .onConflictDoUpdate({
      target: [siteWorkers.workerId, siteWorkers.siteId],
      set: { withdrawnAt: null },
    })
}

/** A site manager loses sight of someone whom they take off their crew, and may still put them back. */
async function requireWorkers(db: Db, siteId: string, ids: string[]): Promise<void> {
  const everInCrew = await db
    .select({ id: siteWorkers.workerId })
    .from(siteWorkers)
    .where(eq(siteWorkers.siteId, siteId))
  await requireIds(
    db,
    "worker",
    workers.id,
    ids,
    everInCrew.map(({ id }) => id),
  )
}

/** Makes other edits to this site wait until the transaction ends. */
async function lockSite(db: Db, siteId: string): Promise<typeof sites.$inferSelect> {
  return found(await db.select().from(sites).where(eq(sites.id, siteId)).for("no key update"))
}

/** Refuses an edit that was worked out from values which the site no longer has. */
export async function requireUnchanged(
  db: Db,
  siteId: string,
  expected: Record<string, unknown>,
): Promise<void> {
  await lockSite(db, siteId)
  const site = await readAdminSite(db, siteId)
  if (!isDeepStrictEqual(site, { ...site, ...expected }))
    throw new Refusal("wrong_state", "Not saved: someone has just changed this site. Try again.")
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

const withoutBlanks = (
  texts: SiteChanges["agreementTranslations"] = {},
): AdminSite["agreementTranslations"] =>
  Object.fromEntries(Object.entries(texts).filter(([, text]) => text))

/** Gives the version now in force. A translation of words since replaced must never be shown. */
async function reviseAgreement(db: Db, before: AdminSite, changes: SiteChanges): Promise<number> {
  const text = changes.masterAgreementText ?? before.masterAgreementText
  const isReworded = text !== before.masterAgreementText
  const translations = withoutBlanks(
    changes.agreementTranslations ?? (isReworded ? {} : before.agreementTranslations),
  )
  if (!isReworded && isDeepStrictEqual(translations, before.agreementTranslations)) {
    return before.agreementVersion
  }
  const version = before.agreementVersion + 1
  await db
    .insert(siteAgreements)
    .values({ companyId: before.companyId, siteId: before.id, version, text, translations })
  return version
}

/** Gives the workers who joined or left the crew. */
export async function changeSite(db: Db, site: SiteKey, changes: SiteChanges): Promise<string[]> {
  const { deactivatedAt, formerNames } = await lockSite(db, site.siteId)
  const before = await readAdminSite(db, site.siteId)
  const after = { ...before, ...changes }

  await db
    .update(sites)
    .set({
      name: after.name,
      formerNames: without([...formerNames, before.name], [after.name]).slice(-FORMER_NAMES_KEPT),
      boundary: after.boundary,
      requiredPpe: after.requiredPpe,
      assemblyPoint: after.assemblyPoint,
      agreementVersion: await reviseAgreement(db, before, changes),
      deactivatedAt: after.active ? null : (deactivatedAt ?? new Date().toISOString()),
    })
    .where(eq(sites.id, site.siteId))

  const add = without(after.assignedWorkerIds, before.assignedWorkerIds)
  const remove = without(before.assignedWorkerIds, after.assignedWorkerIds)
  if (changes.ramsDocIds) await setRams(db, site, changes.ramsDocIds)
  if (changes.assignedWorkerIds) {
    await requireWorkers(db, site.siteId, changes.assignedWorkerIds)
    await setCrew(db, site, { add, remove })
  }
  if (changes.ramsDocIds || changes.assignedWorkerIds) {
    await assignDocuments(db, site.companyId, after.ramsDocIds, after.assignedWorkerIds)
  }
  return [...add, ...remove]
}

/** Leaves the rest of the crew alone, whatever others are doing to it. Gives those who joined or left. */
export async function changeCrew(db: Db, site: SiteKey, asked: CrewChanges): Promise<string[]> {
  await lockSite(db, site.siteId)
  await requireWorkers(db, site.siteId, asked.add)
  await requireWorkers(db, site.siteId, asked.remove)
  const { assignedWorkerIds: crew, ramsDocIds } = await readAdminSite(db, site.siteId)
  const staying = without(crew, asked.remove)
  const add = without(asked.add, crew)
  const remove = without(crew, staying)
  if (staying.length + add.length > MAX_WORKERS_PER_SITE)
    throw new Refusal("invalid", CREW_TOO_LARGE)

  await setCrew(db, site, { add, remove })
  await assignDocuments(db, site.companyId, ramsDocIds, add)
  return [...add, ...remove]
}

export async function createSite(db: Db, companyId: string, details: NewSite): Promise<string> {
  const { name, boundary, masterAgreementText: text } = details
  const { id } = onlyRow(
    await db
      .insert(sites)
      .values({ companyId, name, boundary, agreementVersion: 1 })
      .returning({ id: sites.id }),
  )
  const site = { companyId, siteId: id }
  const translations = withoutBlanks(details.agreementTranslations)
  await db.insert(siteAgreements).values({ ...site, version: 1, text, translations })
  await issueGateCode(db, site)
  await changeSite(db, site, details)
  return id
}
