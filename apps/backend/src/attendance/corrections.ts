import type { Correction } from "@cwc/domain"
import { and, eq, gt, type SQL, sql } from "drizzle-orm"
import { isoTime } from "../clock"
import type { Db } from "../db/database"
import { jsonRow } from "../db/json-rows"
import { attendance, attendanceCorrections as corrections } from "../db/schema/attendance"
import type { Visit } from "./visits"

/** Keeps a visit's times as they are given here, before they are replaced or set aside. */
export async function keepEarlierTimes(
  db: Db,
  { id: attendanceId, ...visit }: Visit,
  change: Pick<Correction, "by" | "reason">,
): Promise<void> {
  await db
    .insert(corrections)
    .values({ ...visit, attendanceId, at: isoTime(Date.now()), ...change })
}

export async function nextStartAfter(db: Db, visit: Visit): Promise<string | undefined> {
  const [next] = await db
    .select({ startedAt: attendance.startedAt })
    .from(attendance)
    .where(and(eq(attendance.workerId, visit.workerId), gt(attendance.startedAt, visit.startedAt)))
    .orderBy(attendance.startedAt)
    .limit(1)
  return next?.startedAt
}

const { at, by, reason, startedAt, endedAt, checkInSource, checkOutSource, checkInBy, checkOutBy } =
  corrections
const earlier = jsonRow({
  startedAt,
  endedAt,
  checkInSource,
  checkOutSource,
  checkInBy,
  checkOutBy,
})
const ofThisVisit = sql`${corrections.workerId} = attendance.worker_id
  and ${corrections.attendanceId} = attendance.id`

export const correctionsColumn: SQL<Correction[]> = sql`to_json(array(
  select ${jsonRow({ at, by, reason, earlier })} from ${corrections}
  where ${ofThisVisit} order by ${at}))`
