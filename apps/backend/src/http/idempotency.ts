import { HOUR_MS, STAFF_ROLES } from "@cwc/domain"
import { and, eq, lt, sql } from "drizzle-orm"
import type { FastifyRequest } from "fastify"
import pLimit from "p-limit"
import * as z from "zod"
import type { Db, Transact } from "../db/database"
import { idempotencyKeys } from "../db/schema/idempotency"
import { inSavepoint } from "../db/transactions"
import type { Sweep } from "../jobs/sweeps"
import { sha256Hex } from "../secrets"
import type { NamedCaller } from "./callers"
import { Download } from "./download"
import { Provisional } from "./provisional"
import { Refusal } from "./refusals"
import type { Route } from "./route"

const JSON_TYPE = "application/json; charset=utf-8"

/** A secret in an answer must have one of these names, or it would be stored. */
const SECRET_FIELDS = new Set(["key", "adminKey", "token", "secret", "url", "inviteUrl"])

export const idempotencyHeaderSchema = z.looseObject({
  "idempotency-key": z
    .string()
    .max(255, "An Idempotency-Key can have at most 255 characters.")
    .optional()
    .describe(
      "Makes a retry safe for 24 hours. A repeat gets the first answer, with any secret in it left empty.",
    ),
})

export function honoursIdempotencyKey(route: Route): boolean {
  const { method, callers, response } = route
  if (route.ignoresIdempotencyKey) return false
  return method === "POST" && !!response && STAFF_ROLES.some((role) => callers.includes(role))
}

/** The same for the same content, whatever the order of its fields or its form's boundary. */
function canonical(value: unknown): unknown {
  if (value instanceof Uint8Array) return sha256Hex(value)
  if (typeof value !== "object" || value === null) return value
  const fields = Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
  return fields.map(([name, field]) => [name, canonical(field)])
}

function withoutSecrets(name: string, value: unknown): unknown {
  return SECRET_FIELDS.has(name) && typeof value === "string" ? "" : value
}

function replay(
  earlier: typeof idempotencyKeys.$inferSelect | undefined,
  requestHash: string,
): Download {
  if (!earlier?.answer) {
    throw new Refusal(
      "already_exists",
      "A request with that Idempotency-Key was carried out, but its answer can't be shown again.",
    )
  }
  if (earlier.requestHash !== requestHash) {
    throw new Refusal("already_exists", "That Idempotency-Key was used for a different request.")
  }
  return new Download(JSON_TYPE, earlier.answer, { "idempotent-replayed": "true" })
}

interface KeyedRequest {
  key: string
  caller: NamedCaller
  request: FastifyRequest
  response: z.ZodType
}

/**
 * Carries out a request unless its key has been used. The key, the handler's writes and the answer
 * are one transaction, so a request that is refused or cut off leaves its key free.
 */
export async function answerOnce(
  transact: Transact,
  { key, caller: { companyId, actor }, request, response }: KeyedRequest,
  handle: (transact: Transact) => Promise<unknown>,
): Promise<unknown> {
  const keyHash = sha256Hex(`${actor.id} ${key}`)
  const { routeOptions, params, query, body } = request
  const content = canonical([key, routeOptions.url, params, query, body])
  const requestHash = sha256Hex(JSON.stringify(content))
  const named = and(eq(idempotencyKeys.companyId, companyId), eq(idempotencyKeys.keyHash, keyHash))

  const store = (db: Db, answer: unknown): Promise<unknown> =>
    db
      .update(idempotencyKeys)
      .set({ answer: JSON.stringify(response.parse(answer), withoutSecrets) })
      .where(and(named, eq(idempotencyKeys.requestHash, requestHash)))

  const result = await transact(async (db) => {
    // A repeat that arrives meanwhile waits at this insert until the first has ended.
    const [claimed] = await db
      .insert(idempotencyKeys)
      .values({ companyId, keyHash, requestHash })
      .onConflictDoNothing()
      .returning({ keyHash: idempotencyKeys.keyHash })
    if (!claimed) {
      const [earlier] = await db.select().from(idempotencyKeys).where(named)
      return replay(earlier, requestHash)
    }

    const oneAtATime = pLimit(1)
    const handled = await handle((work) => oneAtATime(() => inSavepoint(db, work)))
    await store(db, handled instanceof Provisional ? handled.answer : handled)
    return handled
  })
  if (!(result instanceof Provisional)) return result

  const settled: unknown = await result.settle()
  await transact((db) => store(db, settled))
  return settled
}

/** Any stored answer may name a worker who is being erased. The keys stay, so nothing is redone. */
export async function forgetAnswers(db: Db, companyId: string): Promise<void> {
  await db
    .update(idempotencyKeys)
    .set({ requestHash: null, answer: null })
    .where(eq(idempotencyKeys.companyId, companyId))
}

export const idempotencyKeySweep: Sweep = {
  name: "idempotency keys",
  everyMs: HOUR_MS,
  async run(transact) {
    const isOld = lt(idempotencyKeys.createdAt, sql`now() - interval '24 hours'`)
    await transact((db) => db.delete(idempotencyKeys).where(isOld))
  },
}
