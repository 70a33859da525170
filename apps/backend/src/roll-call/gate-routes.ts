import {
  arrivalRequestSchema,
  calendarDateSchema,
  departureRequestSchema,
  idSchema,
  instantSchema,
  pageSchema,
  ROLL_CALL_PATH,
} from "@cwc/domain"
import { and, eq, gte, isNull, lt, or, type SQL } from "drizzle-orm"
import * as z from "zod"
import { startOfUkDay } from "../attendance/uk-days"
import { isoTime } from "../clock"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { visitors } from "../db/schema/roll-call"
import { found } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { siteNameOf } from "../sites/records"
import { enterArrival, enterDeparture } from "./gate-entries"

const enteredSchema = z
  .object({ workerId: idSchema.optional(), visitorId: idSchema.optional() })
  .meta({ id: "GateEntry" })

const visitorSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    fullName: z.string(),
    organisation: z.string().nullable(),
    arrivedAt: instantSchema,
    enteredBy: z.string(),
    leftAt: instantSchema.nullable(),
    signedOutBy: z.string().nullable(),
  })
  .meta({ id: "Visitor" })

// The clientId already makes these safe to repeat.
const entry = { method: "POST", response: enteredSchema, ignoresIdempotencyKey: true } as const
const arrival = {
  ...entry,
  summary: "Sign in a visitor, or a worker who can't scan",
  body: arrivalRequestSchema,
}
const departure = {
  ...entry,
  summary: "Sign out a visitor or a worker",
  body: departureRequestSchema,
}

const entryRoutes = [
  defineRoute({
    ...arrival,
    url: `${ROLL_CALL_PATH}/arrivals`,
    callers: ["warden"],
    operationId: "enterArrivalAtGate",
    handle: (context) => enterArrival(context, context.caller.siteId),
  }),
  defineRoute({
    ...departure,
    url: `${ROLL_CALL_PATH}/departures`,
    callers: ["warden"],
    operationId: "enterDepartureAtGate",
    handle: (context) => enterDeparture(context, context.caller.siteId),
  }),
  defineRoute({
    ...arrival,
    url: "/admin/sites/:id/arrivals",
    callers: ["owner", "site_manager"],
    operationId: "enterArrival",
    params: idParams,
    handle: (context) => enterArrival(context, context.params.id),
  }),
  defineRoute({
    ...departure,
    url: "/admin/sites/:id/departures",
    callers: ["owner", "site_manager"],
    operationId: "enterDeparture",
    params: idParams,
    handle: (context) => enterDeparture(context, context.params.id),
  }),
]

function presentOn(date: string): SQL | undefined {
  const stayedInto = or(isNull(visitors.leftAt), gte(visitors.leftAt, startOfUkDay(date)))
  return and(lt(visitors.arrivedAt, startOfUkDay(date, 1)), stayedInto)
}

const listVisitors = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/visitors",
  callers: ["owner", "site_manager"],
  operationId: "listVisitors",
  summary: "The site's visitors, newest first",
  params: idParams,
  query: pageQuerySchema.extend({
    presentOn: calendarDateSchema.optional().describe("Only visits that touch this UK date."),
  }),
  response: pageSchema(visitorSchema),
  handle: ({ params, query, transact }) =>
    transact(async (db) => {
      await siteNameOf(db, params.id)
      const page = newestFirst(
        query,
        [visitors.arrivedAt, visitors.id],
        eq(visitors.siteId, params.id),
        query.presentOn ? presentOn(query.presentOn) : undefined,
      )
      const rows = await db
        .select()
        .from(visitors)
        .where(page.where)
        .orderBy(...page.orderBy)
        .limit(page.limit)
      return toPage(rows, query, (visitor) => visitor.arrivedAt)
    }),
})

const eraseVisitor = defineRoute({
  method: "DELETE",
  url: "/admin/sites/:id/visitors/:visitorId",
  callers: ["owner"],
  operationId: "eraseVisitor",
  summary: "Erase one visit, and the visitor's name from roll-call reports",
  params: idParams.extend({ visitorId: idSchema }),
  response: visitorSchema,
  async handle({ params, transact }) {
    const named = and(eq(visitors.siteId, params.id), eq(visitors.id, params.visitorId))
    return transact(async (db) => {
      const erased = found(await db.delete(visitors).where(named).returning())
      const { id, companyId, siteId } = erased
      const now = isoTime(Date.now())
      const blank = { fullName: "", enteredBy: "", arrivedAt: now, leftAt: now }
      await db.insert(visitors).values({ id, companyId, siteId, ...blank })
      return erased
    })
  },
})

export const gateRoutes = [...entryRoutes, listVisitors, eraseVisitor]
