import { randomUUID } from "node:crypto"
import { idSchema, lineSchema } from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import { adminKeys, companies } from "../db/schema/companies"
import { defineRoute } from "../http/route"
import { newSecret, sha256Hex } from "../secrets"

const newAdminKey = (): string => newSecret("cwc-admin-")
const adminKeySchema = z.string().describe("Shown once; only its hash is stored.")

const createCompany = defineRoute({
  method: "POST",
  url: "/operator/companies",
  callers: ["operator"],
  operationId: "createCompany",
  summary: "Create a company and its admin key",
  body: z.object({ name: lineSchema("the company's name", 120) }),
  response: z.object({ id: idSchema, name: z.string(), adminKey: adminKeySchema }),
  handle: ({ body: { name }, transact }) =>
    transact(async (db) => {
      const id = randomUUID()
      const adminKey = newAdminKey()
      await db.insert(companies).values({ id, name })
      await db.insert(adminKeys).values({ companyId: id, keyHash: sha256Hex(adminKey) })
      return { id, name, adminKey }
    }),
})

const rotateAdminKey = defineRoute({
  method: "POST",
  url: "/admin/rotate-key",
  callers: ["owner"],
  operationId: "rotateAdminKey",
  summary: "Replace the company's admin key; the old one stops at once",
  response: z.object({ adminKey: adminKeySchema }),
  handle: ({ caller, transact }) =>
    transact(async (db) => {
      const adminKey = newAdminKey()
      await db
        .update(adminKeys)
        .set({ keyHash: sha256Hex(adminKey) })
        .where(eq(adminKeys.companyId, caller.companyId))
      return { adminKey }
    }),
})

export const companyRoutes = [createCompany, rotateAdminKey]
