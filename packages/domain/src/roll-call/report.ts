import type { RollCall } from "./merge"
import type { FinishedRollCall, ListedPerson } from "./schemas"
import { countStatuses, PERSON_STATUSES, type Standing, standingsIn } from "./status"

/** People go back in after the end, and that unticks nobody. */
export function closingTimeOf({ ends, lastActiveAt }: RollCall): number {
  return Date.parse(ends[0]?.at ?? lastActiveAt)
}

export type ReportLine = FinishedRollCall["report"]["people"][number]

function toLine({ person, status, stay, tick }: Standing): ReportLine {
  const { id, kind, fullName, detail, hint } = person
  return {
    id,
    kind,
    fullName,
    detail,
    hint,
    status,
    since: stay?.since ?? null,
    leftAt: stay?.left?.at ?? null,
    tickedAt: tick?.at ?? null,
    tickedBy: tick?.by ?? null,
  }
}

export function reportOn(
  rollCall: RollCall,
  siteName: string,
  people: readonly ListedPerson[],
  erased = 0,
): FinishedRollCall {
  const { id, kind, startedAt, startedBy, ends } = rollCall
  const standings = standingsIn(rollCall, people, closingTimeOf(rollCall))
  const lines = PERSON_STATUSES.flatMap((wanted) =>
    standings.filter(({ status }) => status === wanted).map(toLine),
  )
  return {
    id,
    siteName,
    kind,
    startedAt,
    startedBy,
    endedAt: ends[0]?.at ?? null,
    endedBy: ends[0]?.by ?? null,
    report: { counts: countStatuses(standings), erased, people: lines },
  }
}
