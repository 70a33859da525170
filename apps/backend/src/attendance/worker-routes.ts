import {
  attendanceSchema,
  checkInRequestSchema,
  checkOutRequestSchema,
  declarationRequestSchema,
  declarationSchema,
  pageSchema,
} from "@cwc/domain"
import { eq, sql } from "drizzle-orm"
import { phoneClockOf } from "../clock"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { attendance, declarations } from "../db/schema/attendance"
import { defineRoute, idParams } from "../http/route"
import { checkIn } from "./check-in"
import { checkOut } from "./check-out"
import { inState, readDeclarations, readOwnVisits } from "./records"
import { signDeclaration } from "./sign-declaration"
import { untilStored } from "./until-stored"

const postCheckIn = defineRoute({
  method: "POST",
  url: "/attendance",
  callers: ["worker"],
  operationId: "checkIn",
  summary: "Check in, which puts the worker on the fire roll call",
  body: checkInRequestSchema,
  response: attendanceSchema,
  handle({ caller, body, request, autocommit }) {
    const clock = phoneClockOf(request)
    return untilStored(autocommit, (db) => checkIn(db, caller, body, clock))
  },
})

const postDeclaration = defineRoute({
  method: "POST",
  url: "/declarations",
  callers: ["worker"],
  operationId: "signDeclaration",
  summary: "Add the uploaded signature to a check-in",
  body: declarationRequestSchema,
  response: declarationSchema,
  handle: ({ caller, body, autocommit }) => signDeclaration(autocommit, caller, body),
})

const postCheckOut = defineRoute({
  method: "POST",
  url: "/attendance/:id/check-out",
  callers: ["worker"],
  operationId: "checkOut",
  summary: "Check out, by the attendance's id or its check-in's clientId",
  params: idParams,
  body: checkOutRequestSchema,
  response: attendanceSchema,
  handle({ caller: { workerId }, params: { id }, body, request, transact }) {
    const clock = phoneClockOf(request)
    return transact((db) => checkOut(db, { workerId, id }, body, clock))
  },
})

/** The open record is listed as if it began after every other, whatever the phone's clock did. */
const AFTER_ALL = "2999-01-01T00:00:00.000Z"
const listedAt = sql`case when ${attendance.checkOutAt} is null
  then ${AFTER_ALL}::timestamptz else ${attendance.startedAt} end`

const listAttendance = defineRoute({
  method: "GET",
  url: "/attendance",
  callers: ["worker"],
  operationId: "listMyAttendance",
  summary: "The worker's attendance: the open record, then the rest, newest first",
  query: pageQuerySchema.extend({ state: attendanceSchema.shape.state.optional() }),
  response: pageSchema(attendanceSchema),
  async handle({ caller, query, transact }) {
    const own = eq(attendance.workerId, caller.workerId)
    const window = newestFirst(query, [listedAt, attendance.id], own, inState(query.state))
    const rows = await transact((db) => readOwnVisits(db, window))
    return toPage(rows, query, (row) => (row.checkOutAt ? row.startedAt : AFTER_ALL))
  },
})

const listDeclarations = defineRoute({
  method: "GET",
  url: "/declarations",
  callers: ["worker"],
  operationId: "listMyDeclarations",
  summary: "The worker's signed declarations, newest first",
  query: pageQuerySchema,
  response: pageSchema(declarationSchema),
  async handle({ caller, query, transact }) {
    const own = eq(declarations.workerId, caller.workerId)
    const window = newestFirst(query, [declarations.signedAt, declarations.id], own)
    const rows = await transact((db) => readDeclarations(db, window))
    return toPage(rows, query, (row) => row.signedAt)
  },
})

export const attendanceRoutes = [
  postCheckIn,
  postDeclaration,
  postCheckOut,
  listAttendance,
  listDeclarations,
]
