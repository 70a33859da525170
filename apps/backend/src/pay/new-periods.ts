import { randomUUID } from "node:crypto"
import type { HoursEntry, PayPeriod } from "@cwc/domain"
import { and, gte, lte, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { hoursEntries, payPeriods, periodSteps } from "../db/schema/pay"
import type { NamedCaller } from "../http/callers"
import { periodState } from "./lists"

export interface Dates {
  start: string
  end: string
}

type LoggedPeriod = Pick<PayPeriod, "id" | "workerId" | "start" | "end" | "state" | "totalHours">
type EmptiedPeriod = Dates & { workerId: string; state: null }

const totalHours = sql`(select round(coalesce(sum(entry.hours), 0)::numeric, 2)
  from hours_entries entry where entry.period_id = pay_periods.id)`.mapWith(Number)

/** These workers' periods that share a day with these dates. Void ones don't count. */
export function readOverlapping(
  db: Db,
  workerIds: readonly string[],
  dates: Dates,
): Promise<(LoggedPeriod | EmptiedPeriod)[]> {
  const { id, workerId, start, end } = payPeriods
  return db
    .select({ id, workerId, start, end, state: periodState, totalHours })
    .from(payPeriods)
    .where(
      and(
        isAnyOf(workerId, workerIds),
        lte(start, dates.end),
        gte(end, dates.start),
        sql`${periodState} is distinct from 'void'`,
      ),
    )
    .orderBy(start)
}

export interface NewPeriod {
  workerId: string
  entries: HoursEntry[]
  adminNote?: string
}

/** Stores hours that have been checked, for their workers to confirm. Call `lockPayRecords` first. */
export async function addPeriods(
  db: Db,
  { companyId, actor }: NamedCaller,
  { start, end }: Dates,
  periods: NewPeriod[],
): Promise<{ id: string; workerId: string }[]> {
  const added = periods.map((period) => ({ ...period, id: randomUUID() }))
  // One JSON value, because building a statement of thousands of rows would stall other requests.
  await db.execute(sql`
    with given as (
      select ${companyId}::uuid as company_id, * from json_to_recordset(${JSON.stringify(added)}::text::json)
        as period (id uuid, "workerId" uuid, entries json, "adminNote" text)
    ), periods as (
      insert into ${payPeriods} (id, company_id, worker_id, start, "end")
      select id, company_id, "workerId", ${start}::date, ${end}::date from given
    ), steps as (
      insert into ${periodSteps} (company_id, worker_id, period_id, position, state, revision, at, actor_name, admin_note)
      select company_id, "workerId", id, 0, 'awaiting', 1, ${new Date().toISOString()}::timestamptz,
        ${actor.name}::text, "adminNote" from given
    )
    insert into ${hoursEntries} (company_id, worker_id, period_id, position, date, hours, site_id)
    select company_id, "workerId", id, place - 1, (entry ->> 'date')::date,
      (entry ->> 'hours')::float8, (entry ->> 'siteId')::uuid
    from given, json_array_elements(entries) with ordinality as listed (entry, place)`)
  return added
}
