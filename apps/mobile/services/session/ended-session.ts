import * as z from "zod"
import { parseJson } from "@/lib/parse-json"
import { isRefusedCheckIn } from "@/services/attendance/sent-copies"
import { keyValue } from "@/services/device/key-value"
import type { Account } from "./account"

// Kept on disk: a background task can meet the 401 long before anyone sees the sign-in screen.
const KEY = "signed-out-by-server"

const endedSessionSchema = z.object({
  employerName: z.string().nullable(),
  /** Null if the worker was not on site. */
  rollCall: z.enum(["not-on-it", "was-on-it"]).nullable(),
  /** Whoever holds the phone can read the sign-in screen, so there are no amounts or titles. */
  unsent: z.array(
    z.object({ kind: z.string(), siteName: z.string().optional(), createdAt: z.string() }),
  ),
})

/** How things stood when the server stopped accepting this phone. */
export type EndedSession = z.infer<typeof endedSessionSchema>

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
      .map(({ kind, payload, createdAt }) => ({
        kind,
        siteName: "siteName" in payload ? payload.siteName : undefined,
        createdAt,
      })),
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
