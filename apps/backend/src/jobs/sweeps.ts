import { MINUTE_MS } from "@cwc/domain"
import { and, eq, inArray, lte, sql } from "drizzle-orm"
import type { Database, Db, Transact } from "../db/database"
import { sweepSchedule } from "../db/schema/jobs"
import type { Services } from "../services"
import { fromNow } from "./from-now"
import type { JobRunner } from "./runner"

const RETRY_AFTER_MS = 10 * MINUTE_MS

/** Work that one of the servers does every so often. It may be cut short, so it must be safe to repeat. */
export interface Sweep {
  name: string
  everyMs: number
  /** `transact` sees every company. */
  run(transact: Transact, services: Services): Promise<void>
}

const { name, dueAt } = sweepSchedule

async function claimSweep(system: Db, names: string[]): Promise<string | undefined> {
  const next = system
    .select({ name })
    .from(sweepSchedule)
    .where(and(inArray(name, names), lte(dueAt, sql`now()`)))
    .limit(1)
    .for("update", { skipLocked: true })
  const [claimed] = await system
    .update(sweepSchedule)
    .set({ dueAt: fromNow(RETRY_AFTER_MS) })
    .where(eq(name, next))
    .returning()
  return claimed?.name
}

/** The schedule is in the database, so restarts neither repeat a sweep nor keep putting it off. */
export async function scheduleSweeps(
  sweeps: readonly Sweep[],
  { jobs, database, services }: { jobs: JobRunner; database: Database; services: Services },
): Promise<void> {
  const { system } = database
  const names = sweeps.map((sweep) => sweep.name)
  await system
    .insert(sweepSchedule)
    .values(sweeps.map((sweep) => ({ name: sweep.name })))
    .onConflictDoNothing()

  jobs.addQueue({
    name: "sweep",
    concurrency: 1,
    async claim() {
      const claimed = await claimSweep(system, names)
      const sweep = sweeps.find((candidate) => candidate.name === claimed)
      return sweep && { id: sweep.name, sweep }
    },
    async run({ id, sweep }) {
      await sweep.run((work) => database.transact({ role: "system" }, work), services)
      await system
        .update(sweepSchedule)
        .set({ dueAt: fromNow(sweep.everyMs) })
        .where(eq(name, id))
    },
  })
}
