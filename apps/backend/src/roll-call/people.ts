import { DAY_MS, inNameOrder, isOverdue, type ListedPerson, stayKeyOf } from "@cwc/domain"
import { and, eq, gt, isNull, lte, or, type SQL, sql } from "drizzle-orm"
import { isoTime } from "../clock"
import { type Db, onlyRow } from "../db/database"
import { isAnyOf } from "../db/filters"
import { jsonRows } from "../db/json-rows"
import { visitors } from "../db/schema/roll-call"
import { siteWorkers } from "../db/schema/sites"
import { workers } from "../db/schema/workers"
import { tellNamesakesApart } from "./namesakes"
import { type ListPeriod, readStays, type RecordedStay } from "./stays"

export type Person = Omit<ListedPerson, "stays"> & { stays: RecordedStay[] }

/** A check-in made before a worker lost access may wait on their phone, and is good for a day. */
const cutOffOf = ({ from }: ListPeriod): string => isoTime(from - DAY_MS)

const workerRows = jsonRows({
  id: workers.id,
  fullName: workers.fullName,
  trade: workers.trade,
  deactivatedAt: workers.deactivatedAt,
})
type Worker = (typeof workerRows)["_"]["type"][number]

async function readWorkers(db: Db, wanted: SQL): Promise<Worker[]> {
  const listed = and(wanted, isNull(workers.erasedAt))
  return onlyRow(await db.select({ workerRows }).from(workers).where(listed)).workerRows
}

export function inCrewLately(period: ListPeriod): SQL | undefined {
  const { withdrawnAt } = siteWorkers
  return or(isNull(withdrawnAt), gt(withdrawnAt, cutOffOf(period)))
}

function assignedTo(db: Db, siteId: string, period: ListPeriod): SQL {
  const ids = db
    .select({ id: siteWorkers.workerId })
    .from(siteWorkers)
    .where(and(eq(siteWorkers.siteId, siteId), inCrewLately(period)))
  // "is true" keeps this from being planned as a join.
  return sql`(${workers.id} in ${ids}) is true`
}

export function visitorsDuring(siteId: string, { from, until }: ListPeriod): SQL | undefined {
  return and(
    eq(visitors.siteId, siteId),
    or(isNull(visitors.leftAt), gt(visitors.leftAt, isoTime(from))),
    until === undefined ? undefined : lte(visitors.arrivedAt, isoTime(until)),
  )
}

async function readVisitors(db: Db, siteId: string, period: ListPeriod): Promise<Person[]> {
  const rows = await db.select().from(visitors).where(visitorsDuring(siteId, period))
  return rows.map(({ id, fullName, organisation, arrivedAt: since, enteredBy, leftAt: at }) => ({
    id,
    kind: "visitor",
    fullName,
    detail: organisation ?? "",
    inCrew: false,
    stays: [
      {
        key: stayKeyOf(id),
        since,
        enteredBy,
        overdue: (!at && isOverdue(since, Date.now())) || undefined,
        // Someone on the gate saw them go, so there is no doubt.
        left: at ? { at, reason: "checked_out", inDoubtUntil: at } : undefined,
      },
    ],
  }))
}

/** Joined here: in SQL it takes seconds for a company too new to be in the planner's statistics. */
export async function readPeople(db: Db, siteId: string, period: ListPeriod): Promise<Person[]> {
  const [crew, stays, guests] = await Promise.all([
    readWorkers(db, assignedTo(db, siteId, period)),
    readStays(db, siteId, period),
    readVisitors(db, siteId, period),
  ])
  const assigned = new Set(crew.map(({ id }) => id))
  const otherIds = [...stays.keys()].filter((id) => !assigned.has(id))
  const others = otherIds.length > 0 ? await readWorkers(db, isAnyOf(workers.id, otherIds)) : []

  const cutOff = cutOffOf(period)
  const toPerson = ({ id, fullName, trade, deactivatedAt }: Worker): Person => ({
    id,
    kind: "worker",
    fullName,
    detail: trade,
    inCrew: assigned.has(id) && (!deactivatedAt || deactivatedAt > cutOff),
    deactivated: deactivatedAt ? true : undefined,
    stays: stays.get(id) ?? [],
  })
  const people = [...crew.map(toPerson), ...others.map(toPerson), ...guests]
  return tellNamesakesApart(db, people.sort(inNameOrder))
}

export function workerIdsOf(people: Pick<ListedPerson, "id" | "kind">[]): string[] {
  return people.filter(({ kind }) => kind === "worker").map(({ id }) => id)
}
