import { isoTime } from "../clock"

/** A step is never dated before the one that it follows, whatever any clock says. */
export function stepTime(previous: string | undefined, at = isoTime(Date.now())): string {
  return previous && previous > at ? previous : at
}
