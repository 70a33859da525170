import { calendarDateSchema, idSchema, pageSchema } from "@cwc/domain"
import { eq, gte } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import { startOfUkDay } from "../attendance/uk-days"
import { eqIfGiven, isAnyOf } from "../db/filters"
import { MAIL_KINDS, MAIL_STATUSES } from "../db/mail-states"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { mailOutbox } from "../db/schema/jobs"
import { workers } from "../db/schema/workers"
import { defineRoute } from "../http/route"
import { mailRecordSchema, readMail } from "./records"

const namedMailSchema = mailRecordSchema
  .extend({ fullName: z.string().optional().describe("The worker's, if it was sent to one.") })
  .meta({ id: "NamedMail" })

const listMail = defineRoute({
  method: "GET",
  url: "/admin/mail",
  callers: ["owner", "site_manager"],
  operationId: "listOutgoingMail",
  summary: "What became of the company's mail, newest first",
  query: pageQuerySchema.extend({
    status: z.enum(MAIL_STATUSES).optional(),
    kind: z.enum(MAIL_KINDS).optional(),
    workerId: idSchema.optional(),
    from: calendarDateSchema.optional().describe("Queued on this UK date or since."),
  }),
  response: pageSchema(namedMailSchema),
  handle: ({ caller, query, transact }) =>
    transact(async (db) => {
      const window = newestFirst(
        query,
        [mailOutbox.queuedAt, mailOutbox.id],
        eq(mailOutbox.companyId, caller.companyId),
        eqIfGiven(mailOutbox.status, query.status),
        eqIfGiven(mailOutbox.kind, query.kind),
        eqIfGiven(mailOutbox.workerId, query.workerId),
        query.from ? gte(mailOutbox.queuedAt, startOfUkDay(query.from)) : undefined,
      )
      const page = toPage(await readMail(db, window, caller.role), query, (mail) => mail.queuedAt)
      const workerIds = page.items.flatMap((mail) => mail.workerId ?? [])
      await logAccess(db, caller, "profile.read", workerIds)
      const named = await db
        .select({ id: workers.id, fullName: workers.fullName })
        .from(workers)
        .where(isAnyOf(workers.id, workerIds))
      const items = page.items.map((mail) => ({
        ...mail,
        fullName: named.find(({ id }) => id === mail.workerId)?.fullName,
      }))
      return { ...page, items }
    }),
})

export const mailRoutes = [listMail]
