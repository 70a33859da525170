import {
  DAY_MS,
  HOUR_MS,
  type Mark,
  type MarksUpdate,
  SECOND_MS,
  WARDEN_HISTORY_MS,
} from "@cwc/domain"
import { and, between, eq, gt, gte, lte, ne, type SQL, sql } from "drizzle-orm"
import { isoTime } from "../clock"
import { type Db, onlyRow } from "../db/database"
import { rollCallMarks as marks, rollCallPhones as phones } from "../db/schema/roll-call"
import { sha256Hex } from "../secrets"

/** A phone in a roll call reports every five seconds. */
const SILENT_AFTER_MS = 15 * SECOND_MS

export interface StoredMark extends Mark {
  position: number
  workerId: string | null
  listSize: number | null
}

export function workersTickedBy(stored: { workerId?: string | null }[]): string[] {
  return stored.flatMap(({ workerId }) => workerId ?? [])
}

/** In order of arrival, which settles ties of time in the same way everywhere. */
export function readMarks(db: Db, siteId: string, ...filters: SQL[]): Promise<StoredMark[]> {
  const { id, startClientId: startId, at, by, content, position, workerId, listSize } = marks
  return db
    .select({ id, startId, at, by, content, position, workerId, listSize })
    .from(marks)
    .where(and(eq(marks.siteId, siteId), ...filters))
    .orderBy(position)
}

/** Enough marks to work out any roll call that was running at this time. */
export function readMarksAround(db: Db, siteId: string, time: string): Promise<StoredMark[]> {
  const at = Date.parse(time)
  return readMarks(db, siteId, between(marks.at, isoTime(at - DAY_MS), isoTime(at + DAY_MS)))
}

interface UpdateQuery {
  cursor?: string
  phoneId?: string
  alarmAt?: string
}

async function readOthers(
  db: Db,
  siteId: string,
  { phoneId, alarmAt }: UpdateQuery,
): Promise<NonNullable<MarksUpdate["others"]>> {
  if (!alarmAt || !phoneId) return []
  const heard = await db
    .select()
    .from(phones)
    .where(and(eq(phones.siteId, siteId), ne(phones.id, phoneId), gte(phones.lastHeardAt, alarmAt)))
    .orderBy(phones.name, phones.id)
  const lately = isoTime(Date.now() - SILENT_AFTER_MS)
  return heard.map(({ name, lastHeardAt }) => ({
    name,
    silentSince: lastHeardAt < lately ? lastHeardAt : null,
  }))
}

/**
 * The marks that a phone lacks. Its cursor holds a checksum of those it has, so after an erasure or
 * a restore from backup it is sent the whole set again.
 */
export async function readMarksUpdate(
  db: Db,
  siteId: string,
  query: UpdateQuery,
): Promise<Omit<MarksUpdate, "marks"> & { marks: StoredMark[] }> {
  const now = Date.now()
  const [, after = "0", heldSum, heldOthers] =
    /^(\d{1,15})\.(.+)\.(.+)$/.exec(query.cursor ?? "") ?? []
  // On the hour, so that old marks drop out together and not with every request.
  const isRecent = gte(marks.at, isoTime(now - (now % HOUR_MS) - WARDEN_HISTORY_MS))
  const checksum = (rows: SQL): SQL<string> =>
    sql`coalesce(sum(uuid_hash(${marks.id})) filter (where ${rows}), 0)::text`
  const [totals, others] = await Promise.all([
    db
      .select({
        last: sql`coalesce(max(${marks.position}), 0)`.mapWith(Number),
        sum: checksum(sql`true`),
        sumToCursor: checksum(lte(marks.position, Number(after))),
      })
      .from(marks)
      .where(and(eq(marks.siteId, siteId), isRecent)),
    readOthers(db, siteId, query),
  ])
  const { last, sum, sumToCursor } = onlyRow(totals)
  const complete = sumToCursor !== heldSum
  const from = complete ? 0 : Number(after)
  const unheld = [isRecent, gt(marks.position, from), lte(marks.position, last)]
  const othersSum = sha256Hex(JSON.stringify(others)).slice(0, 8)
  return {
    now: isoTime(now),
    cursor: `${last}.${sum}.${othersSum}`,
    complete,
    marks: last > from ? await readMarks(db, siteId, ...unheld) : [],
    others: othersSum === heldOthers ? undefined : others,
  }
}
