import { sql } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "./db/database"
import { defineRoute, type Route } from "./http/route"

export function healthRoute(system: Db): Route {
  return defineRoute({
    method: "GET",
    url: "/health",
    callers: [],
    answersHead: true,
    operationId: "getHealth",
    summary: "Whether the server can reach its database",
    response: z.object({ status: z.literal("ok") }),
    async handle() {
      await system.execute(sql`select 1`)
      return { status: "ok" as const }
    },
  })
}
