import * as z from "zod"
import { parseJson } from "@/lib/parse-json"
import { t } from "@/lib/words"
import { isRefusedCheckIn } from "@/services/attendance/sent-copies"
import { keyValue } from "@/services/device/key-value"
import type { Action, ActionKind } from "@/services/queue/action"
import { labelOf } from "@/services/queue/action-kinds"
import type { Account } from "./account"

// Kept on disk: a background task can meet the 401 long before anyone sees the sign-in screen.
const KEY = "signed-out-by-server"

const endedSessionSchema = z.object({
  employerName: z.string().nullable(),
  /** Null if the worker was not on site. */
  rollCall: z.enum(["not-on-it", "was-on-it"]).nullable(),
  unsent: z.array(z.object({ label: z.string(), createdAt: z.string() })),
})

/** How things stood when the server stopped accepting this phone. */
export type EndedSession = z.infer<typeof endedSessionSchema>

/** Whoever holds the phone can read the sign-in screen, so these give no amounts or titles. */
const plainLabels = (): Partial<Record<ActionKind, string>> => ({
  signDocument: t("A signed document"),
  confirmHours: t("An answer about your hours"),
  disputeHours: t("An answer about your hours"),
  submitClaim: t("An expense claim"),
  addCertification: t("A certification"),
})

function plainLabelOf(action: Action): string {
  if (action.kind === "checkIn" || action.kind === "checkOut") return labelOf(action)
  return plainLabels()[action.kind] ?? t("A change to your profile")
}

export async function keepEndedSession({
  queue,
  records,
  attendance,
  rollCall,
}: Account): Promise<EndedSession> {
  const { actions } = queue.state.getState()
  const visit = attendance.openVisit()
  const mayBeInside = visit || rollCall.state.getState().removal || actions.some(isRefusedCheckIn)
  const ended: EndedSession = {
    employerName: records.read("me")[0]?.employerName ?? null,
    rollCall: visit?.reported ? "was-on-it" : mayBeInside ? "not-on-it" : null,
    unsent: actions
      .filter((action) => !action.refused)
      .map((action) => ({ label: plainLabelOf(action), createdAt: action.createdAt })),
  }
  await keyValue.set(KEY, JSON.stringify(ended)).catch(() => {})
  return ended
}

export async function readEndedSession(): Promise<EndedSession | null> {
  const text = await keyValue.get(KEY)
  if (text === null) return null
  // Before 0.3 the key held no details.
  return parseJson(endedSessionSchema, text) ?? { employerName: null, rollCall: null, unsent: [] }
}

export function forgetEndedSession(): Promise<void> {
  return keyValue.remove(KEY)
}
