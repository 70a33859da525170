import {
  type Boundary,
  geofenceFor,
  hasLeftSite,
  isAwayFromGate,
  metresOutside,
  MINUTE_MS,
  SECOND_MS,
} from "@cwc/domain"
import pLimit from "p-limit"
import * as z from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"
import { parseJson } from "@/lib/parse-json"
import { armGeofence, disarmGeofence } from "@/services/device/geofence"
import { keyValue } from "@/services/device/key-value"
import type { TimedFix } from "@/services/device/location"
import type { AttendanceService } from "./attendance"
import { readFreshFix } from "./fix"
import type { Visit } from "./visit"

/** Android gives the exit task 15 s in all, and the check-out must reach the disk within them. */
const EXIT_FIX_WAIT_MS = 9 * SECOND_MS
/** Re-arming can itself raise an exit. Without an end, that would amount to tracking. */
const MAX_UNDECIDED_EXITS = 5
const QUIET_SPELL_MS = 10 * MINUTE_MS
/** How long after Submit a worker may still be standing at the gate. */
const WALKING_IN_MS = 2 * MINUTE_MS
const UNDECIDED_KEY = "undecided-exits"

const undecidedSchema = z.object({
  format: z.literal(1),
  visit: z.string(),
  count: z.number(),
  lastAt: z.number(),
})
type Undecided = z.infer<typeof undecidedSchema>

/** "manual": the worker is on site and nothing will sign them out for them. */
export type Watch = "off" | "watching" | "manual"

export interface AutoSignOut {
  watch: StoreApi<Watch>
  /** Registers the fence afresh: a reboot or a change of permission drops it without telling us. */
  restore(): Promise<void>
  /** Never throws. */
  handleExit(): Promise<void>
  stop(): Promise<void>
}

async function undecidedExits(visit: Visit): Promise<Undecided> {
  const stored = parseJson(undecidedSchema, await keyValue.get(UNDECIDED_KEY))
  return stored?.visit === visit.clientId
    ? stored
    : { format: 1, visit: visit.clientId, count: 0, lastAt: 0 }
}

function saveUndecided(undecided: Undecided, count: number): Promise<void> {
  return keyValue.set(UNDECIDED_KEY, JSON.stringify({ ...undecided, count, lastAt: Date.now() }))
}

function provesLeaving(visit: Visit, boundary: Boundary, { fix, takenAt }: TimedFix): boolean {
  const checkInAt = Date.parse(visit.checkInAt)
  if (Math.abs(Date.now() - checkInAt) > WALKING_IN_MS) return hasLeftSite(boundary, fix)
  // Registering the fence can raise an exit, and the system may answer with a fix from the way in.
  return takenAt >= checkInAt && isAwayFromGate(boundary, fix)
}

/** Keeps one geofence registered for exactly as long as the worker is on a site. */
export function startAutoSignOut(attendance: AttendanceService): AutoSignOut {
  const watch = createStore<Watch>(() => "off")
  const oneAtATime = pLimit(1)
  let stopped = false

  async function arm(visit: Visit): Promise<void> {
    const site = attendance.siteOf(visit)
    if (!site) throw new Error("The site's boundary isn't on this phone")
    if ((await undecidedExits(visit)).count >= MAX_UNDECIDED_EXITS)
      throw new Error("Too many undecided exits")
    await armGeofence(geofenceFor(site.boundary))
  }

  async function register(): Promise<void> {
    const visit = stopped ? null : attendance.openVisit()
    const next: Watch = visit
      ? await arm(visit).then(
          () => "watching" as const,
          () => "manual" as const,
        )
      : "off"
    if (next !== "watching") await disarmGeofence()
    watch.setState(next, true)
  }

  async function decide(): Promise<void> {
    const visit = attendance.openVisit()
    const site = visit && attendance.siteOf(visit)
    if (stopped || !site) return
    const undecided = await undecidedExits(visit)
    if (undecided.count >= MAX_UNDECIDED_EXITS) return

    // Counted before the read, so that neither a kill nor a full disk can make the reads endless.
    await saveUndecided(undecided, undecided.count + 1)
    const timed = await readFreshFix(EXIT_FIX_WAIT_MS)
    if (!timed) return
    if (provesLeaving(visit, site.boundary, timed))
      return attendance.checkOut(visit, "auto_geofence", timed.fix)

    // A lone false alarm, answered by a fix on the site, ends the run instead of adding to it.
    const isLone = Date.now() - undecided.lastAt > QUIET_SPELL_MS
    if (undecided.count > 0 && isLone && metresOutside(site.boundary, timed.fix) === 0)
      await saveUndecided(undecided, 0)
  }

  /** An exit that couldn't be saved would only be raised again. The next `restore` retries. */
  async function giveUp(): Promise<void> {
    await disarmGeofence()
    watch.setState("manual", true)
  }

  function fenceKey(): string {
    const visit = attendance.openVisit()
    return JSON.stringify(visit && [visit.clientId, attendance.siteOf(visit)?.boundary])
  }

  let registeredFor = fenceKey()
  const stopListening = attendance.onChange(() => {
    const key = fenceKey()
    if (key !== registeredFor) void oneAtATime(register)
    registeredFor = key
  })

  return {
    watch,
    restore: () => oneAtATime(register),
    handleExit: () => oneAtATime(() => decide().then(register, giveUp)),
    async stop() {
      stopped = true
      stopListening()
      await oneAtATime(register)
      await keyValue.remove(UNDECIDED_KEY)
    },
  }
}
