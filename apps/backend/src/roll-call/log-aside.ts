import type { FastifyRequest } from "fastify"
import { logAccess } from "../access-log/log-access"
import type { Transact } from "../db/database"
import { writeAside } from "../db/write-aside"
import type { NamedCaller } from "../http/callers"

export interface CallerContext {
  caller: NamedCaller
  transact: Transact
  request: FastifyRequest
}

/** Logs in a transaction of its own, so that trouble with the log keeps no warden from the list. */
export async function logAside(
  { caller, transact, request }: CallerContext,
  action: "roll_call.read" | "roll_call.change",
  workerIds: string[],
): Promise<void> {
  if (workerIds.length === 0) return
  await writeAside(
    () => transact((db) => logAccess(db, caller, action, workerIds)),
    (err) => request.log.error({ err, action, actorId: caller.actor.id }, "access was not logged"),
  )
}
