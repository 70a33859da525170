import type { FastifyRequest } from "fastify"
import { isoTime, phoneClockOf, trueTime } from "../clock"

/** When the worker acted: their phone's time set right by ours, or now if they gave none. */
export function actedAt(phoneTime: string | undefined, request: FastifyRequest): string {
  const clock = phoneClockOf(request)
  return isoTime(phoneTime ? trueTime(phoneTime, clock).at : clock.now)
}

/** A step is never dated before the one that it follows, whatever any clock says. */
export function stepTime(previous: string | undefined, at = isoTime(Date.now())): string {
  return previous && previous > at ? previous : at
}
