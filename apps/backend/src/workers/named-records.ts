import { type AccessAction, idSchema, type Page } from "@cwc/domain"
import { and, isNotNull, isNull, type SQL, sql, type SQLWrapper } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import type { Db } from "../db/database"
import { eqIfGiven, isAnyOf } from "../db/filters"
import { pageQuerySchema } from "../db/paging"
import { workers } from "../db/schema/workers"
import type { NamedCaller } from "../http/callers"
import { found } from "../http/refusals"
import { hasEveryWord, searchSchema } from "./search"

// How staff read workers' assignments, cards, hours and claims: with names, and on the access log.

export const workerNameFields = { fullName: z.string(), trade: z.string() }
export type Named<Row> = Row & Record<keyof typeof workerNameFields, string>

export const namedListQuerySchema = pageQuerySchema.extend({
  workerId: idSchema.optional(),
  search: searchSchema.describe("Part of the worker's name."),
  workerActive: z.stringbool().optional().describe("True leaves out deactivated workers."),
})
export type NamedListQuery = z.infer<typeof namedListQuerySchema>

export function ofMatchingWorker(workerId: SQLWrapper, query: NamedListQuery): SQL | undefined {
  const { search, workerActive } = query
  const matches = and(
    search ? hasEveryWord([workers.fullName], search) : undefined,
    workerActive === undefined
      ? undefined
      : (workerActive ? isNull : isNotNull)(workers.deactivatedAt),
  )
  return and(
    eqIfGiven(workerId, query.workerId),
    matches && sql`${workerId} in (select ${workers.id} from ${workers} where ${matches})`,
  )
}

export async function nameAndLog<Row extends { workerId: string }>(
  db: Db,
  caller: NamedCaller,
  action: AccessAction,
  rows: Row[],
): Promise<Named<Row>[]> {
  const ids = [...new Set(rows.map((row) => row.workerId))]
  const people = await db
    .select({ id: workers.id, fullName: workers.fullName, trade: workers.trade })
    .from(workers)
    .where(isAnyOf(workers.id, ids))
  await logAccess(db, caller, action, ids)
  const names = new Map(people.map(({ id, ...name }) => [id, name]))
  return rows.flatMap((row) => {
    // None if the worker was erased a moment ago.
    const name = names.get(row.workerId)
    return name ? [{ ...row, ...name }] : []
  })
}

export async function nameAndLogOne<Row extends { workerId: string }>(
  db: Db,
  caller: NamedCaller,
  action: AccessAction,
  row: Row,
): Promise<Named<Row>> {
  return found(await nameAndLog(db, caller, action, [row]))
}

export async function nameAndLogPage<Row extends { workerId: string }>(
  db: Db,
  caller: NamedCaller,
  action: AccessAction,
  page: Page<Row>,
): Promise<Page<Named<Row>>> {
  return { ...page, items: await nameAndLog(db, caller, action, page.items) }
}
