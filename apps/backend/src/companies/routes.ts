import { randomUUID } from "node:crypto"
import { idSchema } from "@cwc/domain"
import * as z from "zod"
import { companies } from "../db/schema/companies"
import { adminKeys, staff } from "../db/schema/staff"
import { defineRoute } from "../http/route"
import { staffInvitation, staffInviteeSchema } from "../staff/invitation"
import { newKey, shownKeySchema } from "../staff/keys"
import { companyNameSchema } from "./records"

const createCompany = defineRoute({
  method: "POST",
  url: "/operator/companies",
  callers: ["operator"],
  operationId: "createCompany",
  summary: "Create a company and its first key, and invite its owner to the office",
  body: z.object({ name: companyNameSchema, owner: staffInviteeSchema.optional() }),
  response: z.object({ id: idSchema, name: z.string(), adminKey: shownKeySchema }),
  handle: ({ body, transact, services }) =>
    transact(async (db) => {
      const company = { id: randomUUID(), name: body.name }
      const { key, keyHash } = newKey()
      await db.insert(companies).values(company)
      await db.insert(adminKeys).values({ companyId: company.id, keyHash })
      if (body.owner) {
        const owner = { ...body.owner, companyId: company.id, role: "owner" } as const
        await db.insert(staff).values(owner)
        await services.outbox.queue(db, staffInvitation(services.publicUrl, company, owner))
      }
      return { ...company, adminKey: key }
    }),
})

export const companyRoutes = [createCompany]
