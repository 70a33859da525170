import { defineRoute, idParams } from "../http/route"
import { exportWorker, workerExportSchema } from "./export"

const exportOwnData = defineRoute({
  method: "GET",
  url: "/me/export",
  callers: ["worker"],
  operationId: "exportMyData",
  summary: "All that is held on the signed-in worker",
  response: workerExportSchema,
  handle: ({ caller, transact }) => transact((db) => exportWorker(db, caller.workerId)),
})

const exportWorkerData = defineRoute({
  method: "GET",
  url: "/admin/workers/:id/export",
  callers: ["owner"],
  operationId: "exportWorkerData",
  summary: "All that is held on one worker",
  params: idParams,
  response: workerExportSchema,
  handle: ({ params, transact }) => transact((db) => exportWorker(db, params.id)),
})

export const exportRoutes = [exportOwnData, exportWorkerData]
