import type { Db, Transact } from "../db/database"
import { isDatabaseError } from "../db/errors"

/** An attempt fails only because another of the same worker's requests succeeded. */
const MAX_ATTEMPTS = 50

/**
 * Runs an attempt that reads, decides and writes once. It holds no lock: if another request wrote
 * in between, the attempt gives false or breaks a unique index, and is made again from the start.
 */
export async function untilStored<Result>(
  run: Transact,
  attempt: (db: Db) => Promise<Result | false>,
): Promise<Result> {
  for (let made = 0; made < MAX_ATTEMPTS; made++) {
    try {
      const result = await run(attempt)
      if (result !== false) return result
    } catch (error) {
      if (!isDatabaseError(error, "unique_violation")) throw error
    }
  }
  throw new Error("A worker's visits kept changing while one was being stored")
}
