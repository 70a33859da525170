import { randomUUID } from "node:crypto"
import type { AccessAction } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { accessLog, accessLogBatches, accessLogWorkers } from "../db/schema/access-log"
import { afterCommit } from "../db/transactions"
import type { NamedCaller } from "../http/callers"
import { readsLoggedThisHour } from "./repeated-reads"

const MOST_WITHOUT_A_BATCH = 10

const given = sql.placeholder
const [entryId, company, workers] = [given("id"), given("companyId"), given("workerIds")]

function withEntry(db: Db): ReturnType<Db["with"]> {
  const entry = db.insert(accessLog).values({
    id: entryId,
    companyId: company,
    actorId: given("actorId"),
    actorName: given("actorName"),
    issuedBy: given("issuedBy"),
    role: given("role"),
    action: given("action"),
  })
  return db.with(db.$with("entry").as(entry))
}

const insertWithRows = prepared((db) =>
  withEntry(db)
    .insert(accessLogWorkers)
    .select(sql`select ${company}::uuid, unnest(${workers}::uuid[]), ${entryId}::uuid`),
)

const insertWithBatch = prepared((db) =>
  withEntry(db)
    .insert(accessLogBatches)
    .select(sql`select ${company}::uuid, ${entryId}::uuid, ${workers}::uuid[]`),
)

/** Records that a caller read or changed these workers' data. Call it in the same transaction. */
export async function logAccess(
  db: Db,
  caller: NamedCaller,
  action: AccessAction,
  workerIds: readonly string[],
): Promise<void> {
  const logged = action.endsWith(".read") ? readsLoggedThisHour(caller, action) : new Set<string>()
  const unlogged = [...new Set(workerIds.filter((id) => !logged.has(id)))]
  if (unlogged.length === 0) return

  const { companyId, role, actor } = caller
  const insert = unlogged.length > MOST_WITHOUT_A_BATCH ? insertWithBatch : insertWithRows
  await insert(db).execute({
    id: randomUUID(),
    companyId,
    actorId: actor.id,
    actorName: actor.name,
    issuedBy: actor.issuedBy,
    role,
    action,
    workerIds: unlogged,
  })
  afterCommit(db, () => {
    for (const id of unlogged) logged.add(id)
  })
}
