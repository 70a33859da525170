import { randomUUID } from "node:crypto"
import type { AccessAction } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { accessLog, accessLogWorkers } from "../db/schema/access-log"
import { afterCommit } from "../db/transactions"
import type { NamedCaller } from "../http/callers"
import { readsLoggedThisHour } from "./repeated-reads"

const insertEntry = prepared((db) => {
  const id = sql.placeholder("id")
  const companyId = sql.placeholder("companyId")
  const entry = db.insert(accessLog).values({
    id,
    companyId,
    actorId: sql.placeholder("actorId"),
    actorName: sql.placeholder("actorName"),
    issuedBy: sql.placeholder("issuedBy"),
    role: sql.placeholder("role"),
    action: sql.placeholder("action"),
  })
  return db
    .with(db.$with("entry").as(entry))
    .insert(accessLogWorkers)
    .select(
      sql`select ${companyId}::uuid, unnest(${sql.placeholder("workerIds")}::uuid[]), ${id}::uuid`,
    )
})

/** Records that a caller read or changed these workers' data. Call it in the same transaction. */
export async function logAccess(
  db: Db,
  caller: NamedCaller,
  action: AccessAction,
  workerIds: readonly string[],
): Promise<void> {
  const logged = action.endsWith(".read") ? readsLoggedThisHour(caller, action) : new Set<string>()
  const unlogged = workerIds.filter((id) => !logged.has(id))
  if (unlogged.length === 0) return

  const { companyId, role, actor } = caller
  await insertEntry(db).execute({
    id: randomUUID(),
    companyId,
    actorId: actor.id,
    actorName: actor.name,
    issuedBy: actor.issuedBy,
    role,
    action,
    workerIds: [...new Set(unlogged)],
  })
  afterCommit(db, () => {
    for (const id of unlogged) logged.add(id)
  })
}
