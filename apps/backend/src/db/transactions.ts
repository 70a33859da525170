import type { Db, Transact, Work } from "./database"
import { isDatabaseError } from "./errors"

const TRIES_AFTER_DEADLOCK = 2

// By Drizzle's session, which a transaction shares with its savepoints.
const awaitingCommit = new WeakMap<object, (() => void)[]>()

/** Calls back once `db`'s transaction has committed, and never if it rolls back. */
export function afterCommit(db: Db, callback: () => void): void {
  const callbacks = awaitingCommit.get(db._.session)
  if (callbacks) callbacks.push(callback)
  else callback()
}

/** Adds `afterCommit` and the retry after a deadlock to either driver's plain transaction. */
export async function runTransaction<T>(transact: Transact, work: Work<T>): Promise<T> {
  for (let triesLeft = TRIES_AFTER_DEADLOCK; ; triesLeft--) {
    const callbacks: (() => void)[] = []
    try {
      const result = await transact((db) => {
        awaitingCommit.set(db._.session, callbacks)
        return work(db)
      })
      for (const callback of callbacks) callback()
      return result
    } catch (error) {
      if (triesLeft === 0 || !isDatabaseError(error, "deadlock")) throw error
    }
  }
}

/** Runs part of a transaction that can fail without failing the rest. */
export async function inSavepoint<T>(db: Db, work: Work<T>): Promise<T> {
  const callbacks = awaitingCommit.get(db._.session) ?? []
  const earlier = callbacks.length
  try {
    return await db.transaction(work)
  } catch (error) {
    callbacks.splice(earlier)
    throw error
  }
}
