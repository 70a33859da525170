import { accessLogLineSchema, idSchema, pageSchema } from "@cwc/domain"
import * as z from "zod"
import { pageQuerySchema } from "../db/paging"
import { defineRoute } from "../http/route"
import { NAMES_PER_LINE, nameWorkers, readLines } from "./lines"

const companyLineSchema = accessLogLineSchema
  .extend({
    actorId: idSchema.describe("The person, key or link. It stays the same if they are renamed."),
    workers: z
      .array(z.object({ id: idSchema, fullName: z.string() }))
      .describe(
        `Up to ${NAMES_PER_LINE} of the workers concerned. Anyone wholly erased is left out.`,
      ),
    hasMoreWorkers: z.boolean(),
  })
  .meta({ id: "CompanyAccessLogLine" })

const listOwnAccessLog = defineRoute({
  method: "GET",
  url: "/me/access-log",
  callers: ["worker"],
  operationId: "listMyAccessLog",
  summary: "Who read or changed my data, newest first",
  query: pageQuerySchema,
  response: pageSchema(accessLogLineSchema),
  handle: ({ caller, query, transact }) =>
    transact((db) => readLines(db, caller, query, caller.workerId)),
})

const listAccessLog = defineRoute({
  method: "GET",
  url: "/admin/access-log",
  callers: ["owner"],
  operationId: "listAccessLog",
  summary: "Who read or changed workers' data, newest first",
  query: pageQuerySchema.extend({ workerId: idSchema.optional() }),
  response: pageSchema(companyLineSchema),
  handle: ({ caller, query, transact }) =>
    transact(async (db) => {
      const page = await readLines(db, caller, query, query.workerId)
      return { ...page, items: await nameWorkers(db, page.items) }
    }),
})

export const accessLogRoutes = [listOwnAccessLog, listAccessLog]
