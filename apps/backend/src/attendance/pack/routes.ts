import { calendarDateSchema, formatDate, londonDate } from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import { attendance } from "../../db/schema/attendance"
import { defineRoute, idParams } from "../../http/route"
import { siteNameOf } from "../../sites/records"
import { readDeclarationRecord } from "../declaration-record"
import { visitIdFor } from "../office-changes"
import { touchesUkDay } from "../record-filters"
import { readSiteRecord } from "../site-records"
import { printVisits } from "./print"
import { visitorRows } from "./visitors"

const LONG_DATE = "EEEE d MMMM yyyy"

const printDay = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/day-pack",
  callers: ["owner", "site_manager"],
  operationId: "printDayPack",
  summary:
    "A page to print: everyone on the site that day, their signatures and what they declared",
  params: idParams,
  query: z.object({ date: calendarDateSchema.describe("A UK date.") }),
  async handle({ caller, params, query: { date }, transact }) {
    const siteName = await transact((db) => siteNameOf(db, params.id))
    const visits = await transact((db) =>
      db
        .select({ id: attendance.id })
        .from(attendance)
        .where(touchesUkDay(date, eq(attendance.siteId, params.id)))
        .orderBy(attendance.startedAt, attendance.id),
    )
    return printVisits(transact, caller, {
      title: "Site attendance and safety declarations",
      subject: `${siteName}, ${formatDate(date, LONG_DATE)}`,
      date,
      visitIds: visits.map(({ id }) => id),
      visitors: await transact((db) => visitorRows(db, params.id, date)),
    })
  },
})

const printDeclaration = defineRoute({
  method: "GET",
  url: "/admin/attendance/:id/declaration/print",
  callers: ["owner", "site_manager"],
  operationId: "printDeclaration",
  summary: "A page to print: one signed declaration",
  params: idParams,
  async handle({ caller, params, transact }) {
    const visit = await transact(async (db) => {
      const { attendanceId } = await readDeclarationRecord(db, await visitIdFor(db, params.id))
      return readSiteRecord(db, caller.role, attendanceId)
    })
    const date = londonDate(visit.startedAt)
    return printVisits(transact, caller, {
      title: "Safety declaration",
      subject: `${visit.siteName}, ${formatDate(date, LONG_DATE)}`,
      date,
      visitIds: [visit.id],
    })
  },
})

export const packRoutes = [printDay, printDeclaration]
