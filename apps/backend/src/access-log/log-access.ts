import { randomUUID } from "node:crypto"
import type { AccessAction } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { accessLog, accessLogWorkers } from "../db/schema/access-log"
import type { NamedCaller } from "../http/callers"

const insertEntry = prepared((db) => {
  const id = sql.placeholder("id")
  const companyId = sql.placeholder("companyId")
  const entry = db.insert(accessLog).values({
    id,
    companyId,
    actorId: sql.placeholder("actorId"),
    actorName: sql.placeholder("actorName"),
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
  { companyId, role, actor }: NamedCaller,
  action: AccessAction,
  workerIds: readonly string[],
): Promise<void> {
  if (workerIds.length === 0) return
  await insertEntry(db).execute({
    id: randomUUID(),
    companyId,
    actorId: actor.id,
    actorName: actor.name,
    role,
    action,
    workerIds: [...new Set(workerIds)],
  })
}
