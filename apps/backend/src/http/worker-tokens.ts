import { DAY_MS, HOUR_MS } from "@cwc/domain"
import { and, eq, getTableColumns, isNull, sql } from "drizzle-orm"
import { batched } from "../db/batched"
import { type Db, onlyRow } from "../db/database"
import { jsonRows } from "../db/json-rows"
import { prepared } from "../db/prepared"
import { workers, workerTokens } from "../db/schema/workers"
import type { Scope } from "../db/scope"

export const TOKEN_IDLE_LIMIT_MS = 30 * DAY_MS

// One index look-up for each. The inner select hides the list's length, or each call is replanned.
const askedHashes = sql`unnest((select ${sql.placeholder("hashes")}::text[])) as asked_hash`
const isAsked = eq(workerTokens.tokenHash, sql`asked_hash`)

const readTokens = prepared((db) => {
  const token = db
    .select(getTableColumns(workerTokens))
    .from(workerTokens)
    .innerJoin(workers, eq(workers.id, workerTokens.workerId))
    .where(and(isAsked, isNull(workers.deactivatedAt)))
    .limit(1)
    .as("token")
  const { tokenHash, companyId, workerId, lastUsedAt } = token
  return db
    .select({ tokens: jsonRows({ tokenHash, companyId, workerId, lastUsedAt }) })
    .from(askedHashes)
    .crossJoinLateral(token)
})

const markUsed = prepared((db) => {
  // Whoever holds a row is marking or deleting it, and waiting for them could deadlock.
  const free = db
    .select({ tokenHash: workerTokens.tokenHash })
    .from(workerTokens)
    .where(isAsked)
    .for("no key update", { skipLocked: true })
    .as("free")
  const hashes = db.select({ tokenHash: free.tokenHash }).from(askedHashes).crossJoinLateral(free)
  return db
    .update(workerTokens)
    .set({ lastUsedAt: sql`now()` })
    .where(sql`${workerTokens.tokenHash} = any(array(${hashes}))`)
})

type WorkerScope = Scope & { role: "worker" }

/** Finds the worker whose token has a given hash, and keeps that token from lapsing. */
export function tokenHolderFinder(system: Db): (hash: string) => Promise<WorkerScope | undefined> {
  const read = batched(async (hashes) => {
    const { tokens } = onlyRow(await readTokens(system).execute({ hashes }))
    return new Map(tokens.map((token) => [token.tokenHash, token]))
  })
  const keepAlive = batched((hashes) => markUsed(system).execute({ hashes }))

  return async (hash) => {
    const token = (await read(hash)).get(hash)
    if (!token) return undefined
    const idleMs = Date.now() - Date.parse(token.lastUsedAt)
    if (idleMs > TOKEN_IDLE_LIMIT_MS) return undefined
    // Hourly is exact enough for a 30-day limit, and spares most requests a write.
    if (idleMs > HOUR_MS) await keepAlive(hash)
    return { role: "worker", companyId: token.companyId, workerId: token.workerId }
  }
}
