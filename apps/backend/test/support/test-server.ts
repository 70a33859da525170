import { inject } from "vitest"
import { openEmbedded } from "../../src/db/embedded"
import { openPostgres } from "../../src/db/postgres"
import { LOOPBACK, settlePort } from "../../src/modes/lifecycle"
import { createStandIn } from "../../src/stand-in/server"
import { OPERATOR_KEY, serverAt } from "./api"
import { createDatabase } from "./temp-postgres"

/** The stand-in in this process, on PostgreSQL or PGlite according to the test project. */
export async function startTestServer(options = {}) {
  const superuserUrl = inject("superuserUrl")
  const postgres = superuserUrl && (await createDatabase(superuserUrl))
  const database = await (postgres ? openPostgres(postgres.url) : openEmbedded())
  const port = await settlePort(0)
  const publicUrl = `http://${LOOPBACK}:${port}`
  const app = await createStandIn({
    database,
    publicUrl,
    operatorKey: OPERATOR_KEY,
    rateLimits: false,
    logger: { level: "error" },
    ...options,
  })
  await app.listen({ host: LOOPBACK, port })
  return { ...serverAt(publicUrl), app, database, postgres, stop: () => app.close() }
}
