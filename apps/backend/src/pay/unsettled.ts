import { sql } from "drizzle-orm"

/** For a query on pay periods: neither paid nor void. */
export const unsettledPeriod = sql`not pay_periods.settled`

/** For a query on claims: neither paid nor rejected. */
export const unsettledClaim = sql`not exists (select from claim_decisions decision
  where decision.claim_id = claims.id and decision.state in ('paid', 'rejected'))`
