import { changedDays, type Claim, type HoursEntry, type PayPeriod } from "@cwc/domain"
import { isoTime } from "../clock"
import type { claimDecisions, periodSteps } from "../db/schema/pay"

/** A step is never dated before the one that it follows, whatever any clock says. */
export function stepTime(previous: string | undefined, at = isoTime(Date.now())): string {
  return previous && previous > at ? previous : at
}

type OfficeAct = Pick<Claim["history"][number], "at" | "by" | "adminNote">

function officeAct(row: {
  at: string
  actorName: string | null
  adminNote: string | null
}): OfficeAct {
  return { at: row.at, by: row.actorName ?? undefined, adminNote: row.adminNote ?? undefined }
}

/** One entry for each change of state, holding the corrections made while in that state. */
export function periodHistory(
  steps: (typeof periodSteps.$inferSelect)[],
  entriesNow: HoursEntry[],
): PayPeriod["history"] {
  const history: PayPeriod["history"] = []
  for (const [index, step] of steps.entries()) {
    const { state, disputeReason, entriesBefore } = step
    const last = history.at(-1)
    if (last?.state === state) {
      const after = steps.slice(index + 1).find((later) => later.entriesBefore)?.entriesBefore
      const days = entriesBefore ? changedDays(entriesBefore, after ?? entriesNow) : []
      last.corrections = [...(last.corrections ?? []), { ...officeAct(step), days }]
    } else {
      history.push({ ...officeAct(step), state, disputeReason: disputeReason ?? undefined })
    }
  }
  return history
}

export function claimHistory(
  submittedAt: string,
  decisions: (typeof claimDecisions.$inferSelect)[],
): Claim["history"] {
  const steps = decisions.map((decision, index) => {
    // Paying a submitted claim stores its one note on both steps.
    const next = decisions[index + 1]
    const repeated = next?.at === decision.at && next.adminNote === decision.adminNote
    const adminNote = repeated ? null : decision.adminNote
    return { ...officeAct({ ...decision, adminNote }), state: decision.state }
  })
  return [{ state: "submitted", at: submittedAt }, ...steps]
}
