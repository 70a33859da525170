import {
  idSchema,
  instantSchema,
  marksRequestSchema,
  marksUpdateSchema,
  peopleUpdateSchema,
  ROLL_CALL_PATH,
  WARDEN_HISTORY_MS,
} from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import { isoTime, phoneClockOf } from "../clock"
import { sites } from "../db/schema/sites"
import { found } from "../http/refusals"
import { defineRoute } from "../http/route"
import { readOwnLink } from "../http/warden-links"
import { readList, wardenListSchema } from "./list"
import { changedParts } from "./list-parts"
import { readMarksUpdate } from "./marks"
import { readPeople, workerIdsOf } from "./people"
import { storeMarks } from "./store-marks"

const alarmAt = instantSchema.optional().describe("When the phone's roll call started.")

const showList = defineRoute({
  method: "GET",
  url: `${ROLL_CALL_PATH}/list`,
  callers: ["warden"],
  operationId: "getWardenList",
  summary: "The roll call of the one site that a warden's link is for",
  response: wardenListSchema,
  handle: ({ caller, transact }) =>
    transact(async (db) => {
      const link = await readOwnLink(db, caller)
      return { ...(await readList(db, caller, caller.siteId)), linkExpiresAt: link.expiresAt }
    }),
})

const showPeople = defineRoute({
  method: "GET",
  url: `${ROLL_CALL_PATH}/people`,
  callers: ["warden"],
  operationId: "getRollCallPeople",
  summary: "What has changed in the list that a warden's phone keeps",
  query: z.object({
    alarmAt,
    held: z.string().max(500).default("").describe("The versions of its parts, joined by dots."),
  }),
  response: peopleUpdateSchema,
  handle: ({ caller, query, transact }) =>
    transact(async (db) => {
      const now = Date.now()
      const wanted = Math.min(query.alarmAt ? Date.parse(query.alarmAt) : now, now)
      const [link, named, people] = await Promise.all([
        readOwnLink(db, caller),
        db
          .select({ name: sites.name, assemblyPoint: sites.assemblyPoint })
          .from(sites)
          .where(eq(sites.id, caller.siteId)),
        readPeople(db, caller.siteId, { from: Math.max(wanted, now - WARDEN_HISTORY_MS) }),
      ])
      await logAccess(db, caller, "roll_call.read", workerIdsOf(people))
      const parts = changedParts(people, query.held.split("."))
      return { now: isoTime(now), site: found(named), link, parts }
    }),
})

const showMarks = defineRoute({
  method: "GET",
  url: `${ROLL_CALL_PATH}/marks`,
  callers: ["warden"],
  operationId: "getRollCallMarks",
  summary: "The Starts, ticks and Ends that a warden's phone lacks",
  query: z.object({
    cursor: z.string().max(100).optional().describe("From the answer before."),
    phoneId: idSchema.optional(),
    alarmAt,
  }),
  response: marksUpdateSchema,
  handle: ({ caller, query, transact }) =>
    transact(async (db) => {
      const update = await readMarksUpdate(db, caller.siteId, query)
      const ticked = update.marks.flatMap(({ workerId }) => workerId ?? [])
      await logAccess(db, caller, "roll_call.read", ticked)
      return update
    }),
})

const addMarks = defineRoute({
  method: "POST",
  url: `${ROLL_CALL_PATH}/marks`,
  callers: ["warden"],
  operationId: "addRollCallMarks",
  summary: "Send a warden's Starts, ticks and Ends",
  body: marksRequestSchema,
  response: z.object({ receivedAt: instantSchema }),
  async handle({ caller, body, request, transact }) {
    const clock = phoneClockOf(request)
    await transact((db) => storeMarks(db, caller, body, clock))
    return { receivedAt: isoTime(clock.now) }
  },
})

export const wardenRoutes = [showList, showPeople, showMarks, addMarks]
