import {
  calendarDateSchema,
  certificationSchema,
  currentCards,
  idSchema,
  pageSchema,
} from "@cwc/domain"
import { and, eq, gte, inArray, lte, not, type SQL, sql } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { oneRow } from "../db/paging"
import { certifications } from "../db/schema/certifications"
import { groupBy } from "../group-by"
import { found } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import {
  nameAndLogPage,
  namedListQuerySchema,
  ofMatchingWorker,
  workerNameFields,
} from "../workers/named-records"
import { notRemoved, readCertificationPage, readCertifications } from "./records"

const namedCardSchema = certificationSchema
  .extend(workerNameFields)
  .meta({ id: "NamedCertification" })

/** Leaves out each matching card whose holder has a later one of its type. */
async function notRenewed(db: Db, matching: SQL | undefined): Promise<SQL> {
  const { id, workerId, type, expiresOn } = certifications
  const holders = db.select({ workerId }).from(certifications).where(and(matching, notRemoved))
  const cards = await db
    .select({ id, workerId, type, expiresOn })
    .from(certifications)
    .where(and(inArray(workerId, holders), notRemoved))
    .orderBy(certifications.createdAt)
  const cardsOf = groupBy(cards, (card) => card.workerId)
  const renewed = cards.filter((card) => !currentCards(cardsOf(card.workerId)).includes(card))
  return not(
    isAnyOf(
      id,
      renewed.map((card) => card.id),
    ),
  )
}

const list = defineRoute({
  method: "GET",
  url: "/admin/certifications",
  callers: ["owner", "site_manager"],
  operationId: "listCertifications",
  summary: "Workers' certifications, newest first",
  query: namedListQuerySchema.extend({
    siteId: idSchema.optional().describe("Only this site's crew."),
    expiresFrom: calendarDateSchema.optional(),
    expiresTo: calendarDateSchema.optional(),
    verified: z.stringbool().optional(),
    hideRenewed: z
      .stringbool()
      .optional()
      .describe("Leave out a card if its holder has a later one of that type."),
  }),
  response: pageSchema(namedCardSchema),
  handle({ caller, query, transact }) {
    const { siteId, expiresFrom, expiresTo, verified } = query
    const inCrew = sql`${certifications.workerId} in
      (select s.worker_id from site_workers s where s.site_id = ${siteId} and s.withdrawn_at is null)`
    const matching = and(
      ofMatchingWorker(certifications.workerId, query),
      siteId ? inCrew : undefined,
      expiresFrom ? gte(certifications.expiresOn, expiresFrom) : undefined,
      expiresTo ? lte(certifications.expiresOn, expiresTo) : undefined,
      verified === undefined ? undefined : eq(certifications.verified, verified),
    )
    return transact(async (db) => {
      const current = query.hideRenewed ? await notRenewed(db, matching) : undefined
      const page = await readCertificationPage(db, query, matching, current)
      return nameAndLogPage(db, caller, "certifications.read", page)
    })
  },
})

const verify = defineRoute({
  method: "POST",
  url: "/admin/certifications/:id/verify",
  callers: ["owner", "site_manager"],
  operationId: "verifyCertification",
  summary: "Record that the card has been checked",
  params: idParams,
  response: certificationSchema,
  handle: ({ caller, params, transact }) =>
    transact(async (db) => {
      const thisCard = and(eq(certifications.id, params.id), notRemoved)
      await db.update(certifications).set({ verified: true }).where(thisCard)
      const card = found(await readCertifications(db, oneRow(thisCard)))
      await logAccess(db, caller, "certifications.change", [card.workerId])
      return card
    }),
})

const remove = defineRoute({
  method: "DELETE",
  url: "/admin/certifications/:id",
  callers: ["owner", "site_manager"],
  operationId: "removeCertification",
  summary: "Remove a card that was entered wrongly, so that it stops counting",
  params: idParams,
  response: z.object({ id: idSchema }),
  handle: ({ caller, params, transact }) =>
    transact(async (db) => {
      const card = found(
        await db
          .update(certifications)
          .set({ removedAt: sql`now()` })
          .where(and(eq(certifications.id, params.id), notRemoved))
          .returning(),
      )
      await logAccess(db, caller, "certifications.change", [card.workerId])
      return card
    }),
})

export const adminCertificationRoutes = [list, verify, remove]
