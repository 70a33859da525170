import { setImmediate as letOthersRun } from "node:timers/promises"
import pg from "pg"
import type { Pool } from "./pool"
import type { Result, Statement } from "./round-trip"

const MOST_GROUPS_AT_ONCE = 3
const MOST_IN_A_GROUP = 16

/** A statement that has to wait for a lock must not hold up the rest of its group. */
const WAIT_BRIEFLY: Statement = {
  name: "wait_briefly",
  text: "select where set_config('lock_timeout', '50ms', true) is null",
}

interface Waiting {
  scope: string[]
  statement: Statement
  resolve(result: Result | Promise<Result>): void
  reject(error: unknown): void
}

export type CommitStatement = (scope: string[], statement: Statement) => Promise<Result>

/**
 * Runs and commits single statements, each in its own scope. Prepared ones that are waiting at the
 * same moment share a round trip and a commit, which cost more than the statements themselves.
 * None waits for company, and none is answered before its commit.
 */
export function sharingCommits(pool: Pool): CommitStatement {
  const queue: Waiting[] = []
  let senders = 0

  const sendAlone: CommitStatement = (scope, statement) =>
    pool.withConnection((connection) => connection.send(connection.entering(scope), statement))

  async function sendGroup(): Promise<void> {
    let group: Waiting[] | undefined
    try {
      await pool.withConnection(async (connection) => {
        group = queue.splice(0, MOST_IN_A_GROUP)
        if (group.length === 0) return
        const pairs = group.flatMap(({ scope, statement }) => [
          connection.entering(scope),
          statement,
        ])
        const [, ...results] = await connection.sendAll([WAIT_BRIEFLY, ...pairs])
        const answers = results.filter((_, index) => index % 2 === 1)
        answers.forEach((answer, index) => group?.[index]?.resolve(answer))
      })
    } catch (error) {
      // An error rolls the whole group back, so each is run again to get its own outcome.
      const isRolledBack = error instanceof pg.DatabaseError && !/^(08|57)/.test(error.code ?? "")
      for (const { scope, statement, resolve, reject } of group ?? queue.splice(0)) {
        if (group && isRolledBack) resolve(sendAlone(scope, statement))
        else reject(error)
      }
    }
  }

  async function sendUntilEmpty(): Promise<void> {
    senders++
    await letOthersRun()
    while (queue.length > 0) {
      await sendGroup()
      await letOthersRun()
    }
    senders--
  }

  return (scope, statement) => {
    // Only prepared statements are known to be quick.
    if (!statement.name) return sendAlone(scope, statement)
    return new Promise((resolve, reject) => {
      queue.push({ scope, statement, resolve, reject })
      if (senders < MOST_GROUPS_AT_ONCE) void sendUntilEmpty()
    })
  }
}
