import { DAY_MS, idSchema, instantSchema, pageSchema } from "@cwc/domain"
import { and, eq, gt, sql } from "drizzle-orm"
import * as z from "zod"
import { isoTime } from "../clock"
import { onlyRow } from "../db/database"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { rollCallLinks } from "../db/schema/roll-call"
import { found } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { newSecret, sha256Hex } from "../secrets"
import { siteNameOf } from "../sites/records"
import { PAGE_PATH } from "./browser/paths"
import { readRollCall } from "./read"
import { rollCallSchema } from "./schema"

const LINK_LIFE_MS = 90 * DAY_MS

const linkSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
})

const showRollCall = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/roll-call",
  callers: ["owner"],
  operationId: "getRollCall",
  summary: "The fire roll call: who is on site, who may be, and who has not been seen",
  params: idParams,
  response: rollCallSchema,
  handle: ({ params, transact }) => transact((db) => readRollCall(db, params.id)),
})

const createLink = defineRoute({
  method: "POST",
  url: "/admin/sites/:id/roll-call-links",
  callers: ["owner"],
  operationId: "createRollCallLink",
  summary: "Make a fire warden's link to this site's roll call, good for 90 days",
  params: idParams,
  response: linkSchema.extend({
    url: z.string().describe("Shown once; only a hash of its secret is stored."),
  }),
  handle: ({ caller: { companyId }, params, services, transact }) =>
    transact(async (db) => {
      await siteNameOf(db, params.id)
      const secret = newSecret()
      const link = {
        companyId,
        siteId: params.id,
        secretHash: sha256Hex(secret),
        expiresAt: isoTime(Date.now() + LINK_LIFE_MS),
      }
      const stored = onlyRow(await db.insert(rollCallLinks).values(link).returning())
      // A browser never sends the fragment, so the secret stays out of logs and referrers.
      return { ...stored, url: `${services.publicUrl}${PAGE_PATH}#${secret}` }
    }),
})

const listLinks = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/roll-call-links",
  callers: ["owner"],
  operationId: "listRollCallLinks",
  summary: "The site's roll-call links that still work",
  params: idParams,
  query: pageQuerySchema,
  response: pageSchema(linkSchema),
  handle: ({ params, query, transact }) =>
    transact(async (db) => {
      await siteNameOf(db, params.id)
      const { where, orderBy, limit } = newestFirst(
        query,
        [rollCallLinks.createdAt, rollCallLinks.id],
        eq(rollCallLinks.siteId, params.id),
        gt(rollCallLinks.expiresAt, sql`now()`),
      )
      const links = await db
        .select()
        .from(rollCallLinks)
        .where(where)
        .orderBy(...orderBy)
        .limit(limit)
      return toPage(links, query, (link) => link.createdAt)
    }),
})

const revokeLink = defineRoute({
  method: "DELETE",
  url: "/admin/sites/:id/roll-call-links/:linkId",
  callers: ["owner"],
  operationId: "revokeRollCallLink",
  summary: "Revoke a roll-call link at once",
  params: idParams.extend({ linkId: idSchema }),
  response: linkSchema,
  async handle({ params, transact }) {
    const named = and(eq(rollCallLinks.siteId, params.id), eq(rollCallLinks.id, params.linkId))
    return found(await transact((db) => db.delete(rollCallLinks).where(named).returning()))
  },
})

export const adminRollCallRoutes = [showRollCall, createLink, listLinks, revokeLink]
