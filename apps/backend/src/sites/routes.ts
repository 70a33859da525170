import {
  type AdminSite,
  adminSiteSchema,
  crewChangesSchema,
  MEGABYTE,
  newSiteSchema,
  pageSchema,
  siteChangesSchema,
  siteSchema,
} from "@cwc/domain"
import { and, eq, inArray, isNull, or } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import type { Db } from "../db/database"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { attendance } from "../db/schema/attendance"
import { sites, siteWorkers } from "../db/schema/sites"
import type { NamedCaller } from "../http/callers"
import { defineRoute, idParams } from "../http/route"
import { changeCrew, changeSite, createSite, issueGateCode, requireUnchanged } from "./edits"
import { gatePoster } from "./poster"
import { readAdminSite, readAdminSites, readSites } from "./records"

const listOwnSites = defineRoute({
  method: "GET",
  url: "/sites",
  callers: ["worker"],
  operationId: "listMySites",
  summary: "The worker's active sites, and the one they are on even if since withdrawn",
  query: pageQuerySchema,
  response: pageSchema(siteSchema),
  handle: ({ caller: { workerId }, query, transact }) =>
    transact(async (db) => {
      const assigned = await db
        .select({ id: sites.id })
        .from(siteWorkers)
        .innerJoin(sites, and(eq(sites.id, siteWorkers.siteId), isNull(sites.deactivatedAt)))
        .where(and(eq(siteWorkers.workerId, workerId), isNull(siteWorkers.withdrawnAt)))
      const activeIds = assigned.map(({ id }) => id)
      // The phone needs this one's boundary to sign the worker out.
      const currentSite = db
        .select({ id: attendance.siteId })
        .from(attendance)
        .where(and(eq(attendance.workerId, workerId), isNull(attendance.checkOutAt)))
      const wanted = or(inArray(sites.id, activeIds), inArray(sites.id, currentSite))
      const rows = await readSites(db, newestFirst(query, [sites.createdAt, sites.id], wanted))
      const marked = rows.map((site) => ({ ...site, active: activeIds.includes(site.id) }))
      return toPage(marked, query, (site) => site.createdAt)
    }),
})

const MANAGERS = ["owner", "site_manager"] as const

/** A site lists its crew, so showing one is a read of which sites those workers are on. */
async function showToStaff(
  db: Db,
  caller: NamedCaller,
  siteId: string,
  moved: string[] = [],
): Promise<AdminSite> {
  const site = await readAdminSite(db, siteId)
  await logAccess(db, caller, "profile.change", moved)
  await logAccess(db, caller, "profile.read", site.assignedWorkerIds)
  return site
}

const addSite = defineRoute({
  method: "POST",
  url: "/admin/sites",
  callers: ["owner"],
  operationId: "addSite",
  summary: "Add a site; its RAMS are assigned to its workers",
  bodyLimit: MEGABYTE,
  body: newSiteSchema,
  response: adminSiteSchema,
  handle: ({ caller, body, transact }) =>
    transact(async (db) => {
      const siteId = await createSite(db, caller.companyId, body)
      return showToStaff(db, caller, siteId, body.assignedWorkerIds)
    }),
})

const listSites = defineRoute({
  method: "GET",
  url: "/admin/sites",
  callers: MANAGERS,
  operationId: "listSites",
  summary: "The caller's sites, newest first",
  query: pageQuerySchema,
  response: pageSchema(adminSiteSchema),
  handle: ({ caller, query, transact }) =>
    transact(async (db) => {
      const rows = await readAdminSites(db, newestFirst(query, [sites.createdAt, sites.id]))
      const page = toPage(rows, query, (site) => site.createdAt)
      const crews = page.items.flatMap((site) => site.assignedWorkerIds)
      await logAccess(db, caller, "profile.read", crews)
      return page
    }),
})

const showSite = defineRoute({
  method: "GET",
  url: "/admin/sites/:id",
  callers: MANAGERS,
  operationId: "getSite",
  summary: "One site",
  params: idParams,
  response: adminSiteSchema,
  handle: ({ caller, params, transact }) => transact((db) => showToStaff(db, caller, params.id)),
})

const editSite = defineRoute({
  method: "PATCH",
  url: "/admin/sites/:id",
  callers: MANAGERS,
  operationId: "editSite",
  summary: "Change a site. A list replaces the old one; new agreement text is a new version",
  params: idParams,
  bodyLimit: MEGABYTE,
  body: siteChangesSchema.safeExtend({
    expected: z
      .partialRecord(siteChangesSchema.keyof(), z.unknown())
      .optional()
      .describe("Fields as they were last read. If any has changed since, the answer is 409."),
  }),
  response: adminSiteSchema,
  handle: ({ caller, params: { id: siteId }, body: { expected, ...body }, transact }) =>
    transact(async (db) => {
      if (expected) await requireUnchanged(db, siteId, expected)
      const moved = await changeSite(db, { companyId: caller.companyId, siteId }, body)
      return showToStaff(db, caller, siteId, moved)
    }),
})

const editCrew = defineRoute({
  method: "POST",
  url: "/admin/sites/:id/crew",
  callers: MANAGERS,
  operationId: "changeCrew",
  summary: "Add workers to a site's crew or take them off it, leaving the rest alone",
  params: idParams,
  bodyLimit: MEGABYTE,
  body: crewChangesSchema,
  response: adminSiteSchema,
  handle: ({ caller, params: { id: siteId }, body, transact }) =>
    transact(async (db) => {
      const moved = await changeCrew(db, { companyId: caller.companyId, siteId }, body)
      return showToStaff(db, caller, siteId, moved)
    }),
})

const rotateGateCode = defineRoute({
  method: "POST",
  url: "/admin/sites/:id/rotate-qr",
  callers: MANAGERS,
  operationId: "rotateGateCode",
  summary: "Replace the gate code; the old poster stops working",
  params: idParams,
  response: adminSiteSchema,
  handle: ({ caller, params: { id: siteId }, transact }) =>
    transact(async (db) => {
      await issueGateCode(db, { companyId: caller.companyId, siteId })
      return showToStaff(db, caller, siteId)
    }),
})

const showPoster = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/poster",
  callers: MANAGERS,
  operationId: "getPoster",
  summary: "The gate poster, as a self-contained A4 page",
  params: idParams,
  handle: async ({ params, services, transact }) =>
    gatePoster(await transact((db) => readAdminSite(db, params.id)), services.publicUrl),
})

export const siteRoutes = [
  listOwnSites,
  addSite,
  listSites,
  showSite,
  editSite,
  editCrew,
  rotateGateCode,
  showPoster,
]
