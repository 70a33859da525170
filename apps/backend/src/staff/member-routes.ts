import {
  idSchema,
  pageSchema,
  STAFF_ROLES,
  staffAccessSchema,
  staffMemberSchema,
} from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import { readOwnCompany } from "../companies/records"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { staff } from "../db/schema/staff"
import { found, Refusal } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { askedAccessSchema, checkAccess } from "./access"
import { staffInvitation, staffInviteeSchema } from "./invitation"
import { keepingAnOwner } from "./owners"

const showCaller = defineRoute({
  method: "GET",
  url: "/admin/me",
  callers: STAFF_ROLES,
  operationId: "getCaller",
  summary: "Whose key or token this is, and what they may see",
  response: z
    .object({
      id: idSchema,
      name: z.string(),
      ...staffAccessSchema.shape,
      companyId: idSchema,
      companyName: z.string(),
    })
    .meta({ id: "Caller" }),
  async handle({ caller, transact }) {
    const company = await transact(readOwnCompany)
    const { actor, role } = caller
    const siteIds = caller.role === "site_manager" ? [...caller.siteIds] : []
    return { ...actor, role, siteIds, companyId: company.id, companyName: company.name }
  },
})

const inviteStaff = defineRoute({
  method: "POST",
  url: "/admin/staff",
  callers: ["owner"],
  operationId: "inviteStaff",
  summary: "Add someone to the staff, and mail them an invitation to the office",
  body: askedAccessSchema.extend(staffInviteeSchema.shape),
  response: staffMemberSchema,
  handle: ({ body, transact, services }) =>
    transact(async (db) => {
      const company = await readOwnCompany(db)
      const [member] = await db
        .insert(staff)
        .values({ ...body, ...(await checkAccess(db, body)), companyId: company.id })
        .onConflictDoNothing()
        .returning()
      if (!member) throw new Refusal("already_exists", "Someone on the staff has that address.")
      await services.outbox.queue(db, staffInvitation(services.publicUrl, company, member))
      return member
    }),
})

const listStaff = defineRoute({
  method: "GET",
  url: "/admin/staff",
  callers: ["owner"],
  operationId: "listStaff",
  summary: "The company's staff, newest first",
  query: pageQuerySchema,
  response: pageSchema(staffMemberSchema),
  handle: ({ query, transact }) =>
    transact(async (db) => {
      const { where, orderBy, limit } = newestFirst(query, [staff.createdAt, staff.id])
      const members = await db
        .select()
        .from(staff)
        .where(where)
        .orderBy(...orderBy)
        .limit(limit)
      return toPage(members, query, (member) => member.createdAt)
    }),
})

const updateStaff = defineRoute({
  method: "PATCH",
  url: "/admin/staff/:id",
  callers: ["owner"],
  operationId: "updateStaff",
  summary: "Change someone's name, role or sites; it holds from their next request",
  params: idParams,
  body: staffAccessSchema.extend({ fullName: staffInviteeSchema.shape.fullName }).partial(),
  response: staffMemberSchema,
  handle: ({ caller, params, body, transact }) =>
    transact((db) =>
      keepingAnOwner(db, caller.companyId, async () => {
        const isMember = eq(staff.id, params.id)
        const member = found(await db.select().from(staff).where(isMember))
        const { fullName = member.fullName, role = member.role } = body
        const siteIds = body.siteIds ?? (role === member.role ? member.siteIds : [])
        const changes = { fullName, ...(await checkAccess(db, { role, siteIds })) }
        return found(await db.update(staff).set(changes).where(isMember).returning())
      }),
    ),
})

const removeStaff = defineRoute({
  method: "DELETE",
  url: "/admin/staff/:id",
  callers: ["owner"],
  operationId: "removeStaff",
  summary: "Remove someone from the staff; they are signed out everywhere at once",
  params: idParams,
  response: staffMemberSchema,
  handle: ({ caller, params, transact }) =>
    transact((db) =>
      keepingAnOwner(db, caller.companyId, async () =>
        found(await db.delete(staff).where(eq(staff.id, params.id)).returning()),
      ),
    ),
})

export const staffRoutes = [showCaller, inviteStaff, listStaff, updateStaff, removeStaff]
