import { type Attendance, DAY_MS, type Page } from "@cwc/domain"
import * as z from "zod"
import { files } from "@/services/device/files"
import { type Action, actionSchema, ofKind } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"

// A server that is restored from a backup forgets what it confirmed since. These copies of the
// last few check-ins and check-outs let the phone send them again.

const MOST_COPIES = 10
const KEPT_FOR_MS = 7 * DAY_MS

export const sentCopySchema = z.object({
  action: actionSchema,
  signature: z.array(z.number()),
  /** Once is all that it gets, so that no answer from the server can start a loop. */
  resent: z.boolean(),
})
export type SentCopy = z.infer<typeof sentCopySchema>

export const isRefusedCheckIn = (action: Action): boolean =>
  action.kind === "checkIn" && action.refused && action.stepsDone === 0

/** Adds what has been queued since, and drops what is old or was never accepted. */
export async function updatedCopies(
  copies: readonly SentCopy[],
  actions: readonly Action[],
  fileName: Queue["fileName"],
): Promise<SentCopy[]> {
  const updated = [...copies]
  for (const action of ofKind(actions, "checkIn", "checkOut").slice(-MOST_COPIES)) {
    const { clientId, attachments, stepsDone } = action
    if (stepsDone > 0 || copies.some((copy) => copy.action.clientId === clientId)) continue
    const bytes = attachments[0]
      ? await files.read(fileName(clientId, attachments[0])).catch(() => null)
      : []
    if (bytes) updated.push({ action, signature: [...bytes], resent: false })
  }
  const refused = actions.filter(isRefusedCheckIn).map(({ clientId }) => clientId)
  return updated
    .filter(({ action }) => !refused.includes(action.clientId))
    .filter(({ action }) => Date.now() - Date.parse(action.createdAt) < KEPT_FOR_MS)
    .slice(-MOST_COPIES)
}

/** Whether a check-in is absent from a page that reaches back far enough to hold it. */
export function isMissingFrom(page: Page<Attendance>, clientId: string, at: string): boolean {
  if (page.items.some((record) => record.clientId === clientId)) return false
  return !page.nextCursor || page.items.some(({ checkInAt }) => checkInAt < at)
}

/** The first copy that the server has forgotten, and every one after it. */
export function forgottenCopies(
  copies: readonly SentCopy[],
  page: Page<Attendance>,
  actions: readonly Action[],
): SentCopy[] {
  function isForgotten({ action, resent }: SentCopy): boolean {
    if (resent) return false
    if (action.kind !== "checkOut") return isMissingFrom(page, action.clientId, action.createdAt)
    const visit = page.items.find(({ clientId }) => clientId === action.payload.checkInClientId)
    const wasAccepted = !actions.some(({ clientId }) => clientId === action.clientId)
    return wasAccepted && visit?.state === "on_site"
  }
  const first = copies.findIndex(isForgotten)
  return first < 0 ? [] : copies.slice(first)
}

export function resend(queue: Queue, { action, signature }: SentCopy): Promise<void> {
  const attached = action.attachments.map((file) => ({ ...file, bytes: new Uint8Array(signature) }))
  return queue.add({ ...action, files: attached })
}
