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
  /** Sent again, and not yet seen on the server. It isn't repeated, so no answer can start a loop. */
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

function isAbsent(action: Action, page: Page<Attendance>): boolean {
  if (action.kind !== "checkOut") return isMissingFrom(page, action.clientId, action.createdAt)
  const visit = page.items.find(({ clientId }) => clientId === action.payload.checkInClientId)
  return visit?.state === "on_site"
}

/** Queues the first copy that the server has forgotten, and all after it. Gives the copies to keep. */
export async function resendForgotten(
  held: SentCopy[],
  page: Page<Attendance>,
  queue: Queue,
): Promise<SentCopy[]> {
  const queued = ofKind(queue.state.getState().actions, "checkIn", "checkOut")
  // The server isn't up to date yet. Another read follows each answer.
  if (queued.some((action) => !action.refused)) return held

  const copies = held.map((copy) =>
    copy.resent && !isAbsent(copy.action, page) ? { ...copy, resent: false } : copy,
  )
  const wasRefused = ({ clientId }: Action): boolean =>
    queued.some((action) => action.clientId === clientId && action.stepsDone === 0)
  const first = copies.findIndex(
    ({ action, resent }) => !resent && isAbsent(action, page) && !wasRefused(action),
  )
  if (first < 0) return copies
  for (const { action, signature } of copies.slice(first)) {
    const bytes = new Uint8Array(signature)
    await queue.add({ ...action, files: action.attachments.map((file) => ({ ...file, bytes })) })
  }
  return copies.map((copy, index) => (index < first ? copy : { ...copy, resent: true }))
}
