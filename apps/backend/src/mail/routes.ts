import { calendarDateSchema, idSchema, pageSchema } from "@cwc/domain"
import { eq, gte } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import { startOfUkDay } from "../attendance/uk-days"
import { eqIfGiven } from "../db/filters"
import { MAIL_KINDS, MAIL_STATUSES } from "../db/mail-states"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { mailOutbox } from "../db/schema/jobs"
import { defineRoute } from "../http/route"
import { mailRecordSchema, readMail } from "./records"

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
  response: pageSchema(mailRecordSchema),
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
      return page
    }),
})

export const mailRoutes = [listMail]
