import type { Page, PayPeriod, PayPeriodState } from "@cwc/domain"
import { desc, eq } from "drizzle-orm"
import { type Db, onlyRow } from "../db/database"
import { eqIfGiven } from "../db/filters"
import { takeTurnOn } from "../db/locks"
import { newestFirst, type PageQuery, toPage } from "../db/paging"
import { payPeriods, periodSteps } from "../db/schema/pay"
import { found } from "../http/refusals"
import { readPayPeriods } from "./records"
import { stepTime } from "./timeline"

type Step = typeof periodSteps.$inferSelect

export type StepChange = Partial<
  Pick<Step, "state" | "revision" | "clientId" | "disputeReason" | "adminNote" | "at">
>

/** Where a period stands. Nobody else can move it until this transaction ends. */
export async function holdLastStep(db: Db, periodId: string): Promise<Step> {
  await takeTurnOn(db, periodId)
  return found(
    await db
      .select()
      .from(periodSteps)
      .where(eq(periodSteps.periodId, periodId))
      .orderBy(desc(periodSteps.position))
      .limit(1),
  )
}

/** The state and revision carry over unless the change names them. */
export async function addStep(db: Db, last: Step, change: StepChange): Promise<Step> {
  const { companyId, workerId, periodId, state, revision } = last
  const at = stepTime(last.at, change.at)
  const carried = { companyId, workerId, periodId, state, revision }
  return onlyRow(
    await db
      .insert(periodSteps)
      .values({ ...carried, ...change, position: last.position + 1, at })
      .returning(),
  )
}

export async function readPeriodPage(
  db: Db,
  query: PageQuery & { workerId?: string; state?: PayPeriodState },
): Promise<Page<PayPeriod>> {
  const currentState = db
    .select({ state: periodSteps.state })
    .from(periodSteps)
    .where(eq(periodSteps.periodId, payPeriods.id))
    .orderBy(desc(periodSteps.position))
    .limit(1)
  const window = newestFirst(
    query,
    [payPeriods.start, payPeriods.id],
    eqIfGiven(payPeriods.workerId, query.workerId),
    eqIfGiven(currentState, query.state),
  )
  return toPage(await readPayPeriods(db, window), query, (period) => period.start)
}
