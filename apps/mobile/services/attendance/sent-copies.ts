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
  /** The PNG in base64, or empty for a check-out. */
  signature: z.string(),
  /** Refused, or sent again and not yet seen. Its absence starts no resend, so there is no loop. */
  tried: z.boolean(),
})
export type SentCopy = z.infer<typeof sentCopySchema>

const isRefusedOutright = (action: Action): boolean => action.refused && action.stepsDone === 0

export const isRefusedCheckIn = (action: Action): boolean =>
  action.kind === "checkIn" && isRefusedOutright(action)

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
      : new Uint8Array()
    if (bytes) updated.push({ action, signature: z.util.uint8ArrayToBase64(bytes), tried: false })
  }
  const wasRefused = ({ action: { clientId } }: SentCopy): boolean =>
    actions.some((action) => action.clientId === clientId && isRefusedOutright(action))
  // A refused check-out is kept, since the cause may be that the server has lost its check-in.
  return updated
    .filter((copy) => copy.action.kind === "checkOut" || !wasRefused(copy))
    .map((copy) => (!copy.tried && wasRefused(copy) ? { ...copy, tried: true } : copy))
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
    copy.tried && !isAbsent(copy.action, page) ? { ...copy, tried: false } : copy,
  )
  const first = copies.findIndex(({ action, tried }) => !tried && isAbsent(action, page))
  if (first < 0) return copies
  for (const { action, signature } of copies.slice(first)) {
    const bytes = z.util.base64ToUint8Array(signature)
    await queue.add({ ...action, files: action.attachments.map((file) => ({ ...file, bytes })) })
  }
  return copies.map((copy, index) => (index < first ? copy : { ...copy, tried: true }))
}
