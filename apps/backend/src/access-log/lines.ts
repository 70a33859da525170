import type { AccessKind, AccessLogLine, AccessSubject, Page } from "@cwc/domain"
import { and, desc, eq, inArray, lte, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { newestFirst, type PageQuery, toPage } from "../db/paging"
import { accessLog, accessLogWorkers } from "../db/schema/access-log"
import { workers } from "../db/schema/workers"
import { type LogReader, unpackBatches } from "./batches"

export const NAMES_PER_LINE = 3

export interface Line extends AccessLogLine {
  actorId: string
  entryIds: string[]
}

export interface LineWorkers {
  workers: { id: string; fullName: string }[]
  hasMoreWorkers: boolean
}

const { day, actorId, actorName, issuedBy, role, action } = accessLog
const subject = sql<AccessSubject>`split_part(${action}, '.', 1)`
const kind = sql<AccessKind>`split_part(${action}, '.', 2)`
const eachChangeApart = sql`case when ${kind} = 'change' then ${accessLog.id} end`
const id = sql<string>`min(${accessLog.id}::text)`
const at = sql`max(${accessLog.at})`.mapWith(accessLog.at)
const firstAt = sql`min(${accessLog.at})`.mapWith(accessLog.at)
const entryIds = sql<string[]>`json_agg(${accessLog.id})`

export async function readLines(
  db: Db,
  reader: LogReader,
  query: PageQuery,
  workerId?: string,
): Promise<Page<Line>> {
  await unpackBatches(db, reader)
  const page = newestFirst(query, [at, id])
  const isAboutWorker = workerId
    ? inArray(
        accessLog.id,
        db
          .select({ id: accessLogWorkers.entryId })
          .from(accessLogWorkers)
          .where(eq(accessLogWorkers.workerId, workerId)),
      )
    : undefined
  // Filtering by company and day lets their index stop the grouping once the page is full.
  const isOwnCompany = eq(accessLog.companyId, reader.companyId)
  const isUpToCursor = query.cursor && lte(day, sql`${query.cursor[0]}::date + 1`)
  const lines = await db
    .select({
      id,
      at,
      firstAt,
      actorId,
      actorName,
      issuedBy,
      role,
      action,
      subject,
      kind,
      entryIds,
    })
    .from(accessLog)
    .where(and(isOwnCompany, isAboutWorker, isUpToCursor))
    .groupBy(day, actorId, actorName, issuedBy, role, action, eachChangeApart)
    .having(page.where)
    .orderBy(desc(day), ...page.orderBy)
    .limit(page.limit)
  return toPage(lines, query, (line) => line.at)
}

/** Adds the first few workers that each line is about. A roll call's line may cover thousands. */
export async function nameWorkers(db: Db, lines: Line[]): Promise<(Line & LineWorkers)[]> {
  const entries = sql`unnest(${sql.param(lines.flatMap((line) => line.entryIds))}::uuid[]) as entry`
  const few = db
    .select({ entryId: accessLogWorkers.entryId, workerId: accessLogWorkers.workerId })
    .from(accessLogWorkers)
    .where(eq(accessLogWorkers.entryId, sql`entry`))
    .limit(NAMES_PER_LINE + 1)
    .as("few")
  const named = await db
    .select({ entryId: few.entryId, id: workers.id, fullName: workers.fullName })
    .from(entries)
    .crossJoinLateral(few)
    .innerJoin(workers, eq(workers.id, few.workerId))
  return lines.map((line) => {
    const ownEntries = new Set(line.entryIds)
    const own = named.filter(({ entryId }) => ownEntries.has(entryId))
    const distinct = [...new Map(own.map((worker) => [worker.id, worker])).values()]
    return {
      ...line,
      workers: distinct.slice(0, NAMES_PER_LINE),
      hasMoreWorkers: distinct.length > NAMES_PER_LINE,
    }
  })
}
