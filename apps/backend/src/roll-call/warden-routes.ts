import { eq } from "drizzle-orm"
import { rollCallLinks } from "../db/schema/roll-call"
import { browserScriptRoute } from "../http/browser-script"
import { found } from "../http/refusals"
import { defineRoute } from "../http/route"
import { sha256Hex } from "../secrets"
import { LIST_PATH, OFFLINE_SCRIPT_PATH, PAGE_PATH, SCRIPT_PATH } from "./browser/paths"
import { rollCallPage } from "./page"
import { readRollCall } from "./read"
import { wardenRollCallSchema } from "./schema"

const showList = defineRoute({
  method: "GET",
  url: LIST_PATH,
  callers: ["warden"],
  operationId: "getWardenList",
  summary: "The roll call of the one site that a warden's link is for",
  response: wardenRollCallSchema,
  handle: ({ caller, request, transact }) =>
    transact(async (db) => {
      const secretHash = sha256Hex(request.headers.authorization?.split(" ").at(-1) ?? "")
      const link = found(
        await db.select().from(rollCallLinks).where(eq(rollCallLinks.secretHash, secretHash)),
      )
      return { ...(await readRollCall(db, caller.siteId)), linkExpiresAt: link.expiresAt }
    }),
})

const showPage = defineRoute({
  method: "GET",
  url: PAGE_PATH,
  callers: [],
  summary: "The fire warden's page, which holds no data until its script has the link's secret",
  hidden: true,
  handle: async () => rollCallPage,
})

export const wardenRoutes = [
  showList,
  showPage,
  browserScriptRoute(SCRIPT_PATH, "roll-call/browser/main.js"),
  browserScriptRoute(OFFLINE_SCRIPT_PATH, "roll-call/browser/service-worker.js"),
]
