import { desc } from "drizzle-orm"
import { type Db, onlyRow } from "../db/database"
import { isAnyOf } from "../db/filters"
import { lockRecord } from "../db/locks"
import { payPeriods, periodSteps } from "../db/schema/pay"
import { found } from "../http/refusals"
import { stepTime } from "./timeline"

type Step = typeof periodSteps.$inferSelect

export type StepChange = Partial<
  Pick<
    Step,
    | "state"
    | "revision"
    | "clientId"
    | "disputeReason"
    | "adminNote"
    | "actorName"
    | "entriesBefore"
    | "at"
  >
>

/** The office changes a company's pay records one request at a time. No worker waits on this. */
export function lockPayRecords(db: Db, companyId: string): Promise<void> {
  return lockRecord(db, companyId)
}

export function readLastSteps(db: Db, periodIds: readonly string[]): Promise<Step[]> {
  return db
    .selectDistinctOn([periodSteps.periodId])
    .from(periodSteps)
    .where(isAnyOf(periodSteps.periodId, periodIds))
    .orderBy(periodSteps.periodId, desc(periodSteps.position))
}

/** Where a period stands. Nobody else can move it until this transaction ends. */
export async function holdLastStep(db: Db, periodId: string): Promise<Step> {
  await lockRecord(db, periodId)
  return found(await readLastSteps(db, [periodId]))
}

/** Follows each of these steps with another. State and revision carry over unless changed. */
export async function addSteps(db: Db, lastSteps: Step[], change: StepChange): Promise<Step[]> {
  if (lastSteps.length === 0) return []
  if (change.state === "paid" || change.state === "void") {
    const ids = lastSteps.map((last) => last.periodId)
    await db.update(payPeriods).set({ settled: true }).where(isAnyOf(payPeriods.id, ids))
  }
  const steps = lastSteps.map(({ companyId, workerId, periodId, state, revision, ...last }) => {
    const carried = { companyId, workerId, periodId, state, revision }
    return { ...carried, ...change, position: last.position + 1, at: stepTime(last.at, change.at) }
  })
  return db.insert(periodSteps).values(steps).returning()
}

export async function addStep(db: Db, last: Step, change: StepChange): Promise<Step> {
  return onlyRow(await addSteps(db, [last], change))
}
