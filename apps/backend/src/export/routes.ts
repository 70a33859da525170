import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import { translatorOf } from "../http/request-language"
import { defineRoute, idParams } from "../http/route"
import { exportWorker, workerExportSchema } from "./records"
import { zipExport } from "./zip"

const formatQuerySchema = z.object({
  format: z
    .enum(["json", "zip"])
    .default("json")
    .describe("zip holds the same JSON, every file, and a page that a person can read."),
})

const exportOwnData = defineRoute({
  method: "GET",
  url: "/me/export",
  callers: ["worker"],
  operationId: "exportMyData",
  summary: "All that is held on the signed-in worker",
  query: formatQuerySchema,
  response: workerExportSchema,
  async handle({ caller, query, request, transact }) {
    const data = await transact((db) => exportWorker(db, caller, caller.workerId))
    return query.format === "zip" ? zipExport(transact, data, translatorOf(request)) : data
  },
})

const exportWorkerData = defineRoute({
  method: "GET",
  url: "/admin/workers/:id/export",
  callers: ["owner"],
  operationId: "exportWorkerData",
  summary: "All that is held on one worker",
  params: idParams,
  query: formatQuerySchema,
  response: workerExportSchema,
  async handle({ caller, params, query, transact }) {
    const data = await transact(async (db) => {
      const exported = await exportWorker(db, caller, params.id)
      await logAccess(db, caller, "export.read", [params.id])
      return exported
    })
    return query.format === "zip" ? zipExport(transact, data) : data
  },
})

export const exportRoutes = [exportOwnData, exportWorkerData]
