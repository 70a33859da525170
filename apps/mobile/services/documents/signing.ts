import type { Assignment, SigningHistoryEntry } from "@cwc/domain"
import { newId } from "@/services/device/crypto"
import { type Action, ofKind } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"

/** `read` is the assignment as it was on screen, so the signature is for that version alone. */
export async function signDocument(queue: Queue, read: Assignment, png: Uint8Array): Promise<void> {
  const { title, version } = read.document
  await queue.add({
    kind: "signDocument",
    clientId: newId(),
    payload: { assignmentId: read.id, title, documentVersion: version },
    files: [{ id: newId(), type: "image/png", bytes: png }],
  })
  // This one answers any refused before it. A notice that stays can still be dismissed by hand.
  const answered = ofKind(queue.state.getState().actions, "signDocument").filter(
    ({ refused, payload }) => refused && payload.assignmentId === read.id,
  )
  await Promise.allSettled(answered.map(({ clientId }) => queue.dismiss(clientId)))
}

export function awaitsStamp({ signedCopies }: Assignment): boolean {
  return signedCopies.some((copy) => !copy.stampedCopyUrl)
}

export type Signing = SigningHistoryEntry & { queued: boolean }

/** Signatures still on this phone, newest first. */
export function queuedSignings(actions: readonly Action[]): Signing[] {
  return ofKind(actions, "checkIn", "signDocument")
    .filter((action) => !action.refused)
    .map(({ kind, payload, clientId, createdAt }): Signing => {
      const common = { id: clientId, signedAt: createdAt, stampedCopyUrl: null, queued: true }
      return kind === "checkIn"
        ? {
            ...common,
            kind: "declaration",
            title: payload.siteName,
            version: payload.agreementVersion,
          }
        : { ...common, kind: "document", title: payload.title, version: payload.documentVersion }
    })
    .reverse()
}

/** A signature whose answer was lost is in both lists, with the same kind and time. */
export function mergeSignings(queued: Signing[], stored: SigningHistoryEntry[]): Signing[] {
  const timeOf = (entry: SigningHistoryEntry): number => Date.parse(entry.signedAt)
  const unsent = queued.filter(
    (own) => !stored.some((entry) => entry.kind === own.kind && timeOf(entry) === timeOf(own)),
  )
  return [...unsent, ...stored.map((entry) => ({ ...entry, queued: false }))].sort(
    (a, b) => timeOf(b) - timeOf(a),
  )
}
