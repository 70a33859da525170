import {
  DAY_MS,
  isTick,
  type Mark,
  type MarksRequest,
  mergeMarks,
  ROLL_CALL_LAPSE_MS,
  signedAs,
  trueMarkTime,
} from "@cwc/domain"
import { and, eq, lt, max, sql } from "drizzle-orm"
import { isoTime, type PhoneClock } from "../clock"
import { type Db, onlyRow } from "../db/database"
import { isAnyOf } from "../db/filters"
import { lockRecord } from "../db/locks"
import { rollCallMarks, rollCallPeople, rollCallPhones, visitors } from "../db/schema/roll-call"
import { workers } from "../db/schema/workers"
import type { Warden } from "../http/warden-links"
import { readMarks, readMarksAround, workersTickedBy } from "./marks"
import { type Person, readPeople } from "./people"

type Subject = { workerId?: string; visitorId?: string }

/** The people named by these ticks who are on this site's list, or were added to it. */
async function findSubjects(db: Db, siteId: string, marks: Mark[]): Promise<Map<string, Subject>> {
  const ids = marks.filter(isTick).map(({ content }) => content.personId)
  const [crew, guests, cited] = await Promise.all([
    db.select({ workerId: workers.id }).from(workers).where(isAnyOf(workers.id, ids)),
    db.select({ visitorId: visitors.id }).from(visitors).where(isAnyOf(visitors.id, ids)),
    readMarks(db, siteId, isAnyOf(rollCallMarks.id, ids)),
  ])
  const added = [...cited, ...marks].filter(({ content }) => content.type === "add")
  return new Map<string, Subject>([
    ...added.map(({ id }) => [id, {}] as const),
    ...guests.map((guest) => [guest.visitorId, guest] as const),
    ...crew.map((worker) => [worker.workerId, worker] as const),
  ])
}

/** By mark, the list to keep for the report. The first Start and the first End each save one. */
async function listsToSave(db: Db, siteId: string, fresh: Mark[]): Promise<Map<string, Person[]>> {
  const lists = new Map<string, Person[]>()
  for (const mark of fresh) {
    const { type } = mark.content
    if (type !== "start" && type !== "end") continue
    const stored = await readMarksAround(db, siteId, mark.at)
    const rollCall = mergeMarks([...stored, ...fresh]).find(({ marks }) => marks.includes(mark))
    if (!rollCall) continue
    const saved = [
      ...lists.keys(),
      ...stored.filter((one) => one.listSize !== null).map(({ id }) => id),
    ]
    const peers = type === "end" ? rollCall.ends : rollCall.marks
    if (peers.some(({ id }) => saved.includes(id))) continue
    const from = Date.parse(rollCall.startedAt)
    const until = Date.parse(rollCall.lastActiveAt) + ROLL_CALL_LAPSE_MS
    lists.set(mark.id, await readPeople(db, siteId, { from, until }))
  }
  return lists
}

async function saveList(db: Db, warden: Warden, markId: string, people: Person[]): Promise<void> {
  // One parameter, however many people: a statement can take only 65,535.
  await db.execute(sql`
    insert into ${rollCallPeople} (company_id, site_id, mark_id, worker_id, visitor_id, person)
    select ${warden.companyId}::uuid, ${warden.siteId}::uuid, ${markId}::uuid,
      case when person->>'kind' = 'worker' then (person->>'id')::uuid end,
      case when person->>'kind' = 'visitor' then (person->>'id')::uuid end, person
    from jsonb_array_elements(${JSON.stringify(people)}::text::jsonb) person`)
}

async function addMarks(db: Db, warden: Warden, marks: Mark[]): Promise<string[]> {
  const { companyId, siteId } = warden
  const ids = marks.map(({ id }) => id)
  await lockRecord(db, siteId)
  const [repeated, subjects, positions] = await Promise.all([
    readMarks(db, siteId, isAnyOf(rollCallMarks.id, ids)),
    findSubjects(db, siteId, marks),
    db
      .select({ last: max(rollCallMarks.position) })
      .from(rollCallMarks)
      .where(eq(rollCallMarks.siteId, siteId)),
  ])
  const fresh = marks
    .filter(({ id }, index) => ids.indexOf(id) === index && !repeated.some((one) => one.id === id))
    // A tick for someone since erased is dropped. Refusing it would hold up the rest.
    .filter((mark) => !isTick(mark) || subjects.has(mark.content.personId))
  if (fresh.length === 0) return []

  const lists = await listsToSave(db, siteId, fresh)
  const rows = fresh.map((mark, index) => ({
    companyId,
    siteId,
    position: (onlyRow(positions).last ?? 0) + index + 1,
    startClientId: mark.startId,
    listSize: lists.get(mark.id)?.length,
    ...mark,
    ...(isTick(mark) ? subjects.get(mark.content.personId) : {}),
  }))
  await db.insert(rollCallMarks).values(rows)
  for (const [markId, people] of lists) await saveList(db, warden, markId, people)
  return workersTickedBy(rows)
}

/**
 * Gives the ids of the workers newly ticked. It is safe to repeat. With no marks, it only says that
 * the phone is still in the roll call.
 */
export async function storeMarks(
  db: Db,
  warden: Warden,
  request: MarksRequest,
  clock: PhoneClock,
): Promise<string[]> {
  const { companyId, siteId, actor } = warden
  const name = signedAs(request.name, actor.name)
  const marks = request.marks.map((sent): Mark => {
    const { id, startId, content } = sent
    // A phone can claim anything of another warden's mark, so the record says who passed it on.
    const by = sent.by && sent.by !== name ? `${sent.by}, via ${name}` : name
    return { id, startId, content, at: trueMarkTime(sent, clock.correctionMs, clock.now), by }
  })
  const ticked = marks.length > 0 ? await addMarks(db, warden, marks) : []

  const heard = { name, lastHeardAt: isoTime(clock.now) }
  await db
    .insert(rollCallPhones)
    .values({ id: request.phoneId, companyId, siteId, ...heard })
    .onConflictDoUpdate({ target: [rollCallPhones.siteId, rollCallPhones.id], set: heard })
  const isLongGone = lt(rollCallPhones.lastHeardAt, isoTime(clock.now - DAY_MS))
  await db.delete(rollCallPhones).where(and(eq(rollCallPhones.siteId, siteId), isLongGone))
  return ticked
}
