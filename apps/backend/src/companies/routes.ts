import { randomUUID } from "node:crypto"
import { idSchema, lineSchema } from "@cwc/domain"
import * as z from "zod"
import { companies } from "../db/schema/companies"
import { adminKeys } from "../db/schema/staff"
import { defineRoute } from "../http/route"
import { newKey, shownKeySchema } from "../staff/keys"

const createCompany = defineRoute({
  method: "POST",
  url: "/operator/companies",
  callers: ["operator"],
  operationId: "createCompany",
  summary: "Create a company and its admin key",
  body: z.object({ name: lineSchema("the company's name", 120) }),
  response: z.object({ id: idSchema, name: z.string(), adminKey: shownKeySchema }),
  handle: ({ body: { name }, transact }) =>
    transact(async (db) => {
      const id = randomUUID()
      const { key: adminKey, keyHash } = newKey()
      await db.insert(companies).values({ id, name })
      await db.insert(adminKeys).values({ companyId: id, keyHash })
      return { id, name, adminKey }
    }),
})

export const companyRoutes = [createCompany]
