import {
  correctionReasonSchema,
  declarationRecordSchema,
  idSchema,
  instantSchema,
  type Page,
  pageSchema,
  type SiteRecord,
  siteRecordSchema,
  siteSummarySchema,
  STAFF_ROLES,
  type StaffRole,
  timesCorrectionSchema,
} from "@cwc/domain"
import { and, isNotNull, isNull } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import { isoTime } from "../clock"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { newestFirst, type PageQuery, pageQuerySchema, toPage } from "../db/paging"
import { attendance } from "../db/schema/attendance"
import type { NamedCaller } from "../http/callers"
import { requireIds } from "../http/require-ids"
import { defineRoute, idParams } from "../http/route"
import { attendanceCsv } from "./csv"
import { readDeclarationRecord } from "./declaration-record"
import { closeVisit, correctTimes, visitIdFor } from "./office-changes"
import { packRoutes } from "./pack/routes"
import { filterFor, recordFiltersSchema } from "./record-filters"
import { readSiteRecord, readSiteRecords } from "./site-records"
import { readSiteSummaries } from "./site-summaries"

const CSV_BATCH_SIZE = 500
const MAX_REVIEWED_AT_ONCE = 1000

const recordQuerySchema = pageQuerySchema
  .extend({
    ...recordFiltersSchema.shape,
    format: z.enum(["json", "csv"], "The format must be json or csv.").default("json"),
  })
  .refine(({ from, to }) => !from || !to || from <= to, "The from date is after the to date.")

const listRecords = defineRoute({
  method: "GET",
  url: "/admin/attendance",
  callers: STAFF_ROLES,
  operationId: "listAttendance",
  summary: "The site record, newest first; as CSV, the whole range at once",
  query: recordQuerySchema,
  response: pageSchema(siteRecordSchema),
  async handle({ caller, query, transact }) {
    const filter = await transact((db) => filterFor(db, caller.role, query))
    const readPage = (page: PageQuery): Promise<Page<SiteRecord>> =>
      transact(async (db) => {
        const window = newestFirst(page, [attendance.startedAt, attendance.id], filter)
        const read = toPage(
          await readSiteRecords(db, caller.role, window),
          page,
          (row) => row.startedAt,
        )
        await logAccess(
          db,
          caller,
          "attendance.read",
          read.items.map((row) => row.workerId),
        )
        return read
      })
    if (query.format === "json") return readPage(query)

    async function* everyBatch(): AsyncGenerator<SiteRecord[]> {
      let cursor: PageQuery["cursor"]
      do {
        const { items } = await readPage({ limit: CSV_BATCH_SIZE, cursor })
        yield items
        const last = items.at(-1)
        cursor = last && [last.startedAt, last.id]
      } while (cursor)
    }
    return attendanceCsv(caller.role, everyBatch())
  },
})

const listSummaries = defineRoute({
  method: "GET",
  url: "/admin/site-summaries",
  callers: STAFF_ROLES,
  operationId: "listSiteSummaries",
  summary: "Each site by name, with how many visits are open, overdue and flagged",
  response: z.object({ items: z.array(siteSummarySchema) }),
  handle: async ({ caller, transact }) => ({
    items: await transact((db) => readSiteSummaries(db, caller.role)),
  }),
})

async function loggedRecord(
  db: Db,
  caller: NamedCaller & { role: StaffRole },
  action: "attendance.read" | "attendance.change",
  id: string,
): Promise<SiteRecord> {
  const record = await readSiteRecord(db, caller.role, id)
  await logAccess(db, caller, action, [record.workerId])
  return record
}

const showRecord = defineRoute({
  method: "GET",
  url: "/admin/attendance/:id",
  callers: STAFF_ROLES,
  operationId: "getAttendance",
  summary: "One visit, with every correction made to it",
  params: idParams,
  response: siteRecordSchema,
  handle: ({ caller, params, transact }) =>
    transact(async (db) =>
      loggedRecord(db, caller, "attendance.read", await visitIdFor(db, params.id)),
    ),
})

const showDeclaration = defineRoute({
  method: "GET",
  url: "/admin/attendance/:id/declaration",
  callers: ["owner", "site_manager"],
  operationId: "getDeclaration",
  summary: "A check-in's declaration: the signature, and the exact words and versions agreed",
  params: idParams,
  response: declarationRecordSchema,
  handle: ({ caller, params, transact }) =>
    transact(async (db) => {
      const record = await readDeclarationRecord(db, await visitIdFor(db, params.id))
      await logAccess(db, caller, "declarations.read", [record.workerId])
      return record
    }),
})

const closeRecord = defineRoute({
  method: "POST",
  url: "/admin/attendance/:id/check-out",
  callers: ["owner", "site_manager"],
  operationId: "closeAttendance",
  summary: "Check a worker out, which takes them off the fire roll call",
  params: idParams,
  body: z.object({
    checkOutAt: instantSchema.optional().describe("By default, now."),
    reason: correctionReasonSchema.optional().describe("Needed to change a closed visit's time."),
  }),
  response: siteRecordSchema,
  handle: ({ caller, params, body, transact }) =>
    transact(async (db) => {
      const id = await visitIdFor(db, params.id)
      await closeVisit(db, id, body, caller.actor.name)
      return loggedRecord(db, caller, "attendance.change", id)
    }),
})

const correctRecord = defineRoute({
  method: "PATCH",
  url: "/admin/attendance/:id",
  callers: ["owner", "site_manager"],
  operationId: "correctAttendance",
  summary: "Correct a closed visit's times. The earlier ones are kept, with who and why",
  params: idParams,
  body: timesCorrectionSchema,
  response: siteRecordSchema,
  handle: ({ caller, params, body, transact }) =>
    transact(async (db) => {
      const id = await visitIdFor(db, params.id)
      await correctTimes(db, id, body, caller.actor.name)
      return loggedRecord(db, caller, "attendance.change", id)
    }),
})

const reviewRecords = defineRoute({
  method: "POST",
  url: "/admin/attendance/review",
  callers: ["owner", "site_manager"],
  operationId: "reviewAttendance",
  summary: "Mark flagged visits as reviewed. Their flags stay",
  body: z.object({
    ids: z
      .array(idSchema)
      .min(1, "Choose at least one visit.")
      .max(MAX_REVIEWED_AT_ONCE, `Choose at most ${MAX_REVIEWED_AT_ONCE} visits at once.`),
    reviewed: z.boolean().default(true).describe("False takes the mark off again."),
  }),
  response: z.object({ changed: z.int().describe("How many visits' marks changed.") }),
  handle: ({ caller, body: { ids, reviewed }, transact }) =>
    transact(async (db) => {
      await requireIds(db, "visit", attendance.id, ids)
      const changed = await db
        .update(attendance)
        .set({
          reviewedAt: reviewed ? isoTime(Date.now()) : null,
          reviewedBy: reviewed ? caller.actor.name : null,
        })
        .where(
          and(isAnyOf(attendance.id, ids), (reviewed ? isNull : isNotNull)(attendance.reviewedAt)),
        )
        .returning({ workerId: attendance.workerId })
      await logAccess(
        db,
        caller,
        "attendance.change",
        changed.map((row) => row.workerId),
      )
      return { changed: changed.length }
    }),
})

export const adminAttendanceRoutes = [
  listRecords,
  listSummaries,
  showRecord,
  showDeclaration,
  closeRecord,
  correctRecord,
  reviewRecords,
  ...packRoutes,
]
