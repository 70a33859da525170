import { workerSchema } from "@cwc/domain"
import { defineRoute } from "../http/route"
import { readWorker } from "./records"

const readMe = defineRoute({
  method: "GET",
  url: "/me",
  callers: ["worker"],
  operationId: "getMe",
  summary: "The signed-in worker",
  response: workerSchema,
  handle: ({ caller, transact }) => transact((db) => readWorker(db, caller.workerId)),
})

export const meRoutes = [readMe]
