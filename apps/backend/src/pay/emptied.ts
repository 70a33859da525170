import { TIME_ZONE } from "@cwc/domain"
import { sql } from "drizzle-orm"

/**
 * For a query on pay periods: a paid one whose hours and history have expired. Its dates stay for
 * as long as its visits do, which could otherwise be drafted and paid again.
 */
export const emptiedPeriod = sql`(not exists (select from period_steps step
  where step.period_id = pay_periods.id))`

/** For a query on pay periods: one of its worker's visits began on its dates. */
export const periodHasVisits = sql`exists (select from attendance visit
  where visit.worker_id = pay_periods.worker_id
    and (visit.started_at at time zone ${TIME_ZONE})::date between pay_periods.start and pay_periods.end)`
