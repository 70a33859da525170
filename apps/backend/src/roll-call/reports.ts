import {
  closingTimeOf,
  DAY_MS,
  type FinishedRollCall,
  inNameOrder,
  isRollCallRunning,
  type ListedPerson,
  mergeMarks,
  reportOn,
  type RollCall,
} from "@cwc/domain"
import { and, desc, eq, isNotNull, lte } from "drizzle-orm"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import type { PageQuery } from "../db/paging"
import { rollCallMarks, rollCallPeople } from "../db/schema/roll-call"
import { found, Refusal } from "../http/refusals"
import { readMarks, readMarksAround } from "./marks"
import { readPeople } from "./people"

const { id, at, listSize, position } = rollCallMarks

const holds = (rollCall: RollCall, markId: string): boolean =>
  rollCall.marks.some((mark) => mark.id === markId)

async function rollCallHolding(
  db: Db,
  siteId: string,
  mark: { id: string; at: string },
): Promise<RollCall> {
  const around = mergeMarks(await readMarksAround(db, siteId, mark.at))
  return found(around.filter((rollCall) => holds(rollCall, mark.id)))
}

/** The id of any of its marks will do, since an earlier Start that arrives late changes its own. */
export async function findFinished(db: Db, siteId: string, markId: string): Promise<RollCall> {
  const mark = found(await readMarks(db, siteId, eq(id, markId)))
  const rollCall = await rollCallHolding(db, siteId, mark)
  if (isRollCallRunning(rollCall, Date.now())) {
    throw new Refusal("wrong_state", "That roll call is still running.")
  }
  return rollCall
}

/** Newest first, with one more than the page holds if more follow. */
export async function listFinished(db: Db, siteId: string, query: PageQuery): Promise<RollCall[]> {
  const [before, lastListedId] = query.cursor ?? []
  const anchors = await db
    .select({ id, at })
    .from(rollCallMarks)
    .where(
      and(
        eq(rollCallMarks.siteId, siteId),
        isNotNull(listSize),
        before ? lte(at, before) : undefined,
      ),
    )
    .orderBy(desc(at), desc(position))
  const seen: RollCall[] = []
  const finished: RollCall[] = []
  for (const anchor of anchors) {
    if (finished.length > query.limit) break
    if (seen.some((rollCall) => holds(rollCall, anchor.id))) continue
    const rollCall = await rollCallHolding(db, siteId, anchor)
    seen.push(rollCall)
    if (rollCall.id !== lastListedId && !isRollCallRunning(rollCall, Date.now()))
      finished.push(rollCall)
  }
  return finished.sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt))
}

/** A check-in that reached the server late is added. Nothing that was saved is taken away. */
function withLateArrivals(saved: ListedPerson[], recorded: ListedPerson[]): ListedPerson[] {
  const people = new Map(saved.map((person) => [person.id, person]))
  for (const person of recorded) {
    const known = people.get(person.id) ?? { ...person, stays: [] }
    const late = person.stays.filter(({ key }) => !known.stays.some((stay) => stay.key === key))
    if (late.length > 0) people.set(person.id, { ...known, stays: [...known.stays, ...late] })
  }
  return [...people.values()].sort(inNameOrder)
}

export async function readReport(
  db: Db,
  site: { id: string; name: string },
  rollCall: RollCall,
): Promise<FinishedRollCall> {
  const markIds = rollCall.marks.map((mark) => mark.id)
  const [list] = await db
    .select({ id, listSize })
    .from(rollCallMarks)
    .where(and(eq(rollCallMarks.siteId, site.id), isAnyOf(id, markIds), isNotNull(listSize)))
    .orderBy(desc(position))
    .limit(1)
  const from = Date.parse(rollCall.startedAt)
  const [rows, recorded] = await Promise.all([
    db
      .select({ person: rollCallPeople.person })
      .from(rollCallPeople)
      .where(
        and(eq(rollCallPeople.siteId, site.id), eq(rollCallPeople.markId, list?.id ?? rollCall.id)),
      ),
    readPeople(db, site.id, { from, until: closingTimeOf(rollCall), begunAfter: from - DAY_MS }),
  ])
  const saved = rows.map(({ person }) => person)
  const erased = (list?.listSize ?? 0) - saved.length
  return reportOn(rollCall, site.name, withLateArrivals(saved, recorded), erased)
}
