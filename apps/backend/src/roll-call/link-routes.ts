import {
  DAY_MS,
  idSchema,
  instantSchema,
  issuedBySchema,
  lineSchema,
  type Page,
  pageSchema,
  ROLL_CALL_PATH,
} from "@cwc/domain"
import { and, between, eq, gt, inArray, isNull, type SQL, sql } from "drizzle-orm"
import * as z from "zod"
import { isoTime } from "../clock"
import { type Db, onlyRow } from "../db/database"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { rollCallLinks } from "../db/schema/roll-call"
import { sites } from "../db/schema/sites"
import { issuerOf } from "../http/callers"
import { found } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { newSecret, sha256Hex } from "../secrets"
import { siteNameOf } from "../sites/records"

const newExpiry = (): string => isoTime(Date.now() + 90 * DAY_MS)

const linkSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    label: z.string().nullable(),
    issuedBy: issuedBySchema,
    canSignIn: z.boolean(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
    lastOpenedAt: instantSchema.nullable().describe("To within a minute."),
  })
  .meta({ id: "RollCallLink" })

const labelSchema = lineSchema("the label", 60).describe("Whose link it is, such as North gate.")
const settingsSchema = z.object({
  label: labelSchema.optional(),
  canSignIn: z.boolean().optional().describe("Lets its holder sign people in and out."),
})

const linkParams = idParams.extend({ linkId: idSchema })

const named = ({ id, linkId }: z.infer<typeof linkParams>): SQL | undefined =>
  and(eq(rollCallLinks.siteId, id), eq(rollCallLinks.id, linkId))

async function readLinks(
  db: Db,
  query: z.infer<typeof pageQuerySchema>,
  ...filters: (SQL | undefined)[]
): Promise<Page<z.infer<typeof linkSchema>>> {
  const { where, orderBy, limit } = newestFirst(
    query,
    [rollCallLinks.createdAt, rollCallLinks.id],
    ...filters,
  )
  const links = await db
    .select()
    .from(rollCallLinks)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
  return toPage(links, query, (link) => link.createdAt)
}

const createLink = defineRoute({
  method: "POST",
  url: "/admin/sites/:id/roll-call-links",
  callers: ["owner", "site_manager"],
  operationId: "createRollCallLink",
  summary: "Make a fire warden's link to this site's roll call, good for 90 days",
  params: idParams,
  body: settingsSchema,
  response: linkSchema.extend({
    url: z.string().describe("Shown once; only a hash of its secret is stored."),
  }),
  handle: ({ caller: { companyId, actor }, params, body, services, transact }) =>
    transact(async (db) => {
      await siteNameOf(db, params.id)
      const secret = newSecret()
      const link = {
        companyId,
        siteId: params.id,
        secretHash: sha256Hex(secret),
        issuedBy: issuerOf(actor),
        expiresAt: newExpiry(),
        ...body,
      }
      const stored = onlyRow(await db.insert(rollCallLinks).values(link).returning())
      // A browser never sends the fragment, so the secret stays out of logs and referrers.
      return { ...stored, url: `${services.publicUrl}${ROLL_CALL_PATH}#${secret}` }
    }),
})

const listLinks = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/roll-call-links",
  callers: ["owner", "site_manager"],
  operationId: "listRollCallLinks",
  summary: "The site's roll-call links that still work",
  params: idParams,
  query: pageQuerySchema.extend({
    includeExpired: z.stringbool().default(false).describe("Also those that need renewing."),
  }),
  response: pageSchema(linkSchema),
  handle: ({ params, query, transact }) =>
    transact(async (db) => {
      await siteNameOf(db, params.id)
      return readLinks(
        db,
        query,
        eq(rollCallLinks.siteId, params.id),
        query.includeExpired ? undefined : gt(rollCallLinks.expiresAt, sql`now()`),
      )
    }),
})

const listLapsingLinks = defineRoute({
  method: "GET",
  url: "/admin/roll-call-links",
  callers: ["owner", "site_manager"],
  operationId: "listLapsingRollCallLinks",
  summary: "The links of every open site that are about to lapse, or have just lapsed",
  query: pageQuerySchema.extend({
    lapsingWithinDays: z.coerce
      .number()
      .int()
      .min(1)
      .max(365)
      .default(14)
      .describe("Before or after now."),
  }),
  response: pageSchema(linkSchema),
  handle: ({ query, transact }) =>
    transact((db) => {
      const reachMs = query.lapsingWithinDays * DAY_MS
      const openSites = db.select({ id: sites.id }).from(sites).where(isNull(sites.deactivatedAt))
      return readLinks(
        db,
        query,
        inArray(rollCallLinks.siteId, openSites),
        between(
          rollCallLinks.expiresAt,
          isoTime(Date.now() - reachMs),
          isoTime(Date.now() + reachMs),
        ),
      )
    }),
})

const updateLink = defineRoute({
  method: "PATCH",
  url: "/admin/sites/:id/roll-call-links/:linkId",
  callers: ["owner", "site_manager"],
  operationId: "updateRollCallLink",
  summary: "Change a roll-call link's label, or whether it signs people in",
  params: linkParams,
  body: settingsSchema
    .extend({ label: labelSchema.nullish() })
    .refine((body) => Object.keys(body).length > 0, "Send a label or canSignIn."),
  response: linkSchema,
  handle: ({ params, body, transact }) =>
    transact(async (db) =>
      found(await db.update(rollCallLinks).set(body).where(named(params)).returning()),
    ),
})

const renewLink = defineRoute({
  method: "POST",
  url: "/admin/sites/:id/roll-call-links/:linkId/renew",
  callers: ["owner", "site_manager"],
  operationId: "renewRollCallLink",
  summary: "Make a roll-call link good for 90 days from now, at the same address",
  params: linkParams,
  response: linkSchema,
  handle: ({ params, transact }) =>
    transact(async (db) => {
      const renewal = { expiresAt: newExpiry() }
      return found(await db.update(rollCallLinks).set(renewal).where(named(params)).returning())
    }),
})

const revokeLink = defineRoute({
  method: "DELETE",
  url: "/admin/sites/:id/roll-call-links/:linkId",
  callers: ["owner", "site_manager"],
  operationId: "revokeRollCallLink",
  summary: "Revoke a roll-call link at once",
  params: linkParams,
  response: linkSchema,
  handle: ({ params, transact }) =>
    transact(async (db) => found(await db.delete(rollCallLinks).where(named(params)).returning())),
})

export const linkRoutes = [
  createLink,
  listLinks,
  listLapsingLinks,
  updateLink,
  renewLink,
  revokeLink,
]
