import {
  calendarDateSchema,
  claimSchema,
  claimStateSchema,
  idSchema,
  pageSchema,
  payPeriodSchema,
  payPeriodStateSchema,
} from "@cwc/domain"
import * as z from "zod"
import { defineRoute, idParams } from "../http/route"
import {
  nameAndLogOne,
  nameAndLogPage,
  namedListQuerySchema,
  workerNameFields,
} from "../workers/named-records"
import { CLAIMS_SHEET, HOURS_SHEET, pageOrCsv } from "./csv"
import { readClaimPage, readPeriodPage } from "./lists"
import { readClaim, readPayPeriod } from "./records"

const namedPeriodSchema = payPeriodSchema.extend(workerNameFields).meta({ id: "NamedPayPeriod" })
const namedClaimSchema = claimSchema.extend(workerNameFields).meta({ id: "NamedClaim" })

const payQuerySchema = namedListQuerySchema.extend({
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  format: z.enum(["json", "csv"]).default("json").describe("A CSV has every match, not one page."),
})

const listPeriods = defineRoute({
  method: "GET",
  url: "/admin/pay-periods",
  callers: ["owner", "payroll"],
  operationId: "listPayPeriods",
  summary: "Pay periods, latest first. Void ones are listed only when asked for by state.",
  query: payQuerySchema.extend({
    state: payPeriodStateSchema.optional(),
    payable: z
      .stringbool()
      .optional()
      .describe("If true, only those that are confirmed, or that await a deactivated worker."),
    siteId: idSchema.optional().describe("Only periods with hours at this site."),
  }),
  response: pageSchema(namedPeriodSchema),
  handle: ({ caller, query, transact }) =>
    pageOrCsv(HOURS_SHEET, query, (page) =>
      transact(async (db) =>
        nameAndLogPage(db, caller, "hours.read", await readPeriodPage(db, page)),
      ),
    ),
})

const getPeriod = defineRoute({
  method: "GET",
  url: "/admin/pay-periods/:id",
  callers: ["owner", "payroll"],
  operationId: "getPayPeriod",
  summary: "One pay period",
  params: idParams,
  response: namedPeriodSchema,
  handle: ({ caller, params, transact }) =>
    transact(async (db) =>
      nameAndLogOne(db, caller, "hours.read", await readPayPeriod(db, params.id)),
    ),
})

const listClaims = defineRoute({
  method: "GET",
  url: "/admin/claims",
  callers: ["owner", "payroll"],
  operationId: "listClaims",
  summary: "Expense claims, newest first",
  query: payQuerySchema.extend({ state: claimStateSchema.optional() }),
  response: pageSchema(namedClaimSchema),
  handle: ({ caller, query, transact }) =>
    pageOrCsv(CLAIMS_SHEET, query, (page) =>
      transact(async (db) =>
        nameAndLogPage(db, caller, "claims.read", await readClaimPage(db, page)),
      ),
    ),
})

const getClaim = defineRoute({
  method: "GET",
  url: "/admin/claims/:id",
  callers: ["owner", "payroll"],
  operationId: "getClaim",
  summary: "One expense claim",
  params: idParams,
  response: namedClaimSchema,
  handle: ({ caller, params, transact }) =>
    transact(async (db) =>
      nameAndLogOne(db, caller, "claims.read", await readClaim(db, params.id)),
    ),
})

export const payListRoutes = [listPeriods, getPeriod, listClaims, getClaim]
