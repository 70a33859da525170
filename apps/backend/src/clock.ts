import { DAY_MS, DEVICE_TIME_HEADER, instantSchema, MINUTE_MS, SECOND_MS } from "@cwc/domain"
import type { FastifyRequest } from "fastify"

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS
/** A smaller gap may be nothing but the request's time on the way. */
const TRANSIT_MS = 30 * SECOND_MS
/** Nothing waits in a queue this long: a time further back comes from a clock that was reset. */
const OLDEST_BELIEVABLE_MS = 5 * 365 * DAY_MS

/** The moment that a request arrived, and what to add to its phone's times to make them true. */
export interface PhoneClock {
  now: number
  correctionMs: number
}

/** A missing or unreadable header is no reason to refuse anyone: the clock is taken as right. */
export function phoneClockOf({ headers }: Pick<FastifyRequest, "headers">): PhoneClock {
  const now = Date.now()
  const deviceTime = instantSchema.safeParse(headers[DEVICE_TIME_HEADER])
  const gapMs = deviceTime.success ? now - Date.parse(deviceTime.data) : 0
  return { now, correctionMs: Math.abs(gapMs) > TRANSIT_MS ? gapMs : 0 }
}

/** When something really happened. */
export interface TrueTime {
  at: number
  /** Null where the phone's time was impossible, so that `at` is only when we heard of it. */
  correctionMs: number | null
  doubtful: boolean
}

export function unknownTime({ now }: PhoneClock): TrueTime {
  return { at: now, correctionMs: null, doubtful: true }
}

/** Never later than now, so that nothing from the future can make what follows look old. */
export function trueTime(phoneTime: string, clock: PhoneClock): TrueTime {
  const { now, correctionMs } = clock
  const at = Date.parse(phoneTime) + correctionMs
  if (at > now + CLOCK_TOLERANCE_MS || at < now - OLDEST_BELIEVABLE_MS) return unknownTime(clock)
  const doubtful = Math.abs(correctionMs) > CLOCK_TOLERANCE_MS
  return { at: Math.min(at, now), correctionMs, doubtful }
}

export const isoTime = (epochMs: number): string => new Date(epochMs).toISOString()

/** When the worker acted: their phone's time set right by ours, or now if they gave none. */
export function actedAt(phoneTime: string | undefined, request: FastifyRequest): string {
  const clock = phoneClockOf(request)
  return isoTime(phoneTime ? trueTime(phoneTime, clock).at : clock.now)
}
