import type { Claim, ClaimState, Page, PayPeriod, PayPeriodState } from "@cwc/domain"
import { and, gte, lte, ne, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { eqIfGiven, isAnyOf } from "../db/filters"
import { newestFirst, toPage } from "../db/paging"
import { claims, payPeriods } from "../db/schema/pay"
import { type NamedListQuery, ofMatchingWorker } from "../workers/named-records"
import { readClaims, readPayPeriods } from "./records"
import { unsettledClaim, unsettledPeriod } from "./unsettled"

type DatedQuery = NamedListQuery & { from?: string; to?: string }

export const periodState = sql<PayPeriodState>`(select step.state from period_steps step
  where step.period_id = pay_periods.id order by step.position desc limit 1)`

/** A leaver can't sign in to confirm, and their last week must still be paid. */
const payablePeriod = and(
  unsettledPeriod,
  sql`(${periodState} = 'confirmed' or (${periodState} = 'awaiting' and exists (select from workers
    where workers.id = pay_periods.worker_id and workers.deactivated_at is not null)))`,
)

export async function payableAmong(db: Db, periodIds: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ id: payPeriods.id })
    .from(payPeriods)
    .where(and(isAnyOf(payPeriods.id, periodIds), payablePeriod))
  return new Set(rows.map(({ id }) => id))
}

const claimState = sql`coalesce((select decision.state from claim_decisions decision
  where decision.claim_id = claims.id order by decision.position desc limit 1), 'submitted')`

export async function readPeriodPage(
  db: Db,
  query: DatedQuery & {
    state?: PayPeriodState
    siteId?: string
    includeVoid?: boolean
    payable?: boolean
  },
): Promise<Page<PayPeriod>> {
  const { state, siteId, from, to } = query
  const atSite = sql`exists (select from hours_entries entry
    where entry.period_id = pay_periods.id and entry.site_id = ${siteId})`
  const window = newestFirst(
    query,
    [payPeriods.start, payPeriods.id],
    ofMatchingWorker(payPeriods.workerId, query),
    eqIfGiven(periodState, state),
    state || query.includeVoid ? undefined : ne(periodState, "void"),
    state && state !== "paid" && state !== "void" ? unsettledPeriod : undefined,
    query.payable ? payablePeriod : undefined,
    siteId ? atSite : undefined,
    from ? gte(payPeriods.end, from) : undefined,
    to ? lte(payPeriods.start, to) : undefined,
  )
  return toPage(await readPayPeriods(db, window), query, (period) => period.start)
}

export async function readClaimPage(
  db: Db,
  query: DatedQuery & { state?: ClaimState },
): Promise<Page<Claim>> {
  const { state, from, to } = query
  const window = newestFirst(
    query,
    [claims.createdAt, claims.id],
    ofMatchingWorker(claims.workerId, query),
    eqIfGiven(claimState, state),
    state === "submitted" || state === "approved" ? unsettledClaim : undefined,
    from ? gte(claims.date, from) : undefined,
    to ? lte(claims.date, to) : undefined,
  )
  return toPage(await readClaims(db, window), query, (claim) => claim.createdAt)
}
