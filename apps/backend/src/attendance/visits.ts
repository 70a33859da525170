import { randomUUID } from "node:crypto"
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm"
import { isoTime, type TrueTime } from "../clock"
import type { Db } from "../db/database"
import { jsonRow } from "../db/json-rows"
import { prepared } from "../db/prepared"
import { attendance } from "../db/schema/attendance"
import { placeholders } from "./placeholders"

export type Visit = typeof attendance.$inferSelect

export interface WorkerKey {
  companyId: string
  workerId: string
}

/** An open visit with no position and no declaration, for its maker to fill in. */
export function newVisit(
  { companyId, workerId }: WorkerKey,
  { siteId, siteName }: Pick<Visit, "siteId" | "siteName">,
  start: Pick<TrueTime, "at" | "correctionMs">,
): Visit {
  const id = randomUUID()
  return {
    id,
    companyId,
    workerId,
    clientId: id,
    siteId,
    siteName,
    startedAt: isoTime(start.at),
    endedAt: null,
    endGuess: null,
    clockCorrectionMs: start.correctionMs,
    checkInAt: isoTime(start.at),
    checkInLat: null,
    checkInLng: null,
    checkInAccuracyM: null,
    checkInSource: "phone",
    checkInBy: null,
    entryClientId: null,
    enteredAt: null,
    checkOutSource: null,
    checkOutBy: null,
    checkOutClientId: null,
    checkOutAt: null,
    checkOutLat: null,
    checkOutLng: null,
    checkOutMethod: null,
    reviewFlags: [],
    reviewedAt: null,
    reviewedBy: null,
    ppe: null,
    ramsAck: null,
    fitForWork: null,
    masterAgreementAccepted: null,
    agreementVersion: null,
    rams: null,
    shown: null,
    signatureSha256: null,
    syncedAt: isoTime(Date.now()),
  }
}

/** PostgreSQL changes this whenever the row is written. */
const rowVersion = sql<string>`attendance.xmin::text`

const outlineColumns = {
  id: attendance.id,
  clientId: attendance.clientId,
  siteId: attendance.siteId,
  startedAt: attendance.startedAt,
  endedAt: attendance.endedAt,
  endGuess: attendance.endGuess,
  enteredAt: attendance.enteredAt,
  checkInAt: attendance.checkInAt,
  clockCorrectionMs: attendance.clockCorrectionMs,
  reviewFlags: attendance.reviewFlags,
  syncedAt: attendance.syncedAt,
  entryClientId: attendance.entryClientId,
  checkInBy: attendance.checkInBy,
}

/** What is needed of a stored visit to place a new arrival among the worker's others. */
export type VisitOutline = Pick<Visit, keyof typeof outlineColumns> & { version: string }

/** Earliest first. */
export function outlinesWhere(where: SQL | undefined): SQL<VisitOutline[]> {
  const outline = jsonRow({ ...outlineColumns, version: rowVersion })
  return sql`(select coalesce(json_agg(${outline} order by started_at), '[]') from ${attendance} where ${where})`
}

/** Stores the changes, unless the visit has been written since it was read. */
export async function changeVisit(
  db: Db,
  { id, version }: VisitOutline,
  changes: Partial<Visit>,
): Promise<boolean> {
  const changed = await db
    .update(attendance)
    .set(changes)
    .where(and(eq(attendance.id, id), eq(rowVersion, version)))
    .returning({ id: attendance.id })
  return changed.length > 0
}

const closeAndInsert = prepared((db) => {
  const fields = placeholders(...Object.keys(getTableColumns(attendance)))
  const old = placeholders("oldId", "oldVersion", "oldEndedAt", "oldCheckOutAt", "oldFlags")
  const closed = db.$with("closed").as(
    db
      .update(attendance)
      .set({
        endedAt: old.oldEndedAt,
        checkOutAt: old.oldCheckOutAt,
        reviewFlags: old.oldFlags,
        endGuess: "superseded",
        checkOutMethod: "manual",
        checkOutSource: "guessed",
        reviewedAt: null,
        reviewedBy: null,
      })
      .where(and(eq(attendance.id, old.oldId), eq(rowVersion, old.oldVersion)))
      .returning({ id: attendance.id }),
  )
  return db
    .with(closed)
    .insert(attendance)
    .select(
      sql`select ${sql.join(Object.values(fields), sql`, `)}
        where ${old.oldId}::uuid is null or exists (select from ${closed})`,
    )
    .returning({ id: attendance.id })
})

/** Stores a visit, and the guessed end of any that it supersedes, unless that one has changed. */
export async function addVisit(
  db: Db,
  visit: Visit,
  superseded?: { visit: VisitOutline; end: Pick<Visit, "endedAt" | "checkOutAt" | "reviewFlags"> },
): Promise<boolean> {
  const added = await closeAndInsert(db).execute({
    oldId: superseded?.visit.id ?? null,
    oldVersion: superseded?.visit.version ?? null,
    oldEndedAt: superseded?.end.endedAt ?? null,
    oldCheckOutAt: superseded?.end.checkOutAt ?? null,
    oldFlags: superseded?.end.reviewFlags ?? null,
    ...visit,
    rams: visit.rams && JSON.stringify(visit.rams),
    shown: visit.shown && JSON.stringify(visit.shown),
  })
  return added.length > 0
}
