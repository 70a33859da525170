import { MEGABYTE, pageSchema, siteSchema } from "@cwc/domain"
import { and, eq, inArray, isNull, or } from "drizzle-orm"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { attendance } from "../db/schema/attendance"
import { sites, siteWorkers } from "../db/schema/sites"
import { defineRoute, idParams } from "../http/route"
import { changeSite, createSite, issueGateCode, newSiteSchema, siteChangesSchema } from "./edits"
import { gatePoster } from "./poster"
import { adminSiteSchema, readAdminSite, readAdminSites, readSites } from "./records"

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
    transact(async (db) => readAdminSite(db, await createSite(db, caller.companyId, body))),
})

const listSites = defineRoute({
  method: "GET",
  url: "/admin/sites",
  callers: ["owner"],
  operationId: "listSites",
  summary: "The company's sites, newest first",
  query: pageQuerySchema,
  response: pageSchema(adminSiteSchema),
  async handle({ query, transact }) {
    const window = newestFirst(query, [sites.createdAt, sites.id])
    return toPage(await transact((db) => readAdminSites(db, window)), query, (s) => s.createdAt)
  },
})

const showSite = defineRoute({
  method: "GET",
  url: "/admin/sites/:id",
  callers: ["owner"],
  operationId: "getSite",
  summary: "One site",
  params: idParams,
  response: adminSiteSchema,
  handle: ({ params, transact }) => transact((db) => readAdminSite(db, params.id)),
})

const editSite = defineRoute({
  method: "PATCH",
  url: "/admin/sites/:id",
  callers: ["owner"],
  operationId: "editSite",
  summary: "Change a site. A list replaces the old one; new agreement text is a new version",
  params: idParams,
  bodyLimit: MEGABYTE,
  body: siteChangesSchema,
  response: adminSiteSchema,
  handle: ({ caller: { companyId }, params, body, transact }) =>
    transact(async (db) => {
      await changeSite(db, { companyId, siteId: params.id }, body)
      return readAdminSite(db, params.id)
    }),
})

const rotateGateCode = defineRoute({
  method: "POST",
  url: "/admin/sites/:id/rotate-qr",
  callers: ["owner"],
  operationId: "rotateGateCode",
  summary: "Replace the gate code; the old poster stops working",
  params: idParams,
  response: adminSiteSchema,
  handle: ({ caller: { companyId }, params, transact }) =>
    transact(async (db) => {
      await issueGateCode(db, { companyId, siteId: params.id })
      return readAdminSite(db, params.id)
    }),
})

const showPoster = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/poster",
  callers: ["owner"],
  operationId: "getPoster",
  summary: "The gate poster, as a self-contained A4 page",
  params: idParams,
  handle: async ({ params, transact }) =>
    gatePoster(await transact((db) => readAdminSite(db, params.id))),
})

export const siteRoutes = [
  listOwnSites,
  addSite,
  listSites,
  showSite,
  editSite,
  rotateGateCode,
  showPoster,
]
