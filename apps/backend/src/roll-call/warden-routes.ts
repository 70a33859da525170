import {
  idSchema,
  instantSchema,
  marksRequestSchema,
  marksUpdateSchema,
  peopleUpdateSchema,
  ROLL_CALL_PATH,
} from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import { isoTime, phoneClockOf } from "../clock"
import { sites } from "../db/schema/sites"
import { found } from "../http/refusals"
import { defineRoute } from "../http/route"
import { readOwnLink } from "../http/warden-links"
import { readList, wardenListSchema } from "./list"
import { readChangedParts } from "./list-parts"
import { logAside } from "./log-aside"
import { readMarksUpdate, workersTickedBy } from "./marks"
import { storeMarks } from "./store-marks"

const alarmAt = instantSchema.optional().describe("When the phone's roll call started.")

const showList = defineRoute({
  method: "GET",
  url: `${ROLL_CALL_PATH}/list`,
  callers: ["warden"],
  operationId: "getWardenList",
  summary: "The roll call of the one site that a warden's link is for",
  response: wardenListSchema,
  async handle(context) {
    const { caller, transact } = context
    const link = await transact((db) => readOwnLink(db, caller))
    return { ...(await readList(context, caller.siteId)), linkExpiresAt: link.expiresAt }
  },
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
    stamp: z.string().max(100).optional().describe("From the answer before."),
  }),
  response: peopleUpdateSchema,
  async handle(context) {
    const { caller, query, transact } = context
    const now = Date.now()
    const [link, named, { parts, stamp, workerIds }] = await transact((db) =>
      Promise.all([
        readOwnLink(db, caller),
        db
          .select({ name: sites.name, assemblyPoint: sites.assemblyPoint })
          .from(sites)
          .where(eq(sites.id, caller.siteId)),
        readChangedParts(db, caller.siteId, query, now),
      ]),
    )
    await logAside(context, "roll_call.read", workerIds)
    return { now: isoTime(now), site: found(named), link, parts, stamp }
  },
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
  async handle(context) {
    const { caller, query, transact } = context
    const update = await transact((db) => readMarksUpdate(db, caller.siteId, query))
    await logAside(context, "roll_call.read", workersTickedBy(update.marks))
    return update
  },
})

const addMarks = defineRoute({
  method: "POST",
  url: `${ROLL_CALL_PATH}/marks`,
  callers: ["warden"],
  operationId: "addRollCallMarks",
  summary: "Send a warden's Starts, ticks and Ends",
  body: marksRequestSchema,
  response: z.object({ receivedAt: instantSchema }),
  async handle(context) {
    const { caller, body, request, transact } = context
    const clock = phoneClockOf(request)
    const ticked = await transact((db) => storeMarks(db, caller, body, clock))
    await logAside(context, "roll_call.change", ticked)
    return { receivedAt: isoTime(clock.now) }
  },
})

export const wardenRoutes = [showList, showPeople, showMarks, addMarks]
