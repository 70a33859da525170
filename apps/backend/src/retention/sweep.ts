import { HOUR_MS } from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import type { Transact } from "../db/database"
import { retentionPeriods } from "../db/schema/retention"
import type { Sweep } from "../jobs/sweeps"
import { cutOffFor, expiredRecords, RETENTION_RULES, type RetentionRule } from "./rules"

type Period = typeof retentionPeriods.$inferSelect

async function applyRule(
  transact: Transact,
  rule: RetentionRule,
  { companyId, kind, days }: Period,
): Promise<void> {
  const cutOff = cutOffFor(days)
  const expired = expiredRecords(rule, companyId, cutOff)
  const stillChosen = and(
    eq(retentionPeriods.companyId, companyId),
    eq(retentionPeriods.kind, kind),
    eq(retentionPeriods.days, days),
  )
  const batches = await transact((db) =>
    db.selectDistinct({ key: rule.batchedBy }).from(rule.table).where(expired),
  )
  for (const { key } of batches) {
    await transact(async (db) => {
      // An owner who takes back a mistaken choice stops a sweep that is under way.
      if (!(await db.$count(retentionPeriods, stillChosen))) return
      await rule.remove(db, { key, cutOff, which: sql`${expired} and ${eq(rule.batchedBy, key)}` })
    })
  }
}

export const retentionSweep: Sweep = {
  name: "retention",
  everyMs: HOUR_MS,
  async run(transact) {
    const failures: unknown[] = []
    for (const period of await transact((db) => db.select().from(retentionPeriods))) {
      for (const rule of RETENTION_RULES[period.kind]) {
        // One company's failure must not leave every later company's records in place.
        await applyRule(transact, rule, period).catch((error: unknown) => failures.push(error))
      }
    }
    if (failures.length > 0) throw failures[0]
  },
}
