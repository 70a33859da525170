import { finishedRollCallSchema, idSchema, pageSchema } from "@cwc/domain"
import { logAccess } from "../access-log/log-access"
import { pageQuerySchema, toPage } from "../db/paging"
import { defineRoute, idParams } from "../http/route"
import { siteNameOf } from "../sites/records"
import { listSchema, readList } from "./list"
import { workerIdsOf } from "./people"
import { findFinished, listFinished, readReport } from "./reports"

/** Each report names the whole crew. */
const REPORTS_PER_PAGE = 10

const showList = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/roll-call",
  callers: ["owner", "site_manager"],
  operationId: "getRollCall",
  summary: "The fire roll call: who is on site, who may be, and who has not been seen",
  params: idParams,
  response: listSchema,
  handle: (context) => readList(context, context.params.id),
})

const listReports = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/roll-calls",
  callers: ["owner", "site_manager"],
  operationId: "listFinishedRollCalls",
  summary: `The site's finished roll calls with their reports, newest first, ${REPORTS_PER_PAGE} at most a page`,
  params: idParams,
  query: pageQuerySchema,
  response: pageSchema(finishedRollCallSchema),
  handle: ({ caller, params: { id }, query, transact }) =>
    transact(async (db) => {
      const site = { id, name: await siteNameOf(db, id) }
      const wanted = { ...query, limit: Math.min(query.limit, REPORTS_PER_PAGE) }
      const page = toPage(await listFinished(db, id, wanted), wanted, (one) => one.startedAt)
      const items = await Promise.all(page.items.map((one) => readReport(db, site, one)))
      const named = items.flatMap(({ report }) => workerIdsOf(report.people))
      await logAccess(db, caller, "roll_call.read", named)
      return { ...page, items }
    }),
})

const showReport = defineRoute({
  method: "GET",
  url: "/admin/sites/:id/roll-calls/:rollCallId",
  callers: ["owner", "site_manager"],
  operationId: "getFinishedRollCall",
  summary: "One finished roll call, with its report",
  params: idParams.extend({ rollCallId: idSchema }),
  response: finishedRollCallSchema,
  handle: ({ caller, params: { id, rollCallId }, transact }) =>
    transact(async (db) => {
      const site = { id, name: await siteNameOf(db, id) }
      const finished = await readReport(db, site, await findFinished(db, id, rollCallId))
      await logAccess(db, caller, "roll_call.read", workerIdsOf(finished.report.people))
      return finished
    }),
})

export const adminRoutes = [showList, listReports, showReport]
