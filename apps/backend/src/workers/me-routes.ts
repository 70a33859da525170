import { workerSchema } from "@cwc/domain"
import { translatorOf } from "../http/request-language"
import { defineRoute } from "../http/route"
import { readWorker } from "./records"

const readMe = defineRoute({
  method: "GET",
  url: "/me",
  callers: ["worker"],
  operationId: "getMe",
  summary: "The signed-in worker",
  response: workerSchema,
  handle: ({ caller, request, transact }) =>
    transact((db) => readWorker(db, caller.workerId, translatorOf(request))),
})

export const meRoutes = [readMe]
