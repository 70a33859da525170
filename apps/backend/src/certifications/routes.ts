import { certificationRequestSchema, certificationSchema, pageSchema } from "@cwc/domain"
import { and, eq, or, type SQL, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { oneRow, pageQuerySchema } from "../db/paging"
import { certifications } from "../db/schema/certifications"
import { ownUpload } from "../files/own-uploads"
import { found } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { notRemoved, readCertificationPage, readCertifications } from "./records"

/** A phone that is offline knows a new card only by the clientId that it gave it. */
function knownAs(ids: readonly string[]): SQL | undefined {
  return or(isAnyOf(certifications.id, ids), isAnyOf(certifications.clientId, ids))
}

async function removeCards(db: Db, ids: readonly string[]): Promise<void> {
  await db
    .update(certifications)
    .set({ removedAt: sql`now()` })
    .where(and(knownAs(ids), notRemoved))
}

const listOwn = defineRoute({
  method: "GET",
  url: "/certifications",
  callers: ["worker"],
  operationId: "listMyCertifications",
  summary: "The worker's certifications, newest first",
  query: pageQuerySchema,
  response: pageSchema(certificationSchema),
  handle: ({ caller, query, transact }) =>
    transact((db) =>
      readCertificationPage(db, query, eq(certifications.workerId, caller.workerId)),
    ),
})

const add = defineRoute({
  method: "POST",
  url: "/certifications",
  callers: ["worker"],
  operationId: "addCertification",
  summary: "Add a certification, with a photo of the card",
  body: certificationRequestSchema,
  response: certificationSchema,
  handle: ({ caller, body, transact }) =>
    transact(async (db) => {
      const thisWrite = oneRow(
        and(
          eq(certifications.workerId, caller.workerId),
          eq(certifications.clientId, body.clientId),
        ),
      )
      const [original] = await readCertifications(db, thisWrite)
      if (original) return original
      const photo = await ownUpload(db, "certification", body.photoUrl)
      if (body.replaces) await removeCards(db, body.replaces)
      await db
        .insert(certifications)
        .values({ ...body, ...caller, photoFileId: photo.id })
        .onConflictDoNothing()
      return found(await readCertifications(db, thisWrite))
    }),
})

const removeOwn = defineRoute({
  method: "POST",
  url: "/certifications/:id/remove",
  callers: ["worker"],
  operationId: "removeMyCertification",
  summary: "Remove one of the worker's own cards, by its id or clientId. A repeat changes nothing.",
  params: idParams,
  response: certificationSchema,
  handle: ({ params, transact }) =>
    transact(async (db) => {
      await removeCards(db, [params.id])
      return found(await readCertifications(db, oneRow(knownAs([params.id]))))
    }),
})

export const certificationRoutes = [listOwn, add, removeOwn]
