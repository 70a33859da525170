import { MINUTE_MS } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { asSystem } from "../db/as-system"
import type { Db } from "../db/database"
import { accessLogBatches, accessLogWorkers } from "../db/schema/access-log"
import { workers } from "../db/schema/workers"
import type { Scope } from "../db/scope"
import type { Sweep } from "../jobs/sweeps"

export type LogReader = Extract<Scope, { role: "worker" | "owner" }>

async function unpack(system: Db, companyId: string): Promise<void> {
  // The lock skips a worker who is being erased, whom the foreign key would otherwise refuse.
  await system.execute(sql`
    with batch as (delete from ${accessLogBatches} where company_id = ${companyId} returning *)
    insert into ${accessLogWorkers} (company_id, worker_id, entry_id)
    select batch.company_id, worker.id, batch.entry_id
    from batch, lateral (
      select id from ${workers} where id = any(batch.worker_ids) and company_id = batch.company_id
      for key share
    ) worker`)
}

/** Brings the company's log up to date. Call it before reading the log, or erasing from it. */
export function unpackBatches(db: Db, caller: LogReader): Promise<void> {
  return asSystem(db, caller, () => unpack(db, caller.companyId))
}

export const accessLogSweep: Sweep = {
  name: "access log batches",
  everyMs: MINUTE_MS,
  async run(transact) {
    const waiting = await transact((db) =>
      db.selectDistinct({ companyId: accessLogBatches.companyId }).from(accessLogBatches),
    )
    for (const { companyId } of waiting) await transact((db) => unpack(db, companyId))
  },
}
