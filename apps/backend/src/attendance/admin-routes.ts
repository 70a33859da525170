import {
  attendanceSchema,
  calendarDateSchema,
  idSchema,
  instantSchema,
  pageSchema,
} from "@cwc/domain"
import { and, eq, gte, lt, type SQL } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { newestFirst, oneRow, type PageQuery, pageQuerySchema, toPage } from "../db/paging"
import { attendance } from "../db/schema/attendance"
import { workers } from "../db/schema/workers"
import { found } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { siteNameOf } from "../sites/records"
import { checkOutByAdmin } from "./check-out"
import { attendanceCsv } from "./csv"
import { declarationRecordSchema, readDeclarationRecord } from "./declaration-record"
import { inState, type NamedAttendance, readAttendance } from "./records"
import { startOfUkDay } from "./uk-days"

const CSV_BATCH_SIZE = 500

const siteRecordSchema = attendanceSchema.extend({
  fullName: z.string(),
  trade: z.string(),
  startedAt: instantSchema.describe("checkInAt, corrected for the phone's clock."),
  endedAt: instantSchema.nullable().describe("checkOutAt, corrected for the phone's clock."),
  declarationId: idSchema.nullable(),
})

const recordQuerySchema = pageQuerySchema
  .extend({
    siteId: idSchema.optional(),
    workerId: idSchema.optional(),
    state: attendanceSchema.shape.state.optional(),
    from: calendarDateSchema.optional().describe("The first UK date of check-in."),
    to: calendarDateSchema.optional().describe("The last UK date of check-in."),
    format: z.enum(["json", "csv"], "The format must be json or csv.").default("json"),
  })
  .refine(({ from, to }) => !from || !to || from <= to, "The from date is after the to date.")

/** A mistyped id is refused, or it would read as a site where nobody had been. */
async function filterFor(
  db: Db,
  query: z.infer<typeof recordQuerySchema>,
): Promise<SQL | undefined> {
  const { siteId, workerId, state, from, to } = query
  if (siteId) await siteNameOf(db, siteId)
  if (workerId) found(await db.select().from(workers).where(eq(workers.id, workerId)))
  return and(
    siteId ? eq(attendance.siteId, siteId) : undefined,
    workerId ? eq(attendance.workerId, workerId) : undefined,
    from ? gte(attendance.startedAt, startOfUkDay(from)) : undefined,
    to ? lt(attendance.startedAt, startOfUkDay(to, 1)) : undefined,
    inState(state),
  )
}

const listRecords = defineRoute({
  method: "GET",
  url: "/admin/attendance",
  callers: ["owner"],
  operationId: "listAttendance",
  summary: "The site record, newest first; as CSV, the whole range at once",
  query: recordQuerySchema,
  response: pageSchema(siteRecordSchema),
  async handle({ query, transact }) {
    const filter = await transact((db) => filterFor(db, query))
    const read = (page: PageQuery): Promise<NamedAttendance[]> =>
      transact((db) =>
        readAttendance(db, newestFirst(page, [attendance.startedAt, attendance.id], filter)),
      )
    if (query.format === "json") return toPage(await read(query), query, (row) => row.startedAt)

    async function* everyBatch(): AsyncGenerator<NamedAttendance[]> {
      let batch = await read({ limit: CSV_BATCH_SIZE })
      for (let last = batch.at(-1); last; last = batch.at(-1)) {
        yield batch
        batch = await read({ limit: CSV_BATCH_SIZE, cursor: [last.startedAt, last.id] })
      }
    }
    return attendanceCsv(everyBatch())
  },
})

/** Workers choose their clientIds, so one that fits several records names none of them. */
async function attendanceIdFor(db: Db, id: string): Promise<string> {
  const idsWhere = (where: SQL): Promise<{ id: string }[]> =>
    db.select({ id: attendance.id }).from(attendance).where(where).limit(2)
  const [exact] = await idsWhere(eq(attendance.id, id))
  if (exact) return exact.id
  const byClientId = await idsWhere(eq(attendance.clientId, id))
  return found(byClientId.length === 1 ? byClientId : []).id
}

const showDeclaration = defineRoute({
  method: "GET",
  url: "/admin/attendance/:id/declaration",
  callers: ["owner"],
  operationId: "printDeclaration",
  summary: "A check-in's declaration: the signature, and the exact words and versions agreed",
  params: idParams,
  response: declarationRecordSchema,
  handle: ({ params, transact }) =>
    transact(async (db) => readDeclarationRecord(db, await attendanceIdFor(db, params.id))),
})

const closeRecord = defineRoute({
  method: "POST",
  url: "/admin/attendance/:id/check-out",
  callers: ["owner"],
  operationId: "closeAttendance",
  summary: "Check a worker out, which takes them off the fire roll call",
  params: idParams,
  body: z.object({ checkOutAt: instantSchema.optional().describe("By default, now.") }),
  response: siteRecordSchema,
  handle: ({ params, body, transact }) =>
    transact(async (db) => {
      const id = await attendanceIdFor(db, params.id)
      await checkOutByAdmin(db, id, body.checkOutAt)
      return found(await readAttendance(db, oneRow(eq(attendance.id, id))))
    }),
})

export const adminAttendanceRoutes = [listRecords, showDeclaration, closeRecord]
