import { type ArrivalRequest, type DepartureRequest, signedAs } from "@cwc/domain"
import { and, eq, isNull } from "drizzle-orm"
import type { FastifyRequest } from "fastify"
import { logAccess } from "../access-log/log-access"
import { isoTime, phoneClockOf, type TrueTime, trueTime } from "../clock"
import type { Transact } from "../db/database"
import { visitors } from "../db/schema/roll-call"
import { siteWorkers } from "../db/schema/sites"
import { workers } from "../db/schema/workers"
import type { NamedCaller } from "../http/callers"
import { Refusal } from "../http/refusals"
import { readOwnLink } from "../http/warden-links"
import type { Services } from "../services"
import { siteNameOf } from "../sites/records"
import { inCrewLately } from "./people"

interface GateContext<Body> {
  caller: NamedCaller
  body: Body
  transact: Transact
  services: Services
  request: FastifyRequest
}

interface Entry {
  companyId: string
  siteId: string
  clientId: string
  at: TrueTime
  enteredBy: string
}

export type Entered = { workerId: string } | { visitorId: string }

/** Refuses unless the caller may make this entry at this site. */
async function admit(
  context: GateContext<ArrivalRequest | DepartureRequest>,
  siteId: string,
  direction: "in" | "out",
): Promise<Entry> {
  const { caller, body, transact, request } = context
  const at = trueTime(body.at, phoneClockOf(request))
  await transact(async (db) => {
    await siteNameOf(db, siteId)
    if (caller.role === "warden" && !(await readOwnLink(db, caller)).canSignIn) {
      throw new Refusal("forbidden", "This link can't sign people in or out. Ask the site manager.")
    }
    if (!body.workerId) return
    const assigned = and(
      eq(siteWorkers.siteId, siteId),
      eq(siteWorkers.workerId, body.workerId),
      // An arrival closes their visit elsewhere, which a site that they have left must not do.
      direction === "in" ? inCrewLately({ from: at.at }) : undefined,
    )
    const notErased = and(eq(workers.id, body.workerId), isNull(workers.erasedAt))
    if (!(await db.$count(siteWorkers, assigned)) || !(await db.$count(workers, notErased))) {
      throw new Refusal("not_found", "That worker isn't in this site's crew.")
    }
    await logAccess(db, caller, "attendance.change", [body.workerId])
  })
  const enteredBy = signedAs(body.by, caller.actor.name)
  return { companyId: caller.companyId, siteId, clientId: body.clientId, at, enteredBy }
}

export async function enterArrival(
  context: GateContext<ArrivalRequest>,
  siteId: string,
): Promise<Entered> {
  const entry = await admit(context, siteId, "in")
  const { clientId: id, workerId, visitor } = context.body
  if (workerId) await context.services.enteredVisits.arrive({ ...entry, workerId })
  if (visitor) {
    const { companyId, enteredBy, at } = entry
    const row = { id, companyId, siteId, arrivedAt: isoTime(at.at), enteredBy, ...visitor }
    await context.transact((db) => db.insert(visitors).values(row).onConflictDoNothing())
  }
  return workerId ? { workerId } : { visitorId: id }
}

export async function enterDeparture(
  context: GateContext<DepartureRequest>,
  siteId: string,
): Promise<Entered> {
  const entry = await admit(context, siteId, "out")
  const { workerId, visitorId = "" } = context.body
  if (workerId) {
    await context.services.enteredVisits.depart({ ...entry, workerId })
    return { workerId }
  }
  await context.transact(async (db) => {
    const named = and(eq(visitors.siteId, siteId), eq(visitors.id, visitorId))
    const [visitor] = await db.select().from(visitors).where(named)
    if (!visitor) throw new Refusal("not_found", "That visitor wasn't signed in at this site.")
    const leftAt = isoTime(Math.max(entry.at.at, Date.parse(visitor.arrivedAt)))
    await db
      .update(visitors)
      .set({ leftAt, signedOutBy: entry.enteredBy })
      .where(and(named, isNull(visitors.leftAt)))
  })
  return { visitorId }
}
