import { execFileSync } from "node:child_process"
import { postgresProgram } from "../support/temp-postgres"
import type { startTestServer } from "../support/test-server"
import { readEverything } from "./catalogue"

/** What a backup would hold: pg_dump's own output on PostgreSQL, and every row on PGlite. */
export async function dumpOf({ postgres, database }: Awaited<ReturnType<typeof startTestServer>>) {
  if (!postgres) return JSON.stringify(await readEverything(database.system))
  const options = { encoding: "utf8", maxBuffer: 2 ** 28 } as const
  return execFileSync(postgresProgram("pg_dump"), [postgres.superuserUrl], options)
}
