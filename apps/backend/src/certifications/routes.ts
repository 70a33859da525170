import {
  type Certification,
  certificationRequestSchema,
  certificationSchema,
  idSchema,
  type Page,
  pageSchema,
} from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { eqIfGiven } from "../db/filters"
import { newestFirst, oneRow, type PageQuery, pageQuerySchema, toPage } from "../db/paging"
import { certifications } from "../db/schema/certifications"
import { ownUpload } from "../files/own-uploads"
import { found } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { notRemoved, readCertifications } from "./records"

async function readPage(db: Db, query: PageQuery, workerId?: string): Promise<Page<Certification>> {
  const held = eqIfGiven(certifications.workerId, workerId)
  const window = newestFirst(query, [certifications.createdAt, certifications.id], held, notRemoved)
  return toPage(await readCertifications(db, window), query, (card) => card.createdAt)
}

const listOwn = defineRoute({
  method: "GET",
  url: "/certifications",
  callers: ["worker"],
  operationId: "listMyCertifications",
  summary: "The worker's certifications, newest first",
  query: pageQuerySchema,
  response: pageSchema(certificationSchema),
  handle: ({ caller, query, transact }) => transact((db) => readPage(db, query, caller.workerId)),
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
      await db
        .insert(certifications)
        .values({ ...body, ...caller, photoFileId: photo.id })
        .onConflictDoNothing()
      return found(await readCertifications(db, thisWrite))
    }),
})

const listAll = defineRoute({
  method: "GET",
  url: "/admin/certifications",
  callers: ["owner"],
  operationId: "listCertifications",
  summary: "The certifications of one worker or of all, newest first",
  query: pageQuerySchema.extend({ workerId: idSchema.optional() }),
  response: pageSchema(certificationSchema),
  handle: ({ query, transact }) => transact((db) => readPage(db, query, query.workerId)),
})

const verify = defineRoute({
  method: "POST",
  url: "/admin/certifications/:id/verify",
  callers: ["owner"],
  operationId: "verifyCertification",
  summary: "Record that the card has been checked",
  params: idParams,
  response: certificationSchema,
  handle: ({ params, transact }) =>
    transact(async (db) => {
      const card = and(eq(certifications.id, params.id), notRemoved)
      await db.update(certifications).set({ verified: true }).where(card)
      return found(await readCertifications(db, oneRow(card)))
    }),
})

const remove = defineRoute({
  method: "DELETE",
  url: "/admin/certifications/:id",
  callers: ["owner"],
  operationId: "removeCertification",
  summary: "Remove a card that was entered wrongly, so that it stops counting",
  params: idParams,
  response: z.object({ id: idSchema }),
  handle: ({ params, transact }) =>
    transact(async (db) =>
      found(
        await db
          .update(certifications)
          .set({ removedAt: sql`now()` })
          .where(and(eq(certifications.id, params.id), notRemoved))
          .returning(),
      ),
    ),
})

export const certificationRoutes = [listOwn, add, listAll, verify, remove]
