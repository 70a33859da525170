import { eq } from "drizzle-orm"
import * as z from "zod"
import { workers, workerTokens } from "../db/schema/workers"
import { Download } from "../http/download"
import { defineRoute, type Route } from "../http/route"
import { sha256Hex } from "../secrets"
import { issueWorkerToken } from "../workers/tokens"
import { closeAttempt } from "./attempts"
import type { SignIn } from "./context"
import { activeEmployments } from "./invitees"
import { SIGN_IN_PATHS } from "./paths"
import { asParameters } from "./start-routes"

const field = z.string().optional()
const grantSchema = z.object({ attemptId: z.string(), scope: z.string() })
const ACCESS_ENDED = JSON.stringify({
  error: "invalid_grant",
  error_description: "this worker can no longer sign in",
})

/** These take OAuth's form-encoded bodies, and the exchange is refused in OAuth's error format. */
export function tokenRoutes({ system, provider }: SignIn): Route[] {
  const exchange = defineRoute({
    method: "POST",
    url: SIGN_IN_PATHS.token,
    callers: [],
    operationId: "exchangeCode",
    summary: "Swap an authorization code for a worker's token (form-encoded)",
    body: z.object({
      grant_type: field,
      client_id: field,
      redirect_uri: field,
      code: field,
      code_verifier: field,
    }),
    response: z.object({ access_token: z.string(), token_type: z.string(), scope: z.string() }),
    async handle({ body, reply }) {
      const answer = await provider.call(SIGN_IN_PATHS.token, asParameters(body))
      if (!answer.ok) {
        reply.code(answer.status)
        return new Download("application/json", await answer.text())
      }
      const { attemptId, scope } = grantSchema.parse(await answer.json())
      const workerId = await closeAttempt(system, attemptId)
      const [worker] = workerId ? await activeEmployments(system, eq(workers.id, workerId)) : []
      if (!worker) {
        reply.code(400)
        return new Download("application/json", ACCESS_ENDED)
      }
      const token = await issueWorkerToken(system, { ...worker, id: worker.workerId })
      return { access_token: token, token_type: "Bearer", scope }
    },
  })

  const revoke = defineRoute({
    method: "POST",
    url: SIGN_IN_PATHS.revoke,
    callers: [],
    operationId: "revokeToken",
    summary: "Sign one device out (form-encoded); an unknown token is a success too",
    body: z.object({ token: z.string() }),
    response: z.object({}),
    async handle({ body }) {
      await system.delete(workerTokens).where(eq(workerTokens.tokenHash, sha256Hex(body.token)))
      return {}
    },
  })

  return [exchange, revoke]
}
