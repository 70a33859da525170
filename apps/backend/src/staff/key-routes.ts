import { apiKeySchema, lineSchema, pageSchema } from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import { onlyRow } from "../db/database"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { adminKeys } from "../db/schema/staff"
import { issuerOf } from "../http/callers"
import { found, Refusal } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { askedAccessSchema, checkAccess } from "./access"
import { newKey, shownKeySchema } from "./keys"
import { keepingAnOwner } from "./owners"

const createKey = defineRoute({
  method: "POST",
  url: "/admin/keys",
  callers: ["owner"],
  operationId: "createKey",
  summary: "Make a named key for a program",
  body: askedAccessSchema.extend({ name: lineSchema("the key's name", 120) }),
  response: apiKeySchema.extend({ key: shownKeySchema }),
  handle: ({ caller: { companyId, actor }, body, transact }) =>
    transact(async (db) => {
      const { key, keyHash } = newKey()
      const values = {
        companyId,
        keyHash,
        name: body.name,
        issuedBy: issuerOf(actor),
        ...(await checkAccess(db, body)),
      }
      return { ...onlyRow(await db.insert(adminKeys).values(values).returning()), key }
    }),
})

const listKeys = defineRoute({
  method: "GET",
  url: "/admin/keys",
  callers: ["owner"],
  operationId: "listKeys",
  summary: "The company's keys, newest first",
  query: pageQuerySchema,
  response: pageSchema(apiKeySchema),
  handle: ({ query, transact }) =>
    transact(async (db) => {
      const { where, orderBy, limit } = newestFirst(query, [adminKeys.createdAt, adminKeys.id])
      const keys = await db
        .select()
        .from(adminKeys)
        .where(where)
        .orderBy(...orderBy)
        .limit(limit)
      return toPage(keys, query, (key) => key.createdAt)
    }),
})

const revokeKey = defineRoute({
  method: "DELETE",
  url: "/admin/keys/:id",
  callers: ["owner"],
  operationId: "revokeKey",
  summary: "Revoke a key; it stops at once",
  params: idParams,
  response: apiKeySchema,
  handle: ({ caller, params, transact }) =>
    transact((db) =>
      keepingAnOwner(db, caller.companyId, async () =>
        found(await db.delete(adminKeys).where(eq(adminKeys.id, params.id)).returning()),
      ),
    ),
})

const rotateKey = defineRoute({
  method: "POST",
  url: "/admin/rotate-key",
  callers: ["owner"],
  operationId: "rotateKey",
  summary: "Replace the key that makes this request; the old one stops at once",
  response: z.object({ adminKey: shownKeySchema }),
  handle: ({ caller, transact }) =>
    transact(async (db) => {
      const { key, keyHash } = newKey()
      const [replaced] = await db
        .update(adminKeys)
        .set({ keyHash })
        .where(eq(adminKeys.id, caller.actor.id))
        .returning({ id: adminKeys.id })
      if (!replaced) throw new Refusal("wrong_state", "Send this with the key to be replaced.")
      return { adminKey: key }
    }),
})

export const keyRoutes = [createKey, listKeys, revokeKey, rotateKey]
