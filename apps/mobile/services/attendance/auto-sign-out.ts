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
import { withinTime } from "@/lib/time-limit"
import type { NoteDecision } from "@/services/decision-log"
import { armGeofence, disarmGeofence } from "@/services/device/geofence"
import { keyValue } from "@/services/device/key-value"
import { locationAccess, type TimedFix } from "@/services/device/location"
import type { AttendanceService } from "./attendance"
import { readFreshFix } from "./fix"
import { locationShortfall } from "./location-shortfall"
import type { Visit } from "./visit"

/** A precise fix often takes 10 s on an iPhone, and longer from a pocket. */
const EXIT_FIX_WAIT_MS = MINUTE_MS
/** Android promises the exit task only 15 s, so the fence must be back within them. */
const REARM_AFTER_MS = 12 * SECOND_MS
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

type Verdict =
  | "left"
  | "not-proved"
  | "no-fresh-fix"
  | "too-many-exits"
  | "not-on-site"
  | "not-saved"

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
export function startAutoSignOut(attendance: AttendanceService, note: NoteDecision): AutoSignOut {
  const watch = createStore<Watch>(() => "off")
  const oneAtATime = pLimit(1)
  let stopped = false
  let deciding: Promise<Verdict> | null = null

  /** Gives what stopped it, or null once the fence is registered. */
  async function arm(visit: Visit): Promise<string | null> {
    // Someone else signed them in, most likely because this phone isn't with them.
    if (visit.checkInSource === "entered") return "signed-in-by-another"
    const site = attendance.siteOf(visit)
    if (!site) return "no-boundary"
    if ((await undecidedExits(visit)).count >= MAX_UNDECIDED_EXITS) return "too-many-exits"
    // Registration succeeds with location off or approximate, and then nothing ever fires.
    const shortfall = locationShortfall(await locationAccess())
    if (shortfall) return `location-${shortfall.lacks}`
    await armGeofence(geofenceFor(site.boundary))
    return null
  }

  async function become(next: Watch, obstacle: string | null): Promise<void> {
    if (next !== "watching") await disarmGeofence()
    if (next !== watch.getState()) note(`fence.${next}`, obstacle ? { obstacle } : {})
    watch.setState(next, true)
  }

  async function register(): Promise<void> {
    const visit = stopped ? null : attendance.openVisit()
    if (!visit) return become("off", null)
    const obstacle = await arm(visit).catch(() => "refused-by-system")
    await become(obstacle ? "manual" : "watching", obstacle)
  }

  async function decide(): Promise<Verdict> {
    const visit = attendance.openVisit()
    const site = visit && attendance.siteOf(visit)
    if (stopped || !site) return "not-on-site"
    const undecided = await undecidedExits(visit)
    if (undecided.count >= MAX_UNDECIDED_EXITS) return "too-many-exits"

    // Counted before the read, so that neither a kill nor a full disk can make the reads endless.
    await saveUndecided(undecided, undecided.count + 1)
    note("exit.reading", { attempt: undecided.count + 1 })
    const timed = await readFreshFix(EXIT_FIX_WAIT_MS)
    if (stopped) return "not-on-site"
    if (!timed) return "no-fresh-fix"
    note("exit.fix", { accuracyM: Math.round(timed.fix.accuracyM) })
    if (provesLeaving(visit, site.boundary, timed)) {
      await attendance.checkOut(visit, "auto_geofence", timed.fix)
      return "left"
    }

    // A lone false alarm, answered by a fix on the site, ends the run instead of adding to it.
    const isLone = Date.now() - undecided.lastAt > QUIET_SPELL_MS
    if (undecided.count > 0 && isLone && metresOutside(site.boundary, timed.fix) === 0)
      await saveUndecided(undecided, 0)
    return "not-proved"
  }

  async function decideAndNote(): Promise<Verdict> {
    const verdict = await decide().catch((): Verdict => "not-saved")
    note("exit.decided", { verdict })
    deciding = null
    return verdict
  }

  async function handleExit(): Promise<void> {
    // An exit raised during a read shares it, and so gives a slow fix more time instead of a new start.
    const verdict = deciding ?? decideAndNote()
    deciding = verdict
    if (!(await withinTime(REARM_AFTER_MS, verdict))) await oneAtATime(register)
    // An exit that couldn't be saved would only be raised again. The next `restore` retries.
    await oneAtATime(
      (await verdict) === "not-saved" ? () => become("manual", "not-saved") : register,
    )
  }

  function fenceKey(): string {
    const visit = attendance.openVisit()
    return JSON.stringify(
      visit && [visit.clientId, visit.checkInSource, attendance.siteOf(visit)?.boundary],
    )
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
    handleExit,
    async stop() {
      stopped = true
      stopListening()
      await oneAtATime(register)
      await keyValue.remove(UNDECIDED_KEY)
    },
  }
}
