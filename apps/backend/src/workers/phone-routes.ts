import { idSchema, type Page, pageSchema, type Phone, phoneSchema } from "@cwc/domain"
import { and, desc, eq, gt } from "drizzle-orm"
import type { FastifyRequest } from "fastify"
import { logAccess } from "../access-log/log-access"
import type { Db } from "../db/database"
import { workers, workerTokens } from "../db/schema/workers"
import { bearerHash } from "../http/callers"
import { found } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { TOKEN_IDLE_LIMIT_MS } from "../http/worker-tokens"
import { fromNow } from "../jobs/from-now"

const phonesSchema = pageSchema(phoneSchema)

async function readPhones(db: Db, workerId: string, request: FastifyRequest): Promise<Page<Phone>> {
  found(await db.select({ id: workers.id }).from(workers).where(eq(workers.id, workerId)))
  const tokens = await db
    .select()
    .from(workerTokens)
    .where(
      and(
        eq(workerTokens.workerId, workerId),
        gt(workerTokens.lastUsedAt, fromNow(-TOKEN_IDLE_LIMIT_MS)),
      ),
    )
    .orderBy(desc(workerTokens.lastUsedAt))
  const presented = bearerHash(request.headers.authorization)
  const items = tokens.map((token) => ({ ...token, current: token.tokenHash === presented }))
  return { items, nextCursor: null }
}

/** Says whether it was signed in. One that has gone already is no error, so a retry is safe. */
async function signOut(db: Db, workerId: string, phoneId: string): Promise<boolean> {
  const removed = await db
    .delete(workerTokens)
    .where(and(eq(workerTokens.workerId, workerId), eq(workerTokens.id, phoneId)))
    .returning({ id: workerTokens.id })
  return removed.length > 0
}

const listOwnPhones = defineRoute({
  method: "GET",
  url: "/me/phones",
  callers: ["worker"],
  operationId: "listMyPhones",
  summary: "The phones that I am signed in on",
  response: phonesSchema,
  handle: ({ caller, request, transact }) =>
    transact((db) => readPhones(db, caller.workerId, request)),
})

const signOutOwnPhone = defineRoute({
  method: "POST",
  url: "/me/phones/:id/sign-out",
  callers: ["worker"],
  operationId: "signOutMyPhone",
  summary: "Sign one of my phones out, and list the rest",
  params: idParams,
  response: phonesSchema,
  handle: ({ caller, params, request, transact }) =>
    transact(async (db) => {
      await signOut(db, caller.workerId, params.id)
      return readPhones(db, caller.workerId, request)
    }),
})

const listPhones = defineRoute({
  method: "GET",
  url: "/admin/workers/:id/phones",
  callers: ["owner"],
  operationId: "listWorkerPhones",
  summary: "The phones that a worker is signed in on",
  params: idParams,
  response: phonesSchema,
  handle: ({ caller, params, request, transact }) =>
    transact(async (db) => {
      const phones = await readPhones(db, params.id, request)
      await logAccess(db, caller, "phones.read", [params.id])
      return phones
    }),
})

const signOutPhone = defineRoute({
  method: "POST",
  url: "/admin/workers/:id/phones/:phoneId/sign-out",
  callers: ["owner"],
  operationId: "signOutWorkerPhone",
  summary: "Sign a worker's lost phone out, and list the rest",
  params: idParams.extend({ phoneId: idSchema }),
  response: phonesSchema,
  handle: ({ caller, params, request, transact }) =>
    transact(async (db) => {
      const changed = await signOut(db, params.id, params.phoneId)
      const phones = await readPhones(db, params.id, request)
      await logAccess(db, caller, changed ? "phones.change" : "phones.read", [params.id])
      return phones
    }),
})

export const phoneRoutes = [listOwnPhones, signOutOwnPhone, listPhones, signOutPhone]
